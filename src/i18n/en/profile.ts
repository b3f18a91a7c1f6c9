export const profile = {
  title: 'Your profile',
  introduction:
    'These details are printed on your photos and reports. They stay on this phone.',
  name: 'Full name',
  designation: 'Designation',
  staffId: 'Staff ID',
  circle: 'Circle',
  division: 'Division',
  range: 'Range',
  round: 'Round',
  beat: 'Beat',
  headquarters: 'Headquarters',
  confirmedStaff: 'I am a staff member of the Gujarat Forest Department',
  missingFields: 'Still needed: {{fieldLabels}}',
  staffConfirmation: 'staff confirmation',
  restoreBackup: 'Restore from a backup',
  saved: 'Profile saved',
  postingChangeTitle: 'Why did your posting change?',
  correction: 'Correcting a mistake',
  transfer: 'Transfer or promotion',
  correctionHint:
    'Records of your present posting will print with the corrected details.',
  transferHint:
    'Records before this date will still print under your earlier posting.',
  effectiveFrom: 'New posting from',
};

export const postings = {
  title: 'Postings',
  introduction:
    'Each record prints under the posting of its date. To add a transfer, edit your profile.',
  current: 'Present posting',
  notStarted: 'Not started yet',
  from: 'From {{date}}',
  until: 'Until {{date}}',
  correct: 'Correct this posting',
  startDate: 'First day of this posting',
  deleteTitle: 'Delete this posting?',
  deleteMessage:
    '{{posting}}\n\nIts records stay, and will print under: {{replacement}}',
  deleted: 'Posting deleted',
  dateQuestion: 'Does this posting start on {{date}}?',
  futureDate: 'That date is still to come.',
  todayDate: 'That is today.',
  oldDate: 'That is more than six months ago.',
  changeDate: 'Change the date',
};

export const designations = {
  Forester: 'Forester',
  BeatGuard: 'Beat Guard',
  RFO: 'Range Forest Officer',
  ACF: 'Assistant Conservator of Forests',
  DCF: 'Deputy Conservator of Forests',
  Other: 'Other',
};

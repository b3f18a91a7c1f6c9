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
  discardMessage: 'Your profile stays as it was.',
};

export const designations = {
  Forester: 'Forester',
  BeatGuard: 'Beat Guard',
  RFO: 'Range Forest Officer',
  ACF: 'Assistant Conservator of Forests',
  DCF: 'Deputy Conservator of Forests',
  Other: 'Other',
};

export const staff = {
  title: 'My staff',
  source: 'Whose records',
  ownSource: 'Mine',
  send: 'Send to my officer',
  sendAction: 'Send',
  sendHint:
    'Your officer opens this one small file in Van Nondh. It has no photos or routes. After a correction, send it again: nothing is counted twice.',
  locationHint: 'The coordinates of each record.',
  emptyPeriod: 'No records. The file tells your officer that there were none.',
  extraRecords_one:
    'Also {{count}} record of another date, carried over or corrected.',
  extraRecords_other:
    'Also {{count}} records of other dates, carried over or corrected.',
  preparing: 'Making the file…',
  empty:
    'Ask your staff to tap "Send to my officer" in Reports. Open their files here, or tap one in the chat app.',
  openFiles: 'Open staff files',
  resultTitle: 'Staff files',
  added: '{{recordCount}} new',
  updated: '{{recordCount}} changed',
  deleted: '{{recordCount}} deleted',
  nothingNew: 'nothing new',
  missingCount: 'Not sent: {{missingCount}} of {{memberCount}}',
  allSent: 'All have sent',
  notSent: 'Not sent',
  listHint:
    'A person appears here with their first file. For registers and totals, choose "My staff" at the top of Reports.',
  duplicates:
    'The same records came under more than one staff ID, so totals count them twice: {{names}}. Open the wrong one and remove it.',
  noRecords: 'No records.',
  readOnlyHint: 'Only its author can correct this record and send it again.',
  damagedHint: 'This record cannot be read. Ask its author to send it again.',
  remove: 'Remove',
  removeTitle: 'Remove {{name}}?',
  removeMessage:
    'All their records on this phone ({{recordCount}}) are removed. Their own phone keeps them.',
  removed: 'Removed from My staff',
  authorHeading: 'Staff and beat',
  sentHeading: 'Dates sent',
  totalsByPerson: 'Totals by person',
  totalsByBeat: 'Totals by beat',
  noBeat: 'No beat',
};

export const errors = {
  staffFileNotRecognized:
    'This is not a staff file. Ask for the file that "Send to my officer" makes.',
  staffFileDamaged:
    'This staff file is damaged or incomplete, so nothing was added. Download it again, or ask for a new one.',
  staffFileTooNew:
    'This staff file is from a newer Van Nondh. Update the app, then open it again.',
  staffFileTooLarge:
    'This is too large for a staff file. Send a shorter period in each file.',
  staffFileOwn:
    'This file, from {{name}}, has your own staff ID ({{staffId}}), so nothing was added.',
  staffFileNotSent: 'The file could not be sent. Try again.',
};

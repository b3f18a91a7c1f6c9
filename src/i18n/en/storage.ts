export const rowNames = {
  tally: 'Heading of a tally',
  tallyMethods: 'Volume method of a statement',
  volumeTable: 'Volume table',
  formFactor: 'Form factor',
  profile: 'Profile',
  posting: 'Posting',
  record: 'Damaged record',
  draft: 'Draft',
  photoSet: 'Photos to file',
  mapOverlay: 'Map file',
  staffReceipt: 'File from staff',
  staffRecord: 'Record from staff',
};

export const damage = {
  title: 'Damaged record',
  pinLabel: 'Damaged record: {{recordName}}',
  unknownTime: 'Date not known',
  explanation:
    'Part of this record cannot be read, so reports leave it out. Enter it again as a new record, then delete this one.',
  unreadableValue: 'Cannot be read',
  leftOut_one: '{{count}} damaged record is left out.',
  leftOut_other: '{{count}} damaged records are left out.',
  reportTitle: 'Damaged records, not in the list or the totals',
  files_one: '{{count}} file is missing or damaged:',
  files_other: '{{count}} files are missing or damaged:',
  rows: 'Damaged, and so not used. Enter or import it again:',
  deleteRowsTitle: 'Delete what is damaged?',
  rowsDeleted: 'Deleted',
};

export const undo = {
  action: 'Undo',
  running: 'Undoing…',
  done: 'Undone',
};

export const errors = {
  recordDamaged: 'This record is damaged, so no report can be made of it.',
  undoExpired: 'This can no longer be undone.',
};

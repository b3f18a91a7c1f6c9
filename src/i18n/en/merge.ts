export const merge = {
  title: 'Merge this backup?',
  merge: 'Merge',
  replaceInstead: 'Replace everything instead',
  added: 'Will be added',
  updated: 'Will be updated',
  conflicting: 'Changed in both places. You will choose',
  keepsAll: 'Nothing on this phone will be deleted.',
  nothingNew: 'This backup has nothing new for this phone.',
  returnDeleted: 'Also bring back what I deleted on this phone',
  replaceTitle: 'Replace everything on this phone?',
  replace: 'Replace',
  erased: 'These are in no backup and will be erased:',
  inOtherBackup_one:
    '{{count}} entry will leave this phone, and will then be only in your last backup.',
  inOtherBackup_other:
    '{{count}} entries will leave this phone, and will then be only in your last backup.',

  otherOwnerTitle: 'Is this backup yours?',
  otherOwnerMessage:
    'The backup belongs to {{ownerName}}, staff ID {{ownerId}}. This phone belongs to {{userName}}, staff ID {{userId}}.\n\nAfter a merge, its records will print under your name.',
  otherOwnerConfirm: 'It is mine, merge it',

  localSide: 'On this phone',
  backupSide: 'In the backup',
  conflictTitle: 'Which one is right? ({{position}} of {{total}})',
  conflictMessage: 'It was changed in both places. Only one copy will stay.',
  localChoice: 'Keep this phone’s',
  backupChoice: 'Take the backup’s',
  ownPhotos_one: '{{count}} photo is only in this copy',
  ownPhotos_other: '{{count}} photos are only in this copy',
  savedAt: 'Saved {{time}}',
  applyToAll_one: 'Same choice for the {{count}} other',
  applyToAll_other: 'Same choice for the other {{count}}',

  transferTitle: 'The postings differ',
  transferQuestion: 'Which is the newer posting?',
  toLocal: 'This phone’s',
  toBackup: 'The backup’s',
  noTransfer: 'There was no transfer',
  noTransferHint: 'The posting will read as it does in the backup.',
  dateRequired: 'Choose the date of the transfer.',
  dateOutOfOrder: 'This date does not fit the dates of your other transfers.',
};

export const backup = {
  title: 'Backup',
  restoreTitle: 'Restore a backup',
  restoreIntroduction:
    'Bring back your profile, records and photos from a backup that you made earlier. For Google Drive, use the account that made it. A file needs no internet.',
  backUpToDrive: 'Back up to Google Drive',
  backUpToFile: 'Back up to a file',
  restoreFromDrive: 'Restore from Google Drive',
  restoreFromFile: 'Restore from a file',
  lastBackup: 'Last backup: {{time}}',
  lastBackupTitle: 'Last backup',
  unavailable: 'Not available in this version of the app',
  never: 'Not yet',
  drive: 'Google Drive',
  file: 'File',
  upToDate: 'All records are backed up',
  hasChanges: 'There are changes since the last backup',
  contentUnknown: 'May not have what is on this phone now',
  lacksChanges: 'Does not have your later changes',
  lacksRecords_one: 'Does not have {{count}} new or changed record',
  lacksRecords_other: 'Does not have {{count}} new or changed records',
  nothingToBackUp: 'No records to back up yet',
  changedCount_one: '{{count}} record changed since the last backup',
  changedCount_other: '{{count}} records changed since the last backup',
  unprotectedCount_one: '{{count}} record is only on this phone',
  unprotectedCount_other: '{{count}} records are only on this phone',
  unprotectedFiles: 'Your photos and files are only on this phone',
  overdue: 'Back up now',
  signedIn: 'Signed in to Google Drive',
  signOut: 'Sign out',
  signedOut: 'Signed out. Your backup stays on Google Drive.',
  pendingNotice: 'The backup of {{time}} has not reached Google Drive yet.',
  continue: 'Continue',
  discard: 'Discard',
  keepWorking: 'Keep working',
  keepOpen: 'Keep the app open until this finishes.',

  recordCount_one: '{{count}} record',
  recordCount_other: '{{count}} records',
  contents: '{{records}} and {{photos}}',
  megabytes: '{{size}}\u00A0MB',
  gigabytes: '{{size}}\u00A0GB',
  transferred: '{{transferred}} of {{total}}',
  damagedPhotos_one: '{{count}} photo is missing or damaged:',
  damagedPhotos_other: '{{count}} photos are missing or damaged:',
  draftOwner: 'Unsaved: {{summary}}',
  moreOwners: 'and {{ownerCount}} more',

  preparing: 'Getting ready',
  connecting: 'Connecting to Google Drive',
  checking: 'Checking photos',
  packing: 'Making the file',
  uploading: 'Sending to Google Drive',
  downloading: 'Getting the backup from Google Drive',
  unpacking: 'Opening the backup',
  restoring: 'Bringing back records',

  uploadedNotice: 'Backup complete',
  restoredNotice: 'Backup restored',
  uploadedMessage: 'Your Google Drive now has {{contents}}, as of {{time}}.',
  unchangedMessage:
    'Nothing has changed, so nothing was sent. Your Google Drive has {{contents}}, as of {{time}}.',
  savedMessage: 'The file has {{contents}}. Keep a copy away from this phone.',
  restoredMessage:
    'This phone now has {{contents}} from the backup of {{time}}.',
  mergedMessage:
    'The backup of {{time}} was merged. This phone now has {{contents}}.',

  mobileDataTitle: 'Use mobile data?',
  mobileDataMessage:
    'You are not on Wi-Fi. This will use up to about {{size}}.',
  pendingUploadTitle: 'Continue the unfinished backup?',
  pendingUploadMessage:
    'The backup of {{time}} ({{contents}}) can go on from where it stopped.',
  pendingUploadOutdated: 'It does not have your later changes.',
  pendingUploadConfirm: 'Continue that backup',
  pendingUploadAlternative: 'Make a new backup',
  foreignArchiveTitle: 'Drive already has a backup',
  foreignArchiveMessage:
    'It may hold records that are not on this phone. Merge them into this phone, or leave that backup on Drive beside the new one.',
  foreignArchiveConfirm: 'Merge it first',
  supplementTitle: 'Send only what is new?',
  supplementMessage:
    'Your earlier photos are already on Drive. Either way, Drive will then have everything.',
  sendSupplement: 'Only what is new ({{size}})',
  sendWhole: 'Everything again ({{size}})',
  listTitle: 'Backups on Google Drive',
  deleteBackup: 'Delete this backup',
  deleteBackupTitle: 'Delete this backup from Drive?',
  deleteBackupMessage:
    'It will be erased for good, with any records that only it holds.',
  onlyBackup: 'It is the only backup on this Drive.',
  damagedFilesTitle: 'Some photos or files are damaged',
  damagedLocalFilesMessage:
    'Everything else will be backed up. The earlier backup on Drive may still have good copies.',
  damagedLocalRecordsMessage:
    'A record on this phone is damaged. The earlier backup on Drive may have a good copy. Keep it, and merge it to get that copy back.',
  keepPrevious: 'Keep both backups',
  replacePrevious: 'Replace the earlier one',
  damagedArchiveFilesMessage: 'Everything else can be restored.',
  restoreAnyway: 'Restore the rest',
  confirmRestoreTitle: 'Restore this backup?',
  archiveDescription: 'The backup of {{time}} has {{contents}} ({{size}}).',
  owner: 'Made by {{name}}.',
  missingPart:
    'A part of this backup is missing or damaged, so some photos or later changes may be lacking.',
  replacesLocalData:
    'It will replace the {{localContents}} on this phone, and your profile, unsaved entries and map files. This cannot be undone.',
  replacesNoRecords:
    'This phone has no saved records. The backup’s profile and settings will replace anything entered here.',
  replacesUnreadableData:
    'The files that could not be opened will stay on this phone.',
  restore: 'Restore',
  fileReady: 'The file is ready',
  fileWarning:
    'A copy kept on this phone is lost with the phone. Put it on a memory card or pen drive, or send it to yourself. Anyone who has the file can read your records.',
  shareSentTitle: 'Was the file sent?',
  shareSentMessage:
    'The phone cannot tell. Check that it has arrived before you answer.',
  shareSent: 'Yes, it was sent',
  shareNotSent: 'No, not yet',
};

export const errors = {
  backupFailed:
    'The backup did not finish. Your records and your earlier backup are safe. Try again.',
  restoreFailed:
    'The backup could not be restored. Nothing on this phone was changed. Try again.',
  backupNeedsStorage:
    'Not enough phone storage. Nothing was lost. Free {{megabytes}} MB by deleting some videos or apps, then try again.',
  recoveryRestoreFailed:
    'The backup could not be restored. Free some storage and try again. Until then the app will open with no records. The files that could not be opened are still on this phone.',
  recoveryExportFailed:
    'The files could not be exported. They are still on this phone. Try again.',
  driveNotConfigured:
    'Google Drive is not set up in this version of the app. Use a backup file.',
  driveOffline:
    'No internet. Your records are safe on this phone. Try again when you have signal.',
  driveUnreachable:
    'No internet connection to Google Drive. Nothing was lost. Try again when the signal is better, and it will go on from where it stopped.',
  driveTimeout:
    'Google Drive took too long to answer. Nothing was lost. Try again, and it will go on from where it stopped.',
  driveBusy:
    'Google Drive is busy. Nothing was lost. Try again in a few minutes.',
  driveRefused:
    'Google Drive did not allow access. Nothing was lost. Try again to sign in, and allow Van Nondh to keep its backup there.',
  driveSignInFailed:
    'Could not sign in to Google. Check the signal and the phone’s date and time, then try again.',
  driveRejectedRequest:
    'Google Drive did not accept the request. Nothing was lost. Try again later.',
  driveFull:
    'Your Google Drive is full. Your records and your earlier backup are safe. Free some space in Drive, or back up to a file.',
  driveHasNoBackup:
    'No backup was found on this Google Drive. If you used another account, sign out and try that one.',
  driveBackupChanged:
    'Your earlier backup was removed from Google Drive meanwhile. Your records are safe on this phone. Try again to make a whole backup.',
  driveTransferCorrupted:
    'The backup was damaged on the way, so it was not used. Nothing was lost. Try again.',
  archiveUnreadable:
    'The file could not be read. Check that it is on this phone and that there is enough free storage, then try again.',
  archiveNotRecognized:
    'This file is not a Van Nondh backup. Nothing was changed. Choose a file whose name starts with van-nondh-backup.',
  archiveDamaged:
    'This backup is damaged or incomplete. Nothing on this phone was changed. Try another copy.',
  archiveTooLarge:
    'This backup is too large: the limit is 200,000 records or 20 GB. Nothing was changed.',
  archiveUnexpectedEntry:
    'This backup holds a file that does not belong in it ({{entryPath}}). Nothing was changed. Use the backup just as the app made it.',
  archiveTooNew: 'Update the app to restore this backup',
};

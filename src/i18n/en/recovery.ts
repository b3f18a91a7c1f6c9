export const recovery = {
  title: 'Recover your records',
  openRecovery: 'Open recovery',
  later: 'Later',
  damageMessage:
    'Part of the records file on this phone is damaged. Nothing has been deleted. Recovery lets you export the files and restore a backup.',
  exportTitle: 'Keep a copy',
  exportFiles: 'Export the unreadable files',
  exportFilesHint: 'The records file and all photos, as they are now',
  retry: 'Try to open again',
  noBackupTitle: 'If you have no backup',
  exportKeptFilesHint: 'An expert may be able to read records from them',
  exportedNotice: 'Files exported',
  startEmpty: 'Start again',
  startEmptyHint: 'The damaged files stay on this phone',
  startEmptyTitle: 'Start with no records?',
  startEmptyMessage:
    'The app will open as new, without your earlier records. The damaged file and your photos stay on this phone, and you can export them later from Settings.',
};

export const upgrade = {
  message:
    'Getting your records ready for the new version. This happens only once, and nothing is lost if it stops.',
  progress: '{{percent}}% done. Keep the app open.',
};

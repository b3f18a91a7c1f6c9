export const storageUsage = {
  title: 'Storage',
  used: 'Van Nondh uses {{size}}',
  free: '{{size}} free on this phone',
  photos: 'Photos',
  records: 'Records',
  geometry: 'Map files and routes',
  baseMaps: 'Offline maps',
  thumbnails: 'Photo previews',
  pendingUpload: 'Unfinished backup',
  leftovers: 'Leftover files',
  recoveryFiles: 'Kept recovery files',
  leftoversAction: 'Remove leftover files',
  leftoversWarning:
    'Old photo copies and unfinished downloads ({{size}}) will be erased. No record on this phone uses them.',
  recoveryFilesAction: 'Remove kept recovery files',
  recoveryFilesWarning:
    'The records file that could not be opened, and its photos ({{size}}), will be erased for good. They may hold records that are in no backup. To keep a copy, first export them in Settings.',
  frees: 'Frees {{size}}',
  freed: '{{size}} freed',
  nothingToRemove: 'There are no leftover files to remove.',
};

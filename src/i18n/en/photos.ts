export const photos = {
  fieldLabel: 'Photos ({{photoCount}} of {{limit}})',
  empty: 'No photos yet',
  takePhoto: 'Take photo',
  gallery: 'Gallery',
  fromFiles: 'From files',
  fromFilesHint: 'To keep an older photo’s GPS location, choose “From files”.',
  limitReached: 'To add another photo, delete one first.',
  importing: 'Adding photo {{photoNumber}} of {{photoCount}}',
  position: 'Photo {{photoNumber}} of {{photoCount}}',
  open: 'Open photo {{photoNumber}}',
  previous: 'Previous photo',
  next: 'Next photo',
  noCoordinates: 'No GPS location',
  remove: 'Delete photo {{photoNumber}}',
  removeTitle: 'Delete this photo?',
  removeMessage:
    'It will be removed from this record. A photo taken in this app has no copy in the gallery.',
  cameraDenied:
    'Camera permission is not given. You can still add photos from the gallery.',
  cameraBlocked:
    'The camera is blocked in the phone’s settings. You can still add photos from the gallery.',
  allowCamera: 'Allow camera',
  openSettings: 'Open settings',
  cameraFailed:
    'The camera did not start. Close other apps that use it, or add a photo from the gallery.',
  flashOff: 'Flash off',
  flashAuto: 'Flash auto',
  flashOn: 'Flash on',
  flashTorch: 'Torch on',
  flip: 'Flip camera',
  poorAccuracy: 'GPS accuracy is low. Wait a little if you can.',
  wrongClock: 'The phone’s clock is wrong, so the photo will show GPS time.',
  stampFix: 'Lat, Long: {{coordinates}} · {{accuracy}}',
  stampNoFix: 'No GPS fix',
  stampMockLocation: 'Mock location, not from GPS',
  stampGpsTime: '{{dateTime}} (GPS time)',
};

export const photoErrors = {
  photoCaptureFailed:
    'The photo could not be taken. Your form is safe. Try again.',
  galleryUnavailable:
    'The photos could not be opened. Your form is safe. Try again.',
  photoUnreadable:
    '“{{fileName}}” was not added. It is damaged, or this phone cannot read its format.',
  photoFileTooLarge:
    '“{{fileName}}” was not added. It is larger than {{limit}} MB.',
  photoTooManyPixels:
    '“{{fileName}}” was not added. It has more than {{limit}} megapixels.',
  photoLimitExceeded:
    'A record holds up to {{limit}} photos. Not added: {{skippedCount}}.',
  photoImportInterrupted:
    'The form was closed while photos were being added. Not added: {{skippedCount}}. They are still in the gallery.',
  photoDamaged:
    'This photo is missing or damaged. The rest of the record is safe.',
};

export const photos = {
  fieldLabel: 'Photos ({{photoCount}} of {{limit}})',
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
  addedOn: 'Added on {{dateTime}}',
  fixAge: 'GPS fix from {{fixAgeS}} s earlier',
  offerTitle: 'From photo {{photoNumber}}',
  offerDistance: 'Photo {{photoNumber}} was taken {{distance}} away',
  useLocation: 'Use the photo’s location',
  useLocationAndTime: 'Use its location and time',
  useTime: 'Use the photo’s time',
  saving: 'Saving the photo…',
  remove: 'Delete photo {{photoNumber}}',
  removeTitle: 'Delete this photo?',
  removeMessage: 'A photo taken in this app has no copy in the gallery.',
  cameraDenied:
    'Camera permission is not given. You can still add photos from the gallery.',
  cameraBlocked:
    'The camera is blocked in the phone’s settings. You can still add photos from the gallery.',
  allowCamera: 'Allow camera',
  cameraFailed:
    'The camera did not start. Close other apps that use it, or add a photo from the gallery.',
  flashOff: 'Flash off',
  flashAuto: 'Flash auto',
  flashOn: 'Flash on',
  flashTorch: 'Torch on',
  flip: 'Flip camera',
  shotCount: '{{photoCount}} of {{limit}}',
  caption: 'Caption',
  captionLabel: 'Text on the photo',
  captionHint: 'It is stamped on the photos that you take next.',
  warnings: {
    searching: 'No GPS fix yet',
    denied: 'No GPS permission',
    blocked: 'No GPS permission',
    approximate: 'Rough location only',
    locationOff: 'Location is off',
    mocked: 'Mock location, not from GPS',
    poorAccuracy: 'GPS accuracy is low. Wait if you can.',
    wrongClock: 'Wrong phone clock. Using GPS time.',
  },
  unfiled: {
    title_one: '{{count}} photo to file',
    title_other: '{{count}} photos to file',
    showMore: 'Show older photos',
    question: 'Which record is this for?',
    later: 'Later',
    discard: 'Delete these photos',
    discardTitle_one: 'Delete this photo?',
    discardTitle_other: 'Delete these {{count}} photos?',
    discarded_one: 'Photo deleted',
    discarded_other: '{{count}} photos deleted',
  },
  stampFix: 'Lat, Long: {{coordinates}} · {{accuracy}}',
  stampNoFix: 'No GPS fix',
  stampGpsTime: '{{dateTime}} (GPS time)',
};

export const errors = {
  photoCaptureFailed:
    'The photo could not be taken. Nothing else is lost. Try again.',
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
    'Adding photos was stopped. Not added: {{skippedCount}}. They are still in the gallery.',
  photoDamaged:
    'This photo is missing or damaged. The rest of the record is safe.',
};

export const errors = {
  unknown: 'Something went wrong. Your saved records are safe. Try again.',
  storageFull:
    'Phone storage is full. Your saved records are safe. Delete some videos or apps, then try again.',
  saveFailed: 'Could not save. What you entered is still here. Try again.',
  invalidRecord:
    'Some details of this record are not valid, so nothing was changed. Check them and try again.',
  databaseDamaged:
    'The records file on this phone is damaged. Nothing has been deleted.',
  databaseUnavailable:
    'The records could not be opened. Nothing has been deleted. Try again, or restart the phone.',
  databaseTooNew:
    'These records were saved by a newer Van Nondh. They are safe. Update the app to open them.',
  cancelled: 'Stopped. Nothing was changed.',
  required: 'This is required.',
  notANumber: 'Type only a number, such as 12 or 12.5.',
  notAnInteger: 'Type a whole number, such as 3.',
  ambiguousComma:
    'The comma can mean two things here. Type it like 1.25 or like 1250.',
  belowMinimum: 'Must be at least {{limit}}.',
  aboveMaximum: 'Must be at most {{limit}}.',
  textTooLong: 'Too long. Keep it within {{limit}} letters.',
  transferBeforeCurrentPosting:
    'The transfer date is before your last posting began. Choose a later date, or correct that posting in Settings, under Postings.',
  postingDateTaken: 'Another posting starts on this date. Choose another date.',
};

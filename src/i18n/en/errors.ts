export const coreErrors = {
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
  endBeforeStart:
    'The end is before the start. For a night tour, turn on “Ends next day”.',
  ageCountsExceedTotal:
    'Adults and young together are more than the total count.',
  sexCountsExceedTotal:
    'Males and females together are more than the total count.',
  beforeRescue: 'This cannot be before the time of the rescue.',
  transferBeforeCurrentPosting:
    'The transfer date is before your present posting began. Choose a later date.',
};

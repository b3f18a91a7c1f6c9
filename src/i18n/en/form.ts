export const form = {
  editTitle: 'Edit: {{recordName}}',
  details: 'Details',
  more: 'More details',
  discard: 'Discard',
  discardTitle: 'Discard what you entered?',
  discardMessage:
    'Unsaved details and their photos will be removed. Saved records stay as they are.',
  leaveTitle: 'Leave without saving?',
  leaveMessage: 'What you typed here will be lost.',
  unsaved: 'A change is not saved yet',
  keep: 'Keep',
  next: 'Next',
  suggestions: 'Suggestions: {{label}}',
  speciesPlaceholder: 'Type any name',
  recognisedSpecies: 'Counted as {{name}}',
  filledCount: '{{filledCount}} filled',
};

export const drafts = {
  title: 'Drafts',
  count_one: '{{count}} draft is not saved yet',
  count_other: '{{count}} drafts are not saved yet',
  kept: 'Kept as a draft',
  resume: 'Continue',
  empty: 'No drafts',
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
};

export const saveQuestions = {
  listTitle: 'Check {{questionCount}} things before saving',
  saveAnyway: 'Yes, save',
  goBack: 'Go back and change',
  futureDateTitle: 'Is this date right?',
  futureDate: '{{label}} is {{value}}, which is in the future.',
  poorAccuracyTitle: 'Accept a rough location?',
  poorAccuracy: '{{label}} may be off by {{accuracyM}} m.',
  automaticLocationTitle: 'Did it happen at this spot?',
  automaticLocation:
    'The location {{value}} is where you were when you opened this form, but the time you entered is more than an hour earlier.',
  removeLocation: 'Save without a location',
  movedLocationTitle: 'Move the saved location?',
  movedLocation:
    '{{label}} is now {{value}}, which is {{distance}} from where it was saved.',
  keepLocation: 'Save with the earlier location',
  outsideGujaratTitle: 'This location is outside Gujarat',
  outsideGujarat: '{{label}} is {{value}}. Is that right?',
  swapCoordinates: 'Save with {{value}}',
};

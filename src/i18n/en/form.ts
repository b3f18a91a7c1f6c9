export const form = {
  editTitle: 'Edit: {{recordName}}',
  details: 'Details',
  timeAndLocation: 'When and where',
  where: 'Where',
  outcome: 'Outcome',
  notes: 'Photos and notes',
  photos: 'Photos',
  more: 'More details',
  girthHint: 'At 1.37 m height',
  diameterHint: 'Diameter: {{diameter}}',
  discard: 'Discard',
  discardTitle: 'Discard what you entered?',
  discardMessage:
    'Unsaved details and their photos will be removed. Saved records stay as they are.',
  keep: 'Keep',
  next: 'Next',
  suggestions: 'Suggestions: {{label}}',
  speciesPlaceholder: 'Type any name',
  recognisedSpecies: 'Counted as {{name}}',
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

export const saveWarnings = {
  saveAnyway: 'Yes, save',
  goBack: 'Go back and change',
  duplicateTreeNumberTitle: 'Use this tree number again?',
  duplicateTreeNumber:
    'Compartment {{compartment}} already has a tree numbered {{treeNumber}}.',
  duplicateTreeNumberOnDate:
    'Another tree of the same day is already numbered {{treeNumber}}.',
  futureDateTitle: 'Is this date right?',
  futureDate: '{{label}} is {{value}}, which is in the future.',
  implausibleGirthTitle: 'Are girth and height right?',
  implausibleGirth:
    'A girth of {{girth}} is unusual for a tree {{heightM}} m tall. Check the units.',
  poorAccuracyTitle: 'Accept a rough location?',
  poorAccuracy: '{{label}} may be off by {{accuracyM}} m.',
  automaticLocationTitle: 'Did it happen at this spot?',
  automaticLocation:
    'The location {{value}} is where you were when you opened this form, but the time you entered is more than an hour earlier.',
  removeLocation: 'Save without a location',
  outsideGujaratTitle: 'This location is outside Gujarat',
  outsideGujarat: '{{label}} is {{value}}. Is that right?',
  swapCoordinates: 'Use {{value}}',
};

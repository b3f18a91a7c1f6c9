export const tally = {
  lastTrees: 'Last trees. Tap one to correct it.',
  saveAndAddNext: 'Save and add next',
  finish: 'Finish',
  count_one: '{{count}} tree saved',
  count_other: '{{count}} trees saved',
  currentNumber: 'Now measuring tree #{{treeNumber}}',
  measurements: '{{girth}} · {{heightM}} m',
};

export const tour = {
  start: 'Start tour',
  end: 'End tour',
  running: 'On tour since {{time}}',
  runningHint:
    'On tour since {{time}}. You can close the app; this draft waits on Home.',
  outOfRange:
    'This tour did not start today or yesterday. Set its end time below.',
};

export const workSummary = {
  add: 'Add this day’s records',
  tree: 'Trees measured',
  sighting: 'Sightings',
  livestockKill: 'Livestock kills',
  rescue: 'Rescues',
  omitted: 'and {{omittedCount}} more',
};

export const followUp = {
  rescue_one: '{{count}} rescue to follow up',
  rescue_other: '{{count}} rescues to follow up',
  rescueHint: 'Open or in care',
  livestockKill_one: '{{count}} claim pending',
  livestockKill_other: '{{count}} claims pending',
  livestockKillHint: 'Compensation not paid yet',
  release: 'Release',
  releaseTitle: 'Release the animal',
  releaseWithEdit:
    'This rescue has changes that are not saved. Check them and the release details below; Save keeps both.',
  close: 'Close case',
  reopen: 'Reopen case',
  statusSaved: 'Saved: {{status}}',
  addLinkedKill: 'Add another owner or animal',
  photosSkipped_one: '{{count}} damaged photo was not copied',
  photosSkipped_other: '{{count}} damaged photos were not copied',
};

export const shareText = {
  title: 'Share as text',
  includeCoordinates: 'Include coordinates',
  coordinatesHint: 'Anyone who gets the message can find the spot.',
};

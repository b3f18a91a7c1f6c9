export const fields = {
  rescuedAt: 'Rescue date and time',
  reason: 'Reason',
  action: 'Action taken',
  releasedAt: 'Release date and time',
  releaseLocation: 'Release location',
  animalCount: 'Number of animals',
  informantName: 'Informant',
  careCentre: 'Care centre',
  shiftedAt: 'Shifted on',
  diedAt: 'Died on',
  closedAt: 'Closed on',
  events: 'History',
};

export const options = {
  injured: 'Injured',
  trapped: 'Trapped',
  well_fall: 'Fell into a well',
  conflict: 'Conflict with people',
  orphaned: 'Orphaned',
  treated_released: 'Treated and released',
  shifted_to_centre: 'Shifted to centre',
  died: 'Died',
  open: 'Open',
  in_care: 'In care',
  released: 'Released',
  closed: 'Closed',
};

export const errors = {
  beforeRescue: 'This cannot be before the time of the rescue.',
  rescueEventOrder:
    'The times are out of order. Each step in the history must be after the step before it.',
  rescueHistoryUnreadable: 'The history of this rescue cannot be read.',
  eventInFuture: 'This cannot be in the future.',
};

export const rescues = {
  release: 'Release',
  releaseTitle: 'Release the animal',
  releaseWithEdit:
    'This rescue has changes that are not saved. Check them and the release details below; Save keeps both.',
  close: 'Close case',
  reopen: 'Reopen case',
  unsavedRelease:
    'You started a release and did not save it. It is not part of this edit.',
  resumeRelease: 'Continue the release',
  usePreviousRelease: 'Use the release entered earlier',
  removeEvent: 'Did not happen',
  removeEventsTitle: 'Take this out of the history?',
  removeEventsMessage:
    'This change removes: {{events}}. Reports of past months will no longer show it.',
  finalStatus: 'Status at end of period',
  earlierNote: 'Rescued before this period, and open or in care during it.',
  balance: 'Balance of animals',
  balanceNote:
    'Counts the animals of both lists. Brought forward + new − released − died − closed = carried forward. New includes an animal that came back.',
  broughtForward: 'Brought forward',
  admitted: 'New',
  carriedForward: 'Carried forward',
};

export const rescueEvents = {
  rescued: 'Rescued',
  shifted: 'Shifted',
  released: 'Released',
  died: 'Died',
  closed: 'Closed',
  reopened: 'Reopened',
};

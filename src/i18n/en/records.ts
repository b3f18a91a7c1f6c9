export const recordTypes = {
  tree: 'Trees',
  tourDiary: 'Tour Diary',
  sighting: 'Sightings',
  livestockKill: 'Livestock Kills',
  rescue: 'Rescues',
};

export const recordNames = {
  tree: 'Tree measurement',
  tourDiary: 'Tour diary entry',
  sighting: 'Wildlife sighting',
  livestockKill: 'Livestock kill',
  rescue: 'Rescue',
};

export const records = {
  treeSummary: 'Girth {{girth}}, height {{heightM}} m',
  search: 'Search',
  empty: 'No records yet',
  emptyHint: 'Tap Add below to make the first one.',
  noMatches: 'No records match',
  clearFilters: 'Show all records',
  showRecords: 'Show records',
  notFound: 'This record is no longer on this phone.',
  exportPdf: 'Export PDF',
  deleteTitle: 'Delete this record?',
  deleteMessage:
    'The record and its photos will be removed from this phone. You will have ten seconds to undo it.',
  deleted: 'Record deleted',
  saved: 'Record saved',
  createdAt: 'Recorded {{dateTime}}',
  updatedAt: 'Last changed {{dateTime}}',
  unsavedEdit: 'You have changes to this record that are not saved.',
};

export const counts = {
  increment: '{{label}}: one more',
  decrement: '{{label}}: one less',
};

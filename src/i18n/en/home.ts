export const home = {
  map: 'Map',
  reports: 'Reports',
  settings: 'Settings',
  recentRecords: 'Recent records',
  firstRecordHint:
    'Tap a tile above to make your first record. No signal is needed.',
};

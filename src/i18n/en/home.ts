export const home = {
  camera: 'Camera',
  map: 'Map',
  reports: 'Reports',
  settings: 'Settings',
  recentRecords: 'Recent records',
  addRecord: 'Add: {{recordName}}',
  firstRecordHint:
    'Tap + on a tile to make your first record. No signal is needed.',
};

export const followUp = {
  rescue_one: '{{count}} rescue to follow up',
  rescue_other: '{{count}} rescues to follow up',
  livestockKill_one: '{{count}} claim pending',
  livestockKill_other: '{{count}} claims pending',
  unknownDate: 'Date not recorded',
  changeSaved: 'Saved: {{change}}',
};

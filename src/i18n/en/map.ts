export const map = {
  title: 'Map',
  pickTitle: 'Pick a point',
  usePoint: 'Use this point',
  openMap: 'Open this place on the map',
  myLocation: 'My location',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  noFix: 'No GPS fix',
  distanceFromYou: '{{distance}} from you',
  courseFromYou: '{{distance}} {{direction}} of you',
  north: 'north',
  northEast: 'north-east',
  east: 'east',
  southEast: 'south-east',
  south: 'south',
  southWest: 'south-west',
  west: 'west',
  northWest: 'north-west',
  layers: 'Layers',
  layer: 'Map type',
  roadLayer: 'Roads',
  satelliteLayer: 'Satellite',
  offlineLayer: 'Offline',
  layerHint:
    'Roads and satellite come from Google and need internet. The offline map always works.',
  offlineOnly:
    'This version of the app has only the offline map. It needs no internet.',
  tilesFailed: 'Google’s map did not load. Showing the offline map.',
  tilesFailedHint:
    'Google’s map did not load. Choose it again when you have signal.',
  filter: 'Records to show',
  filterActive: 'Records to show: some are hidden',
  allRecords: 'All records',
  recordsHere: '{{recordCount}} records',
  recordsAtSpot: 'Records at this spot',
  noRecordsAtSpot: 'No records are left at this spot.',
  goTo: 'Go to a point',
  goToThisPoint: 'Go to this point',
  goToCrosshair: 'Go to the middle of the map',
  showWay: 'Show the way',
  distanceToGo: '{{distance}} to go',
  bearing: 'Go {{direction}}, {{bearingDeg}}°',
  targetNeedsFix: 'The way appears once GPS is found.',
  clearTarget: 'Stop showing the way',
  overlays: 'Boundaries and tracks',
  overlaysHint: 'See your beat without internet',
  noOverlays:
    'Add your beat boundary, a track or points from a KML, KMZ, GPX or GeoJSON file. They show without internet.',
  importOverlay: 'Add from a file',
  importing: 'Reading the file…',
  showOverlay: 'See on map',
  overlayName: 'Name',
  rename: 'Rename',
  remove: 'Remove',
  removeTitle: 'Remove from the map?',
  removeMessage:
    '“{{name}}” will be removed from the map. Your records and the original file stay.',
};

export const mapErrors = {
  overlayUnreadable:
    'The file could not be opened. Download it to the phone, check free storage, and try again.',
  overlayUnsupported:
    'This is not a KML, KMZ, GPX or GeoJSON file. For a shapefile or a PDF, ask the office for a KML copy.',
  overlayDamaged: 'The file is empty, incomplete or damaged. Ask for it again.',
  overlayNotUtf8:
    'The text in this file is not saved as UTF-8. Ask for a copy saved as UTF-8.',
  overlayTooLarge:
    'The file is larger than 20 MB once unpacked. Ask for a file with only your range or beat.',
  overlayTooManyElements:
    'The file has more than 1,00,000 parts, which is too many for a phone. Ask for a file with only your range or beat.',
  overlayNotWgs84:
    'The file uses another coordinate system, such as UTM. Ask for a copy in WGS84 latitude and longitude.',
  overlayAxesSwapped:
    'Latitude and longitude are swapped in this file. Ask for a copy with longitude first.',
  overlayBadCoordinates:
    'Some coordinates in the file are missing or are not numbers like 70.8242. Ask for a corrected copy.',
  overlayEmpty:
    'The file has no boundary, track or point of its own. Pictures and links in it are not loaded.',
};

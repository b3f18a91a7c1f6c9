export const incomingFiles = {
  title: 'Open with Van Nondh',
  opening: 'Opening…',
  overlayAdded: 'Added to the map: {{name}}',
  backupFound: 'This is a Van Nondh backup. Nothing changes until you confirm.',
  needsProfile: 'Set up your profile first. This opens by itself after that.',
};

export const errors = {
  incomingUnreadable:
    'This file could not be read. Download it again, then open it.',
  incomingEmpty:
    'This file is empty or incomplete. Download it again, then open it.',
  incomingNotRecognized:
    'Van Nondh cannot open this file. It opens staff files, its own backups, registers (Excel, CSV) and maps (KML, KMZ, GPX, GeoJSON, zipped shapefiles, MBTiles).',
  incomingHasNoPoint:
    'This link has no coordinates. Ask for the latitude and longitude.',
};

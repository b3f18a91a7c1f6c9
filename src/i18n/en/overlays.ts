export const overlays = {
  hectares: '{{hectares}}\u00A0ha',
  importOverlay: 'Add from a file',
  importing: 'Reading the file…',
  showOverlay: 'See on map',
  overlayName: 'Name',
  rename: 'Rename',
  remove: 'Remove',
  removeTitle: 'Remove from the map?',
  removeMessage:
    '“{{name}}” will be removed from the map. Your records stay. To get it back later, you must add its file or measure it again.',
  removed: 'Removed from the map',
  noOverlays:
    'Add your beat boundary, a track or points from a KML, KMZ, GPX or GeoJSON file, or a zipped shapefile. They show without internet.',
  duplicate: 'This file is already on the map as “{{name}}”.',
  hiddenShapes: 'Shapes hidden in Google Earth were left out: {{hiddenCount}}.',
  noNames:
    'No names were found in this file. If it has columns, choose one under “Names and columns”.',
  noColumns: 'This file has only shapes, with no names or columns.',
  columns: 'Names and columns',
  labelColumn: 'Name on the map',
  compartmentColumn: 'Compartment column',
  villageColumn: 'Village column',
  placeColumnsHint:
    'Choose the columns below, and forms will offer the compartment or village that you are in.',
  defaultName: 'Automatic',
  noColumn: 'None',
  unnamedPoint: 'Point',
  unnamedLineString: 'Line',
  unnamedPolygon: 'Boundary',
  area: 'Area on the map',
  length: 'Length on the map',
  perimeter: 'Perimeter',
  allParts: 'All {{partCount}} parts',
  source: 'From',
  alsoHere: 'Also here',
  compartment: 'Compartment\u00A0{{value}}',
  userInside: 'You are in {{places}}',
  userNearEdge: 'You are near the edge of {{places}}',
  spotInside: 'This spot is in {{places}}',
  spotNearEdge: 'This spot is near the edge of {{places}}',
};

export const errors = {
  overlayUnreadable:
    'The file could not be opened. Download it to the phone, check free storage, and try again.',
  overlayDamaged: 'The file is empty, incomplete or damaged. Ask for it again.',
  overlayNotUtf8:
    'The text in this file is not saved as UTF-8. Ask for a copy saved as UTF-8.',
  overlayTooLarge:
    'The file is larger than 50 MB once unpacked. Ask for a file with only your range or beat.',
  overlayAxesSwapped:
    'Latitude and longitude are swapped in this file. Ask for a copy with longitude first.',
  overlayBadCoordinates:
    'Some coordinates in the file are missing or are not numbers like 70.8242. Ask for a corrected copy.',
  overlayEmpty:
    'The file has no boundary, track or point of its own. Pictures and links in it are not loaded.',
  overlayUnsupported:
    'This is not a KML, KMZ, GPX or GeoJSON file, or a zipped shapefile. Ask the office for a KML copy.',
  overlayNeedsZip:
    'A .shp file is only one part of a shapefile. Ask for a zip that has the .shp, .dbf and .prj files together.',
  overlayLocked:
    'This zip has a password, or is packed in a way that the app cannot open. Ask for a plain zip.',
  overlayTooManyVertices:
    'The shapes in this file have more than 10,00,000 corners, which is too many for a phone. Ask for a file with only your range or beat.',
  overlayTooManyFeatures:
    'The file has more than 50,000 shapes, which is too many for a phone. Ask for a file with only your range or beat.',
  overlayNotWgs84:
    'The file is not in latitude and longitude, and does not say which system it uses. Ask for a copy in WGS84, or for the shapefile with its .prj file.',
  overlayUnknownSystem:
    'The file uses the coordinate system “{{system}}”, which the app cannot convert. Ask for a copy in WGS84.',
  overlayMissing:
    'The shapes of this file are missing or damaged on this phone. Add the file again.',
};

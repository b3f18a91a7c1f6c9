export const location = {
  searching: 'No GPS fix yet. Stand under open sky; no internet is needed.',
  denied: 'Location permission is not given, so GPS cannot be used.',
  deniedAction: 'Allow location',
  blocked: 'Location permission is blocked. Allow it in the phone’s settings.',
  blockedAction: 'Open settings',
  approximate:
    'Only approximate location is allowed. It can be kilometres off.',
  approximateAction: 'Allow precise location',
  locationOff: 'The phone’s location is switched off.',
  locationOffAction: 'Turn on location',
  mockWarning:
    'Another app is giving this phone a mock location. It may not be where you are.',
  unset: 'No location yet',
  useGps: 'Use current GPS',
  pickOnMap: 'Pick on map',
  typedLabel: 'Or type or paste coordinates',
  typedPlaceholder: 'Latitude, longitude or map link',
  understood: 'Understood as',
  outsideGujarat: 'This point is outside Gujarat.',
  swap: 'Swap the two numbers',
  gpsSource: 'GPS',
  mapSource: 'Picked on the map',
  manualSource: 'Entered manually',
  mockSource: 'Mock location',
  accuracy: '±{{distance}}',
  poorAccuracy: '±{{distance}} (low accuracy)',
  unknownAccuracy: 'accuracy unknown',
  liveAccuracy: 'GPS now: {{accuracy}}',
  distanceFromFix: 'You are {{distance}} from this location.',
  fixElsewhere: 'GPS now shows another spot. Tap “Use current GPS” to take it.',
  wait: 'Wait',
  accept: 'Accept',
  locating: 'Waiting for GPS…',
  waiting: 'Waiting for a better fix. Stay where you are.',
  waitTimedOut:
    'GPS is still poor after two minutes. Wait again under open sky, accept it, or pick the point on the map.',
  improve: 'Improve accuracy',
  averaging: 'Stand still. Reading {{fixCount}} of {{totalCount}}',
  improved: 'Location set from the average of the readings',
  notImproved: 'GPS gave nothing better here. The location is unchanged.',
  noFix: 'No GPS fix yet. Try again, or use the map.',
  copy: 'Copy coordinates',
  copied: 'Coordinates copied',
};

export const errors = {
  coordinatesUnreadable:
    'Type latitude and longitude, such as 21.1243, 70.8242.',
  coordinatesIncomplete:
    'Both latitude and longitude are needed, such as 21.1243, 70.8242.',
  coordinatesTruncated:
    'A number is cut short. Give all its digits after the decimal point.',
  coordinatesMistyped:
    'A number has a letter or an extra sign in it. Check each digit.',
  coordinatesDash:
    'The dash could be a minus sign. Remove it, or write N or S and E or W.',
  coordinatesAmbiguous:
    'These numbers can be read in more than one way. Write them as 21.1243, 70.8242 or as N21\u00A007.458 E70\u00A049.452.',
  coordinatesTwoPoints:
    'A number with two decimal points, such as 21.07.55, can be read in two ways. For minutes and seconds write 21\u00A007\u00A055. For decimal minutes write 21\u00A007.55.',
  coordinatesMultiple: 'This text has more than one location. Keep only one.',
  coordinatesHemisphere:
    'The directions do not agree. Give one N or S and one E or W, with no minus sign.',
  coordinatesMinutesRange: 'Minutes and seconds must be less than 60.',
  coordinatesLatitudeRange: 'Latitude must be between -90 and 90.',
  coordinatesLongitudeRange: 'Longitude must be between -180 and 180.',
  coordinatesGrid:
    'Grid references (UTM) and plus codes cannot be read. Give latitude and longitude in degrees, with the decimal point.',
  coordinatesShortLink:
    'A short link has no coordinates in it. Open it in the map app and copy the coordinates from there.',
  coordinatesLinkWithoutPoint:
    'This link does not give one exact point. Open it in the map app and copy the coordinates from there.',
};

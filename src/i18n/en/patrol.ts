export const patrol = {
  start: 'Start patrol',
  consentTitle: 'Record your route?',
  consentMessage:
    'The route gives your diary its kilometres, and stays on this phone unless you share it or back it up.',
  recordRoute: 'Record route',
  keepTimesOnly: 'Keep times only',
  setting: 'Record patrol routes',
  settingHint: 'When this is off, a new patrol keeps only its times.',
  notificationText: 'Recording your route. It stays on this phone.',
  recording: 'On patrol',
  paused: 'Patrol paused',
  timesOnly: 'On patrol, times only',
  denied: 'On patrol, without a route',
  interrupted: 'The route stopped when the app closed',
  noPermission: 'Precise location is not allowed, so only the times are kept.',
  since: 'Since {{time}}',
  minutes: '{{minutes}} min',
  pause: 'Pause',
  resume: 'Resume',
  end: 'End patrol',
  endAt: 'End at {{time}}',
  batterySaver:
    'The route has a gap. A battery saver can cause this. In this app’s settings, tap Battery and choose “Unrestricted” or “No restrictions”.',
  batterySaverIos:
    'The route has a gap. Turn off Low Power Mode, set this app’s Location to “Always”, and do not swipe the app away.',
  idle: 'No movement was recorded for a long time from {{time}}. Did the patrol end then?',
  trimmed: 'The route after {{time}} is left out.',
  discardMessage:
    'This patrol’s route of {{distance}}, its details and its photos will be removed. Saved records stay as they are.',
  deleteMessage:
    'The entry, its route and its photos will be removed from this phone. You will have ten seconds to undo it.',
  route: 'Route',
  measured: 'GPS distance',
  entered: 'Corrected by you',
  corrected: 'Corrected by hand to {{distanceKm}} km.',
  gaps_one: '{{count}} gap without GPS, of {{duration}}.',
  gaps_other: '{{count}} gaps without GPS, {{duration}} in all.',
  gapDistance: 'Not counted: {{distance}} in a straight line.',
  mocked: 'A mock location app gave some of this route.',
  mockedRoutes_one:
    'A mock location app gave some of the {{count}} marked route. The diary has its date.',
  mockedRoutes_other:
    'A mock location app gave some of the {{count}} marked routes. The diary has their dates.',
  dashedLine: 'A dashed line is a gap or a pause.',
  northIsUp: 'North is up.',
  openMap: 'Show the route on the map',
  share: 'Share {{fileType}}',
  fileName: 'Route',
};

export const errors = {
  routeNotStarted: 'The route could not be started. Try again.',
  patrolNotEnded: 'The patrol could not be ended. Nothing is lost. Try again.',
  trackDamaged:
    'The file of this route is damaged. Its distance and outline are safe. A backup may have the file.',
};

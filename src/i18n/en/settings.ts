export const settings = {
  title: 'Settings',
  editProfile: 'Edit profile',
  display: 'Display',
  more: 'More',
  language: 'Language',
  girthUnit: 'Girth unit',
  cm: 'Centimetres (cm)',
  m: 'Metres (m)',
  coordinateFormat: 'Coordinate format',
  decimalDegrees: 'Degrees',
  decimalMinutes: 'Degrees, minutes (Garmin)',
  minutesSeconds: 'Degrees, minutes, seconds',
  colorScheme: 'Theme',
  system: 'Phone’s',
  light: 'Light',
  dark: 'Dark',
};

export const about = {
  title: 'About Van Nondh',
  version: 'Version {{version}}',
  purposeTitle: 'Who it is for',
  purpose:
    'A field notebook for Gujarat Forest Department staff only. It is not an official app of the department.',
  privacyTitle: 'Your data',
  privacy:
    'The developer collects no user data and shares none with third parties. Your records leave this phone only in a backup that you start or a file that you share.',
  googleMapTitle: 'Google’s map',
  googleMap:
    'While the road or satellite map is shown, Google receives the area you view and details of this phone. The offline map sends nothing.',
  onlyCopyTitle: 'Keep a backup',
  onlyCopy:
    'This phone holds the only copy of your records. If it is lost, or the app is removed, only your own backup can bring them back.',
};

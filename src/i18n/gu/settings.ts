import type * as en from '../en/settings';

export const settings: typeof en.settings = {
  title: 'સેટિંગ',
  editProfile: 'પ્રોફાઇલ સુધારો',
  display: 'દેખાવ',
  language: 'ભાષા',
  girthUnit: 'ઘેરાવાનો એકમ',
  cm: 'સેન્ટિમીટર (સે.મી.)',
  m: 'મીટર (મી.)',
  coordinateFormat: 'અક્ષાંશ-રેખાંશ લખવાની રીત',
  decimalDegrees: 'ડિગ્રી',
  decimalMinutes: 'ડિગ્રી, મિનિટ (ગાર્મિન)',
  minutesSeconds: 'ડિગ્રી, મિનિટ, સેકન્ડ',
  colorScheme: 'રંગ',
  system: 'ફોન મુજબ',
  light: 'આછો',
  dark: 'ઘેરો',
};

export const about: typeof en.about = {
  title: 'વન નોંધ વિશે',
  version: 'આવૃત્તિ {{version}}',
  purposeTitle: 'આ એપ કોના માટે છે',
  purpose:
    'ફક્ત ગુજરાત વન વિભાગના કર્મચારીઓ માટેની ફિલ્ડ નોંધપોથી. આ વિભાગની સત્તાવાર એપ નથી.',
  privacyTitle: 'તમારી માહિતી',
  privacy:
    'એપ બનાવનાર તમારી કોઈ માહિતી એકઠી કરતા નથી કે બીજા કોઈને આપતા નથી. તમે બેકઅપ લો કે ફાઇલ મોકલો ત્યારે જ તમારી નોંધો આ ફોનની બહાર જાય છે.',
  googleMapTitle: 'ગૂગલનો નકશો',
  googleMap:
    'રસ્તાનો કે સેટેલાઇટ નકશો ખુલ્લો હોય ત્યારે તમે જોયેલો વિસ્તાર અને આ ફોનની વિગત ગૂગલને મળે છે. ઑફલાઇન નકશો કંઈ મોકલતો નથી.',
  onlyCopyTitle: 'બેકઅપ રાખો',
  onlyCopy:
    'તમારી નોંધોની એકમાત્ર નકલ આ ફોનમાં છે. ફોન ખોવાય કે એપ કાઢી નાખો, તો ફક્ત તમારા બેકઅપથી જ તે પાછી મળે.',
};

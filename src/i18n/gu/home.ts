import type * as en from '../en/home';

export const home: typeof en.home = {
  map: 'નકશો',
  reports: 'અહેવાલ',
  settings: 'સેટિંગ',
  recentRecords: 'તાજેતરની નોંધો',
  firstRecordHint: 'પહેલી નોંધ કરવા ઉપરનું કોઈ ખાનું દબાવો. નેટવર્કની જરૂર નથી.',
};

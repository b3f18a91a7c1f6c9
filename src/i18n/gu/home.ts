export const home = {
  camera: 'કેમેરા',
  map: 'નકશો',
  reports: 'અહેવાલ',
  settings: 'સેટિંગ',
  recentRecords: 'તાજેતરની નોંધો',
  addRecord: 'ઉમેરો: {{recordName}}',
  firstRecordHint: 'પહેલી નોંધ કરવા ઉપરના કોઈ ખાનામાં + દબાવો. નેટવર્કની જરૂર નથી.',
};

export const followUp = {
  rescue_one: '{{count}} રેસ્ક્યુનું કામ બાકી',
  rescue_other: '{{count}} રેસ્ક્યુનું કામ બાકી',
  livestockKill_one: 'વળતરનો {{count}} દાવો બાકી',
  livestockKill_other: 'વળતરના {{count}} દાવા બાકી',
  unknownDate: 'તારીખ નોંધેલ નથી',
  changeSaved: 'સચવાઈ ગયું: {{change}}',
};

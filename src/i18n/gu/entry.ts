import type * as en from '../en/entry';

export const tally: typeof en.tally = {
  lastTrees: 'છેલ્લાં વૃક્ષો. સુધારવા દબાવો.',
  saveAndAddNext: 'સાચવી બીજું ઉમેરો',
  finish: 'પૂરું કરો',
  count_one: '{{count}} વૃક્ષ સચવાયું',
  count_other: '{{count}} વૃક્ષ સચવાયાં',
  currentNumber: 'હવે વૃક્ષ #{{treeNumber}} માપો',
  measurements: '{{girth}} · {{heightM}} મી.',
};

export const tour: typeof en.tour = {
  start: 'પ્રવાસ શરૂ કરો',
  end: 'પ્રવાસ પૂરો કરો',
  running: '{{time}} વાગ્યાથી પ્રવાસ ચાલુ',
  runningHint:
    '{{time}} વાગ્યાથી પ્રવાસ ચાલુ છે. એપ બંધ કરશો તો પણ આ નોંધ પહેલા પાને મળશે.',
  outOfRange: 'આ પ્રવાસ આજે કે ગઈકાલે શરૂ થયો નથી. પૂરો થવાનો સમય નીચે જાતે ભરો.',
};

export const workSummary: typeof en.workSummary = {
  add: 'આ દિવસની નોંધો ઉમેરો',
  tree: 'વૃક્ષ માપણી',
  sighting: 'વન્યપ્રાણી અવલોકન',
  livestockKill: 'મારણ',
  rescue: 'રેસ્ક્યુ',
  omitted: 'અને બીજી {{omittedCount}}',
};

export const followUp: typeof en.followUp = {
  rescue_one: '{{count}} રેસ્ક્યુનું કામ બાકી',
  rescue_other: '{{count}} રેસ્ક્યુનું કામ બાકી',
  rescueHint: 'ચાલુ કે સારવાર હેઠળ',
  livestockKill_one: '{{count}} વળતર કેસ બાકી',
  livestockKill_other: '{{count}} વળતર કેસ બાકી',
  livestockKillHint: 'વળતર હજી ચૂકવાયું નથી',
  release: 'મુક્ત કરો',
  releaseTitle: 'પ્રાણીને મુક્ત કરો',
  releaseWithEdit:
    'આ રેસ્ક્યુમાં કરેલા સુધારા હજી સાચવ્યા નથી. તે અને મુક્ત કર્યાની વિગત નીચે તપાસો; બંને સાથે સચવાશે.',
  close: 'કેસ બંધ કરો',
  reopen: 'કેસ ફરી ખોલો',
  statusSaved: 'સચવાઈ ગયું: {{status}}',
  addLinkedKill: 'બીજા માલિક કે પશુ ઉમેરો',
  photosSkipped_one: '{{count}} બગડેલો ફોટો લેવાયો નથી',
  photosSkipped_other: '{{count}} બગડેલા ફોટા લેવાયા નથી',
};

export const shareText: typeof en.shareText = {
  title: 'મેસેજ તરીકે મોકલો',
  includeCoordinates: 'અક્ષાંશ-રેખાંશ ઉમેરો',
  coordinatesHint: 'જેને મેસેજ મળશે તે આ જગ્યા શોધી શકશે.',
};

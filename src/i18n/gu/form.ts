import type * as en from '../en/form';

export const form: typeof en.form = {
  editTitle: 'સુધારો: {{recordName}}',
  details: 'વિગત',
  timeAndLocation: 'ક્યારે અને ક્યાં',
  where: 'ક્યાં',
  outcome: 'પરિણામ',
  notes: 'ફોટા અને નોંધ',
  photos: 'ફોટા',
  more: 'વધુ વિગત',
  girthHint: '1.37 મી. ઊંચાઈએ',
  diameterHint: 'વ્યાસ: {{diameter}}',
  discard: 'વિગત કાઢી નાખો',
  discardTitle: 'ભરેલી વિગત કાઢી નાખવી છે?',
  discardMessage:
    'સાચવ્યા વગરની વિગત અને તેના ફોટા નીકળી જશે. સાચવેલી નોંધો જેમ છે તેમ રહેશે.',
  keep: 'રહેવા દો',
  next: 'આગળ',
  suggestions: 'સૂચનો: {{label}}',
  speciesPlaceholder: 'કોઈ પણ નામ લખો',
  recognisedSpecies: '{{name}} તરીકે ગણાશે',
};

export const drafts: typeof en.drafts = {
  title: 'અધૂરી નોંધો',
  count_one: '{{count}} અધૂરી નોંધ સાચવવાની બાકી છે',
  count_other: '{{count}} અધૂરી નોંધ સાચવવાની બાકી છે',
  kept: 'અધૂરી નોંધ તરીકે રાખી છે',
  resume: 'આગળ ભરો',
  empty: 'કોઈ અધૂરી નોંધ નથી',
  photoCount_one: '{{count}} ફોટો',
  photoCount_other: '{{count}} ફોટા',
};

export const saveWarnings: typeof en.saveWarnings = {
  saveAnyway: 'હા, સાચવો',
  goBack: 'પાછા જઈને સુધારો',
  duplicateTreeNumberTitle: 'આ વૃક્ષ નંબર ફરી વાપરવો છે?',
  duplicateTreeNumber:
    'કમ્પાર્ટમેન્ટ {{compartment}} માં {{treeNumber}} નંબરનું વૃક્ષ પહેલેથી નોંધાયેલું છે.',
  duplicateTreeNumberOnDate: 'આ જ દિવસે {{treeNumber}} નંબરનું વૃક્ષ પહેલેથી નોંધાયેલું છે.',
  futureDateTitle: 'આ તારીખ બરાબર છે?',
  futureDate: '{{label}}: {{value}}. આ સમય હજી આવ્યો નથી.',
  implausibleGirthTitle: 'ઘેરાવો અને ઊંચાઈ બરાબર છે?',
  implausibleGirth:
    '{{heightM}} મી. ઊંચા વૃક્ષ માટે {{girth}} ઘેરાવો અસામાન્ય છે. એકમ તપાસો.',
  poorAccuracyTitle: 'અંદાજિત સ્થળ ચાલશે?',
  poorAccuracy: '{{label}} {{accuracyM}} મી. જેટલું ખોટું હોઈ શકે.',
  automaticLocationTitle: 'આ બનાવ આ જ જગ્યાએ બન્યો હતો?',
  automaticLocation:
    'સ્થળ {{value}} તમે આ ફોર્મ ખોલ્યું ત્યાંનું છે, પણ તમે લખેલો સમય એક કલાકથી વધુ પહેલાંનો છે.',
  removeLocation: 'સ્થળ વગર સાચવો',
  outsideGujaratTitle: 'આ સ્થળ ગુજરાતની બહાર છે',
  outsideGujarat: '{{label}}: {{value}}. આ બરાબર છે?',
  swapCoordinates: '{{value}} વાપરો',
};

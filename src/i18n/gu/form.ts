export const form = {
  editTitle: 'સુધારો: {{recordName}}',
  details: 'વિગત',
  more: 'વધુ વિગત',
  discard: 'વિગત કાઢી નાખો',
  discardTitle: 'ભરેલી વિગત કાઢી નાખવી છે?',
  discardMessage:
    'સાચવ્યા વગરની વિગત અને તેના ફોટા નીકળી જશે. સાચવેલી નોંધો જેમ છે તેમ રહેશે.',
  leaveTitle: 'સાચવ્યા વગર બહાર નીકળવું છે?',
  leaveMessage: 'તમે અહીં લખેલું જતું રહેશે.',
  unsaved: 'ફેરફાર સાચવવાનો બાકી છે',
  keep: 'રહેવા દો',
  next: 'આગળ',
  suggestions: 'સૂચનો: {{label}}',
  speciesPlaceholder: 'કોઈ પણ નામ લખો',
  recognisedSpecies: '{{name}} તરીકે ગણાશે',
  filledCount: '{{filledCount}} ભરેલી',
};

export const drafts = {
  title: 'અધૂરી નોંધો',
  count_one: '{{count}} અધૂરી નોંધ સાચવવાની બાકી છે',
  count_other: '{{count}} અધૂરી નોંધ સાચવવાની બાકી છે',
  kept: 'અધૂરી નોંધ તરીકે રાખી છે',
  resume: 'આગળ ભરો',
  empty: 'કોઈ અધૂરી નોંધ નથી',
  photoCount_one: '{{count}} ફોટો',
  photoCount_other: '{{count}} ફોટા',
};

export const saveQuestions = {
  listTitle: 'સાચવતાં પહેલાં {{questionCount}} બાબત તપાસો',
  saveAnyway: 'હા, સાચવો',
  goBack: 'પાછા જઈને સુધારો',
  futureDateTitle: 'આ તારીખ બરાબર છે?',
  futureDate: '{{label}}: {{value}}. આ સમય હજી આવ્યો નથી.',
  poorAccuracyTitle: 'અંદાજિત સ્થળ ચાલશે?',
  poorAccuracy: '{{label}} {{accuracyM}} મી. જેટલું ખોટું હોઈ શકે.',
  automaticLocationTitle: 'આ બનાવ આ જ જગ્યાએ બન્યો હતો?',
  automaticLocation:
    'સ્થળ {{value}} તમે આ ફોર્મ ખોલ્યું ત્યાંનું છે, પણ તમે લખેલો સમય એક કલાકથી વધુ પહેલાંનો છે.',
  removeLocation: 'સ્થળ વગર સાચવો',
  movedLocationTitle: 'સાચવેલું સ્થળ બદલવું છે?',
  movedLocation: '{{label}}: {{value}}. આ અગાઉ સાચવેલા સ્થળથી {{distance}} દૂર છે.',
  keepLocation: 'અગાઉના સ્થળ સાથે સાચવો',
  outsideGujaratTitle: 'આ સ્થળ ગુજરાતની બહાર છે',
  outsideGujarat: '{{label}}: {{value}}. આ બરાબર છે?',
  swapCoordinates: '{{value}} સાથે સાચવો',
};

export const rowNames = {
  tally: 'ગણતરીનું મથાળું',
  tallyMethods: 'પત્રકની ઘનફળ પદ્ધતિ',
  volumeTable: 'ઘનફળ કોષ્ટક',
  formFactor: 'ફોર્મ ફેક્ટર',
  profile: 'પ્રોફાઇલ',
  posting: 'નિમણૂક',
  record: 'બગડેલી નોંધ',
  draft: 'અધૂરી નોંધ',
  photoSet: 'નોંધ વગરના ફોટા',
  mapOverlay: 'નકશાની ફાઇલ',
  staffReceipt: 'સ્ટાફની ફાઇલ',
  staffRecord: 'સ્ટાફની નોંધ',
};

export const damage = {
  title: 'બગડેલી નોંધ',
  pinLabel: 'બગડેલી નોંધ: {{recordName}}',
  unknownTime: 'તારીખ ખબર નથી',
  explanation:
    'આ નોંધનો અમુક ભાગ વાંચી શકાતો નથી, તેથી તે અહેવાલમાં આવતી નથી. તેને નવી નોંધ તરીકે ફરી લખો, પછી આ નોંધ કાઢી નાખો.',
  unreadableValue: 'વાંચી શકાતું નથી',
  leftOut_one: '{{count}} બગડેલી નોંધ લીધી નથી.',
  leftOut_other: '{{count}} બગડેલી નોંધો લીધી નથી.',
  reportTitle: 'બગડેલી નોંધો, જે યાદી કે સરવાળામાં નથી',
  files_one: '{{count}} ફાઇલ ખૂટે છે કે બગડી છે:',
  files_other: '{{count}} ફાઇલો ખૂટે છે કે બગડી છે:',
  rows: 'આ બગડેલું હોવાથી વપરાતું નથી. તે ફરી લખો કે ઉમેરો:',
  deleteRowsTitle: 'જે બગડેલું છે તે કાઢી નાખવું છે?',
  rowsDeleted: 'કાઢી નાખ્યું',
};

export const undo = {
  action: 'પાછું લાવો',
  running: 'હતું તેવું કરી રહ્યા છીએ…',
  done: 'હતું તેવું કરી દીધું',
};

export const errors = {
  recordDamaged: 'આ નોંધ બગડેલી છે, તેથી તેનો અહેવાલ બની શકતો નથી.',
  undoExpired: 'હવે આ પાછું લાવી શકાય તેમ નથી.',
};

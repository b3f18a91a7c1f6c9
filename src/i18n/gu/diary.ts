export const fields = {
  date: 'તારીખ',
  startTime: 'શરૂ થવાનો સમય',
  endTime: 'પૂરો થવાનો સમય',
  endsNextDay: 'બીજા દિવસે પૂરો',
  fromPlace: 'ક્યાંથી',
  toPlace: 'ક્યાં સુધી',
  mode: 'મુસાફરીનું સાધન',
  distanceKm: 'અંતર (કિ.મી.)',
  purpose: 'પ્રવાસનો હેતુ',
  workDone: 'કરેલ કામગીરી',
  nightHaltPlace: 'રાત્રિ મુકામ',
  isHolidayDuty: 'રજાના દિવસે ફરજ',
  isLeave: 'રજા',
  dayKind: 'દિવસનો પ્રકાર',
  measuredKm: 'GPS મુજબ અંતર (કિ.મી.)',
  trackRemarks: 'રૂટ અંગે નોંધ',
};

export const options = {
  foot: 'પગપાળા',
  vehicle: 'વાહન',
  tour: 'પ્રવાસ',
  headquarters: 'મુખ્ય મથકે',
  holiday: 'અઠવાડિક કે જાહેર રજા',
  leave: 'રજા',
};

export const errors = {
  endBeforeStart:
    'પૂરો થવાનો સમય શરૂઆત પહેલાંનો છે. રાતના પ્રવાસ માટે “બીજા દિવસે પૂરો” ચાલુ કરો.',
};

export const tour = {
  end: 'પ્રવાસ પૂરો કરો',
  running: '{{time}} વાગ્યાથી પ્રવાસ ચાલુ',
  runningHint:
    '{{time}} વાગ્યાથી પ્રવાસ ચાલુ છે. એપ બંધ કરશો તો પણ આ નોંધ પહેલા પાને મળશે.',
  outOfRange: 'આ પ્રવાસ આજે કે ગઈકાલે શરૂ થયો નથી. પૂરો થવાનો સમય નીચે જાતે ભરો.',
  equalTimesTitle: 'સમય બરાબર છે?',
  equalTimes:
    'પ્રવાસ {{startTime}} વાગ્યે શરૂ થઈને તે જ સમયે પૂરો થાય છે. પાછા જઈને બંને સમય ભરો.',
  longTourTitle: 'પ્રવાસ 24 કલાકથી લાંબો છે?',
  longTour:
    '“બીજા દિવસે પૂરો” ચાલુ હોવાથી {{startTime}}થી બીજા દિવસે {{endTime}} સુધી {{duration}} થાય છે.',
  endSameDay: 'તે જ દિવસે પૂરો ગણો',
  overlapTitle: 'એક જ સમયે બે પ્રવાસ?',
  overlap:
    'આ પ્રવાસ ડાયરીમાં પહેલેથી છે. બંને રાખશો તો બેવડાતો સમય એક જ વાર ગણાશે, અને કિ.મી. બંનેના ગણાશે.',
  markedDateTitle: '{{date}}ના રોજ “{{kind}}” નોંધેલ છે',
  markedDate:
    'એક દિવસ એક જ પ્રકારમાં ગણાય. “{{kind}}” કાઢવાથી તેમાંનું લખાણ અને ફોટા પણ નીકળી જશે.',
  removeMark: '“{{kind}}” કાઢીને સાચવો',
  tourDateTitle: '{{date}}ના રોજ પ્રવાસ નોંધેલ છે',
  tourDate: 'તે પ્રવાસ કાઢશો નહીં ત્યાં સુધી આ દિવસ પ્રવાસનો જ ગણાશે.',
};

export const calendar = {
  open: 'કેલેન્ડર',
  title: 'ડાયરીનું કેલેન્ડર',
  complete: 'ડાયરી પૂરી કરો',
  missingDays_one: '{{count}} દિવસની નોંધ બાકી છે',
  missingDays_other: '{{count}} દિવસની નોંધ બાકી છે',
  dayCount_one: '{{count}} દિવસ',
  dayCount_other: '{{count}} દિવસ',
  noEntry: 'નોંધ નથી',
  previousMonth: 'પાછલો મહિનો',
  nextMonth: 'પછીનો મહિનો',
  anotherTour: 'બીજો પ્રવાસ',
  repeatTour: 'છેલ્લા પ્રવાસ મુજબ',
  select: 'ઘણા દિવસ સાથે નોંધો',
  selectMissing: 'નોંધ વગરના બધા દિવસ પસંદ કરો',
  tapDates: 'તારીખો પસંદ કરો',
  markDays_one: '{{count}} દિવસ નોંધો',
  markDays_other: '{{count}} દિવસ નોંધો',
};

export const diaryTotals = {
  headquartersDays: 'મુખ્ય મથકના દિવસ',
  holidays: 'અઠવાડિક અને જાહેર રજા',
  toursWithoutTimes: 'સમય વગરના પ્રવાસ',
  toursWithoutKm: 'કિ.મી. વગરના પ્રવાસ',
  overlapNote: 'પ્રવાસોમાં {{duration}} સમય બેવડાય છે. તે એક જ વાર ગણેલ છે.',
  missingDays: 'નોંધ વગરના દિવસ',
};

export const workSummary = {
  add: 'આ દિવસની નોંધો ઉમેરો',
  tree: 'વૃક્ષ માપણી',
  sighting: 'વન્યપ્રાણી અવલોકન',
  livestockKill: 'મારણ',
  rescue: 'રેસ્ક્યુ',
  omitted: 'અને બીજી {{omittedCount}}',
};

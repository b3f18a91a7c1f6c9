export const profile = {
  title: 'તમારી પ્રોફાઇલ',
  introduction: 'આ વિગત તમારા ફોટા અને અહેવાલ પર છપાશે. તે આ ફોનમાં જ રહે છે.',
  name: 'પૂરું નામ',
  designation: 'હોદ્દો',
  staffId: 'કર્મચારી નંબર',
  circle: 'વર્તુળ',
  division: 'ડિવિઝન',
  range: 'રેન્જ',
  round: 'રાઉન્ડ',
  beat: 'બીટ',
  headquarters: 'મુખ્ય મથક',
  confirmedStaff: 'હું ગુજરાત વન વિભાગનો/ની કર્મચારી છું',
  missingFields: 'હજી બાકી: {{fieldLabels}}',
  staffConfirmation: 'કર્મચારી હોવાની ખાતરી',
  restoreBackup: 'બેકઅપમાંથી પાછું લાવો',
  saved: 'પ્રોફાઇલ સચવાઈ ગઈ',
  postingChangeTitle: 'નિમણૂકની વિગત કેમ બદલાઈ?',
  correction: 'ભૂલ સુધારું છું',
  transfer: 'બદલી કે બઢતી',
  correctionHint: 'હાલની નિમણૂકની નોંધો સુધારેલી વિગત સાથે છપાશે.',
  transferHint: 'આ તારીખ પહેલાંની નોંધો જૂની નિમણૂક હેઠળ જ છપાશે.',
  effectiveFrom: 'નવી નિમણૂકની તારીખ',
};

export const postings = {
  title: 'નિમણૂકો',
  introduction:
    'દરેક નોંધ તેની તારીખની નિમણૂક હેઠળ છપાય છે. બદલી ઉમેરવા પ્રોફાઇલ સુધારો.',
  current: 'હાલની નિમણૂક',
  notStarted: 'હજી શરૂ થઈ નથી',
  from: '{{date}}થી',
  until: '{{date}} સુધી',
  correct: 'આ નિમણૂક સુધારો',
  startDate: 'આ નિમણૂકનો પહેલો દિવસ',
  deleteTitle: 'આ નિમણૂક કાઢી નાખવી છે?',
  deleteMessage:
    '{{posting}}\n\nતેની નોંધો રહેશે, અને આ નિમણૂક હેઠળ છપાશે: {{replacement}}',
  deleted: 'નિમણૂક કાઢી નાખી',
  dateQuestion: 'આ નિમણૂક {{date}}થી શરૂ થાય છે?',
  futureDate: 'આ તારીખ હજી આવી નથી.',
  todayDate: 'આ આજની તારીખ છે.',
  oldDate: 'આ તારીખ છ મહિનાથી વધુ જૂની છે.',
  changeDate: 'તારીખ બદલો',
};

export const designations = {
  Forester: 'વનપાલ',
  BeatGuard: 'બીટ ગાર્ડ',
  RFO: 'પરિક્ષેત્ર વન અધિકારી',
  ACF: 'મદદનીશ વન સંરક્ષક',
  DCF: 'નાયબ વન સંરક્ષક',
  Other: 'અન્ય',
};

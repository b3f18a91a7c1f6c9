export const fields = {
  rescuedAt: 'રેસ્ક્યુની તારીખ અને સમય',
  reason: 'કારણ',
  action: 'કરેલ કાર્યવાહી',
  releasedAt: 'મુક્ત કર્યાની તારીખ અને સમય',
  releaseLocation: 'મુક્ત કર્યાનું સ્થળ',
  animalCount: 'પ્રાણીની સંખ્યા',
  informantName: 'જાણ કરનાર',
  careCentre: 'એનિમલ કેર સેન્ટર',
  shiftedAt: 'ખસેડ્યાની તારીખ અને સમય',
  diedAt: 'મૃત્યુની તારીખ અને સમય',
  closedAt: 'કેસ બંધ કર્યાની તારીખ અને સમય',
  events: 'ઘટનાક્રમ',
};

export const options = {
  injured: 'ઈજાગ્રસ્ત',
  trapped: 'ફસાયેલ',
  well_fall: 'કૂવામાં પડેલ',
  conflict: 'માનવ સાથે ઘર્ષણ',
  orphaned: 'માતાથી વિખૂટું પડેલ',
  treated_released: 'સારવાર આપી મુક્ત કરેલ',
  shifted_to_centre: 'કેર સેન્ટરમાં ખસેડેલ',
  died: 'મૃત્યુ પામેલ',
  open: 'ચાલુ',
  in_care: 'સારવાર હેઠળ',
  released: 'મુક્ત કરેલ',
  closed: 'બંધ કરેલ',
};

export const errors = {
  beforeRescue: 'આ સમય રેસ્ક્યુના સમય પહેલાંનો ન હોઈ શકે.',
  rescueEventOrder:
    'સમયનો ક્રમ બરાબર નથી. ઘટનાક્રમમાં દરેક ઘટના આગલી ઘટના પછીની હોવી જોઈએ.',
  rescueHistoryUnreadable: 'આ રેસ્ક્યુનો ઘટનાક્રમ વાંચી શકાતો નથી.',
  eventInFuture: 'આ ભવિષ્યનો સમય ન હોઈ શકે.',
};

export const rescues = {
  release: 'મુક્ત કરો',
  releaseTitle: 'પ્રાણીને મુક્ત કરો',
  releaseWithEdit:
    'આ રેસ્ક્યુમાં કરેલા સુધારા હજી સાચવ્યા નથી. તે અને મુક્ત કર્યાની વિગત નીચે તપાસો; બંને સાથે સચવાશે.',
  close: 'કેસ બંધ કરો',
  reopen: 'કેસ ફરી ખોલો',
  unsavedRelease:
    'મુક્ત કર્યાની નોંધ શરૂ કરી હતી, પણ સાચવી નથી. તે આ સુધારામાં સામેલ નથી.',
  resumeRelease: 'મુક્ત કર્યાની નોંધ પૂરી કરો',
  usePreviousRelease: 'મુક્ત કર્યાની અગાઉ ભરેલી વિગત વાપરો',
  removeEvent: 'આ બન્યું નથી',
  removeEventsTitle: 'ઘટનાક્રમમાંથી કાઢી નાખવું છે?',
  removeEventsMessage:
    'આ સુધારાથી નીકળી જશે: {{events}}. પાછલા મહિનાના અહેવાલમાં પણ તે નહીં દેખાય.',
  finalStatus: 'સમયગાળાના અંતે સ્થિતિ',
  earlierNote: 'આ સમયગાળા પહેલાંના રેસ્ક્યુ, જે આ સમયગાળામાં ચાલુ કે સારવાર હેઠળ હતા.',
  balance: 'પ્રાણીઓનો હિસાબ',
  balanceNote:
    'બંને યાદીનાં પ્રાણી ગણેલ છે. શરૂઆતે બાકી + નવાં − મુક્ત − મૃત્યુ − બંધ = અંતે બાકી. પાછું આવેલું પ્રાણી નવાંમાં ગણેલ છે.',
  broughtForward: 'શરૂઆતે બાકી',
  admitted: 'નવાં',
  carriedForward: 'અંતે બાકી',
};

export const rescueEvents = {
  rescued: 'રેસ્ક્યુ કરેલ',
  shifted: 'ખસેડેલ',
  released: 'મુક્ત કરેલ',
  died: 'મૃત્યુ',
  closed: 'બંધ કરેલ',
  reopened: 'ફરી ખોલેલ',
};

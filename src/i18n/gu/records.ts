export const recordTypes = {
  tree: 'વૃક્ષો',
  tourDiary: 'પ્રવાસ ડાયરી',
  sighting: 'અવલોકન',
  livestockKill: 'મારણ',
  rescue: 'રેસ્ક્યુ',
};

export const recordNames = {
  tree: 'વૃક્ષ માપણી',
  tourDiary: 'પ્રવાસ નોંધ',
  sighting: 'વન્યપ્રાણી અવલોકન',
  livestockKill: 'મારણ',
  rescue: 'રેસ્ક્યુ',
};

export const records = {
  treeSummary: 'ઘેરાવો {{girth}}, ઊંચાઈ {{heightM}} મી.',
  search: 'શોધો',
  empty: 'હજી કોઈ નોંધ નથી',
  emptyHint: 'પહેલી નોંધ કરવા નીચે “ઉમેરો” દબાવો.',
  noMatches: 'આવી કોઈ નોંધ મળી નથી',
  clearFilters: 'બધી નોંધો બતાવો',
  showRecords: 'નોંધો બતાવો',
  notFound: 'આ નોંધ હવે આ ફોનમાં નથી.',
  exportPdf: 'PDF બનાવો',
  deleteTitle: 'આ નોંધ કાઢી નાખવી છે?',
  deleteMessage:
    'નોંધ અને તેના ફોટા આ ફોનમાંથી નીકળી જશે. તે દસ સેકન્ડ સુધી જ પાછાં લાવી શકાશે.',
  deleted: 'નોંધ કાઢી નાખી',
  saved: 'નોંધ સચવાઈ ગઈ',
  createdAt: 'નોંધ્યું: {{dateTime}}',
  updatedAt: 'છેલ્લો સુધારો: {{dateTime}}',
  unsavedEdit: 'આ નોંધમાં કરેલા સુધારા હજી સાચવ્યા નથી.',
};

export const counts = {
  increment: '{{label}}: એક વધારો',
  decrement: '{{label}}: એક ઘટાડો',
};

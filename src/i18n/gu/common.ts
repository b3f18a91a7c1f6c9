export const common = {
  appName: 'વન નોંધ',
  back: 'પાછા જાઓ',
  close: 'બંધ કરો',
  cancel: 'રદ કરો',
  stopping: 'અટકી રહ્યું છે',
  save: 'સાચવો',
  add: 'ઉમેરો',
  edit: 'સુધારો',
  delete: 'કાઢી નાખો',
  clear: 'ખાલી કરો',
  done: 'થઈ ગયું',
  share: 'મોકલો',
  retry: 'ફરી પ્રયાસ કરો',
  yes: 'હા',
  no: 'ના',
  loading: 'ખૂલી રહ્યું છે',
  choose: 'પસંદ કરો',
  date: 'તારીખ',
  time: 'સમય',
  now: 'અત્યારે',
  offlineNotice: 'ઇન્ટરનેટ નથી. તમે રાબેતા મુજબ નોંધ કરી શકો છો.',
};

export const units = {
  cm: 'સે.મી.',
  m: 'મી.',
  km: 'કિ.મી.',
};

export const dateRanges = {
  all: 'બધી તારીખ',
  today: 'આજે',
  last7Days: 'છેલ્લા 7 દિવસ',
  thisMonth: 'આ મહિનો',
  lastMonth: 'ગયો મહિનો',
  financialYear: 'આ વર્ષ',
  lastFinancialYear: 'ગયું વર્ષ',
  custom: 'તારીખ પસંદ કરો',
  startDate: 'શરૂની તારીખ',
  endDate: 'છેલ્લી તારીખ',
};

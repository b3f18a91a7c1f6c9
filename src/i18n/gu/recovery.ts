import type * as en from '../en/recovery';

export const recovery: typeof en.recovery = {
  title: 'તમારી નોંધો બચાવો',
  openRecovery: 'નોંધો બચાવવા જાઓ',
  later: 'પછી',
  damageMessage:
    'આ ફોનમાં નોંધોની ફાઇલનો થોડો ભાગ બગડ્યો છે. કંઈ કાઢી નાખ્યું નથી. તમે ફાઇલોની નકલ લઈ શકો છો અને બેકઅપમાંથી પાછું લાવી શકો છો.',
  exportTitle: 'એક નકલ રાખો',
  exportFiles: 'ન ખૂલતી ફાઇલોની નકલ લો',
  exportFilesHint: 'નોંધોની ફાઇલ અને બધા ફોટા, જેમ છે તેમ',
  retry: 'ફરી ખોલી જુઓ',
  noBackupTitle: 'બેકઅપ ન હોય તો',
  exportKeptFilesHint: 'જાણકાર વ્યક્તિ તેમાંથી નોંધો કદાચ કાઢી શકે',
  exportedNotice: 'ફાઇલોની નકલ લેવાઈ ગઈ',
  startEmpty: 'નવેસરથી શરૂ કરો',
  startEmptyHint: 'બગડેલી ફાઇલો આ ફોનમાં જ રહેશે',
  startEmptyTitle: 'નોંધો વગર શરૂ કરવું છે?',
  startEmptyMessage:
    'એપ તમારી જૂની નોંધો વગર, નવેસરથી ખૂલશે. બગડેલી ફાઇલ અને તમારા ફોટા આ ફોનમાં જ રહેશે, અને પછી સેટિંગમાંથી તેની નકલ લઈ શકાશે.',
};

export const merge = {
  title: 'આ બેકઅપ ભેગો કરવો છે?',
  merge: 'ભેગું કરો',
  replaceInstead: 'તેના બદલે બધું બદલી નાખો',
  added: 'આટલું ઉમેરાશે',
  updated: 'આટલું સુધરશે',
  conflicting: 'બંને જગ્યાએ બદલાયું છે. તમે પસંદ કરશો',
  keepsAll: 'આ ફોનમાંથી કંઈ ભૂંસાશે નહીં.',
  nothingNew: 'આ બેકઅપમાં આ ફોન માટે કંઈ નવું નથી.',
  returnDeleted: 'આ ફોનમાંથી કાઢી નાખેલું પણ પાછું લાવો',
  replaceTitle: 'આ ફોનનું બધું બદલી નાખવું છે?',
  replace: 'બદલી નાખો',
  erased: 'આ કોઈ બેકઅપમાં નથી અને ભૂંસાઈ જશે:',
  inOtherBackup_one:
    '{{count}} વિગત આ ફોનમાંથી નીકળી જશે, અને પછી ફક્ત તમારા છેલ્લા બેકઅપમાં રહેશે.',
  inOtherBackup_other:
    '{{count}} વિગતો આ ફોનમાંથી નીકળી જશે, અને પછી ફક્ત તમારા છેલ્લા બેકઅપમાં રહેશે.',

  otherOwnerTitle: 'આ બેકઅપ તમારો છે?',
  otherOwnerMessage:
    'બેકઅપ {{ownerName}} (કર્મચારી નંબર {{ownerId}}) નો છે. આ ફોન {{userName}} (કર્મચારી નંબર {{userId}}) નો છે.\n\nભેગું કર્યા પછી તેની નોંધો તમારા નામે છપાશે.',
  otherOwnerConfirm: 'મારો જ છે, ભેગો કરો',

  localSide: 'આ ફોનમાં',
  backupSide: 'બેકઅપમાં',
  conflictTitle: 'કયું સાચું છે? ({{total}} માંથી {{position}})',
  conflictMessage: 'આ બંને જગ્યાએ બદલાયું છે. એક જ નકલ રહેશે.',
  localChoice: 'આ ફોનનું રાખો',
  backupChoice: 'બેકઅપનું લો',
  ownPhotos_one: '{{count}} ફોટો ફક્ત આ નકલમાં છે',
  ownPhotos_other: '{{count}} ફોટા ફક્ત આ નકલમાં છે',
  savedAt: '{{time}} વાગ્યે સાચવ્યું',
  applyToAll_one: 'બાકીના {{count}} માટે પણ આ જ પસંદગી',
  applyToAll_other: 'બાકીના {{count}} માટે પણ આ જ પસંદગી',

  transferTitle: 'નિમણૂક જુદી છે',
  transferQuestion: 'નવી નિમણૂક કઈ છે?',
  toLocal: 'આ ફોનની',
  toBackup: 'બેકઅપની',
  noTransfer: 'બદલી થઈ નથી',
  noTransferHint: 'નિમણૂક બેકઅપમાં છે તે મુજબ રહેશે.',
  dateRequired: 'બદલીની તારીખ પસંદ કરો.',
  dateOutOfOrder: 'આ તારીખ તમારી બીજી બદલીઓની તારીખ સાથે બંધબેસતી નથી.',
};

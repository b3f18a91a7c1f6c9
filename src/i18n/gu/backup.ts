import type * as en from '../en/backup';

export const backup: typeof en.backup = {
  title: 'બેકઅપ',
  restoreTitle: 'બેકઅપમાંથી પાછું લાવો',
  restoreIntroduction:
    'અગાઉ લીધેલા બેકઅપમાંથી તમારી પ્રોફાઇલ, નોંધો અને ફોટા પાછાં લાવો.',
  backUpToDrive: 'ગૂગલ ડ્રાઇવમાં બેકઅપ લો',
  backUpToFile: 'ફાઇલમાં બેકઅપ લો',
  restoreFromDrive: 'ગૂગલ ડ્રાઇવમાંથી પાછું લાવો',
  restoreFromFile: 'ફાઇલમાંથી પાછું લાવો',
  restoreFromDriveHint: 'બેકઅપ લીધો હોય તે જ એકાઉન્ટ વાપરો',
  restoreFromFileHint: 'ઇન્ટરનેટની જરૂર નથી',
  lastBackup: 'છેલ્લો બેકઅપ: {{time}}',
  lastBackupTitle: 'છેલ્લો બેકઅપ',
  unavailable: 'એપની આ આવૃત્તિમાં આ સુવિધા નથી',
  never: 'હજી લીધો નથી',
  drive: 'ગૂગલ ડ્રાઇવ',
  file: 'ફાઇલ',
  upToDate: 'બધી નોંધોનો બેકઅપ છે',
  nothingToBackUp: 'બેકઅપ લેવા માટે હજી કોઈ નોંધ નથી',
  changedCount_one: 'છેલ્લા બેકઅપ પછી {{count}} નોંધ બદલાઈ છે',
  changedCount_other: 'છેલ્લા બેકઅપ પછી {{count}} નોંધો બદલાઈ છે',
  unprotectedCount_one: '{{count}} નોંધ ફક્ત આ ફોનમાં છે',
  unprotectedCount_other: '{{count}} નોંધો ફક્ત આ ફોનમાં છે',
  overdue: 'હમણાં બેકઅપ લો',
  signedIn: 'ગૂગલ ડ્રાઇવમાં સાઇન ઇન છે',
  signOut: 'સાઇન આઉટ કરો',
  signedOut: 'સાઇન આઉટ થયું. તમારો બેકઅપ ગૂગલ ડ્રાઇવમાં રહેશે.',
  pendingNotice: '{{time}} નો બેકઅપ હજી ગૂગલ ડ્રાઇવમાં પહોંચ્યો નથી.',
  continue: 'આગળ વધો',
  discard: 'કાઢી નાખો',
  keepWorking: 'કામ ચાલુ રાખો',
  keepOpen: 'આ પૂરું થાય ત્યાં સુધી એપ ખુલ્લી રાખો.',
  stopping: 'અટકી રહ્યું છે',

  recordCount_one: '{{count}} નોંધ',
  recordCount_other: '{{count}} નોંધો',
  contents: '{{records}} અને {{photos}}',
  megabytes: '{{size}}\u00A0MB',
  gigabytes: '{{size}}\u00A0GB',
  transferred: '{{total}} માંથી {{transferred}}',
  damagedPhotos_one: 'આ નોંધનો {{count}} ફોટો ખૂટે છે કે બગડ્યો છે:',
  damagedPhotos_other: 'આ નોંધોના {{count}} ફોટા ખૂટે છે કે બગડ્યા છે:',
  draftOwner: 'અધૂરી નોંધ: {{summary}}',
  moreOwners: 'અને બીજી {{ownerCount}}',

  preparing: 'તૈયારી ચાલે છે',
  connecting: 'ગૂગલ ડ્રાઇવ સાથે જોડાય છે',
  checking: 'ફોટા તપાસાય છે',
  packing: 'ફાઇલ બને છે',
  uploading: 'ગૂગલ ડ્રાઇવમાં મોકલાય છે',
  downloading: 'ગૂગલ ડ્રાઇવમાંથી બેકઅપ આવે છે',
  unpacking: 'બેકઅપ ખૂલે છે',
  restoring: 'નોંધો પાછી આવે છે',

  uploadedNotice: 'બેકઅપ લેવાઈ ગયો',
  savedNotice: 'બેકઅપની ફાઇલ બની ગઈ',
  restoredNotice: 'બેકઅપમાંથી પાછું આવી ગયું',
  uploadedMessage: 'તમારી ગૂગલ ડ્રાઇવમાં હવે {{time}} સુધીની {{contents}} છે.',
  savedMessage: 'ફાઇલમાં {{contents}} છે. તેની એક નકલ આ ફોનની બહાર રાખો.',
  restoredMessage: 'આ ફોનમાં હવે {{time}} ના બેકઅપની {{contents}} છે.',

  mobileDataTitle: 'મોબાઇલ ડેટા વાપરવો છે?',
  mobileDataMessage: 'વાઇ-ફાઇ ચાલુ નથી. આમાં આશરે {{size}} સુધી ડેટા વપરાશે.',
  pendingUploadTitle: 'અધૂરો બેકઅપ આગળ ચલાવવો છે?',
  pendingUploadMessage:
    '{{time}} નો બેકઅપ ({{contents}}) અટક્યો હતો ત્યાંથી આગળ ચાલી શકે છે. તે પછીના ફેરફાર તેમાં નથી.',
  pendingUploadConfirm: 'તે બેકઅપ આગળ ચલાવો',
  pendingUploadAlternative: 'નવો બેકઅપ લો',
  foreignArchiveTitle: 'ડ્રાઇવમાં પહેલેથી બેકઅપ છે',
  foreignArchiveMessage:
    'તે {{time}} નો છે અને તેમાં {{contents}} છે. આ ફોનમાં ન હોય તેવી નોંધો તેમાં હોઈ શકે.',
  foreignArchiveConfirm: 'તે બેકઅપમાંથી પાછું લાવો',
  foreignArchiveAlternative: 'તે બેકઅપ બદલી નાખો',
  replaceArchiveTitle: 'ડ્રાઇવનો બેકઅપ બદલી નાખવો છે?',
  replaceArchiveMessage:
    '{{time}} નો બેકઅપ ({{contents}}) કાયમ માટે નીકળી જશે.\n\nપછી ડ્રાઇવમાં ફક્ત આ ફોનમાં છે તે જ રહેશે: {{localContents}}.',
  damagedPhotosTitle: 'કેટલાક ફોટા બગડ્યા છે',
  damagedLocalPhotosMessage:
    'બાકી બધાનો બેકઅપ લેવાશે. ડ્રાઇવના જૂના બેકઅપમાં આ ફોટાની સારી નકલ હોઈ શકે.',
  keepEarlier: 'બંને બેકઅપ રાખો',
  replaceEarlier: 'જૂનો બેકઅપ બદલી નાખો',
  damagedArchivePhotosMessage: 'બધી નોંધો અને બાકીના ફોટા પાછાં લાવી શકાશે.',
  restoreAnyway: 'બાકીનું પાછું લાવો',
  confirmRestoreTitle: 'આ બેકઅપમાંથી પાછું લાવવું છે?',
  archiveDescription: '{{time}} ના બેકઅપમાં {{contents}} છે ({{size}}).',
  replacesLocalData:
    'આ ફોનની {{localContents}}, તેમજ પ્રોફાઇલ, અધૂરી નોંધો અને નકશાની ફાઇલો બદલાઈ જશે. પછી તે પાછું નહીં મળે.',
  replacesNoRecords:
    'આ ફોનમાં કોઈ સાચવેલી નોંધ નથી. અહીં ભરેલી વિગતની જગ્યાએ બેકઅપની પ્રોફાઇલ અને સેટિંગ આવશે.',
  replacesUnreadableData: 'જે ફાઇલો ખૂલી શકી નથી તે આ ફોનમાં જ રહેશે.',
  restore: 'પાછું લાવો',
  showEarlier: 'તે પહેલાંનો બેકઅપ બતાવો',
  fileReady: 'ફાઇલ તૈયાર છે',
  fileWarning:
    'ફોન ખોવાય તો તેમાં રાખેલી નકલ પણ જાય. ફાઇલ મેમરી કાર્ડ કે પેન ડ્રાઇવમાં મૂકો, અથવા પોતાને મોકલો. ફાઇલ જેની પાસે હોય તે તમારી નોંધો વાંચી શકે.',
};

export const backupErrors: typeof en.backupErrors = {
  backupFailed:
    'બેકઅપ પૂરો થયો નથી. તમારી નોંધો અને જૂનો બેકઅપ સલામત છે. ફરી પ્રયાસ કરો.',
  restoreFailed:
    'બેકઅપમાંથી પાછું લાવી શકાયું નથી. આ ફોનમાં કંઈ બદલાયું નથી. ફરી પ્રયાસ કરો.',
  backupNeedsStorage:
    'ફોનમાં પૂરતું સ્ટોરેજ નથી. કંઈ બદલાયું નથી. થોડા વીડિયો કે એપ કાઢીને {{megabytes}} MB જગ્યા કરો, પછી ફરી પ્રયાસ કરો.',
  recoveryExportFailed:
    'ફાઇલોની નકલ બની શકી નથી. તે હજી આ ફોનમાં જ છે. ફરી પ્રયાસ કરો.',
  driveNotConfigured: 'એપની આ આવૃત્તિમાં ગૂગલ ડ્રાઇવ ગોઠવેલી નથી. બેકઅપની ફાઇલ વાપરો.',
  driveOffline:
    'ઇન્ટરનેટ નથી. તમારી નોંધો આ ફોનમાં સલામત છે. નેટવર્ક મળે ત્યારે ફરી પ્રયાસ કરો.',
  driveUnreachable:
    'ગૂગલ ડ્રાઇવ સાથે ઇન્ટરનેટનું જોડાણ થતું નથી. કંઈ ખોવાયું નથી. નેટવર્ક સારું હોય ત્યારે ફરી પ્રયાસ કરો; અટક્યું હતું ત્યાંથી આગળ ચાલશે.',
  driveTimeout:
    'ગૂગલ ડ્રાઇવનો જવાબ આવતાં બહુ વાર લાગી. કંઈ ખોવાયું નથી. ફરી પ્રયાસ કરો; અટક્યું હતું ત્યાંથી આગળ ચાલશે.',
  driveBusy:
    'ગૂગલ ડ્રાઇવ હમણાં વ્યસ્ત છે. કંઈ ખોવાયું નથી. થોડી મિનિટ પછી ફરી પ્રયાસ કરો.',
  driveRefused:
    'ગૂગલ ડ્રાઇવે મંજૂરી આપી નથી. કંઈ બદલાયું નથી. ફરી પ્રયાસ કરીને સાઇન ઇન કરો, અને વન નોંધને ત્યાં બેકઅપ રાખવાની મંજૂરી આપો.',
  driveSignInFailed:
    'ગૂગલમાં સાઇન ઇન થઈ શક્યું નથી. નેટવર્ક અને ફોનનાં તારીખ-સમય તપાસીને ફરી પ્રયાસ કરો.',
  driveRejectedRequest:
    'ગૂગલ ડ્રાઇવે વિનંતી સ્વીકારી નથી. કંઈ ખોવાયું નથી. થોડી વાર પછી ફરી પ્રયાસ કરો.',
  driveFull:
    'તમારી ગૂગલ ડ્રાઇવ ભરાઈ ગઈ છે. તમારી નોંધો અને જૂનો બેકઅપ સલામત છે. ડ્રાઇવમાં જગ્યા કરો, અથવા ફાઇલમાં બેકઅપ લો.',
  driveHasNoBackup:
    'આ ગૂગલ ડ્રાઇવમાં કોઈ બેકઅપ મળ્યો નથી. બીજું એકાઉન્ટ વાપર્યું હોય, તો સાઇન આઉટ કરીને તેમાં પ્રયાસ કરો.',
  driveTransferCorrupted:
    'બેકઅપ આવતાં-જતાં બગડ્યો, એટલે વાપર્યો નથી. કંઈ બદલાયું નથી. ફરી પ્રયાસ કરો.',
  archiveUnreadable:
    'ફાઇલ વાંચી શકાઈ નથી. તે આ ફોનમાં છે અને સ્ટોરેજમાં પૂરતી જગ્યા છે તે તપાસીને ફરી પ્રયાસ કરો.',
  archiveNotRecognized:
    'આ ફાઇલ વન નોંધનો બેકઅપ નથી. કંઈ બદલાયું નથી. જેનું નામ van-nondh-backup થી શરૂ થતું હોય તે ફાઇલ પસંદ કરો.',
  archiveDamaged:
    'આ બેકઅપ બગડેલો કે અધૂરો છે. આ ફોનમાં કંઈ બદલાયું નથી. બીજી નકલથી પ્રયાસ કરો.',
  archiveTooLarge:
    'આ બેકઅપ બહુ મોટો છે: મર્યાદા 2,00,000 નોંધો કે 20 GB છે. કંઈ બદલાયું નથી.',
  archiveUnexpectedEntry:
    'આ બેકઅપમાં એક વધારાની ફાઇલ છે ({{entryPath}}). કંઈ બદલાયું નથી. એપે બનાવ્યો હોય તેવો જ બેકઅપ વાપરો.',
  archiveTooNew: 'આ બેકઅપમાંથી પાછું લાવવા એપ અપડેટ કરો',
};

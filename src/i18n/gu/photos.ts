import type * as en from '../en/photos';

export const photos: typeof en.photos = {
  fieldLabel: 'ફોટા ({{limit}}માંથી {{photoCount}})',
  empty: 'હજી કોઈ ફોટો નથી',
  takePhoto: 'ફોટો પાડો',
  gallery: 'ગેલેરી',
  fromFiles: 'ફાઇલમાંથી',
  fromFilesHint: 'જૂના ફોટાનું GPS સ્થળ રાખવા “ફાઇલમાંથી” પસંદ કરો.',
  limitReached: 'બીજો ફોટો ઉમેરવા પહેલાં એક કાઢી નાખો.',
  importing: 'ફોટો ઉમેરાય છે: {{photoCount}}માંથી {{photoNumber}}',
  position: 'ફોટો {{photoNumber}} / {{photoCount}}',
  open: 'ફોટો {{photoNumber}} ખોલો',
  previous: 'અગાઉનો ફોટો',
  next: 'પછીનો ફોટો',
  noCoordinates: 'GPS સ્થળ નથી',
  remove: 'ફોટો {{photoNumber}} કાઢી નાખો',
  removeTitle: 'આ ફોટો કાઢી નાખવો છે?',
  removeMessage:
    'તે આ નોંધમાંથી નીકળી જશે. આ એપમાં પાડેલા ફોટાની નકલ ગેલેરીમાં હોતી નથી.',
  cameraDenied: 'કેમેરાની પરવાનગી નથી. ગેલેરીમાંથી ફોટા ઉમેરી શકાશે.',
  cameraBlocked: 'ફોનના સેટિંગમાં કેમેરાની પરવાનગી બંધ છે. ગેલેરીમાંથી ફોટા ઉમેરી શકાશે.',
  allowCamera: 'પરવાનગી આપો',
  openSettings: 'સેટિંગ ખોલો',
  cameraFailed:
    'કેમેરા ચાલુ થયો નથી. કેમેરા વાપરતી બીજી એપ બંધ કરો, અથવા ગેલેરીમાંથી ફોટો ઉમેરો.',
  flashOff: 'ફ્લેશ બંધ',
  flashAuto: 'ફ્લેશ ઓટો',
  flashOn: 'ફ્લેશ ચાલુ',
  flashTorch: 'ટોર્ચ ચાલુ',
  flip: 'કેમેરા બદલો',
  poorAccuracy: 'GPSની ચોકસાઈ ઓછી છે. બને તો થોડી રાહ જુઓ.',
  wrongClock: 'ફોનની ઘડિયાળ ખોટી છે, એટલે ફોટા પર GPSનો સમય આવશે.',
  stampFix: 'અક્ષાંશ, રેખાંશ: {{coordinates}} · {{accuracy}}',
  stampNoFix: 'GPS મળ્યું નથી',
  stampMockLocation: 'નકલી (મૉક) લોકેશન, GPSનું નથી',
  stampGpsTime: '{{dateTime}} (GPSનો સમય)',
};

export const photoErrors: typeof en.photoErrors = {
  photoCaptureFailed:
    'ફોટો પાડી શકાયો નથી. તમે ભરેલી વિગત સલામત છે. ફરી પ્રયાસ કરો.',
  galleryUnavailable: 'ફોટા ખૂલી શક્યા નથી. તમે ભરેલી વિગત સલામત છે. ફરી પ્રયાસ કરો.',
  photoUnreadable:
    '“{{fileName}}” ઉમેરાયો નથી. તે બગડેલો છે, અથવા આ પ્રકારનો ફોટો આ ફોનમાં ખૂલતો નથી.',
  photoFileTooLarge: '“{{fileName}}” ઉમેરાયો નથી. તે {{limit}} MBથી મોટો છે.',
  photoTooManyPixels:
    '“{{fileName}}” ઉમેરાયો નથી. તે {{limit}} મેગાપિક્સલથી મોટો છે.',
  photoLimitExceeded:
    'એક નોંધમાં વધુમાં વધુ {{limit}} ફોટા રહે. ન ઉમેરાયેલા ફોટા: {{skippedCount}}.',
  photoImportInterrupted:
    'ફોટા ઉમેરાતા હતા ત્યારે ફોર્મ બંધ થયું. ન ઉમેરાયેલા ફોટા: {{skippedCount}}. તે ગેલેરીમાં છે જ.',
  photoDamaged: 'આ ફોટો મળતો નથી અથવા બગડી ગયો છે. બાકીની નોંધ સલામત છે.',
};

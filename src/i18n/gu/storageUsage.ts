export const storageUsage = {
  title: 'સ્ટોરેજ',
  used: 'વન નોંધ {{size}} વાપરે છે',
  free: 'આ ફોનમાં {{size}} ખાલી છે',
  photos: 'ફોટા',
  records: 'નોંધો',
  geometry: 'નકશાની ફાઇલો અને રૂટ',
  baseMaps: 'ઑફલાઇન નકશા',
  thumbnails: 'ફોટાની નાની નકલો',
  pendingUpload: 'અધૂરો બેકઅપ',
  leftovers: 'વધેલી ફાઇલો',
  recoveryFiles: 'સાચવી રાખેલી ન ખૂલતી ફાઇલો',
  leftoversAction: 'વધેલી ફાઇલો કાઢી નાખો',
  leftoversWarning:
    'ફોટાની જૂની નકલો અને અધૂરાં ડાઉનલોડ ({{size}}) ભૂંસાઈ જશે. આ ફોનની કોઈ નોંધમાં તે વપરાતાં નથી.',
  recoveryFilesAction: 'ન ખૂલતી ફાઇલો કાઢી નાખો',
  recoveryFilesWarning:
    'નોંધોની જે ફાઇલ ખૂલી શકી નહોતી તે અને તેના ફોટા ({{size}}) કાયમ માટે ભૂંસાઈ જશે. કોઈ બેકઅપમાં ન હોય તેવી નોંધો તેમાં હોઈ શકે. નકલ રાખવી હોય તો પહેલાં સેટિંગમાંથી તેની નકલ લો.',
  frees: '{{size}} જગ્યા ખાલી થશે',
  freed: '{{size}} જગ્યા ખાલી થઈ',
  nothingToRemove: 'કાઢવા જેવી કોઈ વધેલી ફાઇલ નથી.',
};

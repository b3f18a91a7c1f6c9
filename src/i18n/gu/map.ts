import type * as en from '../en/map';

export const map: typeof en.map = {
  title: 'નકશો',
  pickTitle: 'સ્થળ પસંદ કરો',
  usePoint: 'આ સ્થળ લો',
  openMap: 'આ સ્થળ નકશામાં ખોલો',
  myLocation: 'મારું સ્થળ',
  zoomIn: 'નકશો મોટો કરો',
  zoomOut: 'નકશો નાનો કરો',
  noFix: 'GPS મળ્યું નથી',
  distanceFromYou: 'તમારાથી {{distance}}',
  courseFromYou: 'તમારાથી {{distance}} {{direction}}',
  north: 'ઉત્તર',
  northEast: 'ઉત્તર-પૂર્વ',
  east: 'પૂર્વ',
  southEast: 'દક્ષિણ-પૂર્વ',
  south: 'દક્ષિણ',
  southWest: 'દક્ષિણ-પશ્ચિમ',
  west: 'પશ્ચિમ',
  northWest: 'ઉત્તર-પશ્ચિમ',
  layers: 'નકશાનો દેખાવ',
  layer: 'નકશાનો પ્રકાર',
  roadLayer: 'રસ્તા',
  satelliteLayer: 'સેટેલાઇટ',
  offlineLayer: 'ઑફલાઇન',
  layerHint:
    'રસ્તા અને સેટેલાઇટ ગૂગલ પરથી આવે છે, તેમાં ઇન્ટરનેટ જોઈએ. ઑફલાઇન નકશો હંમેશાં ચાલે છે.',
  offlineOnly: 'ઍપની આ આવૃત્તિમાં ફક્ત ઑફલાઇન નકશો છે. તેમાં ઇન્ટરનેટની જરૂર નથી.',
  tilesFailed: 'ગૂગલનો નકશો ખૂલ્યો નહીં. ઑફલાઇન નકશો બતાવ્યો છે.',
  tilesFailedHint: 'ગૂગલનો નકશો ખૂલ્યો નહીં. નેટવર્ક મળે ત્યારે ફરી પસંદ કરો.',
  filter: 'કઈ નોંધ બતાવવી',
  filterActive: 'કઈ નોંધ બતાવવી: અમુક છુપાવેલી છે',
  allRecords: 'બધી નોંધ',
  recordsHere: '{{recordCount}} નોંધ',
  recordsAtSpot: 'આ સ્થળની નોંધ',
  noRecordsAtSpot: 'આ સ્થળે હવે કોઈ નોંધ નથી.',
  goTo: 'કોઈ સ્થળે જાઓ',
  goToThisPoint: 'આ સ્થળે જાઓ',
  goToCrosshair: 'નકશાની વચ્ચેના સ્થળે જાઓ',
  showWay: 'દિશા બતાવો',
  distanceToGo: '{{distance}} બાકી',
  bearing: '{{direction}}, {{bearingDeg}}°',
  targetNeedsFix: 'GPS મળશે એટલે દિશા દેખાશે.',
  clearTarget: 'દિશા બતાવવાનું બંધ કરો',
  overlays: 'હદ અને ટ્રૅક',
  overlaysHint: 'ઇન્ટરનેટ વગર તમારી બીટ જુઓ',
  noOverlays:
    'KML, KMZ, GPX કે GeoJSON ફાઇલમાંથી બીટની હદ, ટ્રૅક કે સ્થળ ઉમેરો. તે ઇન્ટરનેટ વગર દેખાશે.',
  importOverlay: 'ફાઇલમાંથી ઉમેરો',
  importing: 'ફાઇલ વંચાય છે…',
  showOverlay: 'નકશામાં જુઓ',
  overlayName: 'નામ',
  rename: 'નામ બદલો',
  remove: 'કાઢી નાખો',
  removeTitle: 'નકશામાંથી કાઢી નાખવું છે?',
  removeMessage:
    '“{{name}}” નકશામાંથી નીકળી જશે. તમારી નોંધ અને મૂળ ફાઇલ જેમ છે તેમ રહેશે.',
};

export const mapErrors: typeof en.mapErrors = {
  overlayUnreadable:
    'ફાઇલ ખૂલી નહીં. તેને ફોનમાં ડાઉનલોડ કરો, ખાલી જગ્યા તપાસો અને ફરી પ્રયાસ કરો.',
  overlayUnsupported:
    'આ KML, KMZ, GPX કે GeoJSON ફાઇલ નથી. શેપફાઇલ કે PDF હોય તો કચેરી પાસેથી KML નકલ મંગાવો.',
  overlayDamaged: 'ફાઇલ ખાલી, અધૂરી કે બગડેલી છે. તે ફરી મંગાવો.',
  overlayNotUtf8: 'આ ફાઇલનું લખાણ UTF-8માં સાચવેલું નથી. UTF-8માં સાચવેલી નકલ મંગાવો.',
  overlayTooLarge:
    'ખોલ્યા પછી ફાઇલ 20 MBથી મોટી છે. ફક્ત તમારી રેન્જ કે બીટની ફાઇલ મંગાવો.',
  overlayTooManyElements:
    'ફાઇલમાં 1,00,000થી વધુ ભાગ છે, જે ફોન માટે વધારે છે. ફક્ત તમારી રેન્જ કે બીટની ફાઇલ મંગાવો.',
  overlayNotWgs84:
    'ફાઇલમાં UTM જેવી બીજી પદ્ધતિના આંકડા છે. WGS84 અક્ષાંશ-રેખાંશવાળી નકલ મંગાવો.',
  overlayAxesSwapped:
    'આ ફાઇલમાં અક્ષાંશ-રેખાંશ ઊલટા છે. પહેલાં રેખાંશ હોય તેવી નકલ મંગાવો.',
  overlayBadCoordinates:
    'ફાઇલમાં અમુક અક્ષાંશ-રેખાંશ ખૂટે છે અથવા 70.8242 જેવા આંકડા નથી. સુધારેલી નકલ મંગાવો.',
  overlayEmpty:
    'ફાઇલમાં કોઈ હદ, ટ્રૅક કે સ્થળ નથી. તેમાંનાં ચિત્ર અને લિંક ખોલવામાં આવતાં નથી.',
};

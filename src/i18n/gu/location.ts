export const location = {
  searching: 'GPS હજી મળ્યું નથી. ખુલ્લામાં ઊભા રહો; ઇન્ટરનેટની જરૂર નથી.',
  denied: 'લોકેશનની પરવાનગી નથી, તેથી GPS ચાલશે નહીં.',
  deniedAction: 'પરવાનગી આપો',
  blocked: 'લોકેશનની પરવાનગી બંધ છે. ફોનના સેટિંગમાં જઈને આપો.',
  blockedAction: 'સેટિંગ ખોલો',
  approximate: 'ફક્ત અંદાજિત લોકેશનની પરવાનગી છે. કિલોમીટરનો ફેર પડી શકે.',
  approximateAction: 'ચોક્કસ લોકેશન ચાલુ કરો',
  locationOff: 'ફોનનું લોકેશન બંધ છે.',
  locationOffAction: 'લોકેશન ચાલુ કરો',
  mockWarning: 'બીજી એપ આ ફોનને નકલી (મૉક) લોકેશન આપે છે. તે તમારું સાચું સ્થળ ન પણ હોય.',
  unset: 'સ્થળ ભર્યું નથી',
  useGps: 'GPSથી લો',
  pickOnMap: 'નકશા પરથી લો',
  typedLabel: 'અથવા અક્ષાંશ-રેખાંશ લખો કે પેસ્ટ કરો',
  typedPlaceholder: 'અક્ષાંશ, રેખાંશ કે લિંક',
  understood: 'આ રીતે વાંચ્યું',
  outsideGujarat: 'આ સ્થળ ગુજરાતની બહાર છે.',
  swap: 'આંકડા અદલાબદલી કરો',
  gpsSource: 'GPSથી',
  mapSource: 'નકશા પરથી લીધેલું',
  manualSource: 'જાતે ભરેલું',
  mockSource: 'નકલી (મૉક) લોકેશન',
  accuracy: '±{{distance}}',
  poorAccuracy: '±{{distance}} (ઓછી\u00A0ચોકસાઈ)',
  unknownAccuracy: 'ચોકસાઈ ખબર નથી',
  liveAccuracy: 'અત્યારે GPS: {{accuracy}}',
  distanceFromFix: 'તમે આ સ્થળથી {{distance}} દૂર છો.',
  fixElsewhere: 'GPS હવે બીજું સ્થળ બતાવે છે. તે લેવા “GPSથી લો” દબાવો.',
  wait: 'રાહ જુઓ',
  accept: 'ચાલશે',
  locating: 'GPSની રાહ જોવાય છે…',
  waiting: 'વધુ ચોકસાઈની રાહ જોવાય છે. ત્યાં જ ઊભા રહો.',
  waitTimedOut:
    'બે મિનિટ પછી પણ GPSની ચોકસાઈ ઓછી છે. ખુલ્લામાં ફરી રાહ જુઓ, આ જ સ્થળ રાખો, અથવા નકશા પરથી લો.',
  improve: 'ચોકસાઈ વધારો',
  averaging: 'સ્થિર ઊભા રહો. {{totalCount}}માંથી {{fixCount}} રીડિંગ',
  improved: 'રીડિંગની સરેરાશ પરથી સ્થળ લીધું',
  notImproved: 'અહીં વધુ ચોકસાઈ મળી નહીં. સ્થળ જેમ હતું તેમ રાખ્યું છે.',
  noFix: 'GPS હજી મળ્યું નથી. ફરી પ્રયાસ કરો અથવા નકશો વાપરો.',
  copy: 'અક્ષાંશ-રેખાંશ કૉપી કરો',
  copied: 'અક્ષાંશ-રેખાંશ કૉપી થયા',
};

export const errors = {
  coordinatesUnreadable: 'અક્ષાંશ અને રેખાંશ લખો, જેમ કે 21.1243, 70.8242.',
  coordinatesIncomplete: 'અક્ષાંશ અને રેખાંશ બંને જોઈએ, જેમ કે 21.1243, 70.8242.',
  coordinatesTruncated: 'એક આંકડો અધૂરો છે. દશાંશ ચિહ્ન પછીના બધા અંક લખો.',
  coordinatesMistyped: 'આંકડામાં અક્ષર કે વધારાની નિશાની છે. દરેક અંક તપાસો.',
  coordinatesDash:
    'લીટી (-) ઓછાની નિશાની પણ હોઈ શકે. તે કાઢી નાખો, અથવા N કે S અને E કે W લખો.',
  coordinatesAmbiguous:
    'આ આંકડા એકથી વધુ રીતે વાંચી શકાય છે. 21.1243, 70.8242 અથવા N21\u00A007.458 E70\u00A049.452 એ રીતે લખો.',
  coordinatesTwoPoints:
    '21.07.55 જેવો આંકડો બે રીતે વાંચી શકાય. મિનિટ અને સેકન્ડ હોય તો 21\u00A007\u00A055 લખો. દશાંશ મિનિટ હોય તો 21\u00A007.55 લખો.',
  coordinatesMultiple: 'આ લખાણમાં એકથી વધુ સ્થળ છે. ફક્ત એક રાખો.',
  coordinatesHemisphere:
    'દિશાઓ મેળ ખાતી નથી. એક ઉત્તર (N) કે દક્ષિણ (S) અને એક પૂર્વ (E) કે પશ્ચિમ (W) લખો, ઓછાની નિશાની વગર.',
  coordinatesMinutesRange: 'મિનિટ અને સેકન્ડ 60થી ઓછી હોવી જોઈએ.',
  coordinatesLatitudeRange: 'અક્ષાંશ -90 અને 90ની વચ્ચે હોવા જોઈએ.',
  coordinatesLongitudeRange: 'રેખાંશ -180 અને 180ની વચ્ચે હોવા જોઈએ.',
  coordinatesGrid:
    'ગ્રીડના આંકડા (UTM) કે પ્લસ કોડ વાંચી શકાતા નથી. અક્ષાંશ-રેખાંશ દશાંશ ચિહ્ન સાથે અંશમાં લખો.',
  coordinatesShortLink:
    'ટૂંકી લિંકમાં અક્ષાંશ-રેખાંશ હોતા નથી. તેને નકશાની એપમાં ખોલીને ત્યાંથી કૉપી કરો.',
  coordinatesLinkWithoutPoint:
    'આ લિંકમાં એક ચોક્કસ સ્થળ નથી. તેને નકશાની એપમાં ખોલીને અક્ષાંશ-રેખાંશ કૉપી કરો.',
};

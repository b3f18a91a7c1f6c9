export const incomingFiles = {
  title: 'વન નોંધમાં ખોલો',
  opening: 'ખૂલી રહ્યું છે…',
  overlayAdded: 'નકશામાં ઉમેર્યું: {{name}}',
  backupFound: 'આ વન નોંધનો બેકઅપ છે. તમે હા ન પાડો ત્યાં સુધી કંઈ બદલાશે નહીં.',
  needsProfile: 'પહેલાં તમારી પ્રોફાઇલ બનાવો. તે પછી આ આપમેળે ખૂલશે.',
};

export const errors = {
  incomingUnreadable: 'આ ફાઇલ વાંચી શકાઈ નથી. તેને ફરી ડાઉનલોડ કરીને ખોલો.',
  incomingEmpty: 'આ ફાઇલ ખાલી કે અધૂરી છે. તેને ફરી ડાઉનલોડ કરીને ખોલો.',
  incomingNotRecognized:
    'વન નોંધ આ ફાઇલ ખોલી શકતી નથી. તે સ્ટાફની ફાઇલો, પોતાના બેકઅપ, રજિસ્ટર (Excel, CSV) અને નકશા (KML, KMZ, GPX, GeoJSON, zip કરેલી shapefile, MBTiles) ખોલે છે.',
  incomingHasNoPoint: 'આ લિંકમાં અક્ષાંશ-રેખાંશ નથી. અક્ષાંશ અને રેખાંશ મંગાવો.',
};

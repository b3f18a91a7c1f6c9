export const imports = {
  title: 'પત્રકમાંથી નોંધ ઉમેરો',
  introduction:
    'જૂનું પત્રક એક્સેલ કે CSV ફાઇલમાંથી ઉમેરો. કંઈ પણ ઉમેરાય તે પહેલાં દરેક લાઇન જોઈ શકશો.',
  chooseFile: 'ફાઇલ પસંદ કરો',
  otherFile: 'બીજી ફાઇલ પસંદ કરો',
  reading: 'ફાઇલ વંચાય છે',
  checking: 'લાઇનો તપાસાય છે',
  adding: 'નોંધ ઉમેરાય છે',
  add_one: '{{count}} નોંધ ઉમેરો',
  add_other: '{{count}} નોંધ ઉમેરો',
  added_one: '{{count}} નોંધ ઉમેરાઈ.',
  added_other: '{{count}} નોંધ ઉમેરાઈ.',
  addedToStaff: 'મારા સ્ટાફમાં: {{staffRowCount}}.',
  nothingToAdd: 'ઉમેરવા જેવું કંઈ નથી',
  recordType: 'શાનું પત્રક',
  sheet: 'શીટ',
  headingRow: 'મથાળાની લાઇન',
  noHeadingRow: 'મથાળું નથી',
  columns: 'કૉલમ',
  allColumnsUsed: 'બધી કૉલમ લીધી છે',
  unusedColumns: 'લીધી નથી: {{headings}}',
  noColumn: 'ફાઇલમાં નથી',
  constant: 'બધી લાઇન માટે એક જ વિગત',
  constantLabel: '{{label}}, બધી લાઇન માટે',
  defaultValue: 'ફાઇલમાં નથી ({{value}})',
  example: 'જેમ કે: {{text}}',
  unit: '{{label}}: ફાઇલમાં એકમ',
  keepUnused: 'ન લીધેલી કૉલમની વિગત નોંધમાં લખો',
  missingColumns: 'આની કૉલમ મળી નથી: {{labels}}.',
  ambiguousColumns: 'આના માટે એકથી વધુ કૉલમ છે: {{labels}}. એક પસંદ કરો.',
  chooseColumns: 'કૉલમ પસંદ કરો',
  dateQuestion: 'લાઇન {{rowNumber}}માં કઈ તારીખ છે?',
  dateHint:
    'આ ફાઇલમાં દિવસ અને મહિનો ઊલટા હોઈ શકે. તમારો જવાબ આવી બધી તારીખોને લાગુ પડશે.',
  row: 'લાઇન {{rowNumber}}',
  staffName: 'કર્મચારીનું નામ',
  recordId: 'નોંધનો આઈડી',
};

export const importGroups = {
  rejectedRows: 'ઉમેરી શકાય નહીં',
  doubtfulRows: 'તપાસવા જેવી',
  newRows: 'ઉમેરાશે',
  staffRows: 'મારા સ્ટાફમાં જશે',
  knownRows: 'પહેલેથી છે',
  skippedRows: 'મથાળાં અને સરવાળા',
};

export const importWarnings = {
  futureDate: 'ઉમેરાશે, પણ તેની તારીખ હજી આવી નથી.',
  outsideGujarat: 'ઉમેરાશે, પણ તેનું સ્થળ ગુજરાત બહાર છે.',
  implausibleGirth: 'ઉમેરાશે, પણ ઊંચાઈ મુજબ ઘેરાવો અસામાન્ય છે. એકમ તપાસો.',
  assumedStatus:
    'સ્થિતિ લખી નથી, તેથી દર મહિને બાકી યાદીમાં આવશે. “કૉલમ”માં બધી લાઇન માટે એક સ્થિતિ આપી શકો.',
  undatedRelease: 'મુક્ત કર્યાની તારીખ નથી, તેથી ચાલુ કેસ તરીકે ઉમેરાશે.',
};

export const lengthUnits = {
  cm: 'સેન્ટિમીટર',
  m: 'મીટર',
  km: 'કિલોમીટર',
  mm: 'મિલીમીટર',
  inch: 'ઇંચ',
  ft: 'ફૂટ',
  mile: 'માઇલ',
};

export const errors = {
  registerUnreadable: 'પત્રક ખૂલ્યું નહીં. તેને ફોનમાં ડાઉનલોડ કરીને ફરી પ્રયાસ કરો.',
  registerUnsupported: 'આ એક્સેલ કે CSV ફાઇલ નથી.',
  registerDamaged: 'ફાઇલ અધૂરી કે બગડેલી છે. ફરી મંગાવો, અથવા એક્સેલમાં ફરી સાચવો.',
  registerLocked: 'ફાઇલમાં પાસવર્ડ છે. એક્સેલમાં પાસવર્ડ વગરની નકલ સાચવો.',
  registerEmpty: 'ફાઇલમાં એક પણ લાઇન નથી.',
  registerTooLarge:
    'ફાઇલ 20 MBથી મોટી છે, અથવા તેમાં વધુ પડતી વિગત છે. તેના નાના ભાગ કરો.',
  registerTooManyRows: 'શીટમાં 50,000થી વધુ લાઇન છે. તેની નાની ફાઇલો બનાવો.',
  registerQuotes:
    'લાઇન {{rowNumber}}માં અવતરણ ચિહ્ન (") બંધ થયું નથી. તે સુધારો, અથવા ફાઇલને એક્સેલ વર્કબુક તરીકે સાચવો.',
  registerColumnMissing: 'દરેક લાઇન માટે જરૂરી કૉલમ મળી નથી.',
  registerColumnAmbiguous: 'બે કૉલમનાં મથાળાંનો અર્થ એક જ છે.',
  importFailed: 'નોંધ ઉમેરી શકાઈ નહીં. કંઈ બદલાયું નથી. ફરી પ્રયાસ કરો.',
  notADate: 'સાચી તારીખ લખો, દિવસ પહેલાં, જેમ કે 25/01/2026.',
  severalDates: 'આ ખાનામાં બે તારીખ છે. દરેક દિવસ માટે અલગ લાઇન લખો.',
  ambiguousDate: 'દિવસ અને મહિનો બે રીતે વાંચી શકાય છે. કઈ તારીખ છે તે ઉપર પસંદ કરો.',
  notATime: 'સમય 17:30 અથવા સાંજે 5:30 આ રીતે લખો.',
  ambiguousTime: 'આ આંકડાના બે જુદા સમય થઈ શકે. સમય 10:30 ની જેમ લખો.',
  ambiguousPoint:
    'આ ફાઇલના બીજા આંકડામાં દશાંશ માટે અલ્પવિરામ છે, તેથી આ ટપકાના બે અર્થ થાય છે. 1,25 અથવા 1250 આ રીતે લખો.',
  notYesOrNo: 'હા અથવા ના લખો.',
  unknownOption: 'આમાંથી એક લખો:',
  unitMissing: 'આ કયા એકમમાં છે તે ફાઇલમાં લખ્યું નથી. એકમ પસંદ કરો.',
  coordinatesSwapped: 'અક્ષાંશ અને રેખાંશ ઊલટા લાગે છે. ગુજરાતમાં અક્ષાંશ 20થી 25 હોય છે.',
  cellTextLost:
    'ફાઇલ સાચવતી વખતે અક્ષરો ખોવાયા છે. તેને એક્સેલ વર્કબુક અથવા “CSV UTF-8” તરીકે સાચવો.',
  cellFormulaError: 'ખાનામાં એક્સેલની ભૂલ દેખાય છે. તેમાં સાચી વિગત લખો.',
  cellMergedNumber:
    'આ ખાનું ઉપરની લાઇન સાથે જોડેલું છે, તેથી આંકડો દરેક લાઇનનો છે કે બધીનો ભેગો તે ખબર નથી. દરેક લાઇનમાં અલગ લખો.',
  cellConflict: 'આ વિગત લાઇનની બીજી કૉલમ સાથે મેળ ખાતી નથી.',
  rowTooLong:
    'લાઇનમાં મથાળાં કરતાં વધુ ખાનાં છે, તેથી વિગતો ખસી ગઈ હોઈ શકે. વધારાનું અલ્પવિરામ શોધો.',
};

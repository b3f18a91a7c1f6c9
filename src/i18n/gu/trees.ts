export const fields = {
  girthCm: 'ઘેરાવો ({{unit}})',
  diameter: 'વ્યાસ',
  heightM: 'ઊંચાઈ (મી.)',
  crownDiameterM: 'ઘટાનો વ્યાસ (મી.)',
  compartment: 'કમ્પાર્ટમેન્ટ',
  treeNumber: 'વૃક્ષ નંબર',
  surveyNumber: 'સર્વે નંબર',
  applicant: 'અરજદાર',
};

export const options = {
  healthy: 'તંદુરસ્ત',
  damaged: 'નુકસાન પામેલ',
  dead: 'સૂકું',
};

export const trees = {
  girthHint: '1.37 મી. ઊંચાઈએ',
  diameterHint: 'વ્યાસ: {{diameter}}',
  duplicateNumberTitle: 'આ વૃક્ષ નંબર ફરી વાપરવો છે?',
  duplicateNumber:
    'કમ્પાર્ટમેન્ટ {{compartment}} માં {{treeNumber}} નંબરનું વૃક્ષ પહેલેથી નોંધાયેલું છે.',
  duplicateNumberOnDate: 'આ જ દિવસે {{treeNumber}} નંબરનું વૃક્ષ પહેલેથી નોંધાયેલું છે.',
  implausibleGirthTitle: 'ઘેરાવો અને ઊંચાઈ બરાબર છે?',
  implausibleGirth:
    '{{heightM}} મી. ઊંચા વૃક્ષ માટે {{girth}} ઘેરાવો અસામાન્ય છે. એકમ તપાસો.',
};

export const tally = {
  title: 'વૃક્ષ ગણતરી',
  listTitle: 'ગણતરીઓ',
  listEmpty:
    'હજી કોઈ ગણતરી નથી. ગણતરીમાં એક જગ્યાનાં વૃક્ષો સાથે રહે છે અને તેમના ઘનફળનું પત્રક બને છે.',
  noMatches: 'આ વિગતવાળી કોઈ ગણતરી નથી.',
  add: 'નવી ગણતરી',
  start: 'માપણી શરૂ કરો',
  today: 'આજની વૃક્ષ ગણતરી',
  heading: 'ગણતરીનું મથાળું',
  headingHint: 'વૃક્ષોની યાદી ઉપર એક વાર છપાશે. જરૂર હોય તેટલું જ ભરો.',
  addHeading: 'ગામ, સર્વે નં., અરજદાર ઉમેરો',
  compartmentChanged: 'આખી ગણતરીનું કમ્પાર્ટમેન્ટ બદલાયું',
  compartmentHint: 'અહીંનો ફેરફાર આ ગણતરીનાં બધાં વૃક્ષોને લાગુ પડશે.',
  severalCompartments:
    'વૃક્ષો {{compartments}} માં છે. બધાંને એક જ કમ્પાર્ટમેન્ટ આપવું હોય તો જ લખો.',
  surveyNumber: 'સર્વે નં.\u00A0{{surveyNumber}}',
  compartment: 'કમ્પા.\u00A0{{compartment}}',
  saveAndAddNext: 'સાચવી બીજું ઉમેરો',
  finish: 'પૂરું કરો',
  totals: 'કુલ',
  count_one: '{{count}} વૃક્ષ સચવાયું',
  count_other: '{{count}} વૃક્ષ સચવાયાં',
  treeCount_one: '{{count}} વૃક્ષ',
  treeCount_other: '{{count}} વૃક્ષો',
  treeNumber: 'નં. {{treeNumber}}',
  measurements: '{{girth}} · {{heightM}} મી.',
  positionFollows: 'ઘેરાવો લખશો ત્યારે સ્થળ લેવાશે',
  waitForFix: 'GPS ની રાહ છે. વૃક્ષ પાસે જ રહો.',
  noPosition: 'સ્થળ હજી મળ્યું નથી',
  positionTitle: 'આ સ્થળ આ જ વૃક્ષનું છે?',
  lateFix:
    'તમે ઘેરાવો લખ્યો તેના થોડા સમય પછી GPS થી આ સ્થળ મળ્યું. તમે આગળ ચાલ્યા હો, તો વૃક્ષ પાસે પાછા જઈને હાલનું GPS લો, અથવા નકશા પર પસંદ કરો.',
  girthChanged:
    'આ વૃક્ષની નોંધ શરૂ કરી અને ઘેરાવો છેલ્લે બદલ્યો તે વચ્ચે તમે કદાચ જગ્યા બદલી છે. ખાતરી ન હોય, તો વૃક્ષ પાસે ઊભા રહીને હાલનું GPS લો, અથવા નકશા પર પસંદ કરો.',
  noTrees: 'આ ગણતરીમાં હજી કોઈ વૃક્ષ નથી.',
  unsavedTree:
    'એક વૃક્ષ હજી સચવાયું નથી, તેથી ગણાયું નથી. “વૃક્ષો ઉમેરો” દબાવવાથી તે ખૂલશે.',
  addTrees: 'વૃક્ષો ઉમેરો',
  statement: 'પત્રક',
  statementTitle: 'વૃક્ષો અને ઘનફળનું પત્રક',
  totalsBySpecies: 'પ્રજાતિવાર કુલ',
  deleteTitle: 'આ ગણતરી કાઢી નાખવી છે?',
  deleteMessage: 'તેનું મથાળું અને તેનાં વૃક્ષો ({{treeCount}}) ફોટા સાથે નીકળી જશે.',
  deleted: 'ગણતરી કાઢી નાખી',
};

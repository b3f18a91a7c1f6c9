export const fields = {
  ownerName: 'માલિકનું નામ',
  livestockType: 'પશુનો પ્રકાર',
  number: 'મરેલાં પશુની સંખ્યા',
  suspectedPredator: 'શંકાસ્પદ શિકારી પ્રાણી',
  verified: 'ખરાઈ કરેલ',
  compensationStatus: 'વળતર',
  animalCategory: 'પશુનો વર્ગ',
  carcassCondition: 'મૃતદેહની હાલત',
  witnessNames: 'પંચો',
  claimNumber: 'અરજી નંબર',
  claimAmountInr: 'વળતરની રકમ (₹)',
  livestockKind: 'પશુ',
  injuredCount: 'ઘાયલ પશુની સંખ્યા',
  visitedAt: 'સ્થળ તપાસનો સમય',
  appliedDate: 'અરજીની તારીખ',
  decidedDate: 'નિર્ણયની તારીખ',
  paidAmountInr: 'ચૂકવેલ રકમ (₹)',
  papers: 'મળેલા કાગળો',
  incidentId: 'બનાવનો આઈડી',
};

export const options = {
  cow: 'ગાય',
  buffalo: 'ભેંસ',
  goat: 'બકરી',
  sheep: 'ઘેટું',
  camel: 'ઊંટ',
  not_applied: 'અરજી કરેલ નથી',
  applied: 'અરજી કરેલ',
  paid: 'ચૂકવેલ',
  rejected: 'નામંજૂર',
  milch: 'દુધાળું પશુ',
  non_milch: 'બિન-દુધાળું પશુ',
  draught: 'ભારવાહક પશુ',
  young: 'બચ્ચું',
  calf: 'વાછરડું',
  bullock: 'બળદ',
  buffalo_calf: 'પાડું',
  application: 'અરજી',
  panchnama: 'પંચનામું',
  vet_certificate: 'પી.એમ. રિપોર્ટ',
  ownership_proof: 'માલિકીનો દાખલો',
  bank_passbook: 'પાસબુક',
};

export const incidents = {
  addClaim: 'બીજા માલિક કે પશુ ઉમેરો',
  addLine: 'માલિક કે પશુ',
  remove: 'કાઢી નાખો',
  removeTitle: 'આ દાવો ({{name}}) કાઢી નાખવો છે?',
  removeUnsaved: 'આ દાવાના માલિક, પશુ અને વિગત ફોર્મમાંથી નીકળી જશે.',
  removeSaved:
    'સાચવશો ત્યારે આ દાવો તેની તારીખો, રકમ અને કાગળોની નોંધ સાથે નીકળી જશે. બીજા દાવા રહેશે.',
  deleteMessage:
    'આખો બનાવ આ ફોનમાંથી નીકળી જશે: તેના {{claimCount}} દાવા ({{names}}) અને ફોટા. પાછું લાવવા માટે દસ સેકન્ડ મળશે. એક જ દાવો કાઢવો હોય તો નોંધમાં સુધારો કરો.',
  mergeTitle: 'બધા દાવામાં આ જ વિગત રાખવી છે?',
  mergeMessage:
    'નીચેની વિગત બનાવના અમુક દાવામાં જ સાચવેલી છે. તેની જગ્યાએ ફોર્મની વિગત આવશે:',
  facts: 'બનાવની વિગત',
  claims: 'માલિક અને પશુ',
  incidentNumber: 'બનાવ\u00A0{{incidentNumber}}',
  incidentCount: 'બનાવ',
  claimCount: 'દાવા',
  ownerSignature: 'માલિકની સહી',
  witnessSignature: 'પંચ {{witnessNumber}}ની સહી',
};

export const claims = {
  title: 'દાવો {{claimNumber}}',
  rupees: '₹{{amount}}',
  enterPayment: 'ચૂકવેલ રકમ લખવા અહીં દબાવો',
  paperCount: 'મળેલા કાગળો: {{limit}}માંથી {{paperCount}}',
  missingPapers: 'ખૂટતા કાગળો',
  allPapers: 'બધા',
  papersComplete: 'બધા કાગળો મળી ગયા છે',
  pending: 'વળતરના બાકી દાવા',
  pendingNote:
    'છાપ્યાની તારીખ {{date}}ની સ્થિતિએ: આ સમયગાળાના અને અગાઉના જે દાવા ચૂકવાયા કે નામંજૂર થયા નથી; સૌથી જૂનો પહેલાં. દિવસ બનાવની તારીખથી ગણેલ છે.',
  nonePending: 'કોઈ દાવો બાકી નથી',
  waitingDaysHeading: 'પડતર દિવસ',
  waitingToday: 'આજથી બાકી',
  waitingDays_one: '{{count}} દિવસથી બાકી',
  waitingDays_other: '{{count}} દિવસથી બાકી',
};

export const errors = {
  visitBeforeAttack: 'સ્થળ તપાસ બનાવ પહેલાંની ન હોઈ શકે.',
  appliedBeforeAttack: 'અરજીની તારીખ બનાવ પહેલાંની ન હોઈ શકે.',
  decidedBeforeApplied: 'નિર્ણયની તારીખ અરજી કે બનાવ પહેલાંની ન હોઈ શકે.',
  unknownPaper: 'આમાંનો એક કાગળ યાદીમાં નથી.',
};

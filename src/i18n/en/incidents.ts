export const fields = {
  ownerName: 'Owner’s name',
  livestockType: 'Livestock type',
  number: 'Number killed',
  suspectedPredator: 'Suspected predator',
  verified: 'Verified',
  compensationStatus: 'Compensation',
  animalCategory: 'Animal category',
  carcassCondition: 'Carcass condition',
  witnessNames: 'Witnesses',
  claimNumber: 'Claim number',
  claimAmountInr: 'Claim amount (₹)',
  livestockKind: 'Animal',
  injuredCount: 'Number injured',
  visitedAt: 'Time of site visit',
  appliedDate: 'Date applied',
  decidedDate: 'Date decided',
  paidAmountInr: 'Amount paid (₹)',
  papers: 'Papers received',
  incidentId: 'Incident ID',
};

export const options = {
  cow: 'Cow',
  buffalo: 'Buffalo',
  goat: 'Goat',
  sheep: 'Sheep',
  camel: 'Camel',
  not_applied: 'Not applied',
  applied: 'Applied',
  paid: 'Paid',
  rejected: 'Rejected',
  milch: 'Milch',
  non_milch: 'Non-milch',
  draught: 'Draught',
  young: 'Young',
  calf: 'Calf',
  bullock: 'Bullock',
  buffalo_calf: 'Buffalo calf',
  application: 'Application',
  panchnama: 'Panchnama',
  vet_certificate: 'Vet’s report',
  ownership_proof: 'Ownership proof',
  bank_passbook: 'Passbook',
};

export const incidents = {
  addClaim: 'Add another owner or animal',
  addLine: 'Owner or animal',
  remove: 'Remove',
  removeTitle: 'Remove this claim ({{name}})?',
  removeUnsaved:
    'The owner, animal and details of this claim will be removed from the form.',
  removeSaved:
    'When you save, this claim will be deleted with its dates, amounts and papers. The other claims stay.',
  deleteMessage:
    'The whole incident will be removed from this phone: its {{claimCount}} claims ({{names}}) and its photos. You will have ten seconds to undo it. To remove only one claim, tap Edit.',
  mergeTitle: 'Use these details for every claim?',
  mergeMessage:
    'These were saved for only part of the incident. The values in the form will replace them:',
  facts: 'The incident',
  claims: 'Owners and animals',
  incidentNumber: 'Incident\u00A0{{incidentNumber}}',
  incidentCount: 'Incidents',
  claimCount: 'Claims',
  ownerSignature: 'Signature of owner',
  witnessSignature: 'Signature of witness {{witnessNumber}}',
};

export const claims = {
  title: 'Claim {{claimNumber}}',
  rupees: '₹{{amount}}',
  enterPayment: 'Tap to enter the amount paid',
  paperCount: 'Papers received: {{paperCount}} of {{limit}}',
  missingPapers: 'Missing papers',
  allPapers: 'All',
  papersComplete: 'All papers received',
  pending: 'Pending claims',
  pendingNote:
    'As of {{date}}, the day of printing: claims of this period and earlier that are not paid or rejected, oldest first. Days count from the attack.',
  nonePending: 'No claim is pending',
  waitingDaysHeading: 'Days waiting',
  waitingToday: 'Waiting since today',
  waitingDays_one: 'Waiting {{count}} day',
  waitingDays_other: 'Waiting {{count}} days',
};

export const errors = {
  visitBeforeAttack: 'The site visit cannot be before the attack.',
  appliedBeforeAttack: 'The date applied cannot be before the attack.',
  decidedBeforeApplied:
    'The date decided cannot be before the application or the attack.',
  unknownPaper: 'One of these papers is not on the checklist.',
};

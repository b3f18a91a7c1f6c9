export const volume = {
  title: 'Volume tables',
  table: 'Volume table',
  estimate: 'Rough estimate',
  amount: '{{volume}} m³',
  column: 'Volume (m³)',
  method: 'Method',
  fromTables: 'Volume from table (m³)',
  estimated: 'Rough estimate of volume (m³)',
  bothMethods: 'Both methods together (m³)',
  mixedMethods:
    'The total mixes two methods: {{tableVolume}} m³ from a volume table and {{estimatedVolume}} m³ by rough estimate.',
  tableMethod: 'Volume table by girth class: {{sources}}.',
  estimateMethod:
    'Rough estimate, not for valuation: basal area × height × form factor {{formFactor}}.',
  tablesHint:
    'Copy the table of each species from your working plan. Tallies then take their volumes from it. Statements already made do not change.',
  methodsChanged:
    'These are the volumes of the statement you made. A table or the form factor has changed since, and would give {{volume}} m³.',
  apply: 'Recalculate',
  applied: 'Volumes recalculated',
  addTable: 'Add a table',
  unsaved: 'Not saved yet. No tally uses these figures until you save them.',
  otherTrees: 'Trees that no table covers',
  formFactor: 'Form factor',
  formFactorHint:
    'Keep {{formFactor}} unless your office gives another. Statements already made do not change.',
  source: 'Source',
  sourceHint:
    'Printed on the statement. For example, the working plan and its page.',
  minGirthCm: 'Girth from ({{unit}})',
  maxGirthCm: 'Girth to ({{unit}})',
  volumeM3: 'One tree (m³)',
  addClass: 'Add a girth class',
  removeClass: 'Remove row {{rowNumber}}',
  classHint:
    'A girth on the limit of two classes counts in the lower one. For “and above”, leave the last “Girth to” empty.',
  openRange: '{{girth}} and above',
  duplicateSpecies: 'This species already has a table. Go back and open it.',
  limitsReversed: '“Girth to” must be more than “Girth from”.',
  classesOverlap: 'This class starts inside another one.',
  implausibleTitle: 'Are these volumes right?',
  implausible:
    'The volume for {{ranges}} is very large, or less than that of a thinner tree. Check the decimal point, and that it is in cubic metres for one tree.',
  deleteTitle: 'Delete the table of {{species}}?',
  deleteMessage:
    'All its girth classes will be deleted. Trees of this species will get a rough estimate instead. Statements already made do not change.',
  deleted: 'Table deleted',
};

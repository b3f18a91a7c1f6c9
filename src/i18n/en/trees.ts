export const fields = {
  girthCm: 'Girth ({{unit}})',
  diameter: 'Diameter',
  heightM: 'Height (m)',
  crownDiameterM: 'Crown diameter (m)',
  compartment: 'Compartment',
  treeNumber: 'Tree number',
  surveyNumber: 'Survey number',
  applicant: 'Applicant',
};

export const options = {
  healthy: 'Healthy',
  damaged: 'Damaged',
  dead: 'Dead',
};

export const trees = {
  girthHint: 'At 1.37 m height',
  diameterHint: 'Diameter: {{diameter}}',
  duplicateNumberTitle: 'Use this tree number again?',
  duplicateNumber:
    'Compartment {{compartment}} already has a tree numbered {{treeNumber}}.',
  duplicateNumberOnDate:
    'Another tree of the same day is already numbered {{treeNumber}}.',
  implausibleGirthTitle: 'Are girth and height right?',
  implausibleGirth:
    'A girth of {{girth}} is unusual for a tree {{heightM}} m tall. Check the units.',
};

export const tally = {
  title: 'Tally',
  listTitle: 'Tallies',
  listEmpty:
    'No tallies yet. A tally holds the trees of one site, and prints them with their volume.',
  noMatches: 'No tally has this heading.',
  add: 'New tally',
  start: 'Start measuring',
  today: 'Today’s tally',
  heading: 'Heading of the tally',
  headingHint: 'Printed once, above the trees. Fill in only what you need.',
  addHeading: 'Add village, survey no., applicant',
  compartmentChanged: 'Compartment changed for the whole tally',
  compartmentHint: 'A change here applies to every tree of this tally.',
  severalCompartments:
    'The trees are in {{compartments}}. Type one only to give it to all of them.',
  surveyNumber: 'Survey no.\u00A0{{surveyNumber}}',
  compartment: 'Compt.\u00A0{{compartment}}',
  saveAndAddNext: 'Save and add next',
  finish: 'Finish',
  totals: 'Totals',
  count_one: '{{count}} tree saved',
  count_other: '{{count}} trees saved',
  treeCount_one: '{{count}} tree',
  treeCount_other: '{{count}} trees',
  treeNumber: 'No. {{treeNumber}}',
  measurements: '{{girth}} · {{heightM}} m',
  positionFollows: 'Taken when you type the girth',
  waitForFix: 'Waiting for GPS. Stay at the tree.',
  noPosition: 'No position yet',
  positionTitle: 'Is this the position of this tree?',
  lateFix:
    'GPS gave this position some time after you typed the girth. If you had walked on, go back to the tree and use the current GPS, or pick it on the map.',
  girthChanged:
    'You may have moved between starting this tree and last changing its girth. If unsure, stand at the tree and use the current GPS, or pick it on the map.',
  noTrees: 'This tally has no trees yet.',
  unsavedTree:
    'One more tree is not saved yet, and is not counted. “Add trees” opens it.',
  addTrees: 'Add trees',
  statement: 'Statement',
  statementTitle: 'Statement of Trees and Volume',
  totalsBySpecies: 'Totals by species',
  deleteTitle: 'Delete this tally?',
  deleteMessage:
    'Its heading and its trees ({{treeCount}}) will be deleted, with their photos.',
  deleted: 'Tally deleted',
};

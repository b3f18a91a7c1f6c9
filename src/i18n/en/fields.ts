export const fields = {
  observedAt: 'Date and time',
  location: 'Location',
  species: 'Species',
  notes: 'Notes',
  condition: 'Condition',
  identificationMarks: 'Identification marks',
  village: 'Village',
  status: 'Status',
};

export const options = {
  other: 'Other',
};

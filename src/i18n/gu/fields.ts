export const fields = {
  observedAt: 'તારીખ અને સમય',
  location: 'સ્થળ',
  species: 'પ્રજાતિ',
  notes: 'નોંધ',
  condition: 'હાલત',
  identificationMarks: 'ઓળખનાં નિશાન',
  village: 'ગામ',
  status: 'સ્થિતિ',
};

export const options = {
  other: 'અન્ય',
};

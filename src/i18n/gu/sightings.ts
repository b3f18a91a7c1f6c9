export const fields = {
  count: 'કુલ સંખ્યા',
  adults: 'પુખ્ત',
  young: 'બચ્ચાં',
  evidence: 'પુરાવો',
  behaviour: 'વર્તન',
  maleCount: 'નર',
  femaleCount: 'માદા',
  subAdults: 'પાઠડાં',
  travelDirection: 'જવાની દિશા',
  placeName: 'જગ્યાનું નામ',
  pugmarkLengthCm: 'સગડની લંબાઈ (સે.મી.)',
  pugmarkWidthCm: 'સગડની પહોળાઈ (સે.મી.)',
  pugmarkFreshness: 'સગડ કેટલા તાજા',
};

export const options = {
  direct: 'પ્રત્યક્ષ અવલોકન',
  pugmark: 'સગડ',
  scat: 'મળ',
  call: 'અવાજ',
  camera_trap: 'કેમેરા ટ્રેપ',
  north: 'ઉત્તર',
  northEast: 'ઉત્તર-પૂર્વ',
  east: 'પૂર્વ',
  southEast: 'દક્ષિણ-પૂર્વ',
  south: 'દક્ષિણ',
  southWest: 'દક્ષિણ-પશ્ચિમ',
  west: 'પશ્ચિમ',
  northWest: 'ઉત્તર-પશ્ચિમ',
  fresh: 'તાજા',
  day_old: 'એકાદ દિવસ જૂના',
  older: 'વધુ જૂના',
};

export const sightings = {
  lowTotalTitle: 'કુલ સંખ્યા {{total}} જ છે?',
  lowTotalMessage: 'નર, માદા, પાઠડાં અને બચ્ચાંનો સરવાળો {{sum}} થાય છે.',
  useSum: 'કુલ {{sum}} કરીને સાચવો',
};

export const errors = {
  ageCountsExceedTotal: 'પુખ્ત, પાઠડાં અને બચ્ચાં મળીને કુલ સંખ્યા કરતાં વધી જાય છે.',
  sexCountsExceedTotal: 'નર અને માદા મળીને કુલ સંખ્યા કરતાં વધી જાય છે.',
};

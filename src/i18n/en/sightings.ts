export const fields = {
  count: 'Total count',
  adults: 'Adults',
  young: 'Young',
  evidence: 'Evidence',
  behaviour: 'Behaviour',
  maleCount: 'Males',
  femaleCount: 'Females',
  subAdults: 'Sub-adults',
  travelDirection: 'Direction of travel',
  placeName: 'Place name',
  pugmarkLengthCm: 'Pugmark length (cm)',
  pugmarkWidthCm: 'Pugmark width (cm)',
  pugmarkFreshness: 'Pugmark freshness',
};

export const options = {
  direct: 'Direct sighting',
  pugmark: 'Pugmark',
  scat: 'Scat',
  call: 'Call',
  camera_trap: 'Camera trap',
  north: 'North',
  northEast: 'North-east',
  east: 'East',
  southEast: 'South-east',
  south: 'South',
  southWest: 'South-west',
  west: 'West',
  northWest: 'North-west',
  fresh: 'Fresh',
  day_old: 'About a day old',
  older: 'Older',
};

export const sightings = {
  lowTotalTitle: 'Is the total {{total}}?',
  lowTotalMessage:
    'The males, females, sub-adults and young add up to {{sum}}.',
  useSum: 'Save with a total of {{sum}}',
};

export const errors = {
  ageCountsExceedTotal:
    'Adults, sub-adults and young together are more than the total count.',
  sexCountsExceedTotal:
    'Males and females together are more than the total count.',
};

import { formatCoordinates } from './formatCoordinates';

it.each([
  [21.1243, 70.8242, 'decimalDegrees', '21.124300, 70.824200'],
  [21.1243, 70.8242, 'decimalMinutes', "N21°07.4580' E70°49.4520'"],
  [21.1243, 70.8242, 'minutesSeconds', '21°07\'27.48"N 70°49\'27.12"E'],
  [-1e-9, -62.5, 'decimalDegrees', '0.000000, -62.500000'],
  [21.9999999, -0.5, 'decimalMinutes', "N22°00.0000' W0°30.0000'"],
  [-21.9999999, 70.1666666, 'minutesSeconds', '22°00\'00.00"S 70°10\'00.00"E'],
])('formats %d, %d as %s', (lat, lng, format, expectedText) => {
  expect(formatCoordinates({ lat, lng }, format)).toBe(expectedText);
});

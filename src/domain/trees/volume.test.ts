import { createVolumeCalculator, formatVolume } from './volume';

function buildTable(species, rows) {
  const classes = rows.map(([minGirthCm, maxGirthCm, volumeM3]) => ({
    minGirthCm,
    maxGirthCm,
    volumeM3,
  }));
  return { species, source: 'Working plan', classes };
}

// The expected values are π × (diameter / 2)² × height × form factor, calculated outside the app.
it.each([
  [100, 10, 0.42, 0.334],
  [314, 20, 0.42, 6.591],
  [45.5, 6.5, 0.42, 0.045],
  [2000, 100, 0.42, 1336.902],
  [120, 14, 0.55, 0.882],
])(
  'estimates %p cm by %p m with factor %p as %p m³',
  (girthCm, heightM, formFactor, volumeM3) => {
    const calculateVolume = createVolumeCalculator({ tables: [], formFactor });
    expect(calculateVolume({ species: 'Teak', girthCm, heightM })).toEqual({
      volumeM3,
      table: null,
    });
  },
);

it.each([
  ['Teak', 30.9, null],
  ['Teak', 31, 0.05],
  ['સાગ', 45, 0.05],
  ['teak', 45.5, 0.12],
  ['Teak', 46, 0.12],
  ['Teak', 60.5, null],
  ['Teak', 91, 0.6],
  ['Teak', 900, 0.6],
  ['Neem', 60, 0.1],
  ['Neem', 60.1, 0.3],
  ['Neem', 90.1, null],
  ['Khair', 50, null],
])(
  'reads %s of %p cm from the table as %p',
  (species, girthCm, expectedVolume) => {
    const tables = [
      buildTable('Teak', [
        [31, 45, 0.05],
        [46, 60, 0.12],
        [91, null, 0.6],
      ]),
      buildTable('લીમડો', [
        [30, 60, 0.1],
        [60, 90, 0.3],
      ]),
    ];
    const calculateVolume = createVolumeCalculator({
      tables,
      formFactor: 0.42,
    });
    const { table, volumeM3 } = calculateVolume({
      species,
      girthCm,
      heightM: 10,
    });
    expect(table && volumeM3).toBe(expectedVolume);
  },
);

it('prints three decimals, and more only where a table has them', () => {
  expect([2, 0.1 + 0.2, 0.0345].map(formatVolume)).toEqual([
    '2.000',
    '0.300',
    '0.0345',
  ]);
});

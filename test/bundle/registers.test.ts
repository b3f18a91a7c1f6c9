import { utils, write } from '@e965/xlsx';
import { PLATFORMS } from '../../scripts/native/commands';
import { openOperations } from './support/openOperations';

const ROWS = [
  ['તારીખ', 'પ્રજાતિ', 'ઘેરાવો (મી.)', 'ઊંચાઈ', 'હાલત'],
  ['૭ જાન્યુઆરી ૨૦૨૬', 'સાગ', 1.2, 15, 'સૂકું'],
];

function writeRegister(bookType, rows) {
  const workbook = utils.book_new(utils.aoa_to_sheet(rows));
  return [...write(workbook, { type: 'buffer', bookType })];
}

describe.each(PLATFORMS)('in the %s bundle', platform => {
  it.each(['csv', 'xlsx', 'biff8'])(
    'reads a Gujarati register from %s',
    async bookType => {
      const { runOperation } = await openOperations(platform);
      const bytes = writeRegister(bookType, ROWS);
      expect(await runOperation('parseTreeRegister', bytes)).toMatchObject({
        value: {
          records: [
            {
              observedAt: '2026-01-07',
              species: 'સાગ',
              girthCm: 120,
              condition: 'dead',
            },
          ],
        },
      });
    },
  );

  it.each(['csv', 'xlsx'])('reads a long row from %s', async bookType => {
    const { runOperation } = await openOperations(platform);
    const notes = 'કૂવા પાસે,'.repeat(1000);
    const bytes = writeRegister(bookType, [
      [...ROWS[0], 'નોંધ'],
      [...ROWS[1], notes],
    ]);
    expect(await runOperation('parseTreeRegister', bytes)).toMatchObject({
      value: { records: [{ notes }] },
    });
  });
});

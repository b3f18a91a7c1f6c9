import { utils, write } from '@e965/xlsx';
import { PLATFORMS } from '../../scripts/native/commands';
import { openOperations } from './support/openOperations';

const ROWS = [
  ['તારીખ', 'પ્રજાતિ', 'ઘેરાવો (મી.)', 'ઊંચાઈ', 'હાલત'],
  ['૭ જાન્યુઆરી ૨૦૨૬', 'સાગ', 1.2, 15, 'સૂકું'],
];

describe.each(PLATFORMS)('in the %s bundle', platform => {
  it.each(['csv', 'xlsx', 'biff8'])(
    'reads a Gujarati register from %s',
    async bookType => {
      const { runOperation } = await openOperations(platform);
      const bytes = write(utils.book_new(utils.aoa_to_sheet(ROWS)), {
        type: 'buffer',
        bookType,
      });
      expect(await runOperation('parseTreeRegister', [...bytes])).toMatchObject(
        {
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
        },
      );
    },
  );
});

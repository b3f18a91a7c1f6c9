import Papa from 'papaparse';
import { createStepRunner } from '../tasks/createStepRunner';
import { readCsv } from './readCsv';

const NOTE_UNIT = 'a,"\nb';

function createRows(firstText) {
  return Array.from({ length: 1200 }, (_, index) => [
    index === 0 ? firstText : String(index),
    NOTE_UNIT.repeat(index < 500 ? 30 : 90),
  ]);
}

// The first cell moves the end of each slice over every character of the escaped NOTE_UNIT.
it.each([1, 2, 3, 4, 5, 6])(
  'keeps quoted cells whole across slices when the first cell has %i characters',
  async length => {
    const rows = createRows('x'.repeat(length));
    const [sheet] = await createStepRunner()(readCsv(Papa.unparse(rows)));
    expect(sheet.rows.map(({ cells }) => cells)).toEqual(rows);
  },
);

it('names the row of an unclosed quote that is many slices from the end', async () => {
  const lines = 'Teak,120\n'.repeat(20_000);
  await expect(
    createStepRunner()(readCsv(`${lines}"${lines}`)),
  ).rejects.toMatchObject({
    code: 'registerQuotes',
    values: { rowNumber: 20_001 },
  });
});

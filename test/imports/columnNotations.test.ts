import { openTestServices } from '../support/openTestServices';
import { parseContent, previewContent } from './importFixtures';

it.each([
  [
    ['2:00,5:30', '8:00,11:00'],
    ['ambiguousClock', null],
  ],
  [
    ['૨:૦૦,૫:૩૦', '8 am,5 pm'],
    ['ambiguousClock', null],
  ],
  [
    ['2:00,5:30', '8:00,17:00'],
    [null, null],
  ],
  [['2:00 AM,સવારે 5:30'], [null]],
])('gives tours at %j the warnings %j', async (times, expectedCodes) => {
  const { newRows } = await previewContent(await openTestServices(), [
    'Date,Start time,End time,From,To,Mode,Purpose',
    ...times.map(
      (text, index) => `1${index}/01/2026,${text},Sasan,Talala,Foot,Patrol`,
    ),
  ]);
  expect(newRows.map(({ warningCode }) => warningCode)).toEqual(expectedCodes);
});

it.each([
  ['Girth (inches)', 101.6],
  ['Girth in inches', 101.6],
  ['ઘેરાવો (ઇંચમાં)', 101.6],
  ['Girth (cms)', 40],
  ['Girth in millimetres', 4],
])('reads 40 under %s as %d cm', async (heading, girthCm) => {
  expect(
    await parseContent('tree', [
      `Date,Species,${heading},Height (m),Condition`,
      '07/01/2026,Teak,40,12,Healthy',
    ]),
  ).toMatchObject({ records: [{ girthCm }] });
});

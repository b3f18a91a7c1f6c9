import { incrementTreeNumber } from './treeNumber';

it.each([
  ['9', '10'],
  ['A-009', 'A-010'],
  ['099', '100'],
  ['૧૨', '13'],
  ['12/7', '12/8'],
  ['7B', '8B'],
  ['12/2026', '13/2026'],
  ['૧૨/૨૦૨૬', '13/2026'],
  ['12/2026-27', '13/2026-27'],
  ['2026/12', '2026/13'],
  ['2026-12', '2026-13'],
  ['2026', '2027'],
  ['5/12026', '5/12027'],
  ['12345678901234567890', '12345678901234567891'],
  ['A', ''],
  ['', ''],
])('advances tree number "%s" to "%s"', (treeNumber, expectedNumber) => {
  expect(incrementTreeNumber(treeNumber)).toBe(expectedNumber);
});

it.each([
  ['12/26', '13/26', '14/26'],
  ['5/2009', '5/2010', '5/2011'],
  ['20/9', '21/1', '21/2'],
  ['12/2026', '12/2026', '13/2026'],
])(
  'continues "%s", "%s" with "%s"',
  (previousNumber, treeNumber, expectedNumber) => {
    expect(incrementTreeNumber(treeNumber, previousNumber)).toBe(
      expectedNumber,
    );
  },
);

import { incrementTreeNumber } from './treeNumber';

function buildTree(treeNumber, date = '2027-01-08', compartment = null) {
  return { treeNumber, compartment, observedAt: `${date}T09:00:00+05:30` };
}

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
  expect(incrementTreeNumber(buildTree(treeNumber))).toBe(expectedNumber);
});

it.each([
  ['12/26', '13/26', '14/26'],
  ['12/25', '12/26', '12/27'],
  ['5/2009', '5/2010', '5/2011'],
  ['20/9', '21/1', '21/2'],
  ['12/2026', '12/2026', '13/2026'],
])(
  'continues "%s", "%s" with "%s"',
  (previousNumber, treeNumber, expectedNumber) => {
    expect(incrementTreeNumber(buildTree(treeNumber), previousNumber)).toBe(
      expectedNumber,
    );
  },
);

it.each([
  ['12/26', '2026-02-10', null, '13/26'],
  ['૧૨/૨૬', '2026-11-10', '20', '13/26'],
  ['12/26', '2027-01-08', null, '13/26'],
  ['12/26-27', '2027-01-08', null, '13/26-27'],
  ['20/12/26', '2026-11-10', '20', '20/13/26'],
  ['26/26', '2026-11-10', null, '27/26'],
  ['12/26', '2027-04-01', null, '12/27'],
  ['12/26', '2026-11-10', '12', '12/27'],
  ['A/26', '2026-11-10', null, 'A/27'],
])(
  'follows "%s" of %s in compartment %s with "%s"',
  (treeNumber, date, compartment, expectedNumber) => {
    expect(incrementTreeNumber(buildTree(treeNumber, date, compartment))).toBe(
      expectedNumber,
    );
  },
);

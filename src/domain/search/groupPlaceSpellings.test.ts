import { groupPlaceSpellings } from './groupPlaceSpellings';

function groupNames(names) {
  const spellings = names.map((name, recordCount) => ({ name, recordCount }));
  return groupPlaceSpellings(spellings).map(group =>
    group.map(({ name }) => name),
  );
}

it('groups spellings across scripts and word breaks, the most used first', () => {
  expect(
    groupNames([
      'Taalala',
      'Savar Kundla',
      'Sasan',
      'Talala',
      'સાવરકુંડલા',
      'તાલાલા',
    ]),
  ).toEqual([
    ['તાલાલા', 'Talala', 'Taalala'],
    ['સાવરકુંડલા', 'Savar Kundla'],
  ]);
});

it.each([
  ['Gadhda', 'ગઢડા'],
  ['Siddhpur', 'સિધ્ધપુર'],
  ['Kachchh', 'કચ્છ'],
  ['Beat 12', 'બીટ ૧૨'],
])('offers to merge %j and %j', (...names) => {
  expect(groupNames(names)).toHaveLength(1);
});

it.each([
  ['Talala', 'Talaja'],
  ['Rampur', 'Rampura'],
  ['Ranpur', 'Rampur'],
  ['Beat 1', 'Beat 11'],
  ['Plot 1/12', 'Plot 11/2'],
  ['Sasan', ' sasan'],
  ['-', '?'],
])('offers no merge of %j and %j', (...names) => {
  expect(groupNames(names)).toEqual([]);
});

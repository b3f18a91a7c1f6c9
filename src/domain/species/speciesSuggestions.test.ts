import { searchSuggestions } from '../suggestions/searchSuggestions';
import { getSpeciesKey } from './speciesCatalog';
import {
  createSpeciesSuggestion,
  listSpeciesSuggestions,
} from './speciesSuggestions';

function searchNames(text, kind = 'tree', language = 'en') {
  return searchSuggestions(text, listSpeciesSuggestions(kind, language)).map(
    ({ value }) => value,
  );
}

it.each([
  'sag',
  'saag',
  'teak',
  'Tectona',
  'grandis',
  'સાગ',
  ' SAG ',
  'સા\u200Dગ',
])('ranks Teak first for "%s"', text => {
  expect(searchNames(text)[0]).toBe('Teak');
});

it.each([
  ['taek', 'tree', 'Teak'],
  ['teek', 'tree', 'Teak'],
  ['tek', 'tree', 'Teak'],
  ['tectonna', 'tree', 'Teak'],
  ['sagvan', 'tree', 'Teak'],
  ['શાગ', 'tree', 'Teak'],
  ['lepord', 'animal', 'Leopard'],
  ['loin', 'animal', 'Asiatic lion'],
  ['દિપડો', 'animal', 'Leopard'],
  ['સીંહ', 'animal', 'Asiatic lion'],
])('finds the mistyped name %s', (text, kind, expectedName) => {
  expect(searchNames(text, kind)).toContain(expectedName);
});

it('names a match in the language of the user', () => {
  expect(searchNames('teak', 'tree', 'gu')[0]).toBe('સાગ');
});

it('offers nothing for blank, unrelated or very long text', () => {
  expect(
    [' ', 'zzqq', '(*', 'sag '.repeat(3000)].flatMap(text => searchNames(text)),
  ).toEqual([]);
});

it('keeps a name that is only similar as it was typed', () => {
  expect(createSpeciesSuggestion('Teek', 'tree', 'gu')).toMatchObject({
    key: 'teek',
    value: 'Teek',
  });
});

it.each([
  ['tree', 'en'],
  ['tree', 'gu'],
  ['animal', 'en'],
  ['animal', 'gu'],
])(
  'enters a name that identifies the chosen %s in language %s',
  (kind, language) => {
    const ambiguousSuggestions = listSpeciesSuggestions(kind, language).filter(
      ({ key, value }) => getSpeciesKey(value, kind) !== key,
    );
    expect(ambiguousSuggestions).toEqual([]);
  },
);

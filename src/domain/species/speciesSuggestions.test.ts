import { searchSuggestions } from '../suggestions/searchSuggestions';
import { getSpeciesKey } from './speciesCatalog';
import {
  createSpeciesSuggestion,
  listInitialSuggestions,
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

it.each([
  ['nim', 'tree', 'Neem'],
  ['leemdo', 'tree', 'Neem'],
  ['ટીક', 'tree', 'Teak'],
  ['lion', 'animal', 'Asiatic lion'],
  ['peac', 'animal', 'Indian peafowl'],
  ['gidh', 'animal', 'Vulture'],
  ['ગીધ', 'animal', 'Vulture'],
])('ranks the species meant by "%s" first', (text, kind, expectedName) => {
  expect(searchNames(text, kind)[0]).toBe(expectedName);
});

it('completes a name in the other script only when none matches in the typed script', () => {
  expect(searchNames('લીમ')).toEqual(['Neem', 'Persian lilac']);
  expect(searchNames('લીમોન')).toContain('Wood apple');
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

it.each([
  ['tree', 'tree', ['Teak', 'Neem', 'Babul']],
  ['animal', 'animal', ['Asiatic lion', 'Leopard', 'Spotted deer']],
  ['predator', 'animal', ['Asiatic lion', 'Leopard', 'Indian wolf']],
])(
  'starts a %s field with eight species that have Gujarati names',
  (category, kind, expectedNames) => {
    const listNames = language =>
      listInitialSuggestions(category, kind, language).map(
        ({ value }) => value,
      );
    expect(listNames('en').slice(0, 3)).toEqual(expectedNames);
    expect(listNames('gu')).toEqual(
      Array(8).fill(expect.not.stringMatching(/[a-z]/)),
    );
  },
);

import { searchSuggestions } from './searchSuggestions';
import { createTextSuggestion } from './suggestion';

const CANDIDATES = [
  'Talaja',
  'તાલાલા',
  'Gir West',
  'ગીર પૂર્વ',
  'મહેસાણા',
  'બીટ ૧૨',
  'બીટ ૧૩',
].map(createTextSuggestion);

it.each([
  ['ta', ['Talaja']],
  ['pu', ['ગીર પૂર્વ']],
  ['tal', ['Talaja', 'તાલાલા']],
  ['Talala', ['તાલાલા']],
  ['gir w', ['Gir West']],
  ['Mehsana', ['મહેસાણા']],
  ['beat 12', ['બીટ ૧૨']],
])('offers the spellings already used for "%s"', (text, expectedValues) => {
  expect(searchSuggestions(text, CANDIDATES).map(({ value }) => value)).toEqual(
    expectedValues,
  );
});

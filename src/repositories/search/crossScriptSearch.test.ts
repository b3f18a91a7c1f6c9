// The place names are model-written pairs of a Latin and a Gujarati spelling.
import placeNames from '../../../test/fixtures/place-names.json';
import { openTestServices } from '../../../test/support/openTestServices';
import { saveTestRecord } from '../../../test/support/recordFixtures';
import { searchSuggestions } from '../../domain/suggestions/searchSuggestions';
import { createTextSuggestion } from '../../domain/suggestions/suggestion';
import { loadRecordPage } from '../records/recordListRepository';
import { listValuesWithPrefix } from './searchIndexRepository';

async function saveValues(type, fieldName, values) {
  const services = await openTestServices();
  for (const value of values) {
    await saveTestRecord(services, type, { [fieldName]: value });
  }
  const { database } = services;
  async function searchValues(searchText) {
    const items = await loadRecordPage(
      database,
      { type, searchText },
      { limit: 50 },
    );
    return items.map(({ record }) => record[fieldName]).sort();
  }
  return { database, searchValues };
}

const saveVillages = names => saveValues('livestockKill', 'village', names);

it.each([
  ['Latin', placeNames],
  ['Gujarati', placeNames.map(([latin, gujarati]) => [gujarati, latin])],
])(
  'finds and suggests each place from %s script, among at most five',
  async (_script, pairs) => {
    const savedNames = pairs.map(([, savedName]) => savedName);
    const candidates = savedNames.map(createTextSuggestion);
    const { searchValues } = await saveVillages(savedNames);
    for (const [typedName, savedName] of pairs) {
      const matches = await searchValues(typedName);
      expect(matches).toContain(savedName);
      expect(matches.length).toBeLessThanOrEqual(5);
      expect(searchSuggestions(typedName, candidates)[0].value).toBe(savedName);
    }
  },
);

it('finds a place in both scripts at once, and no other word of its own script', async () => {
  const { searchValues } = await saveVillages([
    'Talala',
    'તાલાલા',
    'Talaja',
    'વડ',
    'વાડ',
    'કમલેશ્વર ડેમ',
    'મ\u0ABE\u0AC7રબી',
    'મોરબી',
    'બીટ ૧૨',
    'બીટ ૧૩',
  ]);
  for (const [searchText, expectedNames] of [
    ['talala', ['Talala', 'તાલાલા']],
    ['તાલાલા', ['Talala', 'તાલાલા']],
    ['taalaala', ['Talala', 'તાલાલા']],
    ['વડ', ['વડ']],
    ['kamle', ['કમલેશ્વર ડેમ']],
    ['Kamleshwar dam', ['કમલેશ્વર ડેમ']],
    ['મોરબી', ['મ\u0ABE\u0AC7રબી', 'મોરબી']],
    ['beat 12', ['બીટ ૧૨']],
  ]) {
    expect(await searchValues(searchText)).toEqual(expectedNames);
  }
});

it('finds the intended word of a typo that sounds like another word', async () => {
  const { searchValues } = await saveVillages(['Dhari', 'Dadri', 'Darsali']);
  expect(await searchValues('dari')).toEqual(['Dadri', 'Dhari']);
});

it.each([
  ['પસ\u0ABE\u0AC7', 'પાસે'],
  ['ખ\u0ABF\u0ABEઈ', 'ખરાઈ'],
])(
  'finds the intended word of %s, whose typo joins two vowel signs',
  async (typo, name) => {
    const { searchValues } = await saveVillages([name, 'પસી', 'ખાઈ']);
    expect(await searchValues(typo)).toContain(name);
  },
);

it('finds a species by its everyday names, and by a name for several', async () => {
  const { searchValues } = await saveValues('sighting', 'species', [
    'Lion',
    'સિંહ',
    'Gidh',
    'ગીધ',
    'Egyptian vulture',
    'Cobra',
  ]);
  expect(await searchValues('સાવજ')).toEqual(['Lion', 'સિંહ']);
  expect(await searchValues('સાપ')).toEqual(['Cobra']);
  for (const searchText of ['gidh', 'ગીધ', 'vulture']) {
    expect(await searchValues(searchText)).toEqual([
      'Egyptian vulture',
      'Gidh',
      'ગીધ',
    ]);
  }
});

it('looks up an earlier value by its spelling in the other script', async () => {
  const { database } = await saveVillages(['તાલાલા ગીર', 'Sasan', 'તળાજા']);
  expect(await listValuesWithPrefix(database, 'village', 'Talala')).toEqual([
    'તાલાલા ગીર',
  ]);
  expect(await listValuesWithPrefix(database, 'village', 'સાસણ')).toEqual([
    'Sasan',
  ]);
});

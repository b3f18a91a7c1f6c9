import { randomUUID } from 'node:crypto';
import { PLATFORMS } from '../../scripts/native/commands';
import cases from '../fixtures/typed-input.json';
import { VALID_FIELDS } from '../support/recordFixtures';
import { openOperations } from './support/openOperations';

describe.each(PLATFORMS)('in the %s bundle', platform => {
  let runOperation;

  beforeEach(async () => {
    ({ runOperation } = await openOperations(platform));
  });

  it("has React Native's polyfills and none of Node's globals", async () => {
    for (const path of ['URL', 'Blob', 'AbortSignal', 'navigator.product']) {
      expect([path, await runOperation('hasGlobal', path)]).toEqual([
        path,
        true,
      ]);
    }
    for (const path of [
      'Buffer',
      'TextDecoder',
      'WebAssembly',
      'structuredClone',
      'Array.prototype.toSorted',
      'Intl.Segmenter',
      'URL.canParse',
      'AbortSignal.timeout',
      'Blob.prototype.arrayBuffer',
    ]) {
      expect([path, await runOperation('hasGlobal', path)]).toEqual([
        path,
        false,
      ]);
    }
  });

  it.each(['parseDecimal', 'parseInteger'])(
    '%s reads the listed inputs',
    async parserName => {
      for (const { input, expected } of cases[parserName]) {
        const { value = null } = await runOperation(parserName, input);
        expect([input, value]).toEqual([input, expected]);
      }
    },
  );

  it('reads the listed coordinates', async () => {
    for (const { input, expected } of cases.parseCoordinates) {
      const { value = null } = await runOperation('parseCoordinates', input);
      expect([input, value]).toEqual([
        input,
        expected && {
          lat: expect.closeTo(expected.lat, 5),
          lng: expect.closeTo(expected.lng, 5),
        },
      ]);
    }
  });

  it('selects plural forms and formats dates in both languages', async () => {
    const countTrees = (language, count) =>
      runOperation('translateKey', language, 'tally.count', { count });
    expect(await countTrees('gu', 1)).toBe('1 વૃક્ષ સચવાયું');
    expect(await countTrees('gu', 2)).toBe('2 વૃક્ષ સચવાયાં');
    expect(await countTrees('en', 2)).toBe('2 trees saved');
    const dateTime = '2026-03-10T00:05:00+05:30';
    expect(await runOperation('formatDateTime', dateTime, 'gu')).toBe(
      '10 માર્ચ 2026, 00:05',
    );
    expect(await runOperation('formatDateTime', dateTime, 'en')).toBe(
      '10 Mar 2026, 00:05',
    );
  });

  it('finds a saved record by a prefix, a misspelling and its name in the other language', async () => {
    for (const species of ['Leopard', 'Chital']) {
      await runOperation('runUseCase', 'saveRecord', {
        id: randomUUID(),
        type: 'sighting',
        fields: { ...VALID_FIELDS.sighting, species },
      });
    }
    for (const searchText of ['leo', 'leoperd', 'દીપડો']) {
      const records = await runOperation('runUseCase', 'listRecords', {
        type: 'sighting',
        searchText,
      });
      expect([searchText, records.map(({ species }) => species)]).toEqual([
        searchText,
        ['Leopard'],
      ]);
    }
  });

  it('finds a village by its name in the other script', async () => {
    for (const village of ['તાલાલા', 'Mendarda']) {
      await runOperation('runUseCase', 'saveRecord', {
        id: randomUUID(),
        type: 'livestockKill',
        fields: { ...VALID_FIELDS.livestockKill, village },
      });
    }
    const searchKills = searchText =>
      runOperation('runUseCase', 'listRecords', {
        type: 'livestockKill',
        searchText,
      });
    expect(await searchKills('Talala')).toMatchObject([{ village: 'તાલાલા' }]);
    expect(await searchKills('મેંદરડા')).toMatchObject([{ village: 'Mendarda' }]);
  });

  it('suggests a species for a misspelt name', async () => {
    const [suggestion] = await runOperation(
      'searchSpecies',
      'leoperd',
      'animal',
      'gu',
    );
    expect(suggestion.value).toContain('દીપડો');
  });
});

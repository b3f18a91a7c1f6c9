import { RECORD_TYPES } from '../../src/domain/records/record';
import { listMapOverlays } from '../../src/repositories/map/mapOverlayRepository';
import { loadAuthor } from '../../src/repositories/profile/profileRepository';
import { selectRecords } from '../../src/repositories/records/recordRepository';
import { createNodeAdapters } from '../../test/adapters/createNodeAdapters';
import {
  createRootDirectory,
  openTestServices,
} from '../../test/support/openTestServices';
import { createBeatText } from './beatText';
import { BEAT_TALLY_ID } from './generateBeatRecords';
import { loadBeatSample } from './loadBeatSample';

it('writes valid records of every type, with a diary entry for each day of two years', async () => {
  const rootDirectory = createRootDirectory();
  await loadBeatSample(createNodeAdapters(rootDirectory), 'gu');
  const { database } = await openTestServices(rootDirectory);
  const records = await selectRecords(database, '');
  expect(await database.execute('SELECT id FROM records')).toHaveLength(
    records.length,
  );
  expect(new Set(records.map(({ type }) => type))).toEqual(
    new Set(RECORD_TYPES),
  );
  const entries = records.filter(({ type }) => type === 'tourDiary');
  expect(new Set(entries.map(({ date }) => date)).size).toBe(entries.length);
  expect(entries.length).toBeGreaterThan(730);
  expect(entries.filter(({ track }) => track)).toHaveLength(4);
  expect(
    records.filter(({ tallyId }) => tallyId === BEAT_TALLY_ID),
  ).toHaveLength(24);
  expect(await listMapOverlays(database)).toHaveLength(1);
  expect((await loadAuthor(database)).profile.name).toBe(
    createBeatText('gu').name,
  );
});

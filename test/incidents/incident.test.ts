import { cpSync } from 'node:fs';
import { mergeFacts } from '../../src/domain/incidents/incident';
import { listMergeQuestions } from '../../src/domain/incidents/incidentForm';
import { listCaptionItems } from '../../src/domain/sharing/captionGroups';
import { createI18n } from '../../src/i18n/createI18n';
import {
  loadDraft,
  writeDraft,
} from '../../src/repositories/forms/draftRepository';
import { loadIncident } from '../../src/repositories/incidents/incidentRepository';
import { selectRecords } from '../../src/repositories/records/recordRepository';
import { applyRecordInputs } from '../../src/services/records/applyRecordInputs';
import { undoChange } from '../../src/services/storage/undo';
import { deleteIncident } from '../../src/usecases/incidents/deleteIncident';
import { updateRecord } from '../../src/usecases/records/saveRecord';
import { writeZipEntries } from '../backup/archiveFiles';
import { restoreTestArchive } from '../support/backupFixtures';
import { saveTestIncident, TEST_CLAIMS } from '../support/followUpFixtures';
import { listCurrentFileIds } from '../support/listCurrentFileIds';
import {
  createRootDirectory,
  openTestServices,
} from '../support/openTestServices';
import {
  addTestPhoto,
  buildTestDraft,
  TEST_DATE_TIME,
  TEST_LOCATION,
  VALID_FIELDS,
} from '../support/recordFixtures';

const context = {
  t: createI18n('en').t,
  language: 'en',
  girthUnit: 'cm',
  coordinateFormat: 'decimalDegrees',
};

let services;
beforeEach(async () => {
  services = await openTestServices();
});

const loadAttack = (incidentId = 'attack') =>
  loadIncident(services.database, incidentId);

it('gives every claim a fact that one of them gets, and no other field', async () => {
  await saveTestIncident(services);
  await updateRecord(services, {
    recordId: 'calf',
    fields: { village: 'Sasan', claimNumber: '7' },
  });
  expect((await loadAttack()).claims).toMatchObject([
    { id: 'goats', village: 'Sasan', claimNumber: null },
    { id: 'calf', village: 'Sasan', claimNumber: '7' },
  ]);
});

it('gives a new claim the facts and photos of its incident', async () => {
  const photos = [await addTestPhoto(services)];
  await saveTestIncident(services, { photos });
  const createInput = (id, incidentId, fields) => ({
    id,
    type: 'livestockKill',
    fields: { ...VALID_FIELDS.livestockKill, incidentId, ...fields },
    photos: [],
  });
  const records = await services.database.runTransaction(sql =>
    applyRecordInputs(sql, [
      createInput('a', 'attack', { village: 'Sasan' }),
      createInput('b', 'other', { village: 'Una' }),
      createInput('c', 'other', { verified: true }),
    ]),
  );
  expect(records).toMatchObject([
    { village: 'Talala', suspectedPredator: 'Leopard' },
    { village: 'Una', verified: false },
    { village: 'Una', verified: false },
  ]);
  expect((await loadAttack()).photos).toEqual(photos);
});

it('keeps the photos when the first claim is removed, and deletes and restores all claims together', async () => {
  const photos = [await addTestPhoto(services)];
  await saveTestIncident(services, { photos });
  const undoId = await deleteIncident(services, 'attack');
  expect(await loadAttack()).toBeNull();
  await undoChange(services, undoId);
  expect((await loadAttack()).claims).toHaveLength(2);
  await saveTestIncident(services, {
    photos,
    claims: TEST_CLAIMS.slice(1),
    removedIds: ['goats'],
  });
  expect(await loadAttack()).toMatchObject({
    claims: [{ id: 'calf' }],
    photos,
  });
  expect(await listCurrentFileIds(services)).toEqual([photos[0].id]);
});

it('puts a status change in the line of its claim in an unsaved edit', async () => {
  await saveTestIncident(services);
  const values = {
    claimLines: { ids: ['goats', 'calf'], removedIds: [] },
    number_2: '2',
  };
  await writeDraft(
    services.database,
    buildTestDraft('livestockKill', { recordId: 'goats', values }),
  );
  await updateRecord(services, {
    recordId: 'calf',
    fields: { compensationStatus: 'paid' },
  });
  expect((await loadDraft(services.database, 'goats')).values).toEqual({
    ...values,
    compensationStatus_2: 'paid',
  });
});

it('sends an incident as one item, without its witnesses and amounts', async () => {
  await saveTestIncident(services);
  await updateRecord(services, {
    recordId: 'calf',
    fields: { claimAmountInr: 20000, injuredCount: 1 },
  });
  const items = listCaptionItems((await loadAttack()).claims, context);
  expect(
    items.map(({ fields }) =>
      fields.map(({ label, text }) => `${label}: ${text}`),
    ),
  ).toEqual([
    [
      'Goat × 3: Owner 1 · Compensation: Not applied',
      'Calf × 1: Owner 2 · Compensation: Not applied · Number injured: 1',
      'Claim amount (₹): null',
      'Village: Talala',
      'Suspected predator: Leopard',
      'Location: null',
      'Witnesses: null',
    ],
  ]);
});

describe('kills of version 1', () => {
  it('are linked in a database, and keep the values that differ until the incident is edited', async () => {
    const rootDirectory = createRootDirectory();
    cpSync(`${__dirname}/../formats/version1/data`, `${rootDirectory}/data`, {
      recursive: true,
    });
    services = await openTestServices(rootDirectory);
    const smallestId = '39df828b-c00e-45a0-9503-b2f4aec26801';
    await updateRecord(services, {
      recordId: smallestId,
      fields: { compensationStatus: 'applied' },
    });
    const { claims } = await loadAttack(smallestId);
    expect(claims.map(({ verified }) => verified).sort()).toEqual([
      false,
      true,
    ]);
    expect(mergeFacts(claims)).toMatchObject({
      suspectedPredator: 'સિંહ',
      witnessNames: 'Witness 1',
      verified: false,
    });
    expect(listMergeQuestions(claims, context)[0].message).toMatch(
      /\nOwner 1 – Verified: Yes$/,
    );
  });

  it('are linked in an archive only when time, location and village are the same', async () => {
    const times = { createdAt: TEST_DATE_TIME, updatedAt: TEST_DATE_TIME };
    const kills = [
      { id: 'b' },
      { id: 'a', village: 'talala' },
      { id: 'c', village: 'Sasan' },
      { id: 'd', observedAt: '2026-03-10T09:31:00+05:30' },
      { id: 'e', location: { ...TEST_LOCATION, lat: 21.2 } },
    ].map(kill => ({ ...times, ...VALID_FIELDS.livestockKill, ...kill }));
    const manifest = {
      ...times,
      application: 'van-nondh',
      schemaVersion: 1,
      rowCounts: { livestockKills: kills.length },
    };
    await restoreTestArchive(
      services,
      writeZipEntries({
        'manifest.json': manifest,
        'data/livestockKills-0001.json': kills,
      }),
    );
    const records = await selectRecords(services.database, 'ORDER BY id');
    expect(records.map(({ incidentId }) => incidentId).join('')).toBe('aacde');
  });

  it('show copies of a photo once, and keep more than six through an edit', async () => {
    await saveTestIncident(services);
    for (const [id, contents] of [
      ['goats', 'abcde'],
      ['calf', 'abfg'],
    ]) {
      const photos = await Promise.all(
        [...contents].map(text => addTestPhoto(services, Buffer.from(text))),
      );
      await services.database.execute(
        "UPDATE records SET data = json_set(data, '$.photos', json(?)) WHERE id = ?",
        [JSON.stringify(photos), id],
      );
    }
    const { photos } = await loadAttack();
    expect(photos).toHaveLength(7);
    await saveTestIncident(services, { photos });
    expect(await listCurrentFileIds(services)).toHaveLength(7);
  });
});

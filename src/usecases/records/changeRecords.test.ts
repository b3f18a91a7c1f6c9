import { saveTestIncident } from '../../../test/support/followUpFixtures';
import { openTestServices } from '../../../test/support/openTestServices';
import {
  addTestPhoto,
  buildTestDraft,
  buildTestRecord,
  saveTestRecord,
} from '../../../test/support/recordFixtures';
import { convertRecordToValues } from '../../domain/forms/draft';
import { appendLine } from '../../domain/incidents/claimLines';
import { loadDraft } from '../../repositories/forms/draftRepository';
import { countMatchingRecords } from '../../repositories/records/recordListRepository';
import {
  loadValidRecord,
  writeRecords,
} from '../../repositories/records/recordRepository';
import { undoChange } from '../../services/storage/undo';
import { saveTallyHeading } from '../trees/changeTally';
import { changeRecords, deleteRecords } from './changeRecords';

let services;

beforeEach(async () => {
  services = await openTestServices();
});

const listRows = () =>
  services.database
    .execute(
      'SELECT id, data FROM records UNION ALL SELECT id, data FROM drafts ORDER BY 1, 2',
    )
    .then(rows => rows.map(({ data }) => JSON.parse(data)));
const loadRecord = async id =>
  (await loadValidRecord(services.database, id)).record;
const countTrees = filter =>
  countMatchingRecords(services.database, { type: 'tree', ...filter });

function changeCompartment(recordIds, value, controls) {
  const change = { name: 'compartment', value };
  return changeRecords(services, { type: 'tree', recordIds, change }, controls);
}

async function insertTrees(length) {
  const trees = Array.from({ length }, () => ({
    ...buildTestRecord('tree', { compartment: '47' }),
    photos: [],
  }));
  await services.database.runTransaction(sql => writeRecords(sql, trees));
  return trees.map(({ id }) => id);
}

function damageTree(id) {
  return services.database.execute(
    "UPDATE records SET data = json_set(data, '$.girthCm', 'x') WHERE id = ?",
    [id],
  );
}

/** The write is still pending when this returns. */
function scheduleEdit(record, inputs) {
  const values = { ...convertRecordToValues(record, 'cm'), ...inputs };
  const draft = buildTestDraft(record.type, { recordId: record.id, values });
  services.draftWriter.scheduleWrite(draft, console.error);
}

describe('changeRecords', () => {
  it('changes only the selected records, across batches, and Undo reverts all', async () => {
    const recordIds = await insertTrees(262);
    const expectedRows = await listRows();
    const result = await changeCompartment(recordIds.slice(2), ' 74 ');
    expect(result.changedCount).toBe(260);
    expect((await loadRecord(recordIds[261])).compartment).toBe('74');
    expect(await countTrees({ searchText: '74' })).toBe(260);
    expect(await countTrees({ compartment: '47' })).toBe(2);
    await undoChange(services, result.undoId);
    expect(await listRows()).toEqual(expectedRows);
  });

  it('changes nothing when it is cancelled after the first batch', async () => {
    const recordIds = await insertTrees(260);
    const controller = new AbortController();
    await expect(
      changeCompartment(recordIds, '74', {
        signal: controller.signal,
        onProgress: fraction => fraction > 0 && controller.abort(),
      }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(await countTrees({ compartment: '47' })).toBe(260);
  });

  it('counts a damaged record, ignores a missing one, and keeps photos', async () => {
    const [damagedId] = await insertTrees(1);
    await damageTree(damagedId);
    const photo = await addTestPhoto(services);
    const { id } = await saveTestRecord(services, 'tree', {}, [photo]);
    expect(
      await changeCompartment([damagedId, 'missing', id], '74'),
    ).toMatchObject({ changedCount: 1, damagedCount: 1 });
    expect((await loadValidRecord(services.database, id)).photos).toEqual([
      photo,
    ]);
    expect(await countTrees({})).toBe(2);
  });

  it('offers no Undo for an equal value, and refuses a blank one', async () => {
    const recordIds = await insertTrees(2);
    expect((await changeCompartment(recordIds, '47')).undoId).toBeNull();
    await expect(changeCompartment(recordIds, ' ')).rejects.toMatchObject({
      code: 'required',
    });
  });

  it('gives an unsaved edit the value, and Undo takes it back', async () => {
    const [id] = await insertTrees(1);
    scheduleEdit(await loadRecord(id), { notes: 'unsaved' });
    const loadValues = async () =>
      (await loadDraft(services.database, id)).values;
    const { undoId } = await changeCompartment([id], '74');
    expect(await loadValues()).toMatchObject({
      compartment: '74',
      notes: 'unsaved',
    });
    await undoChange(services, undoId);
    expect(await loadValues()).toMatchObject({
      compartment: '47',
      notes: 'unsaved',
    });
  });

  it('changes the village of the whole incident, and counts the unselected claim', async () => {
    await saveTestIncident(services);
    const result = await changeRecords(services, {
      type: 'livestockKill',
      recordIds: ['calf'],
      change: { name: 'village', value: 'Sasan' },
    });
    expect(result).toMatchObject({ changedCount: 2, linkedCount: 1 });
    expect((await loadRecord('goats')).village).toBe('Sasan');
  });
});

it("gives an unsaved edit the compartment of its tally's new heading", async () => {
  const tree = await saveTestRecord(services, 'tree', {
    tallyId: 'tally',
    compartment: '47',
  });
  scheduleEdit(tree, {});
  await saveTallyHeading(services, {
    heading: { id: 'tally', compartment: '74' },
    replacesCompartments: true,
  });
  expect((await loadDraft(services.database, tree.id)).values.compartment).toBe(
    '74',
  );
});

describe('deleteRecords', () => {
  it('deletes damaged records and drafts too, and Undo restores them', async () => {
    const recordIds = await insertTrees(3);
    await damageTree(recordIds[0]);
    scheduleEdit(await loadRecord(recordIds[1]), { notes: 'unsaved' });
    await services.draftWriter.flushWrites();
    const expectedRows = await listRows();
    const undoId = await deleteRecords(services, recordIds.slice(0, 2));
    expect(await listRows()).toMatchObject([{ id: recordIds[2] }]);
    await undoChange(services, undoId);
    expect(await listRows()).toEqual(expectedRows);
  });

  it('removes a deleted claim from the unsaved edit of its incident', async () => {
    await saveTestIncident(services);
    scheduleEdit(
      await loadRecord('goats'),
      appendLine({ ids: ['goats'], removedIds: [] }, await loadRecord('calf')),
    );
    await deleteRecords(services, ['calf']);
    const { values } = await loadDraft(services.database, 'goats');
    expect(values.claimLines.ids).toEqual(['goats']);
  });

  it('deletes an unsaved edit with its last claim, whose values would pass to another', async () => {
    await saveTestIncident(services);
    scheduleEdit(
      await loadRecord('goats'),
      appendLine({ ids: [], removedIds: ['goats'] }, await loadRecord('calf')),
    );
    await deleteRecords(services, ['calf']);
    expect(await listRows()).toMatchObject([{ id: 'goats', number: 3 }]);
  });
});

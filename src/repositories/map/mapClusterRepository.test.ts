import { generateRecords } from '../../../dev/sampleData/generateRecords';
import { insertSampleRecords } from '../../../dev/sampleData/insertSampleRecords';
import { openTestServices } from '../../../test/support/openTestServices';
import {
  buildTestRecord,
  TEST_DATE_TIME,
  TEST_LOCATION,
} from '../../../test/support/recordFixtures';
import { isInBounds } from '../../domain/map/bounds';
import { fitCamera, MAX_ZOOM, MIN_ZOOM } from '../../domain/map/camera';
import { ALL_RECORDS, getExpansionCamera } from '../../domain/map/clusters';
import { getViewportBounds } from '../../domain/map/viewport';
import { RECORD_TYPES } from '../../domain/records/record';
import { deleteRows } from '../../database/tables';
import { loadRecordClusters } from './mapClusterRepository';
import {
  listClusterRecordIds,
  loadClusterBounds,
  loadContentBounds,
} from './mapRecordRepository';

const size = { width: 540, height: 1080 };
const createViewport = (zoom, center = TEST_LOCATION) => ({
  ...size,
  center,
  zoom,
});
const moveRecord = (record, lat, lng) => ({
  ...record,
  location: { ...TEST_LOCATION, lat, lng },
});
const buildTree = (lat, lng) => moveRecord(buildTestRecord('tree'), lat, lng);

async function openWithRecords(records) {
  const services = await openTestServices();
  await insertSampleRecords(services, records);
  return services;
}

it.each([[RECORD_TYPES], [['sighting', 'rescue']]])(
  'puts each visible record of %j in one of at most 200 clusters',
  async types => {
    const records = generateRecords(5000, 1, new Date(TEST_DATE_TIME));
    const { database } = await openWithRecords(records);
    const matchingRecords = records.filter(({ type }) => types.includes(type));
    for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom += 0.5) {
      const viewport = createViewport(zoom, matchingRecords[0].location);
      const clusters = await loadRecordClusters(database, viewport, {
        recordTypes: types,
      });
      expect(clusters.length).toBeLessThanOrEqual(200);
      const actualIds = [];
      for (const cluster of clusters) {
        const ids = await listClusterRecordIds(database, cluster, {
          limit: 5000,
          offset: 0,
        });
        expect(cluster).toMatchObject({
          recordCount: ids.length,
          recordId: ids.length === 1 ? ids[0] : null,
        });
        expect(types).toEqual(expect.arrayContaining(cluster.recordTypes));
        actualIds.push(...ids);
      }
      const uniqueIds = new Set(actualIds);
      const bounds = getViewportBounds(viewport);
      expect(uniqueIds.size).toBe(actualIds.length);
      expect(
        matchingRecords.filter(
          ({ id, location }) =>
            isInBounds(location, bounds) && !uniqueIds.has(id),
        ),
      ).toEqual([]);
    }
  },
);

it('follows a moved, cleared, added and deleted location', async () => {
  const tree = buildTestRecord('tree');
  const sighting = buildTestRecord('sighting');
  const locatedDiary = buildTestRecord('tourDiary', {
    location: TEST_LOCATION,
  });
  const unlocatedDiary = buildTestRecord('tourDiary');
  const services = await openWithRecords([
    tree,
    sighting,
    locatedDiary,
    unlocatedDiary,
  ]);
  const { database } = services;
  await insertSampleRecords(services, [
    moveRecord(tree, 21.3, 70.9),
    { ...locatedDiary, location: null },
    moveRecord(unlocatedDiary, 20.9, 70.7),
  ]);
  await deleteRows(database, 'records', [sighting.id]);
  expect(
    await loadRecordClusters(database, createViewport(9), ALL_RECORDS),
  ).toMatchObject([
    { recordId: unlocatedDiary.id, coordinates: { lat: 20.9, lng: 70.7 } },
    { recordId: tree.id, coordinates: { lat: 21.3, lng: 70.9 } },
  ]);
  await database.execute('DELETE FROM records');
  expect(await database.execute('SELECT * FROM map_cells')).toEqual([]);
  expect(await loadContentBounds(database)).toBeNull();
});

it('finds a record in the southern and western hemispheres', async () => {
  const tree = buildTree(-3.4653, -62.2159);
  const { database } = await openWithRecords([tree]);
  for (const zoom of [5, 19]) {
    expect(
      await loadRecordClusters(database, createViewport(zoom, tree.location), {
        recordTypes: ['tree'],
      }),
    ).toMatchObject([{ recordId: tree.id }]);
  }
});

it('zooms into a cluster until its records separate', async () => {
  const { database } = await openWithRecords([
    buildTree(21.1243, 70.8242),
    buildTree(21.1244, 70.8242),
    buildTree(21.2, 70.9),
  ]);
  const viewport = {
    ...size,
    ...fitCamera(await loadContentBounds(database), size),
  };
  const [cluster] = await loadRecordClusters(database, viewport, ALL_RECORDS);
  expect(cluster.recordCount).toBe(2);
  const camera = getExpansionCamera(
    await loadClusterBounds(database, cluster),
    viewport,
  );
  expect(
    await loadRecordClusters(database, { ...size, ...camera }, ALL_RECORDS),
  ).toMatchObject([{ recordCount: 1 }, { recordCount: 1 }]);
});

it('lists records at one spot in pages, newest first', async () => {
  const records = ['11', '13', '12'].map(day =>
    buildTestRecord('tree', { observedAt: `2026-03-${day}T09:30:00+05:30` }),
  );
  const { database } = await openWithRecords(records);
  const [cluster] = await loadRecordClusters(
    database,
    createViewport(8),
    ALL_RECORDS,
  );
  expect(
    getExpansionCamera(
      await loadClusterBounds(database, cluster),
      createViewport(8),
    ),
  ).toBeNull();
  expect(
    await listClusterRecordIds(database, cluster, { limit: 2, offset: 0 }),
  ).toEqual([records[1].id, records[2].id]);
  expect(
    await listClusterRecordIds(database, cluster, { limit: 2, offset: 2 }),
  ).toEqual([records[0].id]);
});

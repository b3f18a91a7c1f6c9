import { generateRecords } from '../../../dev/sampleData/generateRecords';
import { insertSampleRecords } from '../../../dev/sampleData/insertSampleRecords';
import { openTestServices } from '../../../test/support/openTestServices';
import {
  buildTestRecord,
  TEST_DATE_TIME,
  TEST_LOCATION,
} from '../../../test/support/recordFixtures';
import { isInBounds } from '../../domain/map/bounds';
import { getViewportBounds } from '../../domain/map/viewport';
import { getRecordDateTime, RECORD_TYPES } from '../../domain/records/record';
import { loadRecordClusters } from './mapClusterRepository';
import { listClusterRecordIds, loadContentBounds } from './mapRecordRepository';

const createViewport = (zoom, center = TEST_LOCATION) => ({
  width: 540,
  height: 1080,
  center,
  zoom,
});
const releaseLocation = { ...TEST_LOCATION, lat: TEST_LOCATION.lat + 0.02 };
const rescue = buildTestRecord('rescue', {
  rescuedAt: '2026-02-27T09:00:00+05:30',
  action: 'treated_released',
  releasedAt: '2026-03-02T09:00:00+05:30',
  releaseLocation,
});
const describePin = ({ lat, lng }, isRelease) => ({
  recordId: rescue.id,
  recordCount: 1,
  isRelease,
  coordinates: { lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6) },
});
const rescuePin = describePin(TEST_LOCATION, false);
const releasePin = describePin(releaseLocation, true);
const february = { startDate: '2026-02-01', endDate: '2026-02-27' };
const march = { startDate: '2026-03-02', endDate: '2026-03-31' };

it('gives a release its own pin, dated by the release', async () => {
  const services = await openTestServices();
  const loadPins = (zoom, dateRange, recordTypes = RECORD_TYPES) =>
    loadRecordClusters(services.database, createViewport(zoom), {
      recordTypes,
      dateRange,
    });
  await insertSampleRecords(services, [rescue]);
  expect(await loadPins(13)).toMatchObject([rescuePin, releasePin]);
  expect(await loadPins(7)).toMatchObject([rescuePin]);
  expect(await loadPins(13, february)).toMatchObject([rescuePin]);
  expect(await loadPins(7, march)).toMatchObject([releasePin]);
  expect(await loadPins(13, undefined, ['tree'])).toEqual([]);
  expect(await loadContentBounds(services.database)).toMatchObject({
    south: TEST_LOCATION.lat,
    north: releaseLocation.lat,
  });
  await insertSampleRecords(services, [{ ...rescue, releaseLocation: null }]);
  expect(await loadPins(13)).toMatchObject([rescuePin]);
});

it.each([
  undefined,
  { startDate: '2025-12-01', endDate: '2026-02-15' },
  { startDate: '0001-01-01', endDate: '2026-02-15' },
  { startDate: '2025-12-01', endDate: '9999-12-31' },
  { startDate: '0001-01-01', endDate: '9999-12-31' },
])(
  'lists what each marker counts, and omits no point of the period %j',
  async dateRange => {
    const records = generateRecords(600, 2, new Date(TEST_DATE_TIME)).map(
      (record, index) =>
        record.type === 'rescue'
          ? {
              ...record,
              releasedAt: null,
              releaseLocation: {
                ...record.location,
                lng: record.location.lng + (index % 7) ** 3 / 1000,
              },
            }
          : record,
    );
    const services = await openTestServices();
    const { database } = services;
    await insertSampleRecords(services, records);
    const expectedRecords = records.filter(record => {
      const date = getRecordDateTime(record).slice(0, 10);
      return (
        !dateRange || (date >= dateRange.startDate && date <= dateRange.endDate)
      );
    });
    const center = expectedRecords.find(
      ({ type }) => type === 'rescue',
    ).releaseLocation;
    for (let zoom = 5; zoom <= 18; zoom++) {
      const viewport = createViewport(zoom, center);
      const actualIds = [];
      for (const cluster of await loadRecordClusters(database, viewport, {
        recordTypes: RECORD_TYPES,
        dateRange,
      })) {
        const ids = await listClusterRecordIds(database, cluster, {
          limit: 600,
          offset: 0,
        });
        expect(cluster).toMatchObject({
          recordCount: ids.length,
          recordId: ids.length === 1 ? ids[0] : null,
        });
        actualIds.push(...ids);
      }
      const visibleIds = expectedRecords
        .filter(record =>
          [record.location, record.releaseLocation].some(
            point => point && isInBounds(point, getViewportBounds(viewport)),
          ),
        )
        .map(({ id }) => id);
      expect(visibleIds.filter(id => !actualIds.includes(id))).toEqual([]);
      expect(
        actualIds.filter(
          id => !expectedRecords.some(record => record.id === id),
        ),
      ).toEqual([]);
    }
  },
);

import { RECORD_TABLES } from '../../src/domain/backup/archiveLayout';
import { loadValidRecord } from '../../src/repositories/records/recordRepository';
import { writeZipEntries } from '../backup/archiveFiles';
import {
  createTestArchive,
  restoreTestArchive,
} from '../support/backupFixtures';
import { openTestServices } from '../support/openTestServices';
import { TEST_DATE_TIME, VALID_FIELDS } from '../support/recordFixtures';
import { generateTestReport } from '../support/reportFixtures';

const location = { lat: -90, lng: 180, accuracyM: 0, source: 'manual' };

/** Improbable values that version 1 saved. A rule against one belongs in the form, not in the schema. */
const RELEASED_VALUES = [
  [
    'tree',
    {
      location,
      species: ' ',
      girthCm: 2000,
      heightM: 0.1,
      crownDiameterM: 500,
    },
  ],
  ['tree', { girthCm: 1, heightM: 100, notes: 'ક'.repeat(10_000) }],
  [
    'tourDiary',
    {
      startTime: '00:00',
      endTime: '23:59',
      endsNextDay: true,
      distanceKm: 10_000,
    },
  ],
  ['tourDiary', { startTime: '18:00', endTime: '18:00', isLeave: true }],
  [
    'sighting',
    { location, count: 10_000, adults: 0, young: 0, maleCount: 10_000 },
  ],
  [
    'livestockKill',
    {
      location,
      number: 10_000,
      compensationStatus: 'paid',
      claimAmountInr: 0.5,
    },
  ],
  [
    'rescue',
    { action: 'died', status: 'died', releasedAt: '2026-03-11T09:30:00Z' },
  ],
  [
    'rescue',
    {
      action: 'treated_released',
      status: 'released',
      releasedAt: TEST_DATE_TIME,
      shiftedAt: '2100-01-01T00:00:00Z',
    },
  ],
];

it.each(RELEASED_VALUES)(
  'opens, prints, backs up and restores the %s of case %#',
  async (type, values) => {
    const times = {
      createdAt: TEST_DATE_TIME,
      updatedAt: '1970-01-01T00:00:00Z',
    };
    const [source, target] = [
      await openTestServices(),
      await openTestServices(),
    ];
    const version1Path = writeZipEntries({
      'manifest.json': {
        ...times,
        application: 'van-nondh',
        schemaVersion: 1,
        rowCounts: { profiles: 1, [RECORD_TABLES[type]]: 1 },
      },
      'data/profiles-0001.json': [require('./version1/expected.json').profile],
      [`data/${RECORD_TABLES[type]}-0001.json`]: [
        { id: 'record', ...times, ...VALID_FIELDS[type], ...values },
      ],
    });
    await restoreTestArchive(source, version1Path);
    await restoreTestArchive(target, await createTestArchive(source));

    expect(await loadValidRecord(target.database, 'record')).toMatchObject({
      record: values,
    });
    expect(await generateTestReport(target, { type })).toMatchObject({
      damagedRecordCount: 0,
    });
  },
);

import { cpSync } from 'node:fs';
import { simulateRoute } from '../../dev/patrol/simulateRoute';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { PLATFORMS } from '../../scripts/native/commands';
import { MIGRATIONS } from '../../src/database/migrations';
import { DATABASE_NAME } from '../../src/database/openDatabase';
import { calculateTrackDistanceM } from '../../src/domain/patrol/trackFilter';
import { RECORD_TYPES } from '../../src/domain/records/record';
import { UNCOMPILED_PARSE_COUNT } from '../../src/domain/schemas';
import { isDamaged } from '../../src/domain/storage/storedRecord';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import version1Data from '../formats/version1/expected.json';
import { readUserData } from '../support/backupFixtures';
import {
  createRootDirectory,
  openTestServices,
} from '../support/openTestServices';
import { buildTestRecord } from '../support/recordFixtures';
import { openOperations } from './support/openOperations';

async function openVersion1Database() {
  const rootDirectory = createRootDirectory();
  cpSync('test/formats/version1/data', `${rootDirectory}/data`, {
    recursive: true,
  });
  const adapters = createNodeAdapters(rootDirectory);
  const connection = await adapters.sql.openConnection(DATABASE_NAME);
  return { rootDirectory, adapters, connection };
}

describe.each(PLATFORMS)('in the %s bundle', platform => {
  it('migrates the database of version 1', async () => {
    const { services, runOperation } = await openOperations(
      platform,
      openVersion1Database,
    );
    const { rootDirectory, adapters, connection } = services;
    expect(
      await runOperation('runUseCase', 'listRecords', {
        type: 'tree',
        searchText: 'holow',
      }),
    ).toHaveLength(1);
    expect(await connection.execute('PRAGMA user_version', [])).toEqual([
      { user_version: MIGRATIONS.length },
    ]);
    const { records, drafts, profile, overlays } = version1Data;
    expect(
      await readUserData(await openTestServices(rootDirectory, adapters)),
    ).toMatchObject({ records, drafts, profile, overlays });
  });

  it('reads valid and damaged rows through compiled schemas', async () => {
    const { services, runOperation } = await openOperations(platform);
    const rowCount = UNCOMPILED_PARSE_COUNT + 5;
    for (const type of RECORD_TYPES) {
      const listRecords = () =>
        runOperation('runUseCase', 'listRecords', { type });
      const records = Array.from({ length: rowCount }, () =>
        buildTestRecord(type),
      );
      await insertSampleRecords(services, records);
      const lastRecord = (await listRecords())[rowCount - 1];
      expect(lastRecord).toEqual(
        records.find(({ id }) => id === lastRecord.id),
      );

      await services.database.execute(
        "UPDATE records SET data = json_set(data, '$.location', 7) WHERE id = ?",
        [lastRecord.id],
      );
      expect((await listRecords()).filter(isDamaged)).toMatchObject([
        { id: lastRecord.id },
      ]);
    }
  });

  it('measures the same track distance as Node', async () => {
    const { runOperation } = await openOperations(platform);
    const { readings, distanceM } = simulateRoute({
      seed: 11,
      legs: [{ travel: 'foot', durationS: 1800 }],
    });
    const measuredDistanceM = await runOperation(
      'calculateTrackDistanceM',
      readings,
    );
    expect(measuredDistanceM).toBe(calculateTrackDistanceM(readings));
    expect(measuredDistanceM / distanceM).toBeCloseTo(1, 1);
  });
});

import { cpSync, readdirSync } from 'node:fs';
import { countMatchingRecords } from '../../src/repositories/recordListRepository';
import { saveRecord } from '../../src/usecases/saveRecord';
import { readUserData, restoreTestArchive } from '../support/backupFixtures';
import {
  createRootDirectory,
  openTestServices,
} from '../support/openTestServices';

describe.each(readdirSync(__dirname).filter(name => /^version\d+$/.test(name)))(
  '%s',
  directoryName => {
    const fixtureDirectory = `${__dirname}/${directoryName}`;
    const { preferences, ...expectedData } = require(
      `${fixtureDirectory}/expected.json`,
    );

    async function expectUsableData(services) {
      await services.sweepStorage();
      expect(await readUserData(services)).toMatchObject(expectedData);
      expect(
        await countMatchingRecords(services.database, {
          type: 'tree',
          searchText: 'holow',
        }),
      ).toBe(1);
      for (const record of expectedData.records) {
        const savedRecord = await saveRecord(services, {
          id: record.id,
          type: record.type,
          fields: {},
        });
        expect(savedRecord).toMatchObject({
          ...record,
          updatedAt: savedRecord.updatedAt,
        });
      }
    }

    it('opens its database with every record and photo', async () => {
      const rootDirectory = createRootDirectory();
      cpSync(`${fixtureDirectory}/data`, `${rootDirectory}/data`, {
        recursive: true,
      });
      await expectUsableData(await openTestServices(rootDirectory));
    });

    it('restores its archive with every record and photo', async () => {
      const services = await openTestServices();
      await restoreTestArchive(services, `${fixtureDirectory}/backup.zip`);
      await expectUsableData(services);
      expect(await readUserData(services)).toMatchObject({ preferences });
    });
  },
);

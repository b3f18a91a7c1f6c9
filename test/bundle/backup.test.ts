import { writeFileSync } from 'node:fs';
import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { PLATFORMS } from '../../scripts/native/commands';
import { setUpFakeDrive } from '../backup/setUpFakeDrive';
import { populateUserData, readUserData } from '../support/backupFixtures';
import { openTestServices } from '../support/openTestServices';
import { saveTestRecord } from '../support/recordFixtures';
import { MARCH_2026 } from '../support/reportFixtures';
import { listStaffRecords } from '../support/staffFixtures';
import { openOperations } from './support/openOperations';

/** Three such photos span several upload chunks. */
const PHOTO_SIZE_BYTES = 200_000;

const drive = setUpFakeDrive();

describe.each(PLATFORMS)('in the %s bundle', platform => {
  let source;
  let target;

  beforeEach(async () => {
    source = await openOperations(platform);
    target = await openOperations(platform);
    await populateUserData(source.services, PHOTO_SIZE_BYTES);
  });

  async function expectRestoredData() {
    const { rootDirectory, adapters } = target.services;
    const restoredData = await readUserData(
      await openTestServices(rootDirectory, adapters),
    );
    expect(restoredData.records).toHaveLength(5);
    expect(restoredData).toEqual(await readUserData(source.services));
  }

  async function transferBackupFile() {
    await source.runOperation('runUseCase', 'backUpToFile');
    const archivePath = `${target.services.rootDirectory}/backup.zip`;
    writeFileSync(
      archivePath,
      source.services.adapters.documents.savedFiles[0].content,
    );
    target.services.adapters.documents.pickedPaths = [archivePath];
    await target.runOperation('runUseCase', 'restoreFromFile');
  }

  it('moves all data to another install through a file', async () => {
    await transferBackupFile();
    await expectRestoredData();
  });

  it("merges a backup with the other install's record", async () => {
    const listRecords = ({ runOperation }) =>
      runOperation('runUseCase', 'listRecords', {});
    await saveTestRecord(target.services, 'tree', { species: 'ખાખરો' });
    const expectedRecords = [
      ...(await listRecords(source)),
      ...(await listRecords(target)),
    ];
    await transferBackupFile();
    const mergedRecords = await listRecords(target);
    expect(mergedRecords).toHaveLength(6);
    expect(mergedRecords).toEqual(expect.arrayContaining(expectedRecords));
  });

  it("files a staff file's records under their author", async () => {
    await source.runOperation('runUseCase', 'sendStaffFile', {
      dateRange: MARCH_2026,
      delivery: 'share',
      omitsCoordinates: false,
    });
    const [{ path }] = source.services.adapters.documents.sharedFiles;
    expect(
      await target.runOperation('runUseCase', 'receiveStaffFile', path),
    ).toMatchObject({ senderName: SAMPLE_PROFILE.name, counts: { added: 5 } });
    expect(await listStaffRecords(target.services)).toContainEqual(
      expect.objectContaining({ notes: 'સાગ "ક્ષેત્ર"\n🌳' }),
    );
  });

  it('moves all data through Drive, and resumes after a broken chunk', async () => {
    for (const { services } of [source, target]) {
      drive.server.connectAdapters(services.adapters, drive.account);
    }
    const { http } = source.services.adapters;
    const { sendRequest } = http;
    let chunkCount = 0;
    http.sendRequest = request =>
      request.method === 'PUT' && ++chunkCount === 2
        ? Promise.reject(new Error('ECONNRESET'))
        : sendRequest(request);

    await source.runOperation('runUseCase', 'backUpToDrive');
    expect(chunkCount).toBeGreaterThan(3);
    await target.runOperation('runUseCase', 'restoreFromDrive');
    await expectRestoredData();
  });
});

import { writeFileSync } from 'node:fs';
import { PLATFORMS } from '../../scripts/native/commands';
import { setUpFakeDrive } from '../backup/setUpFakeDrive';
import { populateUserData, readUserData } from '../support/backupFixtures';
import { openTestServices } from '../support/openTestServices';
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

  it('moves all data to another install through a file', async () => {
    await source.runOperation('runUseCase', 'backUpToFile');
    const archivePath = `${target.services.rootDirectory}/backup.zip`;
    writeFileSync(
      archivePath,
      source.services.adapters.documents.savedFiles[0].content,
    );
    target.services.adapters.documents.pickedPaths = [archivePath];
    await target.runOperation('runUseCase', 'restoreFromFile');
    await expectRestoredData();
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

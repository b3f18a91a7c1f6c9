import { renameSync, rmSync, truncateSync } from 'node:fs';
import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { saveProfile } from '../../src/usecases/profile/saveProfile';
import {
  createRootDirectory,
  openTestServices,
} from '../support/openTestServices';
import {
  addTestPhoto,
  saveTestRecord,
  TEST_LOCATION,
} from '../support/recordFixtures';
import { generateTestReport, readPrintedHtml } from '../support/reportFixtures';
import { createTestImage } from '../support/testImages';

let services;
beforeEach(async () => {
  services = await openTestServices();
  await saveProfile(services, { details: SAMPLE_PROFILE });
});

async function addImage() {
  return addTestPhoto(
    services,
    await createTestImage({ width: 64, height: 48 }),
  );
}

async function printRecord({ type, id }, options) {
  const report = await generateTestReport(
    services,
    { type, recordId: id },
    options,
  );
  return { ...report, ...readPrintedHtml(report.files[0]) };
}

it('prints every field of a rescue that applies to it', async () => {
  const { sections } = await printRecord(
    await saveTestRecord(services, 'rescue'),
  );
  expect(sections[1].rows).toEqual(
    expect.arrayContaining([
      '1 | Species | Leopard',
      expect.stringMatching(/21.124300, 70.824200 \/ GPS · ±5\sm$/),
      '7 | Status | Open',
    ]),
  );
  expect(sections[1].rows.at(-1)).toBe('15 | Identification marks | –');
});

it('prints an import time as "Added on", not as the capture time', async () => {
  const photos = [
    { ...(await addImage()), timeSource: 'capture' },
    { ...(await addImage()), timeSource: 'import' },
  ];
  const { html } = await printRecord(
    await saveTestRecord(services, 'tree', {}, photos),
  );
  expect(html).toContain('Photo 1: 10 Mar 2026');
  expect(html).toContain('Photo 2: Added on 10 Mar 2026');
});

it('prints a placeholder for a missing, a truncated and an undecodable photo', async () => {
  const photos = [
    await addImage(),
    await addImage(),
    await addImage(),
    await addTestPhoto(services),
  ];
  const record = await saveTestRecord(services, 'tree', {}, photos);
  rmSync(services.fileStore.getFilePath('photo', photos[0].id));
  truncateSync(
    services.fileStore.getFilePath('photo', photos[1].id),
    photos[1].sizeBytes - 1,
  );
  const { html, listElements, unreadablePhotoCount } =
    await printRecord(record);
  expect(unreadablePhotoCount).toBe(3);
  expect(html.match(/This photo is damaged or missing/g)).toHaveLength(3);
  expect(listElements('img')).toHaveLength(1);
});

it('finds the photos after the documents directory has moved', async () => {
  const record = await saveTestRecord(services, 'tree', {}, [await addImage()]);
  await services.database.close();
  const newRootDirectory = `${createRootDirectory()}/moved`;
  renameSync(services.rootDirectory, newRootDirectory);
  services = await openTestServices(newRootDirectory);
  expect((await printRecord(record)).listElements('img')).toHaveLength(1);
});

it('leaves out both locations and every photo when coordinates are omitted', async () => {
  const record = await saveTestRecord(
    services,
    'rescue',
    { releaseLocation: TEST_LOCATION },
    [
      { ...(await addImage()), lat: 21.1243, lng: 70.8242, source: 'camera' },
      { ...(await addImage()), lat: 21.1243, lng: 70.8242 },
      { ...(await addImage()), source: 'gallery', timeSource: 'import' },
    ],
  );
  const { html, omittedPhotoCount } = await printRecord(record, {
    omitsCoordinates: true,
  });
  expect(html).toContain('Fell into a well');
  expect(html).not.toMatch(/21\.124|70\.824|<img/);
  expect(omittedPhotoCount).toBe(3);
});

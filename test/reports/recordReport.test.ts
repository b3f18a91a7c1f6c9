import { renameSync, rmSync, truncateSync } from 'node:fs';
import { SAMPLE_PROFILE } from '../../dev/sampleData/insertSampleRecords';
import { saveProfile } from '../../src/usecases/saveProfile';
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

it('prints every field of a livestock kill, with spaces for the owner and two witnesses', async () => {
  const { sections } = await printRecord(
    await saveTestRecord(services, 'livestockKill', { claimAmountInr: 150000 }),
  );
  expect(sections[1].rows).toEqual(
    expect.arrayContaining([
      '1 | Owner’s name | Owner 1',
      expect.stringMatching(/21.124300, 70.824200 \/ GPS · ±5\sm$/),
      '8 | Verified | No',
      '14 | Claim number | –',
      '15 | Claim amount (₹) | 1,50,000',
    ]),
  );
  expect(sections.at(-1).rows[0]).toBe(
    'Signature of owner / Owner 1 | Signature of witness 1 / Name: | Signature of witness 2 / Name:',
  );
});

it('prints a placeholder for a missing, a truncated and an undecodable photo', async () => {
  const photos = [
    await addImage(),
    await addImage(),
    await addImage(),
    await addTestPhoto(services),
  ];
  const record = await saveTestRecord(services, 'tree', {}, photos);
  rmSync(services.photoStore.getPhotoPath(photos[0].id));
  truncateSync(
    services.photoStore.getPhotoPath(photos[1].id),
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

it('leaves out both locations and the photos when coordinates are omitted', async () => {
  const record = await saveTestRecord(
    services,
    'rescue',
    { releaseLocation: TEST_LOCATION },
    [await addImage()],
  );
  const { html } = await printRecord(record, { omitsCoordinates: true });
  expect(html).toContain('Fell into a well');
  expect(html).not.toMatch(/21\.124|70\.824|<img/);
});

import { strToU8, zipSync } from 'fflate';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createTestArchive } from '../../../test/support/backupFixtures';
import { openTestServices } from '../../../test/support/openTestServices';
import { TEST_LOCATION } from '../../../test/support/recordFixtures';
import {
  generateTestReport,
  insertTestRecords,
} from '../../../test/support/reportFixtures';
import {
  buildGuardProfile,
  openPhone,
  sendTestStaffFile,
} from '../../../test/support/staffFixtures';
import {
  locateTile,
  PNG_TILE,
  writeTileFile,
} from '../../../test/support/writeTileFile';
import { getTemporaryRoot } from '../../services/storage/directories';
import { saveProfile } from '../profile/saveProfile';
import { openIncomingItem } from './openIncomingItem';

const KML_PATH = 'test/fixtures/mapOverlays/beat.kml';

let services;
beforeEach(async () => {
  services = await openPhone();
});

/** Opens content under a misleading name, and returns the kind of the outcome or the error's code. */
function openContent(content) {
  const path = `${services.rootDirectory}/DOC-0001.pdf`;
  writeFileSync(path, content);
  return openIncomingItem(services, path).then(
    ({ kind }) => kind,
    ({ code }) => code,
  );
}

it('routes each kind of file by its content', async () => {
  const guard = await openPhone(buildGuardProfile(1));
  for (const [path, expectedKind] of [
    [await sendTestStaffFile(guard), 'staffFile'],
    [await createTestArchive(guard), 'backup'],
    ['test/formats/version1/backup.zip', 'backup'],
    ['test/fixtures/backups/backup-in-folder.zip', 'backup'],
    [KML_PATH, 'mapOverlay'],
    ['test/fixtures/mapOverlays/compartments.geojson', 'mapOverlay'],
    ['test/fixtures/mapOverlays/patrol.gpx', 'mapOverlay'],
    ['test/fixtures/mapOverlays/zip64.kmz', 'mapOverlay'],
    [
      writeTileFile(`${guard.rootDirectory}/tiles`, [
        locateTile(TEST_LOCATION, 12),
      ]),
      'baseMap',
    ],
  ]) {
    expect([path, await openContent(readFileSync(path))]).toEqual([
      path,
      expectedKind,
    ]);
  }
});

it('hands a register on with its copy', async () => {
  const path = `${services.rootDirectory}/kills`;
  writeFileSync(path, 'ગામ;સંખ્યા\r\nતાલાળા;૨\r\n');
  const { kind, file } = await openIncomingItem(services, path);
  expect([kind, readFileSync(file.path)]).toEqual([
    'register',
    readFileSync(path),
  ]);
  await insertTestRecords(services, 'tree', [{}]);
  const { files } = await generateTestReport(
    services,
    { type: 'tree' },
    { format: 'xlsx' },
  );
  expect(await openContent(readFileSync(files[0].path))).toBe('register');
});

it('names what is wrong with any other file, and leaves no copy', async () => {
  const otherZip = zipSync({ 'word/document.xml': strToU8('<a/>') });
  for (const [content, expectedCode] of [
    ['', 'incomingEmpty'],
    [otherZip.subarray(0, 40), 'incomingEmpty'],
    [otherZip, 'incomingNotRecognized'],
    [PNG_TILE, 'incomingNotRecognized'],
    ['%PDF-1.7\n1 0 obj\n<< /Title (Kills, 2026) >>', 'incomingNotRecognized'],
    ['{"name": "Sasan", "beats": 4}', 'incomingNotRecognized'],
  ]) {
    expect([content, await openContent(content)]).toEqual([
      content,
      expectedCode,
    ]);
  }
  const entries = readdirSync(getTemporaryRoot(services.adapters.files), {
    recursive: true,
    withFileTypes: true,
  });
  expect(entries.filter(entry => entry.isFile())).toEqual([]);
  await expect(
    openIncomingItem(services, `${services.rootDirectory}/missing`),
  ).rejects.toMatchObject({ code: 'incomingUnreadable' });
});

it('reads the point of a geo: link, and refuses a place name', async () => {
  for (const uri of [
    'geo:21.1243,70.8242?z=17',
    'geo:0,0?q=21.1243,70.8242(Sasan%20Gir)',
  ]) {
    expect(await openIncomingItem(services, uri)).toEqual({
      kind: 'point',
      center: { lat: 21.1243, lng: 70.8242 },
    });
  }
  await expect(
    openIncomingItem(services, 'geo:0,0?q=Sasan'),
  ).rejects.toMatchObject({ code: 'incomingHasNoPoint' });
});

it('keeps its copy until a profile exists', async () => {
  const newPhone = await openTestServices();
  const { kind, item } = await openIncomingItem(
    newPhone,
    `${process.cwd()}/${KML_PATH}`,
  );
  expect(kind).toBe('needsProfile');
  await saveProfile(newPhone, { details: buildGuardProfile(1) });
  expect(await openIncomingItem(newPhone, item)).toMatchObject({
    overlay: { name: 'beat' },
  });
  expect(existsSync(item.path)).toBe(false);
});

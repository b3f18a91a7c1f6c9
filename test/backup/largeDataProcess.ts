// Restores, backs up and merges the largest rows and files. Its caller limits the heap.
import assert from 'node:assert/strict';
import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { MAX_TEXT_LENGTH } from '../../src/domain/schemas';
import { openAppServices } from '../../src/services/appServices';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import {
  buildTestOverlay,
  createTestArchive,
  mergeTestArchive,
  restoreTestArchive,
} from '../support/backupFixtures';
import { buildTestRecord, TEST_DATE_TIME } from '../support/recordFixtures';

const [rootDirectory, rowCount] = JSON.parse(process.argv[2]);
const FULL_TEXT = 'દીપડો કૂવામાંથી સલામત બહાર કાઢ્યો. '
  .repeat(400)
  .slice(0, MAX_TEXT_LENGTH);
const TEXT_FIELD_NAMES = [
  'species',
  'condition',
  'informantName',
  'careCentre',
  'identificationMarks',
  'notes',
];
/** A vertex takes about 40 bytes, so 1,000 rows come with an overlay of 20 MB. */
const VERTEX_COUNT = rowCount * 500;

function writeTable(directory, tableName, length, createRow) {
  const path = `${directory}/data/${tableName}-0001.json`;
  for (let index = 0; index < length; index++) {
    appendFileSync(
      path,
      `${index ? ',' : '['}\n${JSON.stringify(createRow())}`,
    );
  }
  appendFileSync(path, '\n]\n');
}

function createOverlay() {
  const overlay = buildTestOverlay();
  overlay.geoJson.features[0].geometry = {
    type: 'LineString',
    coordinates: Array.from({ length: VERTEX_COUNT }, (_, index) => [
      70 + index / 7e5,
      21 + index / 9e5,
    ]),
  };
  return overlay;
}

/** Version 1 put all the rows in one file, and the geometry in its row. */
async function writeVersion1Archive({ zip }) {
  const directory = `${rootDirectory}/archive`;
  const fields = Object.fromEntries(
    TEXT_FIELD_NAMES.map(name => [name, FULL_TEXT]),
  );
  mkdirSync(`${directory}/data`, { recursive: true });
  writeTable(directory, 'rescues', rowCount, () =>
    buildTestRecord('rescue', fields),
  );
  writeTable(directory, 'mapOverlays', 1, createOverlay);
  writeFileSync(
    `${directory}/manifest.json`,
    JSON.stringify({
      application: 'van-nondh',
      schemaVersion: 1,
      createdAt: TEST_DATE_TIME,
      rowCounts: { rescues: rowCount, mapOverlays: 1 },
    }),
  );
  await zip.createArchive(directory, `${directory}.zip`);
  return `${directory}.zip`;
}

async function moveLargeData() {
  const services = await openAppServices(createNodeAdapters(rootDirectory));
  const version1Path = await writeVersion1Archive(services.adapters);
  await restoreTestArchive(services, version1Path);
  const archivePath = await createTestArchive(services);
  const [{ archive, preview }] = await mergeTestArchive(services, archivePath);
  assert.deepEqual(preview.added.counts, {});
  process.stdout.write(JSON.stringify(archive));
}

moveLargeData();

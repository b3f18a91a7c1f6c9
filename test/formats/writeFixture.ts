// Usage: npx tsx test/formats/writeFixture.ts test/formats/version<N>
import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { openAppServices } from '../../src/services/appServices';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import {
  createTestArchive,
  populateUserData,
  readUserData,
} from '../support/backupFixtures';
import {
  saveTestRecord,
  TEST_DATE_TIME,
  TEST_LOCATION,
} from '../support/recordFixtures';

const OPTIONAL_FIELDS = {
  tree: {
    crownDiameterM: 7.5,
    compartment: '૧૨',
    treeNumber: 'A-009',
    notes: 'hollow',
  },
  tourDiary: {
    endsNextDay: true,
    distanceKm: 12.5,
    workDone: 'ફેરણું',
    location: TEST_LOCATION,
    nightHaltPlace: 'Dedakadi',
    isHolidayDuty: true,
  },
  sighting: {
    count: 4,
    adults: 2,
    young: 2,
    maleCount: 1,
    femaleCount: 3,
    behaviour: 'resting',
    identificationMarks: 'torn ear',
  },
  livestockKill: {
    suspectedPredator: 'સિંહ',
    verified: true,
    compensationStatus: 'applied',
    animalCategory: 'milch',
    carcassCondition: 'half eaten',
    witnessNames: 'Witness 1',
    claimNumber: '2026/1',
    claimAmountInr: 25000,
  },
  rescue: {
    condition: 'weak',
    action: 'treated_released',
    releasedAt: TEST_DATE_TIME,
    releaseLocation: { ...TEST_LOCATION, isMocked: true },
    status: 'closed',
    animalCount: 2,
    informantName: 'Informant 1',
    careCentre: 'Sasan',
    shiftedAt: TEST_DATE_TIME,
    identificationMarks: 'collar',
  },
};

async function writeFixture(outputDirectory) {
  // Fails when the directory exists, so a released fixture is never replaced.
  mkdirSync(outputDirectory);
  const services = await openAppServices(createNodeAdapters(outputDirectory));
  await populateUserData(services);
  for (const [type, fields] of Object.entries(OPTIONAL_FIELDS)) {
    await saveTestRecord(services, type, fields);
  }
  renameSync(
    await createTestArchive(services),
    `${outputDirectory}/backup.zip`,
  );
  const expectedData = {
    ...(await readUserData(services)),
    searchTerms: undefined,
  };
  writeFileSync(
    `${outputDirectory}/expected.json`,
    JSON.stringify(expectedData),
  );
  await services.database.close();
  rmSync(services.adapters.files.cacheDirectory, { recursive: true });
}

writeFixture(resolve(process.argv[2]));

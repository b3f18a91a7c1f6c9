import { waitFor } from '@testing-library/react-native';
import { dirname } from 'node:path/posix';
import { insertSampleRecords } from '../../dev/sampleData/insertSampleRecords';
import { PLATFORMS } from '../../scripts/native/commands';
import { ensureThumbnail } from '../../src/services/photos/ensureThumbnail';
import { backUpToFile } from '../../src/usecases/backup/backUpToFile';
import { createTestTask, populateUserData } from '../support/backupFixtures';
import { addTestPhoto, saveTestRecord } from '../support/recordFixtures';
import { createTestImage } from '../support/testImages';
import { launchApp } from './support/launchApp';
import { openSharedServices } from './support/openSharedServices';

const DEFERRED_DIRECTORY_PATTERNS = [
  /^src\/(usecases|screens\/(?!home$)|adapters\/native\/patrol)/,
  /^src\/.*\/(backup|exports|imports|incomingFiles|map|photos|recovery|reports|search|sharing|staff|summary)\b/,
];
const DEFERRED_LIBRARY_NAMES = `
  app-auth background-actions camera compass exif exodus fflate fuse geojson geolocation image
  keychain lineclip maps mercator papaparse pdf polylabel proj4 sanscript shapefile share simplify
  skia svg turf txml xlsx xmldom zip`
  .trim()
  .split(/\s+/);

/** How many modules of a deferred directory Home may evaluate. Any other such directory has 0. */
const MAX_MODULE_COUNTS = {
  // Factories that load their library only when a method is called.
  'src/adapters/native/backup': 1,
  'src/adapters/native/incomingFiles': 1,
  'src/adapters/native/map': 1,
  'src/adapters/native/photos': 3,
  'src/adapters/native/reports': 1,
  'src/services/map/baseMaps': 2,
  // The status card, and the state of a task that it can show.
  'src/components/backup': 3,
  'src/domain/backup': 2,
  'src/hooks/backup': 1,
  'src/repositories/backup': 1,
  // Thumbnails, and the rows of unfiled photos.
  'src/components/photos': 2,
  'src/domain/photos': 2,
  'src/hooks/photos': 1,
  'src/repositories/photos': 1,
  'src/services/photos': 1,
  // The row of the day's report, and the sources of a record list.
  'src/components/sharing': 1,
  'src/repositories/sharing': 1,
  'src/repositories/staff': 1,
};

function isDeferredLibrary(path) {
  const packageName = /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(path)?.[1];
  return DEFERRED_LIBRARY_NAMES.some(name => packageName?.includes(name));
}

function exceedsDirectoryLimit(path, _index, paths) {
  const directory = dirname(path);
  return (
    DEFERRED_DIRECTORY_PATTERNS.some(pattern => pattern.test(directory)) &&
    paths.filter(otherPath => dirname(otherPath) === directory).length >
      (MAX_MODULE_COUNTS[directory] ?? 0)
  );
}

async function waitForView(app, testId) {
  await waitFor(
    () => expect(app.errors.length > 0 || app.hasView(testId)).toBe(true),
    { timeout: 60_000 },
  );
  expect(app.errors).toEqual([]);
}

describe.each(PLATFORMS)('the %s release bundle', platform => {
  it('opens the profile popup on the first launch', async () => {
    const app = launchApp(platform, await openSharedServices());
    await waitForView(app, 'profile-save');
    expect(app.hasView('home')).toBe(false);
  });

  // The profile popup is in the third group.
  it.each([
    ['lists', 'tile-tree', 'record-add'],
    ['records', 'open-map', 'map-view'],
  ])(
    'opens a screen of the group %s',
    async (_groupName, buttonId, expectedId) => {
      const services = await openSharedServices();
      await insertSampleRecords(services, []);
      const app = launchApp(platform, services);
      await waitForView(app, buttonId);
      app.pressView(buttonId);
      await waitForView(app, expectedId);
      expect(app.hasView('screen-error')).toBe(false);
    },
  );

  it('shows Home without evaluating other screens, use cases or their libraries', async () => {
    const services = await openSharedServices();
    await populateUserData(services);
    await backUpToFile(services, createTestTask());
    const photo = await addTestPhoto(
      services,
      await createTestImage({ width: 64, height: 48 }),
    );
    await saveTestRecord(
      services,
      'tree',
      { observedAt: '2026-03-11T09:30:00+05:30' },
      [photo],
    );
    await ensureThumbnail(services, photo.id);

    const app = launchApp(platform, services);
    for (const testId of [
      'tile-tree',
      'open-drafts',
      'backup-status',
      'photo-thumbnail',
    ]) {
      await waitForView(app, testId);
    }
    await waitFor(
      () =>
        expect(app.listEvaluatedPaths()).toContain(
          'src/navigation/screenGroups/tools.ts',
        ),
      { timeout: 60_000 },
    );

    const paths = app.listEvaluatedPaths();
    expect(paths[0]).toBe('index.js');
    expect(paths).toContain('src/screens/home/HomeScreen.tsx');
    expect(paths.filter(isDeferredLibrary)).toEqual([]);
    expect(paths.filter(exceedsDirectoryLimit)).toEqual([]);
  });
});

import { waitFor } from '@testing-library/react-native';
import { PLATFORMS } from '../../scripts/native/commands';
import { ensureThumbnail } from '../../src/services/photos/ensureThumbnail';
import { backUpToFile } from '../../src/usecases/backUpToFile';
import { createTestTask, populateUserData } from '../support/backupFixtures';
import { addTestPhoto, saveTestRecord } from '../support/recordFixtures';
import { createTestImage } from '../support/testImages';
import { launchApp } from './support/launchApp';
import { openSharedServices } from './support/openSharedServices';

const DEFERRED_SOURCE_PATTERN =
  /^src\/.*(report|export|backup|archive|restore|recovery|drive(?!r)|map|overlay|photo|image|camera|media)/i;
const DEFERRED_LIBRARY_PATTERN =
  /^node_modules\/(@[^/]+\/)?[^/]*(skia|camera|image|exif|maps|svg|mercator|geojson|xmldom|fflate|papaparse|pdf|zip|app-auth|keychain|share)/;

/** The modules that belong to those features by name, but that Home needs. */
const START_UP_PATTERNS = [
  /^src\/(i18n|context|database\/migrations)\//,
  // Factories that load their library only when a method is called.
  /^src\/adapters\/native\/(\w+\/index|photos\/createNative\w+)\./,
  // The status card, and the state of a task that it can show.
  /\/(BackupStatusCard|DatabaseDamageBanner|backupStatus|describeStatus|useBackupStatus|backupRepository|BackupTaskProvider|useRunningTask)\./,
  /\/(PhotoThumbnail|PhotoImage|usePhotoUri|ensureThumbnail|photoStore)\./,
];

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

  it('shows Home without evaluating report, backup, map or image code', async () => {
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

    const paths = app.listEvaluatedPaths();
    expect(paths[0]).toBe('index.js');
    expect(paths).toContain('src/screens/home/HomeScreen.tsx');
    expect(paths.filter(path => DEFERRED_LIBRARY_PATTERN.test(path))).toEqual(
      [],
    );
    expect(
      paths.filter(
        path =>
          DEFERRED_SOURCE_PATTERN.test(path) &&
          !START_UP_PATTERNS.some(pattern => pattern.test(path)),
      ),
    ).toEqual([]);
  });
});

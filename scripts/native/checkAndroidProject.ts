import type { Element } from '@xmldom/xmldom';
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { FONT_MODULE_PATHS } from '../../src/adapters/fonts';
import { findElements, readXml } from '../xml';
import type { LinkedLibrary } from './checkAutolinking';

const MAIN_DIRECTORY = 'android/app/src/main';
const EXPECTED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_MEDIA_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'WAKE_LOCK',
].map(name => `android.permission.${name}`);
const EXPECTED_APPLICATION_ATTRIBUTES = {
  'android:allowBackup': 'false',
  'android:dataExtractionRules': '@xml/data_extraction_rules',
  // The React Native Gradle plugin sets this placeholder to false in a release.
  'android:usesCleartextTraffic': '${usesCleartextTraffic}',
};
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function getNames(elements: Element[]) {
  return elements.map(element => element.getAttribute('android:name'));
}

/** Merges the manifests in node_modules. Those of Maven dependencies need the SDK. */
function checkPermissions(manifest: Element, libraries: LinkedLibrary[]) {
  const libraryManifests = libraries
    .flatMap(({ root }) =>
      ['', 'New'].map(
        suffix => `${root}/android/src/main/AndroidManifest${suffix}.xml`,
      ),
    )
    .filter(path => existsSync(path))
    .map(readXml);
  const elements = [manifest, ...libraryManifests].flatMap(root =>
    findElements(root, 'uses-permission'),
  );
  const removedNames = getNames(
    elements.filter(element => element.getAttribute('tools:node') === 'remove'),
  );
  assert.deepEqual(
    new Set(getNames(elements).filter(name => !removedNames.includes(name))),
    new Set(EXPECTED_PERMISSIONS),
  );
}

function checkApplication(manifest: Element) {
  const [application] = findElements(manifest, 'application');
  for (const [name, expectedValue] of Object.entries(
    EXPECTED_APPLICATION_ATTRIBUTES,
  )) {
    assert.equal(
      application?.getAttribute(name),
      expectedValue,
      `${name} must be ${expectedValue}`,
    );
  }
  assert.ok(
    getNames(findElements(manifest, 'meta-data')).includes(
      'com.google.android.geo.API_KEY',
    ),
    'The manifest has no Maps API key entry',
  );
  assert.deepEqual(
    findElements(manifest, 'service').map(service =>
      service.getAttribute('android:foregroundServiceType'),
    ),
    ['location'],
  );
  const rules = readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);
  for (const tagName of ['cloud-backup', 'device-transfer']) {
    const excludedDomains = findElements(rules, tagName)
      .flatMap(section => findElements(section, 'exclude'))
      .map(element => element.getAttribute('domain'));
    assert.deepEqual(excludedDomains, BACKUP_DOMAINS);
  }
}

/** A filter with a MIME type matches no link, so files and links each need their own. */
function checkViewFilters(manifest: Element) {
  const filters = findElements(manifest, 'intent-filter')
    .filter(filter =>
      getNames(findElements(filter, 'action')).includes(
        'android.intent.action.VIEW',
      ),
    )
    .map(filter => {
      const listValues = (name: string) =>
        findElements(filter, 'data').flatMap(
          element => element.getAttribute(name) || [],
        );
      return {
        schemes: listValues('android:scheme'),
        takesUntypedFiles: listValues('android:mimeType').includes(
          'application/octet-stream',
        ),
      };
    });
  assert.deepEqual(filters, [
    { schemes: ['content'], takesUntypedFiles: true },
    { schemes: ['geo'], takesUntypedFiles: false },
  ]);
}

function checkGradleScript() {
  const script = readFileSync('android/app/build.gradle', 'utf8');
  assert.ok(
    !script.includes('signingConfigs.debug'),
    'build.gradle must not refer to the debug key',
  );
  assert.ok(
    script.includes('jniLibs.excludes.addAll(unbuiltAbis'),
    'build.gradle must keep unbuilt ABIs out of the universal APK',
  );
  for (const modulePath of Object.values(FONT_MODULE_PATHS)) {
    assert.ok(
      script.includes(modulePath),
      `build.gradle does not copy ${modulePath}`,
    );
  }
}

export function checkAndroidProject(libraries: LinkedLibrary[]): void {
  readdirSync('android/app/src', { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith('.xml'))
    .forEach(path => readXml(`android/app/src/${path}`));
  const manifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
  checkPermissions(manifest, libraries);
  checkApplication(manifest);
  checkViewFilters(manifest);
  checkGradleScript();
}

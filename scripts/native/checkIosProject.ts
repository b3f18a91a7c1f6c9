import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { parse, type PlistObject } from 'plist';
import { version } from '../../package.json';
import { FONT_MODULE_PATHS } from '../../src/adapters/fonts';
import { readXml } from '../xml';

const APP_DIRECTORY = 'ios/VanNondh';
/** The minimum of react-native-zip-archive. */
const DEPLOYMENT_TARGET = '15.5';
const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readPlist(fileName: string) {
  return parse(
    readFileSync(`${APP_DIRECTORY}/${fileName}`, 'utf8'),
  ) as PlistObject;
}

function checkInfoPlist() {
  const info = readPlist('Info.plist');
  const usageKeys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  const gujaratiStrings = readFileSync(
    `${APP_DIRECTORY}/gu.lproj/InfoPlist.strings`,
    'utf8',
  );
  for (const key of ['CFBundleDisplayName', ...usageKeys]) {
    assert.ok(info[key], `${key} is empty in Info.plist`);
    assert.match(
      gujaratiStrings,
      new RegExp(`^"${key}" = ".*\\p{Script=Gujarati}.*";$`, 'mu'),
    );
  }
  assert.equal(
    (info.NSAppTransportSecurity as PlistObject).NSAllowsArbitraryLoads,
    false,
  );
  assert.deepEqual(info.UIAppFonts, ['Ionicons.ttf']);
  assert.ok(
    info.CFBundleURLTypes,
    'Info.plist has no URL scheme for the OAuth redirect',
  );
  assert.match(
    JSON.stringify(info.UIApplicationSceneManifest ?? {}),
    /\.SceneDelegate"/,
    'Info.plist names no scene delegate, which the iOS 27 SDK requires',
  );
  assert.match(
    JSON.stringify(info.CFBundleDocumentTypes),
    /public\.zip-archive/,
  );
  assert.equal(
    info.LSSupportsOpeningDocumentsInPlace,
    false,
    'The app takes only the copy that iOS puts in its Inbox',
  );
  assert.deepEqual(info.UIBackgroundModes, ['location']);
  assert.ok(
    !('UIFileSharingEnabled' in info),
    'Info.plist must not set UIFileSharingEnabled',
  );
}

function checkPrivacyManifest() {
  const manifest = readPlist('PrivacyInfo.xcprivacy');
  assert.equal(manifest.NSPrivacyTracking, false);
  const categories = (manifest.NSPrivacyAccessedAPITypes as PlistObject[]).map(
    entry =>
      String(entry.NSPrivacyAccessedAPIType).replace(
        'NSPrivacyAccessedAPICategory',
        '',
      ),
  );
  assert.deepEqual(categories.sort(), [
    'DiskSpace',
    'FileTimestamp',
    'SystemBootTime',
    'UserDefaults',
  ]);
}

function checkXcodeProject() {
  const project = readFileSync(
    `${APP_DIRECTORY}.xcodeproj/project.pbxproj`,
    'utf8',
  );

  function findValues(name: string) {
    const matches = project.matchAll(
      new RegExp(`\\b${name} = "?([^";]+)"?;`, 'g'),
    );
    return [...new Set(Array.from(matches, match => match[1]!))];
  }

  assert.deepEqual(findValues('IPHONEOS_DEPLOYMENT_TARGET'), [
    DEPLOYMENT_TARGET,
  ]);
  assert.deepEqual(findValues('MARKETING_VERSION'), [version]);
  const paths = findValues('path').filter(path =>
    /^(VanNondh|\.\.)\//.test(path),
  );
  for (const path of paths) {
    assert.ok(
      existsSync(`ios/${path}`),
      `The Xcode project refers to a missing file: ${path}`,
    );
  }
  for (const modulePath of Object.values(FONT_MODULE_PATHS)) {
    assert.ok(
      paths.includes(`../node_modules/${modulePath}`),
      `The Xcode project lacks ${modulePath}`,
    );
  }
}

export function checkIosProject(): void {
  readXml(`${APP_DIRECTORY}/LaunchScreen.storyboard`);
  checkInfoPlist();
  checkPrivacyManifest();
  checkXcodeProject();
}

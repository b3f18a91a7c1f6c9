import assert from 'node:assert/strict';
import { relative, sep } from 'node:path';
import type { LinkedLibrary } from './checkAutolinking';
import {
  OUTPUT_DIRECTORY,
  PLATFORMS,
  readJson,
  runCommand,
  runReactNative,
  type NativePlatform,
} from './commands';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const TOOLING_PATH =
  /^(dev|test|bench|scripts)\/|^src\/.*\.test\.|^node_modules\/react-native-web\//;

function writeBundle(
  platform: NativePlatform,
  entryPath: string,
  bundlePath: string,
) {
  runReactNative('bundle', {
    platform,
    dev: 'false',
    // The native builds leave minification to hermesc too.
    minify: 'false',
    'entry-file': entryPath,
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'max-workers': '2',
  });
}

/** Makes the release bundle, checks which modules it holds, and compiles it to bytecode. */
export function checkBundle(
  platform: NativePlatform,
  libraries: LinkedLibrary[],
): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  writeBundle(platform, 'index.js', bundlePath);

  const sourcePaths = readJson<{ sources: string[] }>(
    `${bundlePath}.map`,
  ).sources.map(path => relative('.', path).replaceAll(sep, '/'));
  assert.ok(
    sourcePaths.includes('App.tsx'),
    `${bundlePath} does not hold App.tsx`,
  );
  const unlinkedPrefixes = libraries
    .filter(library => !library.platforms[platform])
    .map(library => `node_modules/${library.name}/`);
  const forbiddenPaths = sourcePaths.filter(
    path =>
      TOOLING_PATH.test(path) ||
      unlinkedPrefixes.some(prefix => path.startsWith(prefix)),
  );
  assert.ok(
    forbiddenPaths.length === 0,
    `${bundlePath} holds tooling or an unlinked library:\n${forbiddenPaths.join('\n')}`,
  );

  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  runCommand(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
}

/** Runs test/bundle, which also reads the bundles that checkBundle made. */
export function checkBundleBehaviour(): void {
  for (const platform of PLATFORMS) {
    writeBundle(
      platform,
      'test/bundle/operations/index.js',
      `${OUTPUT_DIRECTORY}/${platform}.operations.bundle`,
    );
  }
  runCommand(process.execPath, [
    'node_modules/jest/bin/jest.js',
    '--config=test/bundle/jest.config.js',
  ]);
}

import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { runReactNative, type NativePlatform } from './commands';

const ANDROID_ONLY_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  'react-native-background-actions',
  'react-native-file-access',
];

export interface LinkedLibrary {
  name: string;
  root: string;
  platforms: Record<NativePlatform, object | null>;
}

export function readLinkedLibraries(): LinkedLibrary[] {
  return Object.values(JSON.parse(runReactNative('config')).dependencies);
}

export function checkAutolinking(libraries: LinkedLibrary[]): void {
  const nativeNames = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );

  function findUnlinkedNames(platform: NativePlatform) {
    return nativeNames.filter(
      name =>
        !libraries.some(
          library => library.name === name && library.platforms[platform],
        ),
    );
  }

  assert.deepEqual(findUnlinkedNames('android'), []);
  assert.deepEqual(findUnlinkedNames('ios'), ANDROID_ONLY_LIBRARIES);
}

// Checks everything about the phone builds that needs neither the Android SDK nor Xcode.
import { mkdirSync, rmSync } from 'node:fs';
import { checkAndroidProject } from './native/checkAndroidProject';
import {
  checkAutolinking,
  readLinkedLibraries,
} from './native/checkAutolinking';
import { checkBundle, checkBundleBehaviour } from './native/checkBundle';
import { checkCodegen } from './native/checkCodegen';
import { checkIosProject } from './native/checkIosProject';
import { OUTPUT_DIRECTORY, PLATFORMS } from './native/commands';

function runCheck(name: string, check: () => void) {
  try {
    check();
    console.log(`ok    ${name}`);
  } catch (error) {
    console.error(`FAIL  ${name}\n${(error as Error).message}\n`);
    process.exitCode = 1;
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

const libraries = readLinkedLibraries();
runCheck('autolinking', () => checkAutolinking(libraries));
runCheck('android project', () => checkAndroidProject(libraries));
runCheck('ios project', checkIosProject);
for (const platform of PLATFORMS) {
  runCheck(`${platform} codegen`, () => checkCodegen(platform, libraries));
  runCheck(`${platform} release bundle`, () =>
    checkBundle(platform, libraries),
  );
}
runCheck('bundles with the globals of Hermes', checkBundleBehaviour);

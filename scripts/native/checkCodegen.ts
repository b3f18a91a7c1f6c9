import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import type { LinkedLibrary } from './checkAutolinking';
import {
  OUTPUT_DIRECTORY,
  readJson,
  runReactNative,
  type NativePlatform,
} from './commands';

/** Runs codegen, and expects output for every linked library that declares a spec. */
export function checkCodegen(
  platform: NativePlatform,
  libraries: LinkedLibrary[],
): void {
  const outputPath = `${OUTPUT_DIRECTORY}/codegen-${platform}`;
  runReactNative('codegen', { platform, outputPath });
  const generatedPaths = readdirSync(outputPath, {
    recursive: true,
    encoding: 'utf8',
  });

  for (const { name, root, platforms } of libraries) {
    const { codegenConfig } = readJson<{
      codegenConfig?: { name: string; includesGeneratedCode?: boolean };
    }>(`${root}/package.json`);
    if (
      platforms[platform] &&
      codegenConfig &&
      !codegenConfig.includesGeneratedCode
    ) {
      assert.ok(
        generatedPaths.some(path => path.includes(codegenConfig.name)),
        `Codegen wrote nothing for ${name} in ${outputPath}`,
      );
    }
  }
}

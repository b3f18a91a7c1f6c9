// Gradle and the Podfile run this from the project root. react-native-config reads a file but
// not the environment, so both are merged into the file at outputPath.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { parseEnv } from 'node:util';
import { resolveBuildEnv } from './resolveBuildEnv';

function readEnvFile(path: string) {
  return parseEnv(readFileSync(path, 'utf8')) as Record<string, string>;
}

const outputPath = process.argv[2];
if (!outputPath) {
  throw new Error('Usage: writeBuildEnv.ts <outputPath>');
}
const variables = resolveBuildEnv({
  environment: process.env,
  envFile: existsSync('.env') ? readEnvFile('.env') : {},
  defaults: readEnvFile('.env.example'),
});
mkdirSync(dirname(outputPath), { recursive: true });
writeFileSync(
  outputPath,
  Object.entries(variables)
    .map(([name, value]) => `${name}=${value}\n`)
    .join(''),
);

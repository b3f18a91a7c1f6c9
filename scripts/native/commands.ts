import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

export const PLATFORMS = ['android', 'ios'] as const;
export type NativePlatform = (typeof PLATFORMS)[number];

export const OUTPUT_DIRECTORY = '.cache/native';

/** Returns the standard output. A failure's message includes the standard error. */
export function runCommand(executablePath: string, args: string[]): string {
  return execFileSync(executablePath, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}

export function runReactNative(
  command: string,
  options: Record<string, string> = {},
): string {
  const args = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    command,
    ...args,
  ]);
}

export function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

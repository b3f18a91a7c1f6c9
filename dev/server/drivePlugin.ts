import type { Plugin } from 'vite';

export function createDrivePlugin(): Plugin {
  return { name: 'drivePlugin' };
}

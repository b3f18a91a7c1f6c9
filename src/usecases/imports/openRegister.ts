import { toAppError } from '../../domain/errors';
import {
  assertRegisterSize,
  type RegisterFile,
} from '../../domain/imports/sheet';
import type { TaskControls } from '../../domain/tasks/task';
import type { AppServices } from '../../services/appServices';
import { readSheets } from '../../services/imports/readSheets';
import { readFileBytes } from '../../services/storage/readFileBytes';
import { createStepRunner } from '../../services/tasks/createStepRunner';
import { runWithPickedFile } from '../../services/tasks/runWithPickedFile';

/** Reads the cells of the register at path. It leaves the file, and does not need it again. */
export async function openRegisterFile(
  { adapters: { files } }: AppServices,
  { fileName, path }: { fileName: string; path: string },
  controls: TaskControls,
): Promise<RegisterFile> {
  try {
    assertRegisterSize((await files.getFileSize(path)) ?? 0);
    controls.onProgress?.(0);
    const runSteps = createStepRunner(controls);
    const bytes = await readFileBytes(files, path, runSteps);
    const sheets = await readSheets(bytes, runSteps, [0, 1]);
    return { fileName, sheets, sha256: await files.hashFile(path, 'sha256') };
  } catch (error) {
    throw toAppError(error, 'registerUnreadable');
  }
}

/** Lets the user pick a register and reads it. Returns null when none is picked. */
export function pickRegisterFile(
  services: AppServices,
  controls: TaskControls,
): Promise<RegisterFile | null> {
  return runWithPickedFile(services.adapters, {
    unreadableCode: 'registerUnreadable',
    assertSize: assertRegisterSize,
    processFile: file => openRegisterFile(services, file, controls),
  });
}

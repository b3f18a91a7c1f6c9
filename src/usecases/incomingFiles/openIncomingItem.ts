import type { IncomingItem } from '../../adapters/platform';
import { AppError } from '../../domain/errors';
import { parseCoordinates } from '../../domain/parsing/parseCoordinates';
import type { TaskControls } from '../../domain/tasks/task';
import { loadProfile } from '../../repositories/profile/profileRepository';
import type { AppServices } from '../../services/appServices';
import { identifyFile } from '../../services/incomingFiles/identifyFile';
import { assertFreeSpace } from '../../services/storage/assertFreeSpace';
import {
  createTemporaryDirectory,
  discardPath,
} from '../../services/storage/directories';
import { throwIfCancelled } from '../../services/tasks/cancellation';
import { importBaseMapFile } from '../map/importBaseMap';
import { importMapOverlayFile } from '../map/importMapOverlay';
import { receiveStaffFile } from '../staff/receiveStaffFiles';

type CopiedFile = Exclude<IncomingItem, string>;

/** The outcomes whose file the next step still needs. */
const PENDING_KINDS = ['backup', 'register', 'needsProfile'];

async function copyIncomingFile({ adapters }: AppServices, uri: string) {
  const { files, incomingFiles } = adapters;
  const { fileName, path } = await incomingFiles.copyFile(uri, {
    outputDirectory: await createTemporaryDirectory(files),
    beforeCopy: sizeBytes => assertFreeSpace(files, sizeBytes),
  });
  if (path === null) {
    throw new AppError('incomingUnreadable', 'The file was not copied');
  }
  // A map file is stored under its name, which must not be blank.
  return { fileName: fileName.trim() || '–', path };
}

async function openFile(
  services: AppServices,
  file: CopiedFile,
  controls: TaskControls,
) {
  const kind = await identifyFile(services.adapters, file.path);
  throwIfCancelled(controls.signal);
  if (kind !== 'backup' && !(await loadProfile(services.database))) {
    return { kind: 'needsProfile', item: file } as const;
  }
  switch (kind) {
    case 'staffFile':
      return {
        kind,
        received: await receiveStaffFile(services, file.path, controls),
      };
    case 'mapOverlay':
      return {
        kind,
        overlay: await importMapOverlayFile(services, file, controls),
      };
    case 'baseMap':
      return {
        kind,
        baseMap: await importBaseMapFile(services, file, controls),
      };
    default:
      return { kind, file };
  }
}

async function openLink({ database }: AppServices, uri: string) {
  const result = parseCoordinates(uri);
  if (!result.ok) {
    throw new AppError('incomingHasNoPoint', `uri has ${result.errorCode}`);
  }
  return (await loadProfile(database))
    ? ({ kind: 'point', center: result.value } as const)
    : ({ kind: 'needsProfile', item: uri } as const);
}

/** Takes in what only adds data. It returns a file that needs the user's choices, and leaves that in place. */
export async function openIncomingItem(
  services: AppServices,
  item: IncomingItem,
  controls: TaskControls = {},
) {
  if (typeof item === 'string' && /^geo:/i.test(item)) {
    return openLink(services, item);
  }
  const file =
    typeof item === 'string' ? await copyIncomingFile(services, item) : item;
  let isPending = false;
  try {
    const outcome = await openFile(services, file, controls);
    isPending = PENDING_KINDS.includes(outcome.kind);
    return outcome;
  } finally {
    if (!isPending) {
      await discardPath(services.adapters.files, file.path);
    }
  }
}

export type IncomingOutcome = Awaited<ReturnType<typeof openIncomingItem>>;

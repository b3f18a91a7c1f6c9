import { toByteArray } from 'base64-js';
import { v4 as createUuid } from 'uuid';
import { AppError } from '../domain/errors';
import type { MapOverlaySummary } from '../domain/map/mapOverlay';
import { toDateTime } from '../domain/time/dateTime';
import { writeMapOverlay } from '../repositories/mapOverlayRepository';
import type { AppServices } from '../services/appServices';
import { assertOverlaySize } from '../services/mapOverlays/overlayLimits';
import {
  OVERLAY_EXTENSION_PATTERN,
  parseMapOverlay,
  type OverlayTaskOptions,
} from '../services/mapOverlays/parseMapOverlay';
import { runInTemporaryDirectory } from '../services/storage/directories';
import { yieldToUi } from '../services/tasks/yieldToUi';

/** Lets the user pick a file and stores it as a visible overlay. Returns null when none is picked. */
export function importMapOverlay(
  { adapters: { files, documents }, database }: AppServices,
  options: OverlayTaskOptions,
): Promise<MapOverlaySummary | null> {
  return runInTemporaryDirectory(files, async outputDirectory => {
    const [file] = await documents.pickFiles({
      kind: 'any',
      allowsMultiple: false,
      outputDirectory,
    });
    if (!file) {
      return null;
    }
    const { fileName, path } = file;
    if (path === null) {
      throw new AppError(
        'overlayUnreadable',
        `${fileName} could not be copied`,
      );
    }
    options.onProgress?.(0);
    assertOverlaySize((await files.getFileSize(path)) ?? 0);
    const result = await parseMapOverlay(
      fileName,
      toByteArray(await files.readBase64(path)),
      options,
    );
    if (!result.ok) {
      throw new AppError(
        result.errorCode,
        `${fileName} was rejected: ${result.errorCode}`,
      );
    }
    if (result.value.features.length === 0) {
      throw new AppError('overlayEmpty', `${fileName} has no geometry`);
    }
    await yieldToUi(options.signal);
    return database.runTransaction(sql =>
      writeMapOverlay(sql, {
        id: createUuid(),
        name:
          fileName.replace(OVERLAY_EXTENSION_PATTERN, '').trim() || fileName,
        isVisible: true,
        createdAt: toDateTime(new Date()),
        geoJson: result.value,
      }),
    );
  });
}

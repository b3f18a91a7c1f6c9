import { fromBase64 } from '@exodus/bytes/base64.js';
import type { TFunction } from 'i18next';
import { v4 as createUuid } from 'uuid';
import { upsertRows } from '../../database/tables';
import { AppError } from '../../domain/errors';
import type { MapOverlay } from '../../domain/map/mapOverlay';
import type { TaskControls } from '../../domain/tasks/task';
import { toDateTime } from '../../domain/time/dateTime';
import { listMapOverlays } from '../../repositories/map/mapOverlayRepository';
import type { AppServices } from '../../services/appServices';
import { readFileContent } from '../../services/map/fileContent';
import {
  detectDocumentFormat,
  getDocumentEncoding,
  MAP_HEADER_BYTES,
  OVERLAY_EXTENSION_PATTERN,
} from '../../services/map/mapFormats';
import { assertOverlayLimit } from '../../services/map/overlayLimits';
import { writeOverlayGeometry } from '../../services/map/overlayStore';
import { readMapOverlay } from '../../services/map/readMapOverlay';
import { isZip } from '../../services/map/zipEntries';
import { yieldToUi } from '../../services/tasks/cancellation';
import { createStepRunner } from '../../services/tasks/createStepRunner';
import { runWithPickedFile } from '../../services/tasks/runWithPickedFile';

export interface ImportedOverlay extends MapOverlay {
  /** True when an overlay had the same shapes and attributes, and no other was added. */
  isDuplicate: boolean;
  hasNames: boolean;
  hiddenCount: number;
}

/** Returns what the user must be told about an import, or the empty string. */
export function describeOverlayImport(
  { name, isDuplicate, hasNames, hiddenCount }: ImportedOverlay,
  t: TFunction,
): string {
  if (isDuplicate) {
    return t('overlays.duplicate', { name });
  }
  return [
    hiddenCount > 0 && t('overlays.hiddenShapes', { hiddenCount }),
    !hasNames && t('overlays.noNames'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Stores the map file at path as a visible overlay. fileName must not be blank. */
export async function importMapOverlayFile(
  services: AppServices,
  { fileName, path }: { fileName: string; path: string },
  controls: TaskControls,
): Promise<ImportedOverlay> {
  const {
    adapters: { files },
    database,
    fileStore,
  } = services;
  controls.onProgress?.(0);
  assertOverlayLimit('sizeBytes', (await files.getFileSize(path)) ?? 0);
  const header = fromBase64(await files.readBase64(path, MAP_HEADER_BYTES));
  const isUtf8 =
    !isZip(header) &&
    detectDocumentFormat(header) !== 'shapefile' &&
    getDocumentEncoding(header) === 'utf-8';
  const parsed = await readMapOverlay(
    fileName,
    await readFileContent(files, path, createStepRunner(controls), isUtf8),
    controls,
  );
  const { features, hiddenCount } = parsed;
  if (features.length === 0) {
    throw new AppError('overlayEmpty', 'The map file has no geometry');
  }
  const { signal } = controls;
  await yieldToUi(signal);
  const stored = await writeOverlayGeometry(services, parsed, signal);
  const duplicate = (await listMapOverlays(database)).find(
    ({ geometry }) => geometry.sha256 === stored.geometry.sha256,
  );
  // A duplicate keeps its name and columns, and takes the new file in case its own is damaged.
  const overlay = {
    id: createUuid(),
    name: fileName.replace(OVERLAY_EXTENSION_PATTERN, '').trim() || fileName,
    createdAt: toDateTime(new Date()),
    ...duplicate,
    ...stored,
    isVisible: true,
  };
  await upsertRows(database, 'map_overlays', [
    { id: overlay.id, data: overlay },
  ]);
  await fileStore.deleteUnreferencedFiles();
  return {
    ...overlay,
    isDuplicate: Boolean(duplicate),
    hasNames: features.some(({ properties }) => properties.name),
    hiddenCount,
  };
}

/** Lets the user pick a map file and imports it. Returns null when none is picked. */
export function importMapOverlay(
  services: AppServices,
  controls: TaskControls,
): Promise<ImportedOverlay | null> {
  return runWithPickedFile(services.adapters, {
    unreadableCode: 'overlayUnreadable',
    assertSize: sizeBytes => assertOverlayLimit('sizeBytes', sizeBytes),
    processFile: file => importMapOverlayFile(services, file, controls),
  });
}

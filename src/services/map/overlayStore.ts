import { upsertRows } from '../../database/tables';
import { AppError } from '../../domain/errors';
import {
  measureOverlay,
  type MapOverlay,
  type OverlayCollection,
} from '../../domain/map/mapOverlay';
import {
  createOverlayIndex,
  type OverlayIndex,
} from '../../domain/map/overlayIndex';
import type { AppServices } from '../appServices';
import { createStepRunner } from '../tasks/createStepRunner';
import { parseCollection, serializeCollection } from './overlayJson';
import { writeTextPieces } from './writeTextPieces';

type NewMapOverlay = Omit<MapOverlay, 'bounds' | 'vertexCount' | 'geometry'> & {
  geoJson: OverlayCollection;
};

/** Writes geoJson to a new file, and returns the fields of a row that references it. */
export async function writeOverlayGeometry(
  { adapters: { files }, fileStore }: AppServices,
  geoJson: OverlayCollection,
  signal?: AbortSignal,
) {
  const geometry = await fileStore.addFile('geometry', path =>
    writeTextPieces(files, path, serializeCollection(geoJson), signal),
  );
  return { ...measureOverlay(geoJson), geometry };
}

/** Writes the geometry to a file, and then the row that references it. */
export async function addMapOverlay(
  services: AppServices,
  { geoJson, ...details }: NewMapOverlay,
): Promise<MapOverlay> {
  const overlay = {
    ...details,
    ...(await writeOverlayGeometry(services, geoJson)),
  };
  await upsertRows(services.database, 'map_overlays', [
    { id: overlay.id, data: overlay },
  ]);
  return overlay;
}

export async function loadOverlayGeometry(
  { adapters: { files }, fileStore }: AppServices,
  { geometry }: MapOverlay,
): Promise<OverlayCollection> {
  const path = await fileStore.findIntactPath('geometry', geometry.id);
  if (!path) {
    throw new AppError(
      'overlayMissing',
      `Geometry file ${geometry.id} is missing or damaged`,
    );
  }
  return createStepRunner()(parseCollection(await files.readText(path)));
}

export async function loadOverlayIndex(
  services: AppServices,
  overlay: MapOverlay,
): Promise<OverlayIndex> {
  const geoJson = await loadOverlayGeometry(services, overlay);
  return createStepRunner()(createOverlayIndex(geoJson));
}

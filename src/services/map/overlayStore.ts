import { upsertRows } from '../../database/tables';
import { AppError } from '../../domain/errors';
import type {
  MapOverlay,
  OverlayCollection,
  OverlayFeature,
} from '../../domain/map/mapOverlay';
import {
  createIndexBuilder,
  type OverlayIndex,
} from '../../domain/map/overlayIndex';
import { createAttributePacker } from '../../domain/map/packAttributes';
import type { Steps } from '../../domain/tasks/task';
import type { AppServices } from '../appServices';
import { createStepRunner } from '../tasks/createStepRunner';
import { readFileContent } from './fileContent';
import { createJsonReader } from './jsonReader';
import {
  appendFeature,
  createSerializedOverlay,
  serializeCollection,
  type SerializedOverlay,
} from './overlayJson';
import { createTextCursor } from './textCursor';
import { writeTextPieces } from './writeTextPieces';

type NewMapOverlay = Omit<MapOverlay, 'bounds' | 'vertexCount' | 'geometry'> & {
  geoJson: OverlayCollection;
};

/** Writes overlay to a new file, and returns the fields of a row that references it. */
export async function writeOverlayGeometry(
  { adapters: { files }, fileStore }: AppServices,
  overlay: SerializedOverlay,
  signal?: AbortSignal,
) {
  const geometry = await fileStore.addFile('geometry', path =>
    writeTextPieces(files, path, serializeCollection(overlay), signal),
  );
  return { bounds: overlay.bounds, vertexCount: overlay.vertexCount, geometry };
}

/** Writes the geometry to a file, and then the row that references it. */
export async function addMapOverlay(
  services: AppServices,
  { geoJson, ...details }: NewMapOverlay,
): Promise<MapOverlay> {
  const serialized = createSerializedOverlay();
  const runSteps = createStepRunner();
  for (const feature of geoJson.features) {
    await runSteps(appendFeature(serialized, feature));
  }
  const overlay = {
    ...details,
    ...(await writeOverlayGeometry(services, serialized)),
  };
  await upsertRows(services.database, 'map_overlays', [
    { id: overlay.id, data: overlay },
  ]);
  return overlay;
}

/** Passes each stored feature to addFeature, which decides what stays in memory. */
async function readStoredFeatures(
  { adapters: { files }, fileStore }: AppServices,
  { geometry }: MapOverlay,
  addFeature: (feature: OverlayFeature) => Steps,
): Promise<void> {
  const path = await fileStore.findIntactPath('geometry', geometry.id);
  if (!path) {
    throw new AppError(
      'overlayMissing',
      `Geometry file ${geometry.id} is missing or damaged`,
    );
  }
  const runSteps = createStepRunner();
  const packAttributes = createAttributePacker();
  const cursor = createTextCursor(await readFileContent(files, path, runSteps));
  const reader = createJsonReader(cursor, {
    reviveFeature(parseFeature) {
      const feature = parseFeature() as OverlayFeature;
      feature.properties = packAttributes(feature.properties);
      return addFeature(feature);
    },
  });
  await runSteps(reader.readRoot());
}

export async function loadOverlayGeometry(
  services: AppServices,
  overlay: MapOverlay,
): Promise<OverlayCollection> {
  const features: OverlayFeature[] = [];
  await readStoredFeatures(services, overlay, function* (feature) {
    features.push(feature);
  });
  return { type: 'FeatureCollection', features };
}

export async function loadOverlayIndex(
  services: AppServices,
  overlay: MapOverlay,
): Promise<OverlayIndex> {
  const { addFeature, index } = createIndexBuilder();
  await readStoredFeatures(services, overlay, addFeature);
  return index;
}

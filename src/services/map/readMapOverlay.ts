import { joinChunks } from '../../domain/collections';
import { AppError, toAppError } from '../../domain/errors';
import type { TaskControls } from '../../domain/tasks/task';
import {
  createStepRunner,
  type ProgressRange,
  type StepRunner,
} from '../tasks/createStepRunner';
import {
  createFeatureCollector,
  type FeatureCollector,
  type ParsedOverlay,
} from './featureCollector';
import { splitContent, type FileContent } from './fileContent';
import {
  detectDocumentFormat,
  OVERLAY_EXTENSION_PATTERN,
  selectMapPaths,
} from './mapFormats';
import { assertOverlayLimit } from './overlayLimits';
import { readGeoJson } from './readGeoJson';
import { readGpx } from './readGpx';
import { readKml } from './readKml';
import { readShapefile, type ShapefileParts } from './readShapefile';
import { createTextCursor } from './textCursor';
import { isZip, listPackedEntries, unpackEntry } from './zipEntries';

const TEXT_READERS = { json: readGeoJson, kml: readKml, gpx: readGpx };
const SIDECAR_EXTENSIONS = ['dbf', 'prj', 'cpg'] as const;
const UNPACKING_SHARE = 0.45;
/** The rest is for the labels. */
const READING_SHARE = 0.95;

interface ParseContext {
  collector: FeatureCollector;
  runSteps: StepRunner;
}

async function readDocument(
  { collector, runSteps }: ParseContext,
  fileName: string,
  content: FileContent,
  range: ProgressRange,
): Promise<void> {
  const format = detectDocumentFormat(content[0] ?? '');
  if (format === 'shapefile') {
    throw new AppError('overlayNeedsZip', 'A .shp file came without its .dbf');
  }
  if (format === 'unknown' || format === 'otherXml') {
    throw new AppError(
      format === 'unknown' && OVERLAY_EXTENSION_PATTERN.test(fileName)
        ? 'overlayDamaged'
        : 'overlayUnsupported',
      `format must be a map format, received ${format}`,
    );
  }
  const cursor = createTextCursor(content);
  await runSteps(TEXT_READERS[format](cursor, collector), range);
}

function isArchive(content: FileContent): content is Uint8Array[] {
  return typeof content[0] === 'object' && isZip(content[0]);
}

/** Returns each map document of an archive with its sidecar files, after which the archive is freed. */
async function unpackLayers(content: Uint8Array[], runSteps: StepRunner) {
  const entries = new Map(
    listPackedEntries(joinChunks(content.splice(0))).map(entry => [
      entry.path.toLowerCase(),
      entry,
    ]),
  );
  const paths = selectMapPaths([...entries.keys()]);
  if (paths.length === 0) {
    throw new AppError('overlayUnsupported', 'The archive has no map entry');
  }
  let unpackedBytes = 0;

  async function unpackPath(path: string, range?: ProgressRange) {
    const entry = entries.get(path);
    assertOverlayLimit('sizeBytes', (unpackedBytes += entry?.sizeBytes ?? 0));
    return entry && runSteps(unpackEntry(entry), range);
  }

  const layers = [];
  for (const [index, path] of paths.entries()) {
    const share = UNPACKING_SHARE / paths.length;
    const range = [index * share, (index + 1) * share] as const;
    const chunks = splitContent(
      (await unpackPath(path, range)) ?? new Uint8Array(),
    );
    const isShapefile = detectDocumentFormat(chunks[0] ?? '') === 'shapefile';
    const sidecars: Omit<ShapefileParts, 'shp'> = {};
    for (const extension of isShapefile ? SIDECAR_EXTENSIONS : []) {
      sidecars[extension] = await unpackPath(path.replace(/\w+$/, extension));
    }
    layers.push({ path, chunks, isShapefile, sidecars });
  }
  return layers;
}

async function readArchive(context: ParseContext, content: Uint8Array[]) {
  const { collector, runSteps } = context;
  const layers = await unpackLayers(content, runSteps);
  for (const [
    index,
    { path, chunks, isShapefile, sidecars },
  ] of layers.entries()) {
    const scaleFraction = (fraction: number) =>
      UNPACKING_SHARE +
      ((READING_SHARE - UNPACKING_SHARE) * (index + fraction)) / layers.length;
    if (!isShapefile) {
      await readDocument(context, path, chunks, [
        scaleFraction(0),
        scaleFraction(1),
      ]);
      continue;
    }
    const parts = { shp: joinChunks(chunks.splice(0)), ...sidecars };
    await readShapefile(parts, (feature, rowFraction) => {
      const fraction = scaleFraction(rowFraction);
      return runSteps(collector.addFeature(feature), [fraction, fraction]);
    });
  }
}

/**
 * Reads KML, KMZ, GPX, GeoJSON or a zipped shapefile. properties.name of each feature is its
 * default label. A valid file without geometry gives no features.
 */
export async function readMapOverlay(
  fileName: string,
  content: FileContent,
  controls: TaskControls,
): Promise<ParsedOverlay> {
  const collector = createFeatureCollector();
  const context = { collector, runSteps: createStepRunner(controls) };
  try {
    await (isArchive(content)
      ? readArchive(context, content)
      : readDocument(context, fileName, content, [0, READING_SHARE]));
    const overlay = await context.runSteps(collector.buildOverlay());
    controls.onProgress?.(1);
    return overlay;
  } catch (error) {
    throw toAppError(error, 'overlayDamaged');
  }
}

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

async function readArchive(context: ParseContext, bytes: Uint8Array) {
  const { collector, runSteps } = context;
  const entries = new Map(
    listPackedEntries(bytes).map(entry => [entry.path.toLowerCase(), entry]),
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

  // A function of its own, so that no variable of the loop holds the whole entry.
  async function unpackChunks(path: string, range: ProgressRange) {
    return splitContent((await unpackPath(path, range)) ?? new Uint8Array());
  }

  for (const [index, path] of paths.entries()) {
    const scaleFraction = (fraction: number) =>
      (READING_SHARE * (index + fraction)) / paths.length;
    const content = await unpackChunks(path, [
      scaleFraction(0),
      scaleFraction(0.5),
    ]);
    if (detectDocumentFormat(content[0] ?? '') !== 'shapefile') {
      const range = [scaleFraction(0.5), scaleFraction(1)] as const;
      await readDocument(context, path, content, range);
      continue;
    }
    const parts: ShapefileParts = { shp: joinChunks(content.splice(0)) };
    for (const extension of SIDECAR_EXTENSIONS) {
      parts[extension] = await unpackPath(path.replace(/\w+$/, extension));
    }
    await readShapefile(parts, (feature, rowFraction) => {
      const fraction = scaleFraction((1 + rowFraction) / 2);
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
      ? readArchive(context, joinChunks(content.splice(0)))
      : readDocument(context, fileName, content, [0, READING_SHARE]));
    const overlay = await context.runSteps(collector.buildOverlay());
    controls.onProgress?.(1);
    return overlay;
  } catch (error) {
    throw toAppError(error, 'overlayDamaged');
  }
}

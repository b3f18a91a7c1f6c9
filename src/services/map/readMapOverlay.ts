import { AppError, toAppError, type ErrorValues } from '../../domain/errors';
import type { ParseResult } from '../../domain/parsing/parseResult';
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
import {
  decodeDocument,
  detectDocumentFormat,
  OVERLAY_EXTENSION_PATTERN,
  selectMapPaths,
  type FileContent,
} from './mapFormats';
import { assertOverlayLimit } from './overlayLimits';
import { readGeoJson } from './readGeoJson';
import { readGpx } from './readGpx';
import { readKml } from './readKml';
import { readShapefile, type ShapefileParts } from './readShapefile';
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
  const format = detectDocumentFormat(content);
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
  const text =
    typeof content === 'string'
      ? content
      : await runSteps(decodeDocument(content));
  await runSteps(TEXT_READERS[format](text, collector), range);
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

  for (const [index, path] of paths.entries()) {
    const scaleFraction = (fraction: number) =>
      (READING_SHARE * (index + fraction)) / paths.length;
    const content =
      (await unpackPath(path, [scaleFraction(0), scaleFraction(0.5)])) ??
      new Uint8Array();
    if (detectDocumentFormat(content) !== 'shapefile') {
      const range = [scaleFraction(0.5), scaleFraction(1)] as const;
      await readDocument(context, path, content, range);
      continue;
    }
    const parts: ShapefileParts = { shp: content };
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
export async function parseMapOverlay(
  fileName: string,
  content: FileContent,
  controls: TaskControls = {},
): Promise<ParseResult<ParsedOverlay> & { errorValues?: ErrorValues }> {
  const collector = createFeatureCollector();
  const context = { collector, runSteps: createStepRunner(controls) };
  try {
    assertOverlayLimit('sizeBytes', content.length);
    await (typeof content !== 'string' && isZip(content)
      ? readArchive(context, content)
      : readDocument(context, fileName, content, [0, READING_SHARE]));
    const value = await context.runSteps(collector.buildOverlay());
    controls.onProgress?.(1);
    return { ok: true, value };
  } catch (error) {
    const { code, values } = toAppError(error, 'overlayDamaged');
    const hasValues = Object.keys(values).length > 0;
    return {
      ok: false,
      errorCode: code,
      ...(hasValues && { errorValues: values }),
    };
  }
}

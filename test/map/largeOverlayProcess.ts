// Imports and draws a map file, and does so again after a restart. Prints the peak of live memory.
import { truncateSync } from 'node:fs';
import { listMapOverlays } from '../../src/repositories/map/mapOverlayRepository';
import { openAppServices } from '../../src/services/appServices';
import { loadOverlayIndex } from '../../src/services/map/overlayStore';
import { importMapOverlay } from '../../src/usecases/map/importMapOverlay';
import { createNodeAdapters } from '../adapters/createNodeAdapters';
import { drawOverlay } from '../support/drawOverlay';

/** A sample collects garbage, so sampling each pause would take most of the time. */
const PAUSES_PER_SAMPLE = 8;

const [rootDirectory, path] = JSON.parse(process.argv[2]);
let peakBytes = 0;
let pauseCount = 0;

/** `external` has the ArrayBuffers, and the long strings that Node keeps outside the heap. */
function getUsedBytes() {
  const { heapUsed, external } = process.memoryUsage();
  return heapUsed + external;
}

function measureLiveBytes() {
  // The second collection waits until the first has freed its ArrayBuffers.
  gc();
  gc({ type: 'minor' });
  return getUsedBytes();
}

function sampleMemory() {
  if (getUsedBytes() > peakBytes) {
    peakBytes = Math.max(peakBytes, measureLiveBytes());
  }
}

function countPause() {
  if (++pauseCount % PAUSES_PER_SAMPLE === 0) {
    sampleMemory();
  }
}

function openSampledServices() {
  const adapters = createNodeAdapters(rootDirectory);
  for (const name of ['readText', 'readBase64', 'writeText']) {
    const callAdapter = adapters.files[name];
    adapters.files[name] = (...parameters) =>
      callAdapter(...parameters).finally(sampleMemory);
  }
  adapters.documents.pickedPaths = [path];
  return openAppServices(adapters);
}

async function drawStoredOverlay(services) {
  const [overlay] = await listMapOverlays(services.database);
  const index = await loadOverlayIndex(services, overlay);
  const lineCount = drawOverlay({ ...overlay, index });
  sampleMemory();
  const shapes = index.listShapes(overlay.bounds);
  return {
    lineCount,
    shapeCount: shapes.length,
    lastName: shapes.at(-1).properties.name,
  };
}

async function importAndReopen() {
  const services = await openSampledServices();
  const startBytes = measureLiveBytes();
  const timer = setInterval(countPause);
  const { geometry, vertexCount } = await importMapOverlay(services, {});
  const firstDraw = await drawStoredOverlay(services);
  await services.database.close();
  // As after a power cut, the launch has to repair the file.
  truncateSync(services.fileStore.getFilePath('geometry', geometry.id));
  const laterDraw = await drawStoredOverlay(await openSampledServices());
  clearInterval(timer);
  process.stdout.write(
    JSON.stringify({
      vertexCount,
      firstDraw,
      laterDraw,
      startBytes,
      peakBytes,
    }),
  );
}

importAndReopen();

import type { Coordinates } from '../../src/domain/location/location';
import type {
  OverlayFeature,
  OverlayPosition,
} from '../../src/domain/map/mapOverlay';
import { toDiaryKm } from '../../src/domain/patrol/describeTrack';
import type { FieldRecord } from '../../src/domain/records/record';
import { getLocalTime, toDateTime } from '../../src/domain/time/dateTime';
import type { AppServices } from '../../src/services/appServices';
import { addMapOverlay } from '../../src/services/map/overlayStore';
import { addTrack } from '../../src/services/patrol/trackStore';
import type { RouteLeg } from './simulateRoute';
import { simulateTrack } from './simulateTrack';

const BEAT_CENTER: Coordinates = { lat: 21.1243, lng: 70.8242 };
/** An odd count puts BEAT_CENTER inside a compartment. */
const COMPARTMENTS_PER_SIDE = 3;
const COMPARTMENT_SIZE_DEG = 0.03;
const VERTICES_PER_EDGE = 8;

/** Bends a grid, so that neighbouring compartments share their winding boundary. */
function getGridPosition(column: number, row: number): OverlayPosition {
  const x = column - COMPARTMENTS_PER_SIDE / 2;
  const y = row - COMPARTMENTS_PER_SIDE / 2;
  return [
    BEAT_CENTER.lng + (x + 0.14 * Math.sin(2.9 * y + x)) * COMPARTMENT_SIZE_DEG,
    BEAT_CENTER.lat + (y + 0.12 * Math.sin(3.7 * x - y)) * COMPARTMENT_SIZE_DEG,
  ];
}

function createCompartment(index: number): OverlayFeature {
  const column = index % COMPARTMENTS_PER_SIDE;
  const row = Math.floor(index / COMPARTMENTS_PER_SIDE);
  const fractions = Array.from(
    { length: VERTICES_PER_EDGE },
    (_, step) => step / VERTICES_PER_EDGE,
  );
  const ring = [
    ...fractions.map(fraction => getGridPosition(column + fraction, row)),
    ...fractions.map(fraction => getGridPosition(column + 1, row + fraction)),
    ...fractions.map(fraction =>
      getGridPosition(column + 1 - fraction, row + 1),
    ),
    ...fractions.map(fraction => getGridPosition(column, row + 1 - fraction)),
    getGridPosition(column, row),
  ];
  return {
    type: 'Feature',
    properties: { name: String(index + 11) },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

export async function addSampleBeat(services: AppServices): Promise<void> {
  await addMapOverlay(services, {
    id: 'sample-beat',
    name: 'Sample beat',
    // The empty key selects each shape's own name.
    columns: { compartment: '' },
    isVisible: true,
    createdAt: toDateTime(new Date()),
    geoJson: {
      type: 'FeatureCollection',
      features: Array.from({ length: COMPARTMENTS_PER_SIDE ** 2 }, (_, index) =>
        createCompartment(index),
      ),
    },
  });
}

/** One route in three has a gap. */
async function addSampleTrack(
  services: AppServices,
  entry: FieldRecord<'tourDiary'>,
  seed: number,
): Promise<void> {
  const travel = entry.mode === 'vehicle' ? 'motorcycle' : 'foot';
  const durationS = travel === 'foot' ? 3000 : 700;
  const legs: RouteLeg[] = [
    { travel, durationS },
    { travel: 'rest', durationS: 900 },
    { travel, durationS: durationS / 2 },
    { travel, durationS: durationS / 4, isSilent: seed % 3 === 0 },
    { travel, durationS },
  ];
  const startDate = new Date(`${entry.date}T${entry.startTime}`);
  const track = simulateTrack({
    seed,
    legs,
    shape: 'loop',
    origin: BEAT_CENTER,
    startMs: startDate.getTime(),
    maxFixIntervalS: 8,
    jumpIntervalS: Infinity,
  });
  entry.track = await addTrack(services, track, toDateTime(startDate));
  entry.distanceKm = toDiaryKm(entry.track.distanceM);
  entry.endTime = getLocalTime(toDateTime(new Date(track.endMs)));
}

/** Gives the last routeCount diary entries among records a track, before they are inserted. */
export async function addSampleRoutes(
  services: AppServices,
  records: readonly FieldRecord[],
  routeCount: number,
  seed: number,
): Promise<void> {
  const entries = records
    .filter(record => record.type === 'tourDiary')
    .reverse();
  for (const [index, entry] of entries.slice(0, routeCount).entries()) {
    await addSampleTrack(services, entry, seed * 1000 + index);
  }
}

import {
  encodeTrackFile,
  parseTrackFile,
  summarizeTrack,
  type StoredTrack,
} from '../../domain/patrol/storedTrack';
import {
  splitSegments,
  trimTrack,
  type Track,
} from '../../domain/patrol/track';
import {
  decodeOutline,
  type RouteSegments,
} from '../../domain/patrol/trackOutline';
import type { AppServices } from '../appServices';

/** Writes track to a file, and returns what a draft or an entry stores as its `track`. */
export async function addTrack(
  { adapters, fileStore }: AppServices,
  track: Track,
  startedAt: string,
): Promise<StoredTrack> {
  const file = await fileStore.addFile('geometry', path =>
    adapters.files.writeText(path, encodeTrackFile(track)),
  );
  // The trim leaves out a pause before the first point.
  return { ...file, startedAt, ...summarizeTrack(trimTrack(track, track)) };
}

/** Returns the whole recording, or null when its file is missing or damaged. */
export async function loadWholeTrack(
  { adapters, fileStore }: AppServices,
  { id }: StoredTrack,
): Promise<Track | null> {
  const path = await fileStore.findIntactPath('geometry', id);
  return path ? parseTrackFile(await adapters.files.readText(path)) : null;
}

/** Like loadWholeTrack, for the part inside the entry's times. */
export async function loadTrimmedTrack(
  services: AppServices,
  storedTrack: StoredTrack,
): Promise<Track | null> {
  const track = await loadWholeTrack(services, storedTrack);
  return track && trimTrack(track, storedTrack);
}

/** Returns the lines to draw: those of the outline when the file is missing or damaged. */
export async function loadRouteSegments(
  services: AppServices,
  storedTrack: StoredTrack,
): Promise<RouteSegments> {
  const track = await loadTrimmedTrack(services, storedTrack);
  return track
    ? splitSegments(track.points)
    : decodeOutline(storedTrack.outline);
}

import { z } from 'zod';
import { dateTimeSchema } from '../schemas';
import { storedFileSchema } from '../storage/storedFile';
import { parseJsonObject } from '../storage/storedRow';
import {
  calculatePathDistanceM,
  summarizeGaps,
  type BreakKind,
  type Track,
} from './track';
import { encodeOutline } from './trackOutline';

/**
 * A diary entry's track. The file holds the whole recording, so that a trim can be corrected;
 * the other properties describe it within the entry's times.
 */
export const storedTrackSchema = storedFileSchema.extend({
  /** When the patrol began, in the offset of the entry's local times. */
  startedAt: dateTimeSchema,
  startMs: z.number(),
  endMs: z.number(),
  isMocked: z.boolean(),
  distanceM: z.number().min(0),
  gapCount: z.int().min(0),
  gapDistanceM: z.number().min(0),
  gapDurationMs: z.number().min(0),
  outline: z.string(),
});

export type StoredTrack = z.infer<typeof storedTrackSchema>;
export type TrackSummary = ReturnType<typeof summarizeTrack>;

export function summarizeTrack(track: Track) {
  const { startMs, endMs, isMocked, points } = track;
  return {
    startMs,
    endMs,
    isMocked,
    distanceM: Math.round(calculatePathDistanceM(points)),
    ...summarizeGaps(track),
    outline: encodeOutline(points),
  };
}

type PointTuple = [
  lat: number,
  lng: number,
  offsetMs: number,
  breakKind?: BreakKind,
];

/** A schema for each point would take most of the loading time on the phone. */
function isPointTuple(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    Number.isFinite(value[0]) &&
    Number.isFinite(value[1]) &&
    Number.isFinite(value[2])
  );
}

const trackFileSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  isMocked: z.boolean(),
  finalPauseMs: z.number().optional(),
  points: z.custom<PointTuple[]>(
    value => Array.isArray(value) && value.every(isPointTuple),
  ),
});

export function encodeTrackFile(track: Track): string {
  const points = track.points.map(
    ({ lat, lng, timestampMs, breakKind }): PointTuple => {
      const offsetMs = timestampMs - track.startMs;
      return breakKind ? [lat, lng, offsetMs, breakKind] : [lat, lng, offsetMs];
    },
  );
  return JSON.stringify({ ...track, points });
}

/** Returns null when text is not a track. */
export function parseTrackFile(text: string): Track | null {
  const { data } = trackFileSchema.safeParse(parseJsonObject(text));
  return data
    ? {
        ...data,
        points: data.points.map(tuple => ({
          lat: tuple[0],
          lng: tuple[1],
          timestampMs: data.startMs + tuple[2],
          breakKind: tuple[3],
        })),
      }
    : null;
}

import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { joinDetails } from '../collections';
import type { FieldFormat } from '../fields/codec';
import { formatDistance } from '../location/describeLocation';
import { roundNumber } from '../numbers';
import { getLocalTime, toDateTime } from '../time/dateTime';
import type { TrackSummary } from './storedTrack';

export function formatClockTime(timeMs: number): string {
  return getLocalTime(toDateTime(new Date(timeMs)));
}

export function formatElapsedTime(durationMs: number, t: TFunction): string {
  const minuteCount = Math.floor(durationMs / millisecondsInMinute);
  const hours = Math.floor(minuteCount / minutesInHour);
  const minutes = minuteCount % minutesInHour;
  return hours > 0
    ? t('reports.duration', { hours, minutes })
    : t('patrol.minutes', { minutes });
}

/** The diary states kilometres to 100 m, which is about what GPS can tell. */
export function toDiaryKm(distanceM: number): number {
  return roundNumber(distanceM / 1000, 1);
}

export function formatTrackKm(distanceM: number, t: TFunction): string {
  return `${toDiaryKm(distanceM)} ${t('units.km')}`;
}

/** Returns what a reader must know before relying on the track's distance. */
export function listTrackWarnings(
  summary: TrackSummary,
  t: TFunction,
): string[] {
  const { gapCount, gapDistanceM, gapDurationMs, isMocked } = summary;
  return [
    gapCount > 0 &&
      t('patrol.gaps', {
        count: gapCount,
        duration: formatElapsedTime(
          Math.max(gapDurationMs, millisecondsInMinute),
          t,
        ),
      }),
    gapDistanceM > 0 &&
      t('patrol.gapDistance', { distance: formatDistance(gapDistanceM, t) }),
    isMocked && t('patrol.mocked'),
  ].filter(text => text !== false);
}

/** Returns the measured distance and its warnings as one paragraph. */
export function describeTrack(summary: TrackSummary, t: TFunction): string {
  return joinDetails([
    `${t('patrol.measured')}: ${formatTrackKm(summary.distanceM, t)}`,
    listTrackWarnings(summary, t).join(' '),
  ]);
}

interface TrackedDistance {
  distanceKm: number | null;
  track: TrackSummary;
}

export function isDistanceCorrected({
  distanceKm,
  track,
}: TrackedDistance): boolean {
  return distanceKm !== null && distanceKm !== toDiaryKm(track.distanceM);
}

/** Returns the value of trackRemarksFormat, or null when the entry's distance needs no remark. */
export function deriveTrackRemarks({
  distanceKm,
  track,
}: Pick<TrackedDistance, 'distanceKm'> &
  Partial<TrackedDistance>): TrackedDistance | null {
  return track &&
    (track.gapCount > 0 ||
      track.gapDistanceM > 0 ||
      track.isMocked ||
      isDistanceCorrected({ distanceKm, track }))
    ? { distanceKm, track }
    : null;
}

export const trackRemarksFormat: FieldFormat<TrackedDistance> = {
  formatValue: (entry, { t }) =>
    [
      ...(isDistanceCorrected(entry)
        ? [t('patrol.corrected', { distanceKm: entry.distanceKm })]
        : []),
      ...listTrackWarnings(entry.track, t),
    ].join(' '),
};

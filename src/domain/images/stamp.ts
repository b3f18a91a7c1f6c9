import type { FormatContext } from '../formatContext';
import { formatAccuracy } from '../geo/describeLocation';
import { formatCoordinates } from '../geo/formatCoordinates';
import type { GpsFix } from '../geo/gpsFix';
import type { PhotoOrigin } from '../photo';
import { getLocalDate, toDateTime } from '../time/dateTime';
import { formatDate } from '../time/formatDate';
import type { Size } from './imageSize';

const NO_BREAK_SPACE = '\u00A0';
const MAX_CLOCK_DIFFERENCE_MS = 5 * 60 * 1000;
/** Gives 12.8 px in a preview 320 px wide. */
const FONT_SIZE_RATIO = 0.04;

/** White on this band has a contrast of 7:1 over a pure white scene. */
export const STAMP_COLORS = { band: 'rgba(0, 0, 0, 0.66)', text: '#FFFFFF' };
/** Leaves room for Gujarati vowel signs. */
export const STAMP_LINE_HEIGHT_RATIO = 1.45;
/** The staff name comes last, so only it can be cut off. */
export const STAMP_MAX_LINE_COUNT = 8;

export interface Stamp {
  text: string;
  origin: PhotoOrigin;
  /** True when the phone's clock is wrong, and the stamp therefore shows GPS time. */
  usesGpsTime: boolean;
}

interface StampInput {
  /** The current fix, or null when there is none. */
  fix: GpsFix | null;
  staffName: string;
  /** Date.now() */
  clockTimeMs: number;
  /** On the clock of fix.receivedAtMs. */
  monotonicTimeMs: number;
}

function formatFixLines(
  fix: GpsFix | null,
  { t, coordinateFormat }: FormatContext,
): string[] {
  if (!fix) {
    return [t('photos.stampNoFix')];
  }
  return [
    ...(fix.isMocked ? [t('photos.stampMockLocation')] : []),
    t('photos.stampFix', {
      coordinates: formatCoordinates(fix, coordinateFormat),
      accuracy: formatAccuracy(fix.accuracyM, t).replace(/ /g, NO_BREAK_SPACE),
    }),
  ];
}

export function createStamp(
  { fix, staffName, clockTimeMs, monotonicTimeMs }: StampInput,
  formatContext: FormatContext,
): Stamp {
  const { t, language } = formatContext;
  // A mock location's timestamp is as arbitrary as its coordinates.
  const trustedFix = fix?.isMocked ? null : fix;
  const gpsTimeMs = trustedFix
    ? trustedFix.timestampMs + monotonicTimeMs - trustedFix.receivedAtMs
    : clockTimeMs;
  const usesGpsTime =
    Math.abs(gpsTimeMs - clockTimeMs) > MAX_CLOCK_DIFFERENCE_MS;
  const takenAt = toDateTime(new Date(usesGpsTime ? gpsTimeMs : clockTimeMs));
  const dateTime = `${formatDate(getLocalDate(takenAt), language)}, ${takenAt.slice(11, 19)}`;
  return {
    text: [
      ...formatFixLines(fix, formatContext),
      usesGpsTime ? t('photos.stampGpsTime', { dateTime }) : dateTime,
      staffName.replace(/\s+/g, ' '),
    ].join('\n'),
    // Only the stamp can name a location as mock, so the photo's own fields omit it.
    origin: {
      lat: trustedFix?.lat ?? null,
      lng: trustedFix?.lng ?? null,
      takenAt,
    },
    usesGpsTime,
  };
}

/** Scales with imageSize, so the live stamp and the saved one have the same proportions. */
export function calculateStampMetrics({ width, height }: Size) {
  const fontSize = FONT_SIZE_RATIO * Math.min(width, height);
  return { fontSize, padding: 0.7 * fontSize };
}

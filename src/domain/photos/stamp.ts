import { joinDetails } from '../collections';
import type { FormatContext } from '../formatContext';
import { formatAccuracy } from '../location/describeLocation';
import { formatCoordinates } from '../location/formatCoordinates';
import { CURRENT_FIX_DURATION_MS, type GpsFix } from '../location/gpsFix';
import type { Size } from '../pixels';
import type { Profile } from '../profile/profile';
import { containsLocation } from '../sharing/locationPrivacy';
import { getLocalDate, toDateTime } from '../time/dateTime';
import { formatDate } from '../time/formatDate';
import type { PhotoOrigin } from './photo';

const NO_BREAK_SPACE = '\u00A0';
const MAX_CLOCK_DIFFERENCE_MS = 5 * 60 * 1000;
const GPS_ROLLOVER_INTERVAL_MS = 1024 * 7 * 24 * 3600 * 1000;
const LAST_GPS_ROLLOVER_MS = Date.UTC(2019, 3, 7);
/** Gives 12.8 px in a preview 320 px wide. */
const FONT_SIZE_RATIO = 0.04;

/** White on this band has a contrast of 7:1 over a pure white scene. */
export const STAMP_COLORS = { band: 'rgba(0, 0, 0, 0.66)', text: '#FFFFFF' };
/** Leaves room for Gujarati vowel signs. */
export const STAMP_LINE_HEIGHT_RATIO = 1.45;
/** The staff line comes last, so only it can be cut off. */
export const STAMP_MAX_LINE_COUNT = 8;
/** Fits two lines of the stamp. */
export const MAX_CAPTION_LENGTH = 60;

export interface Stamp {
  text: string;
  origin: PhotoOrigin;
  /** True when the phone's clock is wrong, and the stamp therefore shows GPS time. */
  usesGpsTime: boolean;
}

type Staff = Pick<
  Profile,
  'name' | 'designation' | 'beat' | 'range' | 'division'
>;

interface StampInput {
  /** The current or aged fix, or null when there is neither. */
  fix: GpsFix | null;
  staff: Staff | null;
  caption: string;
  /** Date.now() */
  clockTimeMs: number;
  /** On the clock of fix.receivedAtMs. */
  monotonicTimeMs: number;
}

function formatFixLine(fix: GpsFix, { t, coordinateFormat }: FormatContext) {
  return t('photos.stampFix', {
    coordinates: formatCoordinates(fix, coordinateFormat),
    accuracy: formatAccuracy(fix.accuracyM, t).replace(/ /g, NO_BREAK_SPACE),
  });
}

/** Returns the name, the designation and the smallest unit of the posting. */
function formatStaffLine(staff: Staff, { t }: FormatContext): string {
  const unit =
    (['beat', 'range'] as const).find(name => staff[name]) ?? 'division';
  return joinDetails([
    staff.name,
    staff.designation !== 'Other' && t(`designations.${staff.designation}`),
    `${t(`profile.${unit}`)}: ${staff[unit]}`,
  ]);
}

/** Typed text must not add a line to the stamp. */
function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The GPS week number wraps at 1,024, so an old receiver can date its fixes 19.6 years early. */
function correctRollover(timestampMs: number): number {
  return timestampMs < LAST_GPS_ROLLOVER_MS
    ? timestampMs + GPS_ROLLOVER_INTERVAL_MS
    : timestampMs;
}

export function createStamp(
  { fix, staff, caption, clockTimeMs, monotonicTimeMs }: StampInput,
  formatContext: FormatContext,
): Stamp {
  const { t, language } = formatContext;
  const fixAgeMs = fix ? monotonicTimeMs - fix.receivedAtMs : 0;
  const fixAgeS =
    fixAgeMs < CURRENT_FIX_DURATION_MS
      ? undefined
      : Math.round(fixAgeMs / 1000);
  // A mock location's timestamp is as arbitrary as its coordinates.
  const gpsTimeMs =
    fix && !fix.isMocked
      ? correctRollover(fix.timestampMs) + fixAgeMs
      : clockTimeMs;
  const usesGpsTime =
    Math.abs(gpsTimeMs - clockTimeMs) > MAX_CLOCK_DIFFERENCE_MS;
  const takenAt = toDateTime(new Date(usesGpsTime ? gpsTimeMs : clockTimeMs));
  const dateTime = `${formatDate(getLocalDate(takenAt), language)}, ${takenAt.slice(11, 19)}`;
  const lines = [
    // The quotation marks keep a caption apart from what the app measured.
    caption.trim() && `“${collapseWhitespace(caption)}”`,
    fix?.isMocked && t('photos.warnings.mocked'),
    fix ? formatFixLine(fix, formatContext) : t('photos.stampNoFix'),
    fixAgeS && t('photos.fixAge', { fixAgeS }),
    usesGpsTime ? t('photos.stampGpsTime', { dateTime }) : dateTime,
    staff && collapseWhitespace(formatStaffLine(staff, formatContext)),
  ];
  return {
    text: lines.filter(Boolean).join('\n'),
    origin: {
      lat: fix?.lat ?? null,
      lng: fix?.lng ?? null,
      accuracyM: fix?.accuracyM ?? null,
      ...(fix?.isMocked && { isMocked: true }),
      ...(caption !== '' &&
        containsLocation(caption) && { hasCaptionLocation: true }),
      fixAgeS,
      takenAt,
      timeSource: 'capture',
      source: 'camera',
    },
    usesGpsTime,
  };
}

/** Scales with imageSize, so the live stamp and the saved one have the same proportions. */
export function calculateStampMetrics({ width, height }: Size) {
  const fontSize = FONT_SIZE_RATIO * Math.min(width, height);
  return { fontSize, padding: 0.7 * fontSize };
}

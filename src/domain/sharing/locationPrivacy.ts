import { isInGujarat } from '../location/location';
import { LINK_PATTERN } from '../parsing/coordinates/parseMapLink';
import { normalizeText } from '../parsing/normalizeText';
import { parseCoordinates } from '../parsing/parseCoordinates';
import type { Photo } from '../photos/photo';
import type { RecordType } from '../records/record';

const DEFAULT_CHOICES = { chat: false, report: true };

/** What the parser refuses and a reader can use: half a pair, or a short pair in Gujarat. */
const ANGLE_PATTERN = /\d\.\d{3}|\d ?° ?\d|\b2[0-4]\.\d+\W+(6[89]|7[0-4])\.\d/;
/** A plus code, or a UTM easting and a northing of Gujarat in either order. */
const GRID_PATTERN =
  /[2-9cfghjmpqrvwx]{4}\+[2-9cfghjmpqrvwx]{2}|\d{6}(\.\d+)?\D{1,12}2[2-7]\d{5}(?!\d)|2[2-7]\d{5}(\.\d+)?\D{1,12}0?\d{6}(?!\d)/i;
/** Both angles of a point in Gujarat have two digits, so a tree number or a count needs no parsing. */
const TWO_NUMBERS_PATTERN = /\d\d\D.*\d\d/;
const DOTTED_DATE_PATTERN = /\b\d\d?\.\d\d?\.20\d\d\b/g;

export type ShareChannel = keyof typeof DEFAULT_CHOICES;

/** The remembered positions of "Include location", by `<channel>.<record type>`. */
export type LocationChoices = Record<string, boolean>;

/** True only when the switch is on for every one of recordTypes. */
export function isLocationIncluded(
  choices: LocationChoices,
  channel: ShareChannel,
  recordTypes: readonly RecordType[],
): boolean {
  return recordTypes.every(
    type => choices[`${channel}.${type}`] ?? DEFAULT_CHOICES[channel],
  );
}

export function createLocationChoices(
  channel: ShareChannel,
  recordTypes: readonly RecordType[],
  includesLocation: boolean,
): LocationChoices {
  return Object.fromEntries(
    recordTypes.map(type => [`${channel}.${type}`, includesLocation]),
  );
}

/** A version 1 photo has no source, so it counts as stamped whenever it has coordinates. */
export function hasLocationStamp({ source, lat }: Photo): boolean {
  return source !== 'gallery' && lat !== null;
}

/** True when text, which the user typed, holds coordinates or a link. */
export function containsLocation(text: string): boolean {
  const plainText = normalizeText(text).replace(DOTTED_DATE_PATTERN, 'date');
  if (
    plainText.search(LINK_PATTERN) >= 0 ||
    ANGLE_PATTERN.test(plainText) ||
    GRID_PATTERN.test(plainText)
  ) {
    return true;
  }
  if (!TWO_NUMBERS_PATTERN.test(plainText)) {
    return false;
  }
  const result = parseCoordinates(plainText);
  return result.ok
    ? isInGujarat(result.value)
    : result.errorCode === 'coordinatesMultiple';
}

import type { Coordinates } from '../geo/location';
import { normalizeText } from './normalizeText';
import type { ParseResult } from './parseResult';

export function parseCoordinates(text: string): ParseResult<Coordinates> {
  const match = /^(-?\d+(?:\.\d+)?)[, ]+(-?\d+(?:\.\d+)?)$/.exec(
    normalizeText(text),
  );
  const value = { lat: Number(match?.[1]), lng: Number(match?.[2]) };
  return Math.abs(value.lat) <= 90 && Math.abs(value.lng) <= 180
    ? { ok: true, value }
    : { ok: false, errorCode: 'coordinatesUnreadable' };
}

import type { CoordinateFormat } from '../preferences';
import type { Coordinates } from './location';

export function formatCoordinates(
  { lat, lng }: Coordinates,
  _format: CoordinateFormat,
): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

import { roundNumber } from '../numbers';
import type { CoordinateFormat } from '../settings/preferences';
import type { Coordinates } from './location';

/** The last digit of each format is 0.1 to 0.3 m on the ground. */
const DEGREE_DECIMALS = 6;
const MINUTE_DECIMALS = 4;
const SECOND_DECIMALS = 2;

function padComponent(value: number, decimalCount: number): string {
  return (value < 10 ? '0' : '') + value.toFixed(decimalCount);
}

function formatDegrees(angleDeg: number): string {
  // Rounding first drops the sign of a value that rounds to zero.
  return roundNumber(angleDeg, DEGREE_DECIMALS).toFixed(DEGREE_DECIMALS);
}

// The total is rounded before it is split, so no component can round up to 60.
export function formatMinutes(magnitudeDeg: number, decimalCount: number) {
  const totalMinutes = roundNumber(magnitudeDeg * 60, decimalCount);
  const minutes = padComponent(totalMinutes % 60, decimalCount);
  return `${Math.floor(totalMinutes / 60)}°${minutes}'`;
}

export function formatSeconds(magnitudeDeg: number, decimalCount: number) {
  const totalSeconds = roundNumber(magnitudeDeg * 3600, decimalCount);
  const minutes = padComponent(Math.floor(totalSeconds / 60) % 60, 0);
  const seconds = padComponent(totalSeconds % 60, decimalCount);
  return `${Math.floor(totalSeconds / 3600)}°${minutes}'${seconds}"`;
}

/** A line can break only between the two angles. decimalMinutes follows Garmin's layout. */
export function formatCoordinates(
  { lat, lng }: Coordinates,
  format: CoordinateFormat,
): string {
  function formatAngle(angleDeg: number, hemisphere: string): string {
    switch (format) {
      case 'decimalDegrees':
        return formatDegrees(angleDeg);
      case 'decimalMinutes':
        return hemisphere + formatMinutes(Math.abs(angleDeg), MINUTE_DECIMALS);
      case 'minutesSeconds':
        return formatSeconds(Math.abs(angleDeg), SECOND_DECIMALS) + hemisphere;
    }
  }
  const separator = format === 'decimalDegrees' ? ', ' : ' ';
  return (
    formatAngle(lat, lat < 0 ? 'S' : 'N') +
    separator +
    formatAngle(lng, lng < 0 ? 'W' : 'E')
  );
}

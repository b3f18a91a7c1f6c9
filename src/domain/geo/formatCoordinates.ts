import { roundNumber } from '../numbers';
import type { CoordinateFormat } from '../preferences';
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
function formatMinutes(magnitudeDeg: number): string {
  const totalMinutes = roundNumber(magnitudeDeg * 60, MINUTE_DECIMALS);
  const minutes = padComponent(totalMinutes % 60, MINUTE_DECIMALS);
  return `${Math.floor(totalMinutes / 60)}°${minutes}'`;
}

function formatSeconds(magnitudeDeg: number): string {
  const totalSeconds = roundNumber(magnitudeDeg * 3600, SECOND_DECIMALS);
  const minutes = padComponent(Math.floor(totalSeconds / 60) % 60, 0);
  const seconds = padComponent(totalSeconds % 60, SECOND_DECIMALS);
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
        return hemisphere + formatMinutes(Math.abs(angleDeg));
      case 'minutesSeconds':
        return formatSeconds(Math.abs(angleDeg)) + hemisphere;
    }
  }
  const separator = format === 'decimalDegrees' ? ', ' : ' ';
  return (
    formatAngle(lat, lat < 0 ? 'S' : 'N') +
    separator +
    formatAngle(lng, lng < 0 ? 'W' : 'E')
  );
}

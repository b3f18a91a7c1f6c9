import { formatMinutes, formatSeconds } from '../location/formatCoordinates';
import type { CoordinateFormat } from '../settings/preferences';
import {
  calculatePixelsPerDegree,
  getViewportBounds,
  type Viewport,
} from './viewport';

/** Wider than the longest label. */
const MIN_LINE_SPACING_PX = 96;
const DECIMAL_STEPS = [
  0.0001, 0.0002, 0.0005, 0.001, 0.002, 0.005, 0.01, 0.02, 0.05, 0.1, 0.2, 0.5,
];
const WHOLE_STEPS = [1, 2, 5, 10, 15, 30];
const MINUTE_STEPS_DEG = WHOLE_STEPS.map(minutes => minutes / 60);

/** The round intervals of each format, in degrees and ascending. */
const STEPS_DEG: Record<CoordinateFormat, number[]> = {
  decimalDegrees: [...DECIMAL_STEPS, ...WHOLE_STEPS],
  decimalMinutes: [
    ...DECIMAL_STEPS.map(minutes => minutes / 60),
    ...MINUTE_STEPS_DEG,
    ...WHOLE_STEPS,
  ],
  minutesSeconds: [
    ...WHOLE_STEPS.map(seconds => seconds / 3600),
    ...MINUTE_STEPS_DEG,
    ...WHOLE_STEPS,
  ],
};

function countDecimals(step: number): number {
  return Math.max(0, Math.ceil(-Math.log10(step) - 1e-9));
}

function formatAngle(
  degrees: number,
  stepDeg: number,
  format: CoordinateFormat,
): string {
  if (format === 'decimalDegrees' || stepDeg >= 1) {
    return `${degrees.toFixed(countDecimals(stepDeg))}°`;
  }
  return format === 'decimalMinutes' || stepDeg >= 1 / 60
    ? formatMinutes(degrees, countDecimals(stepDeg * 60))
    : formatSeconds(degrees, 0);
}

/** Returns the parallels and meridians in viewport, at a round interval of format. */
export function createGraticule(viewport: Viewport, format: CoordinateFormat) {
  const minStepDeg =
    MIN_LINE_SPACING_PX / calculatePixelsPerDegree(viewport.zoom);
  const stepDeg = STEPS_DEG[format].find(step => step >= minStepDeg) ?? 90;

  function listLines(
    minDeg: number,
    maxDeg: number,
    positiveSuffix: string,
    negativeSuffix: string,
  ) {
    const lines = [];
    for (
      let index = Math.ceil(minDeg / stepDeg);
      index * stepDeg <= maxDeg;
      index++
    ) {
      const degrees = index * stepDeg;
      const suffix = degrees < 0 ? negativeSuffix : positiveSuffix;
      lines.push({
        degrees,
        label: formatAngle(Math.abs(degrees), stepDeg, format) + suffix,
      });
    }
    return lines;
  }

  const { west, south, east, north } = getViewportBounds(viewport);
  return {
    parallels: listLines(south, north, 'N', 'S'),
    meridians: listLines(Math.max(west, -180), Math.min(east, 180), 'E', 'W'),
  };
}

import type { CoordinateFormat } from '../preferences';
import { getViewportBounds, WORLD_WIDTH_PX, type Viewport } from './viewport';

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

export interface GridLine {
  degrees: number;
  label: string;
}

function formatToStep(value: number, step: number): string {
  return value.toFixed(Math.max(0, Math.ceil(-Math.log10(step) - 1e-9)));
}

function padWholePart(text: string): string {
  return text.replace(/^\d\b/, '0$&');
}

function formatAngle(
  degrees: number,
  stepDeg: number,
  format: CoordinateFormat,
): string {
  if (format === 'decimalDegrees' || stepDeg >= 1) {
    return `${formatToStep(degrees, stepDeg)}°`;
  }
  const totalSeconds = Math.round(degrees * 3600_000) / 1000;
  const degreeText = `${Math.floor(totalSeconds / 3600)}°`;
  const minutes = (totalSeconds % 3600) / 60;
  if (format === 'decimalMinutes' || stepDeg >= 1 / 60) {
    return `${degreeText}${padWholePart(formatToStep(minutes, stepDeg * 60))}'`;
  }
  return `${degreeText}${padWholePart(String(Math.floor(minutes)))}'${padWholePart(String(totalSeconds % 60))}"`;
}

/** Returns the parallels and meridians in viewport, at a round interval of format. */
export function createGraticule(viewport: Viewport, format: CoordinateFormat) {
  const minStepDeg =
    (360 * MIN_LINE_SPACING_PX) / (WORLD_WIDTH_PX * 2 ** viewport.zoom);
  const stepDeg = STEPS_DEG[format].find(step => step >= minStepDeg) ?? 90;

  function listLines(
    minDeg: number,
    maxDeg: number,
    positiveSuffix: string,
    negativeSuffix: string,
  ) {
    const lines: GridLine[] = [];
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

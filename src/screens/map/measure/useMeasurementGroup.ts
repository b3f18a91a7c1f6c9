import { useMemo } from 'react';
import type { MapGroup } from '../../../adapters/map';
import { createDotMarker } from '../../../components/map/MapSymbols';
import type { Measurement } from '../../../domain/map/measurement';
import type { ShapeColors } from '../../../theme/mapColors';

const DOT_SIZE = 14;
const LINE_WIDTH = 3;
/** Each dot is a native marker. Earlier points still show as bends of the line. */
const MAX_DOT_COUNT = 16;

export function useMeasurementGroup(
  measurement: Measurement | null,
  colors: ShapeColors,
): MapGroup {
  return useMemo(() => {
    const points = measurement?.points ?? [];
    const isClosed = measurement?.kind === 'area' && points.length > 2;
    const line = isClosed ? [...points, ...points.slice(0, 1)] : points;
    const markers = points.map((coordinates, index) =>
      createDotMarker(String(index), coordinates, {
        size: DOT_SIZE,
        color: colors.strokeColor,
        testID: 'measure-point',
      }),
    );
    return {
      key: 'measurement',
      shapes: {
        ...colors,
        strokeWidth: LINE_WIDTH,
        polygons: isClosed ? [[line]] : [],
        lines: line.length > 1 ? [line] : [],
      },
      markers: markers.slice(-MAX_DOT_COUNT),
    };
  }, [measurement, colors]);
}

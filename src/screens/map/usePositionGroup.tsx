import computeDestinationPoint from 'geolib/es/computeDestinationPoint';
import { useMemo } from 'react';
import type { MapGroup, MapMarker } from '../../adapters/map';
import { MapDot } from '../../components/map/MapDot';
import { TargetMarker, TARGET_LAYOUT } from '../../components/map/TargetMarker';
import type { Coordinates } from '../../domain/geo/location';
import { useGps } from '../../hooks/useGps';
import type { ShapeColors } from '../../theme/mapColors';

const DOT_SIZE = 18;
const CIRCLE_SEGMENT_COUNT = 60;
const TARGET_LINE_WIDTH = 3;

function createCircle(center: Coordinates, radiusM: number): Coordinates[] {
  return Array.from({ length: CIRCLE_SEGMENT_COUNT }, (_, index) => {
    const { latitude, longitude } = computeDestinationPoint(
      center,
      radiusM,
      (360 * index) / CIRCLE_SEGMENT_COUNT,
    );
    return { lat: latitude, lng: longitude };
  });
}

/** Returns the user's position with its accuracy circle, and the line from there to target. */
export function usePositionGroup(
  target: Coordinates | undefined,
  colors: ShapeColors,
): MapGroup {
  const { fix } = useGps();
  return useMemo(() => {
    const markers: MapMarker[] = [];
    if (target) {
      markers.push({
        ...TARGET_LAYOUT,
        key: 'target',
        coordinates: target,
        view: <TargetMarker colors={colors} />,
      });
    }
    if (fix) {
      markers.push({
        key: 'position',
        coordinates: fix,
        view: (
          <MapDot
            size={DOT_SIZE}
            color={colors.strokeColor}
            testID="map-position"
          />
        ),
        size: { width: DOT_SIZE, height: DOT_SIZE },
        anchorY: 0.5,
      });
    }
    const shapes = {
      ...colors,
      strokeWidth: TARGET_LINE_WIDTH,
      polygons: fix?.accuracyM ? [[createCircle(fix, fix.accuracyM)]] : [],
      lines: fix && target ? [[fix, target]] : [],
    };
    return { key: 'position', shapes, markers };
  }, [fix, target, colors]);
}

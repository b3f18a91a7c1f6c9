import computeDestinationPoint from 'geolib/es/computeDestinationPoint';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapGroup, MapMarker } from '../../adapters/map';
import { createDotMarker, MapDot } from '../../components/map/MapSymbols';
import type { Coordinates } from '../../domain/location/location';
import { useGps } from '../../hooks/location/useGps';
import type { ShapeColors } from '../../theme/mapColors';
import { sizes, spacing } from '../../theme/tokens';

const RING_SIZE = spacing.xl;
const DOT_SIZE = 18;
const CIRCLE_SEGMENT_COUNT = 60;
const TARGET_LINE_WIDTH = 3;

/** A ring, which stays visible around the tip of a record's pin. */
function TargetMarker({
  colors: { strokeColor, fillColor },
}: {
  colors: ShapeColors;
}) {
  return (
    <View
      style={[
        styles.ring,
        { borderColor: strokeColor, backgroundColor: fillColor },
      ]}
    >
      <MapDot
        size={spacing.sm}
        color={strokeColor}
        testID="map-target-marker"
      />
    </View>
  );
}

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
  target: Coordinates | null | undefined,
  colors: ShapeColors,
): MapGroup {
  const { fix } = useGps();
  return useMemo(() => {
    const markers: MapMarker[] = [];
    if (target) {
      markers.push({
        key: 'target',
        coordinates: target,
        view: <TargetMarker colors={colors} />,
        size: { width: RING_SIZE, height: RING_SIZE },
        anchorY: 0.5,
      });
    }
    if (fix) {
      markers.push(
        createDotMarker('position', fix, {
          size: DOT_SIZE,
          color: colors.strokeColor,
          testID: 'map-position',
        }),
      );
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

const styles = StyleSheet.create({
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RING_SIZE / 2,
    borderWidth: sizes.accentEdge,
  },
});

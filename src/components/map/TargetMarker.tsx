import { StyleSheet, View } from 'react-native';
import type { ShapeColors } from '../../theme/mapColors';
import { sizes, spacing } from '../../theme/tokens';
import { MapDot } from './MapDot';

const RING_SIZE = spacing.xl;

export const TARGET_LAYOUT = {
  size: { width: RING_SIZE, height: RING_SIZE },
  anchorY: 0.5,
};

/** A ring, which stays visible around the tip of a record's pin. */
export function TargetMarker({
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

const styles = StyleSheet.create({
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RING_SIZE / 2,
    borderWidth: sizes.accentEdge,
  },
});

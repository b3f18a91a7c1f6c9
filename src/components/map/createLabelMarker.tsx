import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../adapters/map';
import type { OverlayLabel } from '../../domain/map/overlayLabels';
import { radius, spacing, typography } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { MapDot } from './MapDot';
import { MapText } from './MapText';

const DOT_SIZE = 14;
const NAME_HEIGHT = typography.caption.lineHeight;
const LABEL_SIZE = { width: 112, height: DOT_SIZE + NAME_HEIGHT };

function LabelView({ label, color }: { label: OverlayLabel; color: string }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {label.kind === 'point' && (
        <MapDot size={DOT_SIZE} color={color} testID="map-overlay-point" />
      )}
      {label.name ? <MapText style={styles.name}>{label.name}</MapText> : null}
    </View>
  );
}

export function createLabelMarker(
  label: OverlayLabel,
  color: string,
): MapMarker {
  const { coordinates, name } = label;
  return {
    key: [coordinates.lat, coordinates.lng, name, color].join(),
    coordinates,
    view: <LabelView label={label} color={color} />,
    size: LABEL_SIZE,
    anchorY: DOT_SIZE / 2 / LABEL_SIZE.height,
  };
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    frame: { alignItems: 'center' },
    name: {
      position: 'absolute',
      top: DOT_SIZE,
      maxWidth: '100%',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.xs,
      backgroundColor: colors.background,
    },
  }),
);

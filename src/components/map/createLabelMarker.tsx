import { View } from 'react-native';
import type { MapMarker } from '../../adapters/map';
import { splitLabel, type OverlayLabel } from '../../domain/map/overlayLabels';
import { radius, spacing, typography } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { MapDot, MapText } from './MapSymbols';

const DOT_SIZE = 14;
/** Fits one line of splitLabel in capitals. */
const LABEL_WIDTH = 160;

function LabelView({ label, color }: { label: OverlayLabel; color: string }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {label.hasDot && (
        <MapDot size={DOT_SIZE} color={color} testID="map-overlay-point" />
      )}
      {label.name ? (
        <View style={styles.name} testID="map-overlay-label">
          {splitLabel(label.name).map((line, index) => (
            <MapText key={index} style={styles.line}>
              {line}
            </MapText>
          ))}
        </View>
      ) : null}
    </View>
  );
}

export function createLabelMarker(
  label: OverlayLabel,
  color: string,
): MapMarker {
  const { coordinates, name, hasDot } = label;
  const height =
    (hasDot ? DOT_SIZE : 0) +
    splitLabel(name).length * typography.caption.lineHeight;
  return {
    key: [coordinates.lat, coordinates.lng, name, hasDot, color].join(),
    coordinates,
    view: <LabelView label={label} color={color} />,
    size: { width: name ? LABEL_WIDTH : DOT_SIZE, height },
    anchorY: hasDot ? DOT_SIZE / 2 / height : 0.5,
  };
}

const useStyles = createStyleHook(colors => ({
  frame: { alignItems: 'center' },
  name: {
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.xs,
    backgroundColor: colors.background,
  },
  line: { textAlign: 'center' },
}));

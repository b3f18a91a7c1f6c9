import { View, type ViewStyle } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { formatDistance } from '../../domain/location/describeLocation';
import { calculateScaleBar, type MapCamera } from '../../domain/map/viewport';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { MapText } from './MapSymbols';

/** style positions the bar over the map. */
export function ScaleBar({
  camera,
  style,
}: {
  camera: MapCamera;
  style: ViewStyle;
}) {
  const styles = useStyles();
  const { t } = useFormatContext();
  const { distanceM, widthPx } = calculateScaleBar(camera);
  return (
    <View style={[styles.container, style]} testID="map-scale">
      <MapText>{formatDistance(distanceM, t)}</MapText>
      <View style={[styles.bar, { width: widthPx }]} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {
    position: 'absolute',
    pointerEvents: 'none',
    padding: spacing.xs,
    paddingTop: 0,
    borderRadius: radius.xs,
    borderWidth: sizes.border,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  bar: {
    height: spacing.xs + sizes.border,
    borderWidth: 2 * sizes.border,
    borderTopWidth: 0,
    borderColor: colors.text,
  },
}));

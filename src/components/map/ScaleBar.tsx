import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { formatDistance } from '../../domain/geo/formatDistance';
import { calculateScaleBar } from '../../domain/map/scaleBar';
import type { MapCamera } from '../../domain/map/viewport';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { MapText } from './MapText';

/** style positions the bar over the map. */
export function ScaleBar({
  camera,
  style,
}: {
  camera: MapCamera;
  style: ViewStyle;
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { distanceM, widthPx } = calculateScaleBar(camera);
  return (
    <View style={[styles.container, style]} testID="map-scale">
      <MapText>{formatDistance(distanceM, t)}</MapText>
      <View style={[styles.bar, { width: widthPx }]} />
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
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
  }),
);

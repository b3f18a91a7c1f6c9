import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScaleBar } from '../../components/map/ScaleBar';
import { IconButton } from '../../components/ui/IconButton';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/map/camera';
import type { Viewport } from '../../domain/map/viewport';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';

interface MapControlsProps {
  viewport: Viewport;
  isFiltered: boolean;
  onOpenSheet(sheetName: 'layers' | 'filter'): void;
  onZoom(zoomStep: number): void;
  onShowPosition(): void;
}

/** The buttons and the scale bar. children appear at the top of the map. */
export function MapControls({
  viewport,
  isFiltered,
  onOpenSheet,
  onZoom,
  onShowPosition,
  children,
}: PropsWithChildren<MapControlsProps>) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
      <ScaleBar camera={viewport} style={styles.scaleBar} />
      <View style={styles.buttons}>
        <IconButton
          icon="layers-outline"
          accessibilityLabel={t('map.layers')}
          onPress={() => onOpenSheet('layers')}
          style={styles.button}
          testID="map-layers"
        />
        <IconButton
          icon={isFiltered ? 'funnel' : 'funnel-outline'}
          color={isFiltered ? 'onAccent' : 'text'}
          accessibilityLabel={t(isFiltered ? 'map.filterActive' : 'map.filter')}
          onPress={() => onOpenSheet('filter')}
          style={[styles.button, isFiltered && styles.activeButton]}
          testID="map-filter"
        />
        <IconButton
          icon="add"
          accessibilityLabel={t('map.zoomIn')}
          disabled={viewport.zoom >= MAX_ZOOM}
          onPress={() => onZoom(1)}
          style={styles.button}
          testID="map-zoom-in"
        />
        <IconButton
          icon="remove"
          accessibilityLabel={t('map.zoomOut')}
          disabled={viewport.zoom <= MIN_ZOOM}
          onPress={() => onZoom(-1)}
          style={styles.button}
          testID="map-zoom-out"
        />
        <IconButton
          icon="locate"
          color="accent"
          accessibilityLabel={t('map.myLocation')}
          onPress={() => onShowPosition()}
          style={styles.button}
          testID="map-my-location"
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    // The bottom strip stays free for the Google logo and the longitude labels.
    container: {
      gap: spacing.xs,
      padding: spacing.sm,
      paddingBottom: spacing.lg,
      pointerEvents: 'box-none',
    },
    scaleBar: { left: spacing.xs, bottom: spacing.xl + spacing.xs },
    buttons: {
      flex: 1,
      flexWrap: 'wrap-reverse',
      justifyContent: 'flex-end',
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
    button: {
      borderRadius: radius.md,
      borderWidth: sizes.border,
      borderColor: colors.inputBorder,
      backgroundColor: colors.background,
    },
    activeButton: {
      borderColor: colors.accent,
      backgroundColor: colors.accent,
    },
  }),
);

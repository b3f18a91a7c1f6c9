import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScaleBar } from '../../components/map/ScaleBar';
import { IconButton } from '../../components/ui/IconButton';
import { NoticeOutlet } from '../../components/ui/NoticeOutlet';
import { useFormatContext } from '../../context/PreferencesContext';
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
  const { t } = useFormatContext();
  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
      <ScaleBar camera={viewport} style={styles.scaleBar} />
      <View style={styles.lowerArea}>
        <View style={styles.notices}>
          <NoticeOutlet layer="content" />
        </View>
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
            accessibilityLabel={t(
              isFiltered ? 'map.filterActive' : 'map.filter',
            )}
            onPress={() => onOpenSheet('filter')}
            style={[styles.button, isFiltered && styles.activeButton]}
            testID="map-filter"
          />
          <IconButton
            icon="add"
            accessibilityLabel={t('map.zoomIn')}
            disabled={viewport.zoom >= MAX_ZOOM}
            isRepeatable
            onPress={() => onZoom(1)}
            style={styles.button}
            testID="map-zoom-in"
          />
          <IconButton
            icon="remove"
            accessibilityLabel={t('map.zoomOut')}
            disabled={viewport.zoom <= MIN_ZOOM}
            isRepeatable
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
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  // The bottom strip stays free for the Google logo and the longitude labels.
  container: {
    gap: spacing.xs,
    padding: spacing.sm,
    paddingBottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  scaleBar: { left: spacing.xs, bottom: spacing.xl + spacing.xs },
  lowerArea: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  // Above the scale bar and beside the buttons.
  notices: {
    flex: 1,
    marginRight: spacing.sm,
    marginBottom: spacing.xxl,
    pointerEvents: 'box-none',
  },
  buttons: {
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
}));

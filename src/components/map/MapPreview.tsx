import { useContext, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import type { MapCamera, Viewport } from '../../domain/map/viewport';
import type { Size } from '../../domain/pixels';
import { MAP_COLORS } from '../../theme/mapColors';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook, PaletteNameContext } from '../../theme/usePalette';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { BaseMapLayer } from './BaseMapLayer';
import { GridLayer } from './GridLayer';
import { GroupLayers } from './GroupLayers';
import { ScaleBar } from './ScaleBar';
import { useOverlayGroup } from './useOverlayGroup';

const MAX_LABEL_COUNT = 6;
/** From the side of the window to the content of a Card in a ScrollBody. */
const CARD_INSET = 2 * spacing.md + sizes.border;

function OverlayLayer({ viewport }: { viewport: Viewport }) {
  const colors = MAP_COLORS[useContext(PaletteNameContext)];
  const group = useOverlayGroup(viewport, colors.overlay, MAX_LABEL_COUNT);
  return <GroupLayers groups={[group]} viewport={viewport} />;
}

interface MapPreviewProps {
  height: number;
  /** Must keep its identity between renders. */
  getCamera(size: Size): MapCamera;
  onPress(): void;
  testID: string;
  /** Draws the subject above the base map and the overlays. */
  children(viewport: Viewport): ReactNode;
}

/** A fixed offline map below a button of its size, so the map's texts are not the button's label. */
export function MapPreview({
  height,
  getCamera,
  onPress,
  testID,
  children,
}: MapPreviewProps) {
  const styles = useStyles();
  const { t } = useFormatContext();
  // The usual width draws the map with its screen. Only another width draws it again.
  const [width, setWidth] = useState(
    Math.round(useWindowDimensions().width - 2 * CARD_INSET),
  );
  const viewport = useMemo(
    () => ({ width, height, ...getCamera({ width, height }) }),
    [width, height, getCamera],
  );
  return (
    <View
      // A covered screen can have no width.
      onLayout={event =>
        setWidth(Math.round(event.nativeEvent.layout.width) || width)
      }
      style={[styles.frame, { height }]}
      testID={testID}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <GridLayer viewport={viewport} layerScale={1} />
        <BaseMapLayer viewport={viewport} layerScale={1} />
        <OverlayLayer viewport={viewport} />
        {children(viewport)}
        <ScaleBar camera={viewport} style={styles.scaleBar} />
      </View>
      <Touchable
        accessibilityLabel={t('map.openMap')}
        onPress={() => onPress()}
        style={[StyleSheet.absoluteFill, styles.button]}
      >
        <View style={styles.disc}>
          <Icon name="expand-outline" color="accent" size={sizes.iconSmall} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.tile,
    borderWidth: sizes.border,
    borderColor: colors.cardBorder,
    backgroundColor: colors.secondSurface,
  },
  button: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.sm,
  },
  disc: {
    padding: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  scaleBar: { top: spacing.sm, right: spacing.sm },
}));

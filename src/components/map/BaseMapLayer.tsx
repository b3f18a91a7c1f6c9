import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { getBaseMapBounds, type BaseMap } from '../../domain/map/baseMap';
import { getBoundsFrame, getTileFrame } from '../../domain/map/tiles';
import { expandViewport, type Viewport } from '../../domain/map/viewport';
import { useBaseMaps, useTileImages } from '../../hooks/map/useBaseMaps';
import { sizes } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';

function BaseMapTiles({
  baseMap,
  viewport,
}: {
  baseMap: BaseMap;
  viewport: Viewport;
}) {
  const styles = useStyles();
  const images = useTileImages(baseMap, viewport);
  // From too far out for its tiles, a frame shows where to zoom in.
  if (images?.length === 0 && viewport.zoom < baseMap.levels[0].zoom) {
    return (
      <View
        style={[
          styles.tile,
          styles.extent,
          getBoundsFrame(getBaseMapBounds(baseMap), viewport),
        ]}
        testID="base-map-extent"
      />
    );
  }
  return images?.map(({ key, tile, uri }) => (
    <Image
      key={key}
      source={{ uri }}
      resizeMode="stretch"
      fadeDuration={0}
      style={[styles.tile, getTileFrame(tile, viewport)]}
      testID="base-map-tile"
    />
  ));
}

/** Fills its parent with the visible base maps. Its props are those of GridLayer, which it covers. */
export const BaseMapLayer = memo(function BaseMapLayerContent({
  viewport,
  layerScale,
}: {
  viewport: Viewport;
  layerScale?: number;
}) {
  const styles = useStyles();
  const { data: baseMaps = [] } = useBaseMaps();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {baseMaps
        .filter(({ isVisible }) => isVisible)
        .map(baseMap => (
          <BaseMapTiles
            key={baseMap.id}
            baseMap={baseMap}
            viewport={expandViewport(viewport, layerScale)}
          />
        ))}
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  layer: { pointerEvents: 'none' },
  tile: { position: 'absolute' },
  extent: {
    borderWidth: sizes.border,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
}));

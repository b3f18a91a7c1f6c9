import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker, MapRendererProps } from '../../adapters/map';
import { BaseMapLayer } from '../../components/map/BaseMapLayer';
import { GestureMap } from '../../components/map/GestureMap';
import { GridLayer } from '../../components/map/GridLayer';
import { getMarkerFrame } from '../../components/map/GroupLayers';
import type { Coordinates } from '../../domain/location/location';
import { calculateOffset } from '../../domain/map/viewport';
import type { BaseLayer } from '../../hooks/map/useBaseLayer';
import { PaletteNameContext } from '../../theme/usePalette';

function coversPoint(
  marker: MapMarker,
  point: Coordinates,
  zoom: number,
): boolean {
  // The frame is relative to point.
  const { left, top, width, height } = getMarkerFrame(
    marker,
    calculateOffset({ center: point, zoom }, marker.coordinates),
  );
  return left <= 0 && left + width >= 0 && top <= 0 && top + height >= 0;
}

/**
 * Draws groups on the tile map or the offline map. A tap on a pin is not reported, and a long
 * press on one reports the pin's point.
 */
export function MapRenderer({
  baseLayer,
  onPress,
  onLongPress,
  ...contentProps
}: MapRendererProps & { baseLayer: BaseLayer }) {
  const { layer, TileMap, isCheckingCache } = baseLayer;
  const { groups, viewport } = contentProps;
  const paletteName = useContext(PaletteNameContext);
  const findTopPin = (point: Coordinates) =>
    groups
      .flatMap(({ markers }) => markers)
      .filter(
        marker => marker.button && coversPoint(marker, point, viewport.zoom),
      )
      .pop();
  const rendererProps: MapRendererProps = {
    ...contentProps,
    onPress: point => findTopPin(point) ?? onPress(point),
    onLongPress: point => onLongPress(findTopPin(point)?.coordinates ?? point),
  };
  return (
    <>
      {layer && layer !== 'offline' && TileMap && (
        <TileMap
          // The SDK reads its colour scheme only when it is created.
          key={baseLayer.rendererKey + paletteName}
          {...rendererProps}
          groups={isCheckingCache ? [] : groups}
          layer={layer}
          colorScheme={paletteName}
          onReady={baseLayer.markMapReady}
          onTilesLoaded={baseLayer.markTilesLoaded}
        />
      )}
      {(layer === 'offline' || isCheckingCache) && (
        <View style={StyleSheet.absoluteFill}>
          <GestureMap {...rendererProps} testID="map-offline">
            <GridLayer viewport={viewport} />
            <BaseMapLayer viewport={viewport} />
          </GestureMap>
        </View>
      )}
    </>
  );
}

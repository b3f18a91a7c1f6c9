import { useMemo, type PropsWithChildren } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { MapRendererProps } from '../../adapters/map';
import { expandViewport } from '../../domain/map/viewport';
import { useMapGestures } from '../../hooks/map/useMapGestures';
import { MarkerLayer } from './MarkerLayer';
import { ShapeLayer } from './ShapeLayer';

/** A map that the app draws itself. children is its background, drawn for expandViewport(viewport). */
export function GestureMap({
  groups,
  testID,
  children,
  ...cameraProps
}: PropsWithChildren<MapRendererProps & { testID: string }>) {
  const { viewport } = cameraProps;
  const { gesture, transform, isDraggingRef } = useMapGestures(cameraProps);
  const layerViewport = useMemo(() => expandViewport(viewport), [viewport]);
  const { width, height } = layerViewport;
  const left = (viewport.width - width) / 2;
  const top = (viewport.height - height) / 2;
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame} testID={testID}>
        <Animated.View
          style={[styles.layer, { left, top, width, height, transform }]}
          testID="map-layer"
        >
          {children}
          {groups.map(({ key, shapes }) => (
            <ShapeLayer
              key={key}
              name={key}
              shapes={shapes}
              viewport={layerViewport}
            />
          ))}
          {groups.map(({ key, markers }) => (
            <MarkerLayer
              key={key}
              markers={markers}
              viewport={layerViewport}
              isDraggingRef={isDraggingRef}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  layer: { position: 'absolute' },
});

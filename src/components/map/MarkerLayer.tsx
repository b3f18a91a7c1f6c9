import { memo, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../adapters/map';
import { createProjection, type Viewport } from '../../domain/map/viewport';
import { Touchable } from '../ui/Touchable';

interface MarkerLayerProps {
  markers: readonly MapMarker[];
  viewport: Viewport;
  /** Presses are ignored while it is true. */
  isDraggingRef?: RefObject<boolean>;
}

export const MarkerLayer = memo(function MarkerLayerContent({
  markers,
  viewport,
  isDraggingRef,
}: MarkerLayerProps) {
  const { toPoint } = createProjection(viewport);
  return markers.map(({ key, coordinates, view, size, anchorY, button }) => {
    const { x, y } = toPoint(coordinates);
    const frame = {
      ...size,
      left: x - size.width / 2,
      top: y - size.height * anchorY,
    };
    return button ? (
      <Touchable
        key={key}
        {...button}
        onPress={() => isDraggingRef?.current || button.onPress()}
        style={[styles.marker, frame]}
      >
        {view}
      </Touchable>
    ) : (
      <View key={key} style={[styles.marker, styles.passive, frame]}>
        {view}
      </View>
    );
  });
});

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  passive: { pointerEvents: 'none' },
});

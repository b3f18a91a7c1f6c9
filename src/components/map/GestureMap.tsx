import { useMemo, type PropsWithChildren } from 'react';
import { Animated, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { MapRendererProps } from '../../adapters/map';
import { expandViewport } from '../../domain/map/viewport';
import { useMapGestures } from '../../hooks/map/useMapGestures';
import { sizes } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { GroupLayers } from './GroupLayers';

/** Wider than the finger that covers its centre. */
const HOLD_RING_RADIUS = sizes.touchTarget;

/** A map that the app draws itself. children is its background, drawn for expandViewport(viewport). */
export function GestureMap({
  groups,
  testID,
  children,
  ...cameraProps
}: PropsWithChildren<MapRendererProps & { testID: string }>) {
  const styles = useStyles();
  const { viewport } = cameraProps;
  const { gesture, transform, isDraggingRef, heldPoint } =
    useMapGestures(cameraProps);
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
          <GroupLayers
            groups={groups}
            viewport={layerViewport}
            isDraggingRef={isDraggingRef}
          />
        </Animated.View>
        {heldPoint && (
          <View
            style={[styles.holdRing, { left: heldPoint.x, top: heldPoint.y }]}
            testID="map-hold-ring"
          />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.secondSurface,
  },
  layer: { position: 'absolute' },
  holdRing: {
    position: 'absolute',
    width: 2 * HOLD_RING_RADIUS,
    height: 2 * HOLD_RING_RADIUS,
    margin: -HOLD_RING_RADIUS,
    borderRadius: HOLD_RING_RADIUS,
    borderWidth: sizes.accentEdge,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
}));

import { useLayoutEffect, useRef, useState, useEffectEvent } from 'react';
import { Animated } from 'react-native';
import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { MapRendererProps } from '../../adapters/map';
import { panCamera, scaleCamera } from '../../domain/map/camera';
import { createProjection, type MapCamera } from '../../domain/map/viewport';

const DOUBLE_TAP_SCALE = 2;
const DOUBLE_TAP_DISTANCE_PX = 32;

/**
 * Returns the map's gesture, and the transform that moves a layer drawn for viewport to the
 * camera of the running gesture. A frame sets three animated values and renders nothing.
 */
export function useMapGestures({
  viewport,
  onCameraMove,
  onCameraIdle,
  onLongPress,
}: Omit<MapRendererProps, 'groups'>) {
  const [{ translateX, translateY, scale }] = useState(() => ({
    translateX: new Animated.Value(0),
    translateY: new Animated.Value(0),
    scale: new Animated.Value(1),
  }));
  const liveViewportRef = useRef(viewport);
  const activeGestureCountRef = useRef(0);
  const isDraggingRef = useRef(false);

  function transformLayer(camera: MapCamera) {
    liveViewportRef.current = {
      ...viewport,
      center: camera.center,
      zoom: camera.zoom,
    };
    const { x, y } = createProjection(liveViewportRef.current).toPoint(
      viewport.center,
    );
    translateX.setValue(x - viewport.width / 2);
    translateY.setValue(y - viewport.height / 2);
    scale.setValue(2 ** (camera.zoom - viewport.zoom));
  }

  // A redraw can arrive after the next gesture began, which then continues from its own camera.
  const alignRedrawnLayer = useEffectEvent(() =>
    transformLayer(
      activeGestureCountRef.current > 0 ? liveViewportRef.current : viewport,
    ),
  );
  useLayoutEffect(() => alignRedrawnLayer(), [viewport]);

  function moveCamera(camera: MapCamera) {
    transformLayer(camera);
    onCameraMove(camera);
  }

  const lifecycle = {
    onActivate() {
      activeGestureCountRef.current += 1;
      isDraggingRef.current = true;
    },
    onDeactivate() {
      activeGestureCountRef.current -= 1;
      if (activeGestureCountRef.current === 0) {
        const { center, zoom } = liveViewportRef.current;
        onCameraIdle({ center, zoom });
        // A marker moves with the finger, so it can receive the release of a drag as a press.
        setTimeout(
          () => (isDraggingRef.current = activeGestureCountRef.current > 0),
          0,
        );
      }
    },
  };
  const pan = usePanGesture({
    ...lifecycle,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      moveCamera(
        panCamera(liveViewportRef.current, { x: changeX, y: changeY }),
      ),
  });
  const pinch = usePinchGesture({
    ...lifecycle,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      moveCamera(
        scaleCamera(liveViewportRef.current, scaleChange, {
          x: focalX,
          y: focalY,
        }),
      ),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_DISTANCE_PX,
    onActivate: point =>
      onCameraIdle(
        scaleCamera(liveViewportRef.current, DOUBLE_TAP_SCALE, point),
      ),
  });
  const longPress = useLongPressGesture({
    onActivate: point =>
      onLongPress(
        createProjection(liveViewportRef.current).toCoordinates(point),
      ),
  });

  return {
    gesture: useCompetingGestures(
      useSimultaneousGestures(pan, pinch),
      doubleTap,
      longPress,
    ),
    transform: [{ translateX }, { translateY }, { scale }],
    isDraggingRef,
  };
}

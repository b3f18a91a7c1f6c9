import isEqual from 'fast-deep-equal';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import {
  useCompetingGestures,
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { MapRendererProps } from '../../adapters/map';
import { panCamera, scaleCamera } from '../../domain/map/camera';
import {
  calculateOffset,
  createProjection,
  type MapCamera,
} from '../../domain/map/viewport';
import type { Point } from '../../domain/pixels';

const DOUBLE_TAP_SCALE = 2;
const DOUBLE_TAP_DISTANCE_PX = 32;
const TAP_DISTANCE_PX = 10;

/**
 * Returns the map's gesture, and the transform that moves a layer drawn for viewport to the
 * camera of the running gesture. A frame sets three animated values and renders nothing.
 */
export function useMapGestures({
  viewport,
  onCameraMove,
  onCameraIdle,
  onPress,
  onLongPress,
}: Omit<MapRendererProps, 'groups'>) {
  const [translation] = useState(() => new Animated.ValueXY());
  const [scale] = useState(() => new Animated.Value(1));
  const liveViewportRef = useRef(viewport);
  const tappedViewportRef = useRef(viewport);
  const activeGestureCountRef = useRef(0);
  const isDraggingRef = useRef(false);
  const [heldPoint, setHeldPoint] = useState<Point | null>(null);
  const hasMovedRef = useRef(false);

  function transformLayer(camera: MapCamera) {
    liveViewportRef.current = {
      ...viewport,
      center: camera.center,
      zoom: camera.zoom,
    };
    translation.setValue(calculateOffset(camera, viewport.center));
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
    hasMovedRef.current = true;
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
  const locatePoint = (point: Point) =>
    createProjection(liveViewportRef.current).toCoordinates(point);
  const singleTap = useTapGesture({
    maxDistance: TAP_DISTANCE_PX,
    onBegin: () => {
      tappedViewportRef.current = liveViewportRef.current;
    },
    onActivate(point) {
      // This follows the double-tap timeout, within which a tapped cluster can move the camera.
      if (isEqual(liveViewportRef.current, tappedViewportRef.current)) {
        onPress(locatePoint(point));
      }
    },
  });
  // It counts on release, so a finger that rests and then drags only pans.
  const longPress = useLongPressGesture({
    onActivate({ x, y }) {
      lifecycle.onActivate();
      hasMovedRef.current = false;
      setHeldPoint({ x, y });
    },
    onDeactivate(event) {
      lifecycle.onDeactivate();
      setHeldPoint(null);
      if (!event.canceled && !hasMovedRef.current) {
        onLongPress(locatePoint(event));
      }
    },
  });

  return {
    gesture: useCompetingGestures(
      useSimultaneousGestures(pan, pinch, longPress),
      useExclusiveGestures(doubleTap, singleTap),
    ),
    transform: [...translation.getTranslateTransform(), { scale }],
    isDraggingRef,
    /** Where a long press waits for its release. */
    heldPoint,
  };
}

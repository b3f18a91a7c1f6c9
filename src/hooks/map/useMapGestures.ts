import isEqual from 'fast-deep-equal';
import { useLayoutEffect, useState } from 'react';
import { Animated } from 'react-native';
import {
  useCompetingGestures,
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type LongPressGestureConfig,
  type PanGestureConfig,
  type PinchGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import type { MapRendererProps } from '../../adapters/map';
import { panCamera, scaleCamera } from '../../domain/map/camera';
import {
  calculateOffset,
  createProjection,
  type MapCamera,
  type Viewport,
} from '../../domain/map/viewport';
import type { Point } from '../../domain/pixels';

const DOUBLE_TAP_SCALE = 2;
const DOUBLE_TAP_DISTANCE_PX = 32;
const TAP_DISTANCE_PX = 10;

type GestureProps = Omit<MapRendererProps, 'groups'>;

function createGestureController(
  getProps: () => GestureProps,
  onHold: (point: Point | null) => void,
) {
  const translation = new Animated.ValueXY();
  const scale = new Animated.Value(1);
  const isDraggingRef = { current: false };
  let drawnViewport = getProps().viewport;
  let liveViewport = drawnViewport;
  let tappedViewport = drawnViewport;
  let activeGestureCount = 0;
  let hasMoved = false;

  function transformLayer({ center, zoom }: MapCamera) {
    liveViewport = { ...drawnViewport, center, zoom };
    translation.setValue(calculateOffset(liveViewport, drawnViewport.center));
    scale.setValue(2 ** (zoom - drawnViewport.zoom));
  }

  function moveCamera(camera: MapCamera) {
    hasMoved = true;
    transformLayer(camera);
    getProps().onCameraMove(camera);
  }

  const locatePoint = (point: Point) =>
    createProjection(liveViewport).toCoordinates(point);

  const lifecycle = {
    onActivate() {
      activeGestureCount += 1;
      isDraggingRef.current = true;
    },
    onDeactivate() {
      activeGestureCount -= 1;
      if (activeGestureCount === 0) {
        const { center, zoom } = liveViewport;
        getProps().onCameraIdle({ center, zoom });
        // A marker moves with the finger, so it can receive the release of a drag as a press.
        setTimeout(() => (isDraggingRef.current = activeGestureCount > 0), 0);
      }
    },
  };
  const pan: PanGestureConfig = {
    ...lifecycle,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      moveCamera(panCamera(liveViewport, { x: changeX, y: changeY })),
  };
  const pinch: PinchGestureConfig = {
    ...lifecycle,
    onUpdate: ({ scaleChange, focalX: x, focalY: y }) =>
      moveCamera(scaleCamera(liveViewport, scaleChange, { x, y })),
  };
  const doubleTap: TapGestureConfig = {
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_DISTANCE_PX,
    onActivate: point =>
      getProps().onCameraIdle(
        scaleCamera(liveViewport, DOUBLE_TAP_SCALE, point),
      ),
  };
  const singleTap: TapGestureConfig = {
    maxDistance: TAP_DISTANCE_PX,
    onBegin() {
      tappedViewport = liveViewport;
    },
    onActivate(point) {
      // This follows the double-tap timeout, within which a tapped cluster can move the camera.
      if (isEqual(liveViewport, tappedViewport)) {
        getProps().onPress(locatePoint(point));
      }
    },
  };
  // It counts on release, so a finger that rests and then drags only pans.
  const longPress: LongPressGestureConfig = {
    onActivate({ x, y }) {
      lifecycle.onActivate();
      hasMoved = false;
      onHold({ x, y });
    },
    onDeactivate(event) {
      lifecycle.onDeactivate();
      onHold(null);
      if (!event.canceled && !hasMoved) {
        getProps().onLongPress(locatePoint(event));
      }
    },
  };

  return {
    configs: { pan, pinch, doubleTap, singleTap, longPress },
    transform: [...translation.getTranslateTransform(), { scale }],
    isDraggingRef,
    /** A redraw can arrive after the next gesture began, which then continues from its own camera. */
    alignRedrawnLayer(viewport: Viewport) {
      drawnViewport = viewport;
      transformLayer(activeGestureCount > 0 ? liveViewport : viewport);
    },
  };
}

/**
 * Returns the map's gesture, and the transform that moves a layer drawn for viewport to the
 * camera of the running gesture. A frame sets three animated values and renders nothing.
 */
export function useMapGestures(props: GestureProps) {
  const getProps = useLatestCallback(() => props);
  const [heldPoint, setHeldPoint] = useState<Point | null>(null);
  // The library sends each new config to its native handler, and the map renders on every fix.
  const [{ configs, transform, isDraggingRef, alignRedrawnLayer }] = useState(
    () => createGestureController(getProps, setHeldPoint),
  );
  useLayoutEffect(
    () => alignRedrawnLayer(props.viewport),
    [alignRedrawnLayer, props.viewport],
  );
  return {
    gesture: useCompetingGestures(
      useSimultaneousGestures(
        usePanGesture(configs.pan),
        usePinchGesture(configs.pinch),
        useLongPressGesture(configs.longPress),
      ),
      useExclusiveGestures(
        useTapGesture(configs.doubleTap),
        useTapGesture(configs.singleTap),
      ),
    ),
    transform,
    isDraggingRef,
    /** Where a long press waits for its release. */
    heldPoint,
  };
}

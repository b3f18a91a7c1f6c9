import isEqual from 'fast-deep-equal';
import {
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Coordinates } from '../../domain/location/location';
import {
  clampZoom,
  POINT_ZOOM,
  selectInitialCamera,
  type MapSubject,
} from '../../domain/map/camera';
import { getGuidanceCamera, isOffCenter } from '../../domain/map/guidance';
import type { MapCamera } from '../../domain/map/viewport';
import type { Size } from '../../domain/pixels';
import { useFixListener, useGpsTracker } from '../location/useGps';
import { useIsScreenActive } from '../ui/useIsScreenActive';
import { createStore } from '../ui/useStore';

type FollowMode = 'off' | 'fitTarget' | 'keepZoom';

/** Moves the camera for the user, and follows the position towards target until the user pans. */
export function useCameraControl(
  subject: MapSubject,
  size: Size,
  target: Coordinates | null | undefined,
) {
  const { getCurrentFix } = useGpsTracker();
  const isActive = useIsScreenActive();
  const [initialCamera] = useState(() =>
    selectInitialCamera(subject, getCurrentFix(), size),
  );
  // The camera of each frame, which renders only the subscribers of the store.
  const [liveCamera] = useState(() => createStore(initialCamera));
  const [settledCamera, setSettledCamera] = useState(initialCamera);
  const viewport = useMemo(
    () => ({ ...settledCamera, ...size }),
    [settledCamera, size],
  );
  const settleCamera = useLatestCallback((camera: MapCamera) => {
    liveCamera.setValue(camera);
    setSettledCamera(camera);
  });
  const [followMode, setFollowMode] = useState<FollowMode>('off');
  const isFollowing = Boolean(target) && followMode !== 'off';

  function showPosition() {
    const fix = getCurrentFix();
    if (target) {
      setFollowMode('fitTarget');
      settleCamera(getGuidanceCamera(fix, target, size));
    } else if (fix) {
      settleCamera({ center: fix, zoom: Math.max(viewport.zoom, POINT_ZOOM) });
    }
  }

  useFixListener(isActive && isFollowing, fix => {
    if (!isOffCenter(fix, viewport)) {
      return;
    }
    if (followMode === 'fitTarget') {
      showPosition();
    } else {
      settleCamera({ center: fix, zoom: viewport.zoom });
    }
  });

  // A map that was opened for a place stays there for an earlier target, and follows a new one.
  const keepsCenterRef = useRef(Boolean(subject.center ?? subject.bounds));
  const handleTarget = useEffectEvent(() => {
    if (target && !keepsCenterRef.current) {
      showPosition();
    }
    if (target !== undefined) {
      keepsCenterRef.current = false;
    }
  });
  useLayoutEffect(() => handleTarget(), [target]);

  // A fix that arrives late never takes the map away from where the user has moved it.
  const hasHadFixRef = useRef(false);
  useFixListener(isActive, fix => {
    if (!hasHadFixRef.current && liveCamera.getValue() === initialCamera) {
      const camera = selectInitialCamera(subject, fix, size);
      if (!isEqual(camera, initialCamera)) {
        settleCamera(camera);
      }
    }
    hasHadFixRef.current = true;
  });

  return {
    viewport,
    liveCamera,
    isFollowing,
    showPosition,
    /** Reports one frame of a gesture. */
    dragCamera(camera: MapCamera) {
      setFollowMode('off');
      liveCamera.setValue(camera);
    },
    moveCamera: useLatestCallback((camera: MapCamera) => {
      setFollowMode('off');
      settleCamera(camera);
    }),
    endGesture: useLatestCallback(() => settleCamera(liveCamera.getValue())),
    zoomCamera(zoomStep: number) {
      const { center, zoom } = liveCamera.getValue();
      setFollowMode(isFollowing ? 'keepZoom' : 'off');
      settleCamera({ center, zoom: clampZoom(zoom + zoomStep) });
    },
  };
}

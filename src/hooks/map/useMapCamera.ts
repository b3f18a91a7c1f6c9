import { useCallback, useMemo, useState } from 'react';
import type { MapCamera, MapSize } from '../../domain/map/viewport';

/** The camera of each frame. It lives outside React state, so only its subscribers re-render. */
export interface LiveCamera {
  getCamera(): MapCamera;
  setCamera(camera: MapCamera): void;
  subscribe(listener: () => void): () => void;
}

function createLiveCamera(initialCamera: MapCamera): LiveCamera {
  let currentCamera = initialCamera;
  const listeners = new Set<() => void>();
  return {
    getCamera: () => currentCamera,
    setCamera(camera) {
      currentCamera = camera;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useMapCamera(getInitialCamera: () => MapCamera, size: MapSize) {
  const [initialCamera] = useState(getInitialCamera);
  const [liveCamera] = useState(() => createLiveCamera(initialCamera));
  const [settledCamera, setSettledCamera] = useState(initialCamera);
  return {
    viewport: useMemo(
      () => ({ ...settledCamera, ...size }),
      [settledCamera, size],
    ),
    liveCamera,
    hasMoved: () => liveCamera.getCamera() !== initialCamera,
    settleCamera: useCallback(
      (camera: MapCamera) => {
        liveCamera.setCamera(camera);
        setSettledCamera(camera);
      },
      [liveCamera],
    ),
  };
}

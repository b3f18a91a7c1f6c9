import { useEffect, useEffectEvent, useState } from 'react';
import type { ConnectionState } from '../../adapters/platform';
import { useFormatContext } from '../../context/PreferencesContext';
import { useAdapters } from '../../context/ServicesContext';
import { isInBounds } from '../../domain/map/bounds';
import {
  expandViewport,
  getViewportBounds,
  type Viewport,
} from '../../domain/map/viewport';
import { useIsScreenActive } from '../ui/useIsScreenActive';
import { useNotices } from '../ui/useNotices';

/** Without Play services the SDK never becomes ready. */
const START_TIMEOUT_MS = 10_000;
const DOWNLOAD_TIMEOUT_MS = 8000;
const CACHE_TIMEOUT_MS = 3000;
/** Tiles reach past the edges of a view, so its centre may move within this part of it. */
const LOADED_AREA_SCALE = 0.5;

type TileAttempt = { number: number } & (
  | { status: 'starting' | 'loading' | 'failed' }
  | { status: 'loaded'; viewport: Viewport }
);

function usesSameTiles(
  { center, zoom }: Viewport,
  loadedViewport: Viewport,
): boolean {
  return (
    Math.round(zoom) === Math.round(loadedViewport.zoom) &&
    isInBounds(
      center,
      getViewportBounds(expandViewport(loadedViewport, LOADED_AREA_SCALE)),
    )
  );
}

/**
 * Decides when the offline map takes over. The SDK reports no tile errors, and success only once
 * for each mounted map, so each check is a timeout on a map keyed by attemptNumber.
 */
export function useTileStatus(isEnabled: boolean, viewport: Viewport) {
  const { connectivity } = useAdapters();
  const { t } = useFormatContext();
  const { showNotice } = useNotices();
  const [isServerUnreachable, setIsServerUnreachable] = useState(false);
  const [attempt, setAttempt] = useState<TileAttempt>({
    number: 1,
    status: 'starting',
  });
  const retryTiles = () =>
    setAttempt({ number: attempt.number + 1, status: 'starting' });

  if (
    isEnabled &&
    isServerUnreachable &&
    attempt.status === 'loaded' &&
    !usesSameTiles(viewport, attempt.viewport)
  ) {
    retryTiles();
  }

  useEffect(() => {
    const handleState = (state: ConnectionState) =>
      setIsServerUnreachable(state.isUnreachable || state.isOffline);
    connectivity.getState().then(handleState);
    return connectivity.subscribe(handleState);
  }, [connectivity]);

  const failAttempt = useEffectEvent(() => {
    setAttempt({ number: attempt.number, status: 'failed' });
    showNotice(t('map.tilesFailed'));
  });
  const isPending =
    attempt.status === 'starting' || attempt.status === 'loading';
  const tileTimeoutMs = isServerUnreachable
    ? CACHE_TIMEOUT_MS
    : DOWNLOAD_TIMEOUT_MS;
  const timeoutMs =
    attempt.status === 'starting' ? START_TIMEOUT_MS : tileTimeoutMs;
  // A covered map draws no tiles, so its timeout does not run.
  const isWaiting = useIsScreenActive() && isEnabled && isPending;
  useEffect(() => {
    if (isWaiting) {
      const timer = setTimeout(() => failAttempt(), timeoutMs);
      return () => clearTimeout(timer);
    }
  }, [isWaiting, timeoutMs, attempt.number]);

  return {
    hasFailed: isEnabled && attempt.status === 'failed',
    /** True while it is unknown whether the cache holds the tiles of viewport. */
    isCheckingCache: isEnabled && isServerUnreachable && isPending,
    attemptNumber: attempt.number,
    retryTiles,
    markMapReady() {
      setAttempt(current =>
        current.status === 'starting'
          ? { ...current, status: 'loading' }
          : current,
      );
    },
    markTilesLoaded() {
      if (isPending) {
        setAttempt({ number: attempt.number, status: 'loaded', viewport });
      }
    },
  };
}

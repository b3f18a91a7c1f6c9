import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/ServicesContext';
import { isInBounds } from '../../domain/map/bounds';
import {
  expandViewport,
  getViewportBounds,
  type Viewport,
} from '../../domain/map/viewport';
import { useIsScreenActive } from '../useIsScreenActive';
import { useNotices } from '../useNotices';

const DOWNLOAD_TIMEOUT_MS = 8000;
/** Long enough for the SDK to start on a cheap phone and read its cache. */
const CACHE_TIMEOUT_MS = 3000;
/** Offline, tiles are assumed to be cached this near to a view that loaded. */
const CACHED_AREA_SCALE = 3;
const CACHED_ZOOM_RANGE = 2;

type TileAttempt = { number: number } & (
  { status: 'loading' | 'failed' } | { status: 'loaded'; viewport: Viewport }
);

function isNearViewport(
  { center, zoom }: Viewport,
  loadedViewport: Viewport,
): boolean {
  return (
    Math.abs(zoom - loadedViewport.zoom) <= CACHED_ZOOM_RANGE &&
    isInBounds(
      center,
      getViewportBounds(expandViewport(loadedViewport, CACHED_AREA_SCALE)),
    )
  );
}

/**
 * Decides when the offline map takes over. The SDK reports no tile errors, and success only once
 * for each mounted map, so each check is a timeout on a map keyed by attemptNumber.
 */
export function useTileStatus(isEnabled: boolean, viewport: Viewport) {
  const { connectivity } = useAdapters();
  const { t } = useTranslation();
  const { showNotice } = useNotices();
  const [isOffline, setIsOffline] = useState(false);
  const [attempt, setAttempt] = useState<TileAttempt>({
    number: 1,
    status: 'loading',
  });
  const retryTiles = () =>
    setAttempt({ number: attempt.number + 1, status: 'loading' });

  if (
    isEnabled &&
    isOffline &&
    attempt.status === 'loaded' &&
    !isNearViewport(viewport, attempt.viewport)
  ) {
    retryTiles();
  }

  useEffect(() => {
    connectivity.getState().then(state => setIsOffline(state.isOffline));
    return connectivity.subscribe(state => setIsOffline(state.isOffline));
  }, [connectivity]);

  const failAttempt = useEffectEvent(() => {
    setAttempt({ number: attempt.number, status: 'failed' });
    showNotice(t('map.tilesFailed'));
  });
  // A covered map draws no tiles, so its timeout does not run.
  const isWaiting =
    useIsScreenActive() && isEnabled && attempt.status === 'loading';
  useEffect(() => {
    if (isWaiting) {
      const timer = setTimeout(
        () => failAttempt(),
        isOffline ? CACHE_TIMEOUT_MS : DOWNLOAD_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isWaiting, isOffline, attempt.number]);

  return {
    status: attempt.status,
    attemptNumber: attempt.number,
    retryTiles,
    markTilesLoaded() {
      if (attempt.status === 'loading') {
        setAttempt({ number: attempt.number, status: 'loaded', viewport });
      }
    },
  };
}

import { getSimulation } from '../../controls/simulation';

const STORAGE_KEY = 'tileCache';
const MAX_CACHED_TILE_COUNT = 2000;
const DOWNLOAD_DELAYS_MS = {
  working: 100,
  slow: 30_000,
  unreachable: null,
  noKey: null,
};

export function loadCachedTileIds(): Set<string> {
  return new Set(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]'));
}

/** Adds tileIds to the cache after a simulated download, which may never end. Returns its cancel function. */
export function downloadTiles(
  tileIds: readonly string[],
  onComplete: () => void,
): () => void {
  const { tileMode, isAirplaneMode } = getSimulation();
  const delayMs = DOWNLOAD_DELAYS_MS[tileMode];
  if (delayMs === null || isAirplaneMode || !navigator.onLine) {
    return () => undefined;
  }
  const timer = setTimeout(() => {
    const cachedIds = [...new Set([...loadCachedTileIds(), ...tileIds])];
    localStorage.setItem(
      STORAGE_KEY,
      JSON.stringify(cachedIds.slice(-MAX_CACHED_TILE_COUNT)),
    );
    onComplete();
  }, delayMs);
  return () => clearTimeout(timer);
}

const IDLE_DELAY_MS = 3000;

type Loader<Asset = unknown> = () => Promise<Asset>;

const loaders: Loader[] = [];

/** Returns a function that loads the asset once, and again after a failure. */
export function defineDeferredAsset<Asset>(
  loadAsset: Loader<Asset>,
): Loader<Asset> {
  let assetPromise: Promise<Asset> | undefined;
  const loadOnce = () =>
    (assetPromise ??= loadAsset().catch(error => {
      assetPromise = undefined;
      throw error;
    }));
  loaders.push(loadOnce);
  return loadOnce;
}

/** Resolves after IDLE_DELAY_MS without input, so that loading delays neither Home nor a keystroke. */
function waitUntilIdle(): Promise<void> {
  return new Promise(resolve => {
    let timer = setTimeout(resolve, IDLE_DELAY_MS);
    function restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(resolve, IDLE_DELAY_MS);
    }
    window.addEventListener('click', restartTimer, { capture: true });
    window.addEventListener('input', restartTimer, { capture: true });
  });
}

/** Runs otherLoaders and loads every deferred asset, so that the app then works offline. Never rejects. */
export async function loadDeferredAssets(
  otherLoaders: readonly Loader[],
): Promise<void> {
  await waitUntilIdle();
  for (const loadAsset of [...otherLoaders, ...loaders]) {
    await loadAsset().catch(console.warn);
  }
}

export async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.blob();
}

import type { Language } from '../../src/i18n/messages';
import { SCREEN_GROUPS } from '../../src/navigation/lazyScreens';
import type { BrowserAdapters } from '../adapters/createBrowserAdapters';
import {
  defineDeferredAsset,
  loadDeferredAssets,
} from '../adapters/deferredAssets';
import { emitGpsReadings } from '../patrol/routeWalker';
import { getSimulation, updateSimulation } from './simulation';

const importSampleData = defineDeferredAsset(
  () => import('../sampleData/loadSampleData'),
);
const importBeatSample = defineDeferredAsset(
  () => import('../sampleData/loadBeatSample'),
);

export interface DevControls {
  adapters: BrowserAdapters;
  /** Resolves once the page has loaded all that the app needs without its server. */
  offlineReady: Promise<void>;
  updateSimulation: typeof updateSimulation;
  emitGpsReadings: typeof emitGpsReadings;
  /** Removes what an uninstall removes, then reloads. The simulation and the fake Drive stay. */
  wipeApp(): Promise<void>;
  /** Writes recordCount generated records, then reloads. */
  loadSampleData(
    recordCount: number,
    seed?: number,
    routeCount?: number,
  ): Promise<void>;
  /** Writes two years of one beat, typed in language, then reloads. */
  loadBeatSample(language: Language): Promise<void>;
}

declare global {
  interface Window {
    devControls: DevControls;
  }
}

export function createDevControls(
  adapters: BrowserAdapters,
  showMessage: (message: string) => void,
): DevControls {
  async function runWithAppStopped(
    message: string,
    task: () => Promise<unknown>,
  ) {
    showMessage(message);
    // Lets React unmount the app, whose forms write their drafts as they close.
    await new Promise(resolve => setTimeout(resolve, 100));
    try {
      await task();
    } catch (error) {
      showMessage(`${String(error)}. Reload the page to start the app.`);
      throw error;
    }
    location.reload();
  }

  async function removeAppData() {
    const { files, sql } = adapters;
    await sql.removeDatabases();
    await files.removePath(files.dataDirectory);
    await files.removePath(files.cacheDirectory);
    const simulation = getSimulation();
    localStorage.clear();
    updateSimulation(simulation);
  }

  return {
    adapters,
    offlineReady: loadDeferredAssets(Object.values(SCREEN_GROUPS)),
    updateSimulation,
    emitGpsReadings,
    wipeApp: () => runWithAppStopped('Wiping the app…', removeAppData),
    loadSampleData: (...parameters) =>
      runWithAppStopped('Writing sample data…', async () =>
        (await importSampleData()).loadSampleData(adapters, ...parameters),
      ),
    loadBeatSample: language =>
      runWithAppStopped('Writing sample data…', async () =>
        (await importBeatSample()).loadBeatSample(adapters, language),
      ),
  };
}

import type { BrowserAdapters } from '../adapters/createBrowserAdapters';
import { loadSampleData } from '../sampleData/loadSampleData';
import { getSimulation, updateSimulation } from './simulation';

export interface DevControls {
  adapters: BrowserAdapters;
  updateSimulation: typeof updateSimulation;
  /** Removes what an uninstall removes, then reloads. The simulation and the fake Drive stay. */
  wipeApp(): Promise<void>;
  /** Writes recordCount generated records, then reloads. */
  loadSampleData(recordCount: number, seed?: number): Promise<void>;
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
    updateSimulation,
    wipeApp: () => runWithAppStopped('Wiping the app…', removeAppData),
    loadSampleData: (recordCount, seed) =>
      runWithAppStopped('Writing sample data…', () =>
        loadSampleData(adapters, recordCount, seed),
      ),
  };
}

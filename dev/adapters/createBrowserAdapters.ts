import type { Adapters } from '../../src/adapters';
import { createBrowserBackupAdapters } from './backup';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { createBrowserConnectivity } from './createBrowserConnectivity';
import { createBrowserDocuments } from './createBrowserDocuments';
import {
  createBrowserIncomingFiles,
  type BrowserIncomingFiles,
} from './createBrowserIncomingFiles';
import { createLocalStorageStore } from './createLocalStorageStore';
import { createBrowserLocationAdapters } from './location';
import { createBrowserMapAdapters } from './map';
import { createBrowserPhotoAdapters } from './photos';
import { createBrowserReportAdapters } from './reports';
import type { BrowserSqlDriver } from './sql/createBrowserSqlDriver';

export type BrowserAdapters = Adapters & {
  sql: BrowserSqlDriver;
  incomingFiles: BrowserIncomingFiles;
};

/** The adapters that are slow to start, and need none of the app's libraries. */
export type CoreAdapters = Pick<BrowserAdapters, 'sql' | 'files' | 'device'>;

export async function createBrowserAdapters(
  coreAdapters: CoreAdapters,
): Promise<BrowserAdapters> {
  const platform = {
    ...coreAdapters,
    preferences: createLocalStorageStore('preferences'),
    connectivity: createBrowserConnectivity(),
    documents: createBrowserDocuments(),
    incomingFiles: createBrowserIncomingFiles(),
    DateTimeInput: BrowserDateTimeInput,
  };
  const [location, photos, map, reports, backup] = await Promise.all([
    createBrowserLocationAdapters(),
    createBrowserPhotoAdapters(platform),
    createBrowserMapAdapters(platform.sql),
    createBrowserReportAdapters(),
    createBrowserBackupAdapters(platform),
  ]);
  return { ...platform, ...location, ...photos, ...map, ...reports, ...backup };
}

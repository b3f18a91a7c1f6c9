import type { Adapters } from '../../src/adapters';
import { createBrowserBackupAdapters } from './backup';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { createBrowserConnectivity } from './createBrowserConnectivity';
import { createBrowserDevice } from './createBrowserDevice';
import { createBrowserDocuments } from './createBrowserDocuments';
import { createBrowserFileSystem } from './createBrowserFileSystem';
import { createLocalStorageStore } from './createLocalStorageStore';
import { createBrowserLocationAdapters } from './location';
import { createBrowserMapAdapters } from './map';
import { createBrowserPhotoAdapters } from './photos';
import { createBrowserReportAdapters } from './reports';
import {
  createBrowserSqlDriver,
  type BrowserSqlDriver,
} from './sql/createBrowserSqlDriver';

export type BrowserAdapters = Adapters & { sql: BrowserSqlDriver };

/** Loads every font and WebAssembly module up front, so the app then works offline. */
export async function createBrowserAdapters(): Promise<BrowserAdapters> {
  const [sql, files, device] = await Promise.all([
    createBrowserSqlDriver(),
    createBrowserFileSystem(),
    createBrowserDevice(),
  ]);
  const platform = {
    sql,
    files,
    device,
    preferences: createLocalStorageStore('preferences'),
    connectivity: createBrowserConnectivity(),
    documents: createBrowserDocuments(),
    DateTimeInput: BrowserDateTimeInput,
  };
  const [location, photos, map, reports, backup] = await Promise.all([
    createBrowserLocationAdapters(platform),
    createBrowserPhotoAdapters(platform),
    createBrowserMapAdapters(platform),
    createBrowserReportAdapters(platform),
    createBrowserBackupAdapters(platform),
  ]);
  return { ...platform, ...location, ...photos, ...map, ...reports, ...backup };
}

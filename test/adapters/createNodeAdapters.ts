import type { Adapters } from '../../src/adapters';
import { createNodeBackupAdapters } from './backup';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createFakeDevice } from './createFakeDevice';
import { createFakeDocuments } from './createFakeDocuments';
import { createFakeIncomingFiles } from './createFakeIncomingFiles';
import { createMemoryStore } from './createMemoryStore';
import { createNodeFileSystem } from './createNodeFileSystem';
import { createNodeSqlDriver } from './createNodeSqlDriver';
import { FakeDateTimeInput } from './FakeDateTimeInput';
import { createNodeLocationAdapters } from './location';
import { createNodeMapAdapters } from './map';
import { createNodePhotoAdapters } from './photos';
import { createNodeReportAdapters } from './reports';

/** A second call with the same rootDirectory finds the same database and files. */
export function createNodeAdapters(rootDirectory: string) {
  const files = createNodeFileSystem(rootDirectory);
  const platform = {
    files,
    sql: createNodeSqlDriver(files),
    preferences: createMemoryStore(),
    connectivity: createFakeConnectivity(),
    documents: createFakeDocuments(files),
    incomingFiles: createFakeIncomingFiles(files),
    device: createFakeDevice(),
    DateTimeInput: FakeDateTimeInput,
  };
  return {
    ...platform,
    ...createNodeLocationAdapters(),
    ...createNodePhotoAdapters(platform),
    ...createNodeMapAdapters(),
    ...createNodeReportAdapters(platform),
    ...createNodeBackupAdapters(platform),
  } satisfies Adapters;
}

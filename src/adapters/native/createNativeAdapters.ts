import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Adapters } from '..';
import type { PlatformAdapters } from '../platform';
import { AndroidDateTimeInput } from './AndroidDateTimeInput';
import { createNativeBackupAdapters } from './backup';
import { createNativeConnectivity } from './createNativeConnectivity';
import { createNativeDevice } from './createNativeDevice';
import { createNativeDocuments } from './createNativeDocuments';
import { createNativeFileSystem } from './createNativeFileSystem';
import { createNativeSqlDriver } from './createNativeSqlDriver';
import { createNativeIncomingFiles } from './incomingFiles/createNativeIncomingFiles';
import { IosDateTimeInput } from './IosDateTimeInput';
import { createNativeLocationAdapters } from './location';
import { createNativeMapAdapters } from './map';
import { createNativePhotoAdapters } from './photos';
import { createNativeReportAdapters } from './reports';

export function createNativeAdapters(): Adapters {
  const files = createNativeFileSystem();
  const platform: PlatformAdapters = {
    files,
    sql: createNativeSqlDriver(files),
    preferences: AsyncStorage,
    connectivity: createNativeConnectivity(),
    documents: createNativeDocuments(files),
    incomingFiles: createNativeIncomingFiles(files),
    device: createNativeDevice(files),
    DateTimeInput:
      Platform.OS === 'android' ? AndroidDateTimeInput : IosDateTimeInput,
  };
  return {
    ...platform,
    ...createNativeLocationAdapters(),
    ...createNativePhotoAdapters(platform),
    ...createNativeMapAdapters(platform),
    ...createNativeReportAdapters(platform),
    ...createNativeBackupAdapters(platform),
  };
}

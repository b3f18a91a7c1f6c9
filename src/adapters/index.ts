import type { BackupAdapters } from './backup';
import type { LocationAdapters } from './location';
import type { MapAdapters } from './map';
import type { PhotoAdapters } from './photos';
import type { PlatformAdapters } from './platform';
import type { ReportAdapters } from './reports';

/** Everything that an entry point hands to the app. */
export type Adapters = PlatformAdapters &
  LocationAdapters &
  PhotoAdapters &
  MapAdapters &
  ReportAdapters &
  BackupAdapters;

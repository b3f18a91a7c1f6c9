import type { FeatureMigration } from '../migration';
import { BACKUP_MIGRATION } from './backup';
import { INCIDENT_MIGRATION } from './incidents';
import { MAP_MIGRATION } from './map';
import { PATROL_MIGRATION } from './patrol';
import { PHOTO_MIGRATION } from './photos';
import { RECORD_MIGRATION } from './records';
import { RESCUE_MIGRATION } from './rescues';
import { SEARCH_MIGRATION } from './search';
import { SIGHTING_MIGRATION } from './sightings';
import { STAFF_MIGRATION } from './staff';
import { STORAGE_MIGRATION } from './storage';
import { TREE_MIGRATION } from './trees';

/** STORAGE_MIGRATION is first, because it moves the rows of version 1 out of their tables. */
export const VERSION_2_FEATURES: readonly FeatureMigration[] = [
  STORAGE_MIGRATION,
  RECORD_MIGRATION,
  BACKUP_MIGRATION,
  SEARCH_MIGRATION,
  SIGHTING_MIGRATION,
  INCIDENT_MIGRATION,
  RESCUE_MIGRATION,
  PHOTO_MIGRATION,
  TREE_MIGRATION,
  MAP_MIGRATION,
  PATROL_MIGRATION,
  STAFF_MIGRATION,
];

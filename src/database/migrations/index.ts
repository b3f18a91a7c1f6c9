import type { MigrationStep } from './migration';
import { BACKUP_SCHEMA } from './v1/backup';
import { ENTRY_SCHEMA } from './v1/entry';
import { MAP_SCHEMA } from './v1/map';
import { PROFILE_SCHEMA } from './v1/profile';
import { RECORD_SCHEMA } from './v1/records';
import { SEARCH_SCHEMA } from './v1/search';
import { VERSION_2_FEATURES } from './v2';

/** The steps at index n take the database from version n to n + 1. Never edit a released one. */
export const MIGRATIONS: readonly (readonly MigrationStep[])[] = [
  [
    ...PROFILE_SCHEMA,
    ...RECORD_SCHEMA,
    ...SEARCH_SCHEMA,
    ...ENTRY_SCHEMA,
    ...MAP_SCHEMA,
    ...BACKUP_SCHEMA,
  ],
  VERSION_2_FEATURES.flatMap(({ steps = [] }) => steps),
];

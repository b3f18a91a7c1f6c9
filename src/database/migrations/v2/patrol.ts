import type { FeatureMigration } from '../migration';

/** Both tables are empty unless a patrol is running. */
export const PATROL_MIGRATION: FeatureMigration = {
  steps: [
    `CREATE TABLE running_patrol (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      data TEXT NOT NULL CHECK (json_valid(data))
    ) STRICT`,
    'CREATE TABLE patrol_points (data TEXT NOT NULL CHECK (json_valid(data))) STRICT',
  ],
};

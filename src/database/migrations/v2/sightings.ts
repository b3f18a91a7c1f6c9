import type { FeatureMigration } from '../migration';

export const SIGHTING_MIGRATION: FeatureMigration = {
  steps: [
    "INSERT INTO history_fields VALUES ('sighting', 'placeName', 'place')",
  ],
};

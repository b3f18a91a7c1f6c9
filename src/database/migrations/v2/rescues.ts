import type { FeatureMigration } from '../migration';

/** A rescue's events need no upgrade: without `events`, they follow from its fields. */
export const RESCUE_MIGRATION: FeatureMigration = {
  steps: [
    'ALTER TABLE records ADD COLUMN care_periods TEXT',
    'ALTER TABLE records ADD COLUMN care_end_date TEXT',
    'CREATE INDEX rescues_by_care_end ON records (care_end_date, care_periods) WHERE care_end_date IS NOT NULL',
    'ALTER TABLE records ADD COLUMN shift_date TEXT',
    'CREATE INDEX rescues_by_shift_date ON records (shift_date) WHERE shift_date IS NOT NULL',
  ],
};

import { z } from 'zod';
import { idSchema } from '../../../domain/schemas';
import { defineUserTable, type FeatureMigration } from '../migration';

const tallyDraftSchema = z.object({
  recordId: idSchema,
  tally: z.object({ recordIds: z.array(idSchema) }),
});

/** In version 1 only a draft listed the trees of its tally. They take that draft's id as their tallyId. */
export const TREE_MIGRATION: FeatureMigration = {
  steps: [
    defineUserTable('tallies'),
    defineUserTable('tally_methods'),
    defineUserTable('volume_tables'),
    defineUserTable('volume_settings'),
    'ALTER TABLE records ADD COLUMN tally_id TEXT',
    `CREATE INDEX trees_by_tally ON records (tally_id, compartment_key, local_date)
    WHERE tally_id IS NOT NULL`,
    // Unlike trees_by_tally, it keeps the trees of a tally in the order of row_id.
    'CREATE INDEX trees_by_entry_order ON records (tally_id) WHERE tally_id IS NOT NULL',
  ],
  async prepareUpgrades({ readTable }) {
    const tallyIds = new Map<unknown, string>();
    await readTable('drafts', rows => {
      for (const row of rows) {
        const draft = tallyDraftSchema.safeParse(row).data;
        draft?.tally.recordIds.forEach(id => tallyIds.set(id, draft.recordId));
      }
    });
    return {
      trees: row =>
        tallyIds.has(row.id) ? { ...row, tallyId: tallyIds.get(row.id) } : row,
    };
  },
};

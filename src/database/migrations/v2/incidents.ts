import { z } from 'zod';
import { RECORD_TABLES } from '../../../domain/backup/archiveLayout';
import { toComparisonKey } from '../../../domain/parsing/normalizeText';
import { dateTimeSchema, idSchema } from '../../../domain/schemas';
import type { JsonObject } from '../../../domain/storage/storedRow';
import type { FeatureMigration } from '../migration';

const VISIT_DATE =
  "substr(iif(json_valid(data), data ->> 'visitedAt', NULL), 1, 10)";

const killSchema = z
  .object({
    id: idSchema,
    observedAt: dateTimeSchema,
    location: z.object({ lat: z.number(), lng: z.number() }),
    village: z.string(),
  })
  .transform(({ id, observedAt, location: { lat, lng }, village }) => ({
    id,
    attackKey: `${Date.parse(observedAt)} ${lat} ${lng} ${toComparisonKey(village)}`,
  }));

const killDraftSchema = z.object({
  recordId: z.string(),
  recordType: z.literal('livestockKill'),
  values: z.looseObject({ location: z.object({ location: z.unknown() }) }),
});

/**
 * Links the kills of one time, location and village under their smallest id, and changes no other
 * value. A draft with the same three values gets that id too.
 */
export const INCIDENT_MIGRATION: FeatureMigration = {
  steps: [
    'ALTER TABLE records ADD COLUMN incident_id TEXT',
    'CREATE INDEX claims_by_incident ON records (incident_id) WHERE incident_id IS NOT NULL',
    // A row whose JSON has become malformed fails the condition, so its deletion needs no key.
    `CREATE INDEX claims_by_visit_date ON records (type, ${VISIT_DATE})
    WHERE type = 'livestockKill' AND ${VISIT_DATE} IS NOT NULL`,
  ],
  async prepareUpgrades({ readTable }) {
    const incidentIds = new Map<string, string>();
    await readTable(RECORD_TABLES.livestockKill, rows => {
      const kills = rows.flatMap(row => killSchema.safeParse(row).data ?? []);
      for (const { id, attackKey } of kills) {
        const otherId = incidentIds.get(attackKey) ?? id;
        incidentIds.set(attackKey, id < otherId ? id : otherId);
      }
    });

    function addIncidentId(row: JsonObject, fields: unknown) {
      const kill = killSchema.safeParse(fields).data;
      const incidentId = kill && incidentIds.get(kill.attackKey);
      return incidentId ? { ...row, incidentId } : row;
    }

    return {
      [RECORD_TABLES.livestockKill]: row => addIncidentId(row, row),
      drafts(row) {
        const { recordId: id, values } =
          killDraftSchema.safeParse(row).data ?? {};
        const location = values?.location.location;
        return addIncidentId(row, { ...values, id, location });
      },
    };
  },
};

import type { SqlExecutor } from '../../database/database';
import {
  FACT_NAMES,
  getIncidentId,
  pickFacts,
  type IncidentFacts,
} from '../../domain/incidents/incident';
import type { Photo } from '../../domain/photos/photo';
import {
  isDamaged,
  type RecordWithPhotos,
} from '../../domain/storage/storedRecord';
import { listIncidentRecords } from '../../repositories/incidents/incidentRepository';
import type { RecordInput } from './applyRecordInputs';

/** The schema gives each its default. */
const UNSET_FACTS = Object.fromEntries(
  FACT_NAMES.map(name => [name, undefined]),
);

interface SharedValues {
  facts: Partial<IncidentFacts>;
  photos?: readonly Photo[];
}

/**
 * Returns inputs extended so that the claims of an incident agree. The facts and photos that an
 * input gives a saved claim go to all claims; a claim that is new to an incident takes the incident's.
 * Adds the other claims of those incidents to savedById.
 */
export async function shareIncidentFacts(
  sql: SqlExecutor,
  inputs: readonly RecordInput[],
  savedById: Map<string, RecordWithPhotos>,
): Promise<readonly RecordInput[]> {
  const claimInputs = inputs
    .filter(({ type }) => type === 'livestockKill')
    .map(input => {
      const { id, fields } = input;
      const saved = savedById.get(id)?.record;
      const incidentId = getIncidentId({ ...saved, ...fields, id });
      const isMember = saved && getIncidentId(saved) === incidentId;
      return { input, incidentId, isMember };
    });
  if (claimInputs.length === 0) {
    return inputs;
  }

  const changes = new Map<string, SharedValues>();
  for (const { input, incidentId, isMember } of claimInputs) {
    const change = changes.get(incidentId);
    const facts = { ...change?.facts, ...pickFacts(input.fields) };
    const photos = input.photos ?? change?.photos;
    if (isMember && (photos || Object.keys(facts).length > 0)) {
      changes.set(incidentId, { facts, photos });
    }
  }

  const inputsById = new Map(inputs.map(input => [input.id, input]));
  function applySharedValues(id: string, values?: SharedValues): void {
    const input = inputsById.get(id);
    if (values) {
      inputsById.set(id, {
        ...input,
        id,
        type: 'livestockKill',
        fields: { ...input?.fields, ...values.facts },
        photos: values.photos ?? input?.photos,
      });
    }
  }

  const initialValues = new Map<string, SharedValues>();
  const incidentIds = claimInputs.map(({ incidentId }) => incidentId);
  for (const { record, photos } of await listIncidentRecords(
    sql,
    incidentIds,
  )) {
    if (!isDamaged(record)) {
      savedById.set(record.id, { record, photos });
      initialValues.set(getIncidentId(record), {
        facts: pickFacts(record),
        photos,
      });
      applySharedValues(record.id, changes.get(getIncidentId(record)));
    }
  }
  for (const { input, incidentId, isMember } of claimInputs) {
    if (!isMember) {
      const values = initialValues.get(incidentId) ?? {
        facts: {
          ...UNSET_FACTS,
          ...pickFacts({ ...savedById.get(input.id)?.record, ...input.fields }),
        },
        photos: input.photos,
      };
      initialValues.set(incidentId, values);
      applySharedValues(input.id, values);
      applySharedValues(input.id, changes.get(incidentId));
    }
  }
  return [...inputsById.values()];
}

import type { IncidentFacts } from '../../domain/incidents/incident';
import type { Photo } from '../../domain/photos/photo';
import type { FieldRecord } from '../../domain/records/record';
import type { AppServices } from '../../services/appServices';
import type { RecordInput } from '../../services/records/applyRecordInputs';
import { saveFormRecords } from '../records/saveRecord';

export interface IncidentInput {
  incidentId: string;
  draftId: string;
  facts: Partial<IncidentFacts>;
  photos: readonly Photo[];
  claims: readonly Pick<RecordInput, 'id' | 'fields' | 'validFields'>[];
  /** The claims that the user took out of the incident. */
  removedIds?: readonly string[];
}

/** Saves a record for each claim, all or none, and returns the first. */
export function saveIncident(
  services: AppServices,
  { incidentId, draftId, facts, photos, claims, removedIds }: IncidentInput,
): Promise<FieldRecord> {
  return saveFormRecords(services, {
    draftId,
    inputs: claims.map(claim => ({
      ...claim,
      type: 'livestockKill',
      fields: { ...claim.fields, ...facts, incidentId },
      photos,
    })),
    deletedIds: removedIds,
  });
}

import { skipToken, useQuery } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { useId } from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  convertRecordToValues,
  createFormValues,
} from '../../domain/forms/draft';
import {
  appendLine,
  createLineValues,
  readClaimLines,
  type IncidentValues,
} from '../../domain/incidents/claimLines';
import {
  deduplicatePhotos,
  FACT_NAMES,
  getIncidentId,
  mergeFacts,
  type Claim,
  type Incident,
} from '../../domain/incidents/incident';
import { livestockKillDefinition } from '../../domain/records/livestockKill';
import { loadIncident } from '../../repositories/incidents/incidentRepository';
import type { FormSource } from '../forms/useFormSource';

export interface IncidentSource extends FormSource {
  /** Absent for a new incident. */
  incident?: Incident;
}

/** A draft without claim lines knows only its own claim, so its unedited facts are the incident's. */
function createFactInputs({ draft, savedRecord }: FormSource, facts: Claim) {
  const ownInputs = savedRecord
    ? convertRecordToValues(savedRecord, 'cm')
    : createFormValues(livestockKillDefinition);
  const draftInputs = { ...ownInputs, ...draft.values };
  const incidentInputs = convertRecordToValues(facts, 'cm');
  return Object.fromEntries(
    ('claimLines' in draft.values ? [] : FACT_NAMES)
      .filter(name => isEqual(draftInputs[name], ownInputs[name]))
      .map(name => [name, incidentInputs[name]]),
  );
}

function extendToIncident(
  source: FormSource,
  incident: Incident,
  addsLine: boolean,
): IncidentSource {
  const { kind, draft, savedRecord } = source;
  const facts = mergeFacts(incident.claims);
  const values: IncidentValues = {
    ...draft.values,
    ...createFactInputs(source, facts),
    ...(kind === 'edit' &&
      savedRecord?.type === 'livestockKill' &&
      createLineValues(savedRecord, 0)),
    claimLines: readClaimLines(draft),
  };
  const { ids, removedIds } = values.claimLines;
  const unlistedClaims = incident.claims.filter(
    ({ id }) => !ids.includes(id) && !removedIds.includes(id),
  );
  for (const claim of addsLine
    ? [...unlistedClaims, undefined]
    : unlistedClaims) {
    Object.assign(values, appendLine(values.claimLines, claim));
  }
  const photos =
    unlistedClaims.length > 0
      ? deduplicatePhotos([...draft.photos, ...incident.photos])
      : draft.photos;
  return {
    kind,
    draft: { ...draft, values, photos },
    savedRecord: facts,
    incident,
  };
}

/** Extends the source of one claim to its whole incident, once for each form. */
export function useIncidentSource(source: FormSource, addsLine: boolean) {
  const { database } = useServices();
  const { draft, savedRecord } = source;
  const incidentId = savedRecord
    ? getIncidentId(savedRecord)
    : draft.incidentId;
  return useQuery<IncidentSource>({
    queryKey: ['incidentSource', useId()],
    queryFn: incidentId
      ? async () => {
          const incident = await loadIncident(database, incidentId);
          return incident
            ? extendToIncident(source, incident, addsLine)
            : source;
        }
      : skipToken,
    initialData: incidentId ? undefined : source,
    staleTime: 'static',
  });
}

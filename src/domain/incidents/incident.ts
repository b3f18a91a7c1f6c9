import isEqual from 'fast-deep-equal';
import type { FormatContext } from '../formatContext';
import type { Photo } from '../photos/photo';
import type { FieldName, RecordSummary } from '../records/definition';
import { listFilledFields, type FilledField } from '../records/formatRecord';
import type { LivestockKillFields } from '../records/livestockKill';
import { getFieldValue, type FieldRecord } from '../records/record';
import type { DamagedRecord } from '../storage/storedRecord';
import { formatKilledAnimals } from './livestockKind';

/** One owner's claim for one kind of animal. */
export type Claim = FieldRecord<'livestockKill'>;
export type ClaimList = readonly [Claim, ...Claim[]];

/** One attack. */
export interface Incident {
  /** In the order of entry. */
  claims: ClaimList;
  photos: Photo[];
  damagedRecords: DamagedRecord[];
}

/** The fields that the claims of an incident share, as they share its photos. */
export const FACT_NAMES = [
  'observedAt',
  'location',
  'village',
  'suspectedPredator',
  'visitedAt',
  'verified',
  'witnessNames',
] as const;
export type IncidentFacts = Pick<
  LivestockKillFields,
  (typeof FACT_NAMES)[number]
>;

/** What formatKilledAnimals and the owner's name already say. */
const SUMMARY_NAMES: readonly FieldName[] = [
  'ownerName',
  'livestockKind',
  'livestockType',
  'number',
];

export function isFactName(name: string): boolean {
  return FACT_NAMES.some(factName => factName === name);
}

/** Returns the facts that fields has. */
export function pickFacts(fields: object): Partial<IncidentFacts> {
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => isFactName(name)),
  );
}

export function getIncidentId({
  id,
  incidentId,
}: Pick<Claim, 'id'> & Partial<Pick<Claim, 'incidentId'>>): string {
  return incidentId ?? id;
}

/** Version 1 gave each claim its own copy of a photo. */
export function deduplicatePhotos(photos: readonly Photo[]): Photo[] {
  return photos.filter(
    ({ sha256 }, index) =>
      photos.findIndex(photo => photo.sha256 === sha256) === index,
  );
}

export function listWitnessNames(claims: readonly Claim[]): string[] {
  const names = claims
    .flatMap(({ witnessNames }) => witnessNames?.split(/[,;\n]/) ?? [])
    .map(name => name.trim());
  return [...new Set(names)].filter(Boolean);
}

export function listOwnerNames(claims: readonly Claim[]): string[] {
  return [...new Set(claims.map(({ ownerName }) => ownerName))];
}

/**
 * Returns the first claim with the facts of the whole incident. Claims that were linked by the
 * upgrade from version 1 can differ in them.
 */
export function mergeFacts(claims: ClaimList): Claim {
  const [firstClaim] = claims;
  const witnessTexts = new Set(
    claims.flatMap(claim => claim.witnessNames ?? []),
  );
  return {
    ...firstClaim,
    suspectedPredator:
      claims.find(claim => claim.suspectedPredator)?.suspectedPredator ?? '',
    verified: claims.every(({ verified }) => verified),
    witnessNames:
      (witnessTexts.size > 1
        ? listWitnessNames(claims)
        : [...witnessTexts]
      ).join(', ') || null,
  };
}

/** True for a field of claim that is neither in its summary nor equal to the incident's fact. */
export function isClaimDetail(
  name: FieldName,
  claim: Claim,
  facts: IncidentFacts,
): boolean {
  return isFactName(name)
    ? !isEqual(getFieldValue(claim, { name }), getFieldValue(facts, { name }))
    : !SUMMARY_NAMES.includes(name);
}

export function listClaimDetails(
  claim: Claim,
  facts: IncidentFacts,
  context: FormatContext,
): FilledField[] {
  return listFilledFields(claim, context).filter(({ name }) =>
    isClaimDetail(name, claim, facts),
  );
}

export function summarizeIncident(
  claims: ClaimList,
  context: FormatContext,
): RecordSummary {
  return {
    title: claims.map(claim => formatKilledAnimals(claim, context)).join(', '),
    subtitle: [...listOwnerNames(claims), claims[0].village].join(', '),
  };
}

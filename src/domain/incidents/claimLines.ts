import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import {
  convertRecordToValues,
  createFormValues,
  type Draft,
} from '../forms/draft';
import type { FieldName, FormValues } from '../records/definition';
import { livestockKillDefinition } from '../records/livestockKill';
import { idSchema } from '../schemas';
import type { Claim } from './incident';
import { findCategoryKind } from './livestockKind';

/** The fields that the form of an incident has once for each claim. */
export const LINE_NAMES: readonly FieldName[] = [
  'ownerName',
  'livestockType',
  'number',
  'injuredCount',
  'animalCategory',
  'carcassCondition',
  'compensationStatus',
  'claimNumber',
  'claimAmountInr',
  'notes',
];

const claimLinesSchema = z.object({
  /** The record id of each line. */
  ids: z.array(idSchema).min(1),
  removedIds: z.array(idSchema),
});

export type ClaimLines = z.infer<typeof claimLinesSchema>;
export type IncidentValues = FormValues & { claimLines: ClaimLines };

/** The first line has the names of the record's own fields, so any draft of a kill is an incident's. */
export function getLineName(name: FieldName, lineIndex: number): FieldName {
  return lineIndex === 0 ? name : (`${name}_${lineIndex + 1}` as FieldName);
}

export function readClaimLines({ recordId, values }: Draft): ClaimLines {
  return (
    claimLinesSchema.safeParse((values as IncidentValues).claimLines).data ?? {
      ids: [recordId],
      removedIds: [],
    }
  );
}

/** Returns the line sourceIndex of values under the names of the line targetIndex. */
export function copyLine<Value>(
  values: Partial<Record<FieldName, Value>>,
  sourceIndex: number,
  targetIndex: number,
): Partial<Record<FieldName, Value>> {
  return Object.fromEntries(
    LINE_NAMES.map(name => [
      getLineName(name, targetIndex),
      values[getLineName(name, sourceIndex)],
    ]),
  );
}

/** A line's livestockType is a LivestockKind. */
export function createLineValues(claim: Claim, lineIndex: number): FormValues {
  const kind = findCategoryKind(claim);
  const values = {
    ...convertRecordToValues(claim, 'cm'),
    ...(kind && { livestockType: kind, animalCategory: '' }),
  };
  return copyLine(values, 0, lineIndex);
}

/** Returns the values that append a line for savedClaim, or else a blank line. */
export function appendLine(
  { ids, removedIds }: ClaimLines,
  savedClaim?: Claim,
): IncidentValues {
  return {
    ...(savedClaim
      ? createLineValues(savedClaim, ids.length)
      : copyLine(createFormValues(livestockKillDefinition), 0, ids.length)),
    claimLines: { ids: [...ids, savedClaim?.id ?? createUuid()], removedIds },
  };
}

/** Returns the values that remove the line of claimId, and move up those below it. */
export function removeLine(
  { ids, removedIds }: ClaimLines,
  values: FormValues,
  claimId: string,
): IncidentValues {
  const keptIds = ids.filter(id => id !== claimId);
  return Object.assign(
    { claimLines: { ids: keptIds, removedIds: [...removedIds, claimId] } },
    ...keptIds.map((id, index) => copyLine(values, ids.indexOf(id), index)),
  );
}

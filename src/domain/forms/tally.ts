import { createLocationInput, isPoorAccuracy } from '../geo/location';
import { normalizeText } from '../parsing/normalizeText';
import type { FormValues } from '../records/definition';
import type { FieldRecord } from '../records/record';

/** A run of trees entered with "Save and add next". */
export interface Tally {
  /** The trees saved so far, oldest first. */
  recordIds: string[];
  /** True once the user has accepted poor accuracy for any tree of the run. */
  isAccuracyAccepted: boolean;
}

/** At most 15 digits are incremented, which a double holds exactly. */
const LAST_NUMBER_PATTERN = /\d{1,15}(?=\D*$)/;

/** Increments the last number in treeNumber and keeps its width. Without a number, returns ''. */
export function incrementTreeNumber(treeNumber: string): string {
  const text = normalizeText(treeNumber);
  return LAST_NUMBER_PATTERN.test(text)
    ? text.replace(LAST_NUMBER_PATTERN, digits =>
        String(Number(digits) + 1).padStart(digits.length, '0'),
      )
    : '';
}

function hasAcceptedAccuracy({ location }: FormValues): boolean {
  return typeof location === 'object' && location.isAccuracyAccepted;
}

/** Adds tree, which was saved from values, to tally, or starts a tally with it. */
export function extendTally(
  tally: Tally | undefined,
  tree: FieldRecord<'tree'>,
  values: FormValues,
): Tally {
  return {
    recordIds: [...(tally?.recordIds ?? []), tree.id],
    isAccuracyAccepted:
      Boolean(tally?.isAccuracyAccepted) ||
      hasAcceptedAccuracy(values) ||
      // Save asks before it stores a poor fix.
      isPoorAccuracy(tree.location.accuracyM),
  };
}

/** Returns what the next tree takes over from tree. Measurements and condition are never carried. */
export function createNextTreeValues(
  { species, compartment, treeNumber }: FieldRecord<'tree'>,
  { isAccuracyAccepted }: Tally,
): FormValues {
  return {
    species,
    compartment: compartment ?? '',
    treeNumber: incrementTreeNumber(treeNumber ?? ''),
    location: { ...createLocationInput(null), isAccuracyAccepted },
  };
}

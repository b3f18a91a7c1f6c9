import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import type { Draft } from '../forms/draft';
import { isPoorAccuracy } from '../location/location';
import type { FieldName, FormValues } from '../records/definition';
import type { FieldRecord } from '../records/record';
import { flagSchema, idSchema } from '../schemas';
import type { GirthUnit } from '../settings/preferences';
import { convertGirthInput } from './girthCodec';
import { incrementTreeNumber } from './treeNumber';

const ACCEPTED_ACCURACY_FACTOR = 2;
/** Version 1 did not store the accuracy that was accepted. It was worse than this. */
const VERSION_1_ACCEPTED_ACCURACY_M = 50;

const carriedInputsSchema = z.object({
  species: z.string().default(''),
  condition: z.string().default(''),
  compartment: z.string().default(''),
  treeNumber: z.string().default(''),
  /** Present while an earlier day's tally is copied in. */
  observedAt: z.string().optional(),
});

const tallyStateSchema = z.object({
  id: idSchema,
  /** What the form took over from the last tree. An input that differs is the user's own. */
  carriedInputs: carriedInputsSchema.prefault({}),
  /** False after a tree with a typed or picked location: the user may be far from the trees. */
  takesGps: z.boolean().default(true),
  acceptedAccuracyM: z.number().default(0),
  isTimeEdited: flagSchema,
  /** Why the location may be another tree's. */
  positionDoubt: z.enum(['lateFix', 'girthChanged']).nullable().default(null),
});

/** What the form of a tally's next tree keeps besides its inputs. */
export type TallyState = z.infer<typeof tallyStateSchema>;

/** Version 1 stored neither an id nor any other property of TallyState. */
type StoredTallyState = Partial<TallyState> & { isAccuracyAccepted?: boolean };

/** Checks the properties that TreeDraft adds, when a draft is read. */
export const treeDraftShape = {
  tally: z
    .custom<StoredTallyState>(
      state => tallyStateSchema.partial().safeParse(state).success,
    )
    .optional(),
};

export interface TreeDraft extends Draft {
  tally?: StoredTallyState;
}

export function createTallyState(tallyId: string): TallyState {
  return tallyStateSchema.parse({ id: tallyId });
}

/** The tally of a version 1 draft has the draft's id; see TREE_MIGRATION. */
export function readTallyState({
  recordId,
  tally,
}: TreeDraft): TallyState | undefined {
  return (
    tally &&
    tallyStateSchema.parse({
      id: recordId,
      acceptedAccuracyM: tally.isAccuracyAccepted
        ? VERSION_1_ACCEPTED_ACCURACY_M
        : 0,
      ...tally,
    })
  );
}

/** True when accuracyM is poor, and an earlier Accept in the tally applies to it. */
export function isAccuracyCovered(
  accuracyM: number | null,
  { acceptedAccuracyM }: TallyState,
): boolean {
  return (
    isPoorAccuracy(accuracyM) &&
    Number(accuracyM) <= acceptedAccuracyM * ACCEPTED_ACCURACY_FACTOR
  );
}

/** Returns what the next tree takes over from lastTree. A measurement is never carried. */
export function deriveCarriedState(
  lastTree: FieldRecord<'tree'>,
  previousTree?: FieldRecord<'tree'>,
): Pick<TallyState, 'carriedInputs' | 'takesGps'> {
  const { species, condition, observedAt, createdAt } = lastTree;
  const takesGps = lastTree.location?.source === 'gps';
  const isCopiedIn =
    !takesGps &&
    Date.parse(createdAt) - Date.parse(observedAt) > millisecondsInHour;
  return {
    takesGps,
    carriedInputs: {
      species,
      condition,
      compartment: lastTree.compartment ?? '',
      treeNumber: incrementTreeNumber(lastTree, previousTree?.treeNumber ?? ''),
      ...(isCopiedIn && { observedAt }),
    },
  };
}

/** Returns the state of the form that follows savedTree. Save has asked about any poor accuracy. */
export function createNextTallyState(
  state: TallyState,
  savedTree: FieldRecord<'tree'>,
  previousTree?: FieldRecord<'tree'>,
): TallyState {
  const accuracyM = savedTree.location?.accuracyM ?? null;
  // A covered fix was never shown for acceptance, so it must not raise the limit.
  const isNewlyAccepted =
    isPoorAccuracy(accuracyM) && !isAccuracyCovered(accuracyM, state);
  return {
    ...createTallyState(state.id),
    ...deriveCarriedState(savedTree, previousTree),
    acceptedAccuracyM: isNewlyAccepted
      ? Number(accuracyM)
      : state.acceptedAccuracyM,
  };
}

/** Returns draft with its girth in girthUnit. */
export function convertDraftUnit(draft: Draft, girthUnit: GirthUnit): Draft {
  if (draft.girthUnit === girthUnit) {
    return draft;
  }
  const girthCm = convertGirthInput(
    String(draft.values.girthCm ?? ''),
    draft.girthUnit,
    girthUnit,
  );
  return { ...draft, girthUnit, values: { ...draft.values, girthCm } };
}

/**
 * Returns those of newInputs that replace an input which is still as it was carried. Once the
 * tree has a girth, the user has seen it, and only its numbering follows the last tree.
 */
export function listFollowingInputs(
  values: FormValues,
  { carriedInputs, isTimeEdited }: TallyState,
  newInputs: TallyState['carriedInputs'],
): [name: FieldName, input: string][] {
  const names = values.girthCm
    ? (['compartment', 'treeNumber'] as const)
    : carriedInputsSchema.keyof().options;
  return names.flatMap(name => {
    const input = newInputs[name];
    const isUnedited =
      name === 'observedAt'
        ? !isTimeEdited
        : values[name] === carriedInputs[name];
    return isUnedited && input !== undefined && input !== values[name]
      ? [[name, input]]
      : [];
  });
}

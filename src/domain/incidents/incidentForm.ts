import { z } from 'zod';
import { createOptionCodec } from '../fields/choiceCodecs';
import type { FormatContext } from '../formatContext';
import type { SaveQuestion } from '../forms/saveQuestions';
import {
  listInputFields,
  type FieldName,
  type FormDefinition,
  type InputField,
  type ValidFields,
} from '../records/definition';
import {
  livestockKillDefinition,
  livestockKillSchema,
  type LivestockKillFields,
} from '../records/livestockKill';
import { createFieldIssue } from '../schemas';
import { isAtOrAfter } from '../time/dateTime';
import { copyLine, getLineName, LINE_NAMES } from './claimLines';
import {
  isFactName,
  listClaimDetails,
  mergeFacts,
  pickFacts,
  type ClaimList,
  type IncidentFacts,
} from './incident';
import { CATEGORY_KINDS, LIVESTOCK_KINDS } from './livestockKind';

/** The facts, and the fields of each line under getLineName. */
export type IncidentFields = IncidentFacts &
  Partial<Record<FieldName, unknown>>;

const KILL_FIELDS = listInputFields(livestockKillDefinition);
const KIND_CODEC = createOptionCodec('picker', LIVESTOCK_KINDS);
const LINE_SHAPE = {
  ...livestockKillSchema.shape,
  livestockType: z.enum(LIVESTOCK_KINDS),
};

function findKindDetails(input: unknown) {
  return CATEGORY_KINDS.find(({ kind }) => kind === input);
}

function listLineFields(lineIndex: number): InputField[] {
  return KILL_FIELDS.filter(({ name }) => LINE_NAMES.includes(name)).map(
    field => ({
      ...field,
      name: getLineName(field.name, lineIndex),
      labelName: field.name,
      codec: field.name === 'livestockType' ? KIND_CODEC : field.codec,
    }),
  );
}

export function createIncidentDefinition(
  lineCount: number,
): FormDefinition<IncidentFields> {
  const lineIndexes = Array.from({ length: lineCount }, (_, index) => index);
  const shape = Object.assign(
    pickFacts(livestockKillSchema.shape),
    ...lineIndexes.map(index => copyLine<z.ZodType>(LINE_SHAPE, 0, index)),
  );
  return {
    schema: (z.object(shape) as z.ZodType as z.ZodType<IncidentFields>).refine(
      ({ visitedAt, observedAt }) => isAtOrAfter(visitedAt, observedAt),
      createFieldIssue('visitedAt', 'visitBeforeAttack'),
    ),
    fields: [
      ...KILL_FIELDS.filter(({ name }) => isFactName(name)),
      ...lineIndexes.flatMap(listLineFields),
    ],
    getDateTime: ({ observedAt }) => observedAt,
    getLocationTimeMs: ({ visitedAt, observedAt }) =>
      Date.parse(visitedAt ?? observedAt),
    getFixedInputs: values =>
      Object.fromEntries(
        lineIndexes
          .filter(index =>
            findKindDetails(values[getLineName('livestockType', index)]),
          )
          .map(index => [getLineName('animalCategory', index), '']),
      ),
  };
}

/** Returns the fields of the record that a line of the validated form stands for. */
export function readClaimFields(
  fields: Partial<IncidentFields>,
  lineIndex: number,
): Partial<LivestockKillFields> {
  const line = copyLine<unknown>(fields, lineIndex, 0);
  const { livestockType, animalCategory } =
    findKindDetails(line.livestockType) ?? line;
  return {
    ...line,
    livestockType,
    animalCategory,
  } as Partial<LivestockKillFields>;
}

/** Returns the values of one claim, without livestockType: the form validates that as a LivestockKind. */
export function pickValidClaimFields(
  fields: IncidentFields & ValidFields,
  lineIndex: number,
) {
  return {
    ...fields,
    ...copyLine<unknown>(fields, lineIndex, 0),
    livestockType: undefined,
  };
}

/** Asks before a save replaces a fact that only some claims have, which the form cannot show. */
export function listMergeQuestions(
  claims: ClaimList,
  context: FormatContext,
): SaveQuestion[] {
  const { t } = context;
  const facts = mergeFacts(claims);
  const lines = claims.flatMap(claim =>
    listClaimDetails(claim, facts, context)
      // The form has the witnesses of all claims.
      .filter(({ name }) => isFactName(name) && name !== 'witnessNames')
      .map(({ label, text }) => `${claim.ownerName} – ${label}: ${text}`),
  );
  const message = [t('incidents.mergeMessage'), ...lines].join('\n');
  return lines.length > 0
    ? [{ code: 'mergedFacts', title: t('incidents.mergeTitle'), message }]
    : [];
}

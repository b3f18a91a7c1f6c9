import { createCountInput, readCount } from '../fields/numberCodecs';
import type { FormatContext } from '../formatContext';
import type { Draft } from '../forms/draft';
import {
  listFieldQuestions,
  type SaveAttempt,
  type SaveQuestion,
} from '../forms/saveQuestions';
import type { FormValues } from '../records/definition';
import { PART_NAMES, type SightingFields } from '../records/sighting';

interface SightingDraft extends Draft {
  /** True once the user has set the total. Absent until the form's first change. */
  isTotalFixed?: boolean;
}

/** Staff tell the sex of adults, so males and females are among the adults and not added to them. */
export function sumParts(
  getPart: (name: (typeof PART_NAMES)[number]) => number,
) {
  return (
    Math.max(getPart('adults'), getPart('maleCount') + getPart('femaleCount')) +
    getPart('subAdults') +
    getPart('young')
  );
}

function sumInputs(values: FormValues): string {
  return createCountInput(
    sumParts(name => readCount(String(values[name] ?? ''))),
  );
}

/** A saved record does not store who set its total, so one that equals its parts follows them. */
export function hasFixedTotal({ isTotalFixed, values }: SightingDraft) {
  return (
    isTotalFixed ??
    (Boolean(values.count) && values.count !== sumInputs(values))
  );
}

/** Applies changes to the total, which follows its parts until it is set, and again once it is cleared. */
export function updateTotal(
  isTotalFixed: boolean,
  changes: FormValues,
  values: FormValues,
): { isTotalFixed: boolean; inputs: FormValues } {
  if (changes.count !== undefined) {
    return { isTotalFixed: changes.count !== '', inputs: {} };
  }
  const isDerived = !isTotalFixed && PART_NAMES.some(name => name in changes);
  return {
    isTotalFixed,
    inputs: isDerived ? { count: sumInputs({ ...values, ...changes }) } : {},
  };
}

/** A total below its parts is valid only when young animals were also counted by sex, so Save asks. */
export function listSightingQuestions(
  attempt: SaveAttempt<SightingFields>,
  context: FormatContext,
): SaveQuestion[] {
  const { t } = context;
  const { fields, savedFields } = attempt;
  const questions = listFieldQuestions(attempt, context);
  const counts = {
    total: fields.count,
    sum: sumParts(name => fields[name] ?? 0),
  };
  const isConfirmed = (['count', ...PART_NAMES] as const).every(
    name => fields[name] === savedFields?.[name],
  );
  if (counts.sum <= counts.total || isConfirmed) {
    return questions;
  }
  return [
    {
      code: 'totalBelowParts',
      title: t('sightings.lowTotalTitle', counts),
      message: t('sightings.lowTotalMessage', counts),
      correction: {
        label: t('sightings.useSum', counts),
        changes: { count: counts.sum },
      },
    },
    ...questions,
  ];
}

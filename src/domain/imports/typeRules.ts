import { MARK_KINDS } from '../diary/dayKinds';
import { createOptionCodec, createOptionIndex } from '../fields/choiceCodecs';
import type { FieldCodec } from '../fields/codec';
import { CATEGORY_KINDS, LIVESTOCK_KINDS } from '../incidents/livestockKind';
import type { FieldName } from '../records/definition';
import type { RecordFields, RecordType } from '../records/record';
import { MARK_VALUES } from '../records/tourDiary';
import { findCareStage } from '../rescues/rescueStatus';
import { sumParts } from '../sightings/sightingTotal';
import { isGirthImplausible } from '../trees/treeQuestions';

/** The cells of one row by the key of their ImportColumn. A blank one is absent. */
export type RowTexts = Partial<Record<string, string>>;

/** Why a row that is imported is probably wrong. */
export type WarningCode =
  | 'futureDate'
  | 'ambiguousClock'
  | 'outsideGujarat'
  | 'implausibleGirth'
  | 'undatedRelease'
  | 'assumedStatus';

/** What the registers of one type leave implicit, and its form would ask. */
export interface TypeRules<Fields = RecordFields> {
  codecs?: Partial<Record<FieldName, FieldCodec>>;
  prepareTexts?(texts: RowTexts): RowTexts;
  /** Returns what blank cells imply. In the app's own export they imply nothing. */
  inferValues?(
    values: Partial<Fields>,
    getHeading: (name: FieldName) => string,
  ): Partial<Fields>;
  /** Returns values as the schema needs them. */
  completeValues?(values: Partial<Fields>): Partial<Fields>;
  findWarning?(fields: Fields): WarningCode | null;
}

const findMarkKind = createOptionIndex(MARK_KINDS);

const tourDiaryRules: TypeRules<RecordFields<'tourDiary'>> = {
  // A diary writes "Leave" or "Holiday" across the columns of the tour.
  prepareTexts(texts) {
    const { date, startTime, fromPlace, toPlace, purpose, workDone } = texts;
    if (texts.dayKind || texts.isLeave || (fromPlace && toPlace)) {
      return texts;
    }
    const cells = [startTime, fromPlace, toPlace, purpose, workDone];
    const dayKind = cells.find(text => text && findMarkKind(text));
    const remarks = cells.slice(1).filter(text => text && text !== dayKind);
    return dayKind && !/[1-9૧-૯]/.test(texts.distanceKm ?? '')
      ? { date, dayKind, workDone: remarks.join('\n') }
      : texts;
  },
  completeValues(values) {
    const { dayKind = 'tour', isLeave, startTime, endTime } = values;
    if (isLeave || dayKind !== 'tour') {
      return { ...MARK_VALUES, ...values };
    }
    return startTime || endTime
      ? values
      : { ...values, startTime: '', endTime: '' };
  },
};

const sightingRules: TypeRules<RecordFields<'sighting'>> = {
  inferValues: values => ({
    count: sumParts(name => values[name] ?? 0) || undefined,
    ...((values.pugmarkLengthCm ??
    values.pugmarkWidthCm ??
    values.pugmarkFreshness)
      ? { evidence: 'pugmark' }
      : {}),
  }),
};

/** Under any other heading, the date of a decision can be that of a rejection. */
const PAYMENT_HEADING_PATTERN = /payment|paid|ચ[ુૂ]કવ/i;

const livestockKillRules: TypeRules<RecordFields<'livestockKill'>> = {
  codecs: { livestockType: createOptionCodec('picker', LIVESTOCK_KINDS) },
  inferValues: ({ appliedDate, decidedDate, paidAmountInr }, getHeading) => ({
    ...(appliedDate ? { compensationStatus: 'applied' } : {}),
    ...(paidAmountInr ||
    (decidedDate && PAYMENT_HEADING_PATTERN.test(getHeading('decidedDate')))
      ? { compensationStatus: 'paid' }
      : {}),
  }),
  completeValues: values => ({
    ...values,
    ...CATEGORY_KINDS.find(({ kind }) => kind === String(values.livestockType)),
  }),
};

const rescueRules: TypeRules<RecordFields<'rescue'>> = {
  inferValues({ status, diedAt, releasedAt, shiftedAt }) {
    const datedStatus =
      (diedAt && 'died') ||
      (releasedAt && 'released') ||
      (shiftedAt && 'in_care');
    const stage =
      findCareStage(status ?? 'open') ?? findCareStage(datedStatus || 'open');
    return {
      action: status === 'open' ? null : stage?.action,
      // The schema refuses an empty time, so the row is rejected for the lack of it.
      releasedAt: status === 'released' ? '' : null,
    };
  },
  findWarning: ({ action, status }) =>
    action === 'treated_released' && status === 'open'
      ? 'undatedRelease'
      : null,
};

const treeRules: TypeRules<RecordFields<'tree'>> = {
  findWarning: tree => (isGirthImplausible(tree) ? 'implausibleGirth' : null),
};

export const TYPE_RULES: Record<RecordType, TypeRules> = {
  tree: treeRules,
  tourDiary: tourDiaryRules,
  sighting: sightingRules,
  livestockKill: livestockKillRules,
  rescue: rescueRules,
};

import type { TFunction } from 'i18next';
import { z } from 'zod';
import { joinDetails } from '../collections';
import type { FormatContext } from '../formatContext';
import { idSchema, optionalTextSchema } from '../schemas';
import type { DateRange } from '../time/dateRange';
import { formatDateRange } from '../time/formatDate';

export const HEADING_FIELD_NAMES = [
  'compartment',
  'village',
  'surveyNumber',
  'applicant',
] as const;
export type HeadingFieldName = (typeof HEADING_FIELD_NAMES)[number];

export const tallyHeadingSchema = z.object({
  id: idSchema,
  /** Applies only while the tally has no tree. Afterwards each tree holds its own. */
  compartment: optionalTextSchema,
  village: optionalTextSchema,
  surveyNumber: optionalTextSchema,
  applicant: optionalTextSchema,
});

/** A row of `tallies`. A tally whose heading was never entered has none. */
export type TallyHeading = z.infer<typeof tallyHeadingSchema>;

/** The trees that share a tallyId, with their heading. */
export interface Tally extends Omit<TallyHeading, 'compartment'> {
  compartments: string[];
  treeCount: number;
  /** Null while it has no tree. */
  dateRange: DateRange | null;
}

export function createEmptyTally({
  id,
  compartment = '',
  village = '',
  surveyNumber = '',
  applicant = '',
}: Partial<TallyHeading> & { id: string }): Tally {
  return {
    id,
    village,
    surveyNumber,
    applicant,
    compartments: compartment ? [compartment] : [],
    treeCount: 0,
    dateRange: null,
  };
}

export function convertTallyToValues(tally: Tally) {
  const { compartments, village, surveyNumber, applicant } = tally;
  const compartment = compartments.length === 1 ? compartments.join() : '';
  return { compartment, village, surveyNumber, applicant };
}

/** Returns the filled fields of the heading. */
export function listHeadingFacts(tally: Tally, t: TFunction) {
  const texts = { ...tally, compartment: tally.compartments.join(', ') };
  return HEADING_FIELD_NAMES.filter(name => texts[name]).map(name => ({
    label: t(`fields.${name}`),
    text: texts[name],
  }));
}

/** Returns the heading in one line, or an empty string when no field is filled. */
export function formatTallyHeading(
  { applicant, village, surveyNumber, compartments }: Tally,
  t: TFunction,
): string {
  const compartment = compartments.join(', ');
  return joinDetails([
    applicant,
    village,
    surveyNumber && t('tally.surveyNumber', { surveyNumber }),
    compartment && t('tally.compartment', { compartment }),
  ]);
}

export function formatTallyExtent(
  { treeCount, dateRange }: Tally,
  { t, language }: FormatContext,
): string {
  return joinDetails([
    t('tally.treeCount', { count: treeCount }),
    dateRange && formatDateRange(dateRange, language),
  ]);
}

import type { FormatContext } from '../formatContext';
import type { OptionValue } from '../records/definition';
import type { RecordType } from '../records/record';
import { getPresetDateRange, type DateRange } from '../time/dateRange';
import {
  GIRTH_CLASS_WIDTHS_CM,
  type PeriodSelection,
  type ReportOptions,
  type ReportRequest,
} from './reportRequest';

export const REPORT_PERIODS = [
  'thisMonth',
  'lastMonth',
  'financialYear',
  'custom',
] as const;

/** The choices on the Reports screen. */
export interface ReportForm extends ReportOptions {
  type: RecordType;
  period: (typeof REPORT_PERIODS)[number];
  dateRange: DateRange;
  statuses?: readonly OptionValue[];
  compartment?: string;
  recordId?: string;
}

export function createReportForm(
  { language, girthUnit, coordinateFormat }: FormatContext,
  now: Date,
): ReportForm {
  return {
    // The one report that all staff hand in each month.
    type: 'tourDiary',
    period: 'thisMonth',
    dateRange: getPresetDateRange('thisMonth', now),
    format: 'pdf',
    language,
    girthUnit,
    coordinateFormat,
    omitsCoordinates: false,
    girthClassWidthCm: GIRTH_CLASS_WIDTHS_CM[0],
    isAbstractOnly: false,
  };
}

/** Applies changes. A preset period sets the dates, and another type drops the last one's filters. */
export function updateReportForm(
  form: ReportForm,
  changes: Partial<ReportForm>,
  now: Date,
): ReportForm {
  const { type = form.type, period = 'custom' } = changes;
  return {
    ...form,
    ...(type !== form.type && {
      statuses: undefined,
      compartment: undefined,
      recordId: undefined,
    }),
    ...(period !== 'custom' && { dateRange: getPresetDateRange(period, now) }),
    ...changes,
  };
}

export function getPeriodSelection({
  type,
  dateRange,
  statuses,
  compartment,
}: ReportForm): PeriodSelection {
  return { type, dateRange, statuses, compartment };
}

export function toReportRequest(form: ReportForm): ReportRequest {
  const { type, recordId, format, omitsCoordinates } = form;
  return {
    ...form,
    selection:
      recordId === undefined ? getPeriodSelection(form) : { type, recordId },
    // The screen has no such switch for KML, and says that the file has coordinates.
    omitsCoordinates: omitsCoordinates && format !== 'kml',
  };
}

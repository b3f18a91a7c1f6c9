import type { OptionValue } from '../records/definition';
import type { DateRange, Period } from '../time/dateRange';
import type { RecordSelection } from './recordSelection';
import type {
  ReportOptions,
  ReportSelection,
  ReportType,
} from './reportRequest';

/** The choices on the Reports screen. */
export interface ReportForm extends Omit<ReportOptions, 'omitsCoordinates'> {
  type: ReportType;
  source?: RecordSelection['source'];
  period: Period;
  statuses?: readonly OptionValue[];
  compartment?: string;
  recordId?: string;
}

/** Applies changes. Another type or source drops the last one's filters. */
export function updateReportForm(
  form: ReportForm,
  changes: Partial<ReportForm>,
): ReportForm {
  const previousSource = form.source ?? 'own';
  const { type = form.type, source = previousSource } = changes;
  return {
    ...form,
    ...((type !== form.type || source !== previousSource) && {
      statuses: undefined,
      compartment: undefined,
      recordId: undefined,
    }),
    ...changes,
    ...(type === 'pack' && { format: 'pdf' }),
  };
}

/** dateRange holds the dates of the form's period. */
export function getReportSelection(
  { type, source, statuses, compartment, recordId }: ReportForm,
  dateRange: DateRange,
): ReportSelection {
  if (type === 'pack') {
    return { type, source, dateRange };
  }
  return recordId === undefined
    ? { type, source, dateRange, statuses, compartment }
    : { type, recordId };
}

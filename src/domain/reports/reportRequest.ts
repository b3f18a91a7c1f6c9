import type { FormatContext } from '../formatContext';
import type { DateRange } from '../time/dateRange';
import type { RecordSelection } from './recordSelection';

export const REPORT_FORMATS = ['pdf', 'xlsx', 'csv', 'kml'] as const;
/** Also the file extension. */
export type ReportFormat = (typeof REPORT_FORMATS)[number];

export const GIRTH_CLASS_WIDTHS_CM = [30, 15] as const;

export interface ReportOptions extends Omit<FormatContext, 't'> {
  format: ReportFormat;
  /** Leaves out every location field and every photo. */
  omitsCoordinates: boolean;
  girthClassWidthCm: number;
  /** Prints the abstract of a tree report without its list. */
  isAbstractOnly: boolean;
}

export type PeriodSelection = RecordSelection & {
  dateRange: DateRange;
  recordId?: undefined;
};

export interface ReportRequest extends ReportOptions {
  selection: PeriodSelection | (RecordSelection & { recordId: string });
}

/** `t` and `language` are the report's, which can differ from the app's. */
export type ReportContext = FormatContext & ReportOptions;

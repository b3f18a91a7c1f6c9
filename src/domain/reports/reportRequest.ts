import { createI18n } from '../../i18n/createI18n';
import type { FormatContext } from '../formatContext';
import type { RecordType } from '../records/record';
import type { SummaryMeasure } from '../summary/summaryMeasures';
import type { DateRange } from '../time/dateRange';
import { NUMERIC_DATE_PATTERN } from '../time/formatDate';
import type { RecordSelection } from './recordSelection';

export const REPORT_FORMATS = ['pdf', 'xlsx', 'csv', 'kml'] as const;
/** Also the file extension. */
export type ReportFormat = (typeof REPORT_FORMATS)[number];

export const GIRTH_CLASS_WIDTHS_CM = [30, 15] as const;

export interface ReportOptions extends Omit<FormatContext, 't'> {
  format: ReportFormat;
  /** Leaves out every location field, photo and route. */
  omitsCoordinates: boolean;
  girthClassWidthCm: number;
  /** Prints the abstract of a tree report without its list. */
  isAbstractOnly: boolean;
}

export type PeriodSelection = RecordSelection & { dateRange: DateRange };

/** The diary, its route map and every other register that has entries. It is always a PDF. */
export interface PackSelection extends Pick<RecordSelection, 'source'> {
  type: 'pack';
  dateRange: DateRange;
}

/** The charts of measure against the year before. It is always a PDF. */
export interface SummarySelection extends Pick<
  PeriodSelection,
  'type' | 'source' | 'dateRange'
> {
  measure: SummaryMeasure;
}

/** Without a dateRange, the period runs from the first selected record to the last. */
export type ReportSelection =
  RecordSelection | PackSelection | SummarySelection;
export type ReportType = ReportSelection['type'];

export interface ReportRequest extends ReportOptions {
  selection: ReportSelection;
}

/** `t` and `language` are the report's, which can differ from the app's. */
export type ReportContext = FormatContext & ReportOptions;

/** Trees come last, because only their list is likely to continue in another part. */
const PACK_TYPES: readonly RecordType[] = [
  'tourDiary',
  'sighting',
  'livestockKill',
  'rescue',
  'tree',
];

export function listReportedTypes(type: ReportType): readonly RecordType[] {
  return type === 'pack' ? PACK_TYPES : [type];
}

export function createDefaultOptions({
  language,
  girthUnit,
  coordinateFormat,
}: FormatContext): Omit<ReportOptions, 'omitsCoordinates'> {
  return {
    format: 'pdf',
    language,
    girthUnit,
    coordinateFormat,
    girthClassWidthCm: GIRTH_CLASS_WIDTHS_CM[0],
    isAbstractOnly: false,
  };
}

export function createReportContext({
  selection,
  ...options
}: ReportRequest): ReportContext {
  return {
    ...options,
    format:
      selection.type === 'pack' || 'measure' in selection
        ? 'pdf'
        : options.format,
    datePattern: NUMERIC_DATE_PATTERN,
    t: createI18n(options.language).t,
  };
}

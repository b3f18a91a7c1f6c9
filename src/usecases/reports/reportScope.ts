import { AppError } from '../../domain/errors';
import { summarizeRecord } from '../../domain/records/formatRecord';
import { getRecordDateTime } from '../../domain/records/record';
import type { RecordSelection } from '../../domain/reports/recordSelection';
import {
  describeFilters,
  isAbstract,
} from '../../domain/reports/registers/registerComposer';
import {
  createTallyRegister,
  redactTallyHeading,
} from '../../domain/reports/registers/tallyRegister';
import { redactTypedLocations } from '../../domain/reports/reportFields';
import type { FileNameParts } from '../../domain/reports/reportFileName';
import type {
  PackSelection,
  ReportSelection,
} from '../../domain/reports/reportRequest';
import { getLocalDate, getLocalTime } from '../../domain/time/dateTime';
import { formatTallyHeading } from '../../domain/trees/tally';
import {
  countMatchingRecords,
  findMatchingDateRange,
} from '../../repositories/records/recordListRepository';
import { loadValidRecord } from '../../repositories/records/recordRepository';
import { loadTallyDetails } from '../../repositories/trees/tallyRepository';
import { writeCsv } from '../../services/exports/writeCsv';
import { writeKml } from '../../services/exports/writeKml';
import { writeXlsx } from '../../services/exports/writeXlsx';
import { planRegisters } from '../../services/reports/planRegisters';
import type {
  ReportJob,
  ReportOmissions,
  ReportSource,
} from '../../services/reports/reportJob';
import { writeRecordPdf } from '../../services/reports/writeRecordPdf';
import { writeRegisterPdf } from '../../services/reports/writeRegisterPdf';
import { resolveIncidentScope } from '../incidents/resolveIncidentScope';
import { resolveSummaryScope } from '../summary/resolveSummaryScope';
import { ensurePinnedMethods } from '../trees/changeVolumeMethods';

const EXPORT_WRITERS = { xlsx: writeXlsx, csv: writeCsv, kml: writeKml };

/** What differs between the kinds of report. */
export interface ReportScope extends FileNameParts {
  recordCount: number;
  writeFiles(job: ReportJob): Promise<ReportOmissions | void>;
}

async function resolveRegisterScope(
  input: ReportSource,
  selection: RecordSelection | PackSelection,
): Promise<ReportScope> {
  const { services, context } = input;
  const { t } = context;
  const isPack = selection.type === 'pack';
  const dateRange =
    isPack || selection.dateRange
      ? selection.dateRange
      : await findMatchingDateRange(services.database, selection);
  if (!dateRange) {
    throw new AppError('reportEmpty', 'selection matches no record');
  }
  const { plans, recordCount } = await planRegisters(input, {
    ...selection,
    dateRange,
  });
  const hasAbstract = plans.some(plan => isAbstract(plan.selection, context));
  const hasRouteMap =
    isPack && selection.source !== 'staff' && !context.omitsCoordinates;
  return {
    title: t(isPack ? 'reports.packFileName' : `recordTypes.${selection.type}`),
    dateRange,
    subject: [
      hasAbstract ? t('reports.abstractFileSuffix') : '',
      ...describeFilters(selection, context),
    ].join(' '),
    ids: isPack ? [] : selection.recordIds,
    recordCount,
    writeFiles: job => writeRegisterPdf(job, plans, { hasRouteMap }),
  };
}

async function resolveTallyScope(
  input: ReportSource,
  tallyId: string,
): Promise<ReportScope> {
  const { services, context } = input;
  // Only the first statement writes, and runOnSnapshot restarts it before anything is printed.
  await ensurePinnedMethods(services, tallyId);
  const details = await loadTallyDetails(services.database, tallyId);
  const tally = redactTallyHeading(details.tally, context);
  const { dateRange } = tally;
  if (!dateRange) {
    throw new AppError('reportEmpty', `Tally ${tallyId} has no tree`);
  }
  const selection = { type: 'tree', tallyId, dateRange } as const;
  const { plans, recordCount } = await planRegisters(input, selection);
  for (const plan of plans) {
    plan.register = createTallyRegister(
      { ...details, tally },
      plan.selection.dateRange,
      context,
    );
  }
  return {
    title: context.t('tally.statement'),
    dateRange,
    subject: formatTallyHeading(tally, context.t),
    ids: [tallyId],
    recordCount,
    writeFiles: job => writeRegisterPdf(job, plans),
  };
}

async function resolveRecordScope(
  { services, context }: ReportSource,
  recordId: string,
): Promise<ReportScope> {
  const sql = services.database;
  const source = await loadValidRecord(sql, recordId);
  if (!source) {
    const isStored = (await countMatchingRecords(sql, { recordId })) > 0;
    throw new AppError(
      isStored ? 'recordDamaged' : 'reportEmpty',
      `Record ${recordId} is damaged or missing`,
    );
  }
  const record = redactTypedLocations(source.record, context);
  const dateTime = getRecordDateTime(record);
  const localDate = getLocalDate(dateTime);
  const { title, subtitle } = summarizeRecord(record, context);
  return {
    title: context.t(`recordTypes.${record.type}`),
    dateRange: { startDate: localDate, endDate: localDate },
    subject: `${getLocalTime(dateTime)} ${title} ${subtitle}`,
    ids: [recordId],
    recordCount: 1,
    writeFiles: job => writeRecordPdf(job, record, source.photos),
    ...(record.type === 'livestockKill' &&
      (await resolveIncidentScope(sql, record, context))),
  };
}

export async function resolveReportScope(
  input: ReportSource,
  selection: ReportSelection,
): Promise<ReportScope> {
  const sql = input.services.database;
  if (selection.type === 'pack') {
    return resolveRegisterScope(input, selection);
  }
  if ('measure' in selection) {
    return resolveSummaryScope(sql, selection, input.context);
  }
  const { format, omitsCoordinates } = input.context;
  if (format === 'kml' && omitsCoordinates) {
    throw new AppError(
      'reportNeedsLocation',
      'format kml excludes omitsCoordinates',
    );
  }
  if (format === 'pdf' && selection.tallyId) {
    return resolveTallyScope(input, selection.tallyId);
  }
  const pdfScope = await (selection.recordId === undefined
    ? resolveRegisterScope(input, selection)
    : resolveRecordScope(input, selection.recordId));
  return format === 'pdf'
    ? pdfScope
    : {
        ...pdfScope,
        recordCount: await countMatchingRecords(sql, selection),
        writeFiles: job => EXPORT_WRITERS[format](job, selection),
      };
}

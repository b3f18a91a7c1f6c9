import { createRegisterComposer } from '../../domain/reports/registers/registerComposer';
import type { PeriodSelection } from '../../domain/reports/reportRequest';
import {
  countMatchingRecords,
  createRecordReader,
} from '../../repositories/recordListRepository';
import { forEachRecordBatch } from './forEachRecordBatch';
import { printDocument } from './printDocument';
import type { ReportJob, ReportOutput } from './reportJob';

/** Android's converter stops after 30 s, and its memory grows with the rows of one file. */
const MAX_PART_ROW_COUNT = 1000;
/** The share of a part's progress that is shown while it prints. */
const PRINTING_PROGRESS = 0.3;

/** Writes the list and its totals, in as many parts as its rows and its appendix's need. */
export async function writeRegisterPdf(
  job: ReportJob,
  selection: PeriodSelection,
): Promise<ReportOutput> {
  const { services, context, author, recordCount, reportProgress } = job;
  const { database } = services;
  const { appendixSelection, buildPart } = createRegisterComposer(
    selection,
    author,
    context,
  );
  const readRecords = createRecordReader(database, selection);
  const readAppendixRecords =
    appendixSelection && createRecordReader(database, appendixSelection);
  const appendixCount = appendixSelection
    ? await countMatchingRecords(database, appendixSelection)
    : 0;
  const partCount = Math.ceil(
    (recordCount + appendixCount) / MAX_PART_ROW_COUNT,
  );

  const paths = [];
  for (let partNumber = 1; partNumber <= partCount; partNumber++) {
    const records = await readRecords(MAX_PART_ROW_COUNT);
    const appendixRecords =
      (await readAppendixRecords?.(MAX_PART_ROW_COUNT - records.length)) ?? [];
    const part = buildPart({ records, appendixRecords, partNumber, partCount });
    await reportProgress((partNumber - 1 + PRINTING_PROGRESS) / partCount);
    const suffix =
      partCount > 1 ? context.t('reports.part', { partNumber, partCount }) : '';
    paths.push(await printDocument(job, part, suffix));
  }
  return { paths };
}

export async function writeAbstractPdf(
  job: ReportJob,
  selection: PeriodSelection,
): Promise<ReportOutput> {
  const composer = createRegisterComposer(selection, job.author, job.context);
  await forEachRecordBatch(job, selection, composer.addRecords);
  const suffix = job.context.t('reports.abstractFileSuffix');
  return {
    paths: [await printDocument(job, composer.buildAbstract(), suffix)],
  };
}

import type { FieldRecord } from '../../domain/records/record';
import { createPartSplitter } from '../../domain/reports/partSplitter';
import {
  createRecordTableBuilder,
  createRemarkLister,
} from '../../domain/reports/registers/recordTable';
import type { Register } from '../../domain/reports/registers/register';
import {
  buildDamageBlocks,
  buildRegisterFrame,
  isAbstract,
  type RegisterPlan,
} from '../../domain/reports/registers/registerComposer';
import { drawRouteMap } from '../patrol/drawRouteMap';
import { forEachRecordBatch } from './forEachRecordBatch';
import { printDocuments } from './printDocuments';
import type { ReportJob } from './reportJob';

/** In CSS pixels. It fills the page between the profile and the signatures. */
const ROUTE_MAP_SIZE = { width: 700, height: 560 };

type PartSplitter = ReturnType<typeof createPartSplitter>;

/** Called after each batch, so that only one part is in memory. */
async function printFullParts(job: ReportJob, splitter: PartSplitter) {
  for (const documents of splitter.takeFullParts()) {
    await job.advanceProgress(0);
    await printDocuments(job, documents);
  }
}

async function writeAppendix(
  job: ReportJob,
  splitter: PartSplitter,
  appendix: NonNullable<Register['appendix']>,
  mapRecord: Register['mapRecord'],
): Promise<void> {
  const { title, note, selection, columns, totals } = appendix;
  const buildTable = createRecordTableBuilder(columns, job.context);
  let isEmpty = true;

  function writeBatch(records: FieldRecord[]) {
    isEmpty = false;
    records.forEach(record => totals?.addRecord(record));
    splitter.addList({ ...buildTable(records), title, note });
    return printFullParts(job, splitter);
  }

  await forEachRecordBatch(job, selection, writeBatch, mapRecord);
  if (isEmpty) {
    const emptyNote = `${note} ${job.context.t('reports.none')}`;
    splitter.addBlocks([{ ...buildTable([]), title, note: emptyNote }]);
  }
  splitter.addBlocks(totals?.buildBlocks() ?? []);
}

async function writeRegister(
  job: ReportJob,
  splitter: PartSplitter,
  plan: RegisterPlan,
): Promise<void> {
  const { context, author, damagedRecords } = job;
  const { selection, register } = plan;
  const { columns, totals, appendix, takeFillerRows = () => [] } = register;
  const listRemarks = createRemarkLister(selection.type, columns, context);
  const buildTable = createRecordTableBuilder(columns, context, listRemarks);
  const previousDamagedCount = damagedRecords.size;

  function writeBatch(records: FieldRecord[]) {
    for (const record of records) {
      totals.addRecord(record);
      appendix?.totals?.addRecord(record);
    }
    if (!isAbstract(selection, context)) {
      const table = buildTable(records);
      const rows = table.rows.flatMap((row, index) => [
        ...takeFillerRows(records[index]),
        row,
      ]);
      splitter.addList({ ...table, rows });
    }
    return printFullParts(job, splitter);
  }

  splitter.startDocument(buildRegisterFrame(plan, author, context));
  await forEachRecordBatch(job, selection, writeBatch, register.mapRecord);
  splitter.addList({ ...buildTable([]), rows: takeFillerRows() });
  splitter.addBlocks(totals.buildBlocks());
  if (appendix) {
    await writeAppendix(job, splitter, appendix, register.mapRecord);
  }
  const leftOutRecords = [...damagedRecords.values()].slice(
    previousDamagedCount,
  );
  splitter.addBlocks(buildDamageBlocks(leftOutRecords, context));
  splitter.endDocument();
}

async function writeRouteMap(
  { services, context, author }: ReportJob,
  splitter: PartSplitter,
  diaryPlan: RegisterPlan,
): Promise<void> {
  const { t } = context;
  const { dateRange } = diaryPlan.selection;
  const svg = await drawRouteMap(services, dateRange, ROUTE_MAP_SIZE, t);
  if (svg) {
    const frame = buildRegisterFrame(diaryPlan, author, context);
    splitter.startDocument({ ...frame, title: t('reports.routeMap') });
    splitter.addBlocks([{ kind: 'svg', svg }]);
    splitter.endDocument();
  }
}

/** Prints each plan as a document of its own, in as few files as the pages allow. */
export async function writeRegisterPdf(
  job: ReportJob,
  plans: readonly RegisterPlan[],
  { hasRouteMap = false } = {},
): Promise<void> {
  const splitter = createPartSplitter(job.context);
  for (const plan of plans) {
    await writeRegister(job, splitter, plan);
    if (hasRouteMap && plan.selection.type === 'tourDiary') {
      await writeRouteMap(job, splitter, plan);
    }
  }
  splitter.endPart();
  await printFullParts(job, splitter);
}

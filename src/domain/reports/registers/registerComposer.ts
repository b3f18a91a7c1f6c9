import type { FieldRecord } from '../../records/record';
import { formatDateRange } from '../../time/formatDate';
import type { ReportBlock, ReportDocument } from '../reportDocument';
import type { PeriodSelection, ReportContext } from '../reportRequest';
import {
  buildProfileBlock,
  buildSignaturesBlock,
  groupByPosting,
  type PostingGroup,
  type RecordPosting,
  type ReportAuthor,
} from '../staffBlocks';
import { createRegister } from './createRegister';
import { createRecordTableBuilder, createRemarkLister } from './recordTable';

export interface RegisterPart {
  records: readonly FieldRecord[];
  appendixRecords: readonly FieldRecord[];
  /** Counted from 1. */
  partNumber: number;
  partCount: number;
}

function describeSelection(
  { dateRange, compartment, statuses }: PeriodSelection,
  { t, language }: ReportContext,
): string[] {
  const statusNames = statuses?.map(status => t(`options.${status}`));
  return [
    formatDateRange(dateRange, language),
    compartment ? `${t('fields.compartment')}: ${compartment}` : '',
    statusNames ? `${t('fields.status')}: ${statusNames.join(', ')}` : '',
  ];
}

/** Builds the documents of one report from its records, which arrive in batches, oldest first. */
export function createRegisterComposer(
  selection: PeriodSelection,
  author: ReportAuthor,
  context: ReportContext,
) {
  const { t } = context;
  const { columns, totals, appendix } = createRegister(selection, context);
  const buildRecordTable = createRecordTableBuilder(
    columns,
    context,
    createRemarkLister(selection.type, columns, context),
  );
  const buildAppendixTable = createRecordTableBuilder(
    appendix?.columns ?? [],
    context,
  );
  const subtitles = describeSelection(selection, context);
  const postings = new Set<RecordPosting>();
  let lastPosting: RecordPosting = author.profile;

  function addRecords(records: readonly FieldRecord[]): PostingGroup[] {
    records.forEach(record => totals.addRecord(record));
    const groups = groupByPosting(author, records);
    for (const { posting } of groups) {
      postings.add(posting);
      lastPosting = posting;
    }
    return groups;
  }

  function buildListBlocks(groups: readonly PostingGroup[]): ReportBlock[] {
    if (groups.length === 0) {
      return [buildProfileBlock(author, lastPosting, context)];
    }
    return groups.flatMap(({ posting, records }, index) => [
      buildProfileBlock(author, posting, context, index > 0),
      buildRecordTable(records),
    ]);
  }

  function buildAppendixBlocks(
    records: readonly FieldRecord[],
    isLastPart: boolean,
  ): ReportBlock[] {
    if (!appendix || (records.length === 0 && !isLastPart)) {
      return [];
    }
    const note = records.length > 0 ? appendix.note : t('reports.none');
    return [{ ...buildAppendixTable(records), title: appendix.title, note }];
  }

  /** Adds the part's records, and returns its document. Only the last part has the totals. */
  function buildPart({
    records,
    appendixRecords,
    partNumber,
    partCount,
  }: RegisterPart): ReportDocument {
    const isLastPart = partNumber === partCount;
    const partSubtitles = [
      t('reports.part', { partNumber, partCount }),
      t(isLastPart ? 'reports.totalsCoverAllParts' : 'reports.totalsFollow'),
    ];
    return {
      title: t(`reports.${selection.type}Register`),
      subtitles: [...subtitles, ...(partCount > 1 ? partSubtitles : [])],
      blocks: [
        ...buildListBlocks(addRecords(records)),
        ...(isLastPart ? totals.buildBlocks() : []),
        ...buildAppendixBlocks(appendixRecords, isLastPart),
        buildSignaturesBlock(author, lastPosting, context),
      ],
    };
  }

  /** Returns the totals of the added records, without their list. */
  function buildAbstract(): ReportDocument {
    return {
      title: t('reports.abstractTitle'),
      subtitles,
      blocks: [
        ...[...postings].map((posting, index) =>
          buildProfileBlock(author, posting, context, index > 0),
        ),
        ...totals.buildBlocks(),
        buildSignaturesBlock(author, lastPosting, context),
      ],
    };
  }

  return {
    appendixSelection: appendix?.selection,
    addRecords,
    buildPart,
    buildAbstract,
  };
}

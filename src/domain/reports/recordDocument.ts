import type { FieldDefinition } from '../records/definition';
import { formatFieldValue, formatRecordTime } from '../records/formatRecord';
import {
  getDefinition,
  getFieldValue,
  type FieldRecord,
} from '../records/record';
import { createSerialColumn } from './registers/recordTable';
import type {
  ReportBlock,
  ReportDocument,
  ReportPhoto,
  SignaturesBlock,
  TableBlock,
} from './reportDocument';
import { listReportedFields } from './reportFields';
import type { ReportContext } from './reportRequest';
import {
  buildProfileBlock,
  buildSignaturesBlock,
  findRecordPosting,
  type ReportAuthor,
} from './staffBlocks';

/** What the report of one record has between the profile and the staff's signatures. */
export interface RecordBody {
  blocks: readonly ReportBlock[];
  signatures?: Pick<SignaturesBlock, 'siteSignatories' | 'isCompact'>;
  /** Follow the record's time. */
  subtitles?: readonly string[];
}

/** Returns the value of field, then its details. */
export function formatFieldLines(
  record: FieldRecord,
  field: FieldDefinition,
  context: ReportContext,
): string[] {
  const value = getFieldValue(record, field);
  const lines = value !== null && field.codec.formatLines?.(value, context);
  return lines || [formatFieldValue(record, field, context)];
}

export function buildFieldTable(
  record: FieldRecord,
  context: ReportContext,
): TableBlock {
  const { t } = context;
  return {
    kind: 'table',
    columns: [
      createSerialColumn(context),
      { heading: t('reports.particular'), widthPercent: 30 },
      { heading: t('reports.details') },
    ],
    rows: listReportedFields(record.type, context)
      .filter(
        ({ name }) => !getDefinition(record.type).isPlaceholder?.(record, name),
      )
      .map((field, index) => ({
        cells: [
          String(index + 1),
          field.label,
          formatFieldLines(record, field, context),
        ],
      })),
  };
}

export function buildRecordDocument(
  record: FieldRecord,
  photos: readonly ReportPhoto[],
  author: ReportAuthor,
  context: ReportContext,
  body: RecordBody,
): ReportDocument {
  const { t } = context;
  const posting = findRecordPosting(author, record);
  const photosBlock: ReportBlock = {
    kind: 'photos',
    title: t('reports.photos'),
    photos,
    unreadableText: t('reports.photoUnreadable'),
  };
  return {
    title: t(`reports.${record.type}Report`),
    subtitles: [formatRecordTime(record, context), ...(body.subtitles ?? [])],
    blocks: [
      buildProfileBlock(author, posting, context),
      ...body.blocks,
      { ...buildSignaturesBlock(author, posting, context), ...body.signatures },
      ...(photos.length > 0 ? [photosBlock] : []),
    ],
  };
}

import { describeLocationSource } from '../geo/describeLocation';
import type { FieldName } from '../records/definition';
import { formatRecordFields, formatRecordTime } from '../records/formatRecord';
import type { FieldRecord } from '../records/record';
import { createSerialColumn } from './registers/recordTable';
import type {
  ReportBlock,
  ReportDocument,
  ReportPhoto,
  TableBlock,
  TableCell,
} from './reportDocument';
import {
  getFieldLocation,
  groupRupeeDigits,
  isFieldReported,
  isPlaceholderField,
} from './reportFields';
import type { ReportContext } from './reportRequest';
import {
  buildProfileBlock,
  buildSignaturesBlock,
  findRecordPosting,
  type ReportAuthor,
} from './staffBlocks';

/** Returns how a location field was obtained, or an empty string for any other field. */
function formatLocationSource(
  record: FieldRecord,
  name: FieldName,
  { t }: ReportContext,
): string {
  const location = getFieldLocation(record, name);
  return location ? describeLocationSource(location, t) : '';
}

function buildFieldTable(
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
    rows: formatRecordFields(record, context)
      .filter(
        field =>
          isFieldReported(field, context) &&
          !isPlaceholderField(record, field.name),
      )
      .map(({ name, label, text }, index) => ({
        cells: [
          String(index + 1),
          label,
          [
            groupRupeeDigits(name, text),
            formatLocationSource(record, name, context),
          ],
        ],
      })),
  };
}

function listSiteSignatories(
  record: FieldRecord,
  { t }: ReportContext,
): TableCell[] {
  if (record.type !== 'livestockKill') {
    return [];
  }
  return [
    [t('reports.ownerSignature'), record.ownerName],
    ...[1, 2].map(witnessNumber => [
      t('reports.witnessSignature', { witnessNumber }),
      `${t('reports.staffName')}:`,
    ]),
  ];
}

export function buildRecordDocument(
  record: FieldRecord,
  photos: readonly ReportPhoto[],
  author: ReportAuthor,
  context: ReportContext,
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
    subtitles: [formatRecordTime(record, context)],
    blocks: [
      buildProfileBlock(author, posting, context),
      buildFieldTable(record, context),
      ...(photos.length > 0 ? [photosBlock] : []),
      buildSignaturesBlock(
        author,
        posting,
        context,
        listSiteSignatories(record, context),
      ),
    ],
  };
}

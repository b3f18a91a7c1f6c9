import { joinDetails } from '../collections';
import type { FormatContext } from '../formatContext';
import type { Draft } from '../forms/draft';
import { getLineName, readClaimLines } from '../incidents/claimLines';
import { createIncidentDefinition } from '../incidents/incidentForm';
import { postingSchema } from '../profile/profile';
import {
  listInputFields,
  type FieldName,
  type InputField,
} from '../records/definition';
import { formatFieldLabel, formatFieldValue } from '../records/formatRecord';
import { getDefinition } from '../records/record';
import { dateTimeSchema } from '../schemas';
import {
  isJsonObject,
  type JsonObject,
  type RowLabel,
} from '../storage/storedRow';
import { formatDate, formatDateTime } from '../time/formatDate';
import { formatGirthRange } from '../trees/girthClasses';
import { HEADING_FIELD_NAMES, tallyHeadingSchema } from '../trees/tally';
import { formatVolume, volumeTableSchema } from '../trees/volume';
import { describePosting } from './describeMerge';
import type { RowCopy } from './merge';

function formatLine(
  name: FieldName,
  text: string | undefined,
  context: FormatContext,
): string {
  return `${formatFieldLabel(name, context)}: ${text || '–'}`;
}

/** Returns the input of field as its record would show it, or as typed when it cannot be read. */
function formatDraftInput(
  draft: Draft,
  { name, codec }: InputField,
  context: FormatContext,
): string {
  const input = draft.values[name] ?? codec.createInput(null, draft);
  const result = codec.parseInput(input, draft);
  if (!result.ok) {
    return String(isJsonObject(input) ? input.typedText : input);
  }
  return result.value === undefined
    ? ''
    : codec.formatValue(result.value, context);
}

function listDraftValues(draft: Draft, context: FormatContext): string[] {
  const { ids } = readClaimLines(draft);
  const definition =
    draft.recordType === 'livestockKill'
      ? createIncidentDefinition(ids.length)
      : getDefinition(draft.recordType);
  return listInputFields(definition).map(field => {
    const { name, labelName } = field;
    const claimNumber =
      labelName &&
      ids.findIndex((_, index) => getLineName(labelName, index) === name) + 1;
    return joinDetails([
      claimNumber && context.t('claims.title', { claimNumber }),
      formatLine(
        labelName ?? name,
        formatDraftInput(draft, field, context),
        context,
      ),
    ]);
  });
}

function listTableValues(data: unknown, context: FormatContext): string[] {
  const { t } = context;
  const {
    species,
    source,
    classes = [],
  } = volumeTableSchema.safeParse(data).data ?? {};
  return [
    source,
    ...classes.map(
      girthClass =>
        `${formatGirthRange(girthClass, context)}: ${t('volume.amount', { volume: formatVolume(girthClass.volumeM3) })}`,
    ),
  ].map(text => joinDetails([species, text]));
}

/** data can be damaged. */
function listRowValues(
  { rowName, title }: RowLabel,
  data: JsonObject,
  context: FormatContext,
): string[] {
  const { t, language } = context;
  switch (rowName) {
    case 'posting': {
      const posting = postingSchema.safeParse(data).data;
      const date = posting?.effectiveFrom;
      return [
        ...(posting ? [describePosting(posting, context)] : []),
        ...(date
          ? [t('postings.from', { date: formatDate(date, language) })]
          : []),
      ];
    }
    case 'tally': {
      const heading = tallyHeadingSchema.safeParse(data).data;
      return HEADING_FIELD_NAMES.map(name =>
        formatLine(name, heading?.[name], context),
      );
    }
    case 'volumeTable':
      return listTableValues(data, context);
    case 'formFactor':
    case 'tallyMethods':
      return [
        `${t('volume.formFactor')}: ${data.formFactor}`,
        ...[data.tables ?? []]
          .flat()
          .flatMap(table => listTableValues(table, context)),
      ];
    default:
      return [title || t(`rowNames.${rowName}`)];
  }
}

/** Returns the values of copy that users can read, as lines. */
function listValues({ namedRow, data }: RowCopy, context: FormatContext) {
  if ('rowName' in namedRow) {
    return listRowValues(namedRow, data, context);
  }
  if ('recordType' in namedRow) {
    return listDraftValues(namedRow, context);
  }
  return getDefinition(namedRow.type)
    .fields.filter(({ isExportOnly }) => !isExportOnly)
    .map(field =>
      formatLine(
        field.name,
        formatFieldValue(namedRow, field, context),
        context,
      ),
    );
}

function listPhotoIds({ data }: RowCopy): unknown[] {
  return [data.photos]
    .flat()
    .filter(isJsonObject)
    .map(({ id }) => id);
}

/** Returns the values and photos of copy that otherCopy does not have, and when copy was saved. */
export function listDifferences(
  copy: RowCopy,
  otherCopy: RowCopy,
  context: FormatContext,
): string[] {
  const otherValues = listValues(otherCopy, context);
  const lines = listValues(copy, context).filter(
    line => !otherValues.includes(line),
  );
  const otherPhotoIds = listPhotoIds(otherCopy);
  const count = listPhotoIds(copy).filter(
    id => !otherPhotoIds.includes(id),
  ).length;
  if (count > 0) {
    lines.push(context.t('merge.ownPhotos', { count }));
  }
  const updatedAt = dateTimeSchema.safeParse(copy.data.updatedAt).data;
  if (updatedAt) {
    const time = formatDateTime(updatedAt, context.language);
    lines.push(context.t('merge.savedAt', { time }));
  }
  return lines;
}

import type { TFunction } from 'i18next';
import { cacheResults } from '../collections';
import type { FormatContext } from '../formatContext';
import { getLivestockKind } from '../incidents/livestockKind';
import { toComparisonKey, toIdentifierKey } from '../parsing/normalizeText';
import type { FieldName, OptionValue } from '../records/definition';
import {
  getFieldValue,
  type FieldRecord,
  type RecordType,
} from '../records/record';
import {
  findSpecies,
  formatSpeciesName,
  getSpeciesKey,
} from '../species/speciesCatalog';
import {
  getBeatKey,
  getMemberId,
  getRecordAuthor,
  type RecordAuthor,
} from '../staff/staffRecord';

/** A field, or a property of a received record's author. */
export type GroupBy = FieldName | 'person' | 'beat';

/** The records that one row of a table of totals, or of a ranking, counts. */
export interface Group {
  /** Empty for the records that have no value. */
  key: string;
  label: string;
  /** Tells apart two groups of one label. */
  detail?: string;
}

export function formatGroupHeading(groupBy: GroupBy, t: TFunction): string {
  switch (groupBy) {
    case 'person':
      return t('reports.staffName');
    case 'beat':
      return t('profile.beat');
    default:
      return t(`fields.${groupBy}`);
  }
}

function createAuthorGrouper(getGroup: (author: RecordAuthor) => Group) {
  const getCachedGroup = cacheResults(getGroup, author =>
    Object.values(author).join('\n'),
  );
  return (record: FieldRecord) => {
    const author = getRecordAuthor(record);
    if (!author) {
      throw new Error(`Record ${record.id} has no author to group by`);
    }
    return getCachedGroup(author);
  };
}

function createValueGrouper(
  type: RecordType,
  fieldName: FieldName,
  { t, language }: FormatContext,
): (value: string) => Group {
  const kind = type === 'tree' ? 'tree' : 'animal';
  switch (fieldName) {
    case 'species':
    case 'suspectedPredator':
      return name => ({
        key: getSpeciesKey(name, kind),
        label: formatSpeciesName(name, kind, language),
        // Local tree names vary between districts, so foresters confirm them by the botanical name.
        detail:
          kind === 'tree' ? findSpecies(name, kind)?.scientificName : undefined,
      });
    case 'compartment':
      return label => ({ key: toIdentifierKey(label), label });
    case 'village':
    case 'placeName':
    case 'toPlace':
      return label => ({ key: toComparisonKey(label), label });
    default:
      return key => ({ key, label: t(`options.${key as OptionValue}`) });
  }
}

/** Returns a function that gives one group for all spellings of a value, and all names of a known species. */
export function createGrouper(
  type: RecordType,
  groupBy: GroupBy,
  context: FormatContext,
): (record: FieldRecord) => Group {
  const { t } = context;
  if (groupBy === 'person') {
    return createAuthorGrouper(({ name, staffId }) => ({
      key: getMemberId(staffId),
      label: name,
      detail: staffId,
    }));
  }
  if (groupBy === 'beat') {
    return createAuthorGrouper(({ beat, range }) => ({
      key: getBeatKey(beat, range),
      label: beat || t('staff.noBeat'),
      detail: range,
    }));
  }
  const getGroup = cacheResults(createValueGrouper(type, groupBy, context));
  const blankGroup = { key: '', label: t('reports.notRecorded') };
  return record => {
    const value =
      record.type === 'livestockKill' && groupBy === 'livestockKind'
        ? getLivestockKind(record)
        : getFieldValue(record, { name: groupBy });
    return value ? getGroup(String(value)) : blankGroup;
  };
}

import type { FormatContext } from '../formatContext';
import { formatSpeciesName, getSpeciesKey } from '../species/speciesCatalog';
import { summarizeRecord } from './formatRecord';
import { RECORD_TYPES, type FieldRecord } from './record';

export const WORK_RECORD_TYPES = RECORD_TYPES.filter(
  type => type !== 'tourDiary',
);

/** Keeps a census day's summary within one cell of the printed diary. */
const MAX_ITEM_COUNT = 10;

function listSpeciesTotals(
  trees: readonly FieldRecord<'tree'>[],
  { language }: FormatContext,
): string[] {
  const totals = new Map<string, { name: string; treeCount: number }>();
  for (const { species } of trees) {
    const key = getSpeciesKey(species, 'tree');
    const total = totals.get(key) ?? {
      name: formatSpeciesName(species, 'tree', language),
      treeCount: 0,
    };
    totals.set(key, { ...total, treeCount: total.treeCount + 1 });
  }
  return [...totals.values()]
    .sort((first, second) => second.treeCount - first.treeCount)
    .map(({ name, treeCount }) => `${name} × ${treeCount}`);
}

/** Trees are added up by species. Sightings are not: pugmarks must not count as animals seen. */
function listItems(
  records: readonly FieldRecord[],
  context: FormatContext,
): string[] {
  if (records.every(record => record.type === 'tree')) {
    return listSpeciesTotals(records, context);
  }
  return records.map(record => {
    const { title, subtitle } = summarizeRecord(record, context);
    return `${title} (${subtitle})`;
  });
}

/** Returns a line of a diary's Work done for each type among records. */
export function summarizeWork(
  records: readonly FieldRecord[],
  context: FormatContext,
): string[] {
  const { t } = context;
  return WORK_RECORD_TYPES.flatMap(type => {
    const typeRecords = records.filter(record => record.type === type);
    if (typeRecords.length === 0) {
      return [];
    }
    const items = listItems(typeRecords, context);
    const omittedCount = items.splice(MAX_ITEM_COUNT).length;
    if (omittedCount > 0) {
      items.push(t('workSummary.omitted', { omittedCount }));
    }
    const heading = t(`workSummary.${type}`);
    return `${heading} (${typeRecords.length}): ${items.join('; ')}`;
  });
}

import { groupItems } from '../collections';
import { incidentGrouping } from '../incidents/incidentCaption';
import { countTreesBySpecies, type RecordGroup } from '../records/groupRecords';
import type { FieldRecord, RecordType } from '../records/record';
import {
  listCaptionFields,
  type CaptionContext,
  type CaptionField,
  type ChatContext,
} from './captionFields';
import { listPrivateValues } from './privateValues';

/** Lets a type send several of its records as one item of a caption. */
export interface CaptionGrouping<Row = FieldRecord> {
  /** Records with equal keys form one item. */
  getKey(record: Row): string;
  /** Called for two or more records. Take values from listCaptionFields, which applies privacy. */
  listFields(
    records: RecordGroup<Row>,
    context: CaptionContext,
  ): CaptionField[];
}

/** A day can have hundreds of trees, so they are counted by species. */
const treeGrouping: CaptionGrouping<FieldRecord<'tree'>> = {
  getKey: () => '',
  listFields: (trees, context) => [
    { label: context.t('recordTypes.tree'), text: String(trees.length) },
    ...countTreesBySpecies(trees, context).map(({ name, treeCount }) => ({
      label: name,
      text: String(treeCount),
    })),
  ],
};

const GROUPINGS: Partial<Record<RecordType, CaptionGrouping>> = {
  tree: treeGrouping,
  livestockKill: incidentGrouping,
};

/** Returns the items of a caption in the order of records. `record` gives an item's heading. */
export function listCaptionItems(
  records: readonly FieldRecord[],
  chatContext: ChatContext,
): { record: FieldRecord; fields: CaptionField[] }[] {
  const privateValues = records.flatMap(listPrivateValues);
  const context = { ...chatContext, privateValues };
  return groupItems(
    records,
    record =>
      `${record.type} ${GROUPINGS[record.type]?.getKey(record) ?? record.id}`,
  ).map(group => {
    const [record] = group;
    const grouping = group.length > 1 && GROUPINGS[record.type];
    return {
      record,
      fields: grouping
        ? grouping.listFields(group, context)
        : listCaptionFields(record, context),
    };
  });
}

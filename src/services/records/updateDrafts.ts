import isEqual from 'fast-deep-equal';
import type { SqlExecutor } from '../../database/database';
import { convertRecordToValues, type Draft } from '../../domain/forms/draft';
import {
  createLineValues,
  readClaimLines,
} from '../../domain/incidents/claimLines';
import { pickFacts } from '../../domain/incidents/incident';
import type { FieldName } from '../../domain/records/definition';
import type { FieldRecord } from '../../domain/records/record';
import type {
  RecordWithPhotos,
  StoredRecord,
} from '../../domain/storage/storedRecord';
import {
  listDrafts,
  writeDraft,
} from '../../repositories/forms/draftRepository';

/** lineIndex is the index of record among those that draft edits. */
function createDraftInputs(
  record: FieldRecord,
  { girthUnit }: Draft,
  lineIndex: number,
): Record<string, unknown> {
  const values = convertRecordToValues(record, girthUnit);
  return record.type === 'livestockKill'
    ? { ...pickFacts(values), ...createLineValues(record, lineIndex) }
    : values;
}

/** Without previous, the record was saved on another phone, and fills only the inputs that are blank. */
function applyRecordChanges(
  draft: Draft,
  lineIndex: number,
  record: StoredRecord,
  previous: RecordWithPhotos | undefined,
): Draft {
  const previousInputs =
    previous && createDraftInputs(previous.record, draft, lineIndex);
  const changes = Object.entries(
    createDraftInputs(record, draft, lineIndex),
  ).filter(([name, input]) =>
    previousInputs
      ? !isEqual(input, previousInputs[name])
      : !draft.values[name as FieldName],
  );
  const knownPhotos = [...draft.photos, ...(previous?.photos ?? [])];
  const addedPhotos = record.photos.filter(
    ({ id }) => !knownPhotos.some(photo => photo.id === id),
  );
  return {
    ...draft,
    values: { ...draft.values, ...Object.fromEntries(changes) },
    photos: [...draft.photos, ...addedPhotos],
  };
}

/** Gives each draft of records the changed values and added photos, so that saving it later does not undo them. */
export async function updateDrafts(
  sql: SqlExecutor,
  records: readonly StoredRecord[],
  savedById: ReadonlyMap<string, RecordWithPhotos>,
): Promise<void> {
  const recordsById = new Map(records.map(record => [record.id, record]));
  for (const draft of await listDrafts(sql)) {
    const updatedDraft = readClaimLines(draft).ids.reduce(
      (result, id, lineIndex) => {
        const record = recordsById.get(id);
        return record
          ? applyRecordChanges(result, lineIndex, record, savedById.get(id))
          : result;
      },
      draft,
    );
    if (!isEqual(updatedDraft, draft)) {
      await writeDraft(sql, updatedDraft);
    }
  }
}

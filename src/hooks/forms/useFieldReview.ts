import { useServices } from '../../context/ServicesContext';
import {
  listSaveWarnings,
  type SaveWarning,
} from '../../domain/forms/saveWarnings';
import type { FormValues } from '../../domain/records/definition';
import {
  getDefinition,
  getFieldValue,
  parseRecord,
  type FieldRecord,
  type RecordFields,
} from '../../domain/records/record';
import { isTreeNumberDuplicate } from '../../repositories/tallyRepository';
import type { FormSource } from './useFormSource';
import { useSaveConfirmation } from './useSaveConfirmation';

/** Returns a function that asks about probable mistakes, and resolves to the fields to save, or null. */
export function useFieldReview({ draft, savedRecord }: FormSource) {
  const { database } = useServices();
  const confirmWarnings = useSaveConfirmation();
  const { recordId: id, recordType: type, createdAt } = draft;

  async function listNumberWarnings(
    record: FieldRecord,
  ): Promise<SaveWarning[]> {
    return record.type === 'tree' &&
      (await isTreeNumberDuplicate(database, record))
      ? [{ code: 'duplicateTreeNumber', tree: record }]
      : [];
  }

  return async function reviewFields(
    parsedFields: RecordFields,
    values: FormValues,
  ): Promise<Partial<RecordFields> | null> {
    const record = parseRecord(type, {
      ...parsedFields,
      id,
      createdAt,
      updatedAt: createdAt,
    });
    const confirmedRecord = await confirmWarnings(record, [
      ...(await listNumberWarnings(record)),
      ...listSaveWarnings({
        record,
        savedRecord,
        values,
        openedAt: new Date(createdAt),
        now: new Date(),
      }).filter(
        ({ code }) =>
          code !== 'poorAccuracy' || !draft.tally?.isAccuracyAccepted,
      ),
    ]);
    // Only the form's own fields: a value that it does not hold, such as a rescue's status, is kept.
    return (
      confirmedRecord &&
      Object.fromEntries(
        getDefinition(type).fields.map(({ name }) => [
          name,
          getFieldValue(confirmedRecord, name),
        ]),
      )
    );
  };
}

import { skipToken, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { usePreferences } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import type { SqlExecutor } from '../../database/database';
import {
  convertRecordToValues,
  createBlankDraft,
  type Draft,
} from '../../domain/forms/draft';
import type { FormValues } from '../../domain/records/definition';
import type { FieldRecord, RecordType } from '../../domain/records/record';
import type { GirthUnit } from '../../domain/settings/preferences';
import { toDateTime } from '../../domain/time/dateTime';
import { loadDraft } from '../../repositories/forms/draftRepository';
import { loadValidRecord } from '../../repositories/records/recordRepository';

/** What a form starts from. */
export interface FormSource {
  kind: 'blank' | 'resumedDraft' | 'edit';
  draft: Draft;
  savedRecord: FieldRecord | null;
}

/** Returns source with values over its own. A form reads them once, when it mounts. */
export function prefillSource(
  source: FormSource,
  values: FormValues,
): FormSource {
  const { draft } = source;
  return {
    ...source,
    draft: { ...draft, values: { ...draft.values, ...values } },
  };
}

async function loadStoredSource(
  sql: SqlExecutor,
  recordId: string,
  girthUnit: GirthUnit,
): Promise<FormSource | null> {
  const { record: savedRecord = null, photos = [] } =
    (await loadValidRecord(sql, recordId)) ?? {};
  const draft = await loadDraft(sql, recordId);
  if (draft) {
    return { kind: 'resumedDraft', draft, savedRecord };
  }
  return (
    savedRecord && {
      kind: 'edit',
      savedRecord,
      draft: {
        recordId,
        recordType: savedRecord.type,
        values: convertRecordToValues(savedRecord, girthUnit),
        girthUnit,
        photos,
        createdAt: toDateTime(new Date()),
      },
    }
  );
}

/** Loads once for each form. Its data is null when recordId names neither a draft nor a record. */
export function useFormSource(recordType: RecordType, recordId?: string) {
  const { database } = useServices();
  const { girthUnit } = usePreferences();
  return useQuery<FormSource | null>({
    queryKey: ['formSource', useId(), recordId],
    queryFn: recordId
      ? () => loadStoredSource(database, recordId, girthUnit)
      : skipToken,
    // A new form reads nothing, so it opens in the first frame.
    initialData: () =>
      recordId
        ? undefined
        : {
            kind: 'blank',
            draft: createBlankDraft(recordType, girthUnit),
            savedRecord: null,
          },
    staleTime: 'static',
  });
}

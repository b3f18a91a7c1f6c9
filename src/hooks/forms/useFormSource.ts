import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { v4 as createUuid } from 'uuid';
import { usePreferences } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import type { SqlExecutor } from '../../database/database';
import {
  convertRecordToValues,
  createInitialValues,
  type Draft,
} from '../../domain/forms/draft';
import type { GirthUnit } from '../../domain/preferences';
import type { FieldRecord, RecordType } from '../../domain/records/record';
import { toDateTime } from '../../domain/time/dateTime';
import { loadDraft } from '../../repositories/draftRepository';
import { loadRecordPhotos } from '../../repositories/photoRepository';
import { loadRecord } from '../../repositories/recordRepository';

/** What a form starts from. */
export interface FormSource {
  draft: Draft;
  savedRecord: FieldRecord | null;
  /** False for a resumed draft and for a saved record. */
  isBlank: boolean;
}

function createBlankSource(
  recordType: RecordType,
  girthUnit: GirthUnit,
): FormSource {
  const now = new Date();
  const values = createInitialValues(recordType, now);
  return {
    draft: {
      recordId: createUuid(),
      recordType,
      values,
      girthUnit,
      photos: [],
      createdAt: toDateTime(now),
    },
    savedRecord: null,
    isBlank: true,
  };
}

async function loadFormSource(
  sql: SqlExecutor,
  recordId: string,
  girthUnit: GirthUnit,
): Promise<FormSource | null> {
  const savedRecord = await loadRecord(sql, recordId);
  const draft =
    (await loadDraft(sql, recordId)) ??
    (savedRecord && {
      recordId,
      recordType: savedRecord.type,
      values: convertRecordToValues(savedRecord, girthUnit),
      girthUnit,
      photos: await loadRecordPhotos(sql, recordId),
      createdAt: toDateTime(new Date()),
    });
  return draft && { draft, savedRecord, isBlank: false };
}

/** Loads once for each form. Its data is null when recordId names neither a draft nor a record. */
export function useFormSource(
  recordType: RecordType,
  recordId: string | undefined,
) {
  const { database } = useServices();
  const { girthUnit } = usePreferences();
  return useQuery({
    queryKey: ['formSource', useId(), recordId],
    queryFn: () => loadFormSource(database, recordId ?? '', girthUnit),
    initialData: () =>
      recordId === undefined
        ? createBlankSource(recordType, girthUnit)
        : undefined,
    staleTime: 'static',
  });
}

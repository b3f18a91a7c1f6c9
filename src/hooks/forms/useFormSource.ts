import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { usePreferences } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import type { SqlExecutor } from '../../database/database';
import {
  convertRecordToValues,
  createBlankDraft,
  type Draft,
} from '../../domain/forms/draft';
import { applyRelease } from '../../domain/forms/release';
import type { GirthUnit } from '../../domain/preferences';
import type { FieldRecord } from '../../domain/records/record';
import { toDateTime } from '../../domain/time/dateTime';
import type { RouteParameters } from '../../navigation/routes';
import { loadDraft } from '../../repositories/draftRepository';
import { loadRecordPhotos } from '../../repositories/photoRepository';
import { loadRecord } from '../../repositories/recordRepository';
import { loadLastToPlace } from '../../repositories/tourRepository';

/** What a form starts from. */
export interface FormSource {
  /** `nextTree` continues a tally, and `release` shows only the release fields of a rescue. */
  kind: 'blank' | 'nextTree' | 'resumedDraft' | 'edit' | 'release';
  draft: Draft;
  savedRecord: FieldRecord | null;
}

function createBlankSource(
  ...draftArguments: Parameters<typeof createBlankDraft>
): FormSource {
  return {
    kind: 'blank',
    draft: createBlankDraft(...draftArguments),
    savedRecord: null,
  };
}

async function loadStoredSource(
  sql: SqlExecutor,
  recordId: string,
  girthUnit: GirthUnit,
): Promise<FormSource | null> {
  const savedRecord = await loadRecord(sql, recordId);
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
        photos: await loadRecordPhotos(sql, recordId),
        createdAt: toDateTime(new Date()),
      },
    }
  );
}

/** With an unsaved edit the whole form opens, so the edit is neither lost nor saved unseen. */
function convertToRelease(source: FormSource): FormSource {
  const { kind, draft } = source;
  return {
    ...source,
    kind: kind === 'edit' ? 'release' : kind,
    draft: { ...draft, values: applyRelease(draft.values, new Date()) },
  };
}

/** Loads once for each form. Its data is null when recordId names neither a draft nor a record. */
export function useFormSource({
  recordType,
  recordId,
  mode,
}: RouteParameters['RecordForm']) {
  const { database } = useServices();
  const { girthUnit } = usePreferences();

  async function loadSource(): Promise<FormSource | null> {
    if (recordId === undefined) {
      const fromPlace = await loadLastToPlace(database);
      return createBlankSource(recordType, girthUnit, { fromPlace });
    }
    const source = await loadStoredSource(database, recordId, girthUnit);
    return source && mode === 'release' ? convertToRelease(source) : source;
  }

  return useQuery({
    queryKey: ['formSource', useId(), recordId],
    queryFn: loadSource,
    // Of the new forms only the diary reads the database, so the others open in the first frame.
    initialData: () =>
      recordId === undefined && recordType !== 'tourDiary'
        ? createBlankSource(recordType, girthUnit)
        : undefined,
    staleTime: 'static',
  });
}

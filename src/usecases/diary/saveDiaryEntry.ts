import type { SqlExecutor } from '../../database/database';
import {
  listSummarizedTypes,
  mergeWorkSummary,
} from '../../domain/diary/summarizeWork';
import { filterTourRecords, upsertTour } from '../../domain/diary/tourRecords';
import { getTourPeriod } from '../../domain/diary/tourTimes';
import type { FormatContext } from '../../domain/formatContext';
import { getEntrySpan, fitTrackToEntry } from '../../domain/patrol/patrolEntry';
import { summarizeTrack } from '../../domain/patrol/storedTrack';
import type { FieldRecord } from '../../domain/records/record';
import type { TourDiaryFields } from '../../domain/records/tourDiary';
import {
  listAdjacentTours,
  listWorkRecords,
} from '../../repositories/diary/diaryRepository';
import { loadDraft } from '../../repositories/forms/draftRepository';
import { loadValidRecord } from '../../repositories/records/recordRepository';
import type { AppServices } from '../../services/appServices';
import { loadWholeTrack } from '../../services/patrol/trackStore';
import type { RecordInput } from '../../services/records/applyRecordInputs';
import { saveFormRecords } from '../records/saveRecord';

interface DiaryInput extends RecordInput {
  /** replacedIds names the entries to delete with the save. */
  fields: Partial<TourDiaryFields> & { replacedIds?: string[] };
}

/** Returns input with the track of its draft or saved entry, trimmed to its times. */
async function attachTrack(
  services: AppServices,
  input: DiaryInput,
): Promise<DiaryInput> {
  const { database } = services;
  const record = (await loadValidRecord(database, input.id))?.record;
  const storedTrack =
    record?.type === 'tourDiary'
      ? record.track
      : (await loadDraft(database, input.id))?.track;
  if (!storedTrack) {
    return input;
  }
  // Without its file, a track keeps the summary and the outline that it has.
  const wholeTrack = await loadWholeTrack(services, storedTrack);
  const span = getEntrySpan(input.fields, storedTrack.startedAt);
  const summary =
    wholeTrack && summarizeTrack(fitTrackToEntry(wholeTrack, span));
  const track = { ...storedTrack, ...summary };
  return { ...input, fields: { ...input.fields, track } };
}

/**
 * A tour that was written first can list records that were made during the input's tour, which now
 * lists them too. Returns the edits that remove them there, unless the user has reworded that list.
 */
async function listSummaryEdits(
  sql: SqlExecutor,
  { id, fields }: DiaryInput,
  context: FormatContext,
): Promise<RecordInput[]> {
  const summarizedTypes = listSummarizedTypes(fields.workDone ?? '');
  if (summarizedTypes.length === 0 || !fields.date) {
    return [];
  }
  const savedTours = await listAdjacentTours(sql, fields.date);
  const otherTours = savedTours.filter(tour => tour.id !== id);
  const tours = upsertTour(savedTours, { ...fields, id });
  const edits: RecordInput[] = [];
  for (const tour of otherTours) {
    const records = await listWorkRecords(sql, getTourPeriod(tour));
    const previousRecords = filterTourRecords(records, tour, otherTours);
    const uneditedTypes = summarizedTypes.filter(type => {
      const line = mergeWorkSummary('', previousRecords, context, [type]);
      return line !== '' && tour.workDone.includes(line);
    });
    const workDone = mergeWorkSummary(
      tour.workDone,
      filterTourRecords(records, tour, tours),
      context,
      uneditedTypes,
    );
    if (workDone !== tour.workDone.trim()) {
      edits.push({ id: tour.id, type: tour.type, fields: { workDone } });
    }
  }
  return edits;
}

/** Saves the output of the diary form with its track, and its effects on other entries. */
export async function saveDiaryEntry(
  services: AppServices,
  input: DiaryInput,
  context: FormatContext,
): Promise<FieldRecord> {
  return saveFormRecords(services, {
    draftId: input.id,
    inputs: [
      await attachTrack(services, input),
      ...(await listSummaryEdits(services.database, input, context)),
    ],
    deletedIds: input.fields.replacedIds,
  });
}

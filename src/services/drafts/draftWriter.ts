import { Mutex } from 'async-mutex';
import type { Database } from '../../database/database';
import type { Draft } from '../../domain/forms/draft';
import { loadDraft, writeDraft } from '../../repositories/draftRepository';
import type { PhotoStore } from '../storage/photoStore';

/** Long enough to merge keystrokes, and short enough that a kill loses at most one word. */
const WRITE_DELAY_MS = 300;

export interface DraftWriter {
  /** Writes draft within WRITE_DELAY_MS. onError is called when that write fails. */
  scheduleWrite(draft: Draft, onError: (error: unknown) => void): void;
  /** Writes all pending drafts now. A draft whose write fails stays pending. */
  flushWrites(): Promise<void>;
  /**
   * Runs action while no draft is written. When it succeeds, the pending write of recordId
   * (of every record when null) is dropped, so a saved or deleted form never returns as a draft.
   */
  runAndDropWrites<Result>(
    recordId: string | null,
    action: () => Promise<Result>,
  ): Promise<Result>;
}

export function createDraftWriter(
  database: Database,
  photoStore: PhotoStore,
): DraftWriter {
  const mutex = new Mutex();
  const pendingDrafts = new Map<string, Draft>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function writePendingDrafts(): Promise<string[]> {
    const removedPhotoIds: string[] = [];
    for (const draft of [...pendingDrafts.values()]) {
      const previousDraft = await loadDraft(database, draft.recordId);
      await writeDraft(database, draft);
      if (pendingDrafts.get(draft.recordId) === draft) {
        pendingDrafts.delete(draft.recordId);
      }
      const previousPhotoIds = previousDraft?.photos.map(({ id }) => id) ?? [];
      removedPhotoIds.push(
        ...previousPhotoIds.filter(
          id => !draft.photos.some(photo => photo.id === id),
        ),
      );
    }
    return removedPhotoIds;
  }

  async function flushWrites(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    await photoStore.deleteUnreferencedPhotos(
      await mutex.runExclusive(writePendingDrafts),
    );
  }

  return {
    flushWrites,
    scheduleWrite(draft, onError) {
      pendingDrafts.set(draft.recordId, draft);
      timer ??= setTimeout(() => flushWrites().catch(onError), WRITE_DELAY_MS);
    },
    runAndDropWrites: (recordId, action) =>
      mutex.runExclusive(async () => {
        const result = await action();
        if (recordId === null) {
          pendingDrafts.clear();
        } else {
          pendingDrafts.delete(recordId);
        }
        return result;
      }),
  };
}

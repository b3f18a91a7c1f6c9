import { Mutex } from 'async-mutex';
import type { Database } from '../../database/database';
import type { Draft } from '../../domain/forms/draft';
import { writeDraft } from '../../repositories/forms/draftRepository';
import type { FileStore } from '../storage/fileStore';

/** Long enough to merge keystrokes, and short enough that a kill loses at most one word. */
const WRITE_DELAY_MS = 300;

export interface DraftWriter {
  /** Returns the state of a form of recordId. Once it has ended, the form must schedule no write. */
  openSession(recordId: string): { readonly isEnded: boolean };
  /** Writes draft within WRITE_DELAY_MS. onError is called when that write fails. */
  scheduleWrite(draft: Draft, onError: (error: unknown) => void): void;
  /** Writes all pending drafts now. A draft whose write fails stays pending. */
  flushWrites(): Promise<void>;
  /**
   * Runs action while no draft is written. When it succeeds, the pending write of recordId is
   * dropped and its session ends, so a saved or deleted form never returns as a draft.
   * A null recordId drops every pending write.
   */
  runAndDropWrites<Result>(
    recordId: string | null,
    action: () => Promise<Result>,
  ): Promise<Result>;
}

export function createDraftWriter(
  database: Database,
  fileStore: FileStore,
): DraftWriter {
  const mutex = new Mutex();
  const pendingDrafts = new Map<string, Draft>();
  const sessions = new Map<string, { isEnded: boolean }>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function writePendingDrafts(): Promise<void> {
    for (const draft of [...pendingDrafts.values()]) {
      await writeDraft(database, draft);
      if (pendingDrafts.get(draft.recordId) === draft) {
        pendingDrafts.delete(draft.recordId);
      }
    }
  }

  async function flushWrites(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    await mutex.runExclusive(writePendingDrafts);
    await fileStore.deleteUnreferencedFiles();
  }

  function openSession(recordId: string) {
    const session = sessions.get(recordId) ?? { isEnded: false };
    sessions.set(recordId, session);
    return session;
  }

  return {
    openSession,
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
          openSession(recordId).isEnded = true;
          sessions.delete(recordId);
        }
        return result;
      }),
  };
}

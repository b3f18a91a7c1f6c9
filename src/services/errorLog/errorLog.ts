import { Mutex } from 'async-mutex';
import { version } from '../../../package.json';
import type { KeyValueStore } from '../../adapters/platform';
import {
  addLogEntry,
  errorLogEntrySchema,
  type ErrorLogEntry,
  type ErrorSource,
} from '../../domain/errorLog/errorLogEntry';
import { formatErrorDetails } from '../../domain/errorLog/formatErrorDetails';
import { toDateTime } from '../../domain/time/dateTime';
import { isCancellation } from '../tasks/cancellation';

const STORAGE_KEY = 'errorLog';

export interface ErrorLog {
  /** Resolves once the entry is stored, and never rejects. Ignores a cancellation and an object that it has logged. */
  logError(
    error: unknown,
    source: ErrorSource,
    componentStack?: string | null,
  ): Promise<void>;
  /** Returns the newest entry first. */
  listEntries(): Promise<ErrorLogEntry[]>;
  clearEntries(): Promise<void>;
}

/** The log is outside the database, so that it also records a database that cannot open. */
export function createErrorLog(store: KeyValueStore): ErrorLog {
  const mutex = new Mutex();
  const loggedErrors = new WeakSet();

  async function readEntries(): Promise<ErrorLogEntry[]> {
    const text = await store.getItem(STORAGE_KEY);
    try {
      return errorLogEntrySchema.array().parse(JSON.parse(text ?? '[]'));
    } catch {
      return [];
    }
  }

  return {
    async logError(error, source, componentStack) {
      if (isCancellation(error) || loggedErrors.has(Object(error))) {
        return;
      }
      loggedErrors.add(Object(error));
      await mutex
        .runExclusive(async () => {
          const entries = addLogEntry(await readEntries(), {
            source,
            details: formatErrorDetails(error, componentStack),
            lastOccurredAt: toDateTime(new Date()),
            appVersion: version,
          });
          await store.setItem(STORAGE_KEY, JSON.stringify(entries));
        })
        // A rejection would be logged in turn, without end.
        .catch(() => undefined);
    },
    listEntries: () => mutex.runExclusive(readEntries),
    clearEntries: () => mutex.runExclusive(() => store.removeItem(STORAGE_KEY)),
  };
}

import { z } from 'zod';

const MAX_ENTRY_COUNT = 30;

export const errorLogEntrySchema = z.object({
  source: z.enum([
    'shown',
    'render',
    'uncaught',
    'fatal',
    'rejection',
    'background',
  ]),
  /** The result of formatErrorDetails. */
  details: z.string(),
  lastOccurredAt: z.iso.datetime({ offset: true }),
  occurrenceCount: z.number(),
  appVersion: z.string(),
});

export type ErrorLogEntry = z.infer<typeof errorLogEntrySchema>;
export type ErrorSource = ErrorLogEntry['source'];

/** Returns entries with newEntry first. A repeated error keeps one entry, so it cannot evict the others. */
export function addLogEntry(
  entries: readonly ErrorLogEntry[],
  newEntry: Omit<ErrorLogEntry, 'occurrenceCount'>,
): ErrorLogEntry[] {
  const previousEntry = entries.find(
    ({ source, details }) =>
      source === newEntry.source && details === newEntry.details,
  );
  return [
    { ...newEntry, occurrenceCount: (previousEntry?.occurrenceCount ?? 0) + 1 },
    ...entries.filter(entry => entry !== previousEntry),
  ].slice(0, MAX_ENTRY_COUNT);
}

/** The text is for programmers, so it is not translated. */
export function formatLogEntry(entry: ErrorLogEntry): string {
  const { lastOccurredAt, source, occurrenceCount, appVersion } = entry;
  return `${lastOccurredAt} source=${source} count=${occurrenceCount} version=${appVersion}\n${entry.details}`;
}

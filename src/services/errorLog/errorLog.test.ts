import { createMemoryStore } from '../../../test/adapters/createMemoryStore';
import { AppError } from '../../domain/errors';
import { createErrorLog } from './errorLog';

const createCodedError = index => ({ code: `E_CODE_${index}` });

it('keeps the newest 30 errors across a restart', async () => {
  const store = createMemoryStore();
  const { logError } = createErrorLog(store);
  await Promise.all(
    Array.from({ length: 35 }, (_, index) =>
      logError(createCodedError(index), 'shown'),
    ),
  );
  const entries = await createErrorLog(store).listEntries();
  expect(entries).toHaveLength(30);
  expect(entries[0].details).toBe('object: E_CODE_34');
  expect(entries[29].details).toBe('object: E_CODE_5');
});

it('counts a repeated error in one entry', async () => {
  const errorLog = createErrorLog(createMemoryStore());
  for (const index of [1, 2, 1, 1]) {
    errorLog.logError(createCodedError(index), 'shown');
  }
  expect(await errorLog.listEntries()).toMatchObject([
    { details: 'object: E_CODE_1', occurrenceCount: 3 },
    { details: 'object: E_CODE_2', occurrenceCount: 1 },
  ]);
});

it('logs one error object once, and no cancellation', async () => {
  const errorLog = createErrorLog(createMemoryStore());
  const error = new Error('x');
  errorLog.logError(error, 'render');
  errorLog.logError(error, 'shown');
  errorLog.logError(new AppError('cancelled', 'signal was aborted'), 'shown');
  expect(await errorLog.listEntries()).toMatchObject([
    { source: 'render', occurrenceCount: 1 },
  ]);
});

it('replaces a damaged log', async () => {
  const store = createMemoryStore();
  await store.setItem('errorLog', '[{"source":');
  const errorLog = createErrorLog(store);
  await errorLog.logError(undefined, 'rejection');
  expect(await errorLog.listEntries()).toMatchObject([
    { details: 'undefined' },
  ]);
});

it('resolves when the store is full', async () => {
  const store = {
    ...createMemoryStore(),
    setItem: () => Promise.reject(new Error('ENOSPC')),
  };
  await expect(
    createErrorLog(store).logError('x', 'fatal'),
  ).resolves.toBeUndefined();
});

import type { SqliteWorkerMethods } from './sqliteWorker';

interface WorkerResponse {
  requestId: number;
  result?: unknown;
  errorMessage?: string;
}

/** Starts the worker and returns a function that calls its methods. */
export function startSqliteWorker() {
  const worker = new Worker(new URL('./sqliteWorker.ts', import.meta.url), {
    type: 'module',
  });
  const pendingRequests = new Map<number, (response: WorkerResponse) => void>();
  let lastRequestId = 0;

  worker.onmessage = ({ data }: MessageEvent<WorkerResponse>) =>
    pendingRequests.get(data.requestId)?.(data);
  worker.onerror = ({ message = 'its script did not load' }) =>
    pendingRequests.forEach((resolve, requestId) =>
      resolve({
        requestId,
        errorMessage: `The SQLite worker failed: ${message}`,
      }),
    );

  return async function callWorker<Method extends keyof SqliteWorkerMethods>(
    method: Method,
    ...args: Parameters<SqliteWorkerMethods[Method]>
  ): Promise<Awaited<ReturnType<SqliteWorkerMethods[Method]>>> {
    const requestId = ++lastRequestId;
    const { result, errorMessage } = await new Promise<WorkerResponse>(
      resolve => {
        pendingRequests.set(requestId, resolve);
        worker.postMessage({ requestId, method, args });
      },
    );
    pendingRequests.delete(requestId);
    if (errorMessage !== undefined) {
      throw new Error(errorMessage);
    }
    return result as Awaited<ReturnType<SqliteWorkerMethods[Method]>>;
  };
}

import type { ErrorSource } from '../../domain/errorLog/errorLogEntry';

/** A store that does not answer must not keep a broken app running. */
const FATAL_WRITE_TIMEOUT_MS = 1000;

interface HermesRuntime {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

/** Passes uncaught errors and unhandled rejections to logError, which must not reject. */
export function installErrorHandlers(
  logError: (error: unknown, source: ErrorSource) => Promise<void>,
): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    const write = logError(error, isFatal ? 'fatal' : 'uncaught');
    // For a fatal error the default handler ends the process.
    if (isFatal) {
      await Promise.race([
        write,
        new Promise<void>(resolve =>
          setTimeout(resolve, FATAL_WRITE_TIMEOUT_MS),
        ),
      ]);
    }
    defaultHandler(error, isFatal);
  });

  // Hermes has one tracker. React Native uses it for LogBox in a debug build, and sets none in a release.
  if (!__DEV__) {
    (HermesInternal as HermesRuntime | null)?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_id, reason) => logError(reason, 'rejection'),
    });
  }
}

import { createContext, useContext, useEffect } from 'react';
import { useFormatContext } from '../../context/PreferencesContext';
import { describeError } from '../../domain/errors';
import type { ErrorLog } from '../../services/errorLog/errorLog';

export const ErrorLogContext = createContext<ErrorLog | null>(null);

export function useErrorLog(): ErrorLog | null {
  return useContext(ErrorLogContext);
}

/** Returns the text for users of error, and logs error as shown. */
export function useErrorMessage(error: unknown): string {
  const { t } = useFormatContext();
  const errorLog = useErrorLog();
  useEffect(() => {
    errorLog?.logError(error, 'shown');
  }, [errorLog, error]);
  return describeError(error, t);
}

import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { ReportRequest } from '../../domain/reports/reportRequest';
import {
  generateReport,
  type GeneratedReport,
} from '../../usecases/generateReport';
import { useKeepAwake } from '../useKeepAwake';

export type GenerationState =
  | { status: 'idle' }
  | { status: 'running'; fraction: number }
  | { status: 'ready'; report: GeneratedReport }
  | { status: 'failed'; error: unknown };

/** Runs one report at a time. Another start, a reset or unmounting cancels it. */
export function useReportGeneration() {
  const services = useServices();
  const [state, setState] = useState<GenerationState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useKeepAwake(state.status === 'running');
  useEffect(() => () => controllerRef.current?.abort(), []);

  const startGeneration = useCallback(
    (request: ReportRequest) => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      function publishState(newState: GenerationState) {
        if (!signal.aborted) {
          setState(newState);
        }
      }
      publishState({ status: 'running', fraction: 0 });
      generateReport(services, {
        ...request,
        signal,
        onProgress: fraction => publishState({ status: 'running', fraction }),
      }).then(
        report => publishState({ status: 'ready', report }),
        error => publishState({ status: 'failed', error }),
      );
    },
    [services],
  );

  function resetGeneration() {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startGeneration, resetGeneration };
}

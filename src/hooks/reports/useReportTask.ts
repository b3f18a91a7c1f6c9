import { useServices } from '../../context/ServicesContext';
import { loadCurrentRevision } from '../../database/tables';
import type { ReportRequest } from '../../domain/reports/reportRequest';
import { generateReport } from '../../usecases/reports/generateReport';
import { useTaskRunner } from '../tasks/useTaskRunner';
import { useDatabaseQuery } from '../useDatabaseQuery';

export type ReportTask = ReturnType<typeof useReportTask>;

export function useRevision(): number {
  return useDatabaseQuery('revision', loadCurrentRevision).data ?? 0;
}

/** A report that a later write has outdated is no result, and sets isOutdated. */
export function useReportTask() {
  const services = useServices();
  const task = useTaskRunner(
    'generateReport',
    (controls, request: ReportRequest) =>
      generateReport(services, { ...request, ...controls }),
  );
  const revision = useRevision();
  const isOutdated = revision > (task.result?.revision ?? Infinity);
  return { ...task, result: isOutdated ? undefined : task.result, isOutdated };
}

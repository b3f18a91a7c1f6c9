import type { ReportAdapters } from '../../../src/adapters/reports';
import type { PlatformAdapters } from '../../../src/adapters/platform';

export function createNodeReportAdapters(
  _platform: PlatformAdapters,
): ReportAdapters {
  return {};
}

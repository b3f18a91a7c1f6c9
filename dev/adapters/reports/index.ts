import type { ReportAdapters } from '../../../src/adapters/reports';
import type { PlatformAdapters } from '../../../src/adapters/platform';

export async function createBrowserReportAdapters(
  _platform: PlatformAdapters,
): Promise<ReportAdapters> {
  return {};
}

import type { ReportAdapters } from '../../reports';
import type { PlatformAdapters } from '../../platform';

export function createNativeReportAdapters(
  _platform: PlatformAdapters,
): ReportAdapters {
  return {};
}

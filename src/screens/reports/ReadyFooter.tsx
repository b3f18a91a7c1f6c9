import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { getBaseName } from '../../adapters/paths';
import { FooterButton } from '../../components/ui/Button';
import { useReportDelivery } from '../../hooks/reports/useReportDelivery';
import type { GeneratedReport } from '../../usecases/generateReport';
import { FooterStatus } from './FooterStatus';

interface ReadyFooterProps {
  report: GeneratedReport;
  onFailure(): void;
}

function describeOmissions(
  { unreadablePhotoCount, unlocatedRecordCount }: GeneratedReport,
  t: TFunction,
): string | undefined {
  if (unreadablePhotoCount) {
    return t('reports.unreadablePhotos', { count: unreadablePhotoCount });
  }
  if (unlocatedRecordCount) {
    return t('reports.unlocatedRecords', { count: unlocatedRecordCount });
  }
  return undefined;
}

export function ReadyFooter({ report, onFailure }: ReadyFooterProps) {
  const { t } = useTranslation();
  const { files } = report;
  const { isDelivering, shareFiles, saveFiles } = useReportDelivery(
    files,
    onFailure,
  );
  return (
    <>
      <FooterStatus
        icon="checkmark-circle-outline"
        color="accent"
        title={t('reports.ready', { count: files.length })}
        fileName={files[0] && getBaseName(files[0].path)}
        warning={describeOmissions(report, t)}
        testID="report-ready"
      />
      <FooterButton
        label={t('common.save')}
        icon="download-outline"
        variant="secondary"
        isDisabled={isDelivering}
        onPress={saveFiles}
        testID="file-save"
      />
      <FooterButton
        label={t('common.share')}
        icon="share-social-outline"
        isDisabled={isDelivering}
        onPress={shareFiles}
        testID="file-share"
      />
    </>
  );
}

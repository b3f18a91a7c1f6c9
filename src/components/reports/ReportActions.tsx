import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { getBaseName } from '../../adapters/paths';
import type { OutputFile } from '../../adapters/platform';
import { useFormatContext } from '../../context/PreferencesContext';
import { useAdapters } from '../../context/ServicesContext';
import { toAppError } from '../../domain/errors';
import { useNotices } from '../../hooks/ui/useNotices';
import type { GeneratedReport } from '../../usecases/reports/generateReport';
import { DeliveryButtons, FooterButton } from '../ui/Button';
import { ReportStatus } from './ReportStatus';

/** Says that report is ready, and what it leaves out. */
export function ReadyStatus({ report }: { report: GeneratedReport }) {
  const { t } = useFormatContext();
  const {
    files,
    damagedRecordCount,
    omittedPhotoCount,
    unreadablePhotoCount,
    unlocatedRecordCount,
  } = report;
  const omissions = [
    damagedRecordCount && t('damage.leftOut', { count: damagedRecordCount }),
    omittedPhotoCount &&
      t('sharing.omitted', {
        items: t('reports.omittedPhotos', { count: omittedPhotoCount }),
      }),
    unreadablePhotoCount &&
      t('reports.unreadablePhotos', { count: unreadablePhotoCount }),
    unlocatedRecordCount &&
      t('reports.unlocatedRecords', { count: unlocatedRecordCount }),
  ];
  return (
    <ReportStatus
      icon="checkmark-circle-outline"
      color="accent"
      title={t('reports.ready', { count: files.length })}
      fileName={files[0] && getBaseName(files[0].path)}
      warning={omissions.filter(Boolean).join('\n')}
      testID="report-ready"
    />
  );
}

interface ReportActionsProps {
  /** Without any, the buttons are disabled. */
  files?: OutputFile[];
  canView: boolean;
  /** Called when the files could not be delivered, and must be made again: the system can empty the cache. */
  onFailure(): void;
}

/** The footer buttons View, Save and Share. */
export function ReportActions({
  files = [],
  canView,
  onFailure,
}: ReportActionsProps) {
  const { t } = useFormatContext();
  const navigation = useNavigation();
  const { documents } = useAdapters();
  const { showNotice, showError } = useNotices();
  const { mutate, isPending } = useMutation({
    mutationFn: (deliverFiles: () => Promise<unknown>) => deliverFiles(),
    onError(error) {
      showError(toAppError(error, 'reportDeliveryFailed'));
      onFailure();
    },
  });

  /** The system's dialog takes one file at a time; cancelling it skips the rest. */
  async function saveEachFile() {
    const fileCount = files.length;
    for (const [savedCount, file] of files.entries()) {
      if (!(await documents.saveFile(file))) {
        if (savedCount > 0) {
          showNotice(t('reports.partlySaved', { savedCount, fileCount }));
        }
        return;
      }
    }
    showNotice(t('reports.saved', { count: fileCount }));
  }

  const isDisabled = isPending || files.length === 0;
  return (
    <>
      {canView && (
        <FooterButton
          label={t('reports.view')}
          icon="eye-outline"
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('PdfPreview', { files })}
          testID="file-view"
        />
      )}
      <DeliveryButtons
        name="file"
        isDisabled={isDisabled}
        onSave={() => mutate(saveEachFile)}
        onShare={() => mutate(() => documents.shareFiles(files))}
      />
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { OutputFile } from '../../adapters/platform';
import { useAdapters } from '../../context/ServicesContext';
import { toAppError } from '../../domain/errors';
import { useNotices } from '../useNotices';

/** Shares or saves files. The system can empty the cache, so onFailure should discard them. */
export function useReportDelivery(
  files: readonly OutputFile[],
  onFailure: () => void,
) {
  const { t } = useTranslation();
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

  return {
    isDelivering: isPending,
    shareFiles: () => mutate(() => documents.shareFiles(files)),
    saveFiles: () => mutate(saveEachFile),
  };
}

import { useTranslation } from 'react-i18next';
import type { OptionValue } from '../domain/records/definition';
import { getRecordStatus } from '../domain/records/record';
import { changeRecordStatus } from '../usecases/changeRecordStatus';
import { useAction } from './useAction';
import { useNotices } from './useNotices';

/** Saves a new status for recordId, and tells the user the result. */
export function useStatusChanger(recordId: string) {
  const { t } = useTranslation();
  const { showNotice, showError } = useNotices();
  const { mutate, isPending } = useAction(changeRecordStatus);
  return {
    isChanging: isPending,
    changeStatus: (status: OptionValue) =>
      mutate(
        { recordId, status },
        {
          onError: showError,
          onSuccess: record =>
            showNotice(
              t('followUp.statusSaved', {
                status: t(`options.${getRecordStatus(record) ?? status}`),
              }),
            ),
        },
      ),
  };
}

import { type DialogRequest, useDialog } from '../../context/DialogContext';
import { useFormatContext } from '../../context/PreferencesContext';
import { useNotices } from './useNotices';

/** Returns a function that asks whether input that no draft holds may be lost. */
export function useDiscardQuestion() {
  const { t } = useFormatContext();
  const showDialog = useDialog();
  return async function confirmDiscard(): Promise<boolean> {
    const answer = await showDialog({
      title: t('form.leaveTitle'),
      message: t('form.leaveMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keep'),
      isDestructive: true,
    });
    return answer === 'confirm';
  };
}

export interface Deletion extends Pick<DialogRequest, 'title' | 'message'> {
  /** Defaults to "Delete". */
  confirmLabel?: string;
  onDelete(): unknown;
}

/** Returns a function that asks the user, calls onDelete after a confirmation, and shows its error. */
export function useDeleteQuestion() {
  const { t } = useFormatContext();
  const showDialog = useDialog();
  const { showError } = useNotices();
  return async function confirmAndDelete({
    confirmLabel = t('common.delete'),
    onDelete,
    ...texts
  }: Deletion): Promise<void> {
    const request = { ...texts, confirmLabel, isDestructive: true };
    try {
      if ((await showDialog(request)) === 'confirm') {
        await onDelete();
      }
    } catch (error) {
      showError(error);
    }
  };
}

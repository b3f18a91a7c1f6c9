import { useTranslation } from 'react-i18next';
import { useDialog } from '../context/DialogContext';
import { listDrafts } from '../repositories/draftRepository';
import { discardDraft } from '../usecases/discardDraft';
import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useNotices } from './useNotices';

export const DRAFTS_QUERY_NAME = 'drafts';

export function useDrafts() {
  return useDatabaseQuery(DRAFTS_QUERY_NAME, listDrafts);
}

/**
 * Returns a function that asks the user, discards the draft, and resolves to whether it did.
 * An open form passes runDiscard to stop its autosave around the deletion.
 */
export function useDraftDiscarder(
  runDiscard = (discard: () => Promise<void>) => discard(),
) {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const { showError } = useNotices();
  const { mutateAsync } = useAction(discardDraft);
  return async function confirmAndDiscardDraft(
    recordId: string,
  ): Promise<boolean> {
    const answer = await showDialog({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keep'),
      isDestructive: true,
    });
    if (answer !== 'confirm') {
      return false;
    }
    try {
      await runDiscard(() => mutateAsync(recordId));
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}

import { useDialog } from '../../context/DialogContext';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { formatTrackKm } from '../../domain/patrol/describeTrack';
import {
  listDrafts,
  loadDraft,
} from '../../repositories/forms/draftRepository';
import { discardDraft } from '../../usecases/forms/discardDraft';
import { useNotices } from '../ui/useNotices';
import { useAction } from '../useAction';
import { defineQuery } from '../useDatabaseQuery';
import { useFocusedQuery } from '../useFocusedQuery';

export const getDraftsQuery = defineQuery('drafts', listDrafts);

export function useDrafts() {
  return useFocusedQuery(getDraftsQuery(useServices().database));
}

/** Returns a function that asks the user, discards the draft, and resolves to whether it did. */
export function useDraftDiscarder() {
  const { t } = useFormatContext();
  const { database } = useServices();
  const showDialog = useDialog();
  const { showError } = useNotices();
  const { mutateAsync } = useAction(discardDraft);
  return async function confirmAndDiscardDraft(
    recordId: string,
  ): Promise<boolean> {
    const track = (await loadDraft(database, recordId).catch(showError))?.track;
    const answer = await showDialog({
      title: t('form.discardTitle'),
      message: track
        ? t('patrol.discardMessage', {
            distance: formatTrackKm(track.distanceM, t),
          })
        : t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keep'),
      isDestructive: true,
    });
    if (answer !== 'confirm') {
      return false;
    }
    try {
      await mutateAsync(recordId);
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}

import { useQuery } from '@tanstack/react-query';
import { useDialog } from '../../context/DialogContext';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { formatTrackKm } from '../../domain/patrol/describeTrack';
import { loadDraft } from '../../repositories/forms/draftRepository';
import { discardDraft } from '../../usecases/forms/discardDraft';
import { getDraftsQuery } from '../home/homeQueries';
import { useNotices } from '../ui/useNotices';
import { useAction } from '../useAction';

export function useDrafts() {
  return useQuery(getDraftsQuery(useServices().database));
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

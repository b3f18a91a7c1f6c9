import { useQueryClient } from '@tanstack/react-query';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { hasUndoRows } from '../../repositories/storage/undoRepository';
import type { AppServices } from '../../services/appServices';
import { endUndo, undoChange } from '../../services/storage/undo';
import { useNotices } from '../ui/useNotices';
import { reloadQueries, useAction } from '../useAction';

export const UNDO_DURATION_MS = 10_000;

/**
 * Returns a function that shows text with an Undo, also after the caller's screen has closed.
 * onExpire runs when the Undo was not taken.
 */
export function useUndoNotice() {
  const { t } = useFormatContext();
  const queryClient = useQueryClient();
  const { showNotice, showNoticeDuring, showError } = useNotices();
  return function showUndoNotice(
    text: string,
    revertChange: () => Promise<unknown>,
    onExpire?: () => void,
  ): void {
    const removeNotice = showNotice(text, {
      label: t('undo.action'),
      durationMs: UNDO_DURATION_MS,
      testID: 'notice-undo',
      onPress() {
        clearTimeout(timer);
        showNoticeDuring(revertChange(), t('undo.running')).then(() => {
          reloadQueries(queryClient);
          showNotice(t('undo.done'));
        }, showError);
      },
    });
    const timer = setTimeout(() => {
      removeNotice();
      onExpire?.();
    }, UNDO_DURATION_MS);
  };
}

/** Returns a function that offers the database's Undo with undoId in a notice with text. */
export function useUndoOffer() {
  const services = useServices();
  const showUndoNotice = useUndoNotice();
  return function offerUndo(undoId: string, text: string): void {
    showUndoNotice(
      text,
      () => undoChange(services, undoId),
      // The next launch ends an Undo that is left.
      () => endUndo(services, undoId).catch(() => undefined),
    );
  };
}

/** Like useAction, for a use case that returns the id of an Undo. */
export function useUndoableAction<Input>(
  runUseCase: (services: AppServices, input: Input) => Promise<string>,
  describeChange: (input: Input) => string,
) {
  const offerUndo = useUndoOffer();
  return useAction(async (services, input: Input) => {
    const undoId = await runUseCase(services, input);
    // A repeated action changes no row, and its notice would replace the Undo of the first.
    if (await hasUndoRows(services.database, undoId)) {
      offerUndo(undoId, describeChange(input));
    }
  });
}

import { useState } from 'react';
import { TaskProgress } from '../../../components/tasks/TaskProgress';
import { FooterButton } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryState } from '../../../components/ui/QueryState';
import { ScrollSheet } from '../../../components/ui/Sheet';
import { useFormatContext } from '../../../context/PreferencesContext';
import { useServices } from '../../../context/ServicesContext';
import type { Bounds } from '../../../domain/map/bounds';
import type { MapOverlay } from '../../../domain/map/mapOverlay';
import { useMapOverlays } from '../../../hooks/map/useMapOverlays';
import { useUndoableAction } from '../../../hooks/storage/useUndoableAction';
import { useTaskRunner } from '../../../hooks/tasks/useTaskRunner';
import { useNotices } from '../../../hooks/ui/useNotices';
import { useAction } from '../../../hooks/useAction';
import {
  removeMapOverlay,
  updateMapOverlay,
} from '../../../usecases/map/editMapOverlay';
import {
  describeOverlayImport,
  importMapOverlay,
  type ImportedOverlay,
} from '../../../usecases/map/importMapOverlay';
import { OverlayCard } from './OverlayCard';
import { OverlayColumnsSheet } from './OverlayColumnsSheet';
import { RenameOverlaySheet } from './RenameOverlaySheet';

const EDITORS = { name: RenameOverlaySheet, columns: OverlayColumnsSheet };

interface OverlaySheetProps {
  onShowBounds(bounds: Bounds): void;
  onClose(): void;
}

export function OverlaySheet({ onShowBounds, onClose }: OverlaySheetProps) {
  const { t } = useFormatContext();
  const services = useServices();
  const { showNotice } = useNotices();
  const overlaysQuery = useMapOverlays();
  const visibilityAction = useAction(updateMapOverlay);
  const removeAction = useUndoableAction(removeMapOverlay, () =>
    t('overlays.removed'),
  );
  const importTask = useTaskRunner('importMapOverlay', controls =>
    importMapOverlay(services, controls),
  );
  const [edit, setEdit] = useState<{ id: string; key: keyof typeof EDITORS }>();
  const editedOverlay = overlaysQuery.data?.find(({ id }) => id === edit?.id);

  function showOverlay({ bounds }: MapOverlay) {
    onShowBounds(bounds);
    onClose();
  }

  function showImportedOverlay(overlay: ImportedOverlay) {
    const text = describeOverlayImport(overlay, t);
    showOverlay(overlay);
    if (text) {
      showNotice(text);
    }
  }

  if (edit && editedOverlay) {
    const Editor = EDITORS[edit.key];
    return (
      <Editor overlay={editedOverlay} onClose={() => setEdit(undefined)} />
    );
  }
  const error =
    importTask.error ?? visibilityAction.error ?? removeAction.error;
  const footer = (
    <>
      {importTask.progress !== null && (
        <TaskProgress
          label={t('overlays.importing')}
          fraction={importTask.progress}
          isCancelling={importTask.isCancelling}
          onCancel={importTask.cancel}
          cancelTestID="overlay-import-cancel"
        />
      )}
      <FooterButton
        label={t('overlays.importOverlay')}
        icon="add"
        isBusy={importTask.isRunning}
        onPress={() =>
          importTask.start(
            undefined,
            overlay => overlay && showImportedOverlay(overlay),
          )
        }
        testID="overlay-import"
      />
    </>
  );
  return (
    <ScrollSheet
      title={t('map.overlays')}
      onClose={onClose}
      footer={footer}
      error={error}
    >
      <QueryState query={overlaysQuery}>
        {overlays =>
          overlays.length === 0 && !error ? (
            <EmptyState
              icon="shapes-outline"
              message={t('overlays.noOverlays')}
            />
          ) : (
            overlays.map(overlay => (
              <OverlayCard
                key={overlay.id}
                overlay={overlay}
                onToggle={isVisible =>
                  visibilityAction.mutate({ id: overlay.id, isVisible })
                }
                onShow={() => showOverlay(overlay)}
                onChooseColumns={() =>
                  setEdit({ id: overlay.id, key: 'columns' })
                }
                onRename={() => setEdit({ id: overlay.id, key: 'name' })}
                onRemove={() => removeAction.mutate(overlay.id)}
              />
            ))
          )
        }
      </QueryState>
    </ScrollSheet>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../components/ui/Banner';
import { FooterButton } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { QueryState } from '../../../components/ui/QueryState';
import { ScrollBody } from '../../../components/ui/Screen';
import { Sheet } from '../../../components/ui/Sheet';
import { useDialog } from '../../../context/DialogContext';
import type { Bounds } from '../../../domain/map/bounds';
import type { MapOverlaySummary } from '../../../domain/map/mapOverlay';
import { useMapOverlays } from '../../../hooks/map/useMapOverlays';
import { useOverlayImport } from '../../../hooks/map/useOverlayImport';
import { useAction } from '../../../hooks/useAction';
import {
  removeMapOverlay,
  setMapOverlayVisibility,
} from '../../../usecases/editMapOverlay';
import { OverlayCard } from './OverlayCard';
import { RenameOverlaySheet } from './RenameOverlaySheet';

interface OverlaySheetProps {
  onShowBounds(bounds: Bounds): void;
  onClose(): void;
}

export function OverlaySheet({ onShowBounds, onClose }: OverlaySheetProps) {
  const { t } = useTranslation();
  const showDialog = useDialog();
  const overlaysQuery = useMapOverlays();
  const visibilityAction = useAction(setMapOverlayVisibility);
  const removeAction = useAction(removeMapOverlay);
  const overlayImport = useOverlayImport(showOverlay);
  const [renamedOverlay, setRenamedOverlay] =
    useState<MapOverlaySummary | null>(null);

  function showOverlay({ bounds }: MapOverlaySummary) {
    onShowBounds(bounds);
    onClose();
  }

  async function confirmAndRemoveOverlay({ id, name }: MapOverlaySummary) {
    const answer = await showDialog({
      title: t('map.removeTitle'),
      message: t('map.removeMessage', { name }),
      confirmLabel: t('map.remove'),
      isDestructive: true,
    });
    if (answer === 'confirm') {
      removeAction.mutate(id);
    }
  }

  if (renamedOverlay) {
    return (
      <RenameOverlaySheet
        overlay={renamedOverlay}
        onClose={() => setRenamedOverlay(null)}
      />
    );
  }
  const error =
    overlayImport.error ?? visibilityAction.error ?? removeAction.error;
  const footer =
    overlayImport.fraction === null ? (
      <FooterButton
        label={t('map.importOverlay')}
        icon="add"
        isBusy={overlayImport.isPending}
        onPress={overlayImport.startImport}
        testID="overlay-import"
      />
    ) : (
      <>
        <ProgressBar
          label={t('map.importing')}
          fraction={overlayImport.fraction}
        />
        <FooterButton
          label={t('common.cancel')}
          variant="secondary"
          onPress={overlayImport.cancelImport}
          testID="overlay-import-cancel"
        />
      </>
    );
  return (
    <Sheet title={t('map.overlays')} onClose={onClose} footer={footer}>
      {/* The key scrolls a long list back to the top, where a new error appears. */}
      <ScrollBody key={String(error)}>
        {error && <ErrorBanner error={error} />}
        <QueryState query={overlaysQuery}>
          {overlays =>
            overlays.length === 0 && !error ? (
              <EmptyState icon="shapes-outline" message={t('map.noOverlays')} />
            ) : (
              overlays.map(overlay => (
                <OverlayCard
                  key={overlay.id}
                  overlay={overlay}
                  onToggle={isVisible =>
                    visibilityAction.mutate({ id: overlay.id, isVisible })
                  }
                  onShow={() => showOverlay(overlay)}
                  onRename={() => setRenamedOverlay(overlay)}
                  onRemove={() => confirmAndRemoveOverlay(overlay)}
                />
              ))
            )
          }
        </QueryState>
      </ScrollBody>
    </Sheet>
  );
}

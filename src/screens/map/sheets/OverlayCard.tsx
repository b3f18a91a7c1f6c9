import type { ComponentProps } from 'react';
import { ErrorBanner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { useFormatContext } from '../../../context/PreferencesContext';
import { useServices } from '../../../context/ServicesContext';
import type { MapOverlay } from '../../../domain/map/mapOverlay';
import { useOverlayError } from '../../../hooks/map/useMapOverlays';
import { useTaskRunner } from '../../../hooks/tasks/useTaskRunner';
import { shareMapOverlay } from '../../../usecases/map/shareMapOverlay';
import { LayerCard } from './LayerCard';

interface OverlayCardProps extends Omit<
  ComponentProps<typeof LayerCard>,
  'kind' | 'layer'
> {
  overlay: MapOverlay;
  onChooseColumns(): void;
}

export function OverlayCard({
  overlay,
  onChooseColumns,
  ...cardProps
}: OverlayCardProps) {
  const { t } = useFormatContext();
  const services = useServices();
  const shareTask = useTaskRunner(
    'shareMapOverlay',
    ({ signal }) => shareMapOverlay(services, overlay, signal),
    { reloadsQueries: false },
  );
  const error = useOverlayError(overlay) ?? shareTask.error;
  return (
    <LayerCard {...cardProps} kind="overlays" layer={overlay}>
      <Button
        label={t('overlays.columns')}
        icon="pricetags-outline"
        variant="secondary"
        onPress={onChooseColumns}
        testID="overlay-columns"
      />
      <Button
        label={t('mapTools.shareKml')}
        icon="share-social-outline"
        variant="secondary"
        isBusy={shareTask.isRunning}
        onPress={() => shareTask.start()}
        testID="overlay-share"
      />
      {error && <ErrorBanner error={error} />}
    </LayerCard>
  );
}

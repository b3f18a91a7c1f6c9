import { BaseMapBackupNote } from '../../../components/map/BaseMapBackupNote';
import { FooterButton } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryState } from '../../../components/ui/QueryState';
import { ScrollSheet } from '../../../components/ui/Sheet';
import { useFormatContext } from '../../../context/PreferencesContext';
import { useServices } from '../../../context/ServicesContext';
import { joinDetails } from '../../../domain/collections';
import type { BaseMap } from '../../../domain/map/baseMap';
import { useBaseMaps } from '../../../hooks/map/useBaseMaps';
import { useTaskRunner } from '../../../hooks/tasks/useTaskRunner';
import { useNotices } from '../../../hooks/ui/useNotices';
import { useAction } from '../../../hooks/useAction';
import { importBaseMap } from '../../../usecases/map/importBaseMap';
import { LayerCard } from './LayerCard';

function BaseMapCard({
  baseMap,
  onShow,
}: {
  baseMap: BaseMap;
  onShow(): void;
}) {
  const { id, sizeBytes, attribution } = baseMap;
  const { t } = useFormatContext();
  const { showError } = useNotices();
  const visibilityAction = useAction(({ baseMapStore }, value: boolean) =>
    baseMapStore.setVisibility(id, value),
  );
  const removeAction = useAction(({ baseMapStore }) =>
    baseMapStore.removeBaseMap(id),
  );
  const sizeText = t('baseMaps.size', {
    megabytes: Math.ceil(sizeBytes / 1e6),
  });
  return (
    <LayerCard
      kind="baseMaps"
      layer={baseMap}
      hint={joinDetails([sizeText, attribution])}
      onToggle={value => visibilityAction.mutate(value, { onError: showError })}
      onShow={onShow}
      onRemove={() => removeAction.mutate(undefined, { onError: showError })}
    />
  );
}

interface BaseMapSheetProps {
  onShowBaseMap(baseMap: BaseMap): void;
  onClose(): void;
}

export function BaseMapSheet({ onShowBaseMap, onClose }: BaseMapSheetProps) {
  const { t } = useFormatContext();
  const services = useServices();
  const baseMapsQuery = useBaseMaps();
  const { start, isRunning, error } = useTaskRunner('importBaseMap', controls =>
    importBaseMap(services, controls),
  );
  const footer = (
    <FooterButton
      label={t(isRunning ? 'baseMaps.copying' : 'overlays.importOverlay')}
      icon="add"
      isBusy={isRunning}
      onPress={() =>
        start(undefined, baseMap => baseMap && onShowBaseMap(baseMap))
      }
      testID="base-map-import"
    />
  );
  return (
    <ScrollSheet
      title={t('baseMaps.title')}
      onClose={onClose}
      footer={footer}
      error={error}
    >
      <QueryState query={baseMapsQuery}>
        {baseMaps =>
          baseMaps.length === 0 && !error ? (
            <EmptyState icon="map-outline" message={t('baseMaps.empty')} />
          ) : (
            baseMaps.map(baseMap => (
              <BaseMapCard
                key={baseMap.id}
                baseMap={baseMap}
                onShow={() => onShowBaseMap(baseMap)}
              />
            ))
          )
        }
      </QueryState>
      <BaseMapBackupNote />
    </ScrollSheet>
  );
}

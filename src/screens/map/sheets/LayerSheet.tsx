import { SegmentedField } from '../../../components/forms/SegmentedField';
import { Banner } from '../../../components/ui/Banner';
import { LinkRow } from '../../../components/ui/LinkRow';
import { ScrollSheet } from '../../../components/ui/Sheet';
import { useFormatContext } from '../../../context/PreferencesContext';
import { MAP_LAYERS } from '../../../domain/map/mapLayer';
import type { BaseLayer } from '../../../hooks/map/useBaseLayer';

interface LayerSheetProps {
  baseLayer: BaseLayer;
  onOpenSheet(sheetName: 'overlays' | 'baseMaps'): void;
  onClose(): void;
}

export function LayerSheet({
  baseLayer,
  onOpenSheet,
  onClose,
}: LayerSheetProps) {
  const { t } = useFormatContext();
  const { layer = 'offline', TileMap, hasFailed, selectLayer } = baseLayer;
  return (
    <ScrollSheet title={t('map.layers')} onClose={onClose}>
      {TileMap ? (
        <SegmentedField
          name="layer"
          label={t('map.layer')}
          hint={t('map.layerHint')}
          value={layer}
          options={MAP_LAYERS.map(value => ({
            value,
            label: t(`map.${value}Layer`),
          }))}
          onChange={newLayer => {
            selectLayer(newLayer);
            onClose();
          }}
        />
      ) : (
        <Banner tone="info" message={t('map.offlineOnly')} />
      )}
      {hasFailed && (
        <Banner tone="warning" message={t('map.tilesFailedHint')} />
      )}
      <LinkRow
        icon="shapes-outline"
        title={t('map.overlays')}
        subtitle={t('map.overlaysHint')}
        onPress={() => onOpenSheet('overlays')}
        testID="map-open-overlays"
      />
      <LinkRow
        icon="map-outline"
        title={t('baseMaps.title')}
        subtitle={t('baseMaps.hint')}
        onPress={() => onOpenSheet('baseMaps')}
        testID="map-open-base-maps"
      />
    </ScrollSheet>
  );
}

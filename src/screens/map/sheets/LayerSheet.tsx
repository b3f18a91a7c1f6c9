import { useTranslation } from 'react-i18next';
import { SegmentedField } from '../../../components/forms/SegmentedField';
import { Banner } from '../../../components/ui/Banner';
import { LinkRow } from '../../../components/ui/LinkRow';
import { ScrollBody } from '../../../components/ui/Screen';
import { Sheet } from '../../../components/ui/Sheet';
import { MAP_LAYERS } from '../../../domain/map/mapLayer';
import type { BaseLayer } from '../../../hooks/map/useBaseLayer';

interface LayerSheetProps {
  baseLayer: BaseLayer;
  onOpenOverlays(): void;
  onClose(): void;
}

export function LayerSheet({
  baseLayer,
  onOpenOverlays,
  onClose,
}: LayerSheetProps) {
  const { t } = useTranslation();
  const { layer = 'offline', TileMap, hasFailed, selectLayer } = baseLayer;
  return (
    <Sheet title={t('map.layers')} onClose={onClose}>
      <ScrollBody>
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
          onPress={onOpenOverlays}
          testID="map-open-overlays"
        />
      </ScrollBody>
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useMemo, useState } from 'react';
import type { MapRendererProps } from '../../adapters/map';
import { OfflineMap } from '../../components/map/OfflineMap';
import { useOverlayGroup } from '../../components/map/useOverlayGroup';
import { useServices } from '../../context/ServicesContext';
import type { Coordinates } from '../../domain/geo/location';
import {
  getExpansionCamera,
  MAX_MARKER_COUNT,
  type RecordCluster,
} from '../../domain/map/clusters';
import { expandViewport } from '../../domain/map/viewport';
import type { RecordType } from '../../domain/records/record';
import type { BaseLayer } from '../../hooks/map/useBaseLayer';
import { useNotices } from '../../hooks/useNotices';
import { loadClusterBounds } from '../../repositories/mapRecordRepository';
import { MAP_COLORS } from '../../theme/mapColors';
import { PaletteNameContext } from '../../theme/usePalette';
import { ClusterSheet } from './sheets/ClusterSheet';
import { usePositionGroup } from './usePositionGroup';
import { useRecordGroup } from './useRecordGroup';

interface MapCanvasProps extends Omit<MapRendererProps, 'groups'> {
  baseLayer: BaseLayer;
  recordTypes: readonly RecordType[];
  target: Coordinates | undefined;
  isPicking: boolean;
}

/** Draws the overlays, the user's position and the records with the renderer of baseLayer. */
export function MapCanvas({
  baseLayer,
  recordTypes,
  target,
  isPicking,
  ...cameraProps
}: MapCanvasProps) {
  const { viewport, onCameraIdle } = cameraProps;
  const { layer, TileMap, rendererKey, markTilesLoaded } = baseLayer;
  const { database } = useServices();
  const navigation = useNavigation();
  const { showError } = useNotices();
  const paletteName = useContext(PaletteNameContext);
  const [listedCluster, setListedCluster] = useState<RecordCluster | null>(
    null,
  );

  const openCluster = useCallback(
    async (cluster: RecordCluster) => {
      const { recordId, coordinates } = cluster;
      const bounds = recordId
        ? null
        : await loadClusterBounds(database, cluster).catch(showError);
      const expansionCamera = bounds && getExpansionCamera(bounds, viewport);
      if (expansionCamera) {
        onCameraIdle(expansionCamera);
      } else if (isPicking) {
        // While a form waits for a point, a marker offers its location and opens no screen.
        onCameraIdle({ center: coordinates, zoom: viewport.zoom });
      } else if (recordId) {
        navigation.navigate('RecordDetail', { recordId });
      } else {
        setListedCluster(cluster);
      }
    },
    [database, navigation, showError, viewport, onCameraIdle, isPicking],
  );

  const colors = MAP_COLORS[layer === 'satellite' ? 'dark' : paletteName];
  const layerViewport = useMemo(() => expandViewport(viewport), [viewport]);
  const recordGroup = useRecordGroup(layerViewport, recordTypes, openCluster);
  const positionGroup = usePositionGroup(target, colors.position);
  const overlayGroup = useOverlayGroup(layerViewport, colors.overlay, {
    maxMarkerCount:
      MAX_MARKER_COUNT -
      recordGroup.markers.length -
      positionGroup.markers.length,
  });
  const groups = [overlayGroup, positionGroup, recordGroup];

  return (
    <>
      {layer === 'offline' && <OfflineMap {...cameraProps} groups={groups} />}
      {layer && layer !== 'offline' && TileMap && (
        <TileMap
          // The SDK reads its colour scheme only when it is created.
          key={rendererKey + paletteName}
          {...cameraProps}
          groups={groups}
          layer={layer}
          colorScheme={paletteName}
          onTilesLoaded={markTilesLoaded}
        />
      )}
      {listedCluster && (
        <ClusterSheet
          cluster={listedCluster}
          onClose={() => setListedCluster(null)}
        />
      )}
    </>
  );
}

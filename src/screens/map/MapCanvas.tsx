import { useNavigation } from '@react-navigation/native';
import { useContext, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { MapRendererProps } from '../../adapters/map';
import { useOverlayGroup } from '../../components/map/useOverlayGroup';
import { useRouteGroups } from '../../components/patrol/useRouteGroups';
import { useServices } from '../../context/ServicesContext';
import type { Coordinates } from '../../domain/location/location';
import { POINT_ZOOM } from '../../domain/map/camera';
import {
  getExpansionCamera,
  MAX_MARKER_COUNT,
  type MapFilter,
  type RecordCluster,
} from '../../domain/map/clusters';
import type { Measurement } from '../../domain/map/measurement';
import {
  findTappedShapes,
  type ShapeMatch,
} from '../../domain/map/overlayPlaces';
import { expandViewport } from '../../domain/map/viewport';
import type { BaseLayer } from '../../hooks/map/useBaseLayer';
import { useNotices } from '../../hooks/ui/useNotices';
import { loadClusterBounds } from '../../repositories/map/mapRecordRepository';
import { MAP_COLORS } from '../../theme/mapColors';
import { PaletteNameContext } from '../../theme/usePalette';
import { MapRenderer } from './MapRenderer';
import { useMeasurementGroup } from './measure/useMeasurementGroup';
import { ClusterSheet } from './sheets/ClusterSheet';
import { OverlayShapeSheet } from './sheets/OverlayShapeSheet';
import { usePositionGroup } from './usePositionGroup';
import { useRecordGroup } from './useRecordGroup';

interface MapCanvasProps extends Omit<MapRendererProps, 'groups' | 'onPress'> {
  baseLayer: BaseLayer;
  filter: MapFilter;
  target: Coordinates | null | undefined;
  measurement: Measurement | null;
  /** True while the crosshair chooses a point, for a form or for measurement. */
  isPicking: boolean;
}

/** Draws the overlays, the user's position and the records with the renderer of baseLayer. */
export function MapCanvas({
  baseLayer,
  filter,
  target,
  measurement,
  isPicking,
  ...cameraProps
}: MapCanvasProps) {
  const { viewport, onCameraIdle } = cameraProps;
  const { database } = useServices();
  const navigation = useNavigation();
  const { showError } = useNotices();
  const paletteName = useContext(PaletteNameContext);
  const [listedCluster, setListedCluster] = useState<RecordCluster | null>(
    null,
  );
  const [tappedShapes, setTappedShapes] = useState<ShapeMatch[]>([]);

  const openCluster = useLatestCallback(async (cluster: RecordCluster) => {
    const { recordId, coordinates } = cluster;
    const bounds = recordId
      ? null
      : await loadClusterBounds(database, cluster).catch(showError);
    const expansionCamera = bounds && getExpansionCamera(bounds, viewport);
    if (expansionCamera) {
      onCameraIdle(expansionCamera);
    } else if (isPicking) {
      // The marker offers its location and opens no screen.
      onCameraIdle({
        center: coordinates,
        zoom: Math.max(viewport.zoom, POINT_ZOOM),
      });
    } else if (recordId) {
      navigation.navigate('RecordDetail', { recordId });
    } else {
      setListedCluster(cluster);
    }
  });

  const colors =
    MAP_COLORS[baseLayer.layer === 'satellite' ? 'dark' : paletteName];
  const layerViewport = useMemo(() => expandViewport(viewport), [viewport]);
  // Statements run in the order of the hooks, so the records come first.
  const recordGroup = useRecordGroup(layerViewport, filter, openCluster);
  const positionGroup = usePositionGroup(target, colors.position);
  const measurementGroup = useMeasurementGroup(measurement, colors.measurement);
  const upperGroups = [measurementGroup, positionGroup, recordGroup];
  const overlayGroup = useOverlayGroup(
    layerViewport,
    colors.overlay,
    MAX_MARKER_COUNT - upperGroups.flatMap(({ markers }) => markers).length,
  );
  const routeGroups = useRouteGroups(layerViewport, colors, filter);
  const groups = [overlayGroup, ...routeGroups, ...upperGroups];

  return (
    <>
      <MapRenderer
        {...cameraProps}
        baseLayer={baseLayer}
        groups={groups}
        onPress={point =>
          isPicking ||
          setTappedShapes(
            findTappedShapes(overlayGroup.overlays, point, viewport.zoom),
          )
        }
      />
      {tappedShapes.length > 0 && (
        <OverlayShapeSheet
          matches={tappedShapes}
          onClose={() => setTappedShapes([])}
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

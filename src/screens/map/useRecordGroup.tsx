import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import type { MapGroup, MapMarker } from '../../adapters/map';
import { ClusterPin, MapPin, PIN_LAYOUT } from '../../components/map/MapPin';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import type { MapFilter, RecordCluster } from '../../domain/map/clusters';
import type { Viewport } from '../../domain/map/viewport';
import { loadRecordClusters } from '../../repositories/map/mapClusterRepository';
import { listDamagedRecordIds } from '../../repositories/records/recordRepository';

function createRecordMarker(
  cluster: RecordCluster,
  isDamaged: boolean,
  onPress: () => void,
  t: TFunction,
): MapMarker {
  const { coordinates, recordId, recordCount, recordTypes, isRelease } =
    cluster;
  const [type] = recordTypes;
  if (recordId && type) {
    const recordName = isRelease
      ? t('map.releasePoint')
      : t(`recordNames.${type}`);
    return {
      ...PIN_LAYOUT,
      key: [recordId, isRelease, isDamaged].join(),
      coordinates,
      view: (
        <MapPin recordType={type} isRelease={isRelease} isDamaged={isDamaged} />
      ),
      button: {
        accessibilityLabel: isDamaged
          ? t('damage.pinLabel', { recordName })
          : recordName,
        testID: 'map-pin',
        onPress,
      },
    };
  }
  return {
    ...PIN_LAYOUT,
    key: [coordinates.lat, coordinates.lng, recordCount, ...recordTypes].join(),
    coordinates,
    view: <ClusterPin cluster={cluster} />,
    button: {
      accessibilityLabel: t('map.recordsHere', { recordCount }),
      testID: 'map-cluster',
      onPress,
    },
  };
}

/** Returns the pins and clusters in viewport. The previous ones stay until the query ends. */
export function useRecordGroup(
  viewport: Viewport,
  filter: MapFilter,
  onPress: (cluster: RecordCluster) => void,
): MapGroup {
  const { database } = useServices();
  const { t } = useFormatContext();
  const { data: clusters } = useQuery({
    queryKey: ['recordClusters', viewport, filter],
    queryFn: () => loadRecordClusters(database, viewport, filter),
    placeholderData: keepPreviousData,
    // A map without pins would read as "no records here", so the screen shows the error.
    throwOnError: true,
  });
  // A second query, so that validating the records does not delay their pins.
  const pinIds = (clusters ?? []).flatMap(({ recordId }) => recordId ?? []);
  const { data: damagedIds } = useQuery({
    queryKey: ['damagedPins', pinIds],
    queryFn: () => listDamagedRecordIds(database, pinIds),
    enabled: pinIds.length > 0,
    // The usual result then renders no marker again.
    select: ids => (ids.length > 0 ? ids : undefined),
    placeholderData: keepPreviousData,
  });
  const markers = useMemo(
    () =>
      (clusters ?? []).map(cluster =>
        createRecordMarker(
          cluster,
          damagedIds?.some(id => id === cluster.recordId) ?? false,
          () => onPress(cluster),
          t,
        ),
      ),
    [clusters, damagedIds, onPress, t],
  );
  return { key: 'records', markers };
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MapGroup, MapMarker } from '../../adapters/map';
import { ClusterPin, MapPin, PIN_LAYOUT } from '../../components/map/MapPin';
import { useServices } from '../../context/ServicesContext';
import type { RecordCluster } from '../../domain/map/clusters';
import type { Viewport } from '../../domain/map/viewport';
import type { RecordType } from '../../domain/records/record';
import { loadRecordClusters } from '../../repositories/mapClusterRepository';
import { RECORD_ICONS } from '../../theme/recordIcons';

function createRecordMarker(
  cluster: RecordCluster,
  onPress: () => void,
  t: TFunction,
): MapMarker {
  const { coordinates, recordId, recordCount, recordTypes } = cluster;
  const [type] = recordTypes;
  if (recordId && type) {
    return {
      ...PIN_LAYOUT,
      key: recordId,
      coordinates,
      view: <MapPin icon={RECORD_ICONS[type]} color={type} />,
      button: {
        accessibilityLabel: t(`recordNames.${type}`),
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
  recordTypes: readonly RecordType[],
  onPress: (cluster: RecordCluster) => void,
): MapGroup {
  const { database } = useServices();
  const { t } = useTranslation();
  const { data: clusters } = useQuery({
    queryKey: ['recordClusters', viewport, recordTypes],
    queryFn: () => loadRecordClusters(database, viewport, recordTypes),
    placeholderData: keepPreviousData,
    // A map without pins would read as "no records here", so the screen shows the error.
    throwOnError: true,
  });
  const markers = useMemo(
    () =>
      (clusters ?? []).map(cluster =>
        createRecordMarker(cluster, () => onPress(cluster), t),
      ),
    [clusters, onPress, t],
  );
  return { key: 'records', markers };
}

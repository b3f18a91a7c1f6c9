import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useFormatContext } from '../../context/PreferencesContext';
import type { Coordinates } from '../../domain/location/location';
import type { FieldRecord } from '../../domain/records/record';
import { useDeviceState } from '../../hooks/settings/useDeviceState';
import { GUIDANCE_TARGET_ENTRY } from '../../repositories/settings/deviceStateRepository';
import { Button } from '../ui/Button';
import { GroupLayers } from './GroupLayers';
import { MapPin, PIN_LAYOUT } from './MapPin';
import { MapPreview } from './MapPreview';

const MAP_HEIGHT = 168;
const MINI_MAP_ZOOM = 15;

function GoToButton(target: { recordId: string; isRelease: boolean }) {
  const { t } = useFormatContext();
  const navigation = useNavigation();
  const [, startGuidance] = useDeviceState(GUIDANCE_TARGET_ENTRY);
  return (
    <Button
      label={t('map.goToThisPoint')}
      icon="navigate-outline"
      variant="secondary"
      onPress={() => {
        startGuidance(target);
        navigation.navigate('Map');
      }}
      testID="record-go-to"
    />
  );
}

/** An offline map of one location that opens the Map screen, with a "Go to" button. */
export function MiniMap({
  location: { lat, lng },
  record,
  fieldName,
}: {
  location: Coordinates;
  record: FieldRecord;
  /** The field of record that holds location. */
  fieldName: string;
}) {
  const navigation = useNavigation();
  const isRelease = fieldName === 'releaseLocation';
  const getCamera = useCallback(
    () => ({ center: { lat, lng }, zoom: MINI_MAP_ZOOM }),
    [lat, lng],
  );
  const pin = {
    ...PIN_LAYOUT,
    key: record.type,
    coordinates: { lat, lng },
    view: <MapPin recordType={record.type} isRelease={isRelease} />,
  };
  return (
    <>
      <MapPreview
        height={MAP_HEIGHT}
        getCamera={getCamera}
        onPress={() => navigation.navigate('Map', { center: { lat, lng } })}
        testID="mini-map"
      >
        {viewport => (
          <GroupLayers
            groups={[{ key: 'records', markers: [pin] }]}
            viewport={viewport}
          />
        )}
      </MapPreview>
      <GoToButton recordId={record.id} isRelease={isRelease} />
    </>
  );
}

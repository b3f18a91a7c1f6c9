import { useQuery } from '@tanstack/react-query';
import { memo, useRef, useState } from 'react';
import { View } from 'react-native';
import { FooterButton } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import type { MapCamera } from '../../domain/map/viewport';
import { useGuidance } from '../../hooks/map/useGuidance';
import { usePointPicker } from '../../hooks/map/usePointPicker';
import { useDeviceState } from '../../hooks/settings/useDeviceState';
import { useLayoutSize } from '../../hooks/ui/useLayoutSize';
import type { Store } from '../../hooks/ui/useStore';
import { useOutletNotices } from '../../hooks/ui/useNotices';
import type { RouteProps } from '../../navigation/routes';
import { loadContentBounds } from '../../repositories/map/mapRecordRepository';
import {
  MAP_LAYER_ENTRY,
  MEASUREMENT_ENTRY,
} from '../../repositories/settings/deviceStateRepository';
import { createStyleHook } from '../../theme/usePalette';
import { MapContent, type SheetName } from './MapContent';
import { MeasurementFooter } from './measure/MeasurementFooter';

interface HeaderButtonsProps {
  hasTools: boolean;
  onOpenSheet(sheetName: SheetName): void;
}

const HeaderButtons = memo(function HeaderButtonsContent({
  hasTools,
  onOpenSheet,
}: HeaderButtonsProps) {
  const { t } = useFormatContext();
  return (
    <>
      <IconButton
        icon="shapes-outline"
        accessibilityLabel={t('map.overlays')}
        onPress={() => onOpenSheet('overlays')}
        testID="map-overlays"
      />
      {hasTools && (
        <>
          <IconButton
            icon="navigate-outline"
            accessibilityLabel={t('map.goTo')}
            onPress={() => onOpenSheet('goTo')}
            testID="map-go-to"
          />
          <IconButton
            icon="crop-outline"
            accessibilityLabel={t('mapTools.title')}
            onPress={() => onOpenSheet('tools')}
            testID="map-tools"
          />
        </>
      )}
    </>
  );
});

/** Holds a notice back until the map can show it. The screen's own outlet would resize the map. */
function NoticeHolder() {
  useOutletNotices('content');
  return null;
}

export function MapScreen({ route }: RouteProps<'Map'>) {
  const styles = useStyles();
  const { t } = useFormatContext();
  const { center, bounds, minZoom, resultId } = route.params ?? {};
  const pickCenter = usePointPicker(resultId);
  const cameraRef = useRef<Store<MapCamera>>(null);
  const [size, onLayout] = useLayoutSize();
  const { database } = useServices();
  const { data: contentBounds } = useQuery({
    queryKey: ['mapContentBounds'],
    queryFn: () => loadContentBounds(database),
    throwOnError: true,
  });
  const isMapReady = size !== null && contentBounds !== undefined;
  // A sheet that is requested earlier opens with the map.
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  // These load beside the bounds, so that the map does not render again for each.
  const guidance = useGuidance();
  useDeviceState(MAP_LAYER_ENTRY);
  const [storedMeasurement = null, setMeasurement] =
    useDeviceState(MEASUREMENT_ENTRY);
  const measurement = resultId ? null : storedMeasurement;
  const getCamera = () => cameraRef.current!.getValue();

  const footer = resultId ? (
    <FooterButton
      label={t('map.usePoint')}
      icon="checkmark"
      isDisabled={!isMapReady}
      onPress={() => pickCenter(getCamera())}
      testID="map-use-point"
    />
  ) : (
    measurement && (
      <MeasurementFooter
        measurement={measurement}
        onChange={setMeasurement}
        isMapReady={isMapReady}
        getCamera={getCamera}
      />
    )
  );
  return (
    <Screen
      title={
        measurement
          ? t(`mapTools.${measurement.kind}Title`)
          : t(resultId ? 'map.pickTitle' : 'map.title')
      }
      headerAction={
        <HeaderButtons
          hasTools={!resultId && !measurement}
          onOpenSheet={setSheetName}
        />
      }
      footer={footer}
    >
      <View onLayout={onLayout} style={styles.map} testID="map-view">
        {isMapReady ? (
          <MapContent
            cameraRef={cameraRef}
            size={size}
            subject={{
              center,
              minZoom,
              bounds,
              contentBounds,
              isPicking: Boolean(resultId),
            }}
            guidance={guidance}
            sheetName={sheetName}
            onSheetChange={setSheetName}
            measurement={measurement}
            onMeasurementChange={setMeasurement}
            onProposePoint={camera =>
              pickCenter(camera, { needsConfirmation: true })
            }
          />
        ) : (
          <NoticeHolder />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook(colors => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.secondSurface },
}));

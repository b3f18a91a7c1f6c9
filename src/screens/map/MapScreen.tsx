import { useQuery } from '@tanstack/react-query';
import { memo, useState, type ComponentProps } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { useFormatContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { useGuidance } from '../../hooks/map/useGuidance';
import { usePointPicker } from '../../hooks/map/usePointPicker';
import { useDeviceState } from '../../hooks/settings/useDeviceState';
import { useLayoutSize } from '../../hooks/ui/useLayoutSize';
import { createStore } from '../../hooks/ui/useStore';
import { useOutletNotices } from '../../hooks/ui/useNotices';
import type { RouteProps } from '../../navigation/routes';
import { loadContentBounds } from '../../repositories/map/mapRecordRepository';
import {
  MAP_LAYER_ENTRY,
  MEASUREMENT_ENTRY,
} from '../../repositories/settings/deviceStateRepository';
import { createStyleHook } from '../../theme/usePalette';
import { CrosshairButton, type CameraHandle } from './Crosshair';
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

/** Loads what the map needs for its first view. Each result renders this, and not the whole screen. */
function MapFrame({
  subject,
  ...contentProps
}: Omit<ComponentProps<typeof MapContent>, 'size' | 'guidance'>) {
  const [size, onLayout] = useLayoutSize();
  const { database } = useServices();
  const { data: contentBounds } = useQuery({
    queryKey: ['mapContentBounds'],
    queryFn: () => loadContentBounds(database),
    throwOnError: true,
  });
  // These load beside the bounds, so that the map does not render again for each.
  const guidance = useGuidance();
  useDeviceState(MAP_LAYER_ENTRY);
  return (
    <View onLayout={onLayout} style={useStyles().map} testID="map-view">
      {size && contentBounds !== undefined ? (
        <MapContent
          {...contentProps}
          size={size}
          subject={{ ...subject, contentBounds }}
          guidance={guidance}
        />
      ) : (
        <NoticeHolder />
      )}
    </View>
  );
}

export function MapScreen({ route }: RouteProps<'Map'>) {
  const { t } = useFormatContext();
  const { center, bounds, minZoom, resultId } = route.params ?? {};
  const pickCenter = usePointPicker(resultId);
  const [cameraHandle] = useState<CameraHandle>(() => createStore(null));
  // A sheet that is requested earlier opens with the map.
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const [storedMeasurement = null, setMeasurement] =
    useDeviceState(MEASUREMENT_ENTRY);
  const measurement = resultId ? null : storedMeasurement;

  const footer = resultId ? (
    <CrosshairButton
      cameraHandle={cameraHandle}
      label={t('map.usePoint')}
      icon="checkmark"
      onPress={pickCenter}
      testID="map-use-point"
    />
  ) : (
    measurement && (
      <MeasurementFooter
        measurement={measurement}
        onChange={setMeasurement}
        cameraHandle={cameraHandle}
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
      <MapFrame
        cameraRef={cameraHandle.setValue}
        subject={{ center, bounds, minZoom, isPicking: Boolean(resultId) }}
        sheetName={sheetName}
        onSheetChange={setSheetName}
        measurement={measurement}
        onMeasurementChange={setMeasurement}
        onProposePoint={camera =>
          pickCenter(camera, { needsConfirmation: true })
        }
      />
    </Screen>
  );
}

const useStyles = createStyleHook(colors => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.secondSurface },
}));

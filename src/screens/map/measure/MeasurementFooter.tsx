import { useState } from 'react';
import { FooterButton } from '../../../components/ui/Button';
import { useDialog } from '../../../context/DialogContext';
import { useFormatContext } from '../../../context/PreferencesContext';
import { describeLocationSource } from '../../../domain/location/describeLocation';
import { createGpsLocation } from '../../../domain/location/gpsLocation';
import {
  isUnreliableLocation,
  createMapLocation,
  type Location,
} from '../../../domain/location/location';
import { MIN_PICK_ZOOM } from '../../../domain/map/camera';
import {
  addMeasuredPoint,
  createMeasuredGeometry,
} from '../../../domain/map/measurement';
import type { MapCamera } from '../../../domain/map/viewport';
import { useGpsTracker } from '../../../hooks/location/useGps';
import { useNotices } from '../../../hooks/ui/useNotices';
import { CrosshairButton, type CameraHandle } from '../Crosshair';
import { GpsSheet } from '../sheets/GpsSheet';
import type { MeasurementProps } from './MeasurementPanel';
import { SaveMeasurementSheet } from './SaveMeasurementSheet';

/** Adds the crosshair or the user's position to a measurement, and saves it. */
export function MeasurementFooter({
  measurement,
  onChange,
  cameraHandle,
}: MeasurementProps & { cameraHandle: CameraHandle }) {
  const { t } = useFormatContext();
  const { getCurrentFix } = useGpsTracker();
  const showDialog = useDialog();
  const { showNotice } = useNotices();
  const [sheetName, openSheet] = useState<'gps' | 'save' | null>(null);
  const isSinglePoint = measurement.kind === 'point';

  function addPoint(point: Location) {
    const extendedMeasurement = addMeasuredPoint(measurement, point);
    if (extendedMeasurement) {
      onChange(extendedMeasurement);
      openSheet(isSinglePoint ? 'save' : null);
    } else {
      showNotice(t('mapTools.repeatedPoint'));
    }
  }

  function addCrosshair(camera: MapCamera) {
    // A long distance is measured from far out, but a single point has to be exact.
    if (!isSinglePoint || camera.zoom >= MIN_PICK_ZOOM) {
      addPoint(createMapLocation(camera.center));
    } else {
      showNotice(t('map.zoomInFirst'));
    }
  }

  async function addPosition() {
    const fix = getCurrentFix();
    if (!fix) {
      return openSheet('gps');
    }
    const location = createGpsLocation(fix);
    const isAccepted =
      !isUnreliableLocation(location) ||
      (await showDialog({
        title: t('mapTools.unreliableFix'),
        message: describeLocationSource(location, t),
        confirmLabel: t('location.accept'),
        cancelLabel: t('location.wait'),
      })) === 'confirm';
    if (isAccepted) {
      addPoint(location);
    }
  }

  return (
    <>
      <CrosshairButton
        cameraHandle={cameraHandle}
        label={t('mapTools.crosshair')}
        accessibilityLabel={t('mapTools.addCrosshair')}
        icon="add"
        variant="secondary"
        onPress={addCrosshair}
        testID="measure-add-crosshair"
      />
      <FooterButton
        label={t('location.gpsSource')}
        accessibilityLabel={t('mapTools.addPosition')}
        icon="add"
        variant="secondary"
        onPress={addPosition}
        testID="measure-add-position"
      />
      <FooterButton
        label={t('common.save')}
        isDisabled={!createMeasuredGeometry(measurement)}
        onPress={() => openSheet('save')}
        testID="measure-finish"
      />
      {sheetName === 'gps' && <GpsSheet onClose={() => openSheet(null)} />}
      {sheetName === 'save' && (
        <SaveMeasurementSheet
          measurement={measurement}
          onChange={onChange}
          onClose={() => openSheet(null)}
        />
      )}
    </>
  );
}

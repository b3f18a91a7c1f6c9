import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type Ref,
} from 'react';
import type { Coordinates } from '../../domain/location/location';
import { getBaseMapCamera } from '../../domain/map/baseMap';
import {
  fitCamera,
  MIN_PICK_ZOOM,
  type MapSubject,
} from '../../domain/map/camera';
import { ALL_RECORDS, hidesRecords } from '../../domain/map/clusters';
import type { Measurement } from '../../domain/map/measurement';
import type { MapCamera } from '../../domain/map/viewport';
import type { Size } from '../../domain/pixels';
import { useGpsTracker } from '../../hooks/location/useGps';
import { useBaseLayer } from '../../hooks/map/useBaseLayer';
import { useCameraControl } from '../../hooks/map/useCameraControl';
import type { Guidance } from '../../hooks/map/useGuidance';
import type { Store } from '../../hooks/ui/useStore';
import { usePeriodDates } from '../../hooks/ui/useToday';
import { Crosshair } from './Crosshair';
import { GuidancePanel } from './GuidancePanel';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';
import { MeasurementPanel } from './measure/MeasurementPanel';
import { ToolSheet } from './measure/ToolSheet';
import { DistanceBadge, FixWarningBadge, PlaceBadge } from './PositionBadges';
import { BaseMapSheet } from './sheets/BaseMapSheet';
import { FilterSheet, type MapFilterInputs } from './sheets/FilterSheet';
import { GoToSheet } from './sheets/GoToSheet';
import { GpsSheet } from './sheets/GpsSheet';
import { LayerSheet } from './sheets/LayerSheet';
import { OverlaySheet } from './sheets/OverlaySheet';

/** A long press that is too far out to pick a point zooms in by this many levels. */
const LONG_PRESS_ZOOM_STEP = 3;

export type SheetName =
  'layers' | 'filter' | 'overlays' | 'baseMaps' | 'goTo' | 'tools' | 'gps';

interface MapContentProps {
  cameraRef: Ref<Store<MapCamera>>;
  size: Size;
  subject: MapSubject;
  guidance: Guidance;
  sheetName: SheetName | null;
  onSheetChange(sheetName: SheetName | null): void;
  measurement: Measurement | null;
  onMeasurementChange(measurement: Measurement | null): void;
  /** Called with the point of a long press as the centre, while the map picks a point. */
  onProposePoint(camera: MapCamera): void;
}

export function MapContent({
  cameraRef,
  size,
  subject,
  guidance,
  sheetName,
  onSheetChange: openSheet,
  measurement,
  onMeasurementChange,
  onProposePoint,
}: MapContentProps) {
  const { isPicking = false } = subject;
  const { getCurrentFix } = useGpsTracker();
  const target = isPicking ? null : guidance.target;
  const camera = useCameraControl(subject, size, target);
  const { viewport, liveCamera, moveCamera, endGesture } = camera;
  const baseLayer = useBaseLayer(viewport);
  const [filterInputs, setFilterInputs] =
    useState<MapFilterInputs>(ALL_RECORDS);
  const { recordTypes, period } = filterInputs;
  const dateRange = usePeriodDates(period);
  const filter = useMemo(
    () => ({ recordTypes, dateRange }),
    [recordTypes, dateRange],
  );
  const closeSheet = () => openSheet(null);
  useImperativeHandle(cameraRef, () => liveCamera, [liveCamera]);

  // A renderer that is replaced during a gesture never reports the end of it.
  useEffect(endGesture, [
    baseLayer.rendererKey,
    baseLayer.isCheckingCache,
    endGesture,
  ]);

  function handleLongPress(center: Coordinates) {
    const { zoom } = viewport;
    const needsZoom = isPicking && zoom < MIN_PICK_ZOOM;
    moveCamera({
      center,
      zoom: needsZoom ? zoom + LONG_PRESS_ZOOM_STEP : zoom,
    });
    if (isPicking) {
      onProposePoint({ center, zoom });
    }
  }

  return (
    <>
      <MapCanvas
        viewport={viewport}
        baseLayer={baseLayer}
        filter={filter}
        target={target}
        measurement={measurement}
        isPicking={isPicking || measurement !== null}
        onCameraMove={camera.dragCamera}
        onCameraIdle={moveCamera}
        onLongPress={handleLongPress}
      />
      {/* While the map follows the user, the crosshair would hide their position. */}
      {(!camera.isFollowing || measurement) && <Crosshair />}
      <MapControls
        viewport={viewport}
        isFiltered={hidesRecords(filter)}
        onOpenSheet={openSheet}
        onShowPosition={() =>
          getCurrentFix() ? camera.showPosition() : openSheet('gps')
        }
        onZoom={camera.zoomCamera}
      >
        {measurement && (
          <MeasurementPanel
            measurement={measurement}
            onChange={onMeasurementChange}
          />
        )}
        {target && (
          <GuidancePanel
            target={target}
            record={guidance.record}
            onStop={guidance.stopGuidance}
          />
        )}
        {!camera.isFollowing && (
          <DistanceBadge
            liveCamera={liveCamera}
            isCompact={Boolean(target ?? measurement)}
            isPicking={isPicking}
          />
        )}
        <FixWarningBadge />
        {!isPicking && !target && !measurement && <PlaceBadge />}
      </MapControls>
      {sheetName === 'layers' && (
        <LayerSheet
          baseLayer={baseLayer}
          onOpenSheet={openSheet}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'filter' && (
        <FilterSheet
          inputs={filterInputs}
          onChange={setFilterInputs}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'overlays' && (
        <OverlaySheet
          onShowBounds={bounds => moveCamera(fitCamera(bounds, size))}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'baseMaps' && (
        <BaseMapSheet
          onShowBaseMap={baseMap => {
            baseLayer.selectLayer('offline');
            moveCamera(getBaseMapCamera(baseMap, size));
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'goTo' && (
        <GoToSheet
          crosshair={viewport.center}
          onSubmit={({ lat, lng }) => {
            guidance.startGuidance({ lat, lng });
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'tools' && (
        <ToolSheet onStart={onMeasurementChange} onClose={closeSheet} />
      )}
      {sheetName === 'gps' && (
        <GpsSheet onFix={camera.showPosition} onClose={closeSheet} />
      )}
    </>
  );
}

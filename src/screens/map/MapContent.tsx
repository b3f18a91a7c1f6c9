import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type Ref,
} from 'react';
import { useGpsTracker } from '../../context/GpsContext';
import type { Coordinates } from '../../domain/geo/location';
import { clampZoom, fitCamera, POINT_ZOOM } from '../../domain/map/camera';
import {
  selectInitialCamera,
  type MapSubject,
} from '../../domain/map/initialCamera';
import type { MapSize } from '../../domain/map/viewport';
import { RECORD_TYPES, type RecordType } from '../../domain/records/record';
import { useBaseLayer } from '../../hooks/map/useBaseLayer';
import { useMapCamera } from '../../hooks/map/useMapCamera';
import { useGpsSelector } from '../../hooks/useGps';
import { Crosshair } from './Crosshair';
import { DistanceBadge } from './DistanceBadge';
import { MapCanvas } from './MapCanvas';
import { MapControls } from './MapControls';
import { FilterSheet } from './sheets/FilterSheet';
import { GoToSheet } from './sheets/GoToSheet';
import { GpsSheet } from './sheets/GpsSheet';
import { LayerSheet } from './sheets/LayerSheet';
import { OverlaySheet } from './sheets/OverlaySheet';
import { TargetCard } from './TargetCard';

type SheetName = 'layers' | 'filter' | 'overlays' | 'goTo' | 'gps';

/** What the header and the footer of the screen need from the map. */
export interface MapContentHandle {
  getCenter(): Coordinates;
  openSheet(sheetName: SheetName): void;
}

interface MapContentProps {
  ref: Ref<MapContentHandle>;
  size: MapSize;
  subject: MapSubject;
  onPickPoint(coordinates: Coordinates): void;
}

export function MapContent({
  ref,
  size,
  subject,
  onPickPoint,
}: MapContentProps) {
  const { getCurrentFix } = useGpsTracker();
  const hasFix = useGpsSelector(({ fix }) => fix !== null);
  const { viewport, liveCamera, hasMoved, settleCamera } = useMapCamera(
    () => selectInitialCamera(subject, getCurrentFix(), size),
    size,
  );
  const baseLayer = useBaseLayer(viewport);
  const [recordTypes, setRecordTypes] =
    useState<readonly RecordType[]>(RECORD_TYPES);
  const [target, setTarget] = useState(subject.target);
  const [sheetName, openSheet] = useState<SheetName | null>(null);
  const closeSheet = () => openSheet(null);
  useImperativeHandle(ref, () => ({
    getCenter: () => liveCamera.getCamera().center,
    openSheet,
  }));

  function showPosition() {
    const fix = getCurrentFix();
    openSheet(fix ? null : 'gps');
    if (fix) {
      settleCamera({ center: fix, zoom: Math.max(viewport.zoom, POINT_ZOOM) });
    }
  }

  // A fix that arrives late never takes the map away from where the user has moved it.
  const handleNewFix = useEffectEvent(() => {
    if (sheetName === 'gps') {
      showPosition();
    } else if (!hasMoved()) {
      settleCamera(
        selectInitialCamera({ ...subject, target }, getCurrentFix(), size),
      );
    }
  });
  useEffect(() => {
    if (hasFix) {
      handleNewFix();
    }
  }, [hasFix]);

  // A renderer that is replaced during a gesture never reports the end of it.
  useEffect(
    () => settleCamera(liveCamera.getCamera()),
    [baseLayer.rendererKey, liveCamera, settleCamera],
  );

  return (
    <>
      <MapCanvas
        viewport={viewport}
        baseLayer={baseLayer}
        recordTypes={recordTypes}
        target={target}
        isPicking={Boolean(subject.isPicking)}
        onCameraMove={liveCamera.setCamera}
        onCameraIdle={settleCamera}
        onLongPress={center =>
          subject.isPicking
            ? onPickPoint(center)
            : settleCamera({ center, zoom: viewport.zoom })
        }
      />
      <Crosshair />
      <MapControls
        viewport={viewport}
        isFiltered={recordTypes.length < RECORD_TYPES.length}
        onOpenSheet={openSheet}
        onShowPosition={showPosition}
        onZoom={zoomStep => {
          const { center, zoom } = liveCamera.getCamera();
          settleCamera({ center, zoom: clampZoom(zoom + zoomStep) });
        }}
      >
        {target && (
          <TargetCard target={target} onClose={() => setTarget(undefined)} />
        )}
        <DistanceBadge liveCamera={liveCamera} isCompact={Boolean(target)} />
      </MapControls>
      {sheetName === 'layers' && (
        <LayerSheet
          baseLayer={baseLayer}
          onOpenOverlays={() => openSheet('overlays')}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'filter' && (
        <FilterSheet
          recordTypes={recordTypes}
          onChange={setRecordTypes}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'overlays' && (
        <OverlaySheet
          onShowBounds={bounds => settleCamera(fitCamera(bounds, size))}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'goTo' && (
        <GoToSheet
          crosshair={viewport.center}
          onSubmit={newTarget => {
            setTarget(newTarget);
            settleCamera(
              selectInitialCamera({ target: newTarget }, getCurrentFix(), size),
            );
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'gps' && <GpsSheet onClose={closeSheet} />}
    </>
  );
}

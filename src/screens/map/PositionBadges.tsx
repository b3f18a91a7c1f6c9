import { BadgeLine, MapBadge } from '../../components/map/MapBadge';
import { useFormatContext } from '../../context/PreferencesContext';
import { formatAccuracy } from '../../domain/location/describeLocation';
import { formatCoordinates } from '../../domain/location/formatCoordinates';
import type { GpsFix } from '../../domain/location/gpsFix';
import { isInGujarat, isPoorAccuracy } from '../../domain/location/location';
import { describePlaces } from '../../domain/map/describePlaces';
import { describeCourse } from '../../domain/map/guidance';
import type { MapCamera } from '../../domain/map/viewport';
import { useGps, useGpsSelector } from '../../hooks/location/useGps';
import { usePlaces } from '../../hooks/map/useMapOverlays';
import { useStore, type Store } from '../../hooks/ui/useStore';

/** Nearer than this, a direction is only noise. */
const MIN_DIRECTION_DISTANCE_M = 0.5;

interface DistanceBadgeProps {
  liveCamera: Store<MapCamera>;
  /** Below a panel the badge is one line with no direction, which would compete with the panel's. */
  isCompact: boolean;
  isPicking: boolean;
}

/** The distance from the fix to the crosshair. It is the only component that renders on each frame. */
export function DistanceBadge({
  liveCamera,
  isCompact,
  isPicking,
}: DistanceBadgeProps) {
  const { t, coordinateFormat } = useFormatContext();
  const { fix } = useGps();
  const center = useStore(liveCamera, camera => camera.center);

  function describeDistance(): string {
    if (!fix) {
      return t('map.noFix');
    }
    const course = describeCourse(fix, center, t);
    if (isCompact) {
      return t('map.crosshairFromYou', course);
    }
    return course.distanceM < MIN_DIRECTION_DISTANCE_M
      ? t('map.distanceFromYou', course)
      : t('map.courseFromYou', course);
  }

  return (
    <MapBadge>
      <BadgeLine
        variant={isCompact ? 'caption' : 'smallStrong'}
        color={fix ? 'text' : 'warning'}
        testID="map-distance"
      >
        {describeDistance()}
      </BadgeLine>
      {!isCompact && (
        <BadgeLine color="mutedText" testID="map-center">
          {formatCoordinates(center, coordinateFormat)}
        </BadgeLine>
      )}
      {isPicking && !isInGujarat(center) && (
        <BadgeLine color="warning">{t('map.outsideGujarat')}</BadgeLine>
      )}
    </MapBadge>
  );
}

/** Appears while the position on the map cannot be trusted. */
export function FixWarningBadge() {
  const { t } = useFormatContext();
  const { fix } = useGps();
  if (!fix || !(fix.isMocked || isPoorAccuracy(fix.accuracyM))) {
    return null;
  }
  return (
    <MapBadge>
      {fix.isMocked && (
        <BadgeLine color="warning" testID="map-mock-location">
          {t('map.mockLocation')}
        </BadgeLine>
      )}
      {isPoorAccuracy(fix.accuracyM) && (
        <BadgeLine color="warning" testID="map-accuracy">
          {formatAccuracy(fix.accuracyM, t)}
        </BadgeLine>
      )}
    </MapBadge>
  );
}

function FixPlaces({ fix }: { fix: GpsFix }) {
  const { t } = useFormatContext();
  const text = describePlaces(usePlaces(fix), 'user', t);
  return text ? (
    <MapBadge>
      <BadgeLine variant="small" numberOfLines={3} testID="map-place">
        {text}
      </BadgeLine>
    </MapBadge>
  ) : null;
}

export function PlaceBadge() {
  const fix = useGpsSelector(state => state.fix);
  return fix && <FixPlaces fix={fix} />;
}

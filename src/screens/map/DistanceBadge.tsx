import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { useFormatContext } from '../../context/PreferencesContext';
import { formatCoordinates } from '../../domain/geo/formatCoordinates';
import { describeCourse } from '../../domain/map/describeCourse';
import type { LiveCamera } from '../../hooks/map/useMapCamera';
import { useGps } from '../../hooks/useGps';
import { spacing } from '../../theme/tokens';
import { formatDistance } from '../../domain/geo/formatDistance';
import { isPoorAccuracy } from '../../domain/geo/location';

/** Nearer than this, a direction is only noise. */
const MIN_DIRECTION_DISTANCE_M = 0.5;

/** The distance from the fix to the crosshair. It is the only component that renders on each frame. */
export function DistanceBadge({
  liveCamera,
  isCompact,
}: {
  liveCamera: LiveCamera;
  isCompact: boolean;
}) {
  const { t, coordinateFormat } = useFormatContext();
  const { fix } = useGps();
  const { center } = useSyncExternalStore(
    liveCamera.subscribe,
    liveCamera.getCamera,
  );
  const course = fix && describeCourse(fix, center, t);
  const courseText =
    course &&
    (course.distanceM < MIN_DIRECTION_DISTANCE_M
      ? t('map.distanceFromYou', course)
      : t('map.courseFromYou', course));
  return (
    <Card style={styles.badge}>
      <AppText
        variant={isCompact ? 'caption' : 'smallStrong'}
        color={fix ? 'text' : 'warning'}
        style={styles.text}
        testID="map-distance"
      >
        {courseText ?? t('map.noFix')}
      </AppText>
      {!isCompact && (
        <AppText
          variant="caption"
          color="mutedText"
          style={styles.text}
          testID="map-center"
        >
          {formatCoordinates(center, coordinateFormat)}
        </AppText>
      )}
      {fix?.accuracyM && isPoorAccuracy(fix.accuracyM) ? (
        <AppText
          variant="caption"
          color="warning"
          style={styles.text}
          testID="map-accuracy"
        >
          {t('location.poorAccuracy', {
            distance: formatDistance(fix.accuracyM, t),
          })}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    maxWidth: '100%',
    gap: 0,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.xs,
    pointerEvents: 'none',
  },
  text: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});

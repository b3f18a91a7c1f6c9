import { useFormatContext } from '../../context/PreferencesContext';
import {
  formatAccuracy,
  formatDistance,
} from '../../domain/location/describeLocation';
import { calculateDistanceM } from '../../domain/location/distance';
import { canBeSamePoint } from '../../domain/location/gpsLocation';
import { isPoorAccuracy, type Location } from '../../domain/location/location';
import { useGps } from '../../hooks/location/useGps';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';

interface LiveGpsStatusProps {
  name: string;
  location: Location | null;
  /** False leaves only the warnings. */
  isExpanded: boolean;
}

/** The receiver's accuracy, and its distance from location once the user has moved away. */
export function LiveGpsStatus({
  name,
  location,
  isExpanded,
}: LiveGpsStatusProps) {
  const { t } = useFormatContext();
  const { fix } = useGps();
  if (!fix) {
    return null;
  }
  if (fix.isMocked) {
    return (
      <Banner
        tone="warning"
        message={t('location.mockWarning')}
        testID={`${name}-mock`}
      />
    );
  }
  return (
    <>
      {isExpanded && (
        <AppText
          variant="small"
          color={isPoorAccuracy(fix.accuracyM) ? 'warning' : 'mutedText'}
          testID={`${name}-live-accuracy`}
        >
          {t('location.liveAccuracy', {
            accuracy: formatAccuracy(fix.accuracyM, t),
          })}
        </AppText>
      )}
      {location && !canBeSamePoint(location, fix) && (
        <AppText
          variant="smallStrong"
          color="warning"
          testID={`${name}-distance`}
        >
          {t('location.distanceFromFix', {
            distance: formatDistance(calculateDistanceM(location, fix), t),
          })}
        </AppText>
      )}
    </>
  );
}

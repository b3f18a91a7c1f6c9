import { useTranslation } from 'react-i18next';
import { formatAccuracy } from '../../domain/geo/describeLocation';
import { calculateDistanceM } from '../../domain/geo/distance';
import { formatDistance } from '../../domain/geo/formatDistance';
import { canBeSamePoint } from '../../domain/geo/gpsLocation';
import { isPoorAccuracy, type Location } from '../../domain/geo/location';
import { useGps } from '../../hooks/useGps';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';

interface LiveGpsStatusProps {
  name: string;
  location: Location | null;
}

/** The receiver's accuracy, and its distance from location once the user has moved away. */
export function LiveGpsStatus({ name, location }: LiveGpsStatusProps) {
  const { t } = useTranslation();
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
      <AppText
        variant="small"
        color={isPoorAccuracy(fix.accuracyM) ? 'warning' : 'mutedText'}
        testID={`${name}-live-accuracy`}
      >
        {t('location.liveAccuracy', {
          accuracy: formatAccuracy(fix.accuracyM, t),
        })}
      </AppText>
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

import { useGpsTracker } from '../../context/GpsContext';
import { useFormatContext } from '../../context/PreferencesContext';
import { createStamp, type Stamp } from '../../domain/images/stamp';
import { getMonotonicTimeMs } from '../../services/location/getMonotonicTimeMs';
import { useProfile } from '../useProfile';

/** Returns a function that creates the stamp for the moment of its call. */
export function useStampFactory(): () => Stamp {
  const { getCurrentFix } = useGpsTracker();
  const formatContext = useFormatContext();
  const staffName = useProfile().data?.name ?? '';
  return () =>
    createStamp(
      {
        fix: getCurrentFix(),
        staffName,
        clockTimeMs: Date.now(),
        monotonicTimeMs: getMonotonicTimeMs(),
      },
      formatContext,
    );
}

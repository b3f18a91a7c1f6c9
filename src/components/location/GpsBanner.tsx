import { useFormatContext } from '../../context/PreferencesContext';
import type { GpsStatus } from '../../domain/location/gpsFix';
import { useGpsTracker } from '../../hooks/location/useGps';
import { useNotices } from '../../hooks/ui/useNotices';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Says why there is no precise fix, with a button for the next step. Renders nothing when fixed. */
export function GpsBanner({ status }: { status: GpsStatus }) {
  const { t } = useFormatContext();
  const { requestAccess } = useGpsTracker();
  const { showError } = useNotices();
  if (status === 'fixed') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={t(`location.${status}`)}
      testID="gps-banner"
    >
      {status !== 'searching' && (
        <Button
          variant="secondary"
          label={t(`location.${status}Action`)}
          onPress={() => requestAccess().catch(showError)}
          testID="gps-banner-action"
        />
      )}
    </Banner>
  );
}

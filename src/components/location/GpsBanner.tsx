import { useTranslation } from 'react-i18next';
import { useGpsTracker } from '../../context/GpsContext';
import type { GpsStatus } from '../../domain/geo/gpsFix';
import { useNotices } from '../../hooks/useNotices';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Says why there is no precise fix, with a button for the next step. Renders nothing when fixed. */
export function GpsBanner({ status }: { status: GpsStatus }) {
  const { t } = useTranslation();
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

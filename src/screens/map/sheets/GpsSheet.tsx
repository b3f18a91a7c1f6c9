import { useTranslation } from 'react-i18next';
import { GpsBanner } from '../../../components/location/GpsBanner';
import { ScrollBody } from '../../../components/ui/Screen';
import { Sheet } from '../../../components/ui/Sheet';
import { useGpsSelector } from '../../../hooks/useGps';

/** Says why "My location" has no position to show. */
export function GpsSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('map.myLocation')} onClose={onClose}>
      <ScrollBody>
        <GpsBanner status={useGpsSelector(({ status }) => status)} />
      </ScrollBody>
    </Sheet>
  );
}

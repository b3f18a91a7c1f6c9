import { GpsBanner } from '../../../components/location/GpsBanner';
import { ScrollSheet } from '../../../components/ui/Sheet';
import { useFormatContext } from '../../../context/PreferencesContext';
import { useFixListener, useGpsSelector } from '../../../hooks/location/useGps';

/** Says why there is no position, and closes when a fix arrives. */
export function GpsSheet({
  onFix,
  onClose,
}: {
  onFix?(): void;
  onClose(): void;
}) {
  const { t } = useFormatContext();
  useFixListener(true, () => {
    onClose();
    onFix?.();
  });
  return (
    <ScrollSheet title={t('map.myLocation')} onClose={onClose}>
      <GpsBanner status={useGpsSelector(({ status }) => status)} />
    </ScrollSheet>
  );
}

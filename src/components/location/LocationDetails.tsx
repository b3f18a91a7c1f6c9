import { View } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { useAdapters } from '../../context/ServicesContext';
import { formatCoordinates } from '../../domain/geo/formatCoordinates';
import type { Location } from '../../domain/geo/location';
import { useNotices } from '../../hooks/useNotices';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { LocationSummary } from './LocationSummary';

interface LocationDetailsProps {
  label: string;
  location: Location;
}

/** A saved location on Detail: its coordinates, accuracy and source, with a copy button. */
export function LocationDetails({ label, location }: LocationDetailsProps) {
  const { t, coordinateFormat } = useFormatContext();
  const { device } = useAdapters();
  const { showNotice } = useNotices();

  function copyCoordinates() {
    device.copyToClipboard(formatCoordinates(location, coordinateFormat));
    showNotice(t('location.copied'));
  }

  return (
    <View>
      <AppText variant="small" color="mutedText">
        {label}
      </AppText>
      <LocationSummary location={location} testIdPrefix="saved-location">
        <IconButton
          icon="copy-outline"
          color="accent"
          accessibilityLabel={t('location.copy')}
          onPress={copyCoordinates}
          testID="location-copy"
        />
      </LocationSummary>
    </View>
  );
}

import { useFormatContext } from '../../context/PreferencesContext';
import { useAdapters } from '../../context/ServicesContext';
import { locationCodec } from '../../domain/fields/locationCodec';
import { describeLocationSource } from '../../domain/location/describeLocation';
import { formatCoordinates } from '../../domain/location/formatCoordinates';
import {
  isUnreliableLocation,
  type Location,
} from '../../domain/location/location';
import { useNotices } from '../../hooks/ui/useNotices';
import { AppText, MutedText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Fill, Row } from '../ui/Layout';

interface LocationDetailsProps {
  label: string;
  location: Location;
}

/** A saved location on Detail: its coordinates, accuracy and source, with a copy button. */
export function LocationDetails({ label, location }: LocationDetailsProps) {
  const formatContext = useFormatContext();
  const { t, coordinateFormat } = formatContext;
  const { device } = useAdapters();
  const { showNotice } = useNotices();

  function copyCoordinates() {
    device.copyToClipboard(locationCodec.formatValue(location, formatContext));
    showNotice(t('location.copied'));
  }

  return (
    <Row>
      <Fill>
        <MutedText>{label}</MutedText>
        <AppText selectable variant="bodyStrong" testID="saved-location-value">
          {formatCoordinates(location, coordinateFormat)}
        </AppText>
        <AppText
          variant="small"
          color={isUnreliableLocation(location) ? 'warning' : 'secondaryText'}
          testID="saved-location-accuracy"
        >
          {describeLocationSource(location, t)}
        </AppText>
      </Fill>
      <IconButton
        icon="copy-outline"
        color="accent"
        accessibilityLabel={t('location.copy')}
        onPress={copyCoordinates}
        testID="location-copy"
      />
    </Row>
  );
}

import { useFormatContext } from '../../context/PreferencesContext';
import { formatCoordinates } from '../../domain/geo/formatCoordinates';
import type { Coordinates } from '../../domain/geo/location';
import { AppText } from '../ui/AppText';

interface CoordinatesTextProps {
  coordinates: Coordinates;
  testID?: string;
}

/** Shows coordinates in the format chosen in Settings. */
export function CoordinatesText({ coordinates, testID }: CoordinatesTextProps) {
  const { coordinateFormat } = useFormatContext();
  return (
    <AppText selectable variant="bodyStrong" testID={testID}>
      {formatCoordinates(coordinates, coordinateFormat)}
    </AppText>
  );
}

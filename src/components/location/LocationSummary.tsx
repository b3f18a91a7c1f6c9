import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeLocationSource } from '../../domain/geo/describeLocation';
import { isUnreliableLocation, type Location } from '../../domain/geo/location';
import { AppText } from '../ui/AppText';
import { CoordinatesText } from './CoordinatesText';

interface LocationSummaryProps {
  location: Location;
  testIdPrefix: string;
}

/** Coordinates above their source and accuracy; children are a button beside them. */
export function LocationSummary({
  location,
  testIdPrefix,
  children,
}: PropsWithChildren<LocationSummaryProps>) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <CoordinatesText
          coordinates={location}
          testID={`${testIdPrefix}-value`}
        />
        <AppText
          variant="small"
          color={isUnreliableLocation(location) ? 'warning' : 'secondaryText'}
          testID={`${testIdPrefix}-accuracy`}
        >
          {describeLocationSource(location, t)}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});

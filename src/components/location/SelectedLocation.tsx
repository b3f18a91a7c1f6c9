import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isUnreliableLocation, type Location } from '../../domain/geo/location';
import { radius, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { IconButton } from '../ui/IconButton';
import { LocationSummary } from './LocationSummary';

interface SelectedLocationProps {
  name: string;
  location: Location;
  onClear?(): void;
}

/** The location that a form will save. */
export function SelectedLocation({
  name,
  location,
  onClear,
}: SelectedLocationProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View
      style={[styles.box, isUnreliableLocation(location) && styles.warning]}
    >
      <LocationSummary location={location} testIdPrefix={name}>
        {onClear && (
          <IconButton
            icon="close-outline"
            color="secondaryText"
            accessibilityLabel={t('location.clear')}
            onPress={() => onClear()}
            style={styles.clearButton}
            testID={`${name}-clear`}
          />
        )}
      </LocationSummary>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    box: {
      paddingHorizontal: spacing.gap,
      paddingVertical: spacing.sm,
      borderRadius: radius.md,
      backgroundColor: colors.accentSurface,
    },
    warning: { backgroundColor: colors.warningSurface },
    clearButton: { marginEnd: -spacing.gap },
  }),
);

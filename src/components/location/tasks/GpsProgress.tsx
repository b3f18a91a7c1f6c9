import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';

interface GpsProgressProps {
  message: string;
  /** From 0 to 1; without it a spinner is shown. */
  fraction?: number;
  onCancel(): void;
}

export function GpsProgress({ message, fraction, onCancel }: GpsProgressProps) {
  const { t } = useTranslation();
  const colors = usePalette();
  return (
    <View style={styles.row} testID="gps-task">
      {fraction === undefined ? (
        <>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <AppText
            aria-live="polite"
            variant="small"
            color="secondaryText"
            style={styles.content}
          >
            {message}
          </AppText>
        </>
      ) : (
        <View style={styles.content}>
          <ProgressBar label={message} fraction={fraction} />
        </View>
      )}
      <IconButton
        icon="close-circle-outline"
        color="secondaryText"
        accessibilityLabel={t('common.cancel')}
        onPress={() => onCancel()}
        testID="gps-task-cancel"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1 },
});

import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useFormatContext } from '../../../context/PreferencesContext';
import { isGpsUnavailable } from '../../../domain/location/gpsFix';
import { useGpsSelector } from '../../../hooks/location/useGps';
import { usePalette } from '../../../theme/usePalette';
import { SecondaryText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { ProgressBar } from '../../ui/ProgressBar';

interface GpsProgressProps {
  message: string;
  /** From 0 to 1; without it a spinner is shown. */
  fraction?: number;
  onCancel(): void;
}

/** Renders nothing while GPS is unavailable; the field's banner then names the cause. */
export function GpsProgress({ message, fraction, onCancel }: GpsProgressProps) {
  const { t } = useFormatContext();
  const colors = usePalette();
  if (useGpsSelector(({ status }) => isGpsUnavailable(status))) {
    return null;
  }
  return (
    <Row gap="sm" testID="gps-task">
      {fraction === undefined ? (
        <>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <SecondaryText aria-live="polite" style={styles.content}>
            {message}
          </SecondaryText>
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
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

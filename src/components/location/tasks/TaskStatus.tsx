import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { usePalette } from '../../../theme/usePalette';
import { AppText } from '../../ui/AppText';

/** A spinner with its message; children are the button that ends the task. */
export function TaskStatus({
  message,
  children,
}: PropsWithChildren<{ message: string }>) {
  const colors = usePalette();
  return (
    <>
      <View style={styles.row} testID="gps-task">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText
          aria-live="polite"
          variant="small"
          color="secondaryText"
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});

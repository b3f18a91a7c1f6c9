import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  message: string;
}

/** children is the button for the next step. */
export function EmptyState({
  icon,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <View style={styles.container}>
      <Icon name={icon} color="mutedText" size={sizes.iconLarge} />
      <AppText color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Not centred vertically: a notice shortens the screen's body, which would move the button.
  container: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.xxl,
  },
  message: { textAlign: 'center' },
});

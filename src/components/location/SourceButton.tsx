import { StyleSheet } from 'react-native';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../ui/AppText';
import type { ButtonProps } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** A button with its icon above its label, so that two fit side by side at 320 px. */
export function SourceButton({
  icon,
  label,
  onPress,
  testID,
}: Required<Pick<ButtonProps, 'icon' | 'label' | 'onPress' | 'testID'>>) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.button} testID={testID}>
      <Icon name={icon} color="accent" size={sizes.iconSmall} />
      <AppText variant="smallStrong" color="accent" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    button: {
      flex: 1,
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.sm,
      borderRadius: radius.md,
      borderWidth: sizes.border,
      borderColor: colors.accent,
      backgroundColor: colors.background,
    },
    label: { textAlign: 'center' },
  }),
);

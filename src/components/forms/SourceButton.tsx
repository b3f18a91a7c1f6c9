import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../ui/AppText';
import type { ButtonProps } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** A button with its icon above its label, so that several fit side by side at 320 px. */
export function SourceButton({
  icon,
  label,
  onPress,
  isDisabled,
  style,
  testID,
}: Omit<ButtonProps, 'variant' | 'isBusy'> & { icon: IconName }) {
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, style]}
      testID={testID}
    >
      <Icon name={icon} color="accent" size={sizes.iconSmall} />
      <AppText variant="smallStrong" color="accent" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: sizes.border,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  label: { textAlign: 'center' },
}));

import { ActivityIndicator } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { MAX_GROWN_WIDTH, radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/usePalette';
import { AppText } from './AppText';
import { ErrorBanner } from './Banner';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'onAccent',
  plain: 'accent',
} as const;

export interface ButtonProps extends Pick<
  TouchableProps,
  'style' | 'testID' | 'accessibilityLabel' | 'isRepeatable'
> {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useStyles();
  const colors = usePalette();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      {...touchableProps}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && (
        <Icon name={icon} color={color} size={sizes.iconSmall} />
      )}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A Button for the footer of a Screen or Sheet, where buttons share the width and wrap. */
export function FooterButton({ style, ...props }: ButtonProps) {
  return <Button {...props} style={[useStyles().footerButton, style]} />;
}

/** The main FooterButton of a form, by default Save, below the error of its last attempt. */
export function SubmitButton({
  error,
  ...buttonProps
}: Omit<ButtonProps, 'label'> & { label?: string; error: Error | null }) {
  const { t } = useFormatContext();
  return (
    <>
      {error && <ErrorBanner error={error} />}
      <FooterButton label={t('common.save')} {...buttonProps} />
    </>
  );
}

interface DeliveryButtonsProps {
  /** Gives the test ids `<name>-save` and `<name>-share`. */
  name: string;
  shareLabel?: string;
  isDisabled?: boolean;
  onSave(): void;
  onShare(): void;
}

/** The footer buttons Save and Share for a file. */
export function DeliveryButtons({
  name,
  shareLabel,
  isDisabled,
  onSave,
  onShare,
}: DeliveryButtonsProps) {
  const { t } = useFormatContext();
  return (
    <>
      <FooterButton
        label={t('common.save')}
        icon="download-outline"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={onSave}
        testID={`${name}-save`}
      />
      <FooterButton
        label={shareLabel ?? t('common.share')}
        icon="share-social-outline"
        isDisabled={isDisabled}
        onPress={onShare}
        testID={`${name}-share`}
      />
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: MAX_GROWN_WIDTH,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colors.accent },
  secondary: {
    borderWidth: sizes.border,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  danger: { backgroundColor: colors.danger },
  plain: {},
  label: { flexShrink: 1, textAlign: 'center' },
  footerButton: { flexGrow: 1, minHeight: sizes.footerButton },
}));

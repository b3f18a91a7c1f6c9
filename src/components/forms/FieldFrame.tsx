import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../ui/AppText';

const REQUIRED_MARK = '\u00A0*';

export interface FieldFrameProps {
  /** Gives the test ids `field-<name>` and `error-<name>`. */
  name: string;
  label: string;
  isRequired?: boolean;
  hint?: string;
  error?: string;
}

export interface FieldProps<Value> extends FieldFrameProps {
  value: Value;
  onChange(value: Value): void;
}

export interface FieldOption<Value extends string> {
  value: Value;
  label: string;
}

/** The label above a control, and its hint and error below. */
export function FieldFrame({
  name,
  label,
  isRequired,
  hint,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <AppText variant="label" color="secondaryText">
        {label}
        {isRequired && (
          <AppText variant="label" color="danger">
            {REQUIRED_MARK}
          </AppText>
        )}
      </AppText>
      {children}
      {error ? (
        <AppText
          role="alert"
          variant="small"
          color="danger"
          testID={`error-${name}`}
        >
          {error}
        </AppText>
      ) : null}
      {hint ? (
        <AppText variant="small" color="mutedText" testID={`hint-${name}`}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** Returns the border and background that all input controls share. */
export function useInputBoxStyle(error: string | undefined) {
  const styles = useStyles();
  return [styles.box, Boolean(error) && styles.invalidBox];
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    frame: { gap: spacing.xs },
    box: {
      minHeight: sizes.touchTarget,
      borderRadius: radius.md,
      borderWidth: sizes.border,
      borderColor: colors.inputBorder,
      backgroundColor: colors.background,
    },
    invalidBox: { borderWidth: 2 * sizes.border, borderColor: colors.danger },
  }),
);

import { createContext, memo, useContext, type PropsWithChildren } from 'react';
import type { ColorName } from '../../theme/palettes';
import { radius, sizes } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppText, MutedText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { Column } from '../ui/Layout';

const REQUIRED_MARK = '\u00A0*';

interface FieldFrameProps {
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

interface FieldOption<Value extends string> {
  value: Value;
  label: string;
  /** Only chips show an icon and a colour. */
  icon?: IconName;
  color?: ColorName;
}

export interface ChoiceProps<Value extends string> extends FieldProps<Value> {
  options: readonly FieldOption<Value>[];
}

/** False inside a row that shows the errors of its narrow fields across its own width. */
export const InlineErrorContext = createContext(true);

/** label names the field, for an error that is not directly below it. */
export function FieldError({
  name,
  error,
  label,
}: Pick<FieldFrameProps, 'name' | 'error'> & { label?: string }) {
  return useContext(InlineErrorContext) && error ? (
    <AppText role="alert" variant="small" color="danger">
      {label && `${label}: `}
      <AppText variant="small" color="danger" testID={`error-${name}`}>
        {error}
      </AppText>
    </AppText>
  ) : null;
}

const FieldLabel = memo(function FieldLabelContent({
  label,
  isRequired,
}: Pick<FieldFrameProps, 'label' | 'isRequired'>) {
  return (
    <AppText variant="label" color="secondaryText">
      {label}
      {isRequired && (
        <AppText variant="label" color="danger">
          {REQUIRED_MARK}
        </AppText>
      )}
    </AppText>
  );
});

/** The label above a control, and its hint and error below. */
export function FieldFrame({
  name,
  label,
  isRequired,
  hint,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  return (
    <Column gap="xs">
      <FieldLabel label={label} isRequired={isRequired} />
      {children}
      <FieldError name={name} error={error} />
      <MutedText variant="caption" testID={`hint-${name}`}>
        {hint}
      </MutedText>
    </Column>
  );
}

/** Returns the border and background that all input controls share. */
export function useInputBoxStyle(error: string | undefined) {
  const styles = useStyles();
  return [styles.box, Boolean(error) && styles.invalidBox];
}

const useStyles = createStyleHook(colors => ({
  box: {
    minHeight: sizes.touchTarget,
    borderRadius: radius.md,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  invalidBox: { borderWidth: 2 * sizes.border, borderColor: colors.danger },
}));

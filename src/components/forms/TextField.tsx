import type { PropsWithChildren, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { sizes, spacing, typography } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/usePalette';
import { FieldFrame, useInputBoxStyle, type FieldProps } from './FieldFrame';

export interface TextFieldProps
  extends
    FieldProps<string>,
    Omit<TextInputProps, 'value' | 'onChange' | 'style'> {
  ref?: Ref<TextInput>;
}

/** children appear directly below the input, such as suggestions. */
export function TextField({
  name,
  label,
  isRequired,
  hint,
  error,
  onChange,
  children,
  ...inputProps
}: PropsWithChildren<TextFieldProps>) {
  const styles = useStyles();
  const colors = usePalette();
  const boxStyle = useInputBoxStyle(error);
  return (
    <FieldFrame
      name={name}
      label={label}
      isRequired={isRequired}
      hint={hint}
      error={error}
    >
      <TextInput
        aria-label={label}
        // Autocorrect rewrites local names of places, people and species.
        autoCorrect={false}
        placeholderTextColor={colors.mutedText}
        testID={`field-${name}`}
        {...inputProps}
        onChangeText={onChange}
        style={[
          boxStyle,
          styles.input,
          inputProps.multiline && styles.multiline,
        ]}
      />
      {children}
    </FieldFrame>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    input: {
      paddingHorizontal: spacing.gap,
      paddingVertical: spacing.sm,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
    multiline: { minHeight: 2 * sizes.touchTarget, textAlignVertical: 'top' },
  }),
);

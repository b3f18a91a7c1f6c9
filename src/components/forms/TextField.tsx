import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { spacing, typography } from '../../theme/tokens';
import { createStyleHook } from '../../theme/usePalette';
import { AppTextInput, type AppTextInputProps } from '../ui/AppTextInput';
import { FieldFrame, useInputBoxStyle, type FieldProps } from './FieldFrame';

export interface TextFieldProps
  extends
    FieldProps<string>,
    Omit<AppTextInputProps, 'value' | 'onChange' | 'style'> {
  /** Puts children beside the input, where they add no height. */
  hasInlineChildren?: boolean;
}

/** children appear directly below the input, such as suggestions. */
export function TextField({
  name,
  label,
  isRequired,
  hint,
  error,
  onChange,
  hasInlineChildren,
  children,
  ...inputProps
}: PropsWithChildren<TextFieldProps>) {
  const styles = useStyles();
  const boxStyle = useInputBoxStyle(error);
  return (
    <FieldFrame {...{ name, label, isRequired, hint, error }}>
      <View style={[styles.content, hasInlineChildren && styles.inlineContent]}>
        <AppTextInput
          aria-label={label}
          testID={`field-${name}`}
          {...inputProps}
          onChangeText={onChange}
          style={[
            boxStyle,
            styles.input,
            inputProps.multiline && styles.multiline,
            hasInlineChildren && styles.inlineInput,
          ]}
        />
        {children}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  content: { gap: spacing.xs },
  inlineContent: { flexDirection: 'row', gap: spacing.sm },
  inlineInput: { flex: 1, minWidth: '35%' },
  input: {
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { paddingVertical: spacing.gap, textAlignVertical: 'top' },
}));

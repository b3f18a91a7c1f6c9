import type { PropsWithChildren, Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { spacing, typography } from '../../theme/tokens';
import { createStyleHook, usePalette } from '../../theme/usePalette';
import { FieldFrame, useInputBoxStyle, type FieldProps } from './FieldFrame';

/**
 * Autocorrect rewrites local names of places, people and species, so no input asks for it.
 * On Android `false` also sets NO_SUGGESTIONS, which can turn off Gujarati transliteration.
 */
export const AUTO_CORRECT = Platform.OS === 'android' ? undefined : false;

export interface TextFieldProps
  extends
    FieldProps<string>,
    Omit<TextInputProps, 'value' | 'onChange' | 'style'> {
  ref?: Ref<TextInput>;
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
  const colors = usePalette();
  const boxStyle = useInputBoxStyle(error);
  return (
    <FieldFrame {...{ name, label, isRequired, hint, error }}>
      <View style={[styles.content, hasInlineChildren && styles.inlineContent]}>
        <TextInput
          aria-label={label}
          autoCorrect={AUTO_CORRECT}
          placeholderTextColor={colors.mutedText}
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

import { useLayoutEffect, useState, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { usePalette } from '../../theme/usePalette';

/**
 * Autocorrect rewrites local names of places, people and species, so no input asks for it.
 * On Android `false` also sets NO_SUGGESTIONS, which can turn off Gujarati transliteration.
 */
const AUTO_CORRECT = Platform.OS === 'android' ? undefined : false;

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/**
 * A controlled input whose value may arrive one commit late, as it does in a Sheet. TextInput alone
 * would write the old value back, which moves the cursor and ends the keyboard's composing.
 */
export function AppTextInput({
  value,
  onChangeText,
  ...inputProps
}: AppTextInputProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  // A value that arrives with the keystroke needs no second commit.
  if (typedText === value) {
    setTypedText(null);
  }
  useLayoutEffect(() => setTypedText(null), [typedText]);
  return (
    <TextInput
      autoCorrect={AUTO_CORRECT}
      placeholderTextColor={usePalette().mutedText}
      {...inputProps}
      value={typedText ?? value}
      onChangeText={text => {
        setTypedText(text);
        onChangeText?.(text);
      }}
    />
  );
}

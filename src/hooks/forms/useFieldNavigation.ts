import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type LayoutChangeEvent, type TextInput } from 'react-native';
import { useFieldScroller } from './useFieldScroller';

export type FieldNavigation = ReturnType<typeof useFieldNavigation>;

/** Moves the cursor between the fields of a form, and keeps the active one above the keyboard. */
export function useFieldNavigation() {
  const { t } = useTranslation();
  const scroller = useFieldScroller();
  const inputs = useRef(new Map<string, TextInput | null>()).current;
  const [activeName, setActiveName] = useState('');

  /** Focuses the text input of name. Any other field is shown with the keyboard closed. */
  function moveToField(name = '') {
    const input = inputs.get(name);
    if (input) {
      input.focus();
    } else {
      Keyboard.dismiss();
      setActiveName('');
    }
    scroller.revealField(name);
  }

  return {
    ...scroller,
    /** The input that was focused last. A blur keeps it, so the layout never shifts under a tap. */
    activeName,
    moveToField,
    scrollProps: {
      ...scroller.scrollProps,
      onLayout(event: LayoutChangeEvent) {
        scroller.scrollProps.onLayout(event);
        if (inputs.get(activeName)?.isFocused()) {
          scroller.revealField(activeName);
        }
      },
    },
    /** Returns the props that make the input's return key lead to nextName. */
    getInputProps(name: string, nextName?: string, isNextTyped = true) {
      const hasNextInput = nextName !== undefined && isNextTyped;
      return {
        ref(input: TextInput | null) {
          inputs.set(name, input);
        },
        onFocus: () => setActiveName(name),
        onSubmitEditing: () => moveToField(nextName),
        submitBehavior: 'submit',
        enterKeyHint: hasNextInput ? 'next' : 'done',
        // iOS number pads have no return key; React Native adds this button above them.
        inputAccessoryViewButtonLabel: t(
          hasNextInput ? 'form.next' : 'common.done',
        ),
      } as const;
    },
  };
}

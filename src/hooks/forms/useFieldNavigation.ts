import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { Keyboard, type LayoutChangeEvent, type TextInput } from 'react-native';
import { useFormatContext } from '../../context/PreferencesContext';
import { createStore, useStore } from '../ui/useStore';
import { createFieldScroller } from './createFieldScroller';

export type FieldNavigation = ReturnType<typeof useFieldNavigation>;

function createFieldNavigation(t: TFunction) {
  const scroller = createFieldScroller();
  const inputs = new Map<string, TextInput | null>();
  const activeNameStore = createStore('');
  const [nextLabel, doneLabel] = [t('form.next'), t('common.done')];
  let hasLayout = false;

  /** Focuses the text input of name. Any other field is shown with the keyboard closed. */
  function moveToField(name = '') {
    const input = inputs.get(name);
    if (input) {
      input.focus();
    } else {
      Keyboard.dismiss();
      activeNameStore.setValue('');
    }
    scroller.revealField(name);
  }

  return {
    ...scroller,
    /** The input that was focused last. A blur keeps it, so the layout never shifts under a tap. */
    activeNameStore,
    moveToField,
    scrollProps: {
      ...scroller.scrollProps,
      onLayout(event: LayoutChangeEvent) {
        hasLayout = true;
        scroller.scrollProps.onLayout(event);
        const activeName = activeNameStore.getValue();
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
        onFocus: () => activeNameStore.setValue(name),
        onSubmitEditing: () => moveToField(nextName),
        submitBehavior: 'submit',
        enterKeyHint: hasNextInput ? 'next' : 'done',
        // iOS number pads have no return key; React Native adds this button above them.
        inputAccessoryViewButtonLabel: hasNextInput ? nextLabel : doneLabel,
      } as const;
    },
    /**
     * Returns further props for an input that takes the focus when it mounts. Android focuses it
     * before it has a position, and an open keyboard then causes no onLayout.
     */
    getAutoFocusProps: (name: string) => ({
      autoFocus: true,
      onFocus() {
        activeNameStore.setValue(name);
        if (hasLayout) {
          scroller.revealField(name);
        }
      },
    }),
  };
}

/** Moves the cursor between the fields of a form, and keeps the active one above the keyboard. */
export function useFieldNavigation() {
  const { t } = useFormatContext();
  return useMemo(() => createFieldNavigation(t), [t]);
}

export function useIsFieldActive(
  { activeNameStore }: FieldNavigation,
  name: string,
): boolean {
  return useStore(activeNameStore, activeName => activeName === name);
}

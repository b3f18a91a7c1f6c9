import { createElement, Fragment } from 'react';
import type { DateTimeInputProps } from '../../src/adapters/platform';

/**
 * Driven with `fireEvent.changeText`. It names the host component by string, because scripts
 * load these adapters without React Native.
 */
export function FakeDateTimeInput({
  onChange,
  children,
  ...props
}: DateTimeInputProps) {
  return createElement(
    Fragment,
    null,
    children,
    createElement('TextInput', { ...props, onChangeText: onChange }),
  );
}

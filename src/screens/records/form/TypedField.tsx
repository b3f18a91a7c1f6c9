import type { ReactNode } from 'react';
import type { FieldProps } from '../../../components/forms/FieldFrame';
import { TextField } from '../../../components/forms/TextField';
import type { InputField } from '../../../domain/records/definition';
import {
  useIsFieldActive,
  type FieldNavigation,
} from '../../../hooks/forms/useFieldNavigation';
import type { RecordFormState } from '../../../hooks/forms/useRecordForm';
import { HistoryField, SpeciesField } from './HistoryFields';

export interface RecordFieldProps {
  field: InputField;
  form: RecordFormState;
  fieldNavigation: FieldNavigation;
  /** `line` is the time or location line; `wide` is a whole row with room beside an input. */
  placement: 'line' | 'wide' | 'narrow';
  /** Where the keyboard's Next key leads. */
  nextField?: InputField;
  hint?: string;
  autoFocus?: boolean;
  /** Offers for a typed field: beside a wide, empty input, and otherwise below it. */
  children?: ReactNode;
  /** For a location. By default only the location line of a new form takes a fix without a tap. */
  canFillAutomatically?: boolean;
}

function getNumberInputMode({ codec: { control } }: InputField) {
  return control.type === 'decimal' || control.type === 'numeric'
    ? control.type
    : undefined;
}

export function isTypedField({ codec }: InputField): boolean {
  return ['text', 'multiline', 'species', 'decimal', 'numeric'].includes(
    codec.control.type,
  );
}

/** Renders a field that takes its value from the keyboard. */
export function TypedField({
  field,
  form,
  fieldNavigation,
  placement,
  nextField,
  autoFocus,
  children,
  fieldProps,
}: RecordFieldProps & { fieldProps: FieldProps<string> }) {
  const { name, historyCategory } = field;
  const { control } = field.codec;
  const isActive = useIsFieldActive(fieldNavigation, name);
  const { ref, onFocus, ...returnKeyProps } = fieldNavigation.getInputProps(
    name,
    nextField?.name,
    nextField && isTypedField(nextField),
  );
  const props = {
    ...fieldProps,
    ref,
    onFocus,
    ...(autoFocus && fieldNavigation.getAutoFocusProps(name)),
    children,
    hasInlineChildren:
      placement === 'wide' && !isActive && fieldProps.value === '',
    inputMode: getNumberInputMode(field),
    // The return key of a multiline input starts a new line.
    ...(control.type === 'multiline' ? { multiline: true } : returnKeyProps),
  };
  if (!historyCategory) {
    return <TextField {...props} />;
  }

  /** A species is followed by its measurement or count. Any other choice closes the keyboard. */
  function moveAfterChoice() {
    const needsNumber =
      control.type === 'species' &&
      nextField &&
      getNumberInputMode(nextField) &&
      !form.getValues()[nextField.name];
    fieldNavigation.moveToField(needsNumber ? nextField.name : undefined);
  }

  const historyProps = {
    ...props,
    category: historyCategory,
    isActive,
    onChoose: moveAfterChoice,
    onMatchesShown: () => fieldNavigation.revealField(name),
  };
  return control.type === 'species' ? (
    <SpeciesField
      {...historyProps}
      speciesKind={control.speciesKind}
      isWide={placement === 'wide'}
    />
  ) : (
    <HistoryField {...historyProps} />
  );
}

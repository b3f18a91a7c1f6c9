import type { FieldProps } from '../../../components/forms/FieldFrame';
import { TextField } from '../../../components/forms/TextField';
import { isNumberField, isTypedField } from '../../../domain/forms/fieldOrder';
import type { FieldDefinition } from '../../../domain/records/definition';
import type { FieldNavigation } from '../../../hooks/forms/useFieldNavigation';
import type { RecordFormState } from '../../../hooks/forms/useRecordForm';
import { GirthField } from './GirthField';
import { HistoryField, SpeciesField } from './HistoryFields';
import { WorkSummaryButton } from './WorkSummaryButton';

export interface RecordFieldProps {
  field: FieldDefinition;
  /** Where the keyboard's Next key leads. */
  nextField: FieldDefinition | undefined;
  form: RecordFormState;
  fieldNavigation: FieldNavigation;
}

/** Renders a field that takes its value from the keyboard. */
export function TypedField({
  field,
  nextField,
  form,
  fieldNavigation,
  ...fieldProps
}: RecordFieldProps & FieldProps<string>) {
  const { name, historyCategory } = field;
  const inputProps = fieldNavigation.getInputProps(
    name,
    nextField?.name,
    nextField && isTypedField(nextField),
  );
  const props = { ...fieldProps, ...inputProps };

  /** A species is followed by its girth or count. Any other choice closes the keyboard. */
  function moveAfterChoice() {
    const needsNumber =
      field.kind === 'species' &&
      nextField &&
      isNumberField(nextField) &&
      !form.getValues()[nextField.name];
    fieldNavigation.moveToField(needsNumber ? nextField.name : undefined);
  }

  if (historyCategory) {
    const historyProps = {
      ...props,
      category: historyCategory,
      isActive: fieldNavigation.activeName === name,
      onChoose: moveAfterChoice,
      onMatchesShown: () => fieldNavigation.revealField(name),
    };
    return field.kind === 'species' ? (
      <SpeciesField {...historyProps} speciesKind={field.speciesKind} />
    ) : (
      <HistoryField {...historyProps} />
    );
  }
  switch (field.kind) {
    case 'girth':
      return <GirthField {...props} form={form} />;
    case 'decimal':
      return <TextField {...props} inputMode="decimal" />;
    case 'integer':
      return <TextField {...props} inputMode="numeric" />;
    case 'multiline':
      // The return key starts a new line here.
      return (
        <TextField
          {...fieldProps}
          ref={inputProps.ref}
          onFocus={inputProps.onFocus}
          multiline
        >
          {name === 'workDone' && (
            <WorkSummaryButton form={form} workDone={fieldProps.value} />
          )}
        </TextField>
      );
    default:
      return <TextField {...props} />;
  }
}

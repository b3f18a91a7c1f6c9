import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { DateTimeField } from '../../components/forms/DateFields';
import { TextField } from '../../components/forms/TextField';
import { FooterButton } from '../../components/ui/Button';
import { ScrollSheet } from '../../components/ui/Sheet';
import { useFormatContext } from '../../context/PreferencesContext';
import { convertRecordToValues } from '../../domain/forms/draft';
import { createEditDefinition } from '../../domain/forms/editDefinition';
import { createFormSchema, describeIssue } from '../../domain/forms/formSchema';
import { PROGRESS_NAMES } from '../../domain/incidents/claim';
import type { Claim } from '../../domain/incidents/incident';
import {
  listInputFields,
  type FieldName,
  type FormValues,
} from '../../domain/records/definition';
import { formatFieldLabel } from '../../domain/records/formatRecord';
import type { LivestockKillFields } from '../../domain/records/livestockKill';
import { getFieldValue } from '../../domain/records/record';

export interface ClaimControlProps {
  claim: Claim;
  saveFields(
    fields: Partial<LivestockKillFields>,
    options?: { offersUndo: boolean },
  ): void;
}

/** Edits the number, dates and amounts of a claim. */
export function ClaimSheet({
  claim,
  saveFields,
  onClose,
}: ClaimControlProps & { onClose(): void }) {
  const context = useFormatContext();
  // The latest step comes first, so that a payment is not typed into claimAmountInr.
  const names: FieldName[] = [
    ...[...PROGRESS_NAMES[claim.compensationStatus]].reverse(),
    'claimNumber',
    'claimAmountInr',
  ];
  const definition = createEditDefinition(claim.type, claim, names);
  const fields = listInputFields(definition).sort(
    (first, second) => names.indexOf(first.name) - names.indexOf(second.name),
  );
  const { control, formState, handleSubmit, setError } = useForm<
    FormValues,
    unknown,
    object
  >({
    defaultValues: convertRecordToValues(claim, context.girthUnit),
    resolver: zodResolver(createFormSchema<object>(definition, context), {
      error: issue => describeIssue(issue, context, fields),
    }),
  });
  const submitSheet = handleSubmit(validFields => {
    const futureField = fields.find(field => {
      const value = getFieldValue(validFields, field);
      return value !== null && field.codec.isInFuture?.(value, new Date());
    });
    if (futureField) {
      setError(futureField.name, {
        message: context.t('errors.eventInFuture'),
      });
      return;
    }
    saveFields(
      Object.fromEntries(
        fields.map(field => [field.name, getFieldValue(validFields, field)]),
      ),
    );
    onClose();
  });

  return (
    <ScrollSheet
      title={claim.ownerName}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <FooterButton
          label={context.t('common.save')}
          icon="checkmark"
          onPress={submitSheet}
          testID="claim-save"
        />
      }
    >
      {fields.map(({ name, codec }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => {
            const { type } = codec.control;
            const props = {
              name,
              label: formatFieldLabel(name, context),
              value: String(field.value),
              onChange: field.onChange,
              error: fieldState.error?.message,
            };
            return type === 'date' ? (
              <DateTimeField {...props} mode={type} />
            ) : (
              <TextField
                {...props}
                inputMode={type === 'numeric' ? type : undefined}
              />
            );
          }}
        />
      ))}
    </ScrollSheet>
  );
}

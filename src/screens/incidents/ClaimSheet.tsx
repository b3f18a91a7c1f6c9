import { zodResolver } from '@hookform/resolvers/zod';
import { DateTimeField } from '../../components/forms/DateFields';
import { TextField } from '../../components/forms/TextField';
import { UnsavedInputBanner } from '../../components/forms/UnsavedInputBanner';
import { FooterButton } from '../../components/ui/Button';
import { ScrollSheet } from '../../components/ui/Sheet';
import { useFormatContext } from '../../context/PreferencesContext';
import { createFormValues } from '../../domain/forms/draft';
import { createEditDefinition } from '../../domain/forms/editDefinition';
import { createFormSchema, describeIssue } from '../../domain/forms/formSchema';
import { PROGRESS_NAMES } from '../../domain/incidents/claim';
import type { Claim } from '../../domain/incidents/incident';
import {
  listInputFields,
  type FieldName,
} from '../../domain/records/definition';
import { formatFieldLabel } from '../../domain/records/formatRecord';
import type { LivestockKillFields } from '../../domain/records/livestockKill';
import { getFieldValue } from '../../domain/records/record';
import { useInputDraft } from '../../hooks/forms/useInputDraft';
import type { SaveOptions } from '../../hooks/records/useRecordUpdater';

export interface ClaimControlProps {
  claim: Claim;
  saveFields(fields: Partial<LivestockKillFields>, options?: SaveOptions): void;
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
  const savedValues = createFormValues(
    definition,
    field => getFieldValue(claim, field),
    context.girthUnit,
  );
  const draft = useInputDraft('claim', claim.id, savedValues, {
    resolver: zodResolver(createFormSchema<object>(definition, context), {
      error: issue => describeIssue(issue, context, fields),
    }),
  });
  const submitSheet = draft.handleSubmit(validFields => {
    const futureField = fields.find(field => {
      const value = getFieldValue(validFields, field);
      return value !== null && field.codec.isInFuture?.(value, new Date());
    });
    if (futureField) {
      draft.setError(futureField.name, {
        message: context.t('errors.eventInFuture'),
      });
      return;
    }
    saveFields(
      Object.fromEntries(
        fields.map(field => [field.name, getFieldValue(validFields, field)]),
      ),
      { onSaved: draft.deleteDraft },
    );
    onClose();
  });

  return (
    <ScrollSheet
      title={claim.ownerName}
      hasUnsavedInput={draft.isDirty}
      onClose={() => {
        draft.deleteDraft();
        onClose();
      }}
      footer={
        <FooterButton
          label={context.t('common.save')}
          icon="checkmark"
          onPress={submitSheet}
          testID="claim-save"
        />
      }
    >
      {draft.isResumed && <UnsavedInputBanner />}
      {fields.map(field => {
        const { name } = field;
        const { type } = field.codec.control;
        const props = {
          name,
          label: formatFieldLabel(name, context),
          value: String(draft.values[name]),
          onChange: (text: string) => draft.changeValues({ [name]: text }),
          error: draft.errors[name]?.message,
        };
        return type === 'date' ? (
          <DateTimeField key={name} {...props} mode={type} />
        ) : (
          <TextField
            key={name}
            {...props}
            inputMode={type === 'numeric' ? type : undefined}
          />
        );
      })}
    </ScrollSheet>
  );
}

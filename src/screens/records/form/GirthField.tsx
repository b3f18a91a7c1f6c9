import { useWatch } from 'react-hook-form';
import {
  TextField,
  type TextFieldProps,
} from '../../../components/forms/TextField';
import { parseGirthCm } from '../../../domain/forms/formSchema';
import { formatDiameter } from '../../../domain/records/tree';
import type { RecordFormState } from '../../../hooks/forms/useRecordForm';

/** A girth input whose hint is the derived diameter. A tally starts each tree here. */
export function GirthField({
  form,
  ...fieldProps
}: TextFieldProps & { form: RecordFormState }) {
  const { control, formatContext, isNextTree } = form;
  const { t, girthUnit } = formatContext;
  const treeNumber = useWatch({ control, name: 'treeNumber' });

  function getHint(): string {
    const girthCm = parseGirthCm(fieldProps.value, girthUnit);
    if (girthCm.ok) {
      const diameter = formatDiameter(girthCm.value, formatContext);
      return t('form.diameterHint', { diameter });
    }
    // The tree number's own field is behind the keyboard.
    return isNextTree && treeNumber
      ? t('tally.currentNumber', { treeNumber })
      : t('form.girthHint');
  }

  return (
    <TextField
      {...fieldProps}
      hint={getHint()}
      autoFocus={isNextTree}
      inputMode="decimal"
    />
  );
}

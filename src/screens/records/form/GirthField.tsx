import {
  TextField,
  type TextFieldProps,
} from '../../../components/forms/TextField';
import type { FormatContext } from '../../../domain/formatContext';
import { parseGirthCm } from '../../../domain/forms/formSchema';
import { formatDiameter } from '../../../domain/records/tree';

/** A girth input whose hint is the derived diameter. */
export function GirthField({
  formatContext,
  ...fieldProps
}: TextFieldProps & { formatContext: FormatContext }) {
  const { t, girthUnit } = formatContext;
  const girthCm = parseGirthCm(fieldProps.value, girthUnit);
  const hint = girthCm.ok
    ? t('form.diameterHint', {
        diameter: formatDiameter(girthCm.value, formatContext),
      })
    : t('form.girthHint');
  return <TextField {...fieldProps} hint={hint} inputMode="decimal" />;
}

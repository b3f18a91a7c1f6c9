import { FieldFrame } from '../../components/forms/FieldFrame';
import { PickerField } from '../../components/forms/PickerField';
import { Chip, WrapRow } from '../../components/ui/Chip';
import { useFormatContext } from '../../context/PreferencesContext';
import { toggleOption } from '../../domain/collections';
import type { OptionValue } from '../../domain/records/definition';
import { getDefinition } from '../../domain/records/record';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { listCompartments } from '../../repositories/trees/treeRepository';
import type { ReportFormProps } from './PeriodFields';

export function CompartmentFilter({
  form,
  dateRange,
  onChange,
}: ReportFormProps) {
  const { t } = useFormatContext();
  const { compartment = '' } = form;
  const { data: names = [] } = useDatabaseQuery(
    'compartments',
    listCompartments,
    dateRange,
  );
  // The chosen compartment stays listed in a period in which it has no tree.
  const values = [...new Set(['', ...names, compartment])];
  return (
    <PickerField
      name="compartment"
      label={t('fields.compartment')}
      options={values.map(value => ({
        value,
        label: value || t('reports.allCompartments'),
      }))}
      value={compartment}
      onChange={value => onChange({ compartment: value || undefined })}
    />
  );
}

/** Renders nothing for a record type without a status. */
export function StatusFilter({ form, onChange }: ReportFormProps) {
  const { t } = useFormatContext();
  const options =
    form.type === 'pack'
      ? []
      : (getDefinition(form.type).status?.options ?? []);
  const { statuses = [] } = form;
  if (options.length === 0) {
    return null;
  }

  function toggleStatus(status: OptionValue) {
    onChange({ statuses: toggleOption(options, statuses, status) });
  }

  return (
    <FieldFrame name="status" label={t('fields.status')}>
      <WrapRow role="group" aria-label={t('fields.status')}>
        <Chip
          label={t('reports.allStatuses')}
          selectionRole="checkbox"
          isSelected={statuses.length === 0}
          onPress={() => onChange({ statuses: undefined })}
          testID="field-status-all"
        />
        {options.map(status => (
          <Chip
            key={status}
            label={t(`options.${status}`)}
            selectionRole="checkbox"
            isSelected={statuses.includes(status)}
            onPress={() => toggleStatus(status)}
            testID={`field-status-${status}`}
          />
        ))}
      </WrapRow>
    </FieldFrame>
  );
}

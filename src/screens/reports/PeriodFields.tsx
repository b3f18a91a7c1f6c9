import { ChipsField } from '../../components/forms/ChipsField';
import { DateRangeFields } from '../../components/forms/DateRangeFields';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { WrapRow } from '../../components/ui/Chip';
import { useFormatContext } from '../../context/PreferencesContext';
import { RECORD_TYPES } from '../../domain/records/record';
import { REPORT_PERIODS } from '../../domain/reports/reportForm';
import { formatDateRange } from '../../domain/time/formatDate';
import { RecordTypeChip } from '../../components/records/RecordTypeChip';
import { CompartmentFilter, StatusFilter } from './ReportFilters';
import type { ReportFormProps } from './reportFormProps';

/** The record type, the dates and the filters of a report over a period. */
export function PeriodFields({ form, onChange }: ReportFormProps) {
  const { t, language } = useFormatContext();
  const isCustom = form.period === 'custom';
  return (
    <>
      <FieldFrame name="recordType" label={t('reports.recordType')}>
        <WrapRow
          role="radiogroup"
          aria-label={t('reports.recordType')}
          testID="field-recordType"
        >
          {RECORD_TYPES.map(type => (
            <RecordTypeChip
              key={type}
              type={type}
              isSelected={type === form.type}
              onPress={() => onChange({ type })}
              testID={`field-recordType-${type}`}
            />
          ))}
        </WrapRow>
      </FieldFrame>
      <ChipsField
        name="period"
        label={t('reports.period')}
        hint={isCustom ? undefined : formatDateRange(form.dateRange, language)}
        options={REPORT_PERIODS.map(value => ({
          value,
          label: t(`dateRanges.${value}`),
        }))}
        value={form.period}
        onChange={period => onChange({ period })}
      />
      {isCustom && (
        <DateRangeFields
          value={form.dateRange}
          onChange={dateRange => onChange({ dateRange })}
        />
      )}
      {form.type === 'tree' && (
        <CompartmentFilter form={form} onChange={onChange} />
      )}
      <StatusFilter form={form} onChange={onChange} />
    </>
  );
}

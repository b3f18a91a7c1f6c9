import {
  ChipsField,
  createRecordTypeOption,
} from '../../components/forms/ChipsField';
import { DateRangeFields } from '../../components/records/DateRangeSheet';
import { useFormatContext } from '../../context/PreferencesContext';
import { RECORD_TYPES } from '../../domain/records/record';
import type { ReportForm } from '../../domain/reports/reportForm';
import type { DateRange } from '../../domain/time/dateRange';
import { formatDateRange } from '../../domain/time/formatDate';

export interface ReportFormProps {
  form: ReportForm;
  /** The dates of form.period. */
  dateRange: DateRange;
  onChange(changes: Partial<ReportForm>): void;
}

/** The years come last, so that `custom` is in view without scrolling. */
const PERIOD_NAMES = [
  'thisMonth',
  'lastMonth',
  'custom',
  'financialYear',
  'lastFinancialYear',
] as const;

/** The record type and the dates of a report over a period. */
export function PeriodFields({ form, dateRange, onChange }: ReportFormProps) {
  const { t, language } = useFormatContext();
  const periodName = typeof form.period === 'string' ? form.period : 'custom';
  const isCustom = periodName === 'custom';
  return (
    <>
      <ChipsField<ReportForm['type']>
        name="recordType"
        label={t('reports.recordType')}
        hint={form.type === 'pack' ? t('reports.packHint') : undefined}
        options={[
          {
            value: 'pack',
            label: t('reports.pack'),
            icon: 'documents-outline',
          },
          ...RECORD_TYPES.map(type => createRecordTypeOption(type, t)),
        ]}
        value={form.type}
        onChange={type => onChange({ type })}
      />
      <ChipsField
        name="period"
        label={t('reports.period')}
        hint={isCustom ? undefined : formatDateRange(dateRange, language)}
        options={PERIOD_NAMES.map(value => ({
          value,
          label: t(`dateRanges.${value}`),
        }))}
        value={periodName}
        onChange={name =>
          onChange({ period: name === 'custom' ? dateRange : name })
        }
        isSingleLine
      />
      {isCustom && (
        <DateRangeFields
          value={dateRange}
          onChange={period => onChange({ period })}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import {
  ChipLine,
  createRecordTypeOption,
} from '../../components/forms/ChipsField';
import { DateRangeSheet } from '../../components/records/DateRangeSheet';
import { SourceField } from '../../components/staff/SourceField';
import { useFormatContext } from '../../context/PreferencesContext';
import type { RecordType } from '../../domain/records/record';
import type { SummaryScope } from '../../domain/summary/summary';
import type { DateRange, Period } from '../../domain/time/dateRange';

/** The types that officers ask about most come first. */
const TYPES: readonly RecordType[] = [
  'livestockKill',
  'sighting',
  'rescue',
  'tourDiary',
  'tree',
];
const PRESETS = [
  'financialYear',
  'lastFinancialYear',
  'thisMonth',
  'lastMonth',
] as const;

export interface SummaryInputs extends Omit<SummaryScope, 'dateRange'> {
  period: Period;
}

interface SummaryFiltersProps {
  inputs: SummaryInputs;
  /** The dates of inputs.period. */
  dateRange: DateRange;
  onChange(changes: Partial<SummaryInputs>): void;
}

export function SummaryFilters({
  inputs,
  dateRange,
  onChange,
}: SummaryFiltersProps) {
  const { t } = useFormatContext();
  const [isEditingDates, setIsEditingDates] = useState(false);
  const periodName =
    typeof inputs.period === 'string' ? inputs.period : 'custom';
  return (
    <>
      <SourceField
        value={inputs.source}
        onChange={source => onChange({ source })}
      />
      <ChipLine
        label={t('reports.recordType')}
        chips={TYPES.map(type => ({
          ...createRecordTypeOption(type, t),
          key: type,
          isSelected: type === inputs.type,
          onPress: () => onChange({ type }),
          testID: `summary-type-${type}`,
        }))}
      />
      <ChipLine
        label={t('reports.period')}
        chips={[...PRESETS, 'custom' as const].map(period => ({
          key: period,
          label: t(`dateRanges.${period}`),
          isSelected: period === periodName,
          onPress: () =>
            period === 'custom'
              ? setIsEditingDates(true)
              : onChange({ period }),
          testID: `summary-period-${period}`,
        }))}
      />
      {isEditingDates && (
        <DateRangeSheet
          initialValue={dateRange}
          onSubmit={period => onChange({ period })}
          onClose={() => setIsEditingDates(false)}
        />
      )}
    </>
  );
}

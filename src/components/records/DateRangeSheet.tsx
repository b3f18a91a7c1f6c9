import { useState } from 'react';
import { useFormatContext } from '../../context/PreferencesContext';
import type { DateRange } from '../../domain/time/dateRange';
import { DateTimeField } from '../forms/DateFields';
import { FooterButton } from '../ui/Button';
import { ScrollSheet } from '../ui/Sheet';

interface DateRangeFieldsProps {
  value: DateRange;
  onChange(value: DateRange): void;
}

/** Two dates. Moving one past the other moves both, so the range is never reversed. */
export function DateRangeFields({ value, onChange }: DateRangeFieldsProps) {
  const { t } = useFormatContext();
  return (['startDate', 'endDate'] as const).map(name => (
    <DateTimeField
      key={name}
      mode="date"
      name={name}
      label={t(`dateRanges.${name}`)}
      value={value[name]}
      onChange={date => {
        const range = { ...value, [name]: date };
        const isReversed = range.startDate > range.endDate;
        onChange(isReversed ? { startDate: date, endDate: date } : range);
      }}
    />
  ));
}

interface DateRangeSheetProps {
  initialValue: DateRange;
  onSubmit(value: DateRange): void;
  onClose(): void;
}

/** What "Choose dates" of DateRangeChips opens. */
export function DateRangeSheet({
  initialValue,
  onSubmit,
  onClose,
}: DateRangeSheetProps) {
  const { t } = useFormatContext();
  const [value, setValue] = useState(initialValue);
  const footer = (
    <FooterButton
      label={t('records.showRecords')}
      onPress={() => {
        onClose();
        onSubmit(value);
      }}
      testID="filter-apply"
    />
  );
  return (
    <ScrollSheet
      title={t('dateRanges.custom')}
      onClose={onClose}
      footer={footer}
    >
      <DateRangeFields value={value} onChange={setValue} />
    </ScrollSheet>
  );
}

import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../domain/time/dateRange';
import { DateOrTimeField } from './DateFields';

interface DateRangeFieldsProps {
  value: DateRange;
  onChange(value: DateRange): void;
}

/** Two dates. Moving one past the other moves both, so the range is never reversed. */
export function DateRangeFields({
  value: { startDate, endDate },
  onChange,
}: DateRangeFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <DateOrTimeField
        mode="date"
        name="startDate"
        label={t('dateRanges.startDate')}
        value={startDate}
        onChange={date =>
          onChange({
            startDate: date,
            endDate: date > endDate ? date : endDate,
          })
        }
      />
      <DateOrTimeField
        mode="date"
        name="endDate"
        label={t('dateRanges.endDate')}
        value={endDate}
        onChange={date =>
          onChange({
            startDate: date < startDate ? date : startDate,
            endDate: date,
          })
        }
      />
    </>
  );
}

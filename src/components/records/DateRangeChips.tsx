import { useFormatContext } from '../../context/PreferencesContext';
import {
  resolvePeriod,
  type DateRange,
  type Period,
} from '../../domain/time/dateRange';
import { formatDateRange } from '../../domain/time/formatDate';
import { useToday } from '../../hooks/ui/useToday';
import { Chip } from '../ui/Chip';

const PRESETS = [
  'all',
  'today',
  'last7Days',
  'thisMonth',
  'lastMonth',
] as const;

interface DateRangeChipsProps {
  /** Undefined means all dates. */
  value: Period | undefined;
  onChange(value: Period | undefined): void;
  /** Called by "Choose dates", with the range to start from. */
  onEdit(value: DateRange): void;
}

/** The chips of a period filter, for a ScrollRow or a WrapRow. */
export function DateRangeChips({
  value,
  onChange,
  onEdit,
}: DateRangeChipsProps) {
  const { t, language } = useFormatContext();
  const today = useToday();
  const isCustom = typeof value === 'object';
  return (
    <>
      {PRESETS.map(preset => (
        <Chip
          key={preset}
          label={t(`dateRanges.${preset}`)}
          isSelected={preset === (value ?? 'all')}
          onPress={() => onChange(preset === 'all' ? undefined : preset)}
          testID={`filter-${preset}`}
        />
      ))}
      <Chip
        label={
          isCustom ? formatDateRange(value, language) : t('dateRanges.custom')
        }
        icon="calendar-outline"
        isSelected={isCustom}
        onPress={() => onEdit(resolvePeriod(value ?? 'thisMonth', today))}
        testID="filter-custom"
      />
    </>
  );
}

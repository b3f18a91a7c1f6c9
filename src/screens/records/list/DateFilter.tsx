import { useState } from 'react';
import { DateRangeFields } from '../../../components/forms/DateRangeFields';
import { FooterButton } from '../../../components/ui/Button';
import { Chip, ScrollRow } from '../../../components/ui/Chip';
import { ScrollBody } from '../../../components/ui/Screen';
import { Sheet } from '../../../components/ui/Sheet';
import { useFormatContext } from '../../../context/PreferencesContext';
import {
  getPresetDateRange,
  type DateRange,
} from '../../../domain/time/dateRange';
import { formatDateRange } from '../../../domain/time/formatDate';
import type { ColorName } from '../../../theme/palettes';

const PRESETS = [
  'all',
  'today',
  'last7Days',
  'thisMonth',
  'lastMonth',
] as const;
type Choice = (typeof PRESETS)[number] | 'custom';

interface DateFilterProps {
  color: ColorName;
  value: DateRange | undefined;
  onChange(value: DateRange | undefined): void;
}

export function DateFilter({ color, value, onChange }: DateFilterProps) {
  const { t, language } = useFormatContext();
  const [lastChoice, setLastChoice] = useState<Choice>('all');
  const [editedRange, setEditedRange] = useState<DateRange | null>(null);
  const choice = value ? lastChoice : 'all';

  function selectRange(newChoice: Choice, dateRange: DateRange | undefined) {
    setLastChoice(newChoice);
    setEditedRange(null);
    onChange(dateRange);
  }

  return (
    <>
      <ScrollRow>
        {PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`dateRanges.${preset}`)}
            color={color}
            isSelected={choice === preset}
            onPress={() =>
              selectRange(
                preset,
                preset === 'all'
                  ? undefined
                  : getPresetDateRange(preset, new Date()),
              )
            }
            testID={`filter-${preset}`}
          />
        ))}
        <Chip
          label={
            value && choice === 'custom'
              ? formatDateRange(value, language)
              : t('dateRanges.custom')
          }
          icon="calendar-outline"
          color={color}
          isSelected={choice === 'custom'}
          onPress={() =>
            setEditedRange(value ?? getPresetDateRange('thisMonth', new Date()))
          }
          testID="filter-custom"
        />
      </ScrollRow>
      {editedRange && (
        <Sheet
          title={t('dateRanges.custom')}
          onClose={() => setEditedRange(null)}
          footer={
            <FooterButton
              label={t('records.showRecords')}
              onPress={() => selectRange('custom', editedRange)}
              testID="filter-apply"
            />
          }
        >
          <ScrollBody>
            <DateRangeFields value={editedRange} onChange={setEditedRange} />
          </ScrollBody>
        </Sheet>
      )}
    </>
  );
}

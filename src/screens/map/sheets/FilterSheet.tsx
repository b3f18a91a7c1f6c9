import { useState } from 'react';
import { createRecordTypeOption } from '../../../components/forms/ChipsField';
import { DateRangeChips } from '../../../components/records/DateRangeChips';
import { DateRangeSheet } from '../../../components/records/DateRangeSheet';
import { AppText } from '../../../components/ui/AppText';
import { Chip, WrapRow } from '../../../components/ui/Chip';
import { DoneSheet } from '../../../components/ui/Sheet';
import { useFormatContext } from '../../../context/PreferencesContext';
import { toggleOption } from '../../../domain/collections';
import type { MapFilter } from '../../../domain/map/clusters';
import { RECORD_TYPES, type RecordType } from '../../../domain/records/record';
import type { DateRange, Period } from '../../../domain/time/dateRange';

export interface MapFilterInputs extends Pick<MapFilter, 'recordTypes'> {
  period?: Period;
}

interface FilterSheetProps {
  inputs: MapFilterInputs;
  onChange(inputs: MapFilterInputs): void;
  onClose(): void;
}

export function FilterSheet({ inputs, onChange, onClose }: FilterSheetProps) {
  const { t } = useFormatContext();
  const { recordTypes, period } = inputs;
  const [editedRange, setEditedRange] = useState<DateRange | null>(null);
  // While all types are shown no type is selected, so one tap narrows the map to one type.
  const selectedTypes =
    recordTypes.length < RECORD_TYPES.length ? recordTypes : [];

  function toggleType(toggledType: RecordType) {
    onChange({
      period,
      recordTypes:
        toggleOption(RECORD_TYPES, selectedTypes, toggledType) ?? RECORD_TYPES,
    });
  }

  const selectDates = (newPeriod: Period | undefined) =>
    onChange({ recordTypes, period: newPeriod });
  if (editedRange) {
    return (
      <DateRangeSheet
        initialValue={editedRange}
        onSubmit={selectDates}
        onClose={onClose}
      />
    );
  }
  return (
    <DoneSheet
      title={t('map.filter')}
      onClose={onClose}
      doneTestID="map-filter-done"
    >
      <WrapRow>
        <Chip
          label={t('map.allRecords')}
          selectionRole="checkbox"
          isSelected={selectedTypes.length === 0}
          onPress={() => onChange({ period, recordTypes: RECORD_TYPES })}
          icon="apps-outline"
          testID="map-filter-all"
        />
        {RECORD_TYPES.map(type => (
          <Chip
            key={type}
            {...createRecordTypeOption(type, t)}
            selectionRole="checkbox"
            isSelected={selectedTypes.includes(type)}
            onPress={() => toggleType(type)}
            testID={`map-filter-${type}`}
          />
        ))}
      </WrapRow>
      <AppText variant="label">{t('map.period')}</AppText>
      <WrapRow>
        <DateRangeChips
          value={period}
          onChange={selectDates}
          onEdit={setEditedRange}
        />
      </WrapRow>
    </DoneSheet>
  );
}

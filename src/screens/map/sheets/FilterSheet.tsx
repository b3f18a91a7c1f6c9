import { useTranslation } from 'react-i18next';
import { FooterButton } from '../../../components/ui/Button';
import { Chip, WrapRow } from '../../../components/ui/Chip';
import { ScrollBody } from '../../../components/ui/Screen';
import { Sheet } from '../../../components/ui/Sheet';
import { RECORD_TYPES, type RecordType } from '../../../domain/records/record';
import { RecordTypeChip } from '../../../components/records/RecordTypeChip';
import { toggleOption } from '../../../domain/toggleOption';

interface FilterSheetProps {
  recordTypes: readonly RecordType[];
  onChange(recordTypes: readonly RecordType[]): void;
  onClose(): void;
}

export function FilterSheet({
  recordTypes,
  onChange,
  onClose,
}: FilterSheetProps) {
  const { t } = useTranslation();
  // While all types are shown no type is selected, so one tap narrows the map to one type.
  const selectedTypes =
    recordTypes.length < RECORD_TYPES.length ? recordTypes : [];

  function toggleType(toggledType: RecordType) {
    onChange(
      toggleOption(RECORD_TYPES, selectedTypes, toggledType) ?? RECORD_TYPES,
    );
  }

  return (
    <Sheet
      title={t('map.filter')}
      onClose={onClose}
      footer={
        <FooterButton
          label={t('common.done')}
          onPress={onClose}
          testID="map-filter-done"
        />
      }
    >
      <ScrollBody>
        <WrapRow>
          <Chip
            label={t('map.allRecords')}
            selectionRole="checkbox"
            isSelected={selectedTypes.length === 0}
            onPress={() => onChange(RECORD_TYPES)}
            icon="apps-outline"
            testID="map-filter-all"
          />
          {RECORD_TYPES.map(type => (
            <RecordTypeChip
              key={type}
              type={type}
              selectionRole="checkbox"
              isSelected={selectedTypes.includes(type)}
              onPress={() => toggleType(type)}
              testID={`map-filter-${type}`}
            />
          ))}
        </WrapRow>
      </ScrollBody>
    </Sheet>
  );
}

import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordType } from '../../domain/records/record';
import { RECORD_ICONS } from '../../theme/recordIcons';
import { Chip } from '../ui/Chip';

interface RecordTypeChipProps extends Omit<
  ComponentProps<typeof Chip>,
  'label' | 'icon' | 'color'
> {
  type: RecordType;
}

export function RecordTypeChip({ type, ...chipProps }: RecordTypeChipProps) {
  const { t } = useTranslation();
  return (
    <Chip
      {...chipProps}
      label={t(`recordTypes.${type}`)}
      icon={RECORD_ICONS[type]}
      color={type}
    />
  );
}

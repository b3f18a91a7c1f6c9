import { useEffect } from 'react';
import { useFormatContext } from '../../context/PreferencesContext';
import type { RecordSelection } from '../../domain/reports/recordSelection';
import { useStaffMembers } from '../../hooks/staff/useStaffMembers';
import { SegmentedField } from '../forms/SegmentedField';

type RecordSource = NonNullable<RecordSelection['source']>;

interface SourceFieldProps {
  value: RecordSource | undefined;
  onChange(source: RecordSource): void;
}

/** Chooses between the user's records and "My staff". Without any staff it shows nothing, and chooses the former. */
export function SourceField({ value = 'own', onChange }: SourceFieldProps) {
  const { t } = useFormatContext();
  const memberCount = useStaffMembers().data?.length;
  useEffect(() => {
    if (memberCount === 0 && value === 'staff') {
      onChange('own');
    }
  }, [memberCount, value, onChange]);
  return memberCount ? (
    <SegmentedField
      name="source"
      label={t('staff.source')}
      options={[
        { value: 'own', label: t('staff.ownSource') },
        { value: 'staff', label: t('staff.title') },
      ]}
      value={value}
      onChange={onChange}
    />
  ) : null;
}

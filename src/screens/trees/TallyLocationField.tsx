import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { LocationLine } from '../../components/location/LocationLine';
import { useFormatContext } from '../../context/PreferencesContext';
import { isGpsUnavailable } from '../../domain/location/gpsFix';
import type { LocationInput } from '../../domain/location/location';
import { useGpsSelector } from '../../hooks/location/useGps';
import { RecordField, useFieldProps } from '../records/form/RecordField';
import type { RecordFieldProps } from '../records/form/TypedField';

/** The location of a tally's next tree. It stays one line while GPS is expected to fill it. */
export function TallyLocationField({
  takesGps,
  ...props
}: RecordFieldProps & { takesGps: boolean }) {
  const { t } = useFormatContext();
  const [isOpened, setIsOpened] = useState(false);
  const { label, value, error } = useFieldProps(props);
  const { location, typedText } = value as LocationInput;
  const girthText = useWatch({ control: props.form.control, name: 'girthCm' });
  const isGpsWorking = useGpsSelector(
    ({ status, fix }) => !isGpsUnavailable(status) && !fix?.isMocked,
  );
  if (
    location ||
    typedText ||
    error ||
    isOpened ||
    !takesGps ||
    !isGpsWorking
  ) {
    return <RecordField {...props} canFillAutomatically={false} />;
  }
  return (
    <LocationLine
      name="location"
      label={label}
      location={null}
      isWaitingForFix={Boolean(girthText)}
      placeholder={t(girthText ? 'tally.waitForFix' : 'tally.positionFollows')}
      isExpanded={false}
      onPress={() => setIsOpened(true)}
    />
  );
}

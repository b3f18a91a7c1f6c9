import { useFormatContext } from '../../context/PreferencesContext';
import type { LocationChoice } from '../../hooks/sharing/useLocationChoice';
import { SwitchField } from '../forms/SwitchField';

/** The one switch that governs coordinates, links, stamped photos and routes in any output. */
export function LocationSwitch({
  choice,
  hint,
}: {
  choice: LocationChoice;
  hint?: string;
}) {
  const { t } = useFormatContext();
  return (
    <SwitchField
      name="includesCoordinates"
      label={t('sharing.includeLocation')}
      hint={
        hint ??
        t(
          choice.includesLocation
            ? 'sharing.locationOnHint'
            : 'sharing.locationOffHint',
        )
      }
      value={choice.includesLocation}
      onChange={choice.setIncludesLocation}
    />
  );
}

import { useQuery } from '@tanstack/react-query';
import { useFormatContext } from '../../context/PreferencesContext';
import { useAdapters } from '../../context/ServicesContext';
import { useNotices } from '../../hooks/ui/useNotices';
import { useAction } from '../../hooks/useAction';
import {
  loadDeviceState,
  ROUTE_CONSENT_ENTRY,
  writeDeviceState,
} from '../../repositories/settings/deviceStateRepository';
import { SwitchField } from '../forms/SwitchField';
import { Card } from '../ui/Card';

/** Changes the choice made at the first patrol, and so appears only after it. */
export function RouteSetting() {
  const { t } = useFormatContext();
  const { preferences } = useAdapters();
  const { showError } = useNotices();
  const { data: recordsRoute = null } = useQuery({
    queryKey: ['routeConsent'],
    queryFn: () => loadDeviceState(preferences, ROUTE_CONSENT_ENTRY),
  });
  const { mutate } = useAction((_services, value: boolean) =>
    writeDeviceState(preferences, ROUTE_CONSENT_ENTRY, value),
  );
  return recordsRoute === null ? null : (
    <Card>
      <SwitchField
        name="recordsRoute"
        label={t('patrol.setting')}
        hint={t('patrol.settingHint')}
        value={recordsRoute}
        onChange={value => mutate(value, { onError: showError })}
      />
    </Card>
  );
}

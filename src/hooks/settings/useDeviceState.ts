import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../../context/ServicesContext';
import {
  loadDeviceState,
  writeDeviceState,
  type DeviceStateEntry,
} from '../../repositories/settings/deviceStateRepository';
import { useNotices } from '../ui/useNotices';

/** Returns the stored value of entry, which is undefined while it loads. All callers share it. */
export function useDeviceState<Value>(entry: DeviceStateEntry<Value>) {
  const { preferences } = useAdapters();
  const { showError } = useNotices();
  const queryClient = useQueryClient();
  const queryKey = ['deviceState', entry.key];
  const { data: value } = useQuery({
    queryKey,
    queryFn: () =>
      loadDeviceState(preferences, entry).catch(() => entry.parseValue(null)),
    staleTime: 'static',
  });
  function setValue(newValue: Value) {
    queryClient.setQueryData(queryKey, newValue);
    // With full storage the value still applies until its screen is closed.
    writeDeviceState(preferences, entry, newValue).catch(showError);
  }
  return [value, setValue] as const;
}

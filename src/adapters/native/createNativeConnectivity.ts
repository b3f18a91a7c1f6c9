import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import type { ConnectionState, Connectivity } from '../platform';

function convertState({
  isConnected,
  isInternetReachable,
  type,
  details,
}: NetInfoState): ConnectionState {
  return {
    // null means unknown. The request itself then finds out.
    isOffline: isConnected === false,
    // Android validates a network itself. On iOS the value is always false without the polling.
    isUnreachable: Platform.OS === 'android' && isInternetReachable === false,
    isMetered: type === 'cellular' || details?.isConnectionExpensive === true,
  };
}

export function createNativeConnectivity(): Connectivity {
  // By default the library polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getState: async () => convertState(await NetInfo.refresh()),
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(convertState(state))),
  };
}

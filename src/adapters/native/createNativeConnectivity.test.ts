import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { createNativeConnectivity } from './createNativeConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('turns off the reachability requests', () => {
  createNativeConnectivity();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

it.each([
  [{ type: 'none', isConnected: false, details: null }, true, false],
  [{ type: 'unknown', isConnected: null, details: null }, false, false],
  [
    {
      type: 'wifi',
      isConnected: true,
      isInternetReachable: false,
      details: {},
    },
    false,
    false,
  ],
  [
    {
      type: 'wifi',
      isConnected: true,
      details: { isConnectionExpensive: true },
    },
    false,
    true,
  ],
  [{ type: 'cellular', isConnected: true, details: {} }, false, true],
])('converts %j', async (state, isOffline, isMetered) => {
  const expectedState = { isOffline, isMetered, isUnreachable: false };
  const connectivity = createNativeConnectivity();
  NetInfo.refresh.mockResolvedValue(state);
  expect(await connectivity.getState()).toEqual(expectedState);

  const listener = jest.fn();
  connectivity.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0](state);
  expect(listener).toHaveBeenCalledWith(expectedState);
});

it.each([
  ['android', false, true],
  ['android', true, false],
  ['ios', false, false],
])(
  'on %s converts isInternetReachable %p to isUnreachable %p, and stays online',
  async (platform, isInternetReachable, isUnreachable) => {
    Platform.OS = platform;
    NetInfo.refresh.mockResolvedValue({
      isConnected: true,
      isInternetReachable,
    });
    expect(await createNativeConnectivity().getState()).toMatchObject({
      isOffline: false,
      isUnreachable,
    });
  },
);

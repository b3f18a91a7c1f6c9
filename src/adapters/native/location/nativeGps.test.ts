import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { createNativeLocationAdapters } from '.';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } =
  PermissionsAndroid.PERMISSIONS;
const WATCH_ID = 1000;
const DENIED_ERROR = { code: 1, message: 'denied' };
const UNAVAILABLE_ERROR = { code: 2, message: 'unavailable' };
const RESTRICTED_ERROR = { code: 2, message: 'application is not authorized' };
const TIMEOUT_ERROR = { code: 3, message: 'timed out' };

function createGps(platformName) {
  jest.replaceProperty(Platform, 'OS', platformName);
  return createNativeLocationAdapters().gps;
}

function startWatch(platformName, isPrecise = true) {
  const callbacks = { onReading: jest.fn(), onInterrupted: jest.fn() };
  Geolocation.watchPosition.mockReturnValue(WATCH_ID);
  const stopWatch = createGps(platformName).watchPosition({
    isPrecise,
    ...callbacks,
  });
  const [onPosition, emitError, options] =
    Geolocation.watchPosition.mock.lastCall;
  const emitPosition = (accuracy, timestamp) =>
    onPosition({
      coords: { latitude: 21.1, longitude: 70.8, accuracy },
      timestamp,
      mocked: true,
    });
  return { ...callbacks, stopWatch, emitPosition, emitError, options };
}

function failProbe(error) {
  Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
    onError(error),
  );
}

describe('Android', () => {
  it.each([true, false])(
    'overrides the library defaults when isPrecise is %s',
    isPrecise => {
      const { options, stopWatch } = startWatch('android', isPrecise);
      stopWatch();
      expect(options).toEqual({
        enableHighAccuracy: isPrecise,
        distanceFilter: 0,
        maximumAge: 0,
      });
      expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
        skipPermissionRequests: true,
        enableBackgroundLocationUpdates: false,
      });
      expect(Geolocation.clearWatch).toHaveBeenLastCalledWith(WATCH_ID);
    },
  );

  it('passes on the mock flag, and a time that differs from the clock', () => {
    const { emitPosition, onReading } = startWatch('android');
    emitPosition(5, 1000);
    expect(onReading).toHaveBeenCalledWith({
      lat: 21.1,
      lng: 70.8,
      accuracyM: 5,
      timestampMs: 1000,
      isMocked: true,
    });
  });

  it.each([
    [[ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION], 'granted'],
    [[ACCESS_COARSE_LOCATION], 'approximate'],
    [[], 'denied'],
  ])('reads the grants %j as %s', async (grants, expectedPermission) => {
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async permission => grants.includes(permission));
    expect(await createGps('android').checkPermission()).toBe(
      expectedPermission,
    );
  });

  it.each([
    ['denied', false],
    ['never_ask_again', true],
  ])('reads the prompt result %s', async (result, isBlocked) => {
    const requestMultiple = jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({ [ACCESS_FINE_LOCATION]: result });
    expect(await createGps('android').requestPermission()).toEqual({
      isBlocked,
    });
    expect(requestMultiple.mock.lastCall[0]).toContain(ACCESS_COARSE_LOCATION);
  });

  it.each([
    [UNAVAILABLE_ERROR, false],
    [TIMEOUT_ERROR, true],
  ])('reads the location switch from %j', async (error, expected) => {
    failProbe(error);
    expect(await createGps('android').isLocationEnabled()).toBe(expected);
  });
});

describe('iOS', () => {
  it('drops a cached position and an invalid one', () => {
    const { emitPosition, onReading } = startWatch('ios');
    emitPosition(4, Date.now() - 300000);
    emitPosition(-1, Date.now());
    emitPosition(15, Date.now());
    expect(onReading.mock.calls).toMatchObject([[{ accuracyM: 15 }]]);
  });

  it.each([
    [DENIED_ERROR, 'blocked'],
    [RESTRICTED_ERROR, 'blocked'],
    [UNAVAILABLE_ERROR, 'granted'],
    [TIMEOUT_ERROR, 'granted'],
  ])('reads %j as %s', async (error, expectedPermission) => {
    failProbe(error);
    expect(await createGps('ios').checkPermission()).toBe(expectedPermission);
  });

  it('reads the location switch without a request, which would end the watch', async () => {
    Geolocation.getCurrentPosition.mockClear();
    await createGps('ios').isLocationEnabled();
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });
});

it.each([
  ['android', UNAVAILABLE_ERROR, 1],
  ['android', DENIED_ERROR, 1],
  ['android', TIMEOUT_ERROR, 0],
  ['ios', DENIED_ERROR, 1],
  ['ios', UNAVAILABLE_ERROR, 0],
])('on %s, %j interrupts a watch %d times', (platformName, error, count) => {
  const { emitError, onInterrupted } = startWatch(platformName);
  emitError(error);
  expect(onInterrupted).toHaveBeenCalledTimes(count);
});

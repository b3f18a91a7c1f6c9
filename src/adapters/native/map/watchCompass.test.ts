import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const startSensor = jest.fn();
const stopSensor = jest.fn();
// The library's own JavaScript runs on this module, which it must find when it loads.
NativeModules.CompassHeading = {
  start: startSensor,
  stop: stopSensor,
  addListener() {},
  removeListeners() {},
};
const { watchCompass } = require('./watchCompass');

async function emitHeading(heading) {
  await new Promise(resolve => setImmediate(resolve));
  DeviceEventEmitter.emit('HeadingUpdated', { heading, accuracy: 1 });
}

function simulatePhone(platformName, hasCompass) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platformName);
  NativeModules.CompassHeading.hasCompass = hasCompass;
}

it.each([
  ['android', async () => true],
  ['ios', undefined],
])(
  'reports headings on %s until it is stopped',
  async (platformName, hasCompass) => {
    simulatePhone(platformName, hasCompass);
    const onHeading = jest.fn();
    const stopWatch = watchCompass(onHeading);
    await emitHeading(132);
    stopWatch();
    await emitHeading(140);
    expect(onHeading.mock.calls).toEqual([[132]]);
    expect(stopSensor).toHaveBeenCalledTimes(1);
  },
);

it('does not start on an Android phone without a magnetometer', async () => {
  simulatePhone('android', async () => false);
  const onHeading = jest.fn();
  watchCompass(onHeading);
  await emitHeading(0);
  expect(startSensor).not.toHaveBeenCalled();
  expect(onHeading).not.toHaveBeenCalled();
});

it('leaves the sensor off when it is stopped during the check', async () => {
  simulatePhone('android', async () => true);
  watchCompass(jest.fn())();
  await emitHeading(0);
  expect(startSensor).not.toHaveBeenCalled();
});

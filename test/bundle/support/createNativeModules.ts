import { randomBytes } from 'node:crypto';

export const WINDOW = {
  x: 0,
  y: 0,
  width: 360,
  height: 720,
  scale: 2,
  fontScale: 1,
};

/** A native module whose every method does nothing. */
export const NO_OP_MODULE = new Proxy({}, { get: () => () => undefined });

/** Returns a native module with constants, on which events can be subscribed but never arrive. */
export function createNativeModule(constants = {}, methods = {}) {
  return {
    ...constants,
    getConstants: () => constants,
    addListener() {},
    removeListeners() {},
    ...methods,
  };
}

/** The native modules that React Native and the random number polyfill need before any rendering. */
export function createNativeModules(errors) {
  return {
    PlatformConstants: createNativeModule({
      Version: 30,
      osVersion: '17.0',
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    DeviceInfo: createNativeModule({
      Dimensions: { window: WINDOW, screen: WINDOW },
    }),
    SourceCode: createNativeModule({ scriptURL: 'file:///main.jsbundle' }),
    NativeMicrotasksCxx: {
      queueMicrotask: callback => queueMicrotask(callback),
    },
    // The runtime scheduler runs these after its other tasks, without waiting for a frame.
    NativeIdleCallbacksCxx: {
      requestIdleCallback: callback => setImmediate(callback),
    },
    NativeReactNativeFeatureFlagsCxx: NO_OP_MODULE,
    ExceptionsManager: {
      reportException: ({ message }) => errors.push(message),
    },
    RNGetRandomValues: {
      getRandomBase64: sizeBytes => randomBytes(sizeBytes).toString('base64'),
    },
  };
}

import { version as nitroVersion } from 'react-native-nitro-modules/package.json';
import { name as appName } from '../../../app.json';
import { createFakeFabric } from './createFakeFabric';
import {
  createNativeModule,
  NO_OP_MODULE,
  WINDOW,
} from './createNativeModules';
import { loadBundle } from './loadBundle';

/** The only native modules that start-up may need: asking for any other one throws. */
function createStartUpModules({
  adapters: { files, preferences },
  rootDirectory,
}) {
  return {
    AccessibilityInfo: { isReduceMotionEnabled: callback => callback(false) },
    AccessibilityManager: {
      getCurrentReduceMotionState: callback => callback(false),
    },
    Appearance: createNativeModule(
      {},
      { getColorScheme: () => 'light', setColorScheme() {} },
    ),
    AppState: createNativeModule(
      { initialAppState: 'active' },
      { getCurrentAppState() {} },
    ),
    KeyboardObserver: createNativeModule(),
    LinkingManager: createNativeModule({}, { getInitialURL: async () => null }),
    IntentAndroid: createNativeModule({}, { getInitialURL: async () => null }),
    StatusBarManager: createNativeModule(
      {},
      {
        setStyle() {},
        setHidden() {},
        setColor() {},
        setTranslucent() {},
        setNetworkActivityIndicatorVisible() {},
      },
    ),
    ImageLoader: {},
    NativeDOMCxx: {
      linkRootNode: () => ({}),
      measure() {},
      measureLayout() {},
      setNativeProps() {},
    },
    RNCClipboard: createNativeModule(),
    NativeAnimatedModule: NO_OP_MODULE,
    NativeAnimatedTurboModule: NO_OP_MODULE,
    RNGestureHandlerModule: { getModuleId: () => 0 },
    RNCSafeAreaContext: createNativeModule({
      initialWindowMetrics: {
        frame: WINDOW,
        insets: { top: 24, bottom: 48, left: 0, right: 0 },
      },
    }),
    RNCNetInfo: createNativeModule(
      {},
      {
        configure() {},
        getCurrentState: async () => ({ type: 'none', isConnected: false }),
      },
    ),
    RNCAsyncStorage: {
      multiGet: async ([key], callback) =>
        callback(null, [[key, await preferences.getItem(key)]]),
    },
    RNFSManager: createNativeModule(
      {
        RNFSDocumentDirectoryPath: rootDirectory,
        RNFSCachesDirectoryPath: files.cacheDirectory,
      },
      {
        mkdir: files.createDirectory,
        unlink: files.removePath,
        exists: async path => (await files.getFileSize(path)) !== null,
        stat: async path => ({ size: await files.getFileSize(path) }),
      },
    ),
    ReactNativeBlobUtil: createNativeModule({}, { ls: files.listDirectory }),
  };
}

function createNitroProxy(connection) {
  const hybridObjects = {
    NitroSQLiteOnLoad: { init() {} },
    NitroSQLite: {
      open() {},
      close() {},
      executeAsync: async (_databaseName, statement, parameters) => ({
        results: await connection.execute(statement, parameters),
      }),
    },
  };
  return {
    version: nitroVersion,
    createHybridObject: name => hybridObjects[name],
  };
}

/** Starts the release bundle, with its own adapters and renderer, on the data of services. */
export function launchApp(platform, services) {
  const { uiManager, ...views } = createFakeFabric();
  const bundle = loadBundle(platform, {
    globals: {
      nativeFabricUIManager: uiManager,
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({}),
      RN$LegacyInterop_UIManager_getConstants: () => ({}),
      __nativeComponentRegistry__hasComponent: () => true,
      NitroModulesProxy: createNitroProxy(services.connection),
    },
    nativeModules: createStartUpModules(services),
  });
  bundle.context.RN$AppRegistry.runApplication(appName, {
    rootTag: 1,
    initialProps: {},
    fabric: true,
  });
  return { ...bundle, ...views };
}

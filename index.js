// uuid reads the global crypto object, so its polyfill is imported first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/adapters/native/createNativeAdapters';
import { installErrorHandlers } from './src/adapters/native/installErrorHandlers';
import { createAppRuntime } from './src/services/appRuntime';

const runtime = createAppRuntime(createNativeAdapters());
installErrorHandlers(runtime.errorLog.logError);
runtime.preloadServices();

function PhoneApp() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);

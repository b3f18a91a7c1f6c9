// uuid reads the global crypto object, so its polyfill is imported first.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/adapters/native/createNativeAdapters';

const adapters = createNativeAdapters();

function PhoneApp() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);

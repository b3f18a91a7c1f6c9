// The entry point of the bundle that openOperations loads.
import 'react-native-get-random-values';
import 'react-native';
import * as operations from './operations';

global.runOperation = async requestJson => {
  const [name, ...parameters] = JSON.parse(requestJson);
  return JSON.stringify({ value: await operations[name](...parameters) });
};

import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

/** Every release of react-native-modal that runs on this React Native uses InteractionManager. */
function isModalDeprecation({ message, stack }) {
  return (
    message.includes('InteractionManager has been deprecated') &&
    stack.includes('react-native-modal')
  );
}

// A warning or error fails the test. It is thrown afterwards, where the app cannot catch it.
// A test that expects one replaces the method with jest.spyOn.
const consoleErrors = [];
for (const methodName of ['warn', 'error']) {
  console[methodName] = (...values) => {
    const error = new Error(`console.${methodName}: ${format(...values)}`);
    if (!isModalDeprecation(error)) {
      consoleErrors.push(error);
    }
  };
}

export function throwConsoleError() {
  const [firstError] = consoleErrors.splice(0);
  if (firstError) {
    throw firstError;
  }
}

afterEach(throwConsoleError);
afterAll(throwConsoleError);

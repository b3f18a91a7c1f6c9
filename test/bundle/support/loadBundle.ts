import { readFileSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { runInContext } from 'node:vm';
import { OUTPUT_DIRECTORY, readJson } from '../../../scripts/native/commands';
import { createHermesContext } from './createHermesContext';
import { createNativeModules } from './createNativeModules';

const ERROR_LOG_LEVEL = 3;
const timers = [];

afterEach(() => timers.splice(0).forEach(clearTimeout));

function createTimerFunction(startTimer) {
  return (...parameters) => timers.push(startTimer(...parameters));
}

function clearTimer(timerId) {
  clearTimeout(timers[timerId - 1]);
}

/** The globals that React Native's C++ runtime installs. The bundle adds its own polyfills. */
function createRuntimeGlobals(errors) {
  return {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook: (message, level) =>
      level >= ERROR_LOG_LEVEL && errors.push(message),
    setTimeout: createTimerFunction(setTimeout),
    setInterval: createTimerFunction(setInterval),
    requestAnimationFrame: createTimerFunction(callback =>
      setTimeout(() => callback(performance.now()), 16),
    ),
    clearTimeout: clearTimer,
    clearInterval: clearTimer,
    cancelAnimationFrame: clearTimer,
  };
}

/** Evaluates a Metro bundle. `errors` collects what it logs as an error or fails to catch. */
export function loadBundle(bundleName, { globals, nativeModules }) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${bundleName}.bundle`;
  const errors = [];
  const context = Object.assign(
    createHermesContext(),
    createRuntimeGlobals(errors),
    globals,
    {
      nativeModuleProxy: { ...createNativeModules(errors), ...nativeModules },
    },
  );

  // Metro defines each module with `__d`, in the order of the source map's last sources.
  const evaluationFlags = [];
  let defineModule;
  Object.defineProperty(context, '__d', {
    set: value => (defineModule = value),
    get:
      () =>
      (evaluateModule, ...definition) => {
        const index = evaluationFlags.push(false) - 1;
        defineModule(
          (...parameters) => {
            evaluationFlags[index] = true;
            evaluateModule(...parameters);
          },
          ...definition,
        );
      },
  });
  runInContext(readFileSync(bundlePath, 'utf8'), context, bundlePath);
  expect(errors).toEqual([]);

  return {
    context,
    errors,
    listEvaluatedPaths: () =>
      readJson(`${bundlePath}.map`)
        .sources.slice(-evaluationFlags.length)
        .filter((_path, index) => evaluationFlags[index])
        .map(path => relative('.', path).replaceAll(sep, '/')),
  };
}

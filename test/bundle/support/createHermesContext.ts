import { createContext, runInContext } from 'node:vm';

// Both lists follow lib/VM/JSLib of Hermes 250829098.0.17, the engine of React Native 0.86.
const HERMES_GLOBAL_NAMES = `
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError Float32Array Float64Array Function Infinity Int16Array Int32Array Int8Array Intl JSON Map
  Math NaN Number Object Promise Proxy RangeError ReferenceError Reflect RegExp Set String Symbol
  SyntaxError TypeError URIError Uint16Array Uint32Array Uint8Array Uint8ClampedArray WeakMap WeakRef
  WeakSet decodeURI decodeURIComponent encodeURI encodeURIComponent escape eval globalThis isFinite
  isNaN parseFloat parseInt undefined unescape`.split(/\s+/);

const MISSING_MEMBERS = {
  Array: 'fromAsync',
  'Array.prototype': 'toSorted',
  'ArrayBuffer.prototype':
    'maxByteLength resizable resize transfer transferToFixedLength',
  Intl: 'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf',
  JSON: 'isRawJSON rawJSON',
  RegExp: 'escape',
  'RegExp.prototype': 'compile unicodeSets',
  Uint8Array: 'fromBase64 fromHex',
  'Uint8Array.prototype': 'setFromBase64 setFromHex toBase64 toHex',
  'Object.getPrototypeOf(Uint8Array).prototype': 'toReversed toSorted with',
};

const LAZY_WILDCARD_PATTERN = /\[(\^|\\s\\S)\][*+]\?/;
const MAX_LAZY_TEXT_LENGTH = 10_000;

/** Makes calls throw that V8 runs quickly and Hermes does not, so no test has to measure time. */
function rejectSlowCalls({ RegExp: regExpClass, String: stringClass }) {
  const { exec } = regExpClass.prototype;
  regExpClass.prototype.exec = function (text) {
    // See matchWidth1Loop in Hermes's lib/Regex/Executor.cpp.
    if (
      text?.length > MAX_LAZY_TEXT_LENGTH &&
      LAZY_WILDCARD_PATTERN.test(this.source)
    ) {
      throw new Error(
        `Hermes reads the rest of text for each match of ${this}`,
      );
    }
    return exec.call(this, text);
  };
  stringClass.prototype.localeCompare = () => {
    throw new Error('Hermes builds a collator for each localeCompare call');
  };
}

/** Returns a V8 context without the globals and methods that Hermes lacks or runs slowly. */
export function createHermesContext() {
  const context = createContext();
  const globalObject = runInContext('globalThis', context);
  Object.getOwnPropertyNames(globalObject)
    .filter(name => !HERMES_GLOBAL_NAMES.includes(name))
    .forEach(name => delete globalObject[name]);
  for (const [expression, names] of Object.entries(MISSING_MEMBERS)) {
    const builtIn = runInContext(expression, context);
    names.split(' ').forEach(name => delete builtIn[name]);
  }
  rejectSlowCalls(globalObject);
  return Object.assign(context, {
    atob,
    btoa,
    TextEncoder,
    HermesInternal: { hasPromise: () => true },
  });
}

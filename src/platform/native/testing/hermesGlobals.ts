// Import this module first. It removes what Node has and Hermes in React Native 0.86 lacks.

const MISSING_PROPERTIES: [object, string[]][] = [
  [globalThis, ['Buffer', 'TextDecoder', 'crypto', 'structuredClone']],
  [AbortSignal, ['any', 'timeout']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat']],
  [Intl, ['Segmenter', 'supportedValuesOf']],
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
];

for (const [owner, names] of MISSING_PROPERTIES) {
  for (const name of names) {
    const descriptor = Object.getOwnPropertyDescriptor(owner, name);
    if (descriptor) {
      Reflect.deleteProperty(owner, name);
      // Some owners, such as AbortSignal, are shared with other test files.
      afterAll(() => {
        Object.defineProperty(owner, name, descriptor);
      });
    }
  }
}

// Without this flag, the random values polyfill assumes a remote debugger and uses Math.random.
Object.assign(globalThis, {nativeCallSyncHook: jest.fn()});

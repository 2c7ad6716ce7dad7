// Node and Chromium have these APIs, so no test would detect that a phone lacks them.
const message = 'Hermes in React Native 0.86 does not implement this API.';

const MISSING_GLOBALS = ['Buffer', 'TextDecoder', 'document', 'localStorage', 'window'];
const MISSING_METHODS = ['formatToParts', 'toSorted'];
const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  crypto: ['randomUUID', 'subtle'],
};

module.exports = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map(name => ({name, message})),
    {name: 'URL', message: "React Native's URL accepts invalid input and misparses app links."},
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map(property => ({property, message})),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map(property => ({object, property, message})),
    ),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
      message: 'The app has no web branch. Pass a stand-in from dev/index.tsx instead.',
    },
  ],
};

const NATIVE_ONLY_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-ble-manager',
  'react-native-bluetooth-classic',
  'react-native-camera-kit',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-share',
  'react-native-sound',
];

const DEV_IMPORTS = {
  regex: '^((\\.\\.?/)+(dev|e2e|testing)/|react-native-web|react-dom|node:)',
  message: 'App code must not import development, browser or Node modules.',
};
const SERVER_IMPORTS = {
  regex: '^(\\.\\.?/)+server/',
  message: 'Import the shared rules from src/domain.ts.',
};
const NATIVE_IMPORTS = {
  group: [...NATIVE_ONLY_PACKAGES, '**/platform/native/**'],
  message: 'Only src/platform/native may import a native-only library. Call usePlatform().',
};
const ICON_FONT_IMPORT = {
  regex: '^@react-native-vector-icons/material-design-icons$',
  message: 'Import from /static: the root entry also bundles the font as a Metro asset.',
};
const APP_PATTERNS = [DEV_IMPORTS, SERVER_IMPORTS, NATIVE_IMPORTS, ICON_FONT_IMPORT];

function restrictImports(files, patterns) {
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

function restrictLayers(directories, forbiddenDirectories) {
  const layerPattern = {
    regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})(/|$)`,
    message: `${directories.join(', ')} must not depend on ${forbiddenDirectories.join(', ')}.`,
  };
  const files = directories.map(directory => `src/${directory}/**`);
  return restrictImports(files, [...APP_PATTERNS, layerPattern]);
}

// A later entry replaces the patterns of an earlier one for the files that both match.
module.exports = [
  restrictImports(['src/**'], APP_PATTERNS),
  restrictImports(['index.js', 'src/platform/native/**'], [DEV_IMPORTS, SERVER_IMPORTS]),
  restrictImports(['src/domain.ts'], [DEV_IMPORTS]),
  restrictLayers(['features'], ['screens']),
  restrictLayers(['sync', 'services'], ['screens', 'navigation', 'features']),
  restrictLayers(['components', 'theme'], ['screens', 'features', 'sync', 'services', 'store']),
];

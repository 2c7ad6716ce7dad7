// React Native defines `self` at start-up, and Joi's browser build reads it.
global.self = global;

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// react-native-drawer-layout reads the deprecated InteractionManager export on import.
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    logWarning(message, ...details);
  }
};

const { configure } = require('@testing-library/react-native');
require('@shopify/flash-list/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render in a file loads React Native's lazy modules, which is slow on a cold cache.
jest.setTimeout(120_000);
configure({ asyncUtilTimeout: 5000 });

// react-native-notifier mounts a deprecated SafeAreaView, whose warning would fill every log.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('SafeAreaView has been deprecated')) {
    printWarning(message, ...details);
  }
};

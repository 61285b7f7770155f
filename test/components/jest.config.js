const swcTransform = ['@swc/jest', { jsc: { target: 'es2022', parser: { syntax: 'typescript' } } }];

module.exports = {
  displayName: 'components',
  rootDir: '../..',
  roots: ['<rootDir>/src'],
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/components/empty-module.js' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/components/setup.js'],
  // The first matching pattern wins. Only components and React Native libraries need Babel, which
  // is many times slower than SWC.
  transform: {
    '(\\.tsx|/use[A-Z]\\w+\\.ts|/node_modules/[^/]*(react-native|react-navigation|shopify|nativewind).*\\.[jt]s)$':
      'babel-jest',
    '\\.(ts|m?js)$': swcTransform,
  },
  // Most libraries ship ES modules only. The excluded ones are large CommonJS builds.
  transformIgnorePatterns: [
    '/node_modules/(react|react-test-renderer|scheduler|sql\\.js|pyodide|tesseract\\.js[^/]*|@jitl|@babel)/',
  ],
};

const swcTransform = ['@swc/jest', { jsc: { target: 'es2022', parser: { syntax: 'typescript' } } }];

/** Runs the manual's curl examples. `npm test` leaves it out, as it needs curl. */
const CURL_TEST_PATH = '<rootDir>/dev/runner/start-server.test.ts';

const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/support/hermes-globals.ts'],
  // The package has an `import` export only, which Jest's CommonJS resolver cannot find.
  moduleNameMapper: { '^convert$': '<rootDir>/node_modules/convert/dist/index.cjs' },
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/browser/', CURL_TEST_PATH],
  transform: { '\\.(ts|m?js)$': swcTransform },
  // Most libraries ship ES modules only. The excluded ones are large CommonJS builds.
  transformIgnorePatterns: [
    '/node_modules/(sql\\.js|pyodide|tesseract\\.js[^/]*|@jitl|typescript|@babel|@react-native|flow-parser|hermes-parser)/',
  ],
};

module.exports = {
  // Several tests start real engines, such as Pyodide and Tesseract, which is slow on a busy machine.
  testTimeout: 60_000,
  projects: [
    logicProject,
    '<rootDir>/test/components/jest.config.js',
    {
      ...logicProject,
      displayName: 'curl',
      testMatch: [CURL_TEST_PATH],
      testPathIgnorePatterns: [],
    },
  ],
};

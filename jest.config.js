const swcTransform = ['@swc/jest', { jsc: { target: 'es2022', parser: { syntax: 'typescript' } } }];

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/browser/'],
      transform: { '\\.(ts|m?js)$': swcTransform },
      // Most libraries ship ES modules only. The excluded ones are large CommonJS builds.
      transformIgnorePatterns: [
        '/node_modules/(sql\\.js|pyodide|tesseract\\.js[^/]*|@jitl|typescript|@babel|@react-native|flow-parser|hermes-parser)/',
      ],
    },
    '<rootDir>/test/components/jest.config.js',
  ],
};

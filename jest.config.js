const swcTransform = ['@swc/jest', { jsc: { target: 'es2022', parser: { syntax: 'typescript' } } }];

module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/support/hermes-globals.ts'],
      // The package has an `import` export only, which Jest's CommonJS resolver cannot find.
      moduleNameMapper: { '^convert$': '<rootDir>/node_modules/convert/dist/index.cjs' },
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

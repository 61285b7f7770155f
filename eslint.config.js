const javascript = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const USER_INTERFACE = ['screens', 'components', 'navigation', 'hooks'];
const FEATURES = [
  'actions',
  'ai',
  'automation',
  'billing',
  'device',
  'files',
  'integrations',
  'library',
  'media',
  'network',
  'overlay',
  'script',
  'server',
  'shell',
  'triggers',
  'vision',
];
const PHONE_ONLY_LIBRARIES = [
  '@dr.pogodin/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-documents/*',
  '@react-native-ml-kit/*',
  'llama.rn',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
  'react-native-webview',
];

/** Forbids imports from the named top-level directories and from the named packages. */
function restrictImports(files, directoryNames, packageNames = PHONE_ONLY_LIBRARIES) {
  const patterns = [
    {
      regex: `^(\\./src/|(\\.\\./)+)(${['dev', 'test', ...directoryNames].join('|')})/`,
      message: 'Imports point one way: screens, features, engine, then macro and platform.',
    },
    {
      group: ['node:*', 'react-dom', 'react-native-web', ...packageNames],
      message: 'Use an interface from src/platform; only src/native imports phone-only libraries.',
    },
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const CLOCK_MESSAGE = 'Use platform.clock: JavaScript timers stall while the app is in background.';

module.exports = typescript.config(
  { ignores: ['android/', '.cache/', 'screenshots/', '**/node_modules/'] },
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      curly: 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['App.tsx', 'src/**'], ['native']),
  restrictImports(['src/*/**'], ['native', ...USER_INTERFACE]),
  restrictImports(
    USER_INTERFACE.map((name) => `src/${name}/**`),
    ['native'],
  ),
  restrictImports(['src/native/**'], USER_INTERFACE, []),
  restrictImports(
    ['src/engine/**'],
    ['native', 'storage', 'runtime', ...USER_INTERFACE, ...FEATURES],
  ),
  restrictImports(
    ['src/macro/**', 'src/platform/**'],
    ['native', 'storage', 'runtime', 'engine', ...USER_INTERFACE, ...FEATURES],
  ),
  {
    files: ['src/**/*.ts'],
    ignores: [...TEST_FILES, ...USER_INTERFACE.map((name) => `src/${name}/**`)],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval', 'setImmediate', 'requestAnimationFrame'].map((name) => ({
          name,
          message: CLOCK_MESSAGE,
        })),
        {
          name: 'fetch',
          message: 'Use platform.http: fetch stalls while the app is in background.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: CLOCK_MESSAGE,
        },
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: CLOCK_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/{components,navigation,screens}/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
          message:
            'Wrap the string in Text: React Native rejects a bare one, which the preview accepts.',
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['OS', 'select'].map((property) => ({
          object: 'Platform',
          property,
          message: 'The app is Android-only. Pass a stand-in from dev/ instead.',
        })),
      ],
    },
  },
);

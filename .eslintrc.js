const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Production code must not import dev/, test/ or bench/.',
};

const NATIVE_ADAPTER_IMPORTS = {
  group: ['./**/native', '../**/native'],
  message: 'Only index.js imports services/native/. Use AppServices.',
};

const NATIVE_LIBRARY_IMPORTS = {
  group: [
    '@op-engineering/op-sqlite',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    'react-native-biometrics',
    'react-native-ble-plx',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-date-picker',
    'react-native-haptic-feedback',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-permissions',
    'react-native-share',
  ],
  message: 'Only services/native/ imports native libraries. Use AppServices.',
};

const WORKSPACE_IMPORTS = {
  group: ['../**/src'],
  message: 'The app and the server share code only through @chartwren/domain.',
};

const INPUT_OUTPUT_IMPORTS = {
  group: ['node:*', 'axios', 'express', 'pg', 'react', 'react-native'],
  message: '@chartwren/domain does no I/O.',
};

const DATA_ACCESS_MESSAGE =
  'Screens and components reach repositories and the API only through hooks.';

const DATA_ACCESS_IMPORTS = {
  group: [
    'axios',
    '**/useAccount',
    '**/services/api/*',
    '!**/services/api/errors',
    '**/services/database/*',
    '!**/services/database/repositories',
    '!**/services/database/storageErrors',
  ],
  message: DATA_ACCESS_MESSAGE,
};

const DATA_ACCESS_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'].map(
  name => ({name, message: DATA_ACCESS_MESSAGE}),
);

const SQL_STATEMENT = /^\s*(SELECT|INSERT|UPDATE|DELETE|WITH|PRAGMA)\s/;

const DATA_ACCESS_PROPERTY = /^(api|database|repositories)$/;

const DATA_ACCESS_SYNTAX = [
  `Literal[value=${SQL_STATEMENT}]`,
  `TemplateElement[value.raw=${SQL_STATEMENT}]`,
  `MemberExpression[property.name=${DATA_ACCESS_PROPERTY}]`,
  `ObjectPattern > Property[key.name=${DATA_ACCESS_PROPERTY}]`,
].map(selector => ({selector, message: DATA_ACCESS_MESSAGE}));

const PACKAGE_ROOT_IMPORTS = [
  'lucide-react-native',
  'date-fns',
  'date-fns/locale',
].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Metro does no tree shaking. Import the single module.',
}));

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.ts', '*.test.tsx'],
    plugins: ['@typescript-eslint'],
    rules: {
      // `no-restricted-imports` does not check require().
      '@typescript-eslint/no-require-imports': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {paths: PACKAGE_ROOT_IMPORTS, patterns},
      ],
    },
  };
}

const PRODUCTION_RESTRICTIONS = [DEVELOPMENT_IMPORTS, WORKSPACE_IMPORTS];

const APP_RESTRICTIONS = [
  ...PRODUCTION_RESTRICTIONS,
  NATIVE_ADAPTER_IMPORTS,
  NATIVE_LIBRARY_IMPORTS,
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'coverage/', '.dev-data/'],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['{src,server,packages,dev}/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
    },
    // Bluetooth packets are bit fields.
    {files: ['**/bluetooth/**'], rules: {'no-bitwise': 'off'}},
    {files: ['test/**'], env: {jest: true, node: true}},
    // Where several of these match a file, the last one applies.
    restrictImports(['src/**'], APP_RESTRICTIONS),
    restrictImports(
      ['index.js', 'server/**', 'src/services/native/**'],
      PRODUCTION_RESTRICTIONS,
    ),
    restrictImports(
      ['packages/**'],
      [...PRODUCTION_RESTRICTIONS, INPUT_OUTPUT_IMPORTS],
    ),
    restrictImports(
      ['src/{screens,components}/**'],
      [...APP_RESTRICTIONS, DATA_ACCESS_IMPORTS],
    ),
    {
      files: ['src/{screens,components}/**'],
      rules: {
        'react-native/no-color-literals': 'error',
        'no-restricted-globals': ['error', ...DATA_ACCESS_GLOBALS],
        'no-restricted-syntax': ['error', ...DATA_ACCESS_SYNTAX],
      },
    },
  ],
};

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'Production code must not import dev/, test/ or bench/.',
};

const NATIVE_ADAPTER_IMPORTS = {
  group: ['**/services/native/**', '../native/**', './native/**'],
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

const HTTP_IMPORTS = {
  group: ['axios'],
  message: 'Screens and components contain no HTTP. Use a hook.',
};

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
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {paths: PACKAGE_ROOT_IMPORTS, patterns},
      ],
    },
  };
}

const APP_RESTRICTIONS = [
  DEVELOPMENT_IMPORTS,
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
    restrictImports(
      ['{server,packages}/**/*.ts', 'src/services/native/**'],
      [DEVELOPMENT_IMPORTS],
    ),
    restrictImports(
      [
        'src/*.tsx',
        'src/!(services)/**/*.{ts,tsx}',
        'src/services/!(native)/**',
      ],
      APP_RESTRICTIONS,
    ),
    restrictImports(
      ['src/{screens,components}/**'],
      [...APP_RESTRICTIONS, HTTP_IMPORTS],
    ),
    {
      files: ['src/{screens,components}/**'],
      rules: {'react-native/no-color-literals': 'error'},
    },
  ],
};

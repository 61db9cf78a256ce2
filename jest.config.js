const os = require('node:os');

/** Packages that publish ES modules, Flow or TypeScript. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  'react-native-.*',
  '@react-native(-community)?',
  '@react-navigation',
  'lucide-react-native',
  'immer',
  'react-redux',
  'uuid',
];

const sharedProjectOptions = {
  roots: ['src', 'packages', 'server', 'dev', 'test'].map(
    directory => `<rootDir>/${directory}`,
  ),
  // test/encryption is a separate package with its own command.
  modulePathIgnorePatterns: ['<rootDir>/test/encryption/'],
  setupFiles: ['<rootDir>/test/setup/workerExit.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
    // A CommonJS build within those packages runs as it is.
    'node_modules/.+/(cjs|commonjs)/.+\\.js$',
  ],
};

module.exports = {
  globalSetup: '<rootDir>/test/setup/globalSetup.ts',
  globalTeardown: '<rootDir>/test/setup/globalTeardown.ts',
  testSequencer: '<rootDir>/test/setup/SlowestFirstSequencer.js',
  testTimeout: 120_000,
  // Jest's default leaves one core idle, which halves a two-core machine.
  maxWorkers: Math.min(os.availableParallelism(), 8),
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...sharedProjectOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', {targets: {node: 'current'}}],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
    },
    {
      ...sharedProjectOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      transform: {'\\.mjs$': 'babel-jest'},
      setupFiles: [
        ...sharedProjectOptions.setupFiles,
        '<rootDir>/test/setup/reactNative.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/setup/testingLibrary.js'],
    },
  ],
};

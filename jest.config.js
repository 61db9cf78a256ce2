const ESM_PACKAGES = [
  'react-native',
  'react-native-.*',
  '@react-native(-community)?',
  '@react-navigation',
  'lucide-react-native',
  'immer',
  'react-redux',
  'react-error-boundary',
  'uuid',
];

const transformIgnorePatterns = [
  `node_modules/(?!(${ESM_PACKAGES.join('|')})/)`,
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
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
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns,
    },
  ],
};

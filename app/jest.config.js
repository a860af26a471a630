const preset = require('@react-native/jest-preset');

const platform = process.env.PLATFORM ?? 'ios';

module.exports = {
  preset: '@react-native/jest-preset',
  displayName: platform,
  haste: { ...preset.haste, defaultPlatform: platform },
  testMatch: ['<rootDir>/native-checks/*.test.tsx'],
  testTimeout: 120_000,
  setupFiles: ['<rootDir>/native-checks/device.js'],
  // There is no XMLHttpRequest here, so requests go over Node's HTTP to the real server.
  moduleNameMapper: { '^axios$': '<rootDir>/../node_modules/axios/dist/node/axios.cjs' },
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { configFile: require.resolve('./babel.config.js') }] },
  transformIgnorePatterns: ['node_modules/(?!@?react-native|lucide-react-native|tinybase|uuid|standard-navigation)'],
};

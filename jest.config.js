const ESM_PACKAGES = [
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-[^/]+',
  'immer',
  'internmap',
  'lucide-react-native',
  'react-native[^/]*',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: './test/harness/environment.js',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testTimeout: 60000,
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['./test/harness/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

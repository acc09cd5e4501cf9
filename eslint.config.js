const reactNativeConfig = require('@react-native/eslint-config/flat');

// A layer may import only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['redux'],
  ['services'],
  ['db'],
  ['rules'],
  ['types', 'constants'],
];

const LUCIDE_BARRELS = ['lucide-react-native', 'lucide-react-native/icons'].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 2 MB of bytecode.',
}));

function restrictImports(files, directories) {
  const pattern = {
    regex: `^(\\./|(\\.\\./)+)(src/)?(${directories.join('|')})/`,
    message: 'This import violates the layer order in docs/architecture.md.',
  };
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { paths: LUCIDE_BARRELS, patterns: [pattern] }] },
  };
}

module.exports = [
  { ignores: ['build/', 'coverage/', 'ios/', 'test-results/', 'vendor/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['test/**/*.test.*'],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }] },
  },
  restrictImports(['App.tsx'], ['dev', 'test', 'device']),
  restrictImports(['src/device/**'], ['dev', 'test', 'navigation', 'screens', 'redux', 'services']),
  ...LAYERS.map((layer, index) =>
    restrictImports(
      layer.map(directory => `src/${directory}/**`),
      ['dev', 'test', 'device', ...LAYERS.slice(0, index).flat()],
    ),
  ),
];

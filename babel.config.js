const { devDependencies } = require('./package.json');

module.exports = {
  presets: [
    // Given the runtime's version, Babel imports its newer helpers instead of inlining them per file.
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: devDependencies['@babel/runtime'] },
    ],
  ],
};

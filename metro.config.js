const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The app imports these packages and @hookform/resolvers requires them. Resolving both with the
// "import" export condition puts one copy of each in the bundle instead of two.
const DUAL_FORMAT_PACKAGES = ['react-hook-form', 'valibot'];

function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || DUAL_FORMAT_PACKAGES.includes(moduleName);
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), { resolver: { resolveRequest } });

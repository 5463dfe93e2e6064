const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// In a browser, expo-sqlite runs SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');
// A catalogue is compiled as it is bundled.
config.resolver.sourceExts.push('po');
config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
// This package picks a file for each platform twice, in `exports` and in the older main fields. Metro would apply both, and warn.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(name.startsWith('@exodus/bytes/') ? { ...context, mainFields: [] } : context, name, platform);

module.exports = config;

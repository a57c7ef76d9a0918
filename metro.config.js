const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

// In laterScreens.js a feature starts up when it is first used, not when it is imported. Doing so in
// every file measures no quicker at launch, and leaves that work to the first taps.
const OTHER_FILES = new Proxy(
  {},
  {has: (_, file) => !file.endsWith('laterScreens.js')},
);
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: {blockList: OTHER_FILES},
  },
});

// Metro bundles and runs all that a package's index names. The charts need two of victory's shapes.
const NARROWER = new Map([
  ['victory-bar/es', 'victory-bar/es/bar'],
  ['victory-pie/es', 'victory-pie/es/slice'],
  ['victory-core', require.resolve('./src/features/stats/charts/victoryCore')],
]);
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, NARROWER.get(name) ?? name, platform);

// These are written into the code, and Metro's cache would otherwise keep their old values.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;

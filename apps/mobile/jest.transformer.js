const path = require('node:path');

const createCacheKeyFunction = require('@jest/create-cache-key-function').default;
const { createTransformer } = require('babel-jest');

const CACHE_KEY_PATHS = [__filename, 'babel.config.js', '../../package-lock.json'];

// A module loads at its first use, as it does on the phone with Metro's inline requires.
// Testing Library is the exception, because loading it registers Jest hooks.
function isLazyImport(specifier) {
  return !specifier.startsWith('@testing-library/');
}

const babelTransformer = createTransformer({
  presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: isLazyImport }]],
  // Only a phone's UI runtime reads the copy of each worklet's source code.
  plugins: [
    ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
  ],
});

module.exports = {
  process: babelTransformer.process,
  // babel-jest's key includes the Jest project, so each project would transform every file again.
  getCacheKey: createCacheKeyFunction(CACHE_KEY_PATHS.map(name => path.resolve(__dirname, name))),
};

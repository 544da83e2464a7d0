const path = require('node:path');

const createCacheKeyFunction = require('@jest/create-cache-key-function').default;
const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

const CACHE_KEY_PATHS = [__filename, 'babel.config.js', '../../package-lock.json'];
// A module loads at its first use, as it does on the phone with Metro's inline requires.
// Testing Library is the exception, because loading it registers Jest hooks. SWC's patterns have no
// lookahead, so this one excludes every scope that starts with @t.
const LAZY_IMPORT_PATTERN = /^([^@]|@[^t])/;
// Only Babel has the plugins for Flow, native components and worklets.
const BABEL_SOURCE_PATTERN =
  /@flow|codegenNativeComponent|'react-native-(reanimated|gesture-handler)'/;

const babelTransformer = babelJest.createTransformer({
  presets: [
    [
      'module:@react-native/babel-preset',
      { lazyImportExportTransform: specifier => LAZY_IMPORT_PATTERN.test(specifier) },
    ],
  ],
  // Only a phone's UI runtime reads the copy of each worklet's source code.
  plugins: [
    ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
  ],
});

const swcTransformer = swcJest.createTransformer({
  jsc: {
    parser: { syntax: 'typescript', tsx: true },
    target: 'es2022',
    transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
  },
  module: { lazy: { patterns: [LAZY_IMPORT_PATTERN.source] } },
});

module.exports = {
  process(source, filePath, options) {
    const transformer = BABEL_SOURCE_PATTERN.test(source) ? babelTransformer : swcTransformer;
    return transformer.process(source, filePath, options);
  },
  // The transformers' keys include the Jest project, so each project would transform every file.
  getCacheKey: createCacheKeyFunction(CACHE_KEY_PATHS.map(name => path.resolve(__dirname, name))),
};

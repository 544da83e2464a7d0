const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const rootDirectory = path.resolve(__dirname, '../..');
const sourceDirectories = ['node_modules', 'packages', 'dev/fakes', 'dev/preview'];

module.exports = mergeConfig(getDefaultConfig(path.join(rootDirectory, 'apps/mobile')), {
  watchFolders: sourceDirectories.map(name => path.join(rootDirectory, name)),
  server: { unstable_serverRoot: rootDirectory },
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    // The default is an absolute path, which gives each checkout its own transform cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});

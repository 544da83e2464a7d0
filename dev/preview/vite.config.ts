import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

/** Reanimated needs this Babel plugin to see which values an animated style or a gesture reads. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      // In a browser, these two libraries run their own worklets as plain functions.
      id: { include: /\.[jt]sx?$/, exclude: /node_modules\/react-native-(reanimated|worklets)\// },
      code: /['"](worklet|react-native-reanimated|react-native-gesture-handler)['"]/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code;
    },
  },
};

const isDevelopment = process.env.NODE_ENV === 'development';

export default defineConfig({
  logLevel: 'warn',
  plugins: [workletsPlugin],
  // index.html reads PUBLIC_URL.
  envPrefix: 'PUBLIC_',
  define: { __DEV__: isDevelopment, global: 'globalThis' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS],
  },
  oxc: { jsx: { runtime: 'automatic' } },
  build: {
    minify: !isDevelopment,
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      // React Native libraries publish JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
  preview: {
    host: '127.0.0.1',
    strictPort: true,
    // Vite would otherwise compress 3 MB for each page load.
    headers: { 'Content-Encoding': 'identity' },
  },
});

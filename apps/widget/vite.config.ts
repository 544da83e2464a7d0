import { defineConfig } from 'vitest/config';

// A relative path, because Node loads a config file's package imports without compiling them.
import { type Colors, palettes } from '../../packages/design/src/tokens.ts';

// Each mode builds one self-contained script. Django's collectstatic adds the content hashes.
export default defineConfig(({ mode }) => ({
  logLevel: 'warn',
  // The complete palettes would use a tenth of the loader's size limit.
  define: {
    LAUNCHER_THEME_CSS: JSON.stringify(
      `${formatHostRule(palettes.light)}@media(prefers-color-scheme:dark){${formatHostRule(palettes.dark)}}`
    ),
  },
  build: {
    outDir: '../../server/baton/webchat/static/widget',
    emptyOutDir: false,
    lib: {
      entry: mode === 'loader' ? 'src/loader/main.ts' : 'src/chat/main.tsx',
      name: 'Baton',
      formats: ['iife'],
      fileName: () => `${mode}.js`,
      cssFileName: mode,
    },
  },
  test: { environment: 'happy-dom', unstubGlobals: true, testTimeout: 60_000 },
}));

function formatHostRule(colors: Colors): string {
  return (
    `:host{--color-brand:${colors.accent};--color-on-brand:${colors.onAccent};` +
    `--color-danger:${colors.danger};--color-on-accent:${colors.onAccent};` +
    `--color-border:${colors.border};--color-shadow:${colors.shadow}}`
  );
}

// @vitest-environment node
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { build, type Rolldown } from 'vite';
import { expect, it, vi } from 'vitest';

async function measureGzippedBytes(mode: string) {
  vi.stubEnv('NODE_ENV', 'production');
  const root = path.resolve(import.meta.dirname, '..');
  const bundles = (await build({
    root,
    mode,
    build: { write: false },
  })) as Rolldown.RolldownOutput[];
  return bundles
    .flatMap(bundle => bundle.output)
    .map(file => gzipSync(file.type === 'chunk' ? file.code : file.source).length)
    .reduce((total, byteCount) => total + byteCount);
}

it.each([
  ['loader', 3_000],
  ['chat', 40_000],
])('keeps the %s under %i gzipped bytes', async (mode, maxBytes) => {
  expect(await measureGzippedBytes(mode)).toBeLessThan(maxBytes);
});

/** Serves the browser preview: its page, the icon font, and Metro's web bundle. */
import { readFileSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import { createRequire } from 'node:module';
import path from 'node:path';

import { loadConfig, runServer } from 'metro';

import { ROOT_DIRECTORY } from './configuration';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
const FONT_PATH = createRequire(import.meta.url).resolve(
  '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'
);

type HttpArguments = Parameters<RequestListener>;

/** `/?dev` loads a development bundle, which prints React's warnings. */
function servePage(request: HttpArguments[0], response: HttpArguments[1], next: () => void): void {
  if (request.url === '/' || request.url === '/?dev') {
    const page = readFileSync(path.join(PREVIEW_DIRECTORY, 'index.html'), 'utf8')
      .replace('%SERVER_URL%', process.env.PUBLIC_URL ?? '')
      .replace('%IS_DEVELOPMENT%', String(request.url === '/?dev'));
    response.setHeader('Content-Type', 'text/html').end(page);
  } else if (request.url === '/icons.ttf') {
    response.setHeader('Content-Type', 'font/ttf').end(readFileSync(FONT_PATH));
  } else {
    next();
  }
}

const config = await loadConfig({
  config: path.join(PREVIEW_DIRECTORY, 'metro.config.cjs'),
  port: process.env.PREVIEW_PORT,
});
const reporter = {
  update(event: { type: string; error?: unknown }): void {
    if (event.error) {
      console.error(event.error);
    }
  },
};
await runServer(
  { ...config, reporter },
  { host: '127.0.0.1', unstable_extraMiddleware: [servePage] }
);

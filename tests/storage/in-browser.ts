import { createServer } from 'node:http';
import { join } from 'node:path';
import { buildSync } from 'esbuild';

/** A script that puts what `entry` exports, built for the web, in the global `name`. */
export const bundleForPage = (entry, name) =>
  buildSync({
    absWorkingDir: join(__dirname, '../..'),
    entryPoints: [entry],
    bundle: true,
    minify: true,
    write: false,
    globalName: name,
    footer: { js: `globalThis.${name} = ${name};` },
    resolveExtensions: ['.web.ts', '.ts', '.js'],
    alias: { '@': './src' },
  }).outputFiles[0].text;

/** Serves an empty page on which `window.storage` holds what `entry` exports. */
export async function serveStorage(entry) {
  const script = bundleForPage(entry, 'storage');
  const server = createServer(({ url }, response) => {
    const isScript = url === '/storage.js';
    response.setHeader('content-type', isScript ? 'text/javascript' : 'text/html');
    response.end(isScript ? script : '<script src="/storage.js"></script><button>Tap</button>');
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return { url: `http://127.0.0.1:${server.address().port}/`, close: () => server.close() };
}

import { join } from 'node:path';
import { buildSync } from 'esbuild';
import { listen } from '../../tools/static-server';

/** A script that puts what `entry` exports, built for the web, in the global `name`. */
export const bundleForPage = (entry: string, name: string) =>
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
  }).outputFiles[0]!.text;

/** Serves an empty page on which `window.storage` holds what `entry` exports. */
export function serveStorage(entry: string) {
  const script = bundleForPage(entry, 'storage');
  return listen(({ url }, response) => {
    const isScript = url === '/storage.js';
    response.setHeader('content-type', isScript ? 'text/javascript' : 'text/html');
    response.end(isScript ? script : '<script src="/storage.js"></script><button>Tap</button>');
  });
}

import { createServer } from 'node:http';
import { join } from 'node:path';
import { buildSync } from 'esbuild';

/** Serves an empty page on which `window.storage` holds what `entry` exports, built for the web. */
export async function serveStorage(entry) {
  const [script] = buildSync({
    absWorkingDir: join(__dirname, '../..'),
    entryPoints: [entry],
    bundle: true,
    minify: true,
    write: false,
    globalName: 'storage',
    resolveExtensions: ['.web.ts', '.ts', '.js'],
    alias: { '@': './src' },
  }).outputFiles;
  const server = createServer(({ url }, response) => {
    const isScript = url === '/storage.js';
    response.setHeader('content-type', isScript ? 'text/javascript' : 'text/html');
    response.end(
      isScript ? script.text : '<script src="/storage.js"></script><button>Tap</button>',
    );
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return { url: `http://127.0.0.1:${server.address().port}/`, close: () => server.close() };
}

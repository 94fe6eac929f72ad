import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** It answers only for the build's own files, so the rest of a site is left alone. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['404.html'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    ignoreURLParametersMatching: [/./],
    // An update replaces the stored copy and reloads nothing. An open page has all its scripts
    // already, so it carries on, and the next launch runs the new version.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

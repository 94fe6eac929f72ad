import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { name, version } from '../../package.json';
import { filesIn } from './files';

export const ARCHIVE_NAME = `${name}-web-${version}`;

const README = `Shunting Planner ${version}

Serve this folder at any address, with any static file server. To try it here:

  python3 -m http.server 8080 --bind 127.0.0.1

and open http://localhost:8080. Over HTTPS, a phone can add it to its home screen and then use it
with no connection. Layouts and plans stay in the browser, under the site's name.

To update, replace the files and keep the address.
`;

/** The licences of the app's dependencies and of theirs, each text once. */
function thirdPartyLicences(): string {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8')) as {
    packages: Record<string, { dev?: boolean; optional?: boolean; devOptional?: boolean }>;
  };
  const holders = new Map<string, Set<string>>();
  for (const [folder, { dev, optional, devOptional }] of Object.entries(packages)) {
    if (folder === '' || dev || optional || devOptional) continue;
    for (const file of readdirSync(folder).filter((file) => /^(licen[cs]e|notice)/i.test(file))) {
      const text = readFileSync(join(folder, file), 'utf8').trim();
      const holder = folder.replace(/.*node_modules\//, '');
      holders.set(text, (holders.get(text) ?? new Set<string>()).add(holder));
    }
  }
  return [...holders].map(([text, names]) => `## ${[...names].join(', ')}\n\n${text}\n`).join('\n');
}

/** A zip of a web build, which unpacks to one folder. */
export function archive(folder: string): Uint8Array {
  const built = filesIn(folder).map((file) => [file, readFileSync(join(folder, file))] as const);
  return zipSync({
    [ARCHIVE_NAME]: {
      ...Object.fromEntries(built),
      'README.txt': strToU8(README),
      'LICENSE.txt': readFileSync('LICENSE'),
      'THIRD-PARTY-LICENSES.txt': strToU8(thirdPartyLicences()),
    },
  });
}

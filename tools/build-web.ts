import { existsSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expo } from './expo';
import { makeInstallable } from './installable';

const folder = resolve(process.argv[2] ?? 'dist');

// Expo empties the folder first.
const holdsOtherFiles =
  existsSync(folder) && readdirSync(folder).length > 0 && !existsSync(join(folder, '_expo'));
if (holdsOtherFiles && folder !== resolve('dist')) {
  console.error(`${folder} holds files that are not an earlier build. Name a new or empty folder.`);
  process.exit(1);
}

expo('export', '--platform', 'web', '--output-dir', folder);
void makeInstallable(folder);

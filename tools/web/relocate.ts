/**
 * Frees Expo's web export from one address and one kind of host. Expo fixes its base URL when it
 * builds, so it is given a stand-in, which becomes the folder that the page finds itself in.
 */
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { BUNDLE, filesIn, rewrite, scriptsIn } from './files';

export const BASE_URL = '/base-url-stand-in';

/** Static hosts drop `node_modules`, and names that begin with `_` or `.`. */
const EXPO_FOLDERS = ['_expo', 'assets'];

/** Moves Expo's files to plain names, and returns a function that mends the links to them. */
function flatten(folder: string): (text: string) => string {
  mkdirSync(join(folder, BUNDLE));
  const moves = filesIn(folder)
    .filter((file) => EXPO_FOLDERS.includes(file.split('/')[0]!))
    // Each name holds a hash of the file, so two that are the same are one file.
    .map((file) => [file, `${BUNDLE}/${basename(file).replace(/^[_.]+/, '')}`] as const);
  for (const [from, to] of moves) renameSync(join(folder, from), join(folder, to));
  for (const name of [...EXPO_FOLDERS, 'metadata.json'])
    rmSync(join(folder, name), { recursive: true });
  return (text) => moves.reduce((mended, [from, to]) => mended.replaceAll(from, to), text);
}

function withAppFolder(script: string): string {
  // An escaped quote is in the app's configuration, which is carried as text and not used.
  const moved = script.replace(
    new RegExp(`(?<!\\\\)"${BASE_URL}([^"]*)"`, 'g'),
    '(APP_FOLDER+"$1")',
  );
  if (new RegExp(`(?<!\\\\")${BASE_URL}`).test(moved)) {
    throw new Error(`A script uses ${BASE_URL} other than at the start of a string`);
  }
  return moved;
}

export function relocate(folder: string): void {
  const mendLinks = flatten(folder);
  rewrite(join(folder, 'index.html'), (html) => mendLinks(html).replaceAll(BASE_URL, ''));
  for (const path of scriptsIn(folder)) rewrite(path, (script) => withAppFolder(mendLinks(script)));
}

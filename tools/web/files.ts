import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

/** The folder of a build that holds its scripts, fonts and images. */
export const BUNDLE = 'bundle';

export const filesIn = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)).replaceAll(sep, '/'));

export const scriptsIn = (build: string): string[] =>
  readdirSync(join(build, BUNDLE))
    .filter((name) => name.endsWith('.js'))
    .map((name) => join(build, BUNDLE, name));

export const rewrite = (path: string, change: (text: string) => string): void =>
  writeFileSync(path, change(readFileSync(path, 'utf8')));

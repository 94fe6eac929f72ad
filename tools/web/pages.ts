/** Writes a page for each route, so that a link or a reload needs no rewriting by the server. */
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, parse } from 'node:path';
import { BUNDLE, filesIn } from './files';

// Hosts serve a page as /planner, /planner/ or /planner.html, so no relative link would do. The
// page takes its own route off its address, and what is left is the app's folder.
const LOADER = `
  const { route } = document.currentScript.dataset;
  var APP_FOLDER = location.pathname
    .replace(/(\\/index\\.html|\\.html|\\/)$/, '')
    .slice(0, -route.length || undefined);
  const base = location.origin + APP_FOLDER;
  history.replaceState(history.state, '', base + (route || '/') + location.search);
  const tags = document.importNode(document.querySelector('template').content, true);
  for (const tag of [...tags.children]) {
    const link = tag.localName === 'script' ? 'src' : 'href';
    tag[link] = base + tag.getAttribute(link);
    tag.async = false;
    document.head.append(tag);
  }
`;

// The development server needs more than this allows, so it is added only to a build.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  `script-src 'self' 'sha256-${createHash('sha256').update(LOADER).digest('base64')}'`,
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

const FILE_TAGS = /\s*(<link [^>]*>|<script src[^>]*><\/script>)/g;

const routes = (): string[] =>
  readdirSync('src/app')
    .map((file) => parse(file).name)
    .filter((name) => /^[a-z]/.test(name) && name !== 'index');

export function writePages(folder: string): void {
  const exported = readFileSync(join(folder, 'index.html'), 'utf8');
  const late = filesIn(folder).filter(
    (file) => file.startsWith(BUNDLE) && file.endsWith('.js') && !exported.includes(file),
  );
  const tags = [
    ...Array.from(exported.matchAll(FILE_TAGS), ([, tag]) => tag),
    // The first screen waits for its fonts, so they load beside the script and not after it.
    ...filesIn(folder)
      .filter((file) => file.endsWith('.ttf'))
      .map((file) => `<link rel="preload" href="/${file}" as="font" crossorigin />`),
    `<script src="/install.js" data-late="${late.join(' ')}"></script>`,
  ];
  const policy = `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />`;
  const bare = exported.replace(FILE_TAGS, '').replace('</title>', `</title>\n    ${policy}`);

  function write(file: string, route: string): void {
    const loader = `<template>\n${tags.join('\n')}\n</template>\n<script data-route="${route}">${LOADER}</script>\n`;
    mkdirSync(dirname(join(folder, file)), { recursive: true });
    writeFileSync(
      join(folder, file),
      bare.replace('</body>', () => `${loader}</body>`),
    );
  }
  write('index.html', '');
  for (const name of routes()) {
    // The first is what the service worker and some hosts look for, and the second the other hosts.
    for (const file of [`${name}.html`, `${name}/index.html`]) write(file, `/${name}`);
  }
}

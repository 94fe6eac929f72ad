import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export type Engine = 'hermes' | 'node';

const ROOT = resolve(__dirname, '..');
const HERMES_FOLDER = { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform as string];
const HERMES = join(
  ROOT,
  'node_modules/hermes-engine-cli',
  HERMES_FOLDER ?? 'linux64-bin',
  'hermes',
);

/** Stand-ins for what a phone has and this VM lacks. Libraries look for them as they load. */
const PHONE_GLOBALS = `
  globalThis.Blob = function () {};
  globalThis.TextEncoder = function () {};
  TextEncoder.prototype.encode = (text) =>
    Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
`;

function bundle(entry: string): string {
  const { outputFiles } = buildSync({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    bundle: true,
    write: false,
    format: 'iife',
    globalName: 'entry',
    target: 'es2019',
    supported: { 'async-await': false },
    // A library's build for browsers counts on more than a phone has.
    platform: 'neutral',
    mainFields: ['module', 'main'],
    external: ['fs', 'stream'],
  });
  return outputFiles[0]!.text;
}

/** This VM has no classes, and treats `let` and `const` as `var`. */
const lower = (code: string): string =>
  transformSync(code, {
    cwd: ROOT,
    babelrc: false,
    configFile: false,
    compact: false,
    plugins: ['@babel/plugin-transform-classes', '@babel/plugin-transform-block-scoping'],
  })!.code!;

/**
 * Runs a TypeScript file in a VM of its own and returns the lines that it prints. The file, named
 * from the project's root, exports `main(input, print)`. `input` travels as JSON.
 */
export function runOn(
  engine: Engine,
  entry: string,
  input: unknown,
  flags: string[] = [],
): string[] {
  const isHermes = engine === 'hermes';
  const code = isHermes ? PHONE_GLOBALS + lower(bundle(entry)) : bundle(entry);
  const json = JSON.stringify(JSON.stringify(input ?? null));
  const call = `entry.main(JSON.parse(${json}), ${isHermes ? 'print' : 'console.log'});`;
  const folder = mkdtempSync(join(tmpdir(), 'shunting-'));
  try {
    const file = join(folder, 'bundle.js');
    writeFileSync(file, `${code}\n${call}\n`);
    const args = isHermes ? ['-O', '-w', ...flags, file] : [...flags, file];
    const output = execFileSync(isHermes ? HERMES : process.execPath, args, {
      encoding: 'utf8',
      maxBuffer: Infinity,
    });
    return output.split('\n').slice(0, -1);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

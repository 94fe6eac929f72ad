import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { buildSync } from 'esbuild';
import { pathOf } from './expo-sqlite';
import { cleanUp, countRows, open, openWith } from './harness';
import { scenarios } from './kill-scenarios';
import { contentsOf, yard } from './samples';

jest.mock('expo-sqlite', () => require('./expo-sqlite'));

const scratch = mkdtempSync(join(tmpdir(), 'shunting-kill-'));
const child = join(scratch, 'child.js');
let startingFile;

beforeAll(async () => {
  buildSync({
    entryPoints: [join(__dirname, 'kill-child.ts')],
    outfile: child,
    bundle: true,
    platform: 'node',
    mainFields: ['module', 'main'],
    alias: { 'expo-sqlite': join(__dirname, 'expo-sqlite.ts'), '@': join(__dirname, '../../src') },
    external: ['better-sqlite3'],
  });
  await (await openWith(yard)).close();
  startingFile = readFileSync(pathOf());
  await cleanUp();
}, 30_000);
afterAll(() => rmSync(scratch, { recursive: true }));

const rowsFor = (contents) => contents.reduce((sum, { plans }) => sum + 3 + 2 * plans.length, 0);

test.each(Object.keys(scenarios))(
  'a process killed at any write of %s leaves the whole old or the whole new data',
  async (name) => {
    const { after } = scenarios[name];
    const env = { ...process.env, NODE_PATH: join(__dirname, '../../node_modules') };
    const outcomes = [];
    for (let isKilled = true; isKilled;) {
      writeFileSync(pathOf(), startingFile);
      const args = [child, dirname(pathOf()), name, String(outcomes.length)];
      const { signal, stderr } = spawnSync(process.execPath, args, { env, encoding: 'utf8' });
      expect(stderr).toBe('');
      isKilled = signal === 'SIGKILL';

      const library = await open();
      const contents = await contentsOf(library);
      expect([[yard], after]).toContainEqual(contents);
      expect(library.state().damaged.size).toBe(0);
      await library.close();
      expect(countRows()).toBe(rowsFor(contents));
      outcomes.push(expect.objectContaining({ contents: after }).asymmetricMatch({ contents }));
      await cleanUp();
    }
    expect(outcomes.map((isNew) => (isNew ? 'new ' : 'old ')).join('')).toMatch(/^(old )+(new )+$/);
  },
  120_000,
);

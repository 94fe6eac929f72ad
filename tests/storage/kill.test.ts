import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { buildSync } from 'esbuild';
import { RELEASED } from '../transfer/format-1';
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

/** False once the child outlives its writes. */
function isKilledAt(write, scenario, file) {
  writeFileSync(pathOf(), file);
  const env = { ...process.env, NODE_PATH: join(__dirname, '../../node_modules') };
  const args = [child, dirname(pathOf()), scenario, String(write)];
  const { signal, stderr } = spawnSync(process.execPath, args, { env, encoding: 'utf8' });
  expect(stderr).toBe('');
  return signal === 'SIGKILL';
}

/** What the next launch finds. Nothing is taken for damage, and the sweep leaves nothing over. */
async function findContents() {
  const library = await open();
  const contents = await contentsOf(library);
  expect(library.state()).toMatchObject({ damaged: new Map(), wasEmptied: false });
  await library.close();
  expect(countRows()).toBe(rowsFor(contents));
  await cleanUp();
  return contents;
}

test('a process killed at any write of the upgrade from format 1 loses nothing', async () => {
  const file = readFileSync(join(__dirname, 'format-1/sqlite.db'));
  let writes = 0;
  for (let isKilled = true; isKilled; writes++) {
    isKilled = isKilledAt(writes, '', file);
    expect(await findContents()).toEqual(RELEASED);
  }
  expect(writes).toBeGreaterThan(20);
}, 120_000);

test.each(Object.keys(scenarios))(
  'a process killed at any write of %s leaves the whole old or the whole new data',
  async (name) => {
    const { after } = scenarios[name];
    const outcomes = [];
    for (let isKilled = true; isKilled;) {
      isKilled = isKilledAt(outcomes.length, name, startingFile);
      const contents = await findContents();
      expect([[yard], after]).toContainEqual(contents);
      outcomes.push(expect.objectContaining({ contents: after }).asymmetricMatch({ contents }));
    }
    expect(outcomes.map((isNew) => (isNew ? 'new ' : 'old ')).join('')).toMatch(/^(old )+(new )+$/);
  },
  120_000,
);

/**
 * The expo-sqlite calls that the app makes, on real SQLite files in a temporary folder:
 *
 *   jest.mock('expo-sqlite', () => require('../storage/expo-sqlite'));
 *
 * Closing the library and opening it again is a relaunch. `resetDatabases()` is a fresh install.
 */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';

const connections = new Set();
let folder;
let ownsFolder = false;
let beforeStatement = () => {};

export function pathOf(name = 'shunting-planner.db') {
  if (!folder) [folder, ownsFolder] = [mkdtempSync(join(tmpdir(), 'shunting-sqlite-')), true];
  return join(folder, name);
}

/** Drops every connection and every file, then keeps databases in `nextFolder` if one is given. */
export function resetDatabases(nextFolder) {
  for (const connection of connections) connection.close();
  connections.clear();
  if (ownsFolder) rmSync(folder, { recursive: true, force: true });
  [folder, ownsFolder] = [nextFolder, false];
  onStatement(() => {});
}

/** The listener runs before each statement, and may throw or return a promise to hold it up. */
export function onStatement(listener) {
  beforeStatement = listener;
}

export function failWrites(isFailing = true) {
  onStatement((sql) => {
    if (isFailing && /^(REPLACE|DELETE)/.test(sql)) throw new Error('database or disk is full');
  });
}

/** Lets the files grow by so many pages, after which SQLite itself reports a full disk. */
export function limitGrowth(pages) {
  for (const connection of connections) {
    const size = connection.pragma('page_count', { simple: true });
    connection.pragma(`max_page_count = ${size + pages}`);
  }
}

export async function openDatabaseAsync(name) {
  const connection = new Sqlite(pathOf(name), { timeout: 0 });
  connections.add(connection);
  const call =
    (run) =>
    async (sql, values = []) => {
      await beforeStatement(sql, values);
      try {
        return run(sql, values);
      } catch (error) {
        // The addon's errors belong to whichever Jest sandbox loaded it first.
        throw new Error(error.message);
      }
    };
  return {
    execAsync: call((sql) => void connection.exec(sql)),
    runAsync: call((sql, values) => connection.prepare(sql).run(values)),
    getAllAsync: call((sql, values) => [...connection.prepare(sql).all(values)]),
    async closeAsync() {
      connections.delete(connection);
      connection.close();
    },
  };
}

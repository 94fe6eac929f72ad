import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { RXDB_VERSION } from 'rxdb/plugins/core';
import { FORMAT_VERSION, NewerFormatError } from '../errors';
import { takeTurns } from '../../database/in-turn';
import type { Backend } from '../platform-types';
import { SqliteInstance } from './instance';

const CREATE_TABLES = `
  BEGIN IMMEDIATE;
  CREATE TABLE documents (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    layout_id TEXT,
    deleted INTEGER NOT NULL,
    written_at REAL NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (collection, id)
  );
  CREATE INDEX documents_by_layout ON documents (collection, deleted, layout_id);
  PRAGMA user_version = ${FORMAT_VERSION};
  COMMIT;`;

async function prepare(sqlite: SQLiteDatabase): Promise<void> {
  const [header] = await sqlite.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  const version = header?.user_version ?? 0;
  if (version > FORMAT_VERSION) throw new NewerFormatError();
  await sqlite.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
  if (version === 0) await sqlite.execAsync(CREATE_TABLES);
}

/** An RxStorage on one SQLite connection, with one queue for every statement. */
export async function openSqliteBackend(fileName: string): Promise<Backend> {
  // A cached connection could be shared with another queue, whose statements would interleave.
  const sqlite = await openDatabaseAsync(fileName, { useNewConnection: true });
  try {
    await prepare(sqlite);
  } catch (error) {
    await sqlite.closeAsync();
    throw error;
  }
  const inTurn = takeTurns();
  return {
    storage: {
      name: 'expo-sqlite',
      rxdbVersion: RXDB_VERSION,
      createStorageInstance: async (params) => new SqliteInstance({ sqlite, inTurn }, params),
    },
    close: () => inTurn(() => sqlite.closeAsync()),
  };
}

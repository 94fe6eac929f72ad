import { RXDB_VERSION } from 'rxdb/plugins/core';
import { takeTurns } from '../../database/in-turn';
import type { Backend } from '../platform-types';
import { openFile } from './file';
import { SqliteInstance } from './instance';

/** An RxStorage on one SQLite connection, with one queue for every statement. */
export async function openSqliteBackend(fileName: string): Promise<Backend> {
  const sqlite = await openFile(fileName);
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

import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { FORMAT_VERSION } from '@/records/upgrades';
import { DamagedFileError, isDamage, NewerFormatError } from '../errors';
import { ROW_COLUMNS } from './rows';
import { inTransaction } from './transaction';

const CREATE_TABLES = `
  CREATE TABLE IF NOT EXISTS documents (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    layout_id TEXT,
    deleted INTEGER NOT NULL,
    written_at REAL NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (collection, id)
  );
  CREATE INDEX IF NOT EXISTS documents_by_layout ON documents (collection, deleted, layout_id);
  PRAGMA user_version = ${FORMAT_VERSION};`;

/** The indexes, and the columns that they hold, only repeat what the documents say. */
const REBUILD_COPIES = `
  REINDEX;
  UPDATE OR IGNORE documents
  SET id = data ->> 'id', layout_id = data ->> 'layoutId', deleted = data ->> '_deleted'
  WHERE json_valid(data);`;

/** A broken index or page could hide a row without any error. */
async function findFault(sqlite: SQLiteDatabase): Promise<string | null> {
  const [row] = await sqlite.getAllAsync<{ integrity_check: string }>('PRAGMA integrity_check(1)');
  return row?.integrity_check === 'ok' ? null : String(row?.integrity_check);
}

async function mend(sqlite: SQLiteDatabase): Promise<void> {
  await sqlite.execAsync(REBUILD_COPIES);
  const fault = await findFault(sqlite);
  if (fault) throw new DamagedFileError(fault);
}

async function prepare(sqlite: SQLiteDatabase): Promise<void> {
  const [header] = await sqlite.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  const version = header?.user_version ?? 0;
  if (version > FORMAT_VERSION) throw new NewerFormatError();
  if (version > 0) {
    await sqlite.getAllAsync(
      `SELECT collection, written_at, ${ROW_COLUMNS} FROM documents LIMIT 0`,
    );
  }
  if (await findFault(sqlite)) await inTransaction(sqlite, () => mend(sqlite));
  await sqlite.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
  if (version < FORMAT_VERSION) await inTransaction(sqlite, () => sqlite.execAsync(CREATE_TABLES));
}

/** Rejects, changing nothing, when the file is from a newer version or beyond mending. */
export async function openFile(name: string): Promise<SQLiteDatabase> {
  // A cached connection could be shared with another queue, whose statements would interleave.
  const sqlite = await openDatabaseAsync(name, { useNewConnection: true });
  try {
    await prepare(sqlite);
    return sqlite;
  } catch (error) {
    await sqlite.closeAsync();
    throw isDamage(error) ? new DamagedFileError(error.message) : error;
  }
}

import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { DATABASE_NAME } from '../platform-types';

// What must outlast the database is noted in a small file of its own.

type Note = 'holds-layouts' | 'files-set-aside';

async function withNotes<Value>(task: (notes: SQLiteDatabase) => Promise<Value>): Promise<Value> {
  const notes = await openDatabaseAsync(`${DATABASE_NAME}-notes.db`, { useNewConnection: true });
  try {
    await notes.execAsync(
      'CREATE TABLE IF NOT EXISTS notes (name TEXT PRIMARY KEY, value INTEGER)',
    );
    return await task(notes);
  } finally {
    await notes.closeAsync();
  }
}

/** 0 for a note never written. */
export const readNote = (name: Note): Promise<number> =>
  withNotes(async (notes) => {
    const sql = 'SELECT value FROM notes WHERE name = ?';
    const [row] = await notes.getAllAsync<{ value: number }>(sql, [name]);
    return row?.value ?? 0;
  });

/** Writes nothing to the disk when the note says so already. */
export const writeNote = (name: Note, value: number): Promise<void> =>
  withNotes(async (notes) => {
    await notes.runAsync(
      `INSERT INTO notes VALUES (?, ?)
       ON CONFLICT DO UPDATE SET value = excluded.value WHERE value <> excluded.value`,
      [name, value],
    );
  });

import type { SQLiteDatabase } from 'expo-sqlite';

export async function inTransaction<Value>(
  sqlite: SQLiteDatabase,
  task: () => Promise<Value>,
): Promise<Value> {
  try {
    await sqlite.execAsync('BEGIN IMMEDIATE');
    const value = await task();
    await sqlite.execAsync('COMMIT');
    return value;
  } catch (error) {
    // SQLite rolls back by itself after some errors, and then refuses this.
    await sqlite.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

import type { Platform } from '../platform/platform-types';
import { openDatabase, type ChangeListener, type Database } from './database';
import { takeTurns } from './in-turn';

export interface Connection {
  /** Runs the task with the database to itself: no other task here, and no other tab. */
  use<Value>(task: (database: Database) => Promise<Value>): Promise<Value>;
  close(): Promise<void>;
}

interface Listeners {
  onChange: ChangeListener;
  /** Changes made while the database was closed went unheard. */
  onReopen(): void;
}

export function connect(platform: Platform, { onChange, onReopen }: Listeners): Connection {
  const inTurn = takeTurns();
  let database: Database | undefined;
  let isSuspect = false;
  let isClosed = false;

  async function run<Value>(task: (database: Database) => Promise<Value>): Promise<Value> {
    if (isClosed) throw new Error('The library is closed');
    if (isSuspect) {
      await database?.close().catch(() => undefined);
      database = undefined;
    }
    database ??= await openDatabase(platform, onChange);
    if (isSuspect) onReopen();
    isSuspect = false;
    try {
      return await task(database);
    } catch (error) {
      // Browsers drop IndexedDB connections, and nothing works again until they are reopened.
      isSuspect = platform.isShared;
      throw error;
    }
  }

  return {
    use: (task) => inTurn(() => (platform.lock ? platform.lock(() => run(task)) : run(task))),
    close: () =>
      inTurn(async () => {
        if (isClosed) return;
        isClosed = true;
        await database?.close();
      }),
  };
}

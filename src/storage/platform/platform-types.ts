import type { RxStorage } from 'rxdb/plugins/core';

export const DATABASE_NAME = 'shunting-planner';

export interface Backend {
  storage: RxStorage<unknown, unknown>;
  close(): Promise<void>;
}

/** All that differs between a phone and a browser. */
export interface Platform {
  databaseName: string;
  /** Rejects, changing nothing, when the stored format is newer than this app's. */
  openBackend(): Promise<Backend>;
  /** Leaves a damaged database as it is, and has the next open begin a new one. */
  setAside?(): Promise<void>;
  /** Kept outside the database, so that an emptied one can be told from a new one. */
  holdsLayouts: { read(): Promise<boolean>; write(isSo: boolean): Promise<void> };
  /** Other tabs may have the same database open. */
  isShared: boolean;
  /** Keeps every other tab out while the task runs. Absent where that is needless or impossible. */
  lock?<Value>(task: () => Promise<Value>): Promise<Value>;
  /** Told when work starts and stops living in memory alone. */
  onPendingChange?(isPending: boolean): void;
  /** Told once, when there is first something to keep. */
  onFirstData?(): void;
}

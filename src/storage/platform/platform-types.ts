import type { RxStorage } from 'rxdb/plugins/core';

export interface Backend {
  storage: RxStorage<unknown, unknown>;
  close(): Promise<void>;
}

/** All that differs between a phone and a browser. */
export interface Platform {
  databaseName: string;
  /** Rejects, changing nothing, when the stored format is newer than this app's. */
  openBackend(): Promise<Backend>;
  /** Other tabs may have the same database open. */
  isShared: boolean;
  /** Keeps every other tab out while the task runs. Absent where that is needless or impossible. */
  lock?<Value>(task: () => Promise<Value>): Promise<Value>;
  /** Told when work starts and stops living in memory alone. */
  onPendingChange?(isPending: boolean): void;
  /** Told once, when there is first something to keep. */
  onFirstData?(): void;
}

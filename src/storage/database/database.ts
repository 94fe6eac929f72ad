import {
  createRxDatabase,
  INTERNAL_STORAGE_NAME,
  type RxDatabase,
  type RxStorage,
} from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { checksumOf } from '../documents/checksum';
import type { CarsDocument, LayoutDocument, TracksDocument } from '../documents/layout-documents';
import type { PlanDocument, TargetsDocument } from '../documents/plan-documents';
import { collections } from '../documents/schemas';
import type { Platform } from '../platform/platform-types';
import { Collection } from './collection';

export interface Database {
  layouts: Collection<LayoutDocument>;
  tracks: Collection<TracksDocument>;
  cars: Collection<CarsDocument>;
  plans: Collection<PlanDocument>;
  targets: Collection<TargetsDocument>;
  /** Updates the platform's `holdsLayouts`. Failing to is no reason to fail a write. */
  noteLayoutsHeld(isSo: boolean): Promise<void>;
  close(): Promise<void>;
}

/** Told of each layout or plan that another tab writes. */
export type ChangeListener = (layoutId: string, planId?: string) => void;

/** RxDB's own needs `crypto.subtle`. It only ever hashes schemas here, which are text. */
const hashFunction = async (input: unknown): Promise<string> => String(checksumOf(String(input)));

/**
 * RxDB notes each collection's schema, and refuses the whole database (DB6) once that note differs,
 * by a new field or by damage. Documents carry their own format here, so its notes stay in memory.
 */
const withNotesInMemory = (storage: RxStorage<unknown, unknown>): RxStorage<unknown, unknown> => ({
  name: storage.name,
  rxdbVersion: storage.rxdbVersion,
  createStorageInstance: (params) =>
    params.collectionName === INTERNAL_STORAGE_NAME
      ? getRxStorageMemory().createStorageInstance({ ...params, options: {} })
      : storage.createStorageInstance(params),
});

export async function openDatabase(
  platform: Platform,
  onChange: ChangeListener,
): Promise<Database> {
  // The schemas are worked out while the backend opens.
  const [backend, schemas] = await Promise.all([platform.openBackend(), collections()]);
  let rxdb: RxDatabase | undefined;
  const close = async (): Promise<void> => {
    try {
      await rxdb?.close();
    } finally {
      await backend.close();
    }
  };
  try {
    rxdb = await createRxDatabase({
      name: platform.databaseName,
      storage: withNotesInMemory(backend.storage),
      multiInstance: platform.isShared,
      hashFunction,
    });
    const { token } = rxdb;
    const { layouts, tracks, cars, plans, targets } = await rxdb.addCollections(schemas);
    // RxDB keeps the last 100 versions written for its query cache, which is not used.
    for (const collection of [layouts, tracks, cars, plans, targets]) {
      collection._changeEventBuffer.limit = 1;
    }
    rxdb.eventBulks$.subscribe(({ collectionName, context, events }) => {
      if (context === token) return;
      for (const { documentId, documentData } of events) {
        if (collectionName === layouts.name) onChange(documentId);
        if (collectionName === plans.name) onChange(documentData.layoutId, documentId);
      }
    });
    return {
      layouts: new Collection(layouts.storageInstance, token),
      tracks: new Collection(tracks.storageInstance, token),
      cars: new Collection(cars.storageInstance, token),
      plans: new Collection(plans.storageInstance, token),
      targets: new Collection(targets.storageInstance, token),
      noteLayoutsHeld: (isSo) => platform.holdsLayouts.write(isSo).catch(() => undefined),
      close,
    };
  } catch (error) {
    await close().catch(() => undefined);
    throw error;
  }
}

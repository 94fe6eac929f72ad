import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { createRxDatabase, type RxDatabase } from 'rxdb/plugins/core';
import { Collection } from './collection';
import type { CarsDocument, LayoutDocument, TracksDocument } from '../documents/layout-documents';
import type { PlanDocument, TargetsDocument } from '../documents/plan-documents';
import type { Platform } from '../platform/platform-types';
import { collections } from '../documents/schemas';

export interface Database {
  layouts: Collection<LayoutDocument>;
  tracks: Collection<TracksDocument>;
  cars: Collection<CarsDocument>;
  plans: Collection<PlanDocument>;
  targets: Collection<TargetsDocument>;
  close(): Promise<void>;
}

/** Told of each layout or plan that another tab writes. */
export type ChangeListener = (layoutId: string, planId?: string) => void;

/** RxDB's own needs `crypto.subtle`. It only ever hashes schemas here, which are text. */
const hashFunction = async (input: unknown): Promise<string> =>
  bytesToHex(sha256(utf8ToBytes(String(input))));

export async function openDatabase(
  platform: Platform,
  onChange: ChangeListener,
): Promise<Database> {
  const backend = await platform.openBackend();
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
      storage: backend.storage,
      multiInstance: platform.isShared,
      hashFunction,
    });
    const { token } = rxdb;
    const { layouts, tracks, cars, plans, targets } = await rxdb.addCollections(collections());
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
      close,
    };
  } catch (error) {
    await close().catch(() => undefined);
    throw error;
  }
}

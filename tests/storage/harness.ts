import Sqlite from 'better-sqlite3';
import { merge, Subject } from 'rxjs';
import { takeTurns } from '@/storage/database/in-turn';
import { openLibraryOn } from '@/storage/library/library';
import { platform } from '@/storage/platform/platform';
import { findInconsistency } from '@/yard/consistency';
import { pathOf, resetDatabases } from './expo-sqlite';
import { contentsOf } from './samples';

const libraries = [];
let inconsistencies = [];

/** A library that records its notices, and is watched for ever showing an inconsistent plan. */
export async function open(overrides = {}) {
  const library = await openLibraryOn({ ...platform, ...overrides });
  const notices = [];
  library.onNotice((notice) => notices.push(notice));
  library.store.subscribe(({ layouts, plans }) => {
    for (const plan of plans.values()) {
      const layout = layouts.get(plan.layoutId);
      if (!layout || findInconsistency(layout, plan)) inconsistencies.push(plan);
    }
  });
  libraries.push(library);
  return { ...library, notices, state: library.store.getState };
}

async function closeAll() {
  for (const library of libraries.splice(0)) await library.close();
}

export async function relaunch() {
  await closeAll();
  return open();
}

export const storedContents = async () => contentsOf(await relaunch());

export async function openWith(...items) {
  await (await open()).addAll(items);
  const library = await relaunch();
  await contentsOf(library);
  return library;
}

export async function cleanUp() {
  await closeAll();
  resetDatabases();
  const seen = inconsistencies;
  inconsistencies = [];
  expect(seen).toEqual([]);
}

export function withFile(task) {
  const connection = new Sqlite(pathOf());
  try {
    return task(connection);
  } finally {
    connection.close();
  }
}

/** Rows in the file, tombstones included, apart from RxDB's own. */
export const countRows = () =>
  withFile((file) =>
    file.prepare("SELECT count(*) FROM documents WHERE collection NOT GLOB '_*'").pluck().get(),
  );

/** Two tabs on one file, under one lock. Neither hears of the other's writes until `deliver`. */
export async function openTabs(...items) {
  await (await open()).addAll(items);
  await closeAll();
  const lock = takeTurns();
  const inboxes = [new Map(), new Map()];
  const inTransit = [];
  const tabs = [];
  for (const me of [0, 1]) {
    const openBackend = async () => {
      const { storage, close } = await platform.openBackend();
      const createStorageInstance = async (params) => {
        const name = params.collectionName;
        const instance = await storage.createStorageInstance(params);
        const own = instance.changeStream();
        own.subscribe((bulk) => inTransit.push(() => inboxes[1 - me].get(name)?.next(bulk)));
        const inbox = new Subject();
        inboxes[me].set(name, inbox);
        return Object.assign(instance, { changeStream: () => merge(own, inbox) });
      };
      return { storage: { ...storage, createStorageInstance }, close };
    };
    tabs.push(await open({ databaseName: `tab-${me}`, openBackend, lock, isShared: true }));
    await contentsOf(tabs[me]);
  }
  async function deliver() {
    for (const tab of tabs) await tab.flush();
    for (const send of inTransit.splice(0)) send();
    for (const tab of tabs) await tab.flush();
  }
  return { a: tabs[0], b: tabs[1], deliver };
}

import { openLibrary } from '@/storage/open-library';
import { contentsOf } from './samples';

export { yard } from './samples';
export { contentsOf, openLibrary };

const COLLECTIONS = ['layouts', 'tracks', 'cars', 'plans', 'targets'];

const resultOf = (request) =>
  new Promise((done) => (request.onsuccess = () => done(request.result)));

/** Runs a task on a collection's object store, behind the app's back. */
export async function withDocuments(collection, task) {
  const database = await resultOf(indexedDB.open(`rxdb-dexie-shunting-planner--0--${collection}`));
  const value = await task(database.transaction('docs', 'readwrite').objectStore('docs'), resultOf);
  database.close();
  return value;
}

export async function launch() {
  const library = await openLibrary();
  const contents = await contentsOf(library);
  const { damaged, wasEmptied } = library.store.getState();
  await library.close();
  return { contents, damaged: [...damaged.values()], wasEmptied };
}

/** Lets so many writes through and none after them, which leaves what a kill would. */
async function isKilledAfter(allowed) {
  const store = IDBObjectStore.prototype;
  const { put, delete: erase } = store;
  let writes = 0;
  const unlessKilled = (write) =>
    function (...args) {
      if (writes++ >= allowed) throw new Error('Killed');
      return write.apply(this, args);
    };
  Object.assign(store, { put: unlessKilled(put), delete: unlessKilled(erase) });
  const library = await openLibrary();
  const isKilled = writes > allowed;
  await library.close();
  Object.assign(store, { put, delete: erase });
  return isKilled;
}

/** What the next launch finds after a kill at each write of opening today's documents. */
export async function launchesAfterKills() {
  const each = (task) =>
    Promise.all(
      COLLECTIONS.map((name, at) => withDocuments(name, (documents) => task(documents, at))),
    );
  const originals = await each((documents) => resultOf(documents.getAll()));
  const launches = [];
  for (let isKilled = true; isKilled;) {
    isKilled = await isKilledAfter(launches.length);
    launches.push(await launch());
    await each((documents, at) => {
      documents.clear();
      for (const original of originals[at]) documents.put(original);
    });
  }
  return launches;
}

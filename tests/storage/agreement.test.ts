import fc from 'fast-check';
import { fillWithDefaultSettings, normalizeMangoQuery, prepareQuery } from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { openSqliteBackend } from '@/storage/platform/sqlite/backend';
import { onStatement, resetDatabases } from './expo-sqlite';

jest.mock('expo-sqlite', () => require('./expo-sqlite'));

const key = { type: 'string', maxLength: 10 };
const schema = fillWithDefaultSettings({
  version: 0,
  primaryKey: 'id',
  type: 'object',
  properties: { id: key, layoutId: key, size: { type: 'number' } },
  required: ['id', 'layoutId'],
  indexes: ['layoutId'],
});

let backend;
let collections = 0;
beforeAll(async () => (backend = await openSqliteBackend('agreement.db')));
afterAll(() => resetDatabases());

async function instanceOf(storage) {
  const instance = await storage.createStorageInstance({
    databaseInstanceToken: 'token',
    databaseName: 'agreement',
    collectionName: `things${collections++}`,
    schema,
    options: {},
    multiInstance: false,
    devMode: false,
  });
  const events = [];
  instance.changeStream().subscribe((bulk) => events.push([bulk.events, bulk.checkpoint]));
  return { instance, events };
}

const documentOf = (fields, time) => ({
  ...fields,
  _attachments: {},
  _rev: `${time}-test`,
  _meta: { lwt: time },
});

const id = fc.constantFrom('a', 'b', 'c', 'd', 'e', "f'", 'g|1');
const layoutId = fc.constantFrom('x', 'y');
const always = { noNullPrototype: true };
const fields = fc.record({ id, layoutId, size: fc.nat(3), _deleted: fc.boolean() }, always);
const row = fc.record({ fields, basis: fc.constantFrom('stored', 'stored', 'none', 'old') });
const selector = fc.record(
  {
    _deleted: fc.boolean(),
    layoutId: fc.oneof(layoutId, fc.record({ $ne: layoutId }, always)),
    size: fc.record({ $gte: fc.nat(3) }, always),
  },
  { ...always, requiredKeys: ['_deleted'] },
);
const sort = fc.constantFrom([{ id: 'asc' }], [{ size: 'desc' }]);
const limit = fc.constantFrom(undefined, 1, 3);
const operation = fc.oneof(
  fc.record({ write: fc.uniqueArray(row, { minLength: 1, selector: (each) => each.fields.id }) }),
  fc.record({ find: fc.uniqueArray(id), withDeleted: fc.boolean() }),
  fc.record({ query: fc.record({ selector, sort, skip: fc.nat(2), limit }) }),
  fc.record({ count: selector }),
  fc.record({ cleanup: fc.constantFrom(0, 1e15) }),
);

const prepare = (query) => prepareQuery(schema, normalizeMangoQuery(schema, query));

async function run(instance, { write, find, withDeleted, query, count, cleanup }, time) {
  if (query) return (await instance.query(prepare(query))).documents;
  if (count) return (await instance.count(prepare({ selector: count }))).count;
  if (find) {
    const found = await instance.findDocumentsById(find, withDeleted);
    return Object.fromEntries(found.map((document) => [document.id, document]));
  }
  if (!write) return instance.cleanup(cleanup);
  const rows = [];
  for (const { fields: values, basis } of write) {
    const [stored] = await instance.findDocumentsById([values.id], true);
    const previous = stored && { stored, old: { ...stored, _rev: '1-old' } }[basis];
    rows.push({ document: documentOf(values, time), previous });
  }
  const { error } = await instance.bulkWrite(rows, 'test');
  return error.map(({ status, documentId, documentInDb }) => [status, documentId, documentInDb]);
}

test('the SQLite storage agrees with RxDB’s memory storage over random operations', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(operation, { minLength: 30, maxLength: 30 }), async (operations) => {
      const sqlite = await instanceOf(backend.storage);
      const memory = await instanceOf(getRxStorageMemory());
      for (const [index, each] of operations.entries()) {
        const expected = await run(memory.instance, each, index + 2);
        expect(await run(sqlite.instance, each, index + 2)).toEqual(expected);
      }
      expect(sqlite.events).toEqual(memory.events);
      await memory.instance.remove();
      await sqlite.instance.remove();
    }),
    { seed: 2, numRuns: 50 },
  );
}, 30_000);

test('a write whose commit fails stores none of its rows and announces nothing', async () => {
  const { instance, events } = await instanceOf(backend.storage);
  const rows = ['a', 'b'].map((each) => ({
    document: documentOf({ id: each, layoutId: 'x', _deleted: false }, 2),
  }));
  onStatement((sql) => sql === 'COMMIT' && Promise.reject(new Error('disk I/O error')));
  await expect(instance.bulkWrite(rows, 'test')).rejects.toThrow('disk I/O error');
  onStatement(() => {});
  expect(await instance.findDocumentsById(['a', 'b'], true)).toEqual([]);
  expect(events).toEqual([]);
});

test('the connection logs ahead and syncs fully', async () => {
  const { sqlite } = (await instanceOf(backend.storage)).instance.internals;
  expect(await sqlite.getAllAsync('PRAGMA journal_mode')).toEqual([{ journal_mode: 'wal' }]);
  expect(await sqlite.getAllAsync('PRAGMA synchronous')).toEqual([{ synchronous: 2 }]);
});

/* global storage, library */
import { expect, test } from '@playwright/test';
import releasedDatabases from '../storage/format-1/indexeddb.json';
import { serveStorage } from '../storage/in-browser';
import { RELEASED } from '../transfer/format-1';

let server;
test.beforeAll(async () => (server = await serveStorage(require.resolve('../storage/page'))));
test.afterAll(() => server.close());

async function openTab(context, { isFirst = false } = {}) {
  const page = await context.newPage();
  await page.goto(server.url);
  await page.evaluate(async (fills) => {
    window.library = await storage.openLibrary();
    if (fills) await library.addAll([storage.yard]);
    await storage.contentsOf(library);
  }, isFirst);
  return page;
}

const planNames = (page) =>
  page.evaluate(async () => {
    const [{ plans }] = await storage.contentsOf(library);
    return plans.map(({ name }) => name).sort();
  });

const rename = (page, name) =>
  page.evaluate((to) => library.savePlan({ ...storage.yard.plans[0], name: to }), name);

const isGuarded = (page) =>
  page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));

test('two tabs follow each other, and keep both sides of a conflict', async ({ context }) => {
  const a = await openTab(context, { isFirst: true });
  const b = await openTab(context);
  await rename(a, 'Seen');
  await expect.poll(() => planNames(b)).toEqual(['Seen']);

  await a.evaluate(
    () =>
      new Promise((isHeld) =>
        navigator.locks.request('shunting-planner', () => {
          isHeld();
          return new Promise((release) => (window.release = release));
        }),
      ),
  );
  await rename(a, 'First');
  await rename(b, 'Second');
  expect(await isGuarded(b)).toBe(true);
  await a.evaluate(() => window.release());
  for (const tab of [a, b]) {
    await expect.poll(() => planNames(tab)).toEqual(['First', 'Second (copy)']);
  }
  await expect.poll(() => isGuarded(b)).toBe(false);
});

test('a save succeeds after the browser drops its connections', async ({ context }) => {
  const page = await openTab(context, { isFirst: true });
  await page.evaluate(() => {
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...args) {
      IDBDatabase.prototype.transaction = transaction;
      this.close();
      return transaction.apply(this, args);
    };
  });
  await rename(page, 'Kept');
  await page.evaluate(() => library.flush());
  expect(await planNames(await openTab(context))).toEqual(['Kept']);
});

test('data from a newer version is refused and left alone', async ({ page }) => {
  await page.goto(server.url);
  const outcome = await page.evaluate(async () => {
    await new Promise((done) => (indexedDB.open('shunting-planner', 3).onsuccess = done));
    const { name } = await storage.openLibrary().catch((error) => error);
    return [name, await indexedDB.databases()];
  });
  expect(outcome).toEqual(['NewerFormatError', [{ name: 'shunting-planner', version: 3 }]]);
});

/** What a launch finds. */
const launch = (page) => page.evaluate(() => storage.launch());

async function installReleasedData(page) {
  const origin = new URL(server.url).origin;
  const origins = [{ origin, localStorage: [], indexedDB: releasedDatabases }];
  await page.context().setStorageState({ cookies: [], origins });
  await page.goto(server.url);
}

test('what version 1.0.0 stored opens whole, also after a kill at each write of the upgrade', async ({
  page,
}) => {
  test.slow();
  await installReleasedData(page);
  const launches = await page.evaluate(() => storage.launchesAfterKills());
  expect(launches.length).toBeGreaterThan(20);
  for (const found of launches) {
    expect(found).toEqual({ contents: RELEASED, damaged: [], wasEmptied: false });
  }
});

test('a changed record is named, and emptied databases are reported', async ({ page }) => {
  await installReleasedData(page);
  await launch(page);
  await page.evaluate(() =>
    storage.withDocuments('layouts', async (documents, resultOf) =>
      documents.put({ ...(await resultOf(documents.get('twin'))), locoLengthCm: 16 }),
    ),
  );
  expect(await launch(page)).toEqual({
    contents: [RELEASED[0]],
    damaged: [{ what: 'layout', id: 'twin', name: 'Mühle & <Söhne>', layoutId: null }],
    wasEmptied: false,
  });
  await page.evaluate(async () => {
    for (const { name } of await indexedDB.databases()) {
      await new Promise((done) => (indexedDB.deleteDatabase(name).onsuccess = done));
    }
  });
  expect(await launch(page)).toEqual({ contents: [], damaged: [], wasEmptied: true });
});

test('a tab of the older version is named as the reason, and closing it is enough', async ({
  context,
}) => {
  const [older, page] = [await context.newPage(), await context.newPage()];
  await Promise.all([older.goto(server.url), page.goto(server.url)]);
  await older.evaluate(
    () =>
      new Promise(
        (done) => ((window.held = indexedDB.open('shunting-planner', 1)).onsuccess = () => done()),
      ),
  );
  const open = () =>
    page.evaluate(() =>
      storage.openLibrary().then(
        () => 'open',
        ({ name }) => name,
      ),
    );
  expect(await open()).toBe('OlderTabError');
  await older.close();
  expect(await open()).toBe('open');
});

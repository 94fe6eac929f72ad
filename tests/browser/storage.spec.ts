/* global storage, library */
import { expect, test } from '@playwright/test';
import { serveStorage } from '../storage/in-browser';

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

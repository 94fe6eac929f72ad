import { execFileSync } from 'node:child_process';
import {
  appendFileSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
  mkdirSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { unzipSync } from 'fflate';
import { filesIn, writeServiceWorker } from '../../tools/installable';
import { serve } from '../../tools/static-server';
import { expect, test as base } from '../support/browser/test';
import { doMainJob, move, seeCars, startPlan } from '../support/drivers';

/** Each test has the release archive to itself, unpacked outside the checkout. */
const test = base.extend({
  async site({}, provide) {
    const scratch = mkdtempSync(join(tmpdir(), 'shunting-release-'));
    execFileSync(process.execPath, ['--import', 'tsx', 'tools/package.ts', scratch]);
    const [zip] = readdirSync(scratch);
    for (const [name, bytes] of Object.entries(unzipSync(readFileSync(join(scratch, zip))))) {
      if (name.endsWith('/')) continue;
      mkdirSync(dirname(join(scratch, name)), { recursive: true });
      writeFileSync(join(scratch, name), bytes);
    }
    const folder = join(scratch, zip.replace(/\.zip$/, ''));
    const server = await serve(folder);
    await provide({ folder, ...server });
    await server.close();
    rmSync(scratch, { recursive: true });
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

test.use({ installs: true });

async function install(page) {
  await page.goto('/');
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

/** The same app under a new script name, which says that it is the new one. */
async function publishUpdate(folder) {
  const files = filesIn(folder);
  const script = files.find((file) => /^_expo.*\.js$/.test(file));
  const next = script.replace(/-\w+\.js$/, `-${'0'.repeat(32)}.js`);
  renameSync(join(folder, script), join(folder, next));
  appendFileSync(join(folder, next), '\nwindow.isUpdated = true;');
  for (const page of files.filter((file) => file.endsWith('.html'))) {
    writeFileSync(
      join(folder, page),
      readFileSync(join(folder, page), 'utf8').replace(script, next),
    );
  }
  await writeServiceWorker(folder);
}

test('the unpacked archive does the main job', async ({ page, user, site }) => {
  expect(readFileSync(join(site.folder, 'LICENSE.txt'), 'utf8')).toContain('MIT License');
  await page.goto('/');
  await doMainJob(user);
});

test('a plain server has a page for every route', async ({ site, request }) => {
  const home = await (await request.get('/')).text();
  const routes = readdirSync('src/app').filter((file) => /^(?!index)[a-z]/.test(file));
  expect(routes).toContain('planner.tsx');
  for (const route of routes) {
    const response = await request.get(`${site.url}/${route.replace('.tsx', '')}/?plan=1`);
    expect([route, response.status(), await response.text()]).toEqual([route, 200, home]);
  }
});

test('Chromium finds the manifest and its icons fit to install', async ({ page, context }) => {
  await install(page);
  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ name: 'Shunting Planner', display: 'standalone' });
  for (const { src, sizes } of JSON.parse(data).icons) {
    const png = await (await page.request.get(src)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});

test('the page is refused any other origin', async ({ page, server, faults }) => {
  await page.goto('/');
  const outcome = await page.evaluate(
    (url) =>
      fetch(url, { mode: 'no-cors' }).then(
        () => 'fetched',
        () => 'refused',
      ),
    server.url,
  );
  expect(outcome).toBe('refused');
  await expect.poll(() => faults.join()).toMatch(/Content Security Policy/);
  faults.splice(0);
});

test('with its server gone, it starts, works and opens a deep link', async ({
  page,
  context,
  user,
  site,
}) => {
  await install(page);
  await site.close();
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await page.reload();
  await startPlan(user);
  await move(user, 'Y', 'B');
  await user.relaunch(page.url());
  await seeCars(user, { A: 'Z', B: 'XY' });
  const fonts = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
  expect(new Set(fonts)).toEqual(new Set(['loaded']));
  await user.tap('Export PDF');
  await user.readsSheet([/Mill Yard/]);
});

test('an update waits for the next launch and keeps the work', async ({ page, user, site }) => {
  await install(page);
  await startPlan(user);
  await move(user, 'X', 'B');
  await publishUpdate(site.folder);
  await page.evaluate(() => {
    navigator.serviceWorker.addEventListener(
      'controllerchange',
      () => (window.hasNewWorker = true),
    );
    document.dispatchEvent(new Event('visibilitychange'));
  });
  const state = () =>
    page.evaluate(() => [
      window.hasNewWorker,
      navigator.serviceWorker.controller.state,
      window.isUpdated,
    ]);
  await expect.poll(state).toEqual([true, 'activated', undefined]);

  await move(user, 'Y', 'B');
  expect(await state()).toEqual([true, 'activated', undefined]);

  await site.close();
  await user.relaunch(page.url());
  await seeCars(user, { A: 'Z', B: 'YX' });
  expect(await page.evaluate(() => window.isUpdated)).toBe(true);
});

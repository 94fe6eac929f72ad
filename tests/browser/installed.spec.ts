import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, extname, join } from 'node:path';
import { unzipSync } from 'fflate';
import sirv from 'sirv';
import { listen } from '../../tools/static-server';
import { archive } from '../../tools/web/archive';
import { filesIn, rewrite, scriptsIn } from '../../tools/web/files';
import { writeServiceWorker } from '../../tools/web/service-worker';
import { expect, test as base, WEB_DIR } from '../support/browser/test';
import { doMainJob, move, seeCars, startPlan } from '../support/drivers';

const DROPPED = /(^|\/)([_.]|node_modules\/)/;

/** Unpacks the release as free hosts publish it: without the files that they drop. */
function publish(release, folder) {
  for (const [path, bytes] of Object.entries(release)) {
    const name = path.replace(/^[^/]+\//, '');
    if (path.endsWith('/') || DROPPED.test(name)) continue;
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), bytes);
  }
}

/** Sends /planner on to /planner/ and has the app's 404 page, as Apache or nginx would. */
function plainHost(root, folder) {
  const files = sirv(root, { dev: true });
  return (request, response) => {
    const { pathname, search } = new URL(request.url, 'http://host');
    const path = join(root, decodeURI(pathname));
    if (!existsSync(path)) response.writeHead(404).end(readFileSync(join(folder, '404.html')));
    else if (extname(path)) files(request, response);
    else if (pathname.endsWith('/')) response.end(readFileSync(join(path, 'index.html')));
    else response.writeHead(301, { location: `${pathname}/${search}` }).end();
  };
}

/** Each test has the release to itself, outside the checkout, at `at` on a site of its own. */
const test = base.extend({
  release: [({}, provide) => provide(unzipSync(archive(WEB_DIR))), { scope: 'worker' }],
  at: ['/club%20site/yard/', { option: true }],
  async site({ release, at }, provide) {
    const root = mkdtempSync(join(tmpdir(), 'shunting-release-'));
    const folder = join(root, decodeURI(at));
    publish(release, folder);
    const server = await listen(plainHost(root, folder));
    await provide({ ...server, folder, home: server.url + at });
    await server.close();
    rmSync(root, { recursive: true });
  },
  baseURL: ({ site }, provide) => provide(site.url),
});

test.use({ installs: true });

async function install(page, site) {
  await page.goto(site.home);
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

/** The same app under new script names, which say that they are the new ones. */
async function publishUpdate(folder) {
  const renamed = (text) => text.replace(/-[0-9a-f]{32}\.js/g, `-${'0'.repeat(32)}.js`);
  for (const script of scriptsIn(folder)) {
    rewrite(script, (text) => `${renamed(text)}\nwindow.isUpdated = true;`);
    renameSync(script, renamed(script));
  }
  for (const page of filesIn(folder).filter((file) => file.endsWith('.html'))) {
    rewrite(join(folder, page), renamed);
  }
  await writeServiceWorker(folder);
}

/** From the Planner. The readers of files are scripts of their own. */
async function readsRoster(user) {
  await user.tap('Back');
  await user.hears('New plan');
  await user.tap('Back');
  await user.choosesFiles('Import', [
    { name: 'cars.csv', text: 'Label,Length (cm)\nATSF 142857,14' },
  ]);
  await user.sees(/ATSF 142857/);
}

test('the archive has its licence, and no file that a host would drop', ({ release }) => {
  expect(Object.keys(release).filter((path) => DROPPED.test(path))).toEqual([]);
  const [, licence] = Object.entries(release).find(([path]) => path.endsWith('/LICENSE.txt'));
  expect(Buffer.from(licence).toString()).toContain('MIT License');
});

test.describe('in a folder named like a screen, with no service worker', () => {
  test.use({ at: '/planner/', installs: false });

  test('it does the main job', async ({ page, user, site }) => {
    await page.goto(site.home);
    await doMainJob({ ...user, relaunch: () => user.relaunch(site.home) });
    expect(page.url()).toContain(`${site.home}planner?plan=`);
    await page.reload();
    await seeCars(user, { B: 'ZXY' });
  });

  test('a wrong address leads home', async ({ page, user, site, faults }) => {
    await page.goto(`${site.home}no/such/page`, { waitUntil: 'commit' });
    await user.sees('No layouts yet');
    expect(page.url()).toBe(site.home);
    expect(faults.splice(0).filter((fault) => !fault.includes('404'))).toEqual([]);
  });

  test('every route has a page, however a host spells it', async ({ page, user, site }) => {
    const routes = readdirSync('src/app').filter((file) => /^(?!index)[a-z]/.test(file));
    expect(routes).toContain('planner.tsx');
    for (const route of routes) {
      expect((await page.request.get(site.home + route.replace('.tsx', ''))).status()).toBe(200);
    }
    for (const spelling of ['layout.html', 'layout/index.html']) {
      await page.goto(site.home + spelling);
      await user.sees('New layout');
    }
  });
});

test('Chromium finds the manifest and its icons fit to install', async ({
  page,
  context,
  site,
}) => {
  await install(page, site);
  const session = await context.newCDPSession(page);
  const { errors, manifest } = await session.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { home } = site;
  expect(manifest).toMatchObject({
    name: 'Shunting Planner',
    id: home,
    startUrl: home,
    scope: home,
  });
  const { icons } = JSON.parse(readFileSync(join(site.folder, 'manifest.webmanifest'), 'utf8'));
  for (const { src, sizes } of icons) {
    const png = await (await page.request.get(new URL(src, home).href)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});

test('the page is refused any other origin', async ({ page, server, site, faults }) => {
  await page.goto(site.home);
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

// Left alone, Chromium takes every name under .localhost to this machine, and so to this server.
test('the test browser resolves no name but localhost', async ({ page, site, faults }) => {
  await expect(page.goto(site.home.replace('127.0.0.1', 'elsewhere.localhost'))).rejects.toThrow(
    /ERR_NAME_NOT_RESOLVED/,
  );
  faults.splice(0);
});

test('with its server gone, it starts, works and opens a deep link', async ({
  page,
  context,
  user,
  site,
}) => {
  await install(page, site);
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
  await readsRoster(user);
});

test.describe('at the root of a site', () => {
  test.use({ at: '/' });

  test('an update waits for the next launch and keeps the work', async ({ page, user, site }) => {
    await install(page, site);
    // An installed app looks here for its updates, whichever version installed it.
    expect(await page.evaluate(() => navigator.serviceWorker.controller.scriptURL)).toBe(
      `${site.url}/service-worker.js`,
    );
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

    const planner = page.url();
    await site.close();
    await readsRoster(user);

    await user.relaunch(planner);
    await seeCars(user, { A: 'Z', B: 'YX' });
    expect(await page.evaluate(() => window.isUpdated)).toBe(true);
  });
});

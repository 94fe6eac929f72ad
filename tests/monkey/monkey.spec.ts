/** `npm run monkey`: a clumsy user, who presses anything anywhere. Too slow for every change. */
import fc from 'fast-check';
import { expect, test } from '../support/browser/test';
import { doubleTap, drag, slip, tapAt } from '../support/browser/touch';
import { READY_MADE } from '../support/drawn-plans';
import { backupOf } from '../support/drivers';
import { ALDER } from '../support/jmri';
import { makeLayout, makePlan, move, target, wordyYard } from '../support/yards';
import { look } from './sight';

const SEED = Number(process.env.MONKEY_SEED ?? 1);
const ACTIONS = Number(process.env.MONKEY_ACTIONS ?? 2000);
const HOME_EVERY = 100;

const plans = [
  makePlan({ targets: [target('Z', 'B', 1), target('X', 'B', 2)], moves: [move('A', 'B', 'X')] }),
  makePlan({ id: 'stuck', name: 'Stuck', targets: [target('Z', 'A', 1), target('X', 'B', 2)] }),
];
const MILL = backupOf({ layout: makeLayout({ tracks: { A: 100, B: 20 } }), plans });
const TRACK_PLANS = READY_MADE.map(({ layout, plan }) => backupOf({ layout, plans: [plan] }));
const FILES = [
  [MILL],
  [TRACK_PLANS[0]],
  [backupOf(wordyYard(4, 5))],
  ALDER,
  [{ name: 'cars.csv', text: 'Road,Number,Length (mm)\nATSF,142857,145\nSTL&SF,126873,161' }],
  [{ name: 'unclear.csv', text: 'SP 1,2,14.5\nSP 2,1,16\nUP 3,1,long' }],
  [{ name: 'letter.txt', text: 'Dear Sir' }],
];
const LENGTHS = ['12', '14,5', '60', '90', '120', '0', '1', '', `3' 6"`, '12.555'];
const WORDS = ['ATSF 142857', 'Freight 1', 'Lead', 'A', '', 'מסילה', '<b>&', 'SP 1, 14\nUP 2, 16'];
/** In the order tried. */
const WAYS_OUT = ['Discard', 'Go to layouts', 'Close', 'Back'];

async function goHome(page) {
  for (let presses = 0; presses < 60; presses++) {
    const { controls, screen, hasDialog } = await look(page);
    if (screen === '/' && !hasDialog) return;
    const [wayOut] = WAYS_OUT.flatMap((name) => controls.filter((each) => each.name === name));
    if (wayOut) await tapAt(page, wayOut);
    await page.waitForTimeout(200);
  }
  throw new Error(`A dead end at ${page.url()}`);
}

test(`${ACTIONS} random actions from seed ${SEED}`, async ({ page, user, faults }) => {
  const draws = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: 12 * ACTIONS });
  const below = (count) => draws.pop() % count;
  const pick = (items) => items[below(items.length)];
  await page.goto('/');
  for (const backup of [MILL, TRACK_PLANS[1 + (SEED % (TRACK_PLANS.length - 1))]]) {
    await user.choosesFiles('Import', [backup]);
    await user.tap('Add');
  }
  page.on('dialog', (leaving) => leaving.accept());
  page.on('filechooser', (chooser) =>
    chooser
      .setFiles(
        pick(FILES)
          .slice(0, chooser.isMultiple() ? undefined : 1)
          .map(({ name, text }) => ({ name, mimeType: '', buffer: Buffer.from(text) })),
      )
      // The next random action may have reloaded the page already.
      .catch(() => undefined),
  );

  // Of two controls it takes the kind that it has pressed less, so that it gets everywhere.
  const counts = new Map();
  const countOf = (key) => counts.get(key) ?? 0;
  const kindOf = (screen, { name }) => `${screen} ${name.replace(/\d+|,.*/g, '')}`;
  function choose({ screen, controls }) {
    const [least] = [pick(controls), pick(controls)].sort(
      (a, b) => countOf(kindOf(screen, a)) - countOf(kindOf(screen, b)),
    );
    counts.set(kindOf(screen, least), countOf(kindOf(screen, least)) + 1);
    return least;
  }

  async function tap(control) {
    await tapAt(page, control);
    if (!control.isField) return;
    await page.keyboard.press('ControlOrMeta+A');
    await page.keyboard.insertText(pick(/name|label|rows/i.test(control.name) ? WORDS : LENGTHS));
    if (below(3) === 0) await page.keyboard.press('Enter');
  }
  const anywhere = () => ({ x: 5 + below(380), y: 5 + below(830) });
  const GESTURES = [
    [62, tap],
    [10, (control) => doubleTap(page, control)],
    [8, (control) => slip(page, control, { x: below(25) - 12, y: below(25) - 12 })],
    [8, (control, { controls }) => drag(page, control, pick(controls))],
    [7, () => drag(page, anywhere(), anywhere())],
    [3, () => page.evaluate(() => navigation.canGoBack && history.back())],
    [2, () => page.reload()],
  ].flatMap(([share, gesture]) => Array(share).fill(gesture));

  const visits = {};
  for (let action = 1; action <= ACTIONS; action++) {
    let sight;
    await expect(async () => {
      // A swipe to the right can take the browser back, out of the app.
      if (page.url() === 'about:blank') await page.goto('/');
      sight = await look(page);
      expect(sight.controls, 'something to press').not.toEqual([]);
    }).toPass({ timeout: 20_000, intervals: [50] });
    expect({ action, faults, hasCrashed: sight.hasCrashed }).toEqual({
      action,
      faults: [],
      hasCrashed: false,
    });
    visits[sight.screen] = (visits[sight.screen] ?? 0) + 1;
    if (action % HOME_EVERY !== 0) {
      await pick(GESTURES)(choose(sight), sight);
      continue;
    }
    await goHome(page);
    // One button among dozens leads to the importers, so chance alone seldom gets there.
    await user.tap('Import');
    await page.waitForURL(/import/);
  }
  console.log('Actions on each screen:', visits, `Kinds of control pressed: ${counts.size}`);

  page.removeAllListeners('filechooser');
  await user.relaunch();
  await user.tap(/^Add Club Yard/);
  await user.relaunch();
  const backup = await user.takesFile('Back up');
  await user.reinstalls();
  await user.choosesFiles('Import', [backup]);
  await user.tap('Add');
  await user.hears(/^Plans for /);
  await user.relaunch();
  const byId = (a, b) => a.id.localeCompare(b.id);
  const contents = ({ text }) =>
    JSON.parse(text)
      .layouts.sort(byId)
      .map((layout) => ({ ...layout, plans: layout.plans.sort(byId) }));
  expect(contents(await user.takesFile('Back up'))).toEqual(contents(backup));
});

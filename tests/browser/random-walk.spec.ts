import fc from 'fast-check';
import { freshLayout, readModel, TRACKS, yardAfter } from '../support/browser/model';
import { expect, test } from '../support/browser/test';
import { userOf } from '../support/browser/user';
import { backupOf, car, move, seeCars } from '../support/drivers';
import { makeLayout, makePlan, target } from '../support/yards';

const SEED = Number(process.env.WALK_SEED ?? 7);
const ROUNDS = Number(process.env.WALK_ROUNDS ?? 2);

const cars = Object.fromEntries([...'XYZVW'].map((label) => [label, [12, 1]]));
const backupNamed = (name, id) =>
  backupOf({
    layout: makeLayout({ id, name, lead: 100, tracks: { A: 100, B: 100, C: 100 }, cars }),
    plans: [
      makePlan({ id: `${id}-plan`, layoutId: id, targets: [target('X', 'B'), target('Y', 'C')] }),
    ],
  });
const sorted = (items) => [...items].sort((a, b) => (a.name < b.name ? -1 : 1));

async function openPlan({ user, layout, plan }) {
  await user.tap(`Plans for ${layout.name}`);
  await user.tap(new RegExp(`^${plan.name.replace(/[()]/g, '\\$&')}, ${plan.moves.length} step`));
  const yard = yardAfter(plan.moves);
  await seeCars(user, Object.fromEntries(TRACKS.map((name) => [name, yard[name].join('')])));
}

async function backHome({ user, layout }) {
  await user.tap('Back');
  await user.hears('Edit layout');
  await user.tap('Back');
  await user.hears(`Plans for ${layout.name}`);
}

async function rename(user, plan, name) {
  await user.tap('More');
  await user.tap('Rename');
  await user.fill('Plan name', name);
  await user.tap('Save');
  plan.name = name;
}

/** Each starts and ends on the home screen, and does the same to the app and to the model. */
const ACTIONS = {
  async moves(walk) {
    const { user, plan, pick } = walk;
    await openPlan(walk);
    for (let count = 0; count < 3; count++) {
      const yard = yardAfter(plan.moves);
      const from = pick(TRACKS.filter((name) => yard[name].length));
      const to = pick(TRACKS.filter((name) => name !== from));
      const label = pick(yard[from]);
      await move(user, label, to);
      plan.moves.push({ from, to, cars: yard[from].slice(0, yard[from].indexOf(label) + 1) });
    }
    if (pick([true, false])) {
      await user.tap('Undo');
      plan.moves.pop();
    }
    await backHome(walk);
  },

  async branch(walk) {
    const { user, layout, plan, pick, unique } = walk;
    const step = pick([0, ...plan.moves.map((_, at) => at + 1)].slice(-2));
    await openPlan(walk);
    await user.tap('History');
    await user.tap(new RegExp(`^Step ${step}:`));
    await user.tap('Branch from here');
    await user.sees(/\(branch \d+\)$/);
    const branch = { ...structuredClone(plan), moves: plan.moves.slice(0, step) };
    await rename(user, branch, `Branch ${unique}`);
    layout.plans.push(branch);
    await backHome(walk);
  },

  async retarget(walk) {
    const { user, plan, pick } = walk;
    const label = pick([...'XYZ']);
    await openPlan(walk);
    await user.tap('More');
    await user.tap('Edit setup and targets');
    await user.tap('Targets', 'radio');
    await user.tap(car(label));
    const trackName = plan.targets[label] ? null : pick(TRACKS);
    await user.tap(trackName ? `Track ${trackName}` : 'No target', 'radio');
    await user.tap('Done');
    await user.tap(plan.moves.length ? 'Save' : 'Start');
    await user.hears('Undo');
    if (trackName) plan.targets[label] = trackName;
    else delete plan.targets[label];
    await backHome(walk);
  },

  async edit({ user, layout, unique }) {
    await user.tap(new RegExp(`^${layout.name}, \\d`));
    await user.fill('Lead length', String(++layout.lead));
    const count = layout.cars.length;
    if (count > 4) {
      await user.tap(`Delete car ${count}`);
      await user.hearsOnly(new RegExp(`^Car ${count} label`), []);
      layout.cars.pop();
    } else {
      await user.tap('Add car');
      await user.fill(`Car ${count + 1} label`, `N${unique}`);
      layout.cars.push(`N${unique}`);
    }
    await user.tap('Save');
  },

  async deletePlan({ user, layout, plan }) {
    if (layout.plans.length < 2) return;
    await user.tap(`Plans for ${layout.name}`);
    await user.tap(`More for ${plan.name}`);
    await user.tap('Delete');
    await user.tap('Delete');
    await user.tap('Back');
    layout.plans.splice(layout.plans.indexOf(plan), 1);
  },

  async deleteLayout({ user, model, layout }) {
    if (model.length < 2) return;
    await user.tap(`More for ${layout.name}`);
    await user.tap('Delete');
    await user.tap('Delete');
    model.splice(model.indexOf(layout), 1);
  },

  async import({ user, model, unique }) {
    const name = `Yard ${unique}`;
    await user.choosesFiles('Import', [backupNamed(name, `yard${unique}`)]);
    await user.tap('Add');
    await user.hears(`Plans for ${name}`);
    model.push({ ...freshLayout(), name });
  },

  reload: ({ user }) => user.relaunch(),
};

test('a random walk in two tabs loses nothing, and brings nothing back', async ({ context }) => {
  test.setTimeout(60_000 * (ROUNDS + 1));
  const draws = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: 200 * ROUNDS });
  const pick = (items) => items[draws.pop() % items.length];
  const pages = [await context.newPage(), await context.newPage()];
  for (const page of pages) await page.goto('/');
  const model = [];
  await ACTIONS.import({ user: userOf(pages[1]), model, unique: 0 });

  const expected = () => sorted(model).map((each) => ({ ...each, plans: sorted(each.plans) }));
  const due = Array(ROUNDS)
    .fill(['moves', ...Object.keys(ACTIONS)])
    .flat();
  for (let unique = 1; due.length > 0; unique++) {
    const [name] = due.splice(pick([...due.keys()]), 1);
    const page = pick(pages);
    const user = userOf(page);
    await page.bringToFront();
    // The other tab's last write may still be on its way to this one.
    await expect
      .poll(async () => readModel((await user.takesFile('Back up')).text))
      .toEqual(expected());
    const layout = pick(model);
    const walk = { user, model, layout, plan: pick(layout.plans), pick, unique };
    await test.step(`${unique}. ${name}`, () => ACTIONS[name](walk));
  }
  for (const page of pages) {
    await page.bringToFront();
    await userOf(page).relaunch();
    await expect
      .poll(async () => readModel((await userOf(page).takesFile('Back up')).text))
      .toEqual(expected());
  }
});

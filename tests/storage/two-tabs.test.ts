import fc from 'fast-check';
import { usesCar } from '@/yard/plan';
import { makePlan, target } from '../support/yards';
import { failWrites } from './expo-sqlite';
import { cleanUp, openTabs, relaunch, storedContents } from './harness';
import { contentsOf, layout, otherYard, plan, shuttle, without, yard } from './samples';

jest.mock('expo-sqlite', () => require('./expo-sqlite'));
afterEach(cleanUp);

const planWithW = makePlan({ id: 'spare', name: 'Spare', start: { C: ['W'] } });
const copyOf = (thing, { copyId }, fields) => ({
  ...thing,
  id: copyId,
  name: `${thing.name} (copy)`,
  ...fields,
});

/** Both tabs come to show exactly this, and so does a relaunch. */
async function expectEverywhere({ a, b, deliver }, items) {
  const byId = (x, y) => (x.id < y.id ? -1 : 1);
  const sorted = items
    .map((item) => ({ ...item, plans: [...item.plans].sort(byId) }))
    .sort((x, y) => byId(x.layout, y.layout));
  await deliver();
  expect(await contentsOf(a)).toEqual(sorted);
  expect(await contentsOf(b)).toEqual(sorted);
  expect(await storedContents()).toEqual(sorted);
}

test('each tab follows the other, and keeps the identity of what did not change', async () => {
  const tabs = await openTabs(yard, otherYard('gone'));
  const { a, b, deliver } = tabs;
  const untouched = b.state().layouts.get('layout');
  const moved = shuttle(plan);
  a.savePlan(moved);
  a.deleteLayout('gone');
  await a.addAll([otherYard('new')]);
  await deliver();
  expect(b.state().plans.get('plan')).toEqual(moved);
  expect(b.state().layouts.get('layout')).toBe(untouched);
  expect(a.state().plans.get('plan')).toBe(moved);
  b.savePlan(shuttle(moved));
  await expectEverywhere(tabs, [{ layout, plans: [shuttle(moved)] }, otherYard('new')]);
  expect([...a.notices, ...b.notices]).toEqual([]);
});

test('a plan changed in both keeps both, and later taps go to the one copy', async () => {
  const tabs = await openTabs(yard);
  const { a, b } = tabs;
  const theirs = { ...plan, targets: [target('Y', 'C')] };
  a.savePlan(theirs);
  await a.flush();
  let mine = plan;
  const tap = () => b.savePlan((mine = shuttle(mine)));
  b.onNotice(() => Promise.resolve().then(tap));
  tap();
  tap();
  await b.flush();
  expect(mine.moves).toHaveLength(4);
  expect(b.notices).toMatchObject([
    { kind: 'kept-as-copy', what: 'plan', id: 'plan', name: 'Morning local (copy)' },
  ]);
  await expectEverywhere(tabs, [{ layout, plans: [theirs, copyOf(mine, b.notices[0])] }]);
});

test('a layout changed in both keeps both', async () => {
  const tabs = await openTabs(yard);
  const { a, b } = tabs;
  a.saveLayout(without(layout, 'W'));
  await a.flush();
  b.saveLayout({ ...layout, leadLength: 1 });
  b.saveLayout({ ...layout, leadLength: 2 });
  await b.flush();
  await expectEverywhere(tabs, [
    { layout: without(layout, 'W'), plans: [plan] },
    { layout: copyOf(layout, b.notices[0], { leadLength: 2 }), plans: [] },
  ]);
});

test('a draft begun before the other tab’s change does not undo that change', async () => {
  const tabs = await openTabs(yard);
  const { a, b, deliver } = tabs;
  const opened = { layout: b.state().layouts.get('layout'), plan: b.state().plans.get('plan') };
  a.saveLayout(without(layout, 'W'));
  a.savePlan({ ...plan, targets: [] });
  await deliver();
  b.saveLayout({ ...layout, leadLength: 2 }, opened.layout);
  b.savePlan(shuttle(plan), opened.plan);
  await expectEverywhere(tabs, [
    {
      layout: without(layout, 'W'),
      plans: [{ ...plan, targets: [] }, copyOf(shuttle(plan), b.notices[1])],
    },
    { layout: copyOf(layout, b.notices[0], { leadLength: 2 }), plans: [] },
  ]);
});

test('a move on a layout that the other tab merely measured again is no conflict', async () => {
  const tabs = await openTabs(yard);
  tabs.a.saveLayout({ ...layout, leadLength: 1 });
  await tabs.a.flush();
  tabs.b.savePlan(shuttle(plan));
  await expectEverywhere(tabs, [{ layout: { ...layout, leadLength: 1 }, plans: [shuttle(plan)] }]);
});

describe.each([
  ['before', ({ a }) => a.flush()],
  ['after', ({ deliver }) => deliver()],
])('saving %s hearing of the other tab’s write', (_, wait) => {
  test.each(['W', 'C'])('a plan that uses the deleted %s gets its own layout', async (id) => {
    const tabs = await openTabs(yard);
    const { a, b } = tabs;
    a.saveLayout(without(layout, id));
    await wait(tabs);
    b.savePlan(planWithW);
    await b.flush();
    const [layoutNotice, planNotice] = b.notices;
    const plans = [copyOf(planWithW, planNotice, { layoutId: layoutNotice.copyId })];
    await expectEverywhere(tabs, [
      { layout: without(layout, id), plans: [plan] },
      { layout: copyOf(layout, layoutNotice), plans },
    ]);
  });

  test.each(['W', 'C'])('deleting %s, which its new plan uses, makes a copy', async (id) => {
    const tabs = await openTabs(yard);
    const { a, b } = tabs;
    a.savePlan(planWithW);
    await wait(tabs);
    b.saveLayout(without(layout, id));
    await b.flush();
    await expectEverywhere(tabs, [
      { layout, plans: [plan, planWithW] },
      { layout: copyOf(without(layout, id), b.notices[0]), plans: [] },
    ]);
  });

  test('moves on a deleted plan go to one copy', async () => {
    const tabs = await openTabs(yard);
    const { a, b } = tabs;
    a.deletePlan('plan');
    await wait(tabs);
    b.savePlan(shuttle(plan));
    await b.flush();
    b.savePlan(shuttle(shuttle(plan)));
    await expectEverywhere(tabs, [
      { layout, plans: [copyOf(shuttle(shuttle(plan)), b.notices[0])] },
    ]);
  });

  test('moves on a deleted layout go to one copy of it', async () => {
    const tabs = await openTabs(yard);
    const { a, b } = tabs;
    a.deleteLayout('layout');
    await wait(tabs);
    b.savePlan(shuttle(plan));
    await b.flush();
    b.savePlan(shuttle(shuttle(plan)));
    const [layoutNotice, planNotice] = b.notices;
    const plans = [copyOf(shuttle(shuttle(plan)), planNotice, { layoutId: layoutNotice.copyId })];
    await expectEverywhere(tabs, [{ layout: copyOf(layout, layoutNotice), plans }]);
  });
});

test('a plan whose tombstone is already purged does not come back either', async () => {
  const { a, b } = await openTabs(yard);
  a.deletePlan('plan');
  await a.close();
  b.savePlan(shuttle(plan));
  await b.flush();
  expect(await storedContents()).toEqual([
    { layout, plans: [copyOf(shuttle(plan), b.notices[0])] },
  ]);
});

test('a listed plan that the other tab has just deleted stops being listed', async () => {
  const { a, b, deliver } = await openTabs(yard);
  a.savePlan(planWithW);
  await deliver();
  a.deletePlan('spare');
  await a.flush();
  expect(await b.loadPlans(['spare'])).toEqual([]);
  expect([...b.state().planEntries.keys()]).toEqual(['plan']);
});

test('loading a plan that needs the other tab’s new car brings that car too', async () => {
  const { a, b } = await openTabs({ layout: without(layout, 'W'), plans: [] });
  a.saveLayout(layout);
  a.savePlan(planWithW);
  await a.flush();
  expect(await b.loadPlans(['spare'])).toEqual([planWithW]);
  expect(b.state().layouts.get('layout')).toEqual(layout);
});

test('unsaved work is not replaced by the other tab’s', async () => {
  const tabs = await openTabs(yard);
  const { a, b, deliver } = tabs;
  a.savePlan({ ...plan, name: 'Theirs' });
  await a.flush();
  failWrites();
  const mine = shuttle(plan);
  b.savePlan(mine);
  await deliver();
  const { copyId } = b.notices.find(({ kind }) => kind === 'kept-as-copy');
  expect(b.state().plans.get(copyId).moves).toBe(mine.moves);
  failWrites(false);
  await expectEverywhere(tabs, [
    { layout, plans: [{ ...plan, name: 'Theirs' }, copyOf(mine, { copyId })] },
  ]);
});

test('a tap on the original does not write over work done on its copy', async () => {
  const tabs = await openTabs(yard);
  const { a, b } = tabs;
  a.savePlan({ ...plan, name: 'Theirs' });
  await a.flush();
  failWrites();
  b.savePlan({ ...plan, stepsRun: 0 });
  await b.flush();
  b.savePlan({ ...b.state().plans.get(b.notices[0].copyId), name: 'On the copy' });
  b.savePlan({ ...b.state().plans.get('plan'), name: 'On the original' });
  failWrites(false);
  const [{ plans }] = await storedContents();
  const names = plans.map(({ name }) => name).sort();
  expect(names).toEqual(['On the copy', 'On the original (copy)', 'Theirs']);
});

test('over random work in two tabs with failing writes, no move is lost and both agree', async () => {
  const kinds = ['tap', 'tap', 'tap', 'plan', 'add car', 'drop car', 'flush', 'deliver', 'fail'];
  const action = fc.tuple(fc.constantFrom(...kinds), fc.constantFrom('a', 'b'), fc.nat(20));
  const walks = fc.sample(fc.array(action, { minLength: 40, maxLength: 40 }), {
    seed: 7,
    numRuns: 12,
  });
  for (const walk of walks) {
    const tabs = await openTabs(yard);
    const marks = [];
    for (const [step, [kind, name, pick]] of walk.entries()) {
      const tab = tabs[name];
      const choose = (items) => items[pick % items.length];
      const chosen = choose([...tab.state().layouts.values()]);
      const car = choose(chosen.cars);
      const plans = [...tab.state().plans.values()];
      const mark = `<${step}>`;
      if (kind === 'tap' || kind === 'plan') marks.push(mark);
      if (kind === 'tap') {
        // Each tap leaves its mark in a field that copies carry along.
        const tapped = choose(plans);
        tab.savePlan({ ...tapped, updatedAt: tapped.updatedAt + mark });
      } else if (kind === 'plan') {
        const fields = { id: mark, layoutId: chosen.id, start: { A: [car.id] }, updatedAt: mark };
        tab.savePlan(makePlan(fields));
      } else if (kind === 'add car') {
        tab.saveLayout({ ...chosen, cars: [{ ...car, id: mark }, ...chosen.cars] });
      } else if (kind === 'drop car' && car.id !== 'X') {
        if (!plans.some((each) => usesCar(each, car.id))) tab.saveLayout(without(chosen, car.id));
      } else if (kind === 'flush') await tab.flush();
      else if (kind === 'deliver') await tabs.deliver();
      else if (kind === 'fail') failWrites(pick % 2 === 0);
      for (let turn = 0; turn < pick * 5; turn++) await null;
    }
    failWrites(false);
    await tabs.deliver();
    const contents = await contentsOf(tabs.a);
    await expectEverywhere(tabs, contents);
    expect(marks.filter((mark) => !JSON.stringify(contents).includes(mark))).toEqual([]);
    const library = await relaunch();
    await contentsOf(library);
    expect(library.state().damaged.size).toBe(0);
    await cleanUp();
  }
});

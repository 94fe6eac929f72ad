import { failWrites } from './expo-sqlite';
import { cleanUp, open, openTabs, openWith, relaunch, storedContents } from './harness';
import { contentsOf, layout, otherYard, plan, shuttle, without, yard } from './samples';

jest.mock('expo-sqlite', () => require('./expo-sqlite'));
afterEach(cleanUp);

const other = otherYard('other');
const namesIn = (contents) =>
  contents.map((each) => [each.layout, ...each.plans].map(({ name }) => name).sort());

describe.each([
  ['a layout', (library) => library.deleteLayout('layout')],
  ['a plan', (library) => library.deletePlan('plan')],
])('undoing the delete of %s', (_, remove) => {
  describe.each([
    ['at once', () => {}],
    ['once it is written', (library) => library.flush()],
  ])('%s', (__, wait) => {
    test.each([
      ['loaded', false, false],
      ['not loaded', true, false],
      ['not loaded, while writes fail', true, true],
    ])('brings back plans that are %s', async (___, isFresh, isFailing) => {
      let library = await openWith(yard, other);
      if (isFresh) library = await relaunch();
      failWrites(isFailing);
      const undo = remove(library);
      await wait(library);
      await Promise.all([undo(), undo()]);
      expect(await contentsOf(library)).toEqual([yard, other]);
      await library.flush();
      expect(library.state().unsaved.size).toBe(0);
      failWrites(false);
      library.savePlan(shuttle(plan));
      expect(await storedContents()).toEqual([{ layout, plans: [shuttle(plan)] }, other]);
    });

    test.each([true, false])('keeps unsaved work (writes still failing: %s)', async (isFailing) => {
      const library = await openWith(yard);
      const edited = { layout: without(layout, 'W'), plans: [shuttle(plan)] };
      failWrites();
      library.savePlan(edited.plans[0]);
      library.saveLayout(edited.layout);
      await library.flush();
      failWrites(isFailing);
      const undo = remove(library);
      await wait(library);
      await undo();
      expect(await contentsOf(library)).toEqual([edited]);
      failWrites(false);
      expect(await storedContents()).toEqual([edited]);
    });

    test('brings back what was never stored', async () => {
      const library = await open();
      failWrites();
      library.saveLayout(layout);
      library.savePlan(plan);
      const undo = remove(library);
      await wait(library);
      await undo();
      failWrites(false);
      expect(await storedContents()).toEqual([yard]);
    });
  });

  test('is retried when its own write fails, with the moves made since', async () => {
    const library = await openWith(yard);
    const undo = remove(library);
    await library.flush();
    failWrites();
    await undo();
    library.savePlan(shuttle(plan));
    library.saveLayout({ ...layout, leadLength: 1 });
    await library.flush();
    failWrites(false);
    expect(await storedContents()).toEqual([
      { layout: { ...layout, leadLength: 1 }, plans: [shuttle(plan)] },
    ]);
  });

  test('brings back a change by another tab that this one had not heard of', async () => {
    const { a, b, deliver } = await openTabs(yard);
    b.savePlan(shuttle(plan));
    await b.flush();
    const undo = remove(a);
    await deliver();
    await undo();
    await deliver();
    for (const tab of [a, b]) {
      expect(await contentsOf(tab)).toEqual([{ layout, plans: [shuttle(plan)] }]);
    }
  });
});

test('a plan deleted before its layout stays deleted when the layout comes back', async () => {
  const library = await openWith(other);
  library.deletePlan('other-1');
  await library.deleteLayout('other')();
  expect(await storedContents()).toEqual([{ ...other, plans: [other.plans[1]] }]);
});

test('a layout that another tab has imported meanwhile comes back as a copy', async () => {
  const { a, b, deliver } = await openTabs(yard);
  const undo = a.deleteLayout('layout');
  await deliver();
  await b.addAll([{ layout, plans: [] }]);
  await undo();
  await deliver();
  expect(namesIn(await storedContents()).sort()).toEqual([
    ['Mill Yard'],
    ['Mill Yard (copy)', 'Morning local (copy)'],
  ]);
});

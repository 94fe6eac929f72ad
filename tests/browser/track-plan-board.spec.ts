import { expect, test } from '../support/browser/test';
import { ladders, READY_MADE, wander } from '../support/drawn-plans';
import { backupOf, car, importPlan, track } from '../support/drivers';
import { makePlan } from '../support/yards';

const boardOf = (page) =>
  page.getByRole('group', { name: 'Yard diagram' }).filter({ visible: true });

/** The board's words that are out of sight, or that lie over other words. */
function spoiltLabels(board) {
  const view = board.getBoundingClientRect();
  const labels = [...board.querySelectorAll('[aria-label^="Track "] *, [aria-label^="Car "] *')]
    .filter((element) => element.children.length === 0 && element.textContent)
    .map((element) => {
      const range = new Range();
      range.selectNodeContents(element);
      return { text: element.textContent, box: range.getBoundingClientRect() };
    });
  const meet = (a, b) =>
    a.left < b.right && b.left < a.right && a.top + 2 < b.bottom && b.top + 2 < a.bottom;
  const spoilt = labels.filter(
    ({ text, box }, at) =>
      text.includes('…') ||
      box.right > view.right ||
      box.bottom > view.bottom ||
      labels.slice(0, at).some((other) => meet(box, other.box)),
  );
  return labels.length < 20 ? ['not drawn yet'] : spoilt.map(({ text }) => text);
}

test.beforeEach(({ page }) => page.goto('/'));

test('each ready-made track plan is whole in the Planner and in Run, with no label over another', async ({
  page,
  user,
}) => {
  const items = READY_MADE.map((yard) => ({
    layout: yard.layout,
    plans: [{ ...yard.plan, moves: wander(yard, 1).map(({ move }) => move) }],
  }));
  await user.choosesFiles('Import', [backupOf(...items)]);
  await user.tap('Add');
  await user.hears(`Plans for ${READY_MADE[0].name}`);
  async function seeWhole() {
    await expect.poll(() => boardOf(page).evaluate(spoiltLabels)).toEqual([]);
    await expect(boardOf(page).getByLabel(/^Pan /)).toHaveCount(0);
  }
  for (const { name, plan } of READY_MADE) {
    await user.tap(`Plans for ${name}`);
    await user.tap(`Run ${plan.name}`);
    await user.tap('Done, next');
    await user.sees('To here');
    await seeWhole();
    await user.tap('Close');
    await user.tap(new RegExp(`^${plan.name}, `));
    await user.hears('Undo');
    await seeWhole();
    await user.tap('Back');
    await user.tap('Back');
  }
});

test('a flipped plan is heard as it is seen, and a car is dropped where the finger is', async ({
  user,
}) => {
  const [{ layout, plan }] = READY_MADE;
  await importPlan(user, { layout: { ...layout, isFlipped: true }, plans: [plan] });
  await user.hears(
    /^Track West, 0 cars, .*left end joins North, Loop and Main, right end is a buffer/,
  );
  await user.hears(/^Locomotive, Inbound before position 1, /);
  await user.hears(/^Car B&O 45547, Inbound position 1, /);
  await user.tap('More');
  await user.tap('Edit setup and targets');
  await user.tap('Cars', 'radio');
  // North is open on its right as it is seen, and its plate lies to the right of its car.
  await user.dragCar(car('SP 54602'), track('North'));
  await user.hears(/^Car SP 54602, North position 1, /);
});

test('a large plan opens on its locomotive', async ({ page, user }) => {
  const { layout, state } = ladders(100, 300);
  const start = { ...state, Lead0: [], Lead6: state.Lead0 };
  await importPlan(user, { layout, plans: [makePlan({ start })] });
  await expect(boardOf(page).getByLabel(/^Locomotive, Lead 6/)).toBeInViewport({ ratio: 1 });
  expect(await boardOf(page).getByLabel(/^Car /).count()).toBeLessThan(100);
});

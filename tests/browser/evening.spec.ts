import { expect, test } from '../support/browser/test';
import { car, importPlan } from '../support/drivers';
import { arriveOn, departFrom, makeUpTrain, nextPlan, sendTo } from '../support/evenings';
import { freightYard } from '../support/freight-yard';
import { makeLayout, makePlan, target } from '../support/yards';

const NIGHTS = 5;

test.beforeEach(({ page }) => page.goto('/'));

/** Each track's labels, as its positions count, once `count` cars stand in the yard. */
async function readYard(page, count) {
  const cars = page.getByRole('button', { name: /^Car .+ position \d/ });
  await expect(cars).toHaveCount(count);
  const yard = {};
  for (const name of await cars.evaluateAll((all) => all.map((each) => each.ariaLabel))) {
    const [, label, trackName, position] = name.match(
      /^Car (.+?), (?:Track )?(.+?) position (\d+)/,
    );
    (yard[trackName] ??= [])[position - 1] = label;
  }
  return yard;
}

async function solve(user) {
  await user.tap('Solve');
  await user.sees('Shortest possible');
  await user.tap('Add to this plan');
  await user.sees(/^(\d+)\/\1 met$/);
}

/** The app is closed in the middle of a setup, which must come back as it was. */
async function restart(page, user) {
  page.once('dialog', (leaving) => leaving.accept());
  await page.goto('/');
  await user.sees(/^The plan after .+ is not started yet/);
  await user.tap('Continue');
  await user.sees('Your unsaved changes are back.');
}

test('a second night takes at most 25 taps', async ({ page, user }) => {
  const { layout, plans } = freightYard([6, 9, 7, 6, 5, 3]);
  const { t0: arriving, ...start } = plans[0].start;
  await importPlan(user, { layout, plans: [{ ...plans[0], start, targets: [] }] });
  const labelsOf = (ids) => ids.map((id) => layout.cars.find((each) => each.id === id).label);
  const [inbound, freight, fuel] = [arriving, start.t2, start.t4].map(labelsOf);
  const blocks = [inbound.slice(0, 3), freight.slice(0, 2), fuel.slice(2, 4)];
  await nextPlan(user);

  let taps = 0;
  const counted = { tap: (...control) => (taps++, user.tap(...control)) };
  await departFrom(counted, 'Departure');
  await arriveOn(counted, 'Arrival', async (choose) => {
    for (const label of inbound) await choose(label);
  });
  await counted.tap('Targets', 'radio');
  await makeUpTrain(counted, 'Departure', blocks);
  await counted.tap('Start');
  await user.sees('0/7 met');
  expect((await readYard(page, 27)).Arrival).toEqual(inbound);
  await user.hears(`${fuel[3]} to Departure, block 3, remaining`);
  await counted.tap('Solve');
  expect(taps).toBeLessThanOrEqual(25);
  await user.tap('Add to this plan');
  await user.sees('7/7 met');
});

test('five nights on one lead, with two trains that take turns', async ({ page, user }) => {
  const cars = Object.fromEntries([...'PQRXYZS'].map((label) => [label, [12, 1]]));
  const layout = makeLayout({ tracks: { A: 45, B: 45, C: 45 }, cars });
  for (const each of layout.cars) if ('RZ'.includes(each.id)) each.kind = 'caboose';
  const first = makePlan({
    start: { A: [...'PQR'], C: ['S'] },
    targets: [target('P', 'B', 1), target('Q', 'B', 2), target('R', 'B', 3)],
  });
  await importPlan(user, { layout, plans: [first] });
  await solve(user);

  const trains = [[...'XYZ'], [...'PQR']];
  for (let night = 2; night <= NIGHTS; night++) {
    const [front, middle, caboose] = trains[night % 2];
    await nextPlan(user);
    await departFrom(user, 'B');
    if (night % 2 === 1) await restart(page, user);
    await arriveOn(user, 'A', async (choose) => {
      if (night > 2) return choose(`3 cars that left Track B: ${front}`);
      for (const label of 'XYZ') await choose(label);
    });
    expect(await readYard(page, 4)).toEqual({ A: [front, middle, caboose], C: ['S'] });
    await user.hears('Not in the yard, 3 cars');
    await user.tap('Targets', 'radio');
    await makeUpTrain(user, 'B', [[caboose, middle], [front]]);
    if (night === 2) {
      await user.tap('Done with Track B');
      await user.tap('Others stay', 'switch');
    }
    await user.tap('Start');
    await user.hears('S stays on Track C, met');
    await solve(user);
    expect(await readYard(page, 4)).toEqual({ B: [middle, front, caboose], C: ['S'] });
    trains[night % 2] = [middle, front, caboose];
  }
});

test('five nights at the terminus, where the train comes back turned round', async ({
  page,
  user,
}) => {
  const van = 'B954521';
  await user.tap('Timesaver and other track plans');
  await user.tap(/^Add Branch terminus/);
  await solve(user);

  for (let night = 2; night <= NIGHTS; night++) {
    // Positions count from the open end, which is at the back of a train that leaves.
    const { Branch: train, Coal, Goods } = await readYard(page, 5);
    expect(train[0]).toBe(van);
    await nextPlan(user);
    await departFrom(user, 'Branch');
    if (night % 2 === 0) await restart(page, user);
    await arriveOn(user, 'Branch', async (choose) => {
      await choose('3 cars that left Branch');
      await user.tap('Turn round');
    });
    expect(await readYard(page, 5)).toEqual({ Branch: [...train].reverse(), Coal, Goods });
    await user.tap('Targets', 'radio');
    await sendTo(user, 'Coal', [train[1]]);
    await sendTo(user, 'Goods', [train[2]]);
    await makeUpTrain(user, 'Branch', [[van, ...Coal, ...Goods]]);
    if (night === 2) await user.tap('← Left', 'radio');
    await user.hears(new RegExp(`${car(van).source}.*target Branch, block 2 from the left`));
    await user.tap('Start');
    await solve(user);
    await user.hears('Locomotive to Branch, at the left end, met');
  }
});

import { expect, test } from '../support/browser/test';
import { car, track } from '../support/drivers';

test('an Inglenook is played to the end by taps and drags, through a reload', async ({
  page,
  user,
}) => {
  await page.goto('/');
  await user.tap(/^Add Inglenook 5-3-3/);
  const hint = page.getByText(/^Hint: /);
  let steps = 0;
  let isReloaded = false;
  await user.sees('0/5 met');
  while (!(await page.getByText('5/5 met').isVisible())) {
    await user.tap('Hint');
    const [, verb, cars, name] = (await hint.textContent()).match(
      /(pull|push) cars? (\S+) \w+ (\w+)/,
    );
    await user.tap('Cancel');
    const [from, to] =
      verb === 'pull' ? [car(cars.at(-1)), /^Lead, /] : [car(cars[0]), track(name)];
    if (steps % 4 < 2) await user.dragCar(from, to);
    else for (const each of [from, to]) await user.tap(each);
    await user.sees(`Step ${++steps} · Inglenook 5-3-3`);
    if (steps > 4 && verb === 'pull' && !isReloaded) {
      isReloaded = true;
      await user.relaunch(page.url());
      await user.hears(/^Lead, [1-3] cars?,/);
    }
  }
  expect(isReloaded).toBe(true);
  await user.tap('Export PDF');
  await user.readsSheet([/Step 1: pull car/, new RegExp(`Step ${steps}: push car`), /5\/5 met/]);
});

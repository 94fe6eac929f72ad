import { expect } from '@playwright/test';
import { test } from '../support/browser/test';

const titleOf = (page) => page.getByRole('heading', { name: /^Deal \d/ }).first();

async function openDeal(user) {
  await user.tap('More');
  await user.tap('Deal a job from here');
}

async function solveIt(user) {
  await user.tap('Solve');
  await user.sees('Shortest possible');
  await user.tap('Add to this plan');
}

/** Each car's button says where it stands and where it goes. */
async function jobOn(page, name) {
  await expect(titleOf(page)).toContainText(name);
  const cars = page.getByRole('button', { name: /^Car / });
  await expect(cars.first()).toBeVisible();
  return (await cars.evaluateAll((all) => all.map((car) => car.ariaLabel))).sort();
}

test('a local freight on a track plan is finished on par, and another is one tap away', async ({
  page,
  user,
}) => {
  await page.goto('/');
  await user.tap('Timesaver and other track plans');
  await user.tap(/^Add Branch terminus/);
  await openDeal(user);
  await user.tap('Local freight', 'radio');
  await user.tap('Easy', 'radio');
  await user.tap('Deal');
  await user.sees(/^The train arrives on Branch with /);
  const first = await titleOf(page).textContent();
  await user.tap('Deal a different one');
  await user.sees('Dealt a different job');
  await page.getByRole('button', { name: /^Undo/, disabled: false }).tap();
  await expect(titleOf(page)).toHaveText(first);
  await solveIt(user);
  await user.sees('On par');
  await user.tap('Deal another');
  await expect(titleOf(page)).not.toHaveText(first);
  await user.sees(/^Step 0 · Par \d+/);
});

test('a deal’s number gives the same job, with its lead rule, on a new device', async ({
  page,
  user,
}) => {
  const name = 'Sort the yard (medium)';
  await page.goto('/');
  await user.tap('Try an example');
  await openDeal(user);
  await user.tap('Sort the yard', 'radio');
  await user.tap('Options');
  await user.tap('Cars may wait on the lead', 'switch');
  await user.tap('Done');
  await user.tap('Deal');
  const job = await jobOn(page, name);
  const number = (await titleOf(page).textContent()).match(/\d[\d ]+/)[0];

  await user.reinstalls();
  await user.tap('Try an example');
  await solveIt(user);
  await openDeal(user);
  await user.tap('By number');
  await user.fill('Deal number', number.slice(0, -1) + ((Number(number.at(-1)) + 1) % 10));
  await user.tap('Deal this job');
  await user.sees('No deal has that number. Check each digit.');
  await user.fill('Deal number', number);
  await user.sees(
    `${name}, cars may wait on the lead, from the start of “Morning local”. You will have to stand the cars afresh.`,
  );
  await user.tap('Deal this job');
  expect(await jobOn(page, name)).toEqual(job);
});

import { expect } from '@playwright/test';
import { test } from '../support/browser/test';

const DEAL = /^Deal \d[\d ]*$/;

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
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  const cars = page.getByRole('button', { name: /^Car / });
  await expect(cars.first()).toBeVisible();
  return (await cars.evaluateAll((all) => all.map((car) => car.ariaLabel))).sort();
}

test('a local freight on a track plan is finished on par, and another is one tap away', async ({ page, user }) => {
  await page.goto('/');
  await user.tap('Timesaver and other track plans');
  await user.tap(/^Add Branch terminus/);
  await openDeal(user);
  await user.tap('Local freight', 'radio');
  await user.tap('Easy', 'radio');
  await user.tap('Deal');
  await user.sees('Local freight (easy)');
  await solveIt(user);
  await user.sees('On par');
  await user.tap('Deal another');
  await user.sees(/^Local freight \(easy\) .*2/);
  await user.sees(/^Step 0 · Par \d+/);
});

test('a deal’s number gives the same job, with its lead rule, on a new device', async ({ page, user }) => {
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
  const number = (await page.getByRole('heading', { name: DEAL }).textContent()).slice(5);

  await user.reinstalls();
  await user.tap('Try an example');
  await solveIt(user);
  await openDeal(user);
  await user.tap('By number');
  await user.fill('Deal number', '123456');
  await user.tap('Deal this job');
  await user.sees('A deal’s number has up to five digits, or eight');
  await user.fill('Deal number', number);
  await user.sees(`${name}, cars may wait on the lead`);
  await user.tap('Deal this job');
  expect(await jobOn(page, name)).toEqual(job);
});

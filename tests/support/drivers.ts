/** What a user does on each screen. `user` comes from jest/user.ts or the browser's fixture. */

import { writeBackup } from '@/transfer/backup/backup';

export const car = (label) => new RegExp(`^Car ${label},`);
export const track = (name) => new RegExp(`^Track ${name},`);

/** Every car is 12 cm, with 1 cm of clearance. */
export async function enterCars(user, cars) {
  for (const [index, label] of [...cars].entries()) {
    await user.tap('Add car');
    await user.fill(`Car ${index + 1} label`, label);
    if (index > 0) continue;
    await user.fill('Car 1 length', '12');
    await user.fill('Car 1 clearance', '1');
  }
}

/** Fills in a new layout from the home screen. */
export async function enterLayout(
  user,
  { lead = 60, tracks = { A: 100, B: 80 }, disconnected = [], cars = 'XYZ' } = {},
) {
  await user.tap('New layout');
  await user.fill('Layout name', 'Mill Yard');
  await user.fill('Locomotive length', '15');
  await user.fill('Lead length', String(lead));
  for (const [index, [name, length]] of Object.entries(tracks).entries()) {
    const row = `Track ${index + 1}`;
    await user.tap('Add track');
    await user.fill(`${row} name`, name);
    await user.fill(`${row} length`, String(length));
    if (disconnected.includes(name)) await user.tap(`${row} connected to lead`, 'switch');
  }
  await enterCars(user, cars);
  await user.tap('Save');
}

/** Sets up a plan from the Plans list. `start` lists each track's cars from the lead end. */
async function setUpPlan(user, { start = { A: 'XYZ' }, targets = [] } = {}) {
  await user.tap('New plan');
  for (const [trackName, labels] of Object.entries(start)) {
    for (const label of labels) await user.tap(car(label));
    await user.tap(track(trackName));
  }
  await user.tap('Targets', 'radio');
  for (const [label, trackName, order] of targets) {
    await user.tap(car(label));
    await user.tap(`Track ${trackName}`, 'radio');
    await user.fill('Target order', String(order));
    await user.tap('Done');
  }
  await user.tap('Start');
  await user.hears('Undo');
}

/** From an empty home screen to the Planner. */
export async function startPlan(user, options) {
  await enterLayout(user, options);
  await user.tap('Plans for Mill Yard');
  await setUpPlan(user, options);
}

export const backupOf = (...items) => ({ name: 'yard.json', text: writeBackup(items).value });

/** From an empty home screen to the Planner, on the first plan of `{ layout, plans }`. */
export async function importPlan(user, item) {
  await user.choosesFiles('Import', [backupOf(item)]);
  await user.tap('Add');
  await user.tap(`Plans for ${item.layout.name}`);
  await user.tap(new RegExp(`^${item.plans[0].name}, `));
  await user.hears('Undo');
}

export async function move(user, label, trackName) {
  await user.tap(car(label));
  await user.tap(track(trackName));
}

export const dragCar = (user, label, trackName) => user.dragCar(car(label), track(trackName));

/** Every car on the board, each track's from the lead end: `{ A: 'Z', B: 'XY' }`. */
export const seeCars = (user, yard) =>
  user.hearsOnly(
    /^Car .+, Track .+ position \d+(?=, [\d.,]+\scm)/,
    Object.entries(yard).flatMap(([name, labels]) =>
      [...labels].map((label, index) => `Car ${label}, Track ${name} position ${index + 1}`),
    ),
  );

/** Opens History, checks every step after the start, and comes back. */
export async function seeSteps(user, steps) {
  await user.tap('History');
  await user.hears(/^Step 0/);
  await user.hearsOnly(
    /^Step [1-9].*/,
    steps.map((step, index) => `Step ${index + 1}: ${step}`),
  );
  await user.tap('Back');
}

/** Enters a yard, meets a target by tap and by drag, takes the sheet, and finds it all again. */
export async function doMainJob(user) {
  await startPlan(user, { targets: [['Z', 'B', 1]] });
  await move(user, 'Y', 'B');
  await dragCar(user, 'Z', 'B');
  await user.hears('Z to Track B, position 1, met');
  await user.tap('Export PDF');
  await user.readsSheet([
    /Mill Yard/,
    /cars X,Y from Track A to Track B/i,
    /car Z from Track A to Track B/i,
  ]);
  await user.relaunch();
  await user.tap('Plans for Mill Yard');
  await user.tap(/2 steps · 1\/1 met/);
  await seeCars(user, { B: 'ZXY' });
}

/** What an operator does in Plan setup between one night and the next. */
import { car, track } from './drivers';

export async function nextPlan(user) {
  await user.tap('More');
  await user.tap('Next plan from here');
}

export async function departFrom(user, trackName) {
  await user.tap(track(trackName));
  await user.tap('Depart');
}

/** `choose` taps cars or a train in the list. */
export async function arriveOn(user, trackName, choose) {
  await user.tap(track(trackName));
  await user.tap('Arrive');
  await choose((start) => user.tap(new RegExp(`^${start}[,:]`), 'checkbox'));
  await user.tap(/^Place \d+ cars?$/);
}

export async function sendTo(user, trackName, labels) {
  await user.tap(track(trackName));
  for (const label of labels) await user.tap(car(label));
}

export async function makeUpTrain(user, trackName, blocks) {
  await user.tap(track(trackName));
  await user.tap('Blocks', 'radio');
  for (const [index, labels] of blocks.entries()) {
    if (index > 0) await user.tap('Next block');
    for (const label of labels) await user.tap(car(label));
  }
}

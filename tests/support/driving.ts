/** What a user does in the Planner on a track plan. */
import { car, track } from './drivers';

const nameOf = (label) => (label === '*' ? 'the locomotive' : label);

/** Taps the coupling between two vehicles, named from the left as they are seen. `*` is the locomotive. */
export const partTrain = (user, left, right) =>
  user.tap(`Coupling between ${nameOf(left)} and ${nameOf(right)}`);

/** Drives to a track, and waits until the locomotive's button says that it is there. */
export async function driveTo(user, name) {
  await user.tap(track(name));
  await user.hears(new RegExp(`^Locomotive, (Track )?${name}\\b`));
}

/** Chooses a car and then its track, and adds the moves that the app works out. */
export async function sendCar(user, label, name) {
  await user.tap(car(label));
  await user.tap(track(name));
  await user.tap(/^Add (this move|these moves)$/);
  await user.hears(new RegExp(`^Car ${label}, (Track )?${name} position`));
}

/** Planning by hand on a track plan. */
import { car, importPlan, track } from './drivers';
import { driveTo, partTrain, sendCar } from './driving';
import { makeTrackPlan, standing } from './track-plans';
import { makePlan, target } from './yards';

/** The locomotive pulls X towards a spur that faces it, so it must run round. */
const openHalt = (user, fields = {}, rows = {}) =>
  importPlan(user, {
    layout: makeTrackPlan({
      tracks: { West: 45, Main: 45, Loop: 45, East: 45, Spur: 30 },
      joins: 'West-Main West-Loop Main-East Loop-East Main-Spur',
      ...fields,
    }),
    plans: [
      makePlan({ start: standing({ West: 'X *', ...rows }), targets: [target('X', 'Spur')] }),
    ],
  });

const isAtStep = (user, step) => user.sees(`Step ${step} · Mill Yard`);

function counting(user) {
  const counter = { ...user, taps: 0 };
  counter.tap = (...control) => (counter.taps++, user.tap(...control));
  return counter;
}

export const DRIVING_FLOWS = {
  async 'a car is set out on a facing spur by driving, in at most two taps a move'(anyone) {
    await openHalt(anyone);
    const user = counting(anyone);
    await driveTo(user, 'Main');
    await partTrain(user, 'X', '*');
    await user.hears('X stays on Main');
    await driveTo(user, 'East');
    await isAtStep(user, 1);
    await user.tap('Left to West, Fits');
    await isAtStep(user, 2);
    await user.hears(/^Car X, (Track )?Main position/);
    await driveTo(user, 'Spur');
    await partTrain(user, '*', 'X');
    await driveTo(user, 'Main');
    await user.sees(/^All targets met in 4 moves/);
    if (user.taps > 2 * 4) throw new Error(`It took ${user.taps} taps`);

    await driveTo(user, 'West');
    await isAtStep(user, 4);
    await user.tap('Undo');
    await user.hears(/^Locomotive, (Track )?Main\b/);
    await isAtStep(user, 4);
    await user.tap('Redo');
    await user.hears(/^Locomotive, (Track )?West\b/);
  },

  async 'a car and then a track take one confirmation, which one Undo takes back'(user) {
    await openHalt(user, { keepClear: ['East'] });
    await user.tap(car('X'));
    await user.tap(track('East'));
    await user.sees('East must be kept clear');
    await user.tap('Cancel');
    await sendCar(user, 'X', 'Spur');
    await user.sees('1/1 met');
    await driveTo(user, 'Main');
    await user.hears(/^Car X, (Track )?Spur position/);
    await user.tap('Undo');
    await user.tap('Undo');
    await isAtStep(user, 0);
    await user.hears(/^Car X, (Track )?West position/);
  },

  async 'a flipped layout asks between two lines, and a train on a turnout is not done'(user) {
    await openHalt(user, { isFlipped: true }, { Main: 'Y', Loop: 'Z' });
    await partTrain(user, '*', 'X');
    await user.tap('X stays on West, change the track');
    await user.tap('X stays on Main, change the track');
    await user.tap(/^Track Loop, .*Leave here$/);
    await user.hears(/^Car X, (Track )?Loop position/);
    await user.hears('X stays on Loop');
    await user.tap('Undo');
    await user.tap('Left to East, Fits');
    await user.tap('Left by Loop');
    await user.hears(/^Car Z, (Track )?East position/);
    await user.tap('Undo');
    await user.tap(/^Track Spur, .*11 cm short$/);
    await user.sees('Spur lacks 11 cm to clear the turnout, so the plan cannot end here.');
    await user.sees('0/1 met');
    await user.tap(/^Track Spur, .*Lacks 11 cm$/);
    await user.sees('Spur lacks 11 cm to clear the turnout');
  },
};

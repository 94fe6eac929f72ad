import { makeLayout, makePlan, move } from '../support/yards';
import { replayPlan } from '@/yard/replay';

test('recent replays are kept, and a backup’s worth of them is not', () => {
  const layout = makeLayout();
  const moves = Array.from({ length: 5000 }, (_, at) =>
    at % 2 ? move('B', 'A', 'X') : move('A', 'B', 'X'),
  );
  const plans = Array.from({ length: 5 }, () => makePlan({ moves }));
  const replays = plans.map((plan) => replayPlan(layout, plan));
  const isKept = (at) => replayPlan(layout, plans[at]) === replays[at];
  expect([isKept(4), isKept(1), isKept(0)]).toEqual([true, true, false]);
});

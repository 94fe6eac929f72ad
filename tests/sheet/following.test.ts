import { READY_MADE_TRACK_PLANS } from '@/puzzles/ready-made';
import { sheetHtml } from '@/sheet/sheet';
import { makeRandom } from '@/solver/searches/random';
import { carOf, LOCO } from '@/yard/layout';
import { replayPlan } from '@/yard/replay';
import { applyMove, DEFAULT_RULES } from '@/yard/rules';
import { carsOn } from '@/yard/state';
import { joinedAt } from '@/yard/track-plan/joins';
import { coveredTracks, facing, vehiclesOfTrain } from '@/yard/track-plan/train';
import { makeFollower, readRailway, readSteps } from '../support/follower';
import { makeTrackPlan, standing } from '../support/track-plans';
import { makePlan, NOW } from '../support/yards';

/** Tracks so short that a train is seldom on only one. */
const OVAL = {
  layout: makeTrackPlan({
    tracks: { North: 55, East: 21, South: 34, West: 17, Loop: 44, Spur: 70, Neck: 9 },
    joins: 'North-East East-South South-West West-North East-Loop Loop-West North-Neck Neck-Spur',
    keepClear: ['Neck'],
    cars: Object.fromEntries([...'PQRSTUVW'].map((label, at) => [label, [7 + at, 0.5]])),
  }),
  plan: makePlan({ start: standing({ North: 'P Q * R', South: 'S T', Spur: 'U V W' }) }),
};
const RAILWAYS = [
  ...READY_MADE_TRACK_PLANS.map(({ build }) => build(() => ({ id: 'id', now: NOW }))),
  OVAL,
];

function randomDrive(layout, state, random) {
  const pick = (items) => items[Math.floor(random() * items.length)];
  const go = pick(['left', 'right']);
  const line = facing(go, coveredTracks(state));
  while (random() < 0.75) {
    const next = pick(joinedAt(layout, line.at(-1), go));
    if (next && !line.includes(next)) line.push(next);
  }
  const leave = {};
  const behind = facing(go, vehiclesOfTrain(state)).indexOf(LOCO);
  for (let count = Math.floor(random() * (behind + 1.5)); count > 0; count--) {
    const trackId = random() < 0.5 ? line[0] : pick(line);
    leave[trackId] = (leave[trackId] ?? 0) + 1;
  }
  return { go, line, leave };
}

function randomMoves(layout, start, random) {
  const moves = [];
  for (let state = start, tries = 0; moves.length < 30 && tries < 2000; tries++) {
    const step = applyMove(layout, DEFAULT_RULES, state, randomDrive(layout, state, random));
    if (step.blocked) continue;
    moves.push(step.move);
    state = step.after;
  }
  return moves;
}

const asSeen = (layout, state) =>
  Object.fromEntries(
    layout.tracks.map(({ id, name }) => {
      const labels = carsOn(state, id).map((carId) => carOf(layout, carId).label);
      return [name, layout.isFlipped ? labels.reverse() : labels];
    }),
  );

/** Follows both sheets of a random plan, and returns all that they said. */
function followSheets(railway, seed) {
  const random = makeRandom(seed);
  const layout = { ...railway.layout, isFlipped: seed % 2 === 1 };
  const plan = {
    ...railway.plan,
    targets: [],
    moves: randomMoves(layout, railway.plan.start, random),
  };
  const expected = replayPlan(layout, plan).steps.map(({ after }) => asSeen(layout, after));
  const [full, compact] = ['full', 'compact'].map((kind) => sheetHtml(layout, plan, kind, 'A4'));
  for (const steps of [full, compact].map(readSteps)) {
    const follow = makeFollower(readRailway(full), () => random() < 0.5);
    expect(steps).toHaveLength(30);
    steps.forEach((sentences, at) =>
      expect([sentences, follow(sentences)]).toEqual([sentences, expected[at]]),
    );
  }
  return readSteps(compact).flat();
}

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 6) }, (_, seed) => seed);

test('a sheet’s words alone bring every car to where the app says it is', () => {
  const said = RAILWAYS.flatMap((railway) => SEEDS.flatMap((seed) => followSheets(railway, seed)));
  const wordings = [
    /^Uncouple/,
    /^On to/,
    /^If cars/,
    /push it/,
    /push them/,
    /^Leave \d+ cars \(/,
    /^Stop across/,
    /^Stop at/,
    / by .* and /,
  ];
  expect(wordings.filter((wording) => !said.some((order) => wording.test(order)))).toEqual([]);
});

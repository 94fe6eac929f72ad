/** Plain breadth-first search on a track plan, which knows no rule but `applyMove`. */
import fc from 'fast-check';
import { LOCO } from '@/yard/layout';
import { applyMove, DEFAULT_RULES } from '@/yard/rules';
import { carsOn } from '@/yard/state';
import { isSolved } from '@/yard/target';
import { joinedAt } from '@/yard/track-plan/joins';
import { coveredTracks, facing, vehiclesOfTrain } from '@/yard/track-plan/train';
import { makeTrackPlan } from './track-plans';

const linesFrom = (layout, line, go) => [
  line,
  ...joinedAt(layout, line.at(-1), go)
    .filter((id) => !line.includes(id))
    .flatMap((id) => linesFrom(layout, [...line, id], go)),
];

/** Every way to share up to so many cars among the tracks. */
const sharesOf = (cars, [first, ...others]) =>
  first === undefined
    ? [{}]
    : Array.from({ length: cars + 1 }, (_, count) =>
        sharesOf(cars - count, others).map((rest) => (count ? { [first]: count, ...rest } : rest)),
      ).flat();

/** Every step that the rules allow. */
const drivesFrom = (layout, state) =>
  ['left', 'right'].flatMap((go) => {
    const behind = facing(go, vehiclesOfTrain(state)).indexOf(LOCO);
    return linesFrom(layout, facing(go, coveredTracks(state)), go)
      .flatMap((line) => sharesOf(behind, line.slice(0, -1)).map((leave) => ({ go, line, leave })))
      .map((move) => applyMove(layout, DEFAULT_RULES, state, move))
      .filter(({ blocked }) => !blocked);
  });

const keyOf = (layout, state) =>
  [
    coveredTracks(state),
    vehiclesOfTrain(state),
    ...layout.tracks.map(({ id }) => (coveredTracks(state).includes(id) ? '' : carsOn(state, id))),
  ].join('|');

/** Each position that can be reached from some, nearest first. */
function* driveEverywhere(layout, states) {
  const found = new Map(states.map((state) => [keyOf(layout, state), { state, depth: 0 }]));
  for (const position of found.values()) {
    yield position;
    for (const { after } of drivesFrom(layout, position.state)) {
      const key = keyOf(layout, after);
      if (!found.has(key)) found.set(key, { state: after, depth: position.depth + 1 });
    }
  }
}

/** The fewest steps that must be added, or Infinity. */
export function fewestDrives(job, isDone = (state) => isSolved({ ...job, state })) {
  const { layout, state, runningOn } = job;
  const isExtension = ({ move }) =>
    move.go === runningOn?.go &&
    move.line.every((id) => coveredTracks(state).includes(id) || !runningOn.line.includes(id));
  const free = runningOn ? drivesFrom(layout, state).filter(isExtension) : [];
  for (const position of driveEverywhere(layout, [state, ...free.map(({ after }) => after)]))
    if (isDone(position.state)) return position.depth;
  return Infinity;
}

const TRACKS = [...'ABCDE'];
const SPOTS = ['door', 'dock'].map((id) => ({ id, name: id }));
const track = fc.constantFrom(...TRACKS);
const fromRight = fc.constantFrom(undefined, true);
const wish = fc.oneof(
  { arbitrary: fc.constant({}), weight: 3 },
  fc.record({ order: fc.constantFrom(1, 1, 2, 3), fromRight }),
  fc.record({ block: fc.constantFrom(1, 2), fromRight }),
  fc.record({ spotId: fc.constantFrom('door', 'dock') }),
);
const SHAPES = [
  'A-B A-C B-D C-D A-E',
  'A-B A-C B-D C-D E-B',
  'A-B B-C C-A A-D E-B',
  'A-B B-A A-C A-D E-A',
  'A-B A-C A-D E-D',
  'A-B B-C B-D E-C',
];
const joins = fc.oneof(
  { arbitrary: fc.constantFrom(...SHAPES), weight: 2 },
  fc
    .uniqueArray(fc.shuffledSubarray(TRACKS, { minLength: 2, maxLength: 2 }), {
      minLength: 4,
      maxLength: 6,
      selector: String,
    })
    .map((pairs) => pairs.map((pair) => pair.join('-')).join(' ')),
);

/**
 * Small jobs with ovals, tracks kept clear, tracks too short for a train, and every kind of target.
 * Some start overfull, and some start after a few moves, perhaps across a turnout or running on.
 */
export const smallTrackPlans = fc
  .record({
    joins,
    lengths: fc.tuple(...TRACKS.map(() => fc.constantFrom(8, 12, 22, 25, 32, 32, 45))),
    keepClear: fc.oneof(fc.constant([]), fc.subarray(TRACKS, { maxLength: 1 })),
    cars: fc.array(
      fc.record({
        length: fc.constantFrom(10, 10, 12),
        on: track,
        trackId: fc.constantFrom(null, 'A', 'B', 'B', 'D', 'D', 'E'),
        wish,
      }),
      { minLength: 1, maxLength: 3, size: 'max' },
    ),
    loco: fc.record({ on: track, at: fc.nat(2) }),
    ending: fc.option(fc.record({ trackId: track, order: fc.constantFrom(null, 1), fromRight }), {
      freq: 2,
    }),
    opening: fc.array(fc.nat(), { maxLength: 2 }),
    isRunningOn: fc.boolean(),
  })
  .map(({ joins, lengths, keepClear, cars, loco, ending, opening, isRunningOn }) => {
    const named = cars.map((car, index) => ({ ...car, carId: 'XYZ'[index] }));
    const plain = makeTrackPlan({
      joins,
      keepClear,
      loco: 10,
      tracks: Object.fromEntries(TRACKS.map((id, index) => [id, lengths[index]])),
      cars: Object.fromEntries(named.map(({ carId, length }) => [carId, [length, 0]])),
    });
    const layout = { ...plain, tracks: plain.tracks.map((each) => ({ ...each, spots: SPOTS })) };
    let state = Object.fromEntries(
      TRACKS.map((id) => [id, named.filter(({ on }) => on === id).map(({ carId }) => carId)]),
    );
    state[loco.on].splice(loco.at, 0, LOCO);
    let last;
    for (const choice of opening) {
      const steps = drivesFrom(layout, state);
      last = steps[choice % steps.length] ?? last;
      state = last?.after ?? state;
    }
    const targets = named
      .filter(({ trackId }) => trackId)
      .map(({ carId, trackId, wish }) => ({ carId, trackId, order: null, ...wish }));
    if (ending) targets.push({ carId: LOCO, ...ending });
    const runningOn = isRunningOn ? last?.move : undefined;
    return { layout, rules: DEFAULT_RULES, state, targets, runningOn };
  });

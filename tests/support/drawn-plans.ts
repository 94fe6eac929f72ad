import { READY_MADE_TRACK_PLANS } from '@/puzzles/ready-made';
import { makeRandom } from '@/solver/searches/random';
import { LOCO } from '@/yard/layout';
import { applyMove, DEFAULT_RULES } from '@/yard/rules';
import { joinedAt } from '@/yard/track-plan/joins';
import { coveredTracks, facing } from '@/yard/track-plan/train';
import { makeTrackPlan } from './track-plans';
import { NOW } from './yards';

/** Each ready-made track plan as a yard at its start, with its plan. */
export const READY_MADE = READY_MADE_TRACK_PLANS.map(({ key, name, build }) => {
  let count = 0;
  const { layout, plan } = build(() => ({ id: `${key}-${++count}`, now: NOW }));
  return { name, layout, plan, rules: plan, state: plan.start };
});

/** The steps of a seeded wander: each a legal drive of a few tracks, which may leave cars on its first. */
export function wander({ layout, rules, state: start }, count, seed = 1) {
  const random = makeRandom(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const steps = [];
  for (let state = start, tries = 0; steps.length < count && tries < 50 * count; tries++) {
    const go = pick(['left', 'right']);
    const line = facing(go, coveredTracks(state));
    for (let more = pick([1, 2]); more > 0; more--)
      line.push(pick(joinedAt(layout, line.at(-1), go)));
    const tracks = line.filter(Boolean);
    const step = applyMove(layout, rules, state, {
      go,
      line: tracks,
      leave: { [tracks[0]]: pick([0, 1, 2]) },
    });
    if (step.blocked) continue;
    steps.push(step);
    state = step.after;
  }
  return steps;
}

/** A line of double-ended yards, each of nine roads, with `carCount` cars dealt round the roads. */
export function ladders(trackCount, carCount) {
  const names = Array.from({ length: trackCount }, (_, at) =>
    at % 10 ? `Road ${at}` : `Lead ${at / 10}`,
  );
  const ids = names.map((name) => name.replace(' ', ''));
  const joins = ids.flatMap((id, at) => {
    const [left, right] = [ids[at - (at % 10)], ids[at - (at % 10) + 10]];
    return at % 10 ? [`${left}-${id}`, ...(right ? [`${id}-${right}`] : [])] : [];
  });
  const labels = Array.from({ length: carCount }, (_, at) => `C${100 + at}`);
  const plan = makeTrackPlan({
    tracks: Object.fromEntries(ids.map((id) => [id, 110])),
    joins: joins.join(' '),
    cars: Object.fromEntries(labels.map((label) => [label, [13, 1]])),
  });
  const layout = {
    ...plan,
    tracks: plan.tracks.map((track, at) => ({ ...track, name: names[at] })),
  };
  const roads = ids.filter((_, at) => at % 10);
  const loads = roads.map((id, road) => [id, labels.filter((_, at) => at % roads.length === road)]);
  return {
    layout,
    rules: DEFAULT_RULES,
    state: { [ids[0]]: [LOCO], ...Object.fromEntries(loads) },
  };
}

import {
  isSolved,
  WORK_A_SLICE,
  type Pile,
  type Position,
  type Progress,
  type Space,
  type Visit,
} from './positions';

const WIDEST = 1500;
/** Depths without progress before a run gives way to a wider one. Later runs wait longer. */
const PATIENCE = 10;
/** Runs take turns with these weights, since no one ranking suits every yard. */
const WEIGHTS = [
  { leaver: 0.03, missing: 0.1, blocked: 0.1 },
  { leaver: 0, missing: 0.3, blocked: 0 },
  { leaver: 0.15, missing: 0.1, blocked: 0.2 },
];

interface Candidate {
  score: number;
  position: Position;
}

const byScore = (a: Candidate, b: Candidate): number => a.score - b.score;

/** Keeps the `width` most promising positions at each depth, and stops at the first plan. */
function* runBeam(
  space: Space,
  progress: Progress,
  width: number,
  run: number,
): Generator<void, void> {
  const { model, root } = space;
  const { leaver, missing, blocked } = WEIGHTS[run % WEIGHTS.length]!;
  const trip = model.lead < 0 ? 0.1 : 0.6;
  const scoreOf = (pile: Pile): number =>
    pile.parts +
    leaver * pile.leavers +
    missing * pile.missing +
    trip * (pile.pulls + pile.pushes) +
    (pile.leavers > 0 ? blocked * pile.pushes : 0) +
    ((pile.hash >>> (run % 20)) & 255) / 8192;
  const seen = new Set([root.hash]);
  let beam: Candidate[] = [{ score: 0, position: root }];
  let parent = beam[0]!;
  let next: Candidate[] = [];
  let offered = new Set<number>();
  let cutOff = Infinity;
  let work = 0;

  const visit: Visit = (from, to, count, left, made) => {
    const { piles } = parent.position;
    const score =
      parent.score + scoreOf(left) + scoreOf(made) - scoreOf(piles[from]!) - scoreOf(piles[to]!);
    if (score >= cutOff) return;
    const position = space.after(parent.position, from, to, count, left, made);
    if (position.depth + position.bound >= (progress.best?.depth ?? Infinity)) return;
    if (isSolved(position)) return void (progress.best = position);
    if (seen.has(position.hash) || offered.has(position.hash)) return;
    offered.add(position.hash);
    if (next.push({ score, position }) < 2 * width) return;
    next.sort(byScore).length = width;
    cutOff = next[width - 1]!.score;
  };

  for (
    let lowest = Infinity, stalled = 0;
    beam.length > 0 && stalled < PATIENCE + 2 * run;
    stalled++
  ) {
    for (parent of beam) {
      for (let from = 0; from < model.places.length; from++) {
        if ((work += space.expand(parent.position, from, visit)) < WORK_A_SLICE) continue;
        work = 0;
        yield;
      }
    }
    beam = next.sort(byScore).slice(0, width);
    if (beam[0] && beam[0].score < lowest - 0.05) [lowest, stalled] = [beam[0].score, 0];
    for (const { position } of beam) seen.add(position.hash);
    next = [];
    offered = new Set();
    cutOff = Infinity;
  }
}

/** Ever wider beams, each looking only for a plan shorter than the best. It never ends. */
export function* searchByBeams(space: Space, progress: Progress): Generator<void, void> {
  const widest = Math.min(WIDEST, Math.ceil(40_000 / (space.model.carCount + 1)));
  for (let run = 0; ; run++) {
    yield* runBeam(space, progress, Math.min(widest, Math.round(1.8 ** run)), run);
    yield;
  }
}

import { LEAD } from '@/yard/layout';
import { applyMove, type Move } from '@/yard/move';
import { findObstacles } from '@/yard/obstacles';
import { carsOn, type YardState } from '@/yard/state';
import { countMet, type Job } from '@/yard/target';
import type { Answer } from './answer';

const MOST_STATES = 200_000;

/** Searches in steps of about a millisecond, yielding the best answer so far after each. */
export function* solve(job: Job): Generator<Answer, Answer, void> {
  const { layout, rules, targets } = job;
  const obstacles = findObstacles(job);
  const unknown: Answer = { status: 'unknown', moves: [], lowerBound: 0, obstacles };
  if (obstacles.length > 0) return { ...unknown, status: 'impossible' };
  const places = layout.tracks.map(({ id }) => id).concat(rules.holdOnLead ? [LEAD] : []);
  const keyOf = (state: YardState) => places.map((id) => carsOn(state, id).join()).join('|');
  const seen = new Set([keyOf(job.state)]);
  const queue = [{ state: job.state, moves: [] as Move[] }];
  for (const { state, moves } of queue) {
    if (countMet(state, targets) === targets.length) {
      return { ...unknown, status: 'shortest', moves, lowerBound: moves.length };
    }
    if (seen.size > MOST_STATES) return unknown;
    for (const from of places) {
      const cars = carsOn(state, from);
      for (let count = 1; count <= cars.length; count++) {
        const carIds = from === LEAD ? cars.slice(-count) : cars.slice(0, count);
        for (const to of places) {
          const { move, after, blocked } = applyMove(layout, rules, state, { from, to, carIds });
          if (blocked || seen.has(keyOf(after))) continue;
          seen.add(keyOf(after));
          queue.push({ state: after, moves: [...moves, move] });
        }
      }
      yield unknown;
    }
  }
  return { ...unknown, status: 'impossible' };
}

import { makePlan, NOW } from '../support/yards';
import { isAmong, parseName, unusedTrackName } from '@/yard/names';
import { branchPlan, duplicatePlan } from '@/yard/plan';

const stamp = { id: 'new', now: NOW };

test('a second branch or copy gets a name of its own, however long the first', () => {
  const plan = makePlan({ name: 'W'.repeat(60) });
  const taken = [plan.name];
  for (let round = 0; round < 2; round++) {
    taken.push(branchPlan(plan, 0, stamp, taken).name, duplicatePlan(plan, stamp, taken).name);
  }
  expect(taken.slice(1).map((name) => [name.length, name.replace(/^W+/, '')])).toEqual([
    [60, ' (branch 0)'],
    [60, ' (copy)'],
    [60, ' (branch 0) 2'],
    [60, ' (copy) 2'],
  ]);
});

test('a name in use is refused, except to one of a pair that has it already', () => {
  expect(parseName('mill ', 60, isAmong(['Mill', 'Quay'], 'Quay')).ok).toBe(false);
  expect(parseName('Mill', 60, isAmong(['Mill', 'Mill'], 'Mill')).ok).toBe(true);
});

test('a proposed track name is unlike the lead’s, and unlike one that would read the same', () => {
  expect(unusedTrackName('Lead', [])).toBe('Lead 2');
  expect(unusedTrackName('Track A', ['a'])).toBe('Track A 2');
});

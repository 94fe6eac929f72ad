import fc from 'fast-check';
import { describeRemedy } from '@/wording/remedies';
import { LEAD } from '@/yard/one-lead/places';
import { applyChanges, extraLength } from '@/yard/rules';
import { finish, shortestLength, smallJobs } from '../support/search';
import { crowdedYard, makeLayout, target } from '../support/yards';
import { findRemedies } from '@/solver/remedies/find-remedies';

/** Cars take 13 cm each, and stand in order on A. */
function jobOf(targets, { labels = 'XYZ', holdOnLead = false, ...yard }) {
  const cars = Object.fromEntries([...labels].map((label) => [label, [12, 1]]));
  return {
    layout: makeLayout({ cars, ...yard }),
    rules: { countLocoOnLead: true, holdOnLead },
    state: { A: [...labels] },
    targets,
  };
}

const adviceOn = (job) =>
  finish(findRemedies(job)).map((remedy) => describeRemedy(job.layout, remedy));
const isPossible = (job, changes) => shortestLength(applyChanges(job, changes)) < Infinity;

test('the track that needs least is offered first', () => {
  expect(adviceOn(jobOf([target('Z', 'B')], { tracks: { A: 70, B: 20, C: 18 } }))).toEqual([
    'Make Track B 6 cm longer (26 cm)',
    'Make Track C 8 cm longer (26 cm)',
    'Let cars wait on the lead',
  ]);
});

test('with waiting cars, a track is given room for whole cars', () => {
  const yard = { labels: 'UVWXYZ', holdOnLead: true, lead: 52, tracks: { A: 80, B: 20, C: 20 } };
  expect(adviceOn(jobOf([target('Z', 'B')], yard))).toContain('Make Track B 32 cm longer (52 cm)');
});

test('a track that would give room is connected', () => {
  expect(adviceOn(jobOf([target('Z', 'A', 1)], { disconnected: ['B'] }))).toEqual([
    'Connect Track B to the lead',
    'Let cars wait on the lead',
  ]);
});

test('a lead too short to keep two cars in order is lengthened', () => {
  const [first] = adviceOn(jobOf([target('X', 'B', 1), target('Y', 'B', 2)], { lead: 40 }));
  expect(first).toBe('Make the lead 1 cm longer (41 cm)');
});

test('two changes that keep every target come before dropping one', () => {
  const yard = { lead: 40, tracks: { A: 100, B: 20 } };
  const advice = adviceOn(jobOf([target('Y', 'A', 1), target('X', 'A', 2)], yard));
  expect(advice).toEqual([
    'Make the lead 1 cm longer (41 cm) and make Track B 6 cm longer (26 cm)',
    'Make the lead 1 cm longer (41 cm), then let cars wait on the lead',
    'Drop the target of car X',
  ]);
});

test('two cars sent to one spot are parted by dropping either target', () => {
  const atDoor = (carId) => ({ ...target(carId, 'B'), spotId: 'door' });
  const job = jobOf([atDoor('X'), atDoor('Y')], {});
  const tracks = job.layout.tracks.map((track) => ({
    ...track,
    spots: [{ id: 'door', name: 'Door' }],
  }));
  expect(adviceOn({ ...job, layout: { ...job.layout, tracks } })).toEqual([
    'Drop the target of car X',
    'Drop the target of car Y',
  ]);
});

test('a train sent to the lead is given the rule and the length that it needs', () => {
  const train = [...'XYZ'].map((carId) => ({ ...target(carId, LEAD), block: 1 }));
  expect(adviceOn(jobOf(train, {}))[0]).toBe('Let cars wait on the lead');
  expect(adviceOn(jobOf(train, { holdOnLead: true, lead: 50 }))[0]).toBe(
    'Make the lead 4 cm longer (54 cm)',
  );
});

test('cars that a train in blocks crowds out are given room', () => {
  const job = jobOf([{ ...target('Z', 'A'), block: 1 }], { tracks: { A: 100, B: 20 } });
  expect(adviceOn(job)[0]).toBe('Make Track B 6 cm longer (26 cm)');
});

test('the only target is never dropped', () => {
  expect(adviceOn(jobOf([target('X', 'B', 4)], {}))).toEqual([]);
});

test('clashing orders in a large yard get a remedy after little work', () => {
  const { layout, plans } = crowdedYard(20, 6);
  const [{ start, targets, ...rules }] = plans;
  const last = targets.at(-1);
  const clashing = [{ ...last, carId: 'C1' }, ...targets.slice(1)];
  const search = findRemedies({ layout, rules, state: start, targets: clashing });
  let remedies = [];
  for (let slices = 0; slices < 1000 && remedies.length === 0; slices++) {
    remedies = search.next().value;
  }
  expect(remedies).toEqual([[{ kind: 'drop-target', carId: 'C1' }]]);
});

describe.each([false, true])('by breadth-first search, with holdOnLead %s', (holdOnLead) => {
  const impossibleJobs = smallJobs
    .map((job) => ({ ...job, rules: { ...job.rules, holdOnLead } }))
    .filter((job) => !isPossible(job, []));

  test('each remedy works, and would not with a change left out or a millimetre less', () => {
    let offered = 0;
    fc.assert(
      fc.property(impossibleJobs, (job) => {
        for (const remedy of finish(findRemedies(job))) {
          offered++;
          expect(isPossible(job, remedy)).toBe(true);
          for (const change of remedy) {
            const others = remedy.filter((each) => each !== change);
            const less = change.length ? [{ ...change, length: change.length - 1 }] : [];
            expect(isPossible(job, [...others, ...less])).toBe(false);
          }
        }
      }),
      { seed: 10, numRuns: 60 },
    );
    expect(offered).toBeGreaterThan(50);
  });

  test('no place could do with less extra length than the first remedy asks', () => {
    fc.assert(
      fc.property(impossibleJobs, (job) => {
        const { layout } = job;
        const [[first, second] = []] = finish(findRemedies(job));
        const extra = first?.length && !second ? extraLength(layout, first) - 1 : 1000;
        for (const { id, length } of [{ id: LEAD, length: layout.leadLength }, ...layout.tracks]) {
          const change = { kind: 'lengthen', trackId: id, length: length + extra };
          expect(isPossible(job, [change])).toBe(false);
        }
      }),
      { seed: 11, numRuns: 30 },
    );
  });
});

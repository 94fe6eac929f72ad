import { runOn } from '../../tools/hermes';
import { forHermes, saved } from '../support/files';
import { CASES } from './cases';
import { importFiles } from './read';

const filesOf = (each) => (each.files ?? [each]).map(saved);

function check({ cars, asks, refused, bad = 0 }, read) {
  if (refused) return expect(read).toEqual({ refused: expect.stringMatching(refused) });
  if (asks) return expect(read).toMatchObject({ asked: [expect.stringMatching(asks)], cars: [] });
  expect({ ...read, cars, bad: read.bad?.length }).toEqual({ asked: [], cars, bad });
  expect(read.cars.map((car, at) => car.slice(0, cars[at]?.length))).toEqual(cars);
}

describe('on Node', () => {
  test.each(CASES)('$name', async (each) => {
    const read = await importFiles(filesOf(each), each);
    check(each, read);
    if (!read.outcome) return;
    expect(read.outcome.isReady).toBe(each.cars?.length > 0 && !each.bad);
    expect(read.outcome.table?.settled.subject ?? 'car').toBe(each.subject ?? 'car');
  });
});

describe('on Hermes', () => {
  let reads;
  beforeAll(() => {
    const sets = CASES.map(({ answers, layout, ...each }) => ({
      files: filesOf(each).map(forHermes),
      answers,
      layout,
    }));
    reads = runOn('hermes', require.resolve('./on-hermes'), sets).map((l) => JSON.parse(l).read);
  });
  test.each(CASES)('$name', (each) => check(each, reads[CASES.indexOf(each)]));
});

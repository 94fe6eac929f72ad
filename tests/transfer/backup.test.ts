import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { planArrivals } from '@/transfer/arrivals';
import { fitBackup, readBackup, writeBackup } from '@/transfer/backup/backup';
import { describeRefusal } from '@/transfer/refusal';
import { LIMITS } from '@/yard/limits';
import { replayPlan } from '@/yard/replay';
import { cleanUp, open, storedContents } from '../storage/harness';
import { contents } from '../support/arbitraries';
import { FORMAT_1, RELEASED } from './format-1';

jest.mock('expo-sqlite', () => require('../storage/expo-sqlite'));
afterEach(cleanUp);

const TEXT = readFileSync(require.resolve('./backup-1.json'), 'utf8');

function arrivals(incoming, items, damagedIds = []) {
  let count = 0;
  return planArrivals(incoming, { items, damagedIds }, () => `new${++count}`);
}

test('a backup of format 1 opens whole, and a plan that no longer fits needs review', () => {
  const items = readBackup(TEXT).value;
  expect(items).toEqual(FORMAT_1);
  const [{ layout, plans }] = items;
  expect(plans.map((plan) => replayPlan(layout, plan).fault?.step)).toEqual([undefined, 2]);
});

test('any data, backed up and imported into an empty app, is identical', async () => {
  const property = fc.asyncProperty(contents, async (items) => {
    const text = new TextDecoder().decode(Buffer.from(writeBackup(items).value));
    const library = await open();
    await library.addAll(arrivals(readBackup(text).value, []).map(({ item }) => item));
    expect(await storedContents()).toEqual(items);
    await cleanUp();
  });
  await fc.assert(property, { seed: 3, numRuns: 30 });
});

test('kinds, colours and notes are backed up, restored and stored', async () => {
  const [{ layout, plans }] = FORMAT_1;
  const looks = { kind: 'open-hopper', colour: 'oxide-red', note: '=Loose "B" end' };
  const items = [
    { layout: { ...layout, cars: layout.cars.map((car) => ({ ...car, ...looks })) }, plans },
  ];
  await (await open()).addAll(readBackup(writeBackup(items).value).value);
  expect(await storedContents()).toEqual(items);
  expect(arrivals(items, FORMAT_1)[0].fate).not.toBe('skipped');
});

test.each([
  [(file) => (file.version = 3), /newer version of the app/],
  [(file) => (file.format = 'other'), /not a Shunting Planner backup/],
  [(file) => delete file.layouts, /In the backup, layouts: This is missing/],
  [(file, layout) => file.layouts.push(layout), /Another layout or plan has its id, “layout”/],
  [(_, { cars }) => (cars[3].id = 'X'), /Two cars have the id “X”/],
  [(_, { cars }) => (cars[3].label = 'x'), /Two cars have the label “x”/],
  [(_, { cars }) => (cars[1].lengthCm = 12.55), /cars 2, lengthCm: Use one decimal place/],
  [
    (_, { cars }) => (cars[1].lengthCm = '12'),
    'In the backup, layouts 1, cars 2, lengthCm: This must be a number, without quotes, but it is the text “12”.',
  ],
  [(_, { cars }) => (cars[1].kind = 'crane'), /cars 2, kind: This must be "boxcar" or/],
  [(_, { cars }) => (cars[1].note = 'x'.repeat(201)), /note: Use 200 characters at most/],
  [(_, layout) => (layout.scale = 1), /scale: This must be "Z" or "N" or .*, but it is 1\./],
  [
    (_, __, plan) => (plan.holdOnLead = []),
    /plans 1, holdOnLead: This must be true or false, but it is a list/,
  ],
  [(_, __, plan) => (plan.createdAt = 'today'), /createdAt: Not a date and time/],
  [(_, __, plan) => (plan.targets[0].targetOrder = 0), /targetOrder: Use 1 or more/],
  [(_, { cars }) => (cars[1].label = 'Thirteen long'), /Use 12 characters at most/],
  [(_, { tracks }) => (tracks[2].id = 'lead'), /belongs to the lead/],
  [(_, { tracks }) => (tracks[2].id = 'constructor'), /Not a usable id/],
  [(_, __, plan) => (plan.initialState = JSON.parse('{"__proto__":["X"]}')), /Not a usable id/],
  [(_, __, plan) => (plan.initialState.B = ['Y']), /Car Y stands in two places/],
  [(_, __, plan) => plan.steps.reverse(), /Step 1 cannot be made\. Those cars are not within/],
  [(_, __, plan) => (plan.steps[0].toTrackId = 'Q'), /no track with the id “Q”/],
  [(_, __, plan) => (plan.targets[0].carId = 'W'), /Car W has a target but is not in the yard/],
  [(_, __, plan) => (plan.stepsRun = 3), /More steps have been run/],
  [(_, __, plan) => (plan.steps = Array(5001).fill(plan.steps[0])), /5000 steps at most/],
  [(_, layout) => (layout.cars = Array(1001).fill(layout.cars[0])), /1000 cars at most/],
  [(_, layout) => (layout.tracks = Array(101).fill(layout.tracks[0])), /100 tracks at most/],
])('bad backup %# is refused with its cause', (spoil, cause) => {
  const file = JSON.parse(TEXT);
  spoil(file, file.layouts[0], file.layouts[0].plans[0]);
  expect(describeRefusal(readBackup(JSON.stringify(file)).fault)).toMatch(cause);
});

test('a backup that is cut short anywhere says so', () => {
  for (let end = 1; end < TEXT.length - 1; end += 37) {
    expect(readBackup(TEXT.slice(0, end)).fault.kind).toBe('cut-short');
  }
});

test('a backup that version 1.0.0 wrote opens, restores and is written again, whatever its names', () => {
  const items = readBackup(
    readFileSync(require.resolve('../storage/format-1/backup.json'), 'utf8'),
  ).value;
  expect(items).toEqual(RELEASED);
  expect(readBackup(writeBackup(items).value).value).toEqual(RELEASED);
  expect(arrivals(items, [])).toEqual(RELEASED.map((item) => ({ fate: 'added', item })));
  expect(arrivals(items, items).map(({ fate }) => fate)).toEqual(['skipped', 'skipped']);
});

test('a backup is written up to the limit, to the byte, and not past it', () => {
  const size = Buffer.byteLength(writeBackup(FORMAT_1).value);
  const limit = jest.replaceProperty(LIMITS, 'backupBytes', size);
  expect(writeBackup(FORMAT_1).ok).toBe(true);
  limit.replaceValue(size - 1);
  expect(writeBackup(FORMAT_1).fault.kind).toBe('too-large');
  limit.restore();
});

test('past the limit, only a file that version 1.0.0 wrote is read', () => {
  const limit = jest.replaceProperty(LIMITS, 'backupBytes', 4000);
  const released = fitBackup(
    readFileSync(require.resolve('../storage/format-1/backup.json')),
  ).value;
  const fault = fitBackup(Buffer.from(writeBackup(RELEASED).value.padEnd(4001))).fault;
  limit.restore();
  expect(released.length).toBeLessThan(4000);
  expect(readBackup(released.toString()).value).toEqual(RELEASED);
  expect(fault.kind).toBe('too-large');
});

test('what would be refused is left out and named, and the rest is backed up', () => {
  const [first, second] = RELEASED;
  const items = [
    { ...first, layout: { ...first.layout, leadLength: 0 } },
    { ...second, plans: [{ ...second.plans[0], createdAt: '2027-13-01' }, second.plans[1]] },
  ];
  const leftOut = [];
  const text = writeBackup(items, (layout, plan) => leftOut.push((plan ?? layout).id)).value;
  expect(leftOut).toEqual(['layout', 'twin-1']);
  expect(readBackup(text).value).toEqual([{ ...second, plans: [second.plans[1]] }]);
  expect(writeBackup(items).fault.kind).toBe('invalid');
});

describe('nothing is overwritten', () => {
  const [mine] = FORMAT_1;
  const theirs = { ...mine, plans: [{ ...mine.plans[0], name: 'Evening' }, mine.plans[1]] };

  test('an identical layout is skipped', () => {
    expect(arrivals([mine], [{ ...mine, plans: [...mine.plans].reverse() }])[0].fate).toBe(
      'skipped',
    );
  });

  test('one that differs is a copy, whose branches keep their parents', () => {
    const [{ fate, item }] = arrivals([theirs], [mine]);
    expect([fate, item.layout.id, item.layout.name]).toEqual([
      'copied',
      'new1',
      'Mühle & <Söhne> (copy)',
    ]);
    expect(
      item.plans.map(({ id, layoutId, parentPlanId }) => [id, layoutId, parentPlanId]),
    ).toEqual([
      ['new2', 'new1', null],
      ['new3', 'new1', 'new2'],
    ]);
    expect(arrivals([theirs], [mine, item])[0].fate).toBe('skipped');
    const third = arrivals([{ ...mine, plans: [] }], [mine, item])[0].item;
    expect(third.layout.name).toBe('Mühle & <Söhne> (copy 2)');
  });

  test('a copy is recognised after an earlier copy has been deleted', () => {
    const copy = arrivals([theirs], [mine])[0].item;
    const second = { ...copy, layout: { ...copy.layout, name: 'Mühle & <Söhne> (copy 2)' } };
    expect(arrivals([theirs], [mine, second])[0].fate).toBe('skipped');
  });

  test('the same layout under other ids is skipped', () => {
    const renamed = JSON.parse(
      JSON.stringify(mine).replace(/(?<!"(?:name|label)":)"([A-Z])"/g, '"id-$1"'),
    );
    expect(arrivals([renamed], [mine])[0].fate).toBe('skipped');
  });

  test('any difference that a user could see makes a copy', () => {
    const [plan] = mine.plans;
    const changes = [{ moves: [] }, { targets: [] }, { stepsRun: 2 }, { countLocoOnLead: false }];
    const others = [
      ...changes.map((change) => ({ ...mine, plans: [{ ...plan, ...change }, mine.plans[1]] })),
      ...[{ name: 'Renamed' }, { leadLength: 1 }, { scale: 'N' }].map((change) => ({
        ...mine,
        layout: { ...mine.layout, ...change },
      })),
    ];
    for (const other of others) expect(arrivals([mine], [other])[0].fate).toBe('copied');
  });

  test('ids that damaged work holds are left to it', () => {
    const [{ fate, item }] = arrivals([mine], [], ['plan']);
    expect([fate, item.layout.name, item.plans[0].id]).toEqual(['added', mine.layout.name, 'new2']);
  });
});

import { sheetHtml } from '@/sheet/sheet';
import { LOCO } from '@/yard/layout';
import { drive, runRound, standing } from '../support/track-plans';
import { makeLayout, makePlan, move, target } from '../support/yards';

const textOf = (...sheet) =>
  sheetHtml(...sheet, 'A4')
    .replace(/<(style|svg).*?<\/\1>/gs, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');

const withDoors = (layout, trackId) => ({
  ...layout,
  tracks: layout.tracks.map((track) =>
    track.id === trackId
      ? { ...track, spots: ['Door 1', 'Door 2'].map((name) => ({ id: name, name })) }
      : track,
  ),
});
const atDoors = (trackId) => [
  { ...target('Y', trackId), spotId: 'Door 2' },
  { ...target('X', trackId), spotId: 'Door 1' },
];

describe('the work order', () => {
  test('says where each car stands and goes, and nothing of the steps', () => {
    const plan = makePlan({ targets: [target('Y', 'B', 1), target('Z', 'A')] });
    const text = textOf(makeLayout(), plan, 'work-order');
    expect(text).toContain(
      'Track A X 13 cm May end anywhere Y 13 cm To Track B, position 1 Z 13 cm Ends on Track A',
    );
    expect(text).toContain('Track B Positions count cars alone, from the lead end. Position 1 Y');
    expect(text).toContain('The lead has room for 45 cm of cars');
    const tooLong = [move('A', 'B', 'X', 'Y', 'Z')];
    const short = makeLayout({ lead: 40 });
    expect(sheetHtml(short, { ...plan, moves: tooLong }, 'work-order', 'A4')).toBe(
      sheetHtml(short, plan, 'work-order', 'A4'),
    );
  });

  test.each([
    [false, 'West X 13 cm To East, block 2 from the right Y', 'right'],
    [true, 'West Locomotive 15 cm To East, at the left end Y', 'left'],
  ])('gives blocks and the locomotive as they are seen (flipped: %s)', (isFlipped, start, end) => {
    const targets = [
      { ...target('X', 'East'), block: 2 },
      { ...target('Y', 'East'), block: 1 },
      { ...target('Z', 'East'), block: 1 },
      target(LOCO, 'East', 1),
    ].map((each) => ({ ...each, fromRight: true }));
    const plan = makePlan({ start: standing({ West: 'X Y *', Main: 'Z' }), targets });
    const layout = runRound({
      isFlipped,
      tracks: { West: 60, Main: 40, Loop: 40, East: 60 },
      keepClear: ['Loop'],
    });
    const text = textOf(layout, plan, 'work-order');
    expect(text).toContain(start);
    expect(text).toContain(
      `Blocks count from the ${end} end. The locomotive stands at the ${end} end. Front Locomotive Block 1 Y Z Block 2 X`,
    );
    expect(text).toContain(
      `a train of 3 cars on East, ready to leave, with its front at the ${end} end`,
    );
    expect(text).toContain('Keep Loop clear');
  });

  test('counts the lead’s positions from the locomotive', () => {
    const plan = makePlan({ holdOnLead: true, targets: [target('Y', 'lead', 1)] });
    expect(textOf(makeLayout(), plan, 'work-order')).toContain(
      'Lead Positions count cars alone, from the locomotive. Position 1 Y',
    );
  });

  test('gives a deal’s number, and the spots that no car is sent to', () => {
    const plan = makePlan({ par: { moves: 8, proven: true, dealNumber: 417 } });
    const text = textOf(withDoors(makeLayout(), 'B'), plan, 'work-order');
    expect(text).toContain('Mill Yard · Deal 417 · Par 8');
    expect(text).toContain('Spots on Track B, from the lead end: Door 1, Door 2');
  });

  test('lists spots in their order', () => {
    const plan = makePlan({ targets: atDoors('B') });
    expect(textOf(withDoors(makeLayout(), 'B'), plan, 'work-order')).toContain(
      'The spots run from the lead end. Door 1 X Door 2 Y',
    );
  });
});

describe.each(['full', 'compact'])('the %s sheet has cars placed at their spots', (kind) => {
  const PLACING =
    /Place each car at its spot, before you draw away, as this is the last move on [^:]+: X at Door 1 and Y at Door 2/g;
  const around = (layout, plan) => textOf(layout, makePlan(plan), kind).split(PLACING);

  test('once, after the last step on their track', () => {
    const moves = [move('A', 'B', 'X', 'Y'), move('A', 'B', 'Z'), move('B', 'A', 'Z')];
    const parts = around(withDoors(makeLayout(), 'B'), { moves, targets: atDoors('B') });
    expect(parts).toHaveLength(2);
    expect(parts[0]).toMatch(kind === 'full' ? /Pull 1 car from Track B[^:]+$/ : /3 B Z A 13 cm $/);
  });

  test('before the locomotive draws away', () => {
    const moves = [drive('right', 'West Main'), drive('left', 'Main West', { Main: 2 })];
    const layout = withDoors(
      runRound({ tracks: { West: 60, Main: 60, Loop: 9, East: 9 } }),
      'Main',
    );
    const plan = { start: standing({ West: '* X Y' }), moves, targets: atDoors('Main') };
    const [before, after] = around(layout, plan);
    expect(before).toContain('Leave X and Y on Main');
    expect(after).toMatch(/^\.? Left to West/);
  });

  test('and not while they stand in the wrong order', () => {
    const moves = [move('A', 'B', 'X'), move('A', 'B', 'Y')];
    const plan = makePlan({ moves, targets: atDoors('B') });
    expect(textOf(withDoors(makeLayout(), 'B'), plan, kind)).not.toContain('Place each');
  });
});

import fc from 'fast-check';
import { arrange } from '@/drawing/track-plan/arrange';
import { canMoveTrack, withRowsKept, withTrackMoved } from '@/drawing/track-plan/moving';
import { READY_MADE } from '../support/drawn-plans';

const TIMESAVER = 'Inbound-North West-North West-Loop West-Main Loop-East Main-East South-Main';
const joinsOf = (text) =>
  text.split(' ').map((pair) => ({ left: pair.split('-')[0], right: pair.split('-')[1] }));
const idsOf = (joins) => [...new Set(joins.flatMap(({ left, right }) => [left, right]))];
const shapeOf = (joins, ids = idsOf(joins)) => ({ tracks: ids.map((id) => ({ id })), joins });
const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });

/** A line for each row, with a dot for an empty cell. */
function pictureOf(shape) {
  const { cells, rowCount, columnCount } = arrange(shape);
  const rows = Array.from({ length: rowCount }, () => Array(columnCount).fill('.'));
  for (const [id, { row, column }] of cells) rows[row][column] = id;
  return rows.map((row) => row.join(' '));
}

/** Counted from the cells, and not as the search counts them. */
function crossingsOf(shape) {
  const slopes = arrange(shape).ways.flatMap(({ cells }) =>
    cells.slice(1).map((cell, at) => [cells[at], cell].sort((a, b) => a.column - b.column)),
  );
  const level = slopes.filter(([a, b]) => a.column < b.column);
  const cross = ([a, b], [c, d]) => a.column === c.column && a.row < c.row && b.row > d.row;
  return level.flatMap((one) => level.filter((other) => cross(one, other))).length;
}

/** Adds a join, and whichever of its tracks is new, as the editor does. */
function withJoin(plan, join) {
  const added = idsOf([join]).filter((id) => !plan.tracks.some((track) => track.id === id));
  const tracks = [...plan.tracks, ...added.map((id) => ({ id }))];
  return withRowsKept(plan, { tracks, joins: [...plan.joins, join] });
}
const built = (joins, ids = []) => joins.reduce(withJoin, shapeOf([], ids));

test.each([
  [TIMESAVER, ['Inbound North .', 'West Loop East', 'South Main .']],
  ['W-Main W-Loop Main-E Loop-E Fuel-Loop Loop-Shed', ['W Main E', 'Fuel Loop Shed']],
  ['W-A W-B W-C A-E B-E C-E', ['W A E', '. B .', '. C .']],
  ['A-B B-C C-D S-T T-D', ['A B C D', '. S T .']],
  ['Top-Grade Grade-Low Valley-Low Valley-Mill', ['Top Grade Low', '. Valley Mill']],
  ['A-B C-D', ['A B', 'C D']],
])('%s is arranged as %j', (joins, picture) => {
  expect(pictureOf(shapeOf(joinsOf(joins)))).toEqual(picture);
});

test('the join that closes an oval comes back along a row of its own', () => {
  const { ways } = arrange(shapeOf(joinsOf('A-B B-C C-A')));
  expect(ways.map(({ isClosing }) => isClosing)).toEqual([false, false, true]);
  expect(ways[2].cells.map(({ column, row }) => `${column}${row}`).join(' ')).toBe(
    '20 21 11 01 00',
  );
});

test.each(READY_MADE)('$name has no crossing, however it is entered', ({ layout }) => {
  const ids = layout.tracks.map(({ id }) => id);
  fc.assert(
    fc.property(shuffled(ids), shuffled(layout.joins), (tracks, joins) => {
      const plans = [shapeOf(joins, tracks), built(joins), built(joins, tracks)];
      expect(plans.map(crossingsOf)).toEqual([0, 0, 0]);
      for (const plan of plans) expect(arrange(plan).rowCount).toBeLessThanOrEqual(5);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a long line of stations, each with a spur off its middle road, has no crossing', () => {
  const station = (n) =>
    [1, 2, 3, 4, 5].map((road) => `L${n}-R${n}.${road} R${n}.${road}-L${n + 1}`).join(' ') +
    ` R${n}.3-S${n}`;
  const shape = shapeOf(joinsOf(Array.from({ length: 14 }, (_, n) => station(n)).join(' ')));
  expect(shape.tracks).toHaveLength(99);
  expect(crossingsOf(shape)).toBe(0);
});

test('a track that is added moves no other while there is a free cell for it', () => {
  const steps = ['West-Main', 'Main-East', 'West-Loop', 'Loop-East', 'Fuel-Loop', 'Loop-Shed'];
  const rowsOf = ({ tracks }) => tracks.map(({ row }) => row);
  joinsOf(steps.join(' ')).reduce((plan, join) => {
    const next = withJoin(plan, join);
    expect(rowsOf(next).slice(0, plan.tracks.length)).toEqual(rowsOf(plan));
    return next;
  }, shapeOf([]));
});

test('a loop round the first track leaves the main line straight', () => {
  const joins = joinsOf('West-Main Main-East West-Loop Loop-East');
  const plan = withRowsKept(
    shapeOf([], ['Main']),
    shapeOf(joins, ['Main', 'West', 'East', 'Loop']),
  );
  expect(pictureOf(plan)).toEqual(['West Main East', '. Loop .']);
});

const TERMINUS = 'In-Platform Platform-End In-Loop Loop-End Goods-Loop In-Coal';

test('a spur goes outside a loop', () => {
  for (const plan of [built, shapeOf].map((make) => make(joinsOf(TERMINUS))))
    expect(pictureOf(plan)).toEqual(['. Coal .', 'In Platform End', 'Goods Loop .']);
});

test('a moved track passes a straight line and leaves it straight, and can come back', () => {
  const plan = built(joinsOf(TERMINUS));
  const moved = withTrackMoved(plan, 'Coal', 1);
  expect(pictureOf(moved)).toEqual(['In Platform End', '. Coal .', 'Goods Loop .']);
  expect(withTrackMoved(moved, 'Coal', -1)).toEqual(plan);
});

test('two roads of a ladder change places', () => {
  const moved = withTrackMoved(shapeOf(joinsOf('W-A W-B W-C')), 'C', -1);
  expect(pictureOf(moved)).toEqual(['W A', '. C', '. B']);
});

test('later edits keep a crossing that the user has made', () => {
  const moved = withTrackMoved(shapeOf(joinsOf(TIMESAVER)), 'Main', -1);
  const edited = withJoin(moved, { left: 'North', right: 'Tip' });
  expect(crossingsOf(edited)).toBeGreaterThan(0);
  expect(pictureOf(edited)).toEqual(['Inbound North Tip', ...pictureOf(moved).slice(1)]);
});

test('a track can leave the top row, but no further', () => {
  const moved = withTrackMoved(shapeOf(joinsOf('A-B B-C')), 'B', -1);
  expect(pictureOf(moved)).toEqual(['. B .', 'A . C']);
  expect([-1, 1].map((by) => canMoveTrack(moved, 'B', by))).toEqual([false, true]);
  expect(pictureOf(withTrackMoved(moved, 'B', 1))).toEqual(['A B C']);
});

test('any joins give each track and each passing link a cell to itself, and stored rows hold', () => {
  const ids = [...'ABCDEFGH'];
  const join = fc.record({ left: fc.constantFrom(...ids), right: fc.constantFrom(...ids) });
  const anyJoins = fc.uniqueArray(join, { selector: JSON.stringify, minLength: 1, maxLength: 10 });
  fc.assert(
    fc.property(anyJoins, (joins) => {
      const plan = built(joins, ids);
      const { cells, ways } = arrange(plan);
      const all = [...cells.values(), ...ways.flatMap((way) => way.cells.slice(1, -1))];
      expect(new Set(all.map(JSON.stringify)).size).toBe(all.length);
      expect(Math.min(...all.map(({ column }) => column))).toBe(0);
      if (ways.every((way) => way.cells.length === 2))
        expect(plan.tracks.map(({ id }) => cells.get(id).row)).toEqual(
          plan.tracks.map(({ row }) => row),
        );
    }),
    { seed: 1, numRuns: 150 },
  );
});

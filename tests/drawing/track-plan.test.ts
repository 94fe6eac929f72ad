import fc from 'fast-check';
import { contains, fitsIn, grown, overlap } from '@/drawing/box';
import { boxOfCars } from '@/drawing/cars';
import { drawPicture, fittingPitch } from '@/drawing/fit';
import { carsOf, paintGhosts, paintTrainLinks } from '@/drawing/paint-yard';
import { badgeWidthOf, fitLine } from '@/drawing/plate';
import { rideBetween } from '@/drawing/ride';
import { FONT_SIZE, letteredSizes } from '@/drawing/sizes';
import { drawBarePlan } from '@/drawing/track-plan/bare';
import { drawYard } from '@/drawing/yard';
import { badgesOf } from '@/wording/badges';
import { LOCO } from '@/yard/layout';
import { applyMove } from '@/yard/rules';
import { ladders, READY_MADE, wander } from '../support/drawn-plans';
import { drive, makeTrackPlan, runRound, yardOf } from '../support/track-plans';

/** What Run leaves the board on a phone of 390 by 844. */
const PHONE = { width: 382, height: 400 };
const sizesFor = (yard, room = PHONE) =>
  letteredSizes(yard.layout.cars, { ...room, pitch: fittingPitch(yard, room) });
const draw = (yard) => drawYard(yard, sizesFor(yard));
const stepOf = ({ layout, rules, state }, move) => applyMove(layout, rules, state, move);

function pointsOf({ corners }) {
  return corners.slice(1).flatMap((to, at) =>
    Array.from({ length: 40 }, (_, part) => ({
      x: corners[at].x + ((to.x - corners[at].x) * part) / 40,
      y: corners[at].y + ((to.y - corners[at].y) * part) / 40,
    })),
  );
}

/** Labels over labels, areas over areas, and links through a plate or another track. */
function clashesIn({ tracks, links, sizes }) {
  const shrunk = (box) => grown(box, -0.01);
  const labels = tracks.flatMap(({ id, plate, cars }) => [
    [`${id}'s plate`, plate],
    ...cars.map((car) => [car.id, boxOfCars([car], sizes)]),
  ]);
  const areas = tracks.map(({ id, area }) => [id, area]);
  const pairs = [labels, areas].flatMap((boxes) =>
    boxes.flatMap(([name, box], at) =>
      boxes
        .slice(at + 1)
        .filter(([, other]) => overlap(shrunk(box), other))
        .map(([other]) => `${name} and ${other}`),
    ),
  );
  const runThrough = links.flatMap((link) => {
    const points = pointsOf(link);
    const isInTheWay = ({ id, plate, rail }) => {
      const line = {
        x: rail.left,
        y: rail.y - sizes.carHeight,
        width: rail.right - rail.left,
        height: sizes.carHeight + 2,
      };
      const isOwn = id === link.from || id === link.to;
      return points.some((point) => contains(plate, point) || (!isOwn && contains(line, point)));
    };
    return tracks.filter(isInTheWay).map(({ id }) => `${link.from}-${link.to} through ${id}`);
  });
  return [...pairs, ...runThrough];
}

describe.each(READY_MADE)('$name', (yard) => {
  const sizes = sizesFor(yard);
  const drawings = wander(yard, 80).map(({ after }) => drawYard({ ...yard, state: after }, sizes));

  test('is whole on a phone wherever its cars stand, with no label over another', () => {
    expect(drawings).toHaveLength(80);
    expect(drawings.filter((drawing) => !fitsIn(drawing, PHONE)).map(({ width }) => width)).toEqual(
      [],
    );
    expect(drawings.flatMap(clashesIn)).toEqual([]);
  });

  test('keeps still while the train is on one track', () => {
    const endsOf = ({ tracks }) => tracks.flatMap(({ rail }) => [rail.left, rail.right, rail.y]);
    const start = endsOf(drawYard(yard, sizes));
    const stopped = [1, 2, 3, 4, 5, 6, 7, 8]
      .flatMap((seed) => wander(yard, 20, seed))
      .map(({ after }) => drawYard({ ...yard, state: after }, sizes))
      .filter(({ underTrain }) => !underTrain);
    const shifts = stopped.flatMap((each) =>
      endsOf(each).map((end, at) => Math.abs(end - start[at])),
    );
    expect(stopped.length).toBeGreaterThan(10);
    expect(Math.max(...shifts)).toBeLessThan(0.5);
  });

  test('has room for every name, and for a refusal', () => {
    const badges = badgesOf(yard.layout.tracks);
    drawYard(yard, sizes).tracks.forEach(({ id, plate }, at) => {
      const { name } = yard.layout.tracks[at];
      const room = plate.width - badgeWidthOf(badges.get(id), sizes);
      expect(fitLine([name], FONT_SIZE.stackedName, room).text).toBe(name);
      expect(fitLine(['Lacks 12 cm'], FONT_SIZE.stackedNote, plate.width).text).toBe('Lacks 12 cm');
    });
  });
});

test('nothing clashes on any plan, with ovals and tracks that are joined to nothing', () => {
  const ids = [...'ABCDEFG'];
  const join = fc
    .tuple(fc.constantFrom(...ids), fc.constantFrom(...ids))
    .map((pair) => pair.join('-'));
  const lengths = fc.array(fc.integer({ min: 5, max: 300 }), { minLength: 7, maxLength: 7 });
  fc.assert(
    fc.property(
      fc.uniqueArray(join, { maxLength: 10 }),
      lengths,
      fc.boolean(),
      (joins, cm, isFlipped) => {
        const tracks = Object.fromEntries(ids.map((id, at) => [id, cm[at]]));
        const yard = yardOf(makeTrackPlan({ tracks, joins: joins.join(' '), isFlipped }), {
          A: 'X * Y',
          D: 'Z',
        });
        expect(clashesIn(draw(yard))).toEqual([]);
        expect(
          fitsIn(drawPicture(yard, { width: 84, height: 60 }, 15), { width: 84, height: 60 }),
        ).toBe(true);
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

test('a hundred tracks are drawn with every car, and fit an overview', () => {
  const yard = ladders(100, 300);
  expect(carsOf(draw(yard))).toHaveLength(301);
  expect(fitsIn(drawPicture(yard, PHONE, 44), PHONE)).toBe(true);
});

test('long tracks leave cars large, and squeeze them only where they are crowded', () => {
  const cars = Object.fromEntries([...'UVWXYZ'].map((label) => [label, [14, 1]]));
  const layout = runRound({ tracks: { West: 90, Main: 70, Loop: 70, East: 35 }, cars });
  const [west, main] = draw(yardOf(layout, { West: 'U V W X Y *', Main: 'Z' })).tracks;
  expect(main.cars[0].width).toBe(38);
  expect(west.cars[0].width).toBeGreaterThanOrEqual(24);
  expect(west.cars.at(-1).x + west.cars.at(-1).width).toBeLessThan(west.rail.right + 5);
});

test('the roads of a ladder all leave from one straight line', () => {
  const { links } = draw(
    yardOf(
      makeTrackPlan({ tracks: { W: 50, A: 50, B: 50, C: 50, D: 50 }, joins: 'W-A W-B W-C W-D' }),
      { W: '*' },
    ),
  );
  const slopes = links
    .slice(1)
    .map(({ corners: [, a, b] }) => [a.x, ((b.x - a.x) / (b.y - a.y)).toFixed(6)].join());
  expect(new Set(slopes).size).toBe(1);
});

test('a flip mirrors the tracks, the cars and the ends', () => {
  const [plain, flipped] = [undefined, true].map((isFlipped) =>
    draw(yardOf(runRound({ isFlipped }), { West: 'X *' })),
  );
  plain.tracks.forEach(({ rail }, at) =>
    expect(flipped.tracks[at].rail.right).toBeCloseTo(plain.width - rail.left),
  );
  const [west] = flipped.tracks;
  expect(west.cars.map(({ id }) => id)).toEqual([LOCO, 'X']);
  expect(west).toMatchObject({
    buffers: ['right'],
    joins: { left: ['Main', 'Loop'] },
    countsFrom: 'left',
  });
});

test('a train over two tracks closes up to the turnout, and is tied across it', () => {
  const yard = yardOf(runRound(), { West: 'X *', Main: 'Y Z' });
  const drawing = draw({ ...yard, state: stepOf(yard, drive('right', 'West Main East')).after });
  const [, { rail, cars }] = drawing.tracks;
  expect(cars.at(-1).x + cars.at(-1).width).toBeCloseTo(rail.right);
  expect(paintTrainLinks(drawing, 'black').d).not.toBe('');
  expect(paintTrainLinks(draw(yard), 'black').d).toBe('');
});

test('in a ride, a car waits until the train reaches it, and another stays where it is left', () => {
  const yard = yardOf(runRound(), { West: 'X *', Loop: 'Y' });
  const step = stepOf(yard, drive('right', 'West Loop East', { Loop: 1 }));
  const [before, after] = [step.before, step.after].map((state) => draw({ ...yard, state }));
  const { cuts } = rideBetween(before, after, step.carIds, step.legs);
  const spans = Object.fromEntries(
    cuts.map(({ cars, shares }) => [cars[0].id, [shares[0], shares.at(-1)]]),
  );
  const [left, pushed, locomotive] = [spans.X, spans.Y, spans[LOCO]];
  expect(left[0]).toBeCloseTo(0);
  expect(left[1]).toBeLessThan(0.7);
  expect(pushed[0]).toBeGreaterThan(0.2);
  expect(locomotive.map((share) => Math.round(share * 100))).toEqual([0, 100]);

  const ghostLeft = Number(/^M([\d.]+)/.exec(paintGhosts(yard, before, 'black', step).d)[1]);
  expect(ghostLeft + carsOf(before)[0].width).toBeCloseTo(before.tracks[2].cars[0].x, 0);
});

test('the editor’s picture keeps still as names and lengths are typed', () => {
  const layout = runRound();
  const typed = {
    ...layout,
    tracks: layout.tracks.map((track, at) =>
      at ? track : { ...track, name: 'A long name', length: 0 },
    ),
  };
  const [a, b] = [layout, typed].map((each) =>
    drawBarePlan(each, 366, 1).tracks.map(({ rail }) => rail),
  );
  expect(b).toEqual(a);
});

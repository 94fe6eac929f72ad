import fc from 'fast-check';
import { contains, fitsIn } from '@/drawing/box';
import { drawPicture, fittingPitch } from '@/drawing/fit';
import { carsOf } from '@/drawing/paint-yard';
import { rideBetween } from '@/drawing/ride';
import { letteredSizes } from '@/drawing/sizes';
import { textWidth } from '@/drawing/text-width';
import { drawYard } from '@/drawing/yard';
import { carOf, spaceFor } from '@/yard/layout';
import { applyMove } from '@/yard/rules';
import { placedCars } from '@/yard/state';
import { freightYard } from '../support/freight-yard';
import { move } from '../support/yards';

const PHONE = { width: 382, height: 560 };
const subjectOf = ({ layout, plans: [plan] }) => ({ layout, rules: plan, state: plan.start });
const drawToFit = (subject, room) =>
  drawYard(
    subject,
    letteredSizes(subject.layout.cars, { ...room, pitch: fittingPitch(subject, room) }),
  );
const counts = fc.array(fc.nat(40), { minLength: 2, maxLength: 30 });

test('thirty cars fit a phone at one scale, twelve of them on a track', () => {
  const subject = subjectOf(freightYard());
  const drawing = drawToFit(subject, PHONE);
  expect(fitsIn(drawing, PHONE)).toBe(true);
  for (const { id, width } of carsOf(drawing)) {
    const scaled = spaceFor(carOf(subject.layout, id)) * drawing.sizes.scale;
    expect(width).toBe(Math.max(24, Math.round(scaled)));
  }
});

test('a small yard has larger cars, with their labels whole', () => {
  const [car] = carsOf(drawToFit(subjectOf(freightYard([2, 1])), { width: 800, height: 900 }));
  expect(car.caption).toBe('ATSF 604112');
});

test('labels are all whole, or all shortened', () => {
  const subject = subjectOf(freightYard([4, 3, 2]));
  const mixes = [30, 52, 66, 84, 140].map((pitch) => {
    const cars = carsOf(drawYard(subject, letteredSizes(subject.layout.cars, { ...PHONE, pitch })));
    return [...new Set(cars.map(({ id, caption }) => caption === carOf(subject.layout, id).label))];
  });
  expect(mixes.map(({ length }) => length)).toEqual([1, 1, 1, 1, 1]);
  expect([mixes[0], mixes[4]]).toEqual([[false], [true]]);
});

test('each car is drawn once, on its rail, with a caption that fits under it', () => {
  fc.assert(
    fc.property(counts, fc.boolean(), fc.constantFrom(1, 1.6), (cars, holdOnLead, text) => {
      const subject = subjectOf(freightYard(cars, { holdOnLead }));
      const drawing = drawToFit(subject, { ...PHONE, text });
      expect(carsOf(drawing).map(({ id }) => id)).toEqual(placedCars(subject.state));
      const misplaced = drawing.tracks.flatMap(({ area, rail, cars: standing }) =>
        standing.filter(
          (car) =>
            !contains(area, car) ||
            car.x + car.width > rail.right ||
            textWidth(car.caption, car.captionSize) > car.width,
        ),
      );
      expect(misplaced).toEqual([]);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a picture holds the whole of any yard', () => {
  fc.assert(
    fc.property(counts, fc.boolean(), (cars, holdOnLead) => {
      const picture = drawPicture(subjectOf(freightYard(cars, { holdOnLead })), PHONE, 44);
      expect(fitsIn(picture, PHONE)).toBe(true);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('a cut rides from where it stood, by the lead, to where it stands', () => {
  const subject = subjectOf(freightYard());
  const step = applyMove(subject.layout, subject.rules, subject.state, move('t3', 't1', 'c18'));
  const [before, after] = [step.before, step.after].map((state) =>
    drawToFit({ ...subject, state }, PHONE),
  );
  const [{ ys, cars }] = rideBetween(before, after, step.carIds, step.legs).cuts;
  const railOf = (id) => after.tracks.find((track) => track.id === id).rail.y - cars[0].y;
  expect([...new Set(ys)]).toEqual(['t3', 'lead', 't1'].map(railOf));
});

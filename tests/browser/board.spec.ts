import { expect, test } from '../support/browser/test';
import { pinch, slip, tapAt } from '../support/browser/touch';
import { car, importPlan, track } from '../support/drivers';
import { freightYard } from '../support/freight-yard';

const named = (page, name) => page.getByLabel(name).filter({ visible: true });
const widthOf = async (page, name) => (await named(page, name).boundingBox()).width;

/** The cars of which all four corners can be seen and touched. */
const carsInSight = (page, least = { width: 24, height: 44 }) =>
  named(page, /^Car /).evaluateAll(
    (cars, finger) =>
      cars.filter((each) => {
        const { left, right, top, bottom, width, height } = each.getBoundingClientRect();
        const corners = [left + 2, right - 2].flatMap((x) =>
          [top + 2, bottom - 2].map((y) => document.elementFromPoint(x, y)),
        );
        return (
          width >= finger.width &&
          height >= finger.height &&
          corners.every((corner) => each.contains(corner))
        );
      }).length,
    least,
  );

test.beforeEach(({ page }) => page.goto('/'));

test('a phone shows all thirty cars in the Planner and in Run', async ({ page, user }) => {
  const yard = freightYard();
  const [first, second, third] = yard.layout.cars.map(({ label }) => label);
  await importPlan(user, yard);
  await expect.poll(() => carsInSight(page)).toBe(30);
  await expect(named(page, car(first))).toHaveText('D·1112');

  await user.tap(car(second));
  await user.tap('One car fewer');
  await expect(named(page, 'One car fewer')).toBeDisabled();
  await user.tap('One car more');
  await user.tap('One car more');
  await expect(named(page, 'Behind the locomotive')).toHaveText(
    `${first}\nDeparture · 1${second}\nno target${third}\nDeparture · 2`,
  );
  await user.hears('Lead, 57.6 of 90 cm');
  await expect.poll(() => carsInSight(page)).toBe(30);
  await user.tap(track('Departure'));

  await user.tap('3/15 met, show targets');
  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveCount(15);
  await user.tap('Close');

  await user.tap('More');
  await user.tap('Run');
  await user.tap('Done, next');
  await user.sees(/^Uncouple between green flat car DRGW.619950 and white coach B&O.627869$/);
  await expect.poll(() => carsInSight(page)).toBe(30);
  // What is left between an iPhone's status bar and its home bar.
  await page.setViewportSize({ width: 390, height: 763 });
  await expect.poll(() => carsInSight(page, { width: 0, height: 0 })).toBe(30);
});

test('a large yard zooms and pans, and keeps the move in view', async ({ page, user }) => {
  const yard = freightYard([30, ...Array(22).fill(4), 0]);
  const { label } = yard.layout.cars[0];
  await importPlan(user, yard);
  const natural = await widthOf(page, car(label));
  const { x, y: top } = await named(page, car(label)).boundingBox();
  // The upper finger is on a car, which it must not carry off.
  await pinch(page, { x: x + 10, y: top + 220 }, 400, 40);
  await user.hears(/^The whole yard/);
  await user.tap('Zoom in');
  await expect.poll(() => widthOf(page, car(label))).toBe(natural);
  await pinch(page, { x: 25, y: 200 }, 80, 200);
  await expect.poll(() => widthOf(page, car(label))).toBeGreaterThan(1.3 * natural);
  await user.tap('Zoom out');
  await user.tap('Zoom out');
  await user.tap('Zoom out');
  await tapAt(page, { x: 110, y: 66 });
  await expect(named(page, track('Arrival'))).toBeInViewport({ ratio: 1 });

  await user.tap(car(label));
  await user.tap('Pan right');
  await expect(named(page, car(label))).not.toBeInViewport();
  await expect(page.getByText('Departure', { exact: true })).toBeInViewport({ ratio: 1 });
  await user.tap('Zoom out');
  await user.tap('Zoom out');
  const { y, height } = await named(page, /^The whole yard/).boundingBox();
  await tapAt(page, { x: 300, y: y + height - 15 });
  await user.tap(track('Spur 24'));
  await expect(named(page, car(label))).toBeInViewport({ ratio: 1 });
  await user.tap('Undo');
  await expect(named(page, new RegExp(`^Car ${label}, Arrival`))).toBeInViewport({
    ratio: 1,
  });

  // With the clock stopped, a drag is a flick however busy the machine.
  await page.clock.setFixedTime(Date.now());
  await slip(page, named(page, /^Car .*, Freight 2 position 1,/), { x: 0, y: -140 });
  await expect(named(page, track('Departure'))).not.toBeInViewport();
  await user.sees(/^Step 0 · /);
  await user.sees(/^Check couplers/);
});

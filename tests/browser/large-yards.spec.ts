import { AT_THE_LIMITS, TEN_TIMES } from '../../bench/app/yards';
import { bundleForPage } from '../storage/in-browser';
import { expect, test } from '../support/browser/test';
import { drag, tap } from '../support/browser/touch';
import { car, track } from '../support/drivers';

const BLANK = '<link rel="icon" href="data:,">';

async function openPlans(page, user, size) {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: BLANK }));
  await page.goto('/blank');
  await page.evaluate(bundleForPage('bench/app/store.ts', 'store'));
  await page.evaluate((stored) => store.fill(stored, 1), size);
  await page.goto('/');
  await user.tap('Plans for Bench Yard');
}

const control = (page, name) => page.getByRole('button', { name });
const boardOf = (page) => page.getByRole('group', { name: 'Yard diagram' }).boundingBox();
const firstCar = (page, place) => control(page, new RegExp(`^Car [^,]+, ${place}`)).first();
const labelOf = async (block) => (await block.getAttribute('aria-label')).match(/^Car ([^,]+)/)[1];

test('a drag held near the edge scrolls to a far track, and drops there', async ({
  page,
  user,
}) => {
  await openPlans(page, user, { ...TEN_TIMES, tracks: 24, cars: 24, steps: 0, plans: 1 });
  await user.tap(/^Plan 1,/);
  const label = await labelOf(firstCar(page, 'Track T1 '));
  await expect(control(page, track('T24'))).toHaveCount(0);
  const { y, height } = await boardOf(page);
  await drag(
    page,
    control(page, car(label)),
    { x: 200, y: y + height - 60 },
    { whileHeld: () => expect(control(page, track('T24'))).toBeInViewport() },
  );
  await user.hears(new RegExp(`^Car ${label}, Track T2[2-4] position 1,`));
});

test('a drag near the edge scrolls along a long row, which draws only the cars in view', async ({
  page,
  user,
}) => {
  await openPlans(page, user, { tracks: 2, cars: 1000, steps: 0, plans: 1, crowding: 1 });
  await user.tap(/^Plan 1,/);
  const nearest = await labelOf(firstCar(page, 'Track T1 '));
  expect(await control(page, /^Car /).count()).toBeLessThan(40);
  const { x, y, width } = await boardOf(page);
  await drag(
    page,
    control(page, car(nearest)),
    { x: x + width - 20, y: y + 50 },
    {
      async whileHeld() {
        await expect(firstCar(page, 'Track T1 position [4-9]\\d,')).toBeInViewport();
        await expect(firstCar(page, 'Track T1 position 2,')).toHaveCount(0);
        await expect(control(page, car(nearest))).toHaveCount(1);
      },
    },
  );
  await expect(page.getByText('T2', { exact: true }).last()).toBeInViewport();
});

test('at the limits, a plan can be moved, reviewed, run and compared', async ({ page, user }) => {
  await openPlans(page, user, { ...AT_THE_LIMITS, plans: 2 });
  await user.tap(/^Plan 1, 4999 steps/);
  const label = await labelOf(firstCar(page, 'Track T1 '));
  await user.tap(car(label));
  await tap(control(page, /^Track .*, Fits$/).first());
  await user.tap('History');
  await user.hears(new RegExp(`^Step 5000: car ${label} from Track T1 `));
  await page.getByRole('slider').fill('2500');
  await expect(control(page, /^Step 2500:/)).toBeInViewport();
  await user.tap('Back');
  await user.tap('Back');

  await user.tap('Run Plan 1');
  await user.tap('Done, next');
  await user.sees(/^Pull \d cars? from Track/);
  await user.tap('Close');
  await user.tap('Select Plan 1', 'checkbox');
  await user.tap('Select Plan 2', 'checkbox');
  await user.tap('Compare 2');
  await user.hears('Moves, Plan 1: 5000');
});

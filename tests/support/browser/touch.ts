import { setTimeout as sleep } from 'node:timers/promises';

const STEPS = 10;
/** A little more than the time and the distance within which a tap is taken for a bounce. */
const BOUNCE = { milliseconds: 320, pixels: 90 };

/** A locator's middle once it has stopped moving, or a point as it is. */
async function pointOf(place) {
  if (!place.boundingBox) return { x: place.x, y: place.y };
  await (await place.elementHandle()).waitForElementState('stable');
  const { x, y, width, height } = await place.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

let last = { x: 0, y: 0, at: 0 };

async function outwaitBounce({ x, y }) {
  const isNear = Math.hypot(x - last.x, y - last.y) < BOUNCE.pixels;
  if (isNear) await sleep(Math.max(0, last.at + BOUNCE.milliseconds - Date.now()));
}

/** One deliberate tap. */
export async function tap(control) {
  const point = await control.evaluate((element) => {
    element.scrollIntoViewIfNeeded();
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  await outwaitBounce(point);
  await control.tap();
  last = { ...point, at: Date.now() };
}

/** Gives `gesture` a function that sends the browser one real touch event. */
async function withFinger(page, place, gesture) {
  await place.scrollIntoViewIfNeeded?.();
  const start = await pointOf(place);
  await outwaitBounce(start);
  const session = await page.context().newCDPSession(page);
  await gesture(start, (type, point, timestamp) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
      timestamp,
    }),
  );
  await session.detach();
  last = { ...start, at: Date.now() };
}

/** One deliberate tap, on whatever is there. */
export const tapAt = (page, point) =>
  withFinger(page, point, async (start, touch) => {
    await touch('touchStart', start);
    await touch('touchEnd');
  });

/** Two taps, 150 ms apart by their own clock however busy the machine. `shift` moves the second. */
export const doubleTap = (page, place, shift = { x: 0, y: 0 }) =>
  withFinger(page, place, async (start, touch) => {
    const began = Date.now() / 1000;
    await touch('touchStart', start, began);
    await touch('touchEnd', null, began + 0.01);
    await sleep(150);
    await touch('touchStart', { x: start.x + shift.x, y: start.y + shift.y }, began + 0.15);
    await touch('touchEnd', null, began + 0.16);
  });

/** Drags one finger between two locators or points. `whileHeld` runs before the finger lifts. */
export const drag = (page, from, to, { whileHeld } = {}) =>
  withFinger(page, from, async (start, touch) => {
    const end = typeof to === 'function' ? to(start) : await pointOf(to);
    await touch('touchStart', start);
    for (let step = 1; step <= STEPS; step++) {
      const along = (axis) => start[axis] + ((end[axis] - start[axis]) * step) / STEPS;
      await touch('touchMove', { x: along('x'), y: along('y') });
    }
    // Chromium takes a finger that lifts at speed for a fling, and spends the next tap stopping it.
    await sleep(150);
    await touch('touchMove', { x: end.x + 1, y: end.y });
    await whileHeld?.();
    await touch('touchEnd');
    // No finger comes down again sooner, and the board takes a tap that does for part of the drag.
    await sleep(150);
  });

/** A press that moves this far before the finger lifts. */
export const slip = (page, place, by) =>
  drag(page, place, ({ x, y }) => ({ x: x + by.x, y: y + by.y }));

/** Moves two fingers, one above the other round `middle`, from one distance apart to another. */
export async function pinch(page, middle, from, to) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, apart) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: apart
        ? [-1, 1].map((side) => ({ ...middle, y: middle.y + (side * apart) / 2 }))
        : [],
    });
  await touch('touchStart', from);
  for (let step = 1; step <= STEPS; step++)
    await touch('touchMove', from + ((to - from) * step) / STEPS);
  await touch('touchEnd');
  await session.detach();
}

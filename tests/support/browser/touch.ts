const STEPS = 10;

/** A locator's middle once it has stopped moving, or a point as it is. */
async function pointOf(place) {
  if (!place.boundingBox) return place;
  await (await place.elementHandle()).waitForElementState('stable');
  const { x, y, width, height } = await place.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags one finger between two locators or points. `whileHeld` runs before the finger lifts. */
export async function drag(page, from, to, { whileHeld } = {}) {
  await from.scrollIntoViewIfNeeded?.();
  const [start, end] = [await pointOf(from), await pointOf(to)];
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', start);
  for (let step = 1; step <= STEPS; step++) {
    const along = (axis) => start[axis] + ((end[axis] - start[axis]) * step) / STEPS;
    await touch('touchMove', { x: along('x'), y: along('y') });
  }
  // Chromium takes a finger that lifts at speed for a fling, and spends the next tap stopping it.
  await page.waitForTimeout(150);
  await touch('touchMove', { x: end.x + 1, y: end.y });
  await whileHeld?.();
  await touch('touchEnd');
  await session.detach();
  // No finger comes down again sooner, and the board takes a tap that does for part of the drag.
  await page.waitForTimeout(150);
}

import { enterCars, track } from './drivers';

/** Names and measures the track that is chosen in the editor. */
async function measure(user, name, length) {
  await user.fill('Track name', name);
  await user.fill('Track length', String(length));
}

/**
 * From the home screen, and back there with "Ashby" saved. The locomotive is 15 cm.
 *
 *   Branch 70 ─┬─ Platform 45 ─┬─ Release 30
 *              ├─── Loop 45 ───┘
 *              └─ Goods 45
 */
export async function enterTerminus(user, { cars = 'XYZ' } = {}) {
  await user.tap('New layout');
  await user.fill('Layout name', 'Ashby');
  await user.fill('Locomotive length', '15');
  await user.tap('Draw a track plan');
  await measure(user, 'Branch', 70);
  await user.tap('Extend right');
  await measure(user, 'Platform', 45);
  await user.tap('Add a loop');
  await user.fill('Track length', '45');
  await user.tap(track('East'));
  await measure(user, 'Release', 30);
  await user.tap(track('Branch'));
  await user.tap('Spur right');
  await measure(user, 'Goods', 45);
  await enterCars(user, cars);
  await user.tap('Save');
}

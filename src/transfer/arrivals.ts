import { LEAD, type Layout } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { nameKey, withSuffix } from '@/yard/names';
import type { LayoutWithPlans } from '@/yard/plan';
import { carsOn } from '@/yard/state';

/** What becomes of a layout from a file. Nothing that is stored is ever changed. */
export interface Arrival {
  fate: 'added' | 'copied' | 'skipped';
  item: LayoutWithPlans;
}

/** All that a user can see of a layout but its name. Ids and times differ between copies. */
function likenessOf({ layout, plans }: LayoutWithPlans): string {
  const trackIds = [LEAD, ...layout.tracks.map(({ id }) => id)];
  const tracks = new Map(trackIds.map((id, index) => [id, index]));
  const cars = new Map(layout.cars.map(({ id }, index) => [id, index]));
  const carsAt = (ids: readonly string[]): unknown[] => ids.map((id) => cars.get(id));
  const likenesses = plans.map((plan) =>
    JSON.stringify([
      [plan.name, plan.countLocoOnLead, plan.holdOnLead, plan.par?.moves, plan.stepsRun],
      trackIds.map((id) => carsAt(carsOn(plan.start, id))),
      plan.moves.map(({ from, to, carIds }) => [tracks.get(from), tracks.get(to), carIds.length]),
      plan.targets
        .map(({ carId, trackId, order }) => `${cars.get(carId)} ${tracks.get(trackId)} ${order}`)
        .sort(),
    ]),
  );
  return JSON.stringify([
    [layout.locoLength, layout.leadLength],
    layout.tracks.map(({ name, length, connected }) => [name, length, connected]),
    layout.cars.map(({ label, length, clearance }) => [label, length, clearance]),
    likenesses.sort(),
  ]);
}

const copyName = ({ name }: Layout, count: number): string =>
  withSuffix(name, count === 1 ? ' (copy)' : ` (copy ${count})`, LIMITS.layoutName);

function withNewIds({ layout, plans }: LayoutWithPlans, newId: () => string): LayoutWithPlans {
  const layoutId = newId();
  const ids = new Map(plans.map(({ id }) => [id, newId()]));
  return {
    layout: { ...layout, id: layoutId },
    plans: plans.map((plan) => ({
      ...plan,
      id: ids.get(plan.id)!,
      layoutId,
      parentPlanId: ids.get(plan.parentPlanId ?? '') ?? null,
    })),
  };
}

export interface Stored {
  items: readonly LayoutWithPlans[];
  /** The ids of damaged layouts and plans, which stay taken. */
  unreadable: ReadonlySet<string>;
}

/** A layout is already there when one has its id or its name, or is a copy made from it before. */
export function planArrivals(
  incoming: readonly LayoutWithPlans[],
  stored: Stored,
  newId: () => string,
): Arrival[] {
  const idsOf = ({ layout, plans }: LayoutWithPlans): string[] =>
    [layout, ...plans].map(({ id }) => id);
  const takenIds = new Set([...stored.unreadable, ...stored.items.flatMap(idsOf)]);
  const takenNames = new Set(stored.items.map(({ layout }) => nameKey(layout.name)));
  const storedIds = new Set(stored.items.map(({ layout }) => layout.id));
  const storedNames = new Set(takenNames);

  return incoming.map((item): Arrival => {
    const { layout } = item;
    if (!storedIds.has(layout.id) && !storedNames.has(nameKey(layout.name))) {
      const clashes = idsOf(item).some((id) => takenIds.has(id));
      return { fate: 'added', item: clashes ? withNewIds(item, newId) : item };
    }
    const names = [layout.name];
    while (takenNames.has(nameKey(copyName(layout, names.length)))) {
      names.push(copyName(layout, names.length));
    }
    const likeness = likenessOf(item);
    const isThere = stored.items.some(
      (other) => names.includes(other.layout.name) && likenessOf(other) === likeness,
    );
    if (isThere) return { fate: 'skipped', item };
    const name = copyName(layout, names.length);
    takenNames.add(nameKey(name));
    return { fate: 'copied', item: withNewIds({ ...item, layout: { ...layout, name } }, newId) };
  });
}

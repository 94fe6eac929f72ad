import { LayoutRecord } from '@/records/layout';
import { PlanRecord } from '@/records/plan';
import { LOCO, type Layout } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { nameKey, withSuffix } from '@/yard/names';
import type { LayoutWithPlans } from '@/yard/plan';
import { placesOf } from '@/yard/rules';
import { carsOn } from '@/yard/state';
import { spotIndexOf } from '@/yard/target';

/** What becomes of a layout from a file. Nothing that is stored is ever changed. */
export interface Arrival {
  fate: 'added' | 'copied' | 'skipped';
  item: LayoutWithPlans;
}

/** Fields that differ between copies of one layout. Every other field of the records counts. */
const INCIDENTAL = new Set(['id', 'parentPlanId', 'createdAt', 'updatedAt']);

/** All that a user can see of a layout but its name, with positions in place of its parts' ids. */
function likenessOf({ layout, plans }: LayoutWithPlans): string {
  const trackIds = placesOf(layout);
  const tracks = new Map(trackIds.map((id, index) => [id, index]));
  const cars = new Map([LOCO, ...layout.cars.map(({ id }) => id)].map((id, index) => [id, index]));
  const carsAt = (ids: readonly string[]): unknown[] => ids.map((id) => cars.get(id));
  const describe = (record: object): string =>
    JSON.stringify(record, (key, value) => {
      if (key === 'carId') return cars.get(value);
      if (key === 'carIds') return carsAt(value);
      if (key === 'line') return value.map((id: string) => tracks.get(id));
      if (key === 'leave') return trackIds.flatMap((id, at) => (value[id] ? [at, value[id]] : []));
      if (key.endsWith('TrackId')) return tracks.get(value);
      return INCIDENTAL.has(key) ? undefined : value;
    });
  const likenesses = plans.map((plan) => {
    const record = PlanRecord.write(plan);
    const initialState = trackIds.map((id) => carsAt(carsOn(plan.start, id)));
    const targets = record.targets.map((target, index) =>
      describe({ ...target, spotId: spotIndexOf(layout, plan.targets[index]!) }),
    );
    return describe({ ...record, initialState, targets: targets.sort() });
  });
  return [describe({ ...LayoutRecord.write(layout), name: '' }), ...likenesses.sort()].join();
}

const copyName = ({ name }: Layout, count: number): string =>
  withSuffix(name, count === 1 ? ' (copy)' : ` (copy ${count})`, LIMITS.layoutName);

/** Whether the name is this layout's own, or one that a copy of it would be given. */
function isNamedAfter(layout: Layout, name: string): boolean {
  const count = Number(/ \(copy (\d+)\)$/.exec(name)?.[1] ?? 1);
  return name === layout.name || name === copyName(layout, count);
}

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
  damagedIds: readonly string[];
}

/** A layout is already there when one has its id or its name, or is a copy made from it before. */
export function planArrivals(
  incoming: readonly LayoutWithPlans[],
  stored: Stored,
  newId: () => string,
): Arrival[] {
  const idsOf = ({ layout, plans }: LayoutWithPlans): string[] =>
    [layout, ...plans].map(({ id }) => id);
  const takenIds = new Set([...stored.damagedIds, ...stored.items.flatMap(idsOf)]);
  const takenNames = new Set(stored.items.map(({ layout }) => nameKey(layout.name)));
  const storedIds = new Set(stored.items.map(({ layout }) => layout.id));
  const storedNames = new Set(takenNames);

  return incoming.map((item): Arrival => {
    const { layout } = item;
    if (!storedIds.has(layout.id) && !storedNames.has(nameKey(layout.name))) {
      const clashes = idsOf(item).some((id) => takenIds.has(id));
      return { fate: 'added', item: clashes ? withNewIds(item, newId) : item };
    }
    const namesakes = stored.items.filter((other) => isNamedAfter(layout, other.layout.name));
    const likeness = likenessOf(item);
    if (namesakes.some((other) => likenessOf(other) === likeness)) return { fate: 'skipped', item };
    let count = 1;
    while (takenNames.has(nameKey(copyName(layout, count)))) count++;
    const name = copyName(layout, count);
    takenNames.add(nameKey(name));
    return { fate: 'copied', item: withNewIds({ ...item, layout: { ...layout, name } }, newId) };
  });
}

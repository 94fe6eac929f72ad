import type { Damage, LibraryState } from '@/storage/library-types';
import { listOf, quoted } from '@/wording/names';
import { countOf } from '@/wording/numbers';

const MOST_NAMED = 5;

/** "the layout “Mill Yard”, the plan “Local” of “Quay” and 2 plans with no name left" */
export function listDamage(damaged: readonly Damage[], layouts: LibraryState['layouts']): string {
  const named = damaged.flatMap(({ what, name, layoutId }) => {
    const layout = layouts.get(layoutId ?? '');
    return name ? `the ${what} ${quoted(name)}${layout ? ` of ${quoted(layout.name)}` : ''}` : [];
  });
  const unnamed = ['layout', 'plan'].flatMap((kind) => {
    const { length } = damaged.filter(({ what, name }) => what === kind && !name);
    return length > 0 ? `${countOf(length, kind)} with no name left` : [];
  });
  const more = named.length > MOST_NAMED ? [`${named.length - MOST_NAMED} more`] : [];
  return listOf([...named.slice(0, MOST_NAMED), ...more, ...unnamed]);
}

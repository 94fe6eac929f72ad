import { extraLength, isLayoutChange, type Change, type Remedy } from '@/yard/change';
import { LEAD, type Layout } from '@/yard/layout';
import { carLabel, trackTitle } from './names';
import { cm } from './numbers';

function describeChange(layout: Layout, change: Change): string {
  switch (change.kind) {
    case 'lengthen': {
      const place = change.trackId === LEAD ? 'the lead' : trackTitle(layout, change.trackId);
      return `make ${place} ${cm(extraLength(layout, change))} longer (${cm(change.length)})`;
    }
    case 'connect':
      return `connect ${trackTitle(layout, change.trackId)} to the lead`;
    case 'let-cars-wait':
      return 'let cars wait on the lead';
    case 'drop-target':
      return `drop the target of car ${carLabel(layout, change.carId)}`;
  }
}

/** "Make Track B 6 cm longer (26 cm), then let cars wait on the lead" */
export function describeRemedy(layout: Layout, remedy: Remedy): string {
  const isInTwoPlaces = new Set(remedy.map(isLayoutChange)).size > 1;
  const text = remedy
    .map((change) => describeChange(layout, change))
    .join(isInTwoPlaces ? ', then ' : ' and ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** What has become of a plan that took these changes. */
export const describeApplied = (layout: Layout, remedy: Remedy): string =>
  remedy
    .map((change) =>
      change.kind === 'drop-target'
        ? `Car ${carLabel(layout, change.carId)} has no target now`
        : 'Cars may wait on the lead now',
    )
    .join('. ');

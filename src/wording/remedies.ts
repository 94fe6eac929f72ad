import type { Layout } from '@/yard/layout';
import { extraLength, isLayoutChange, type Change, type Remedy } from '@/yard/rules';
import { carLabel } from './names';
import { cm } from './numbers';
import { CARS_MAY_WAIT, CARS_MAY_WAIT_NOW, describeLeadChange } from './one-lead';
import { describeEnd, trackInSentence } from './rules';

function describeChange(layout: Layout, change: Change): string {
  switch (change.kind) {
    case 'lengthen': {
      const place = trackInSentence(layout, change.trackId);
      return `make ${place} ${cm(extraLength(layout, change))} longer (${cm(change.length)})`;
    }
    case 'drop-target':
      return `drop the target of car ${carLabel(layout, change.carId)}`;
    case 'join': {
      const [track, next] = [change.trackId, change.next].map((id) => trackInSentence(layout, id));
      return `make a run-round by joining ${describeEnd(layout, change.side, change.trackId)} of ${track} to ${next}`;
    }
    case 'allow-cars':
      return `turn off Keep clear on ${trackInSentence(layout, change.trackId)}`;
    case 'end-anywhere':
      return 'let the locomotive end anywhere';
    default:
      return describeLeadChange(layout, change);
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

function describeDone(layout: Layout, change: Change): string {
  if (change.kind === 'end-anywhere') return 'The locomotive may end anywhere now';
  return change.kind === 'drop-target'
    ? `Car ${carLabel(layout, change.carId)} has no target now`
    : CARS_MAY_WAIT_NOW;
}

/** What has become of a plan that took these changes. */
export const describeApplied = (layout: Layout, remedy: Remedy): string =>
  remedy.map((change) => describeDone(layout, change)).join('. ');

/** Added to the name of a plan that goes on under a remedy's rules. */
export const NEW_RULES_NOTE = CARS_MAY_WAIT;

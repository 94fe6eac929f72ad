import type { ConversionFault } from '@/yard/convert';
import { LEAD, type Layout, type TrackId } from '@/yard/layout';
import type { Blocked } from '@/yard/move';
import type { NameFault } from '@/yard/names';
import type { Overfull, PlanFault } from '@/yard/replay';
import { trackTitle } from './names';
import { cm, formatLength } from './numbers';

export function describeBlocked(layout: Layout, blocked: Blocked | Overfull): string {
  function subject(trackId: TrackId): string {
    const title = trackTitle(layout, trackId);
    return trackId === LEAD || /\btrack\b/i.test(title) ? title : `Track ${title}`;
  }
  switch (blocked.kind) {
    case 'same-track':
      return blocked.trackId === LEAD
        ? 'Those cars are already on the lead'
        : `Those cars are already on ${trackTitle(layout, blocked.trackId)}`;
    case 'lead-must-empty':
      return 'Cars may not wait on the lead in this plan';
    case 'must-use-lead':
      return 'Each step of this plan must be a pull or a push';
    case 'cars-not-there':
      return `Those cars are not within reach on ${trackTitle(layout, blocked.trackId)}`;
    case 'not-connected':
      return `${subject(blocked.trackId)} is not connected to the lead`;
    case 'lead-too-short':
      return `Lead too short: needs ${cm(blocked.needs)}, has ${cm(blocked.has)}`;
    case 'track-lacks':
      return `${subject(blocked.trackId)} lacks ${cm(blocked.lacks)}`;
    case 'overfull':
      return `${subject(blocked.trackId)} overfull by ${cm(blocked.by)}`;
  }
}

/** "Step 3: Track B lacks 6 cm" */
export const describePlanFault = (layout: Layout, { step, cause }: PlanFault): string =>
  `${step === 0 ? 'At the start' : `Step ${step}`}: ${describeBlocked(layout, cause)}`;

export function describeLengthFault(fault: ConversionFault): string {
  switch (fault.kind) {
    case 'not-a-length':
      return 'Enter a length in cm';
    case 'not-a-number':
      return 'Enter a number';
    case 'needs-unit':
      return 'Choose the unit';
    case 'needs-scale':
      return 'Choose the scale';
    case 'thousands-separator':
      return 'Leave out the thousands separator, and use one decimal place at most';
    case 'too-precise':
      return 'Use one decimal place at most';
    case 'out-of-range':
      return `Must be from ${formatLength(fault.range.min)} to ${cm(fault.range.max)}`;
  }
}

export function describeNameFault(fault: NameFault, noun: 'name' | 'label' = 'name'): string {
  switch (fault.kind) {
    case 'blank':
      return `Enter a ${noun}`;
    case 'too-long':
      return `Use ${fault.max} characters at most`;
    case 'is-the-lead':
      return 'The lead has this name';
    case 'taken':
      return `This ${noun} is already in use`;
  }
}

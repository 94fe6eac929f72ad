import type { ConversionFault } from '@/yard/convert';
import type { Layout } from '@/yard/layout';
import type { NameFault } from '@/yard/names';
import type { Overfull, PlanFault } from '@/yard/replay';
import type { Blocked } from '@/yard/rules';
import { trackTitle } from './names';
import { cm, formatLength } from './numbers';
import { describeLeadBlock, LEAD_HAS_NAME, LEAD_VERDICTS } from './one-lead';
import { trackAsSubject, trackInSentence } from './rules';
import { describeDriveBlock } from './track-plan/blocked';

export function describeBlocked(layout: Layout, blocked: Blocked | Overfull): string {
  const { trackId } = blocked;
  switch (blocked.kind) {
    case 'same-track':
      return `Those cars are already on ${trackInSentence(layout, trackId)}`;
    case 'cars-not-there':
      return `Those cars are not within reach on ${trackTitle(layout, trackId)}`;
    case 'track-lacks':
      return `${trackAsSubject(layout, trackId)} lacks ${cm(blocked.lacks)}`;
    case 'overfull':
      return `${trackAsSubject(layout, trackId)} overfull by ${cm(blocked.by)}`;
    case 'lead-must-empty':
    case 'must-use-lead':
    case 'not-connected':
    case 'lead-too-short':
      return describeLeadBlock(layout, blocked);
    default:
      return describeDriveBlock(layout, blocked);
  }
}

/** What a track says of a cut that cannot go there. Nothing, where nobody would try. */
export const describeVerdict = (blocked: Blocked): string | undefined =>
  blocked.kind === 'track-lacks' ? `Lacks ${cm(blocked.lacks)}` : LEAD_VERDICTS[blocked.kind];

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
      return LEAD_HAS_NAME;
    case 'taken':
      return `This ${noun} is already in use`;
  }
}

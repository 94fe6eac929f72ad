import type { ReactElement } from 'react';
import { Badge } from '@/ui/notice';
import type { Replay } from '@/yard/replay';
import { straddledTracks } from '@/yard/state';

/** Why a plan is not finished, whatever its targets say. */
export function cautionOf({ fault, end }: Replay): string | undefined {
  if (fault) return 'Needs review';
  return straddledTracks(end).length > 0 ? 'Ends over a turnout' : undefined;
}

export function CautionBadge({ replay }: { replay: Replay }): ReactElement | null {
  const caution = cautionOf(replay);
  return caution ? <Badge label={caution} mood="caution" /> : null;
}

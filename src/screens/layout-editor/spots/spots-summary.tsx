import type { ReactElement } from 'react';
import { fieldKey } from '@/parts/layout-form/draft';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { describeLooks } from '@/wording/cars';
import { isolated } from '@/wording/names';
import type { Spot, Track, TrackId } from '@/yard/layout';

/** Going to this field, or to one of the spots' own, opens the track's dialog. */
export const spotsKey = (trackId: TrackId): string => fieldKey(trackId, 'spots');

/** Spots as the user sees them along the track, or back in stored order. */
export const inOrderSeen = (spots: readonly Spot[] = [], isFlipped = false): Spot[] =>
  isFlipped ? [...spots].reverse() : [...spots];

interface SummaryProps {
  track: Pick<Track, 'spots' | 'takes'>;
  isFlipped?: boolean;
}

/** Nothing, for a track that has neither spots nor kinds. */
export function SpotsSummary({ track, isFlipped }: SummaryProps): ReactElement | null {
  const spots = inOrderSeen(track.spots, isFlipped).map(({ name }) => isolated(name));
  const kinds = (track.takes ?? []).map((kind) => describeLooks({ kind }));
  if (spots.length + kinds.length === 0) return null;
  const lines = [
    spots.length > 0 && `Spots: ${spots.join(', ')}`,
    kinds.length > 0 && `Takes: ${kinds.join(', ')}`,
  ];
  return (
    <Text variant="small" tone="muted" style={{ paddingTop: SPACE.xs }}>
      {lines.filter(Boolean).join('\n')}
    </Text>
  );
}

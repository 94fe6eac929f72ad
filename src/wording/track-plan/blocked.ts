import type { Layout } from '@/yard/layout';
import type { DriveBlocked } from '@/yard/track-plan/drive';
import { trackTitle } from '../names';
import { cm } from '../numbers';

export function describeDriveBlock(
  layout: Layout,
  blocked: Exclude<DriveBlocked, { kind: 'cars-not-there' | 'track-lacks' }>,
): string {
  const track = trackTitle(layout, blocked.trackId);
  switch (blocked.kind) {
    case 'not-a-line':
      return 'That is not a move on this layout';
    case 'no-locomotive':
      return 'The locomotive is not in the yard';
    case 'not-joined':
      return `${track} is not joined to ${trackTitle(layout, blocked.next)}`;
    case 'keep-clear':
      return `${track} must be kept clear`;
    case 'across-turnout':
      return `The train stands on the turnout of ${track}`;
    case 'cannot-clear':
      return `${track} lacks ${cm(blocked.lacks)} to clear the turnout`;
  }
}

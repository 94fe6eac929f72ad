import { useState } from 'react';
import { trackTitle } from '@/wording/names';
import { asSeen, type Side, type TrackId } from '@/yard/layout';
import { boundFor, countBlocks, frontOfTrain, inBlocks, withoutBlocks } from '@/yard/setup/blocks';
import { countedEndOf, freeSpotsOn, type Sending, type Way } from '@/yard/setup/sending';
import { sameTargets, spotsOf, type Target } from '@/yard/target';
import type { SetupDraft } from './use-setup-draft';

/** What the user has asked for. The targets have the last word, since Undo changes only them. */
interface Wish {
  trackId: TrackId;
  way: Way;
  block?: number;
  front?: Side;
  /** The spots passed over. */
  skipped?: readonly string[];
}

export interface Sender {
  /** With no track chosen, a tap edits one car's target. */
  sending: Sending | null;
  chooseTrack(trackId: TrackId | null): void;
  setWay(way: Way): void;
  setFront(front: Side): void;
  /** Goes on to the next block or spot, where there can be one. */
  next: (() => void) | undefined;
}

/**
 * The track that tapped cars are sent to, and where on it the next one goes. A train leaves as the
 * `earlier` plan's did from that track, until the user says otherwise.
 */
export function useSending(draft: SetupDraft, earlier: readonly Target[]): Sender {
  const {
    job: { layout },
    setup: { targets },
    change,
  } = draft;
  const [wish, setWish] = useState<Wish | null>(null);

  function wishFor(next: Wish | null): void {
    draft.clearNote();
    setWish(next);
  }

  const hasOrders = (trackId: TrackId): boolean =>
    boundFor(targets, trackId).some(({ order }) => order !== null);

  function chooseTrack(trackId: TrackId | null): void {
    if (trackId === null) return wishFor(null);
    const way = hasOrders(trackId) || wish?.way === 'in-order' ? 'in-order' : 'any-order';
    wishFor({ trackId, way: spotsOf(layout, trackId).length > 0 ? 'spots' : way });
  }
  if (!wish) return { sending: null, chooseTrack, setWay() {}, setFront() {}, next: undefined };

  const { trackId, skipped = [] } = wish;
  const title = trackTitle(layout, trackId);
  const builtFront = frontOfTrain(targets, trackId);
  const usualFront =
    (!hasOrders(trackId) && frontOfTrain(earlier, trackId)) ||
    countedEndOf(layout, targets, trackId);
  const front = builtFront ?? wish.front ?? usualFront;
  const way = builtFront ? 'blocks' : wish.way;

  function rearrange(next: Target[], words: string): void {
    if (!sameTargets(next, targets)) change({ targets: next }, words);
  }
  const controls = {
    chooseTrack,
    setWay(chosen: Way) {
      if (chosen === way) return;
      wishFor({ trackId, way: chosen });
      if (chosen === 'blocks')
        rearrange(inBlocks(layout, targets, trackId, front), `A train in blocks on ${title}`);
      else rearrange(withoutBlocks(targets, trackId), `No blocks on ${title}`);
    },
    setFront(side: Side) {
      wishFor({ ...wish, way, front: side });
      const words = `The train leaves ${title} to the ${asSeen(layout, side)}`;
      rearrange(inBlocks(layout, targets, trackId, side), words);
    },
  };

  if (way === 'blocks') {
    const count = countBlocks(layout, targets, trackId);
    const block = (wish.block ?? 1) > count ? count + 1 : count;
    const next = (): void => wishFor({ ...wish, way, block: count + 1 });
    const sending = { trackId, way, block, front };
    return { ...controls, sending, next: block <= count ? next : undefined };
  }
  if (way === 'spots') {
    const free = freeSpotsOn(layout, targets, trackId);
    const [spot = free[0], later] = free.filter(({ id }) => !skipped.includes(id));
    const next = (): void => wishFor({ ...wish, skipped: later ? [...skipped, spot!.id] : [] });
    return { ...controls, sending: { trackId, way, spot }, next: free[1] && next };
  }
  return { ...controls, sending: { trackId, way }, next: undefined };
}

import { useState } from 'react';
import type { BoardInput } from '@/board/board-types';
import { announce } from '@/ui/announce';
import { showUndo } from '@/ui/undo';
import { carLabel } from '@/wording/names';
import { describeTarget } from '@/wording/targets';
import { hasTrack, type CarId, type Layout, type TrackId } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { sameTargets, type Target } from '@/yard/target';

export interface Targeting {
  /** The track that tapped cars are sent to. With none, a tap edits one car's target. */
  trackId: TrackId | null;
  inOrder: boolean;
  edited: CarId | null;
  setTrackId(trackId: TrackId | null): void;
  setInOrder(inOrder: boolean): void;
  setEdited(carId: CarId | null): void;
  setTarget(carId: CarId, target: Target | null): void;
  input: BoardInput;
}

export function useTargeting(
  layout: Layout,
  { targets }: Plan,
  /** Returns what undoes the change. */
  onChange: (targets: Target[], words: string) => () => void,
): Targeting {
  const [trackId, setTrackId] = useState<TrackId | null>(null);
  const [inOrder, setInOrder] = useState(false);
  const [edited, setEdited] = useState<CarId | null>(null);

  function setTarget(carId: CarId, target: Target | null, offersUndo = false): void {
    const next = [...targets.filter((other) => other.carId !== carId), ...(target ? [target] : [])];
    if (sameTargets(next, targets)) return;
    const words = target
      ? `Target set: ${describeTarget(layout, target)}`
      : `Target cleared for ${carLabel(layout, carId)}`;
    const undo = onChange(next, words);
    if (offersUndo) showUndo(words, undo);
  }

  const boundFor = (to: TrackId): Target[] => targets.filter((target) => target.trackId === to);
  const targetOn = (to: TrackId, carId: CarId): Target | undefined =>
    boundFor(to).find((target) => target.carId === carId);

  function nextTarget(carId: CarId, to: TrackId): Target {
    const lastOrder = Math.max(0, ...boundFor(to).map(({ order }) => order ?? 0));
    return { carId, trackId: to, order: inOrder ? lastOrder + 1 : null };
  }

  const isYardTrack = (id: TrackId): boolean => hasTrack(layout, id);
  const input: BoardInput = {
    onTapCar(carId) {
      if (trackId === null) return setEdited(carId);
      const old = targetOn(trackId, carId);
      const isTappedAgain = old && (old.order !== null) === inOrder;
      setTarget(carId, isTappedAgain ? null : nextTarget(carId, trackId));
    },
    onTapTrack: (tapped) => setTrackId(isYardTrack(tapped) && tapped !== trackId ? tapped : null),
    onPickUp: () => announce('Drop it on its target track'),
    // A swipe that was meant to scroll can end here, so it is said where it cannot be missed.
    onDrop({ trackId: to }, carId) {
      const keepsOrder = Boolean(targetOn(to, carId)?.order);
      if (isYardTrack(to) && !keepsOrder) setTarget(carId, nextTarget(carId, to), true);
    },
  };
  return { trackId, inOrder, edited, setTrackId, setInOrder, setEdited, setTarget, input };
}

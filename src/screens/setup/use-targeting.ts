import { useState } from 'react';
import { TRAY, type BoardInput } from '@/board/board-types';
import { announce } from '@/ui/announce';
import { showProblem } from '@/ui/toast';
import { describeTarget } from '@/wording/targets';
import { LEAD, type CarId, type Layout, type TrackId } from '@/yard/layout';
import type { Target } from '@/yard/target';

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
  targets: readonly Target[],
  onChange: (targets: Target[]) => void,
): Targeting {
  const [trackId, setTrackId] = useState<TrackId | null>(null);
  const [inOrder, setInOrder] = useState(false);
  const [edited, setEdited] = useState<CarId | null>(null);

  function setTarget(carId: CarId, target: Target | null): void {
    onChange([...targets.filter((other) => other.carId !== carId), ...(target ? [target] : [])]);
    announce(target ? `Target set: ${describeTarget(layout, target)}` : 'Target cleared');
  }

  function nextTarget(carId: CarId, to: TrackId): Target | null {
    const there = targets.filter((target) => target.trackId === to);
    if (there.some((target) => target.carId === carId && (target.order !== null) === inOrder))
      return null;
    const lastOrder = Math.max(0, ...there.map(({ order }) => order ?? 0));
    return { carId, trackId: to, order: inOrder ? lastOrder + 1 : null };
  }

  const isYardTrack = (id: TrackId): boolean => id !== TRAY && id !== LEAD;
  const input: BoardInput = {
    onTapCar(carId, standsOn) {
      if (standsOn === TRAY) showProblem('Place this car on a track before giving it a target');
      else if (trackId === null) setEdited(carId);
      else setTarget(carId, nextTarget(carId, trackId));
    },
    onTapTrack: (tapped) => setTrackId(isYardTrack(tapped) && tapped !== trackId ? tapped : null),
    onPickUp: () => announce('Drop it on its target track'),
    onDrop(position, carId) {
      if (isYardTrack(position.trackId))
        setTarget(carId, { carId, trackId: position.trackId, order: null });
    },
  };
  return { trackId, inOrder, edited, setTrackId, setInOrder, setEdited, setTarget, input };
}

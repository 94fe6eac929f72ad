import { useState } from 'react';
import type { BoardInput } from '@/board/board-types';
import { announce } from '@/ui/announce';
import { describeBlocked } from '@/wording/faults';
import { carLabel } from '@/wording/names';
import { describeKeptClear, describeLocoEnd, describeTarget } from '@/wording/targets';
import { LOCO, type CarId, type TrackId } from '@/yard/layout';
import { whyNoCarsOn } from '@/yard/rules';
import { isKeptClear, isUsualEnd, locoTargetOf, whyNotWithLoco } from '@/yard/setup/locomotive';
import { isSent, nextTarget, rivalFor, withTarget } from '@/yard/setup/sending';
import { anywhereOn, isPlain, sameTargets, targetsByCar, type Target } from '@/yard/target';
import { useSending, type Sender } from './use-sending';
import type { SetupDraft } from './use-setup-draft';

export interface Targeting extends Sender {
  edited: CarId | null;
  edit(carId: CarId | null): void;
  /** Why no car can be sent to a track. */
  whyNotTo(trackId: TrackId): string | undefined;
  setTarget(carId: CarId, target: Target | null): void;
  letLocoEndAnywhere(): void;
  input: BoardInput;
}

export function useTargeting(draft: SetupDraft, earlier: readonly Target[]): Targeting {
  const { job, setup, change, refuse, clearNote } = draft;
  const { layout, rules } = job;
  const { targets } = setup;
  const sender = useSending(draft, earlier);
  const { sending } = sender;
  const [edited, setEdited] = useState<CarId | null>(null);

  function setTarget(carId: CarId, target: Target | null, isNoted = false): void {
    if (target && isUsualEnd(layout, setup, target)) return freeLoco(false);
    const next = withTarget(layout, targets, carId, target);
    if (sameTargets(next, targets)) return;
    const set = targetsByCar(next).get(carId);
    const rival = target && rivalFor(targets, target);
    const instead = rival ? `, in place of ${carLabel(layout, rival.carId)}` : '';
    const words = set
      ? `Target set: ${describeTarget(layout, set)}${instead}`
      : `Target cleared for ${carLabel(layout, carId)}`;
    change({ targets: next }, words, isNoted || Boolean(rival));
  }

  /** Leaves the locomotive with no target of the user's choosing. */
  function freeLoco(locoAnywhere: boolean): void {
    const next = withTarget(layout, targets, LOCO, null);
    if (locoAnywhere === setup.locoAnywhere && sameTargets(next, targets)) return;
    const fields = { targets: next, locoAnywhere };
    change(fields, describeLocoEnd(layout, locoTargetOf(layout, { ...setup, ...fields })));
  }

  function whyNotTo(trackId: TrackId): string | undefined {
    const locoEnd = whyNotWithLoco(layout, setup, trackId);
    if (locoEnd !== undefined) return describeKeptClear(layout, trackId, locoEnd);
    const refusal = !isKeptClear(layout, trackId) && whyNoCarsOn(layout, rules, trackId);
    return refusal ? describeBlocked(layout, refusal) : undefined;
  }

  function takesCars(trackId: TrackId): boolean {
    const reason = whyNotTo(trackId);
    if (reason) refuse(reason);
    return !reason;
  }

  const input: BoardInput = {
    onTapCar(carId) {
      clearNote();
      if (!sending) return setEdited(carId);
      const isTappedAgain = isSent(layout, targets, carId, sending);
      setTarget(carId, isTappedAgain ? null : nextTarget(layout, targets, carId, sending));
    },
    onTapTrack(tapped) {
      if (tapped === sending?.trackId) sender.chooseTrack(null);
      else if (takesCars(tapped)) sender.chooseTrack(tapped);
    },
    onPickUp: () => announce('Drop it on its target track'),
    // A swipe that was meant to scroll can end here, so what it did is said.
    onDrop({ trackId }, carId) {
      const old = targetsByCar(targets).get(carId);
      if (old?.trackId === trackId && !isPlain(old)) return;
      if (carId !== LOCO && !takesCars(trackId)) return;
      const target =
        sending?.trackId === trackId
          ? nextTarget(layout, targets, carId, sending)
          : anywhereOn(trackId, carId);
      setTarget(carId, target, true);
    },
  };
  return {
    ...sender,
    edited,
    edit: setEdited,
    whyNotTo,
    setTarget,
    letLocoEndAnywhere: () => freeLoco(true),
    input,
  };
}

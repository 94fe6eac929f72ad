import { useRef, useState } from 'react';
import type { BoardInput, Verdict } from '@/board/board-types';
import { feelBlock, feelMove } from '@/device/haptics';
import { now } from '@/device/stamp';
import { useLibrary } from '@/storage/hooks';
import { announce } from '@/ui/announce';
import { dismissToast, showProblem } from '@/ui/toast';
import { describeBlocked, describeVerdict } from '@/wording/faults';
import { carLabels, trackTitle } from '@/wording/names';
import type { CarId, TrackId } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { addMoves, type Plan } from '@/yard/plan';
import { cutAt, sendCut, type Move } from '@/yard/rules';
import { carsOn, type Yard, type YardState } from '@/yard/state';
import type { Cut } from '@/yard/step';
import { useUndo, type Undoing } from './use-undo';

export interface Planner extends Undoing {
  cut: Cut | null;
  choose(cut: Cut | null): void;
  /** What chooses one car more or fewer; undefined when there is no such cut. */
  resizing(by: 1 | -1): (() => void) | undefined;
  input: BoardInput;
  verdictFor(trackId: TrackId): Verdict | undefined;
}

/** Says so when the plan cannot take that many more steps. */
export function hasRoomFor(plan: Plan, moves: readonly Move[]): boolean {
  const hasRoom = plan.moves.length + moves.length <= LIMITS.steps;
  if (!hasRoom)
    showProblem(`A plan holds ${LIMITS.steps} steps at most. Use “Next plan from here”.`);
  return hasRoom;
}

/** A cut grows or shrinks at one of its ends, so only the cars there need be tried. */
function resized(yard: Yard, { from, carIds }: Cut, by: number): Cut | undefined {
  const standing = carsOn(yard.state, from);
  const ends = [carIds[0]!, carIds[carIds.length - 1]!].map((id) => standing.indexOf(id));
  return ends
    .flatMap((index) => [standing[index - 1] ?? [], standing[index + 1] ?? []].flat())
    .flatMap((carId) => cutAt(yard, carId) ?? [])
    .find((cut) => cut.carIds.length === carIds.length + by);
}

export function usePlanner(plan: Plan, yard: Yard): Planner {
  const { layout, state } = yard;
  const library = useLibrary();
  // A choice holds only for the position that it was made in.
  const [choice, setChoice] = useState<{ cut: Cut | null; state: YardState }>();
  const cut = choice?.state === state ? choice.cut : null;

  const wasRefused = useRef(false);

  function choose(chosen: Cut | null): void {
    // A refusal is about the cut that was chosen before.
    if (wasRefused.current) dismissToast();
    wasRefused.current = false;
    setChoice({ cut: chosen, state });
    announce(chosen ? `${carLabels(layout, chosen.carIds)} chosen` : 'Nothing chosen');
  }

  function send(sent: Cut, to: TrackId): void {
    const moves = sendCut(yard, sent, to);
    wasRefused.current = !moves.ok;
    if (!moves.ok) {
      feelBlock();
      return showProblem(describeBlocked(layout, moves.fault));
    }
    if (!hasRoomFor(plan, moves.value)) return;
    library.savePlan(addMoves(plan, moves.value, now()));
    setChoice(undefined);
    dismissToast();
    feelMove();
    announce(`Moved ${carLabels(layout, sent.carIds)} to ${trackTitle(layout, to)}`);
  }

  const undoing = useUndo(layout, plan, (next, outcome) => {
    library.savePlan(next);
    setChoice(undefined);
    dismissToast();
    announce(outcome);
  });

  function tapCar(carId: CarId, trackId: TrackId): void {
    if (cut && cut.from !== trackId) return send(cut, trackId);
    const tapped = cutAt(yard, carId);
    const isTappedAgain = tapped?.carIds.length === cut?.carIds.length;
    choose(isTappedAgain ? null : tapped);
  }

  return {
    ...undoing,
    cut,
    choose,
    resizing(by) {
      const other = cut ? resized(yard, cut, by) : undefined;
      return other && (() => choose(other));
    },
    input: {
      onTapCar: tapCar,
      onTapTrack: (trackId) => cut && (cut.from === trackId ? choose(null) : send(cut, trackId)),
      onPickUp(carId) {
        choose(cutAt(yard, carId));
        return () => choose(cut);
      },
      onDrop({ trackId }, carId) {
        const dropped = cutAt(yard, carId);
        if (dropped && dropped.from !== trackId) send(dropped, trackId);
      },
    },
    verdictFor(trackId) {
      if (!cut) return undefined;
      const moves = sendCut(yard, cut, trackId);
      const text = moves.ok ? 'Fits' : describeVerdict(moves.fault);
      return text === undefined ? undefined : { fits: moves.ok, text };
    },
  };
}

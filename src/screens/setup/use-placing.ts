import { useState } from 'react';
import { TRAY, type BoardInput } from '@/board/board-types';
import { showProblem } from '@/ui/toast';
import { showUndo } from '@/ui/undo';
import { describeBlocked } from '@/wording/faults';
import { carLabel, listOf, trackTitle } from '@/wording/names';
import type { CarId } from '@/yard/layout';
import { whyNotAStart } from '@/yard/rules';
import {
  carsOn,
  placeCars,
  positionOf,
  sameState,
  type Position,
  type Yard,
  type YardState,
} from '@/yard/state';

const MOST_NAMED = 2;

interface Placing {
  chosen: readonly CarId[];
  choose(carIds: readonly CarId[]): void;
  input: BoardInput;
}

/** Standing cars on tracks. Several can be chosen from the tray, and go down in the order tapped. */
export function usePlacing(
  { layout, rules, state: start }: Yard,
  /** Returns what undoes the change. */
  onChange: (start: YardState, words: string) => () => void,
): Placing {
  const [chosen, choose] = useState<readonly CarId[]>([]);

  function place(carIds: readonly CarId[], position: Position, offersUndo = false): void {
    const isOut = position.trackId === TRAY;
    const next = placeCars(start, carIds, isOut ? null : position);
    const refusal = whyNotAStart({ layout, rules, state: next });
    if (refusal) return showProblem(describeBlocked(layout, refusal));
    choose([]);
    if (sameState(next, start)) return;
    const cars = listOf(
      carIds.map((id) => carLabel(layout, id)),
      MOST_NAMED,
    );
    const stands = positionOf(next, carIds[0]!);
    const words = stands
      ? `${cars} placed on ${trackTitle(layout, stands.trackId)}, position ${stands.index + 1}`
      : `${cars} left out`;
    const undo = onChange(next, words);
    if (offersUndo) showUndo(words, undo);
  }

  const input: BoardInput = {
    onTapCar(carId, trackId) {
      const isFromTray = chosen.every((id) => !positionOf(start, id));
      if (chosen.includes(carId)) choose(chosen.filter((id) => id !== carId));
      else if (chosen.length === 0 || (isFromTray && trackId === TRAY)) choose([...chosen, carId]);
      else place(chosen, { trackId, index: carsOn(start, trackId).indexOf(carId) });
    },
    onTapTrack(trackId) {
      if (chosen.length > 0) place(chosen, { trackId, index: carsOn(start, trackId).length });
    },
    onPickUp(carId) {
      choose(chosen.includes(carId) ? chosen : [carId]);
      return () => choose(chosen);
    },
    onDrop(position, carId) {
      // A drag along one row may have been meant to scroll it, so what it did is said.
      const isAlongRow = positionOf(start, carId)?.trackId === position.trackId;
      place(chosen.includes(carId) ? chosen : [carId], position, isAlongRow);
    },
  };
  return { chosen, choose, input };
}

import { useState } from 'react';
import { TRAY, type BoardInput } from '@/board/board-types';
import { carLabel, listOf, trackTitle } from '@/wording/names';
import type { CarId, Layout } from '@/yard/layout';
import {
  carsOn,
  placeCars,
  positionOf,
  sameState,
  type Position,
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
  layout: Layout,
  start: YardState,
  onChange: (start: YardState, words: string) => void,
): Placing {
  const [chosen, choose] = useState<readonly CarId[]>([]);

  function place(carIds: readonly CarId[], position: Position): void {
    const isOut = position.trackId === TRAY;
    const next = placeCars(start, carIds, isOut ? null : position);
    choose([]);
    if (sameState(next, start)) return;
    const where = isOut ? 'left out' : `placed on ${trackTitle(layout, position.trackId)}`;
    onChange(
      next,
      `${listOf(
        carIds.map((id) => carLabel(layout, id)),
        MOST_NAMED,
      )} ${where}`,
    );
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
    onPickUp: (carId) => choose(chosen.includes(carId) ? chosen : [carId]),
    onDrop: (position, carId) => place(chosen.includes(carId) ? chosen : [carId], position),
  };
  return { chosen, choose, input };
}

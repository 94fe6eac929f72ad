import { useState } from 'react';
import { TRAY, type BoardInput } from '@/board/board-types';
import { carLabel, listOf, trackTitle } from '@/wording/names';
import { countOf } from '@/wording/numbers';
import { describeDestination } from '@/wording/targets';
import { hasTrack, LOCO, withoutLoco, turnedAsSeen, type CarId, type TrackId } from '@/yard/layout';
import { whyNoCarsOn } from '@/yard/rules';
import { placeLeftOf, standingAs, whyNotPlaced } from '@/yard/setup/placing';
import { depart } from '@/yard/setup/trains';
import { carsOn, placeCars, positionOf, sameState } from '@/yard/state';
import type { Position, YardState } from '@/yard/state';
import type { SetupDraft } from './use-setup-draft';
import { describeBadStart } from './warnings';

const MOST_NAMED = 2;

export interface Placing {
  chosen: readonly CarId[];
  /** Tapped with no car chosen, for a train to depart or arrive. */
  trackId: TrackId | null;
  cancel(): void;
  depart(trackId: TrackId): void;
  arrive(trackId: TrackId, carIds: readonly CarId[], start: YardState): void;
  input: BoardInput;
}

/** Standing cars on tracks. Several can be chosen from the tray, and go down in the order tapped. */
export function usePlacing({ job, setup, change, refuse, clearNote }: SetupDraft): Placing {
  const { layout, rules, state: start } = job;
  const [chosen, setChosen] = useState<readonly CarId[]>([]);
  const [trackId, setTrackId] = useState<TrackId | null>(null);

  function choose(carIds: readonly CarId[], track: TrackId | null = null): void {
    setChosen(carIds);
    setTrackId(track);
    clearNote();
  }

  function place(carIds: readonly CarId[], position: Position, isNoted = false): void {
    const isOut = position.trackId === TRAY;
    if (isOut && carIds.includes(LOCO)) return refuse('The locomotive stays in the yard');
    const next = placeCars(start, turnedAsSeen(layout, carIds), isOut ? null : position);
    const refusal = whyNotPlaced(job, next);
    if (refusal) return refuse(describeBadStart(layout, refusal));
    choose([]);
    if (sameState(next, start)) return;
    const cars = listOf(
      carIds.map((id) => carLabel(layout, id)),
      MOST_NAMED,
    );
    const stands = standingAs(layout, next, carIds[0]!);
    const outcome = stands ? `placed on ${describeDestination(layout, stands)}` : 'left out';
    change({ start: next }, `${cars} ${outcome}`, isNoted);
  }

  function changeTrains(fields: Parameters<typeof change>[0], words: string): void {
    choose([]);
    change(fields, words, true);
  }
  const count = (carIds: readonly CarId[]): string => countOf(withoutLoco(carIds).length, 'car');
  const takesTrains = (id: TrackId): boolean =>
    hasTrack(layout, id) || (id !== TRAY && !whyNoCarsOn(layout, rules, id));

  const input: BoardInput = {
    onTapCar(carId, on) {
      const isFromTray = chosen.every((id) => !positionOf(start, id));
      if (chosen.includes(carId)) choose(chosen.filter((id) => id !== carId));
      else if (chosen.length === 0 || (isFromTray && on === TRAY)) choose([...chosen, carId]);
      else place(chosen, placeLeftOf(job, on, carId));
    },
    onTapTrack(tapped) {
      if (chosen.length > 0) place(chosen, placeLeftOf(job, tapped));
      else choose([], tapped !== trackId && takesTrains(tapped) ? tapped : null);
    },
    onPickUp(carId) {
      choose(chosen.includes(carId) ? chosen : [carId]);
      return () => choose(chosen, trackId);
    },
    onDrop(position, carId) {
      // A drag along one row may have been meant to scroll it, so what it did is said.
      const isAlongRow = positionOf(start, carId)?.trackId === position.trackId;
      place(chosen.includes(carId) ? chosen : [carId], position, isAlongRow);
    },
  };
  return {
    chosen,
    trackId,
    input,
    cancel: () => choose([]),
    depart: (from) =>
      changeTrains(
        depart(layout, setup, from),
        `${count(carsOn(start, from))} departed from ${trackTitle(layout, from)}`,
      ),
    arrive: (on, carIds, next) =>
      changeTrains({ start: next }, `${count(carIds)} arrived on ${trackTitle(layout, on)}`),
  };
}

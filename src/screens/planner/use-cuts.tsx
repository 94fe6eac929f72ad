import { useState } from 'react';
import { NONE, type Verdict } from '@/board/board-types';
import { CutStrip } from '@/board/cut-strip';
import { describeBlocked, describeVerdict } from '@/wording/faults';
import { carLabels, trackTitle } from '@/wording/names';
import { describeChoice, describeHint } from '@/wording/progress';
import { describeHowToMove } from '@/wording/rules';
import type { CarId, TrackId } from '@/yard/layout';
import { longestTrain } from '@/yard/metrics';
import { cutAt, sendCut, trainOf } from '@/yard/rules';
import { carsOn, type Yard } from '@/yard/state';
import type { Cut, Step } from '@/yard/step';
import type { Planning } from './planning';
import { useChoice } from './use-choice';
import type { Editing } from './use-editing';

/** A cut grows or shrinks at one of its ends, so only the cars there need be tried. */
function resized(yard: Yard, { from, carIds }: Cut, by: number): Cut | undefined {
  const standing = carsOn(yard.state, from);
  const ends = [carIds[0]!, carIds[carIds.length - 1]!].map((id) => standing.indexOf(id));
  return ends
    .flatMap((index) => [standing[index - 1] ?? [], standing[index + 1] ?? []].flat())
    .flatMap((carId) => cutAt(yard, carId) ?? [])
    .find((cut) => cut.carIds.length === carIds.length + by);
}

/** Planning off one lead: choose a cut, and then its track. */
export function useCuts(editing: Editing): Planning {
  const { layout, plan, job } = editing;
  const { choice: cut, choose: hold, refuse, make } = useChoice<Cut>(editing);
  const [hinted, setHinted] = useState<Step>();
  const hint = hinted === cut ? hinted : undefined;
  const train = trainOf(job, cut?.carIds);

  const choose = (chosen: Cut | null): void =>
    hold(chosen, chosen ? `${carLabels(layout, chosen.carIds)} chosen` : undefined);

  function send(sent: Cut, to: TrackId): void {
    const moves = sendCut(job, sent, to);
    if (!moves.ok) return refuse(describeBlocked(layout, moves.fault));
    make(moves.value, () => `Moved ${carLabels(layout, sent.carIds)} to ${trackTitle(layout, to)}`);
  }

  function tapCar(carId: CarId, trackId: TrackId): void {
    if (cut && cut.from !== trackId) return send(cut, trackId);
    const tapped = cutAt(job, carId);
    const isTappedAgain = tapped?.carIds.length === cut?.carIds.length;
    choose(isTappedAgain ? null : tapped);
  }

  function verdictFor(trackId: TrackId): Verdict | undefined {
    if (!cut) return undefined;
    const moves = sendCut(job, cut, trackId);
    const text = moves.ok ? 'Fits' : describeVerdict(moves.fault);
    return text === undefined ? undefined : { fits: moves.ok, text };
  }

  /** What chooses one car more or fewer; undefined when there is no such cut. */
  function resizing(by: 1 | -1): (() => void) | undefined {
    const other = cut ? resized(job, cut, by) : undefined;
    return other && (() => choose(other));
  }

  return {
    board: {
      chosen: cut?.carIds,
      verdictFor,
      input: {
        onTapCar: tapCar,
        onTapTrack: (trackId) => cut && (cut.from === trackId ? choose(null) : send(cut, trackId)),
        onPickUp(carId) {
          choose(cutAt(job, carId));
          return () => choose(cut);
        },
        onDrop({ trackId }, carId) {
          const dropped = cutAt(job, carId);
          if (dropped && dropped.from !== trackId) send(dropped, trackId);
        },
      },
    },
    strip: (
      <CutStrip
        layout={layout}
        train={train}
        peak={longestTrain(layout, plan)}
        chosen={cut?.carIds ?? NONE}
        targets={job.targets}
        prompt={describeHowToMove(job.rules)}
        onMore={resizing(1)}
        onFewer={resizing(-1)}
      />
    ),
    status: hint
      ? describeHint(layout, hint)
      : cut
        ? describeChoice(layout, cut, train)
        : undefined,
    cancel: cut ? () => choose(null) : undefined,
    hint,
    showHint(step) {
      choose(step);
      setHinted(step);
    },
  };
}

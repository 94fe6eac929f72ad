import { useMemo, useState } from 'react';
import type { BoardInput, Verdict } from '@/board/board-types';
import { sendCar } from '@/solver/send-car';
import { announce } from '@/ui/announce';
import { useLatest } from '@/ui/use-latest';
import { describeBlocked } from '@/wording/faults';
import * as words from '@/wording/track-plan/driving';
import { LOCO, type CarId, type TrackId } from '@/yard/layout';
import { replayPlan } from '@/yard/replay';
import { applyMove, type Move } from '@/yard/rules';
import { positionOf, straddledTracks } from '@/yard/state';
import type { Step } from '@/yard/step';
import type { Drive } from '@/yard/track-plan/drive';
import type { Parting } from '@/yard/track-plan/lines';
import { partAgain, partingOf, stayingCars, whyNotStay } from '@/yard/track-plan/parting';
import { coveredTracks, vehiclesOfTrain } from '@/yard/track-plan/train';
import { waysFrom, type Way } from '@/yard/track-plan/ways';
import type { Errand, Planning } from '../planning';
import { useChoice } from '../use-choice';
import type { Editing } from '../use-editing';
import { Cab } from './cab';

/** Either where the train is parted, perhaps by a hint, or a car to send and perhaps where to. */
interface Choice {
  parting?: Parting | null;
  hint?: Step;
  carId?: CarId;
  errand?: Errand;
}

/** Planning on a track plan: drive the train, or choose a car and then its track. */
export function useDriving(editing: Editing): Planning {
  const { layout, job } = editing;
  const { state } = job;
  const { choice, choose, refuse, make } = useChoice<Choice>(editing);
  const { hint, carId, errand } = choice ?? {};
  const parting = choice?.parting ?? null;
  const ways = useMemo(() => waysFrom(job, parting), [job, parting]);
  const [asked, setAsked] = useState<{ among: readonly Way[]; ways: unknown }>();

  const part = (next: Parting | null): void =>
    choose(next && { parting: next }, words.describeParting(layout, next));
  const chooseCar = (id: CarId): void => choose({ carId: id }, words.describeCarChosen(layout, id));

  function drive(move: Move): void {
    const step = applyMove(layout, job.rules, state, move);
    if (step.blocked) return refuse(describeBlocked(layout, step.blocked));
    make([move], (plan) => words.describeDriven(layout, plan, replayPlan(layout, plan), step));
  }

  function take(among: readonly Way[]): void {
    if (among.length > 1) setAsked({ among, ways });
    else drive(among[0]!.drive);
  }

  function propose(id: CarId, trackId: TrackId): void {
    const said = words.describeErrand(layout, id, trackId);
    const search: Errand['search'] = (from) => sendCar(from, id, trackId);
    choose({ carId: id, errand: { ...said, search } }, said.title);
  }

  function driveTo(trackId: TrackId): void {
    const among = ways.either.get(trackId);
    if (hint?.to === trackId) drive(hint.move);
    else if (among) take(among);
    else if (parting) refuse(words.describeWrongWay(layout, parting));
    else if (coveredTracks(state).includes(trackId))
      refuse(words.describeOwnTrack(layout, trackId));
    else propose(LOCO, trackId);
  }

  const standsOn = (id: CarId, trackId: TrackId): boolean =>
    positionOf(state, id)?.trackId === trackId && !straddledTracks(state).includes(trackId);

  function send(id: CarId, trackId: TrackId): void {
    const refusal = whyNotStay(layout, { carIds: [id], trackId });
    if (refusal) refuse(describeBlocked(layout, refusal));
    else propose(id, trackId);
  }

  function takeLocomotive(): void {
    if (carId === undefined) announce(words.HOW_TO_DRIVE);
    else choose(null, words.HOW_TO_DRIVE);
  }

  function tapTrack(trackId: TrackId): void {
    if (carId === undefined) driveTo(trackId);
    else if (standsOn(carId, trackId)) choose(null);
    else send(carId, trackId);
  }

  const input: BoardInput = {
    onTapTrack: tapTrack,
    // Once something is chosen, a car on another track stands for that track.
    onTapCar(id, trackId) {
      const isOtherTrack =
        carId === undefined
          ? choice !== null && !vehiclesOfTrain(state).includes(id)
          : positionOf(state, carId)?.trackId !== trackId;
      if (isOtherTrack) tapTrack(trackId);
      else if (id === LOCO) takeLocomotive();
      else if (id === carId) choose(null);
      else chooseCar(id);
    },
    onPickUp(id) {
      if (id === LOCO) takeLocomotive();
      else chooseCar(id);
      return () => choose(choice);
    },
    onDrop({ trackId }, id) {
      if (standsOn(id, trackId)) return;
      if (id === LOCO) driveTo(trackId);
      else send(id, trackId);
    },
  };

  function verdictFor(trackId: TrackId): Verdict | undefined {
    if (carId === undefined) return words.verdictOnWay(ways.either.get(trackId)?.[0]);
    const refusal = whyNotStay(layout, { carIds: [carId], trackId });
    return refusal ? words.verdictOnRefusal(refusal) : undefined;
  }

  function describeStatus(): string | undefined {
    if (hint) return words.describeHintedDrive(layout, hint);
    if (carId !== undefined) return words.describeCarChosen(layout, carId);
    return parting ? words.describeParting(layout, parting) : words.describeStraddle(layout, state);
  }

  const faded = useMemo(() => stayingCars(parting), [parting]);
  const chosen = useMemo(() => {
    if (carId !== undefined) return [carId];
    return parting ? vehiclesOfTrain(state).filter((id) => !faded.includes(id)) : undefined;
  }, [carId, parting, state, faded]);
  const isDriving = carId === undefined && !hint;
  const openLines = useMemo(() => {
    const open = isDriving ? [...ways.either.values()].flat() : [];
    return open.filter(({ blocked }) => !blocked).map((way) => way.drive.line);
  }, [ways, isDriving]);
  // The buttons may be a frame behind the plan, and must still act on it as it is now.
  const takeNow = useLatest(take);
  const further = parting && !hint ? partAgain(job, parting) : null;

  return {
    board: { input, verdictFor, chosen, faded, ways: openLines },
    strip: (
      <Cab
        job={job}
        parting={parting}
        ways={ways}
        asked={asked?.ways === ways ? asked.among : undefined}
        carId={carId}
        isHinted={hint !== undefined}
        onPart={part}
        onRefuse={refuse}
        onTake={takeNow}
        onAsked={() => setAsked(undefined)}
        onSend={send}
      />
    ),
    status: describeStatus(),
    offer: further
      ? { label: 'Leave more', name: 'Leave more cars further on', onPress: () => part(further) }
      : undefined,
    errand,
    cancel: choice ? () => choose(null) : undefined,
    hint,
    showHint: (step) => choose({ hint: step, parting: partingOf(state, step.move as Drive) }, ''),
  };
}

import { useMemo, useState } from 'react';
import { sendCar } from '@/solver/send-car';
import { announce } from '@/ui/announce';
import { useLatest } from '@/ui/use-latest';
import { describeBlocked } from '@/wording/faults';
import * as words from '@/wording/track-plan/driving';
import {
  describeCarChosen,
  describeErrand,
  describeOthersMoved,
} from '@/wording/track-plan/sending';
import { LOCO, type CarId, type TrackId } from '@/yard/layout';

import { applyMove, type Move } from '@/yard/rules';
import type { Plan } from '@/yard/plan';
import type { Drive } from '@/yard/track-plan/drive';
import type { Parting } from '@/yard/track-plan/lines';
import {
  partAgain,
  partingOf,
  partToLeave,
  stayingCars,
  whyNotStay,
} from '@/yard/track-plan/parting';
import { coveredTracks } from '@/yard/track-plan/train';
import { waysFrom, wayToStay, whyNotClear, type Way } from '@/yard/track-plan/ways';
import type { Errand, Planning } from '../planning';
import { useChoice } from '../use-choice';
import type { Editing } from '../use-editing';
import { Cab } from './cab';
import { readGestures, type Choice } from './gestures';
import { marksOfCar, marksOfTrain } from './marks';

/** Planning on a track plan: drive the train, or choose a car and then its track. */
export function useDriving(editing: Editing): Planning {
  const { layout, plan, job } = editing;
  const { state } = job;
  const { choice, choose, refuse, make } = useChoice<Choice>(editing);
  const { hint, carId, errand } = choice ?? {};

  // A car that has just been brought to its track is parted from the train, or the next drive would take it away.
  const [sent, setSent] = useState<{ carId: CarId; trackId: TrackId; by?: Move }>();
  const setOut = sent && sent.by === plan.moves[plan.moves.length - 1] ? sent : undefined;
  const keepParted = ({ moves }: Plan, id: CarId, trackId: TrackId): void =>
    setSent({ carId: id, trackId, by: moves[moves.length - 1] });
  const parting = useMemo(() => {
    if (choice) return choice.parting ?? null;
    return setOut ? partToLeave(job, setOut.carId, setOut.trackId) : null;
  }, [choice, job, setOut]);
  const ways = useMemo(() => waysFrom(job, parting), [job, parting]);
  const [asked, setAsked] = useState<{ among: readonly Way[]; ways: unknown }>();

  function part(next: Parting | null): void {
    if (!next) setSent(undefined);
    choose(next && { parting: next }, words.describeParting(job, next));
  }

  function drive(move: Move): Plan | undefined {
    const step = applyMove(layout, job.rules, state, move);
    if (!step.blocked) return make([move], (next) => words.describeDriven(layout, next, step));
    refuse(describeBlocked(layout, step.blocked));
    return undefined;
  }

  function take(among: readonly Way[]): void {
    if (among.length > 1) setAsked({ among, ways });
    else drive(among[0]!.drive);
  }

  function propose(id: CarId, trackId: TrackId): void {
    const proposed: Errand = {
      ...describeErrand(layout, id, trackId),
      search: (from) => sendCar(from, id, trackId),
      describeRest: (steps) => describeOthersMoved(layout, id, steps),
      onAdded: (next) => keepParted(next, id, trackId),
    };
    choose({ carId: id, errand: proposed }, proposed.title);
  }

  /** A tap on the track where cars are to stay takes them there, and they are still parted. */
  function driveToStay(parted: Parting, trackId: TrackId): void {
    const way = wayToStay(job, parted);
    if (way?.to !== trackId) return refuse(words.describeWrongWay(layout, parted));
    const next = drive(way.drive);
    if (next) keepParted(next, stayingCars(parted).pop()!, trackId);
  }

  function driveTo(trackId: TrackId): void {
    const among = ways.either.get(trackId);
    const refusal = whyNotClear(job, trackId);
    if (hint?.to === trackId) drive(hint.move);
    else if (among) take(among);
    else if (choice?.parting) driveToStay(choice.parting, trackId);
    else if (refusal) refuse(describeBlocked(layout, refusal));
    else if (coveredTracks(state).includes(trackId))
      refuse(words.describeOwnTrack(layout, trackId));
    else propose(LOCO, trackId);
  }

  function send(id: CarId, trackId: TrackId): void {
    const refusal = whyNotStay(layout, { carIds: [id], trackId });
    if (refusal) refuse(describeBlocked(layout, refusal));
    else propose(id, trackId);
  }

  const input = readGestures(state, choice, {
    choose,
    chooseCar: (id) => choose({ carId: id }, describeCarChosen(layout, id)),
    takeLocomotive: () =>
      carId === undefined ? announce(words.HOW_TO_DRIVE) : choose(null, words.HOW_TO_DRIVE),
    driveTo,
    send,
  });

  function describeStatus(): string | undefined {
    if (hint) return words.describeHintedDrive(layout, hint, parting);
    if (carId !== undefined) return describeCarChosen(layout, carId);
    if (choice?.parting) return words.describeNextForParting(job, choice.parting);
    return words.describeStraddle(job);
  }

  const marks = useMemo(
    () => (carId === undefined ? marksOfTrain(job, parting, ways) : marksOfCar(job, carId)),
    [job, parting, ways, carId],
  );
  // The buttons may be a frame behind the plan, and must still act on it as it is now.
  const takeNow = useLatest(take);
  const further = choice?.parting && !hint ? partAgain(job, choice.parting) : null;

  return {
    board: { ...marks, input },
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
      ? {
          label: 'Leave more',
          name: 'Leave more cars further on',
          icon: 'part',
          onPress: () => part(further),
        }
      : undefined,
    errand,
    cancel: choice ? () => choose(null) : undefined,
    hint,
    showHint: (step) => choose({ hint: step, parting: partingOf(state, step.move as Drive) }),
  };
}

import { useMemo, useState } from 'react';
import { sendCar } from '@/solver/send-car';
import { announce } from '@/ui/announce';
import { useLatest } from '@/ui/use-latest';
import { describeBlocked } from '@/wording/faults';
import * as words from '@/wording/track-plan/driving';
import { LOCO, type CarId, type TrackId } from '@/yard/layout';
import { replayPlan } from '@/yard/replay';
import { applyMove, type Move } from '@/yard/rules';
import type { Drive } from '@/yard/track-plan/drive';
import type { Parting } from '@/yard/track-plan/lines';
import { partAgain, partingOf, partToLeave, whyNotStay } from '@/yard/track-plan/parting';
import { coveredTracks } from '@/yard/track-plan/train';
import { waysFrom, whyNotClear, type Way } from '@/yard/track-plan/ways';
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

  // A car that has just been sent is parted from the train, or the next drive would take it away.
  const [sent, setSent] = useState<{ carId: CarId; by: Move | undefined }>();
  const setOut = sent && sent.by === plan.moves[plan.moves.length - 1] ? sent.carId : undefined;
  const parting = useMemo(() => {
    if (choice) return choice.parting ?? null;
    return setOut === undefined ? null : partToLeave(job, setOut);
  }, [choice, job, setOut]);
  const ways = useMemo(() => waysFrom(job, parting), [job, parting]);
  const [asked, setAsked] = useState<{ among: readonly Way[]; ways: unknown }>();

  function part(next: Parting | null): void {
    if (!next) setSent(undefined);
    choose(next && { parting: next }, words.describeParting(layout, next));
  }

  function drive(move: Move): void {
    const step = applyMove(layout, job.rules, state, move);
    if (step.blocked) return refuse(describeBlocked(layout, step.blocked));
    make([move], (next) => words.describeDriven(layout, next, replayPlan(layout, next), step));
  }

  function take(among: readonly Way[]): void {
    if (among.length > 1) setAsked({ among, ways });
    else drive(among[0]!.drive);
  }

  function propose(id: CarId, trackId: TrackId): void {
    const proposed: Errand = {
      ...words.describeErrand(layout, id, trackId),
      search: (from) => sendCar(from, id, trackId),
      onAdded: ({ moves }) => setSent({ carId: id, by: moves[moves.length - 1] }),
    };
    choose({ carId: id, errand: proposed }, proposed.title);
  }

  function driveTo(trackId: TrackId): void {
    const among = ways.either.get(trackId);
    const refusal = whyNotClear(job, trackId);
    if (hint?.to === trackId) drive(hint.move);
    else if (among) take(among);
    else if (choice?.parting) refuse(words.describeWrongWay(layout, choice.parting));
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
    chooseCar: (id) => choose({ carId: id }, words.describeCarChosen(layout, id)),
    takeLocomotive: () =>
      carId === undefined ? announce(words.HOW_TO_DRIVE) : choose(null, words.HOW_TO_DRIVE),
    driveTo,
    send,
  });

  function describeStatus(): string | undefined {
    if (hint) return words.describeHintedDrive(layout, hint, parting);
    if (carId !== undefined) return words.describeCarChosen(layout, carId);
    if (choice?.parting) return words.describeNextForParting(layout, choice.parting);
    return words.describeStraddle(layout, state);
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

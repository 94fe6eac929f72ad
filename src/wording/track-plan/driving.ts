/** What the Planner says while the user drives. */
import { asSeen, LOCO, type CarId, type Layout, type Side, type TrackId } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import type { Replay } from '@/yard/replay';
import { carsOn, straddledTracks, type Yard, type YardState } from '@/yard/state';
import type { Step } from '@/yard/step';
import { allMet } from '@/yard/target';
import type { DriveBlocked } from '@/yard/track-plan/drive';
import type { Parting, Stay } from '@/yard/track-plan/lines';
import { whyNotStay } from '@/yard/track-plan/parting';
import { coveredTracks, facing } from '@/yard/track-plan/train';
import type { Way } from '@/yard/track-plan/ways';
import { notesOn } from '../cars';
import { describeBlocked } from '../faults';
import { carLabel, listOf, trackTitle } from '../names';
import { cm, countOf } from '../numbers';
import { describeFinish } from '../progress';
import { describeStep } from '../steps';
import { SIDE_NAMES } from './orders';
import { phrasesFor } from './phrases';

const MOST_NAMED = 2;

export const HOW_TO_DRIVE = 'Tap a track to drive there';

interface Verdict {
  fits: boolean;
  isCaution?: boolean;
  text: string;
}

const nameCars = (layout: Layout, carIds: readonly CarId[]): string =>
  carIds.length > MOST_NAMED
    ? countOf(carIds.length, 'car')
    : listOf(carIds.map((id) => carLabel(layout, id)));

const nameTracks = (layout: Layout, trackIds: readonly TrackId[]): string =>
  listOf(trackIds.map((id) => trackTitle(layout, id)));

export function verdictOnRefusal(blocked: DriveBlocked | null): Verdict | undefined {
  if (!blocked) return undefined;
  return { fits: false, text: 'lacks' in blocked ? `Lacks ${cm(blocked.lacks)}` : 'Keep clear' };
}

/** Nothing, where the fault lies with the track that cars would stay on. */
export function verdictOnWay({ blocked, to, overhang }: Way): Verdict | undefined {
  if (blocked) return blocked.trackId === to ? verdictOnRefusal(blocked) : undefined;
  return { fits: true, isCaution: overhang > 0, text: overhang > 0 ? 'On turnout' : 'Fits' };
}

/** "Right to East" */
export const nameOfWay = (layout: Layout, { drive, to }: Way): string =>
  `${SIDE_NAMES[asSeen(layout, drive.go)]} to ${trackTitle(layout, to)}`;

/** "Right by Main", and "Pushes X · Fits", for a choice between ways to one track. */
export function describeWay({ layout, state }: Yard, way: Way): { label: string; detail: string } {
  const { go, line } = way.drive;
  const by = nameTracks(layout, line.slice(coveredTracks(state).length, -1));
  const pushed = way.disturbs.flatMap((trackId) => facing(go, carsOn(state, trackId)));
  const load = pushed.length > 0 ? `Pushes ${nameCars(layout, pushed)}` : 'Disturbs no cars';
  return {
    label: `${SIDE_NAMES[asSeen(layout, go)]}${by ? ` by ${by}` : ', straight there'}`,
    detail: `${load} · ${verdictOnWay(way)?.text}`,
  };
}

/** "X stays on Main" */
export const describeStay = (layout: Layout, { carIds, trackId }: Stay): string =>
  `${nameCars(layout, carIds)} ${carIds.length > 1 ? 'stay' : 'stays'} on ${trackTitle(layout, trackId)}`;

export const titleOfStay = (layout: Layout, { carIds }: Stay): string =>
  `Leave ${nameCars(layout, carIds)} on`;

/** Brief, since the train shows what stays, and a longer status would move it under the thumb. */
export function describeNextForParting(layout: Layout, { go, stays }: Parting): string {
  const refusal = stays.map((stay) => whyNotStay(layout, stay)).find(Boolean);
  return refusal
    ? `${describeBlocked(layout, refusal)}, and no track further on will do.`
    : `Now drive ${asSeen(layout, go)}.`;
}

export function describeParting(layout: Layout, parting: Parting | null): string {
  if (!parting) return 'Coupled again';
  const stays = parting.stays.map((stay) => describeStay(layout, stay));
  return `${stays.join(', ')}. ${describeNextForParting(layout, parting)}`;
}

export function describeStraddle(layout: Layout, state: YardState): string | undefined {
  const tracks = straddledTracks(state);
  if (tracks.length === 0) return undefined;
  return `The train stands on a turnout, over ${nameTracks(layout, tracks)}. It must be clear to finish.`;
}

/** The way, and what stays. The board shows the rest. */
export function describeHintedDrive(layout: Layout, step: Step, parting: Parting | null): string {
  const stays = (parting?.stays ?? []).map((stay) => `${describeStay(layout, stay)}.`);
  return ['Hint:', phrasesFor(layout, step)[0], ...stays].join(' ');
}

export const describeCarChosen = (layout: Layout, carId: CarId): string =>
  `${carLabel(layout, carId)} chosen. ${notesOn(layout, [carId])[0] ?? 'Now choose the track to leave it on.'}`;

export function describeErrand(
  layout: Layout,
  carId: CarId,
  trackId: TrackId,
): { title: string; refusal: string } {
  return {
    title: `${carLabel(layout, carId)} to ${trackTitle(layout, trackId)}`,
    refusal:
      carId === LOCO
        ? 'No moves can bring it there.'
        : 'No moves can leave it there with the locomotive free.',
  };
}

export const describeWrongWay = (layout: Layout, { go, stays }: Parting): string =>
  `${describeStay(layout, stays[stays.length - 1]!)}, so drive ${asSeen(layout, go)} from there`;

export const describeOwnTrack = (layout: Layout, trackId: TrackId): string =>
  `The train is on ${trackTitle(layout, trackId)} already`;

export const describeDeadEnd = (layout: Layout, trackId: TrackId, go: Side): string =>
  `${trackTitle(layout, trackId)} has a buffer on the ${asSeen(layout, go)}, so only cars on the ${asSeen(layout, go)} of the locomotive can be left`;

/** For a screen reader: the drive, the step that it is or extends, and how things then stand. */
export function describeDriven(layout: Layout, plan: Plan, { fault }: Replay, step: Step): string {
  const isFinished = !fault && allMet({ layout, state: step.after, targets: plan.targets });
  const outcome = isFinished
    ? describeFinish(plan.moves.length, plan.par)
    : describeStraddle(layout, step.after);
  return [describeStep(layout, plan.moves.length, step), outcome].filter(Boolean).join(' ');
}

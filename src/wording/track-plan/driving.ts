/** What the Planner says while the user drives. */
import { asSeen, trackOf } from '@/yard/layout';
import type { CarId, Layout, Side, TrackId } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { carsOn, straddledTracks, type Yard } from '@/yard/state';
import type { Step } from '@/yard/step';
import { allMet } from '@/yard/target';
import type { DriveBlocked } from '@/yard/track-plan/drive';
import type { Parting, Stay } from '@/yard/track-plan/lines';
import { whyNotStay } from '@/yard/track-plan/parting';
import { coveredTracks, facing } from '@/yard/track-plan/train';
import { whyNotClear, type Way } from '@/yard/track-plan/ways';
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

export const nameCars = (layout: Layout, carIds: readonly CarId[]): string =>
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
export function verdictOnWay({ blocked, to, overhang, sheds }: Way): Verdict | undefined {
  if (blocked) return blocked.trackId === to ? verdictOnRefusal(blocked) : undefined;
  if (overhang > 0) return { fits: true, isCaution: true, text: `${cm(overhang)} short` };
  return { fits: true, text: sheds ? 'Back out' : 'Fits' };
}

/** As `verdictOnWay`, where there is room to spell it out. */
export function describeFit(layout: Layout, way: Way): string {
  if (way.blocked) return describeBlocked(layout, way.blocked);
  if (way.overhang > 0) return `${cm(way.overhang)} short, so the train stands on the turnout`;
  return way.sheds ? `Back out, leaving ${nameCars(layout, way.sheds)}` : 'Fits';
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
    detail: `${load} · ${describeFit(layout, way)}`,
  };
}

/** "X stays on Main" */
export const describeStay = (layout: Layout, { carIds, trackId }: Stay): string =>
  `${nameCars(layout, carIds)} ${carIds.length > 1 ? 'stay' : 'stays'} on ${trackTitle(layout, trackId)}`;

export const titleOfStay = (layout: Layout, { carIds }: Stay): string =>
  `Leave ${nameCars(layout, carIds)} on`;

/** Brief, since the train shows what stays, and a longer status would move it under the thumb. */
export function describeNextForParting({ layout, state }: Yard, { go, stays }: Parting): string {
  const last = stays[stays.length - 1]!;
  const refusal = whyNotStay(layout, last);
  if (refusal?.kind === 'keep-clear')
    return `${describeBlocked(layout, refusal)}, so no car can be left.`;
  if (refusal)
    return `${describeBlocked(layout, refusal)} for ${nameCars(layout, last.carIds)}. Leave fewer.`;
  const own = facing(go, coveredTracks(state));
  if (own.includes(last.trackId)) return `Now drive ${asSeen(layout, go)}.`;
  const taken = `Taken on to ${trackTitle(layout, last.trackId)}`;
  return trackOf(layout, own[0]!).keepClear
    ? `${taken}, as ${trackTitle(layout, own[0]!)} must be kept clear.`
    : `${taken}, and left there.`;
}

export function describeParting(yard: Yard, parting: Parting | null): string {
  if (!parting) return 'Coupled again';
  const stays = parting.stays.map((stay) => describeStay(yard.layout, stay));
  return `${stays.join(', ')}. ${describeNextForParting(yard, parting)}`;
}

export function describeStraddle(yard: Yard): string | undefined {
  const front = straddledTracks(yard.state).slice(-1)[0];
  const fault = front === undefined ? null : whyNotClear(yard, front);
  return fault ? `${describeBlocked(yard.layout, fault)}, so the plan cannot end here.` : undefined;
}

/** The way, and what stays. The board shows the rest. */
export function describeHintedDrive(layout: Layout, step: Step, parting: Parting | null): string {
  const stays = (parting?.stays ?? []).map((stay) => `${describeStay(layout, stay)}.`);
  return ['Hint:', phrasesFor(layout, step)[0], ...stays].join(' ');
}

export function describeWrongWay(layout: Layout, { go, stays }: Parting): string {
  const { carIds, trackId } = stays[stays.length - 1]!;
  const track = trackTitle(layout, trackId);
  return `To leave ${nameCars(layout, carIds)} on ${track}, tap a track to the ${asSeen(layout, go)} of ${track}`;
}

export const describeOwnTrack = (layout: Layout, trackId: TrackId): string =>
  `The train is on ${trackTitle(layout, trackId)} already`;

export const describeDeadEnd = (layout: Layout, trackId: TrackId, go: Side): string =>
  `${trackTitle(layout, trackId)} has a buffer on the ${asSeen(layout, go)}, so only cars on the ${asSeen(layout, go)} of the locomotive can be left`;

/** For a screen reader: the drive, the step that it is or extends, and how things then stand. */
export function describeDriven(layout: Layout, plan: Plan, step: Step): string {
  const job = { layout, rules: plan, state: step.after, targets: plan.targets };
  const isFinished = !replayPlan(layout, plan).fault && allMet(job);
  const outcome = isFinished ? describeFinish(plan.moves.length, plan.par) : describeStraddle(job);
  return [describeStep(layout, plan.moves.length, step), outcome].filter(Boolean).join(' ');
}

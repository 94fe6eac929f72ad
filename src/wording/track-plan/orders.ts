/** The words for a drive. */
import {
  asSeen,
  LOCO,
  opposite,
  type CarId,
  type Layout,
  type Side,
  type TrackId,
} from '@/yard/layout';
import type { Step } from '@/yard/step';
import { joinedAt } from '@/yard/track-plan/joins';
import { mayLackRoom, tasksOf, type Task } from '@/yard/track-plan/tasks';
import { facing } from '@/yard/track-plan/train';
import { carInOrder, describeUncoupling, labelInOrder } from '../instruction';
import type { Instruction, NameCar } from '../instruction';
import { listOf, trackTitle } from '../names';
import { countOf } from '../numbers';

const MOST_LISTED = 3;
/** The cars that come along are only a check, so few are named. */
const MOST_LISTED_IN_TRAIN = 2;

export const SIDE_NAMES: Record<Side, string> = { left: 'Left', right: 'Right' };

export interface Context {
  layout: Layout;
  step: Step;
  name: NameCar;
}

/** "X and Y", or by the ends: "5 cars (X to Z)". */
function nameCut({ layout, name }: Context, carIds: readonly CarId[]): string {
  const names = carIds.map((id) => name(layout, id));
  return names.length <= MOST_LISTED
    ? listOf(names)
    : `${countOf(names.length, 'car')} (${names[0]} to ${names[names.length - 1]})`;
}

/** "pulling X and pushing 3 cars" */
export function describeLoad(
  { layout, name }: Context,
  task: Extract<Task, { pulled: CarId[] }>,
  [pull, push]: [string, string],
): string {
  const label = name === carInOrder ? labelInOrder : name;
  const isListed = task.pulled.length + task.pushed.length <= MOST_LISTED_IN_TRAIN;
  const clause = (verb: string, carIds: readonly CarId[]): string[] => {
    if (carIds.length === 0) return [];
    const cars = isListed
      ? listOf(carIds.map((id) => label(layout, id)))
      : countOf(carIds.length, 'car');
    return [`${verb} ${cars}`];
  };
  return listOf([...clause(pull, task.pulled), ...clause(push, task.pushed)]);
}

export const describeHeading = (layout: Layout, direction: Side, to: TrackId): string =>
  `${SIDE_NAMES[asSeen(layout, direction)]} to ${trackTitle(layout, to)}`;

/** "by Main and Throat", or nothing. */
export const describeVia = (layout: Layout, trackIds: readonly TrackId[]): string =>
  trackIds.length > 0 ? `by ${listOf(trackIds.map((id) => trackTitle(layout, id)))}` : '';

export function instructionFor(context: Context, task: Task): Instruction {
  const { layout, step, name } = context;
  const { direction } = step.legs[0]!;
  const arrow = asSeen(layout, direction);
  const { trackId } = task;
  const track = trackTitle(layout, trackId);
  const say = (action: string, title: string, text: string, rearFirst: CarId[] = []) => ({
    action,
    trackId,
    placard: { title, text, carIds: facing(arrow, rearFirst) },
  });

  switch (task.kind) {
    case 'drive':
    case 'drive-on': {
      const isFirst = task.kind === 'drive';
      const title = isFirst ? describeHeading(layout, direction, trackId) : `On to ${track}`;
      const by = describeVia(layout, task.by);
      const load = isFirst && describeLoad(context, task, ['pulling', 'pushing']);
      const text = [by, load].filter(Boolean).join(', ');
      const said = say(text ? `${title}${by ? '' : ','} ${text}` : title, title, text);
      const needsRoom = trackId === step.to && mayLackRoom(layout, step);
      return {
        ...said,
        placard: { ...said.placard, arrow },
        caveat: needsRoom ? 'If cars there are in the way, push them along' : undefined,
      };
    }
    case 'start':
    case 'couple':
    case 'push': {
      const cars = nameCut(context, task.carIds);
      const pictured = task.isAhead ? task.carIds : [...task.carIds].reverse();
      const title = task.kind === 'start' ? 'Start coupled to' : 'Couple to';
      if (task.kind !== 'push') return say(`${title} ${cars}`, title, cars, pictured);
      const action = `Couple to ${cars} on ${track} and push ${task.carIds.length > 1 ? 'them' : 'it'} ahead`;
      return say(action, 'Couple and push ahead', `${cars} on ${track}`, pictured);
    }
    case 'uncouple': {
      const { near, far } = task.parts;
      const action = describeUncoupling(layout, task.parts, name);
      const said = say(action, 'Uncouple', action.replace('Uncouple ', ''), [far, near ?? LOCO]);
      return { ...said, placard: { ...said.placard, partsAfter: 1 } };
    }
    case 'leave': {
      const cars = nameCut(context, task.carIds);
      const pictured = [...task.carIds].reverse();
      const said = say(`Leave ${cars} on ${track}`, `Leave on ${track}`, cars, pictured);
      return {
        ...said,
        uncouple: describeUncoupling(layout, task.parts, labelInOrder),
        placard: { ...said.placard, partsAfter: arrow === 'right' ? pictured.length : 0 },
      };
    }
    case 'overhang': {
      const ways = joinedAt(layout, trackId, direction).length;
      const waysBack = joinedAt(layout, task.next, opposite(direction)).length;
      const title = ways + waysBack > 2 ? 'Stop across the turnout' : 'Stop at the far end';
      const text = `with the tail on ${track}`;
      return say(`${title}, ${text}`, title, text);
    }
  }
}

export const instructionsFor = (layout: Layout, step: Step, name = carInOrder): Instruction[] =>
  tasksOf(step).map((task) => instructionFor({ layout, step, name }, task));

import type { Layout } from '@/yard/layout';
import type { Step } from '@/yard/step';
import { tasksOf, type Task } from '@/yard/track-plan/tasks';
import { carLabel } from '../names';
import { describeLoad, describeVia, describeHeading, instructionFor, type Context } from './orders';

const uncapitalised = (text: string): string => text.charAt(0).toLowerCase() + text.slice(1);
const sentence = (text: string): string => `${text.charAt(0).toUpperCase()}${text.slice(1)}.`;

function clauseFor(context: Context, task: Task, last: Task | undefined): string {
  if (task.kind !== 'drive') return uncapitalised(instructionFor(context, task).action);
  const count = task.pulled.length + task.pushed.length;
  const isJustNamed = last?.kind === 'couple' && last.carIds.length === count;
  return isJustNamed
    ? `${last.isAhead ? 'push' : 'pull'} ${count > 1 ? 'them' : 'it'}`
    : describeLoad(context, task, ['pull', 'push']);
}

/** A drive for a list: the way to go, and then all that is done, in its order. Cars go by their labels. */
export function phrasesFor(layout: Layout, step: Step): [string, string] {
  const context = { layout, step, name: carLabel };
  const tasks = tasksOf(step).filter(({ kind }) => kind !== 'start' && kind !== 'drive-on');
  const drive = tasks.findIndex(({ kind }) => kind === 'drive');
  if (drive < 0) return ['This move cannot be made.', ''];
  const clauses = tasks.map((task, at) => clauseFor(context, task, tasks[at - 1]));
  const first = clauses.slice(0, drive).join(', and ');
  const load = clauses[drive];
  const onTheWay = clauses.filter((_, at) => at > drive && tasks[at]!.kind !== 'overhang');
  const ordered = [
    first && `first ${first}`,
    load && (first ? `then ${load}` : load),
    onTheWay.length > 0 && `on the way, ${onTheWay.join(', then ')}`,
    ...clauses.slice(drive + 1 + onTheWay.length),
  ];
  const { direction, tracks } = step.legs[0]!;
  const way = `${describeHeading(layout, direction, step.to)} ${describeVia(layout, tracks.slice(1, -1))}`;
  return [
    sentence(way.trimEnd()),
    ordered.flatMap((each) => (each ? sentence(each) : [])).join(' '),
  ];
}

import type { Layout } from '@/yard/layout';
import type { Step } from '@/yard/step';
import { tasksOf, type Task } from '@/yard/track-plan/tasks';
import { carLabel } from '../names';
import { describeLoad, describeWay, instructionFor, type Context } from './orders';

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
  const tasks = tasksOf(step).filter(({ kind }) => kind !== 'start');
  const drive = tasks.findIndex(({ kind }) => kind === 'drive');
  if (drive < 0) return ['This move cannot be made.', ''];
  const clauses = tasks.map((task, at) => clauseFor(context, task, tasks[at - 1]));
  const first = clauses.slice(0, drive).join(', and ');
  const rest = clauses.slice(drive).filter(Boolean);
  const ordered = first
    ? [`first ${first}`, ...rest.map((clause, at) => (at === 0 ? `then ${clause}` : clause))]
    : rest;
  return [sentence(describeWay(layout, step).join(' ').trimEnd()), ordered.map(sentence).join(' ')];
}

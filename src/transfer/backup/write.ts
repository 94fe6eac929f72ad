import { LayoutRecord } from '@/records/layout';
import { PlanRecord } from '@/records/plan';
import { FORMAT_VERSION } from '@/records/upgrades';
import type { Layout } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import type { LayoutWithPlans, Plan } from '@/yard/plan';
import { fail, succeed } from '@/yard/result';
import type { Reading } from '../refusal';
import { checkIds } from './check';
import { FORMAT, readLayout, readPlan } from './read';
import { tooLarge } from './size';

const byteLength = (text: string): number => new TextEncoder().encode(text).length;

/**
 * Writes a line for each layout and each plan, and reads each record back first, so that the file is
 * never one that would be refused. A record that would be refused fails the whole backup, unless
 * `onLeftOut` is there to be told of it.
 */
export function writeBackup(
  items: readonly LayoutWithPlans[],
  onLeftOut?: (layout: Layout, plan?: Plan) => void,
): Reading<string> {
  const repeat = checkIds(items);
  if (repeat) return fail(repeat);
  const pieces: string[] = [];
  let bytes = 0;
  function add(piece: string): void {
    pieces.push(piece);
    bytes += byteLength(piece);
  }

  add(`{"format":"${FORMAT}","version":${FORMAT_VERSION},"layouts":[`);
  let layoutCount = 0;
  for (const { layout, plans } of items) {
    const layoutRecord = LayoutRecord.write(layout);
    const layoutRead = readLayout(layoutRecord);
    if (!layoutRead.ok) {
      if (!onLeftOut) return layoutRead;
      onLeftOut(layout);
      continue;
    }
    add(`${layoutCount++ ? ',' : ''}\n${JSON.stringify(layoutRecord).slice(0, -1)},"plans":[`);
    let planCount = 0;
    for (const plan of plans) {
      const planRecord = PlanRecord.write(plan);
      const planRead = readPlan(layoutRead.value, planRecord);
      if (planRead.ok) add(`${planCount++ ? ',' : ''}\n${JSON.stringify(planRecord)}`);
      else if (onLeftOut) onLeftOut(layout, plan);
      else return planRead;
      if (bytes > LIMITS.backupBytes) return tooLarge();
    }
    add('\n]}');
  }
  add('\n]}\n');
  return bytes > LIMITS.backupBytes ? tooLarge() : succeed(pieces.join(''));
}

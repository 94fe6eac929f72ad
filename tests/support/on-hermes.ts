/** Runs inside the Hermes VM: the rules, the solver and a sheet, from start to finish. */
import { EXAMPLE_YARD } from '@/puzzles/ready-made';
import { sheetHtml } from '@/sheet/sheet';
import { targetStatus } from '@/wording/targets';
import { solve } from '@/solver/solve';
import { replayPlan } from '@/yard/replay';

export function main(_, print) {
  const { layout, plan } = EXAMPLE_YARD.build(() => ({ id: 'id', now: '' }));
  const search = solve({ layout, rules: plan, state: plan.start, targets: plan.targets });
  let latest = search.next();
  while (!latest.done) latest = search.next();
  const solved = { ...plan, moves: latest.value.moves };
  print(targetStatus({ layout, state: replayPlan(layout, solved).end, targets: plan.targets }));
  print(JSON.stringify(sheetHtml(layout, solved, 'full', 'A4')));
}

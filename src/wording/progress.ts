import type { Par } from '@/yard/plan';
import type { RunPlace } from '@/yard/run-place';
import { countOf } from './numbers';

export const describePar = ({ moves, proven }: Par): string =>
  `Par ${moves}${proven ? '' : ' (unproven)'}`;

/** How the user did, once every target is met. */
export function describeFinish(moveCount: number, par: Par | null): string {
  const finish = `All targets met in ${countOf(moveCount, 'move')}`;
  if (!par) return finish;
  const over = moveCount - par.moves;
  if (over === 0) return `${finish}: on par${par.proven ? ', the shortest possible' : ''}`;
  return `${finish}: ${Math.abs(over)} ${over > 0 ? 'over' : 'under'} par`;
}

export function describeRunPlace({ kind, done }: RunPlace, stepCount: number): string {
  switch (kind) {
    case 'check-start':
      return 'Before you start';
    case 'step':
      return `Step ${done + 1} of ${stepCount}`;
    case 'stopped':
      return done < 0 ? 'Stopped at the start' : `Stopped before step ${done + 1} of ${stepCount}`;
    case 'finished':
      return 'Finished';
  }
}

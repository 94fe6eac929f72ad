import { shareFile } from '@/device/files';
import { today } from '@/device/stamp';
import { loadContents } from '@/parts/files/contents';
import { share } from '@/parts/files/sharing';
import type { Damage, Library } from '@/storage/library-types';
import { writeBackup } from '@/transfer/backup/backup';
import { describeRefusal } from '@/transfer/refusal';
import { confirm } from '@/ui/confirm';
import { showProblem } from '@/ui/toast';
import { fileName } from '@/wording/file-name';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { listDamage } from './damage-wording';

const damageIn = (layout: Layout, plan?: Plan): Damage =>
  plan
    ? { what: 'plan', id: plan.id, name: plan.name, layoutId: layout.id }
    : { what: 'layout', id: layout.id, name: layout.name, layoutId: null };

/** Shares one layout with its plans, or everything. */
export const backUp = (library: Library, layout?: Layout): Promise<void> =>
  share(async () => {
    const items = await loadContents(library, layout && [layout]);
    const { damaged, layouts } = library.store.getState();
    const leftOut = [...damaged.values()].filter(
      ({ layoutId }) => !layout || layoutId === layout.id,
    );
    const backup = writeBackup(items, (owner, plan) => leftOut.push(damageIn(owner, plan)));
    if (!backup.ok) {
      const advice = layout ? '' : ' Share the layouts one at a time instead.';
      showProblem(`Nothing was written. ${describeRefusal(backup.fault)}${advice}`);
      return null;
    }
    if (leftOut.length > 0) {
      const hasSome = items.some((item) => !leftOut.some(({ id }) => id === item.layout.id));
      const isAgreed = await confirm({
        title: hasSome ? 'Not everything can be included' : 'Nothing can be included',
        message: `Damaged, and left out of the file: ${listDamage(leftOut, layouts)}.`,
        ...(hasSome ? { confirm: 'Include the rest' } : { confirm: 'OK', cancel: null }),
      });
      if (!isAgreed || !hasSome) return null;
    }
    const name = fileName(layout ? [layout.name] : ['Shunting Planner backup', today()], 'json');
    return () => shareFile({ name, type: 'json', text: backup.value });
  }, 'Could not create the file');

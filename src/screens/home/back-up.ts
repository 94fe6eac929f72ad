import { shareFile } from '@/device/files';
import { today } from '@/device/stamp';
import { loadContents } from '@/screens/shared/contents';
import { share } from '@/screens/shared/sharing';
import type { Library } from '@/storage/library-types';
import { writeBackup } from '@/transfer/backup/backup';
import { describeRefusal } from '@/transfer/refusal';
import { showProblem } from '@/ui/toast';
import { fileName } from '@/wording/file-name';
import { countOf } from '@/wording/numbers';
import type { Layout } from '@/yard/layout';

/** Shares one layout with its plans, or everything. */
export const backUp = (library: Library, layout?: Layout): Promise<void> =>
  share(async () => {
    const backup = writeBackup(await loadContents(library, layout && [layout]));
    if (!backup.ok) {
      const advice = layout ? '' : ' Share the layouts one at a time instead.';
      showProblem(`Nothing was written. ${describeRefusal(backup.fault)}${advice}`);
      return null;
    }
    const { size } = library.store.getState().unreadable;
    if (size > 0) showProblem(`${countOf(size, 'damaged item')} could not be included`);
    const name = fileName(layout ? [layout.name] : ['Shunting Planner backup', today()], 'json');
    return () => shareFile({ name, type: 'json', text: backup.value });
  }, 'Could not create the file');

import { shareFile } from '@/device/files';
import { share } from '@/parts/files/sharing';
import { rosterCsv } from '@/transfer/roster/export';
import { fileName } from '@/wording/file-name';
import type { Car } from '@/yard/layout';

export const exportRoster = (layoutName: string, cars: readonly Car[]): Promise<void> =>
  share(async () => {
    const text = rosterCsv(cars);
    return () => shareFile({ name: fileName([layoutName, 'cars'], 'csv'), type: 'csv', text });
  }, 'Could not create the file');

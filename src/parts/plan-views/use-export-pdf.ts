import { devicePaper } from '@/device/locale';
import { prepareSheet } from '@/device/print';
import { sheetHtml, type SheetKind } from '@/sheet/sheet';
import { MARGIN, PAPER_SIZES } from '@/sheet/style';
import { fileName } from '@/wording/file-name';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import { share, useIsSharing } from '@/parts/files/sharing';

const FILE_SUFFIXES: Record<SheetKind, string> = {
  full: '',
  compact: 'list',
  'work-order': 'work order',
};

const exportPdf = (layout: Layout, plan: Plan, kind: SheetKind): Promise<void> =>
  share(
    async () =>
      prepareSheet({
        html: (margin) => sheetHtml(layout, plan, kind, devicePaper(), margin),
        fileName: fileName([layout.name, plan.name, FILE_SUFFIXES[kind]], 'pdf'),
        page: { ...PAPER_SIZES[devicePaper()], margin: MARGIN },
      }),
    'Could not create PDF',
  );

export function useExportPdf(
  layout: Layout,
  plan: Plan,
): { exportPdf(kind?: SheetKind): Promise<void>; isBusy: boolean } {
  return { exportPdf: (kind = 'full') => exportPdf(layout, plan, kind), isBusy: useIsSharing() };
}

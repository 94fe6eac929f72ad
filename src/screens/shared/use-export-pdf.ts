import { create } from 'zustand';
import { devicePaper } from '@/device/locale';
import { printSheet } from '@/device/print';
import { sheetHtml, type SheetKind } from '@/sheet/sheet';
import { MARGIN, PAPER_SIZES } from '@/sheet/style';
import { showProblem } from '@/ui/toast';
import { fileName } from '@/wording/file-name';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';

// Shared by every screen: two prints at once can hang on Android, and a second share throws.
const useIsBusy = create(() => false);

async function exportPdf(layout: Layout, plan: Plan, kind: SheetKind): Promise<void> {
  if (useIsBusy.getState()) return;
  useIsBusy.setState(true, true);
  try {
    await printSheet({
      html: sheetHtml(layout, plan, kind, devicePaper()),
      fileName: fileName([layout.name, plan.name], 'pdf'),
      page: { ...PAPER_SIZES[devicePaper()], margin: MARGIN },
    });
  } catch {
    showProblem('Could not create PDF');
  }
  useIsBusy.setState(false, true);
}

export function useExportPdf(
  layout: Layout,
  plan: Plan,
): { exportPdf(kind?: SheetKind): Promise<void>; isBusy: boolean } {
  return { exportPdf: (kind = 'full') => exportPdf(layout, plan, kind), isBusy: useIsBusy() };
}

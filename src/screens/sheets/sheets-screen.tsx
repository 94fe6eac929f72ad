import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { PlanGate, type PlanProps } from '@/parts/plan-views/plan-gate';
import { HelpButton } from '@/parts/navigation/help';
import { routes } from '@/parts/navigation/routes';
import { useExportPdf } from '@/parts/plan-views/use-export-pdf';
import { previewHtml, type SheetKind } from '@/sheet/sheet';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Screen } from '@/ui/screen';
import { SheetView } from './sheet-view';

const KINDS: { value: SheetKind; label: string }[] = [
  { value: 'full', label: 'Full sheet' },
  { value: 'compact', label: 'Compact sheet' },
  { value: 'work-order', label: 'Work order' },
];

function Sheets({ layout, plan }: PlanProps): ReactElement {
  const [kind, setKind] = useState<SheetKind>(plan.moves.length > 0 ? 'full' : 'work-order');
  const { exportPdf, isBusy } = useExportPdf(layout, plan);
  const { width } = useWindowDimensions();
  const footer = (
    <>
      <Choice label="Sheet" caption={null} options={KINDS} value={kind} onChange={setKind} />
      <Button
        label="Share PDF"
        icon="share"
        kind="signal"
        disabled={isBusy}
        onPress={() => void exportPdf(kind)}
      />
    </>
  );
  return (
    <Screen
      title="Preview sheets"
      subtitle={plan.name}
      parent={routes.planner(plan.id)}
      actions={<HelpButton topic="sheets" />}
      footer={footer}
    >
      <SheetView html={previewHtml(layout, plan, kind, width)} />
    </Screen>
  );
}

export const SheetsScreen = (): ReactElement => <PlanGate screen={Sheets} />;

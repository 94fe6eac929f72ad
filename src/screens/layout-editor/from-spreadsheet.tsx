import { useState, type ReactElement } from 'react';
import { chooseTextFiles } from '@/screens/shared/choose-text-files';
import { RefusalBanner } from '@/screens/shared/refusal-banner';
import { RosterPreview } from '@/screens/shared/roster/roster-preview';
import { usePreview } from '@/screens/shared/roster/use-preview';
import { readSpreadsheet, type FileRefusal } from '@/transfer/files';
import type { Roster } from '@/transfer/roster/roster';
import { Button } from '@/ui/button';
import { confirmDiscard } from '@/ui/confirm';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';
import { countOf } from '@/wording/numbers';
import type { Car } from '@/yard/layout';
import type { Result } from '@/yard/result';
import type { DraftStore } from './draft-store';

const TITLE = 'Cars from a spreadsheet';

interface FromSpreadsheetProps {
  /** The labels that the layout already has. */
  taken: readonly string[];
  onAdd: (cars: readonly Omit<Car, 'id'>[]) => void;
  onClose: () => void;
  store?: DraftStore;
  goTo?: (key: string) => void;
}

function PreviewDialog(
  props: FromSpreadsheetProps & { roster: Roster; onBack(): void },
): ReactElement {
  const preview = usePreview(props.roster, props.taken);
  async function back(): Promise<void> {
    if (preview.choices.mended.size === 0 || (await confirmDiscard())) props.onBack();
  }
  const actions = (
    <Button
      label={`Add ${countOf(preview.cars.length, 'car')}`}
      kind="primary"
      grow={1}
      disabled={!preview.isReady}
      onPress={() => {
        props.onAdd(preview.cars);
        props.onClose();
      }}
    />
  );
  return (
    <Dialog title={TITLE} holdsList onClose={() => void back()} actions={actions}>
      <RosterPreview preview={preview} />
    </Dialog>
  );
}

export function FromSpreadsheet(props: FromSpreadsheetProps): ReactElement {
  const [pasted, setPasted] = useState('');
  const [reading, setReading] = useState<Result<Roster, FileRefusal>>();
  async function chooseFile(): Promise<void> {
    const chosen = await chooseTextFiles(false);
    if (chosen) setReading(chosen.ok ? readSpreadsheet(chosen.value[0]!) : chosen);
  }
  if (reading?.ok) {
    return <PreviewDialog {...props} roster={reading.value} onBack={() => setReading(undefined)} />;
  }
  const actions = (
    <>
      <Button label="Choose a file" icon="importFile" grow={1} onPress={() => void chooseFile()} />
      <Button
        label="Preview"
        kind="primary"
        grow={1}
        disabled={!pasted.trim()}
        onPress={() => setReading(readSpreadsheet({ name: '', text: pasted }))}
      />
    </>
  );
  return (
    <Dialog title={TITLE} onClose={props.onClose} actions={actions}>
      {reading && <RefusalBanner refusal={reading.fault} />}
      <Text>
        Choose a CSV or TSV file, or paste rows. Each needs a label (or a road and a number) and a
        length, and may have a clearance.
      </Text>
      <Field
        label="Pasted rows"
        placeholder={'SP 4522, 14, 0.5\nATSF 6857, 16.1'}
        multiline
        autoCapitalize="none"
        value={pasted}
        onChangeText={setPasted}
      />
    </Dialog>
  );
}

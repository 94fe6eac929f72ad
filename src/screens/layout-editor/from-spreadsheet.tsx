import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { carDraftOf, fieldKey, type Draft } from '@/parts/layout-form/draft';
import { fingerprintOf, pickFiles } from '@/parts/files/pick-files';
import { RefusalBanner } from '@/parts/files/refusal-banner';
import { additionsOf } from '@/parts/roster-preview/additions';
import { FirstLengths } from '@/parts/roster-preview/first-lengths';
import { RosterPreview } from '@/parts/roster-preview/roster-preview';
import { usePreview, type Source } from '@/parts/roster-preview/use-preview';
import { useDraft } from '@/parts/drafts/use-draft';
import { readPasted, readSpreadsheet, type Sheet } from '@/transfer/files';
import type { FileRefusal } from '@/transfer/refusal';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';
import { showUndo } from '@/ui/undo';
import { countOf, formatLength } from '@/wording/numbers';
import type { Result } from '@/yard/result';
import type { DraftStore } from './draft-store';

const TITLE = 'Cars from a spreadsheet';

interface FromSpreadsheetProps {
  store: DraftStore;
  /** Turns the page to a row. */
  goTo: (key: string) => void;
  onClose: () => void;
}

interface PreviewDialogProps extends Omit<FromSpreadsheetProps, 'onClose'> {
  source: Source;
  onAdded: () => void;
  onBack: () => void;
}

function PreviewDialog({ store, goTo, source, onAdded, onBack }: PreviewDialogProps): ReactElement {
  const { measured, edit } = useStore(store);
  const preview = usePreview(source, measured, [{ name: 'this layout', scale: measured.scale }]);
  const { added, table, isReady } = preview;
  const count = countOf(added.length, table?.settled.subject ?? 'car');
  function add(): void {
    const { cars, tracks } = additionsOf(preview);
    edit((draft) => ({
      ...draft,
      scale: preview.scale ?? draft.scale,
      cars: [...draft.cars, ...cars.map(carDraftOf)],
      tracks: [
        ...draft.tracks,
        ...tracks.map((each) => ({ ...each, length: formatLength(each.length) })),
      ],
    }));
    const ids = [...tracks, ...cars].map(({ id }) => id);
    const isOld = ({ id }: { id: string }): boolean => !ids.includes(id);
    const remove = (draft: Draft): Draft => ({
      ...draft,
      scale: measured.scale,
      cars: draft.cars.filter(isOld),
      tracks: draft.tracks.filter(isOld),
    });
    showUndo(`Added ${count}`, () => edit(remove));
    goTo(fieldKey(ids[ids.length - 1]!, ''));
    preview.forget();
    onAdded();
  }
  const actions = (
    <>
      <FirstLengths cars={added} />
      <Button
        label={isReady ? `Add ${count}` : 'Add'}
        kind="primary"
        grow={1}
        disabled={!isReady}
        onPress={add}
      />
    </>
  );
  return (
    <Dialog title={TITLE} holdsList onClose={onBack} actions={actions}>
      <RosterPreview preview={preview} />
    </Dialog>
  );
}

export function FromSpreadsheet({ onClose, ...editor }: FromSpreadsheetProps): ReactElement {
  const [pasted = '', setPasted] = useDraft('pasted-rows', v.string());
  const [read, setRead] = useState<{ id: string; sheets: Result<Sheet[], FileRefusal> }>();
  const [discarded, setDiscarded] = useState('');
  function type(text: string): void {
    setPasted(text || undefined);
    setDiscarded(text ? '' : pasted);
  }
  async function chooseFile(): Promise<void> {
    const [file] = await pickFiles(false);
    if (file) setRead({ id: fingerprintOf([file]), sheets: await readSpreadsheet(file) });
  }
  function finish(): void {
    if (read?.id === pasted) setPasted(undefined);
    onClose();
  }
  if (read?.sheets.ok) {
    const source = { id: read.id, sheets: read.sheets.value };
    return (
      <PreviewDialog
        {...editor}
        source={source}
        onAdded={finish}
        onBack={() => setRead(undefined)}
      />
    );
  }
  const actions = (
    <>
      <Button label="Choose a file" icon="importFile" grow={1} onPress={() => void chooseFile()} />
      <Button
        label="Preview"
        kind="primary"
        grow={1}
        disabled={!pasted.trim()}
        onPress={() => setRead({ id: pasted, sheets: readPasted(pasted) })}
      />
    </>
  );
  return (
    <Dialog title={TITLE} onClose={onClose} actions={actions}>
      {read?.sheets.ok === false && <RefusalBanner refusal={read.sheets.fault} />}
      <Text>
        Choose an Excel or CSV file, or paste rows. Each needs a label, or a road and a number, and
        may have a length, a clearance, a type, a colour and a note.
      </Text>
      <Field
        label="Pasted rows"
        placeholder={'Label, Length (cm)\nSP 4522, 14\nATSF 6857, 16.1'}
        multiline
        autoCapitalize="none"
        value={pasted}
        onChangeText={type}
      />
      {pasted ? (
        <Button label="Discard the rows" icon="delete" kind="quiet" onPress={() => type('')} />
      ) : null}
      {discarded ? (
        <Button
          label="Bring the rows back"
          icon="undo"
          kind="quiet"
          onPress={() => type(discarded)}
        />
      ) : null}
    </Dialog>
  );
}

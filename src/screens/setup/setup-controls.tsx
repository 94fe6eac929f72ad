import type { ReactElement, ReactNode } from 'react';
import { Button, ButtonRow } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Banner } from '@/ui/notice';
import { LOCO } from '@/yard/layout';
import { LocoDialog } from './loco-dialog';
import { PlacingPrompt } from './placing-prompt';
import { TargetDialog } from './target-dialog';
import { SendingTools, TargetingPrompt } from './targeting-prompt';
import type { Placing } from './use-placing';
import type { SetupDraft } from './use-setup-draft';
import type { Targeting } from './use-targeting';

const TABS = (['Cars', 'Targets', 'Options'] as const).map((tab) => ({ value: tab, label: tab }));

export type Tab = (typeof TABS)[number]['value'];

interface SetupControlsProps {
  draft: SetupDraft;
  placing: Placing;
  targeting: Targeting;
  tab: Tab;
  onTurn: (tab: Tab) => void;
  warning: string | undefined;
  /** The warning is about the start, and not the targets. */
  isFault: boolean;
  isCarryingOn: boolean;
  /** The main button. */
  children: ReactNode;
}

/** All that is under the thumb. */
export function SetupControls(props: SetupControlsProps): ReactElement {
  const { draft, placing, targeting, tab, onTurn, warning, isFault, isCarryingOn } = props;
  const { sending, edited } = targeting;
  const caution = warning === undefined ? undefined : { text: warning, isProblem: true };
  const note = isFault && !draft.note?.isProblem ? caution : (draft.note ?? caution);
  return (
    <>
      {warning && tab !== 'Cars' && <Banner mood={isFault ? 'bad' : 'caution'} title={warning} />}
      {tab === 'Cars' && (
        <PlacingPrompt draft={draft} placing={placing} note={note} isCarryingOn={isCarryingOn} />
      )}
      {tab === 'Targets' && !sending && <TargetingPrompt draft={draft} />}
      {sending ? (
        <SendingTools draft={draft} sender={targeting} sending={sending} />
      ) : (
        <Choice
          label="What to set up"
          caption={null}
          options={TABS}
          value={tab}
          onChange={onTurn}
        />
      )}
      <ButtonRow>
        {tab !== 'Options' && (
          <Button
            label="Undo"
            name="Undo last change"
            icon="undo"
            repeats
            disabled={!draft.undo}
            onPress={() => draft.undo?.()}
          />
        )}
        {props.children}
      </ButtonRow>
      {edited === LOCO && <LocoDialog draft={draft} targeting={targeting} />}
      {edited && edited !== LOCO && (
        <TargetDialog draft={draft} targeting={targeting} carId={edited} />
      )}
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { LooksTiles } from '@/parts/car-looks/looks-picker';
import { changed, withRow, type TrackDraft } from '@/parts/layout-form/draft';
import { Section } from '@/parts/layout-form/form-scroll';
import type { Wanted } from '@/parts/layout-form/use-form';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { titleOfTrack } from '@/wording/names';
import { CAR_KINDS, type CarLooks } from '@/yard/car-looks';
import type { Editing } from '../deleting';
import { SpotList } from './spot-list';
import { spotsKey } from './spots-summary';

interface SpotsDialogProps {
  editing: Editing;
  track: TrackDraft;
  onClose(): void;
}

/** A track's named spots, and the kinds of car that it takes. Changes go straight into the draft. */
function SpotsDialog({ editing, track, onClose }: SpotsDialogProps): ReactElement {
  const { id, name, takes = [] } = track;
  function toggle({ kind }: CarLooks): void {
    const kinds = CAR_KINDS.filter((each) => takes.includes(each) !== (each === kind));
    const change = { takes: kinds.length > 0 ? kinds : undefined };
    editing.store
      .getState()
      .edit((draft) => withRow(draft, 'tracks', id, (old) => changed(old, change)));
  }
  return (
    <Dialog
      title={name.trim() ? titleOfTrack(name.trim()) : 'New track'}
      onClose={onClose}
      actions={<Button label="Done" kind="primary" grow={1} onPress={onClose} />}
    >
      <SpotList editing={editing} track={track} />
      <Section
        title="Kinds of car it takes"
        advice="Deal sends only these here. With none chosen, it may send any."
      />
      <LooksTiles
        label="Kinds of car it takes"
        trait="kind"
        role="checkbox"
        choices={CAR_KINDS}
        isChosen={(kind) => takes.some((taken) => taken === kind)}
        onPress={toggle}
      />
    </Dialog>
  );
}

/** Opens whenever the form goes to a track's spots, as Save does for a mistake in one. */
export function WantedSpots(props: { editing: Editing; wanted?: Wanted }): ReactElement | null {
  const { editing, wanted } = props;
  const [closed, setClosed] = useState<Wanted>();
  const key = wanted === closed ? undefined : wanted?.key;
  const track = useStore(editing.store, ({ draft }) =>
    draft.tracks.find(({ id }) => key?.startsWith(spotsKey(id))),
  );
  return track ? <SpotsDialog {...{ editing, track }} onClose={() => setClosed(wanted)} /> : null;
}

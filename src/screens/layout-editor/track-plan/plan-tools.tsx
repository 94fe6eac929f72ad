import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { canMoveTrack, withTrackMoved } from '@/drawing/track-plan/moving';
import { announce } from '@/ui/announce';
import { ToolButton } from '@/ui/button';
import { Row } from '@/ui/card';
import { Menu, type MenuItem } from '@/ui/menu';
import { dismissToast } from '@/ui/toast';
import { titleOfTrack } from '@/wording/names';
import { cm } from '@/wording/numbers';
import { termsFor } from '@/wording/rules';
import type { Layout } from '@/yard/layout';
import { isInReach } from '@/yard/rules';
import type { DraftStore } from '../draft-store';
import { flip, titleIn } from './edits';
import type { Building } from './use-building';

const WAYS = [
  { label: 'Up', way: 'up', by: -1 },
  { label: 'Down', way: 'down', by: 1 },
] as const;

/** What changes the drawing and not the railway, and Undo for every edit of either. */
export function PlanTools(props: Building & { store: DraftStore; layout: Layout }): ReactElement {
  const { store, layout, chosenId, choose, build } = props;
  const latest = useStore(store, ({ undoables }) => undoables[undoables.length - 1]);
  const [isListing, setListing] = useState(false);

  function undo(): void {
    if (!latest) return;
    latest.undo();
    dismissToast();
    announce(`Undone: ${latest.message}`);
  }

  const listTracks = (): MenuItem[] =>
    layout.tracks.map(({ id, name, length }) => ({
      label: titleOfTrack(name),
      detail: [length ? cm(length) : 'No length']
        .concat(isInReach(layout, id) ? [] : termsFor(layout).outOfReach)
        .join(' · '),
      icon: id === chosenId ? 'done' : 'open',
      onPress: () => choose(id),
    }));

  return (
    <Row style={{ gap: 0 }}>
      <ToolButton
        label="Undo"
        name="Undo the last edit"
        icon="undo"
        repeats
        disabled={!latest}
        onPress={undo}
      />
      {WAYS.map(({ label, way, by }) => (
        <ToolButton
          key={way}
          label={label}
          name={`Move the track ${way}`}
          icon={way}
          disabled={!canMoveTrack(layout, chosenId, by)}
          onPress={() =>
            build((draft) => ({
              draft: withTrackMoved(draft, chosenId, by),
              message: `Moved ${titleIn(draft, chosenId)} ${way}`,
            }))
          }
        />
      ))}
      <ToolButton label="Flip" name="Flip the drawing" icon="flip" onPress={() => build(flip)} />
      <ToolButton
        label="Tracks"
        name="List the tracks"
        icon="list"
        onPress={() => setListing(true)}
      />
      {isListing && (
        <Menu title="Choose a track" items={listTracks()} onClose={() => setListing(false)} />
      )}
    </Row>
  );
}

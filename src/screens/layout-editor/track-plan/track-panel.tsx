import type { ReactElement } from 'react';
import { withRowsKept } from '@/drawing/track-plan/moving';
import { useLibrary } from '@/storage/hooks';
import { Button, ButtonRow } from '@/ui/button';
import { Card } from '@/ui/card';
import { Banner } from '@/ui/notice';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';
import { listOf, trackTitle } from '@/wording/names';
import { asSeen, trackOf, type Layout } from '@/yard/layout';
import { isInReach } from '@/yard/rules';
import { deletePart, trackPart } from '../deleting';
import { spotsKey, SpotsSummary } from '../spots/spots-summary';
import { TrackFields } from '../track-fields';
import type { RowProps } from '../use-rows';
import { AddTiles } from './add-tiles';
import { keepClear } from './edits';
import { EndRow } from './end-row';
import type { Building } from './use-building';

interface TrackPanelProps extends RowProps, Pick<Building, 'build'> {
  layout: Layout;
  goTo(key: string): void;
}

function OutOfReach({ layout }: { layout: Layout }): ReactElement | null {
  const lost = layout.tracks.filter(({ id }) => !isInReach(layout, id));
  if (lost.length === 0) return null;
  const titles = lost.map(({ id }) => trackTitle(layout, id));
  return (
    <Banner
      mood="caution"
      title={`No train can reach ${listOf(titles, 4)}`}
      detail="Choose the track, and join one of its ends to the rest."
    />
  );
}

/** The chosen track. */
export function TrackPanel({ layout, build, goTo, ...row }: TrackPanelProps): ReactElement {
  const { layoutId, store, id, index } = row;
  const library = useLibrary();
  const track = trackOf(layout, id);

  function remove(): void {
    const part = trackPart(store.getState().draft.tracks[index]!);
    void deletePart(
      { library, layoutId, store },
      { ...part, remove: (draft) => withRowsKept(draft, part.remove(draft)) },
    );
  }

  return (
    <Card>
      <TrackFields key={id} {...row} title="Track" hasCaptions />
      <Text variant="small" tone="muted">
        Measure to each clearance point or buffer.
      </Text>
      <AddTiles {...{ layout, id, build }} />
      {(['left', 'right'] as const).map((seen) => (
        <EndRow key={seen} layout={layout} end={{ id, side: asSeen(layout, seen) }} build={build} />
      ))}
      <OutOfReach layout={layout} />
      <Toggle
        label="Keep clear"
        hint="For a main line or a level crossing. Trains may stop on it, but leave no cars."
        value={track.keepClear === true}
        onChange={(isKept) => build((draft) => keepClear(draft, id, isKept))}
      />
      <SpotsSummary track={track} isFlipped={layout.isFlipped} />
      <ButtonRow>
        <Button
          label="Spots and kinds"
          icon="spot"
          kind="quiet"
          grow={1}
          onPress={() => goTo(spotsKey(id))}
        />
        <Button label="Delete track" icon="delete" kind="quiet" grow={1} onPress={remove} />
      </ButtonRow>
    </Card>
  );
}

import { useState, type ReactElement } from 'react';
import { newId } from '@/device/stamp';
import { fieldKey } from '@/parts/layout-form/draft';
import { Section } from '@/parts/layout-form/form-scroll';
import { Pages } from '@/parts/layout-form/pages';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Menu, type MenuItem } from '@/ui/menu';
import { dismissToast, showProblem } from '@/ui/toast';
import { titleOfTrack } from '@/wording/names';
import { newTrack } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { suggestTrackName } from './labels-after';
import { spotsKey } from './spots/spots-summary';
import { TrackRow } from './track-row';
import { useRowIds, type ListCardProps } from './use-rows';

export function TracksCard(props: ListCardProps): ReactElement {
  const { layoutId, store, wanted, goTo } = props;
  const rows = useRowIds(store, 'tracks');
  const [isChoosing, setChoosing] = useState(false);
  const listTracks = (): MenuItem[] =>
    store.getState().draft.tracks.map(({ id, name }, index) => ({
      label: titleOfTrack(name.trim() || String(index + 1)),
      icon: 'spot',
      onPress: () => goTo(spotsKey(id)),
    }));
  function add(): void {
    if (rows.length >= LIMITS.tracks) {
      return showProblem(`A layout holds ${LIMITS.tracks} tracks at most`);
    }
    const names = store.getState().draft.tracks.map(({ name }) => name);
    const track = newTrack(newId(), suggestTrackName(names), '');
    store.getState().edit((draft) => ({ ...draft, tracks: [...draft.tracks, track] }));
    dismissToast();
    goTo(fieldKey(track.id, 'name'));
  }
  return (
    <Card>
      <Section
        title="Yard tracks"
        advice="Measure each from the turnout's clearance point to the buffer."
      />
      <Pages
        noun="Tracks"
        items={rows}
        wanted={wanted}
        renderRow={({ id }, index) => <TrackRow key={id} {...{ layoutId, store, id, index }} />}
      />
      <Button label="Add track" icon="add" onPress={add} />
      {rows.length > 0 && (
        <Button
          label="Spots and kinds"
          icon="spot"
          kind="quiet"
          onPress={() => setChoosing(true)}
        />
      )}
      {isChoosing && (
        <Menu
          title="Spots and kinds, for which track?"
          items={listTracks()}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}

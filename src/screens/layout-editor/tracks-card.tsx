import type { ReactElement } from 'react';
import { newId } from '@/device/stamp';
import { fieldKey } from '@/parts/layout-form/draft';
import { Section } from '@/parts/layout-form/form-scroll';
import { Pages } from '@/parts/layout-form/pages';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { dismissToast, showProblem } from '@/ui/toast';
import { newTrack } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { TrackRow } from './track-row';
import { useRowIds, type ListCardProps } from './use-rows';

export function TracksCard(props: ListCardProps): ReactElement {
  const { layoutId, store, wanted, goTo } = props;
  const rows = useRowIds(store, 'tracks');
  function add(): void {
    if (rows.length >= LIMITS.tracks) {
      return showProblem(`A layout holds ${LIMITS.tracks} tracks at most`);
    }
    const track = newTrack(newId(), '', '');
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
        renderRow={({ id }, index) => (
          <TrackRow key={id} {...{ layoutId, store, id, index, goTo }} />
        )}
      />
      <Button label="Add track" icon="add" onPress={add} />
    </Card>
  );
}

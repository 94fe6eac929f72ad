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
import { useRows, type ListCardProps } from './use-rows';

export function TracksCard(props: ListCardProps): ReactElement {
  const { wanted, goTo } = props;
  const { items, errors, edit, ...handlers } = useRows(props, 'tracks');
  function add(): void {
    if (items.length >= LIMITS.tracks) {
      return showProblem(`A layout holds ${LIMITS.tracks} tracks at most`);
    }
    const track = newTrack(newId(), '', '');
    edit((draft) => ({ ...draft, tracks: [...draft.tracks, track] }));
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
        items={items}
        wanted={wanted}
        renderRow={(item, index) => (
          <TrackRow
            key={item.id}
            item={item}
            index={index}
            nameError={errors.get(fieldKey(item.id, 'name'))}
            lengthError={errors.get(fieldKey(item.id, 'length'))}
            {...handlers}
          />
        )}
      />
      <Button label="Add track" icon="add" onPress={add} />
    </Card>
  );
}

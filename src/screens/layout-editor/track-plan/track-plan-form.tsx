import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { PlanPicture } from '@/board/track-plan/plan-picture';
import { newId } from '@/device/stamp';
import { draftOf, fieldKey } from '@/parts/layout-form/draft';
import type { Form } from '@/parts/layout-form/form-field';
import { asSeen, type Layout, type Side, type TrackId } from '@/yard/layout';
import { parseLength } from '@/yard/length';
import type { ListCardProps } from '../use-rows';
import { DrawingAndForm } from './drawing-and-form';
import { addAtEnd, nameIn, type PlanDraft } from './edits';
import { PlanTools } from './plan-tools';
import { TrackPanel } from './track-panel';
import { useBuilding } from './use-building';

const BLANK = {
  id: '',
  name: '',
  locoLength: 0,
  leadLength: 0,
  cars: [],
  createdAt: '',
  updatedAt: '',
};

/** What there is to draw, however little has been typed. */
const sketchOf = (plan: PlanDraft): Layout => ({
  ...BLANK,
  joins: plan.joins,
  isFlipped: plan.isFlipped,
  tracks: plan.tracks.map((track) => {
    const length = parseLength(track.length);
    return { ...track, name: nameIn(plan, track.id), length: length.ok ? length.value : 0 };
  }),
});

interface TrackPlanFormProps extends ListCardProps {
  form: Form;
  /** The cards that every layout has. */
  above: ReactNode;
  below: ReactNode;
}

/** The drawing, with all that can be said of the chosen track or added to it. */
export function TrackPlanForm(props: TrackPlanFormProps): ReactElement {
  const { layoutId, store, wanted, goTo, form, above, below } = props;
  // Only these, so that typing elsewhere in the form draws nothing here again.
  const {
    tracks,
    joins = [],
    isFlipped,
  } = useStore(
    store,
    useShallow(({ draft: { tracks, joins, isFlipped } }) => ({ tracks, joins, isFlipped })),
  );
  const misnamed = useStore(
    store,
    useShallow(({ errors }) =>
      tracks.map(({ id }) => id).filter((id) => errors.has(fieldKey(id, 'name'))),
    ),
  );
  const plan = { ...draftOf(undefined), tracks, joins, isFlipped };
  const layout = sketchOf(plan);
  // A key press shows in its field first, however large the drawing is.
  const drawn = useDeferredValue(layout);
  const building = useBuilding(store, plan, wanted);
  const { chosenId: id, choose, build } = building;
  const index = tracks.findIndex((track) => track.id === id);
  const verdictFor = (other: TrackId) =>
    other !== id && misnamed.includes(other) ? { fits: false, text: 'Needs a name' } : undefined;
  const ends = {
    labelFor: (side: Side) => `Add a track at the ${asSeen(drawn, side)} end`,
    onPress: (side: Side) => build((draft) => addAtEnd(draft, { id, side }, newId)),
  };
  const drawing = (maxHeight: number): ReactElement => (
    <View>
      <PlanPicture
        layout={drawn}
        chosen={id}
        maxHeight={maxHeight}
        verdictFor={verdictFor}
        ends={ends}
        onTapTrack={choose}
      />
      <PlanTools store={store} layout={layout} {...building} />
    </View>
  );
  return (
    <DrawingAndForm drawing={drawing} form={form} above={above}>
      <TrackPanel {...{ layoutId, store, id, index, layout, build, goTo }} />
      {below}
    </DrawingAndForm>
  );
}

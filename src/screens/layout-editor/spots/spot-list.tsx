import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { newId } from '@/device/stamp';
import { spotKey, withRow, type TrackDraft } from '@/parts/layout-form/draft';
import { TYPED_OVER } from '@/parts/layout-form/form-field';
import { Section } from '@/parts/layout-form/form-scroll';
import { announce } from '@/ui/announce';
import { Button, IconButton } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Field } from '@/ui/field';
import { makeStyles } from '@/ui/theme';
import { showProblem } from '@/ui/toast';
import { quoted } from '@/wording/names';
import type { Spot } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { usesSpot } from '@/yard/plan';
import { deletePart, loadPlansOf, namesOf, spotPart, type Editing } from '../deleting';
import { labelsAfter } from '../labels-after';
import { inOrderSeen } from './spots-summary';

/** A plan that sends cars to both spots would then ask for those cars the other way round. */
async function maySwap(editing: Editing, trackId: string, pair: [Spot, Spot]): Promise<boolean> {
  const plans = await loadPlansOf(editing);
  if (!plans) showProblem('The plans could not be checked, so nothing was moved');
  const users = plans?.filter((plan) => pair.every(({ id }) => usesSpot(plan, trackId, id)));
  if (!users?.length) return plans !== undefined;
  return confirm({
    title: `Swap ${pair.map(({ name }) => quoted(name)).join(' and ')}?`,
    message: `Cars are sent to both in ${namesOf(users)}. They will have to stand the other way round, so a finished plan may no longer meet its targets.`,
    confirm: 'Swap',
  });
}

export function SpotList({
  editing,
  track,
}: {
  editing: Editing;
  track: TrackDraft;
}): ReactElement {
  const { draft, errors, edit } = useStore(editing.store);
  const styles = useStyles();
  const [addedId, setAddedId] = useState<string>();
  const spots = inOrderSeen(track.spots, draft.isFlipped);
  const change = (rework: (seen: Spot[]) => Spot[]): void =>
    edit((old) =>
      withRow(old, 'tracks', track.id, (row) => ({
        ...row,
        spots: inOrderSeen(rework(inOrderSeen(row.spots, old.isFlipped)), old.isFlipped),
      })),
    );

  function add(): void {
    if (spots.length >= LIMITS.spots)
      return showProblem(`A track holds ${LIMITS.spots} spots at most`);
    const names = spots.map(({ name }) => name);
    const [name] = labelsAfter(names.at(-1)?.trim() || 'Spot 0', 1, names, LIMITS.spotName);
    const spot = { id: newId(), name: name! };
    change((old) => [...old, spot]);
    setAddedId(spot.id);
  }

  async function move(index: number, by: -1 | 1): Promise<void> {
    const [one, other] = [spots[index]!, spots[index + by]!];
    if (!(await maySwap(editing, track.id, [one, other]))) return;
    change((old) =>
      old.map((spot) => (spot.id === one.id ? other : spot.id === other.id ? one : spot)),
    );
    announce(`${one.name} is now spot ${index + by + 1}`);
  }

  const order = draft.lead === undefined ? 'from left to right' : 'from the lead end';
  return (
    <>
      <Section
        title="Spots"
        advice={`Places for one car each, such as a door or a chute, ${order}.`}
      />
      {spots.map((spot, index) => (
        <View key={spot.id} style={styles.row}>
          <Field
            {...(spot.id === addedId && { ...TYPED_OVER, autoFocus: true })}
            label={`Spot ${index + 1} name`}
            caption={null}
            style={styles.name}
            value={spot.name}
            error={errors.get(spotKey(track.id, spot.id))}
            onChangeText={(name) =>
              change((old) => old.map((each) => (each.id === spot.id ? { ...each, name } : each)))
            }
          />
          <View style={styles.row}>
            <IconButton
              icon="up"
              label={`Move spot ${index + 1} up`}
              disabled={index === 0}
              onPress={() => void move(index, -1)}
            />
            <IconButton
              icon="down"
              label={`Move spot ${index + 1} down`}
              disabled={index === spots.length - 1}
              onPress={() => void move(index, 1)}
            />
            <IconButton
              icon="delete"
              label={`Delete spot ${index + 1}`}
              onPress={() => void deletePart(editing, spotPart(track.id, spot))}
            />
          </View>
        </View>
      ))}
      <Button label="Add spot" icon="add" onPress={add} />
    </>
  );
}

const useStyles = makeStyles(({ textScale }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
  },
  name: { flexGrow: 1, flexBasis: 130 * textScale },
}));

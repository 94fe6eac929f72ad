import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { CarPicture } from '@/board/car-picture';
import type { CarDraft } from '@/parts/layout-form/draft';
import { Button } from '@/ui/button';
import { Fill, Row } from '@/ui/card';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/screen';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, TOUCH } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { describeLooks } from '@/wording/cars';
import { isolated } from '@/wording/names';
import { countOf } from '@/wording/numbers';
import { nameKey } from '@/yard/names';
import type { DraftStore } from './draft-store';
import { giveLooks } from './give-looks';
import { SharedLooksDialog } from './shared-looks-dialog';

const looksOf = (car: CarDraft): string => describeLooks(car) || 'plain';

/** The cars in whose label, looks or note every word is found. */
function carsMatching(cars: readonly CarDraft[], search: string): readonly CarDraft[] {
  const words = nameKey(search).split(/\s+/);
  return cars.filter((car) => {
    const text = nameKey([car.label, car.fullName, looksOf(car), car.note].join(' '));
    return words.every((word) => text.includes(word));
  });
}

interface CarChoiceProps {
  car: CarDraft;
  isChosen: boolean;
  onToggle: (id: string) => void;
}

const CarChoice = memo(function CarChoice({
  car,
  isChosen,
  onToggle,
}: CarChoiceProps): ReactElement {
  const styles = useStyles();
  const label = isolated(car.label.trim()) || 'No label';
  return (
    <Column>
      <Touchable
        role="checkbox"
        label={`${label}, ${looksOf(car)}`}
        aria-checked={isChosen}
        style={[styles.car, isChosen && styles.chosen]}
        onPress={() => onToggle(car.id)}
      >
        <Icon name={isChosen ? 'ticked' : 'unticked'} tone={isChosen ? 'ink' : 'muted'} />
        <CarPicture car={car} width={48} />
        <Fill>
          <Text variant="strong">{label}</Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {car.note ? `${looksOf(car)} · ${car.note}` : looksOf(car)}
          </Text>
        </Fill>
      </Touchable>
    </Column>
  );
});

interface ChooseCarsProps {
  store: DraftStore;
  onClose: () => void;
}

/** Gives several cars a kind or a colour. It stays open, since a roster is done group by group. */
export function ChooseCars({ store, onClose }: ChooseCarsProps): ReactElement {
  const {
    draft: { cars },
    edit,
  } = useStore(store);
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set());
  const [isPicking, setPicking] = useState(false);
  const shown = carsMatching(cars, useDeferredValue(search));
  const chosenCars = cars.filter(({ id }) => chosen.has(id));
  const toggle = (id: string): void =>
    setChosen(
      (old) => new Set(old.has(id) ? [...old].filter((each) => each !== id) : [...old, id]),
    );
  const header = (
    <Column style={styles.header}>
      <Field
        label="Find cars"
        caption={null}
        placeholder="Find by label, kind or colour"
        autoCapitalize="none"
        enterKeyHint="search"
        value={search}
        onChangeText={setSearch}
      />
      <Row style={styles.tools}>
        <Button
          label={`Choose all ${shown.length}`}
          icon="ticked"
          kind="quiet"
          disabled={shown.every(({ id }) => chosen.has(id))}
          onPress={() => setChosen(new Set([...chosen, ...shown.map(({ id }) => id)]))}
        />
        <Button
          label="Choose none"
          kind="quiet"
          disabled={chosen.size === 0}
          onPress={() => setChosen(new Set())}
        />
      </Row>
    </Column>
  );
  const next = (
    <Button
      label={chosen.size > 0 ? `Change ${countOf(chosen.size, 'car')}` : 'Choose cars to change'}
      kind="primary"
      grow={1}
      disabled={chosen.size === 0}
      onPress={() => setPicking(true)}
    />
  );
  return (
    <Dialog title="Kinds and colours" holdsList onClose={onClose} actions={next}>
      <FlatList
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CarChoice car={item} isChosen={chosen.has(item.id)} onToggle={toggle} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.empty}>
            <Text tone="muted">No car has those words. Try fewer.</Text>
          </View>
        }
        // Android would take the focus from the field when it scrolls out of sight.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        windowSize={3}
      />
      {isPicking && (
        <SharedLooksDialog
          cars={chosenCars}
          onApply={(change) => {
            setPicking(false);
            setChosen(new Set());
            giveLooks(edit, chosenCars, change);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Dialog>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { paddingVertical: SPACE.xs },
  tools: { flexWrap: 'wrap', justifyContent: 'space-between', gap: 0 },
  car: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    marginBottom: SPACE.xs,
    paddingVertical: 6,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.cautionWash },
  empty: { alignItems: 'center', padding: SPACE.l },
}));

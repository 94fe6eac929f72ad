import { useDeferredValue, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { CarChoice, carsMatching } from '@/parts/car-looks/car-choice';
import { Button } from '@/ui/button';
import { Row } from '@/ui/card';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import { Column } from '@/ui/screen';
import { Text } from '@/ui/text';
import { makeStyles, SPACE } from '@/ui/theme';
import { countOf } from '@/wording/numbers';
import type { DraftStore } from './draft-store';
import { giveLooks } from './give-looks';
import { SharedLooksDialog } from './shared-looks-dialog';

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

const useStyles = makeStyles(() => ({
  header: { paddingVertical: SPACE.xs },
  tools: { flexWrap: 'wrap', justifyContent: 'space-between', gap: 0 },
  empty: { alignItems: 'center', padding: SPACE.l },
}));

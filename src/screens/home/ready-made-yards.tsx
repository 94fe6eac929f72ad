import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { YardPicture } from '@/board/yard-picture';
import { newStamp } from '@/device/stamp';
import { READY_MADE_TRACK_PLANS, READY_MADE_YARDS, type ReadyMadeYard } from '@/puzzles/ready-made';
import { routes } from '@/parts/navigation/routes';
import { useLibrary } from '@/storage/hooks';
import { Button } from '@/ui/button';
import { Fill } from '@/ui/card';
import { Column } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { LIMITS } from '@/yard/limits';
import { unusedName } from '@/yard/names';

/** Adds a ready-made yard as an ordinary layout, and opens its plan. */
export function useAddReadyMade(): (yard: ReadyMadeYard) => void {
  const library = useLibrary();
  return (yard) => {
    const { layout, plan } = yard.build(newStamp);
    const taken = [...library.store.getState().layouts.values()].map(({ name }) => name);
    library.saveLayout({ ...layout, name: unusedName(layout.name, taken, LIMITS.layoutName) });
    library.savePlan(plan);
    router.push(routes.planner(plan.id));
  };
}

function YardCard({ yard }: { yard: ReadyMadeYard }): ReactElement {
  const styles = useStyles();
  const add = useAddReadyMade();
  const { layout, plan } = useMemo(() => yard.build(newStamp), [yard]);
  return (
    <Touchable
      label={`Add ${yard.name}. ${yard.blurb}`}
      style={styles.card}
      onPress={() => add(yard)}
    >
      <YardPicture layout={layout} plan={plan} />
      <Fill style={styles.words}>
        <Text variant="strong">{yard.name}</Text>
        <Text variant="small" tone="muted">
          {yard.blurb}
        </Text>
      </Fill>
    </Touchable>
  );
}

export function ReadyMadeYards(): ReactElement {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const cardOf = (yard: ReadyMadeYard): ReactElement => <YardCard key={yard.key} yard={yard} />;
  return (
    <Column style={styles.section}>
      <Heading style={styles.heading}>Ready-made yards</Heading>
      {READY_MADE_YARDS.map(cardOf)}
      <Button
        label="Timesaver and other track plans"
        icon={showsAll ? 'collapse' : 'expand'}
        kind="quiet"
        onPress={() => setShowsAll(!showsAll)}
      />
      {showsAll && READY_MADE_TRACK_PLANS.map(cardOf)}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  section: { gap: SPACE.s, paddingVertical: SPACE.l },
  heading: { paddingLeft: SPACE.xs },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  words: { minWidth: 110 * textScale },
}));

import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { YardPicture } from '@/board/yard-picture';
import { newStamp } from '@/device/stamp';
import { READY_MADE_TRACK_PLANS, READY_MADE_YARDS, type ReadyMadeYard } from '@/puzzles/ready-made';
import { routes } from '@/parts/navigation/routes';
import { useLibrary } from '@/storage/hooks';
import { Button } from '@/ui/button';
import { Fill } from '@/ui/card';
import { Dialog } from '@/ui/dialog';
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

function YardCard({ yard, onChosen }: { yard: ReadyMadeYard; onChosen?(): void }): ReactElement {
  const styles = useStyles();
  const add = useAddReadyMade();
  const { layout, plan } = useMemo(() => yard.build(newStamp), [yard]);
  return (
    <Touchable
      label={`Add ${yard.name}. ${yard.blurb}`}
      style={styles.card}
      onPress={() => {
        onChosen?.();
        add(yard);
      }}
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
  const [showsPlans, setShowsPlans] = useState(false);
  const close = (): void => setShowsPlans(false);
  return (
    <Column style={styles.section}>
      <Heading style={styles.heading}>Ready-made yards</Heading>
      {READY_MADE_YARDS.map((yard) => (
        <YardCard key={yard.key} yard={yard} />
      ))}
      <Button
        label="Timesaver and other track plans"
        icon="trackPlan"
        kind="quiet"
        onPress={() => setShowsPlans(true)}
      />
      {showsPlans && (
        <Dialog title="Ready-made track plans" onClose={close}>
          {READY_MADE_TRACK_PLANS.map((yard) => (
            <YardCard key={yard.key} yard={yard} onChosen={close} />
          ))}
        </Dialog>
      )}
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

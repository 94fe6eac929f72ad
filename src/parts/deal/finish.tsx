import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { routes } from '@/parts/navigation/routes';
import type { PlanProps } from '@/parts/plan-views/plan-gate';
import { requestOf } from '@/puzzles/deal/request';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';
import { countOf } from '@/wording/numbers';
import { describePar, describeScore } from '@/wording/progress';
import type { Par } from '@/yard/plan';
import type { YardState } from '@/yard/state';
import { useDealing } from './use-dealing';

interface FinishProps extends PlanProps {
  par: Par;
  /** Where the plan leaves the cars. */
  state: YardState;
}

/** How a dealt job went, and the way to the next one of its kind. */
export function Finish({ layout, plan, par, state }: FinishProps): ReactElement {
  const styles = useStyles();
  const { isDealing, deal } = useDealing(layout, plan);
  const moves = plan.moves.length;
  const score = describeScore(moves, par);
  const dealAnother = (): void =>
    par.dealNumber === undefined
      ? router.push(routes.dealFromPlan(plan.id))
      : deal(state, requestOf(par.dealNumber));
  return (
    <View style={styles.finish}>
      <Icon name={moves <= par.moves ? 'trophy' : 'done'} tone="good" size={28} />
      <View style={styles.score}>
        <Text variant="title" tone="good" role="heading" aria-level={2}>
          {score[0]!.toUpperCase() + score.slice(1)}
        </Text>
        <Text variant="bar">
          {par.proven && moves === par.moves
            ? `${countOf(moves, 'move')}, the fewest possible`
            : `${countOf(moves, 'move')} · ${describePar(par)}`}
        </Text>
      </View>
      <Button
        label={isDealing ? 'Dealing…' : 'Deal another'}
        kind="primary"
        disabled={isDealing}
        onPress={dealAnother}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  finish: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.s,
    padding: SPACE.s,
    paddingLeft: SPACE.m,
    borderRadius: RADIUS.card,
    backgroundColor: colors.goodWash,
  },
  score: { flexGrow: 1, flexBasis: 90 * textScale },
}));

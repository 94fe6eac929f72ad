import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { routes } from '@/parts/navigation/routes';
import { findRemedies } from '@/solver/remedies/find-remedies';
import { Button } from '@/ui/button';
import { Heading, Text } from '@/ui/text';
import { makeStyles, SPACE, useIsWide } from '@/ui/theme';
import { describeObstacle } from '@/wording/obstacles';
import { describeRemedy } from '@/wording/remedies';
import type { Obstacle } from '@/yard/rules';
import type { Plan } from '@/yard/plan';
import type { Job } from '@/yard/target';
import { PanelHeading } from './panel-heading';
import { useRemedyAction } from './use-remedy-action';
import { useSliced, type Sliced } from './use-sliced';

const MOST_CAUSES = 3;
const SHARE_OF_HEIGHT = 0.34;

function headingOver(count: number, { isWorking, isDone }: Sliced<unknown>): string {
  if (count > 0)
    return count === 1 ? 'This change gives a plan' : `Each of these ${count} gives a plan`;
  if (isDone) return 'No change that helps was found';
  return isWorking ? 'Trying changes…' : 'No change that helps has been found yet';
}

interface AdvicePanelProps {
  plan: Plan;
  job: Job;
  obstacles: readonly Obstacle[];
  onClose: () => void;
}

/** Says at once that a job is impossible and why, and then looks for changes that would help. */
export function AdvicePanel({ plan, job, obstacles, onClose }: AdvicePanelProps): ReactElement {
  const { layout } = job;
  const styles = useStyles();
  const search = useSliced(useMemo(() => findRemedies(job), [job]));
  const remedies = search.latest ?? [];
  const actionFor = useRemedyAction(plan, job);
  // A fixed height keeps the buttons still as more remedies arrive.
  const height = SHARE_OF_HEIGHT * useWindowDimensions().height;
  const isWide = useIsWide();
  return (
    <>
      <PanelHeading
        title="Impossible"
        detail="No sequence of moves meets every target."
        work={search}
        onClose={onClose}
      />
      <ScrollView tabIndex={0} style={!isWide && { height }} contentContainerStyle={styles.list}>
        {obstacles.slice(0, MOST_CAUSES).map((obstacle, index) => (
          <Text key={index} variant="small">
            {describeObstacle(layout, obstacle)}
          </Text>
        ))}
        <View aria-live="polite">
          <Heading>{headingOver(remedies.length, search)}</Heading>
        </View>
        {remedies.map((remedy) => {
          const words = describeRemedy(layout, remedy);
          const { label, onPress } = actionFor(remedy);
          return (
            <View key={words} style={styles.remedy}>
              <Text style={styles.words}>{words}</Text>
              <Button label={label} name={`${label}: ${words}`} onPress={onPress} />
            </View>
          );
        })}
        {search.isDone && remedies.length === 0 && (
          <Button
            label="Edit targets"
            icon="target"
            onPress={() => router.push(routes.setup(plan.id))}
          />
        )}
      </ScrollView>
    </>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  list: { gap: SPACE.s },
  remedy: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.s,
    paddingTop: SPACE.s,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 * textScale },
}));

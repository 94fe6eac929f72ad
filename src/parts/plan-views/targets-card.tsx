import {
  memo,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/card';
import { Badge } from '@/ui/notice';
import { Heading, Text } from '@/ui/text';
import { makeStyles, SPACE } from '@/ui/theme';
import { describeStrangers, describeTarget, targetStatus } from '@/wording/targets';

import { allMet, countMet, inYardOrder, isMet, type Aim, type Target } from '@/yard/target';

const SHOWN_AT_FIRST = 30;

interface TargetsProps extends Aim {
  /** `state` lies beyond a blocked step, so no target counts as met in it. */
  needsReview?: boolean;
}

export function TargetsBadge({ needsReview, ...aim }: TargetsProps): ReactElement {
  if (needsReview) return <Badge label="Needs review" mood="caution" />;
  return <Badge label={targetStatus(aim)} mood={allMet(aim) ? 'good' : 'muted'} />;
}

type Standing = 'met' | 'remaining' | 'not checked';

const TargetLine = memo(function TargetLine(props: { text: string; standing: Standing }) {
  const { text, standing } = props;
  const isDone = standing === 'met';
  return (
    <Text
      role="listitem"
      aria-label={`${text}, ${standing}`}
      tone={isDone ? 'good' : 'ink'}
    >{`${isDone ? '✓' : '○'}  ${text}`}</Text>
  );
});

type TargetsCardProps = TargetsProps & { children?: ReactNode };

/**
 * Its children show when there are no targets. It is
 * drawn just after the board, so that it holds up neither a tap nor the opening of a screen.
 */
export function TargetsCard(props: TargetsCardProps): ReactElement | null {
  const styles = useStyles();
  const deferred = useDeferredValue<TargetsCardProps | null>(props, null);
  if (!deferred) return null;
  const { targets, needsReview, children } = deferred;
  const met = countMet(deferred);
  return (
    <Card>
      <Row style={styles.header}>
        <Heading>Targets</Heading>
        {targets.length > 0 && (
          <Text variant="small" tone="muted">
            {needsReview ? 'Not checked' : `${targets.length - met} remaining · ${met} met`}
          </Text>
        )}
      </Row>
      {targets.length === 0 ? children : <TargetList {...deferred} />}
    </Card>
  );
}

/** The remaining targets, and then those met. */
export function TargetList({
  layout,
  state,
  targets,
  needsReview,
}: TargetsCardProps): ReactElement {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const ordered = useMemo(() => inYardOrder(layout, targets), [layout, targets]);
  const isDone = (target: Target): boolean =>
    !needsReview && isMet({ layout, state, targets }, target);
  const remaining = ordered.filter((target) => !isDone(target));
  const shown = [...remaining, ...ordered.filter(isDone)].slice(
    0,
    showsAll ? undefined : SHOWN_AT_FIRST,
  );
  return (
    <>
      {!needsReview &&
        describeStrangers({ layout, state, targets }).map((text) => (
          <Text key={text} variant="small" tone="caution">
            {text}
          </Text>
        ))}
      <View role="list" aria-label="Targets" style={styles.list}>
        {shown.map((target, index) => (
          <TargetLine
            key={target.carId}
            text={describeTarget(layout, target)}
            standing={needsReview ? 'not checked' : index < remaining.length ? 'remaining' : 'met'}
          />
        ))}
      </View>
      {shown.length < targets.length && (
        <Button label={`Show all ${targets.length}`} onPress={() => setShowsAll(true)} />
      )}
    </>
  );
}

const useStyles = makeStyles(() => ({
  header: { justifyContent: 'space-between', flexWrap: 'wrap' },
  list: { gap: SPACE.xs + 2 },
}));

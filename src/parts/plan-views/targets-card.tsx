import {
  memo,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { badgesFor, type Badge as BoardBadge } from '@/board/scene';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/card';
import { Badge } from '@/ui/notice';
import { LETTERING } from '@/ui/palette';
import { Heading, Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';
import { markOfPlace } from '@/wording/badges';
import { describeStrangers, describeTarget, targetStatus } from '@/wording/targets';

import type { YardState } from '@/yard/state';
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

interface TargetLineProps extends BoardBadge {
  text: string;
  standing: Standing;
}

/** It ends in the badge that the board shows over the car, so the list is the badges' key. */
const TargetLine = memo(function TargetLine({ text, standing, mark, colour }: TargetLineProps) {
  const isDone = standing === 'met';
  const badge = [useStyles().badge, { backgroundColor: colour }];
  return (
    <Row accessible role="listitem" aria-label={`${text}, ${standing}`}>
      <Text
        tone={isDone ? 'good' : 'ink'}
        style={{ flex: 1 }}
      >{`${isDone ? '✓' : '○'}  ${text}`}</Text>
      {!isDone && (
        <Text variant="barStrong" style={badge}>
          {mark}
        </Text>
      )}
    </Row>
  );
});

type TargetsCardProps = TargetsProps & { start: YardState; children?: ReactNode };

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
  start,
  state,
  targets,
  needsReview,
}: TargetsCardProps): ReactElement {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const ordered = useMemo(() => inYardOrder(layout, targets), [layout, targets]);
  const badges = useMemo(() => badgesFor(layout), [layout]);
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
            text={describeTarget(layout, target, start)}
            mark={badges.get(target.trackId)!.mark + markOfPlace(layout, target)}
            colour={badges.get(target.trackId)!.colour}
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
  badge: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADIUS.round,
    overflow: 'hidden',
    textAlign: 'center',
    color: LETTERING,
  },
  list: { gap: SPACE.xs + 2 },
}));

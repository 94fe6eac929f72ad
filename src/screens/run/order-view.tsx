import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CouplingPicture } from '@/board/coupling-picture';
import { Fill, Row } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Heading, Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, useIsTall, useTheme } from '@/ui/theme';
import type { Placard } from '@/wording/instruction';
import { unbroken } from '@/wording/unbroken';
import type { Layout } from '@/yard/layout';
import type { Order } from './briefing';
import { PlacardPicture } from './placard-picture';

/** With larger text, the words need all the width. */
const MOST_TEXT_BESIDE_PICTURE = 1.3;

const useHasPictures = (): boolean => useTheme().textScale <= MOST_TEXT_BESIDE_PICTURE;

type OrderProps = Order & { layout: Layout };

function PlainOrder({ layout, action, detail, parts }: OrderProps): ReactElement {
  const isTall = useIsTall();
  const hasPictures = useHasPictures();
  return (
    <View>
      <Heading variant={isTall ? 'display' : 'title'}>{action}</Heading>
      <Row>
        {parts && hasPictures && (
          <CouplingPicture layout={layout} coupling={parts} carWidth={isTall ? 44 : 32} />
        )}
        <Fill>
          <Text variant={isTall ? 'button' : 'barStrong'} tone="caution">
            {detail}
          </Text>
        </Fill>
      </Row>
    </View>
  );
}

const Detail = ({ text }: { text?: string }): ReactElement | null =>
  text ? (
    <Text variant="bar" tone="muted">
      {text}
    </Text>
  ) : null;

/** Which way to go, larger than all else. */
function Direction({ title, text, arrow, detail }: Placard & Pick<Order, 'detail'>): ReactElement {
  const styles = useStyles();
  const isTall = useIsTall();
  return (
    <Row style={styles.direction}>
      <View style={[styles.arrow, !isTall && styles.smallArrow]}>
        <Icon
          name={arrow === 'left' ? 'goLeft' : 'goRight'}
          tone="onSignal"
          size={isTall ? 32 : 24}
        />
      </View>
      <Fill>
        <Heading variant={isTall ? 'display' : 'title'}>{title}</Heading>
        {text ? <Text variant={isTall ? 'button' : 'bar'}>{unbroken(text)}</Text> : null}
        <Detail text={detail} />
      </Fill>
    </Row>
  );
}

function Task({ layout, placard, detail }: OrderProps & { placard: Placard }): ReactElement {
  const styles = useStyles();
  const isTall = useIsTall();
  const hasPictures = useHasPictures();
  return (
    <Row style={[styles.task, !isTall && styles.smallTask]}>
      {hasPictures && placard.carIds.length > 0 && (
        <PlacardPicture layout={layout} width={isTall ? 88 : 60} {...placard} />
      )}
      <Fill>
        <Heading variant={isTall ? 'title' : 'button'} tone="caution">
          {placard.title}
        </Heading>
        <Text variant={isTall ? 'button' : 'barStrong'}>{unbroken(placard.text)}</Text>
        <Detail text={detail} />
      </Fill>
    </Row>
  );
}

export function OrderView(props: OrderProps): ReactElement {
  const { placard } = props;
  if (!placard) return <PlainOrder {...props} />;
  return placard.arrow ? (
    <Direction {...placard} detail={props.detail} />
  ) : (
    <Task {...props} placard={placard} />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  direction: { gap: SPACE.m, paddingVertical: SPACE.xs },
  arrow: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.signal,
  },
  smallArrow: { width: 38, height: 38 },
  task: { padding: SPACE.s + 2, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  smallTask: { paddingVertical: SPACE.xs },
}));

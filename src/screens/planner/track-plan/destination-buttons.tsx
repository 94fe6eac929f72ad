import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { panelWidthIn } from '@/parts/plan-views/board-screen';
import { Fill, Row } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Menu } from '@/ui/menu';
import { Text, useVariants } from '@/ui/text';
import {
  COLUMN,
  makeStyles,
  RADIUS,
  SPACE,
  TOUCH,
  useIsTall,
  useIsWide,
  useTheme,
} from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import type { Destination } from './destinations';

export const ARROWS = { left: 'goLeft', right: 'goRight' } as const;

const LEAST_WIDTH = 88;
const MOST_SCALE = 1.3;

function DestinationButton(props: Omit<Destination, 'rank'>): ReactElement {
  const { label, title, detail, fullDetail, tone = 'muted', arrow, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable label={`${label}, ${fullDetail}`} style={styles.button} onPress={onPress}>
      <View style={[styles.title, arrow === 'right' && styles.reversed]}>
        {arrow && <Icon name={ARROWS[arrow]} size={15} />}
        <Text variant="barStrong" numberOfLines={1} style={styles.shrinks}>
          {title}
        </Text>
      </View>
      <Text variant="bar" tone={tone} numberOfLines={1} style={styles.detail}>
        {detail}
      </Text>
    </Touchable>
  );
}

interface DestinationButtonsProps {
  destinations: readonly Destination[];
  /** The train, which they stand under or beside. */
  children: ReactNode;
}

/**
 * As many buttons as a row holds, and a list of them all. The row keeps its height whatever it
 * holds, so that the board stays still. A small phone gives that height to the board.
 */
export function DestinationButtons(props: DestinationButtonsProps): ReactElement {
  const { destinations, children } = props;
  const styles = useStyles();
  const [isListed, setListed] = useState(false);
  const { width } = useWindowDimensions();
  const [isWide, isTall] = [useIsWide(), useIsTall()];
  const room = (isWide ? panelWidthIn(width) : Math.min(width, COLUMN)) - 2 * SPACE.m;
  const most = Math.floor(room / (LEAST_WIDTH * Math.min(useTheme().textScale, MOST_SCALE)));
  const height = Math.max(TOUCH, 2 * useVariants().bar.lineHeight! + SPACE.s);
  const nearest = [...destinations].sort((a, b) => a.rank - b.rank).slice(0, most - 1);
  const shown = destinations.filter(
    (each) => destinations.length <= most || nearest.includes(each),
  );
  const more = `${destinations.length - shown.length} more`;
  const showList = (): void => setListed(true);

  return (
    <>
      {isTall ? (
        <>
          {children}
          <View role="group" aria-label="Where to" style={[styles.row, { height }]}>
            {shown.map((destination) => (
              <DestinationButton key={destination.label} {...destination} />
            ))}
            {shown.length < destinations.length && (
              <DestinationButton
                label={more}
                title={more}
                detail="tracks"
                fullDetail="tracks"
                onPress={showList}
              />
            )}
          </View>
        </>
      ) : (
        <Row>
          <Fill>{children}</Fill>
          <Touchable
            label="Where to"
            disabled={destinations.length === 0}
            style={styles.list}
            onPress={showList}
          >
            <Icon name="signpost" />
          </Touchable>
        </Row>
      )}
      {isListed && (
        <Menu
          title="Where to"
          items={destinations.map(({ label, fullDetail, arrow, onPress }) => ({
            label,
            detail: fullDetail,
            icon: arrow ? ARROWS[arrow] : 'train',
            onPress,
          }))}
          onClose={() => setListed(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => {
  const control = {
    minWidth: TOUCH,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.well,
  } as const;
  return {
    row: { flexDirection: 'row', gap: 6 },
    button: { ...control, flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.xs },
    list: { ...control, height: TOUCH, alignItems: 'center' },
    title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 3 },
    reversed: { flexDirection: 'row-reverse' },
    shrinks: { flexShrink: 1 },
    detail: { textAlign: 'center' },
  };
});

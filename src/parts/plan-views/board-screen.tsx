import {
  createContext,
  memo,
  use,
  useDeferredValue,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Board, type BoardProps } from '@/board/board';
import { Card } from '@/ui/card';
import { Screen, type ScreenProps } from '@/ui/screen';
import { makeStyles, SPACE, useIsWide } from '@/ui/theme';

interface BoardScreenProps extends Omit<ScreenProps, 'footer' | 'children'> {
  board: BoardProps;
  /** Above the board. */
  notice?: ReactNode;
  /** Below the tracks, or beside them on a wide screen. */
  cards?: ReactNode;
  /** Under the thumb, or beside the board on a wide screen. */
  controls: ReactNode;
  /** On a wide screen the controls take all the height, for a list among them. */
  fillsPanel?: boolean;
  /** The board answers a tap at once, and all else a frame or two later. */
  isBoardFirst?: boolean;
}

export const panelWidthIn = (windowWidth: number): number =>
  Math.min(400, Math.max(310, 0.44 * windowWidth));

const BoardContext = createContext<BoardProps | null>(null);

const LatestBoard = ({ children }: { children: ReactNode }): ReactElement => (
  <Board {...use(BoardContext)!}>{children}</Board>
);

export function BoardScreen(props: BoardScreenProps): ReactElement {
  const deferred = useDeferredValue(props);
  return (
    <BoardContext value={props.board}>
      <Surround shown={props.isBoardFirst ? deferred : props} />
    </BoardContext>
  );
}

const Surround = memo(function Surround({ shown }: { shown: BoardScreenProps }): ReactElement {
  const { board, isBoardFirst, notice, cards, controls, fillsPanel, ...screen } = shown;
  const styles = useStyles();
  const isWide = useIsWide();
  const width = panelWidthIn(useWindowDimensions().width);
  return (
    <Screen {...screen} footer={!isWide && controls} panelWidth={isWide ? width : 0}>
      <View style={styles.columns}>
        <View style={styles.main}>
          {notice ? <View style={styles.notice}>{notice}</View> : null}
          <LatestBoard>{!isWide && cards}</LatestBoard>
        </View>
        {isWide && (
          <View style={[styles.side, { width }]}>
            {cards ? (
              <ScrollView tabIndex={0} style={styles.main} contentContainerStyle={styles.cards}>
                {cards}
              </ScrollView>
            ) : null}
            <Card style={[styles.controls, fillsPanel && styles.main]}>{controls}</Card>
          </View>
        )}
      </View>
    </Screen>
  );
});

const useStyles = makeStyles(() => ({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  notice: { maxHeight: '64%', gap: SPACE.s, paddingHorizontal: SPACE.s, paddingBottom: SPACE.s },
  side: {
    gap: SPACE.s,
    paddingRight: SPACE.s,
    paddingBottom: SPACE.s,
  },
  cards: { gap: SPACE.s },
  controls: { flexShrink: 1, padding: SPACE.s + 2, gap: SPACE.s },
}));

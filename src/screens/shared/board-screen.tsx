import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Board, type BoardProps } from '@/board/board';
import { Card } from '@/ui/card';
import { View } from '@/ui/lean';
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
}

export function BoardScreen(props: BoardScreenProps): ReactElement {
  const { board, notice, cards, controls, ...screen } = props;
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <Screen {...screen} footer={!isWide && controls}>
      <View style={styles.columns}>
        <View style={styles.main}>
          {notice ? <View style={styles.notice}>{notice}</View> : null}
          <Board {...board}>{!isWide && cards}</Board>
        </View>
        {isWide && (
          <View style={styles.side}>
            {cards ? (
              <ScrollView tabIndex={0} style={styles.main} contentContainerStyle={styles.cards}>
                {cards}
              </ScrollView>
            ) : null}
            <Card style={[styles.controls, !cards && styles.main]}>{controls}</Card>
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(() => ({
  columns: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  notice: { maxHeight: '60%', paddingHorizontal: SPACE.s, paddingBottom: SPACE.s },
  side: {
    width: '44%',
    minWidth: 310,
    maxWidth: 400,
    gap: SPACE.s,
    paddingRight: SPACE.s,
    paddingBottom: SPACE.s,
  },
  cards: { gap: SPACE.s },
  controls: { flexShrink: 1, padding: SPACE.s + 2, gap: SPACE.xs },
}));

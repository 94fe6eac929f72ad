import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';
import { Button } from '@/ui/button';
import { SPACE, useIsWide } from '@/ui/theme';

/** No more than a footnote's line may be out of sight unannounced. */
const MAY_BE_HIDDEN = 24;

/** An order that is missed puts a car on the wrong track, so any that lie below are pointed out. */
export function OrdersScroll({ children }: { children: ReactNode }): ReactElement {
  const scroll = useRef<ScrollViewInstance>(null);
  const [view, setView] = useState({ top: 0, height: Infinity });
  const [contentHeight, setContentHeight] = useState(0);
  const hasMore = contentHeight - view.top - view.height > MAY_BE_HIDDEN;
  // Above the board, a phone would stretch a growing view to the most that it may take.
  const flexGrow = useIsWide() ? 1 : 0;
  return (
    <>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        style={{ flexGrow }}
        contentContainerStyle={styles.content}
        scrollEventThrottle={100}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onLayout={({ nativeEvent: { layout } }) =>
          setView(({ top }) => ({ top, height: layout.height }))
        }
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setView(({ height }) => ({ top: contentOffset.y, height }))
        }
      >
        {children}
      </ScrollView>
      {hasMore && (
        <Button
          label="More below"
          icon="expand"
          kind="quiet"
          repeats
          onPress={() => scroll.current?.scrollTo({ y: view.top + 0.8 * view.height })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.xs, paddingHorizontal: SPACE.s } });

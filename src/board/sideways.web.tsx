import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BASE, styled } from '@/ui/web-style';
import type { SidewaysProps } from './sideways';

/** A ScrollView would give every row a layer of its own to be composited, even one that fits. */
export function Sideways(props: SidewaysProps): ReactElement {
  const { ref, overflows, onScroll, tabIndex, style, contentStyle, children } = props;
  const view = useRef<HTMLDivElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      scrollTo: (left, animated) =>
        view.current?.scrollTo({ left, behavior: animated ? 'smooth' : 'auto' }),
    }),
    [],
  );
  return (
    <div
      ref={view}
      tabIndex={tabIndex}
      onScroll={(event) => onScroll(event.currentTarget.scrollLeft)}
      {...styled(BASE.leanView$raw, styles.row, overflows ? styles.scrolls : styles.fits, style)}
    >
      <div {...styled(BASE.leanView$raw, styles.row, contentStyle)}>{children}</div>
    </div>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  scrolls: { overflowX: 'auto', overflowY: 'hidden' },
  fits: { overflow: 'hidden' },
});

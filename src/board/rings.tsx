import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/ui/theme';
import type { CarId } from '@/yard/layout';
import { CAR_GAP, type Geometry } from './geometry';
import { Grow } from './motion';
import { useScene } from './scene';

const OUTSET = 3;

interface Span {
  left: number;
  width: number;
}

/** The stretch of the row under each unbroken run of `marked` cars. */
function spansOf(geometry: Geometry, carIds: readonly CarId[], marked: readonly CarId[]): Span[] {
  const spans: Span[] = [];
  if (marked.length === 0) return spans;
  const markedIds = new Set(marked);
  let left = -OUTSET;
  let open: Span | null = null;
  for (const carId of carIds) {
    const pitch = geometry.pitchOf(carId);
    if (!markedIds.has(carId)) open = null;
    else if (open) open.width += pitch;
    else spans.push((open = { left, width: pitch - CAR_GAP + 2 * OUTSET }));
    left += pitch;
  }
  return spans;
}

interface RingsProps {
  carIds: readonly CarId[];
  chosen: readonly CarId[];
  moved: readonly CarId[];
}

/** Drawn behind the cars: a yellow band round the chosen ones, a line round those just moved. */
export function Rings({ carIds, chosen, moved }: RingsProps): ReactElement {
  const { geometry, colors } = useScene();
  return (
    <>
      {spansOf(geometry, carIds, moved).map((span) => (
        <View
          key={span.left}
          style={[styles.ring, styles.line, span, { borderColor: colors.ink }]}
        />
      ))}
      {spansOf(geometry, carIds, chosen).map((span) => (
        <Grow
          key={`${span.left}+${span.width}`}
          style={[styles.ring, span, { backgroundColor: colors.signal }]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    top: -OUTSET,
    bottom: -OUTSET,
    borderRadius: RADIUS.small + OUTSET,
    transformOrigin: 'left',
  },
  line: { borderWidth: 1.5 },
});

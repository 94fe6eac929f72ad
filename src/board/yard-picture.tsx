import { memo, type ReactElement } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';
import { liveryFor, UNPAINTED } from '@/ui/palette';
import { useTheme } from '@/ui/theme';
import { carOf, spaceFor, type Layout } from '@/yard/layout';
import { carsOn, type YardState } from '@/yard/state';
import type { Target } from '@/yard/target';

const WIDTH = 84;
const HEIGHT = 60;
const TRACKS_X = 22;
const MOST_TRACKS = 7;

interface YardPictureProps {
  layout: Layout;
  state?: YardState;
  targets?: readonly Target[];
}

/** A thumbnail of a yard, for lists. */
export const YardPicture = memo(function YardPicture(props: YardPictureProps): ReactElement {
  const { layout, state = {}, targets = [] } = props;
  const { colors } = useTheme();
  const tracks = layout.tracks.slice(0, MOST_TRACKS);
  const pitch = Math.min(14, (HEIGHT - 4) / tracks.length);
  const yOf = (index: number): number => (HEIGHT - (tracks.length - 1) * pitch) / 2 + index * pitch;
  const scale = (WIDTH - TRACKS_X - 2) / Math.max(1, ...tracks.map(({ length }) => length));
  const paintOf = (carId: string): string => {
    const target = targets.find((candidate) => candidate.carId === carId);
    return target
      ? liveryFor(layout.tracks.findIndex(({ id }) => id === target.trackId))
      : UNPAINTED;
  };
  const rails = tracks.map(({ length, connected }, index) => {
    const y = yOf(index);
    const turnout = index === 0 ? `M2 ${y}` : `M8 ${yOf(0)}q6 0 6 4V${y - 4}q0 4 6 4`;
    return `${connected ? turnout : `M${TRACKS_X} ${y}`}H${TRACKS_X + length * scale}m0 -2v4`;
  });
  const cars = tracks.flatMap((track, index) => {
    let x = TRACKS_X;
    return carsOn(state, track.id).map((carId) => {
      const width = spaceFor(carOf(layout, carId)) * scale;
      x += width;
      return { carId, x: x - width, y: yOf(index), width: width * 0.88 };
    });
  });
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Path d={rails.join('')} stroke={colors.rail} strokeWidth={1.5} fill="none" />
      <Rect x={0} y={yOf(0) - 3} width={9} height={6} rx={1.5} fill={colors.ink} />
      {cars.map(({ carId, x, y, width }) => (
        <Rect
          key={carId}
          x={x}
          y={y - pitch * 0.32}
          width={width}
          height={pitch * 0.64}
          rx={1.5}
          fill={paintOf(carId)}
        />
      ))}
    </Svg>
  );
});

import type { ReactElement } from 'react';
import { Layers } from '@/board/layers';
import { paintVehicles, type Layer, type Vehicle } from '@/drawing/layers';
import { useTheme } from '@/ui/theme';
import type { Placard } from '@/wording/instruction';
import { carOf, LOCO, type CarId, type Layout } from '@/yard/layout';

const MOST_PICTURED = 3;
const GAP = 10;
const OVERHANG = 4;
const HEIGHT_TO_WIDTH = 0.6;

interface PlacardPictureProps extends Placard {
  layout: Layout;
  width: number;
}

/** An order's cars, with a mark where they are uncoupled. Of a long cut, those nearest the mark. */
export function PlacardPicture(props: PlacardPictureProps): ReactElement {
  const { layout, carIds, partsAfter, width } = props;
  const { colors } = useTheme();
  const skipped = Math.max(0, (partsAfter ?? 0) - MOST_PICTURED);
  const shown = carIds.slice(skipped, skipped + MOST_PICTURED);
  const gap = partsAfter === undefined ? 0 : GAP;
  const leftOfMark = (partsAfter ?? 0) - skipped;
  const pitch = Math.floor(Math.min(0.7 * width, (width - gap) / shown.length));
  const height = Math.round(HEIGHT_TO_WIDTH * pitch);
  const left = (width - gap - pitch * shown.length) / 2;

  function vehicleAt(id: CarId, place: number): Vehicle {
    const { kind, colour } = carOf(layout, id);
    const x = left + place * pitch + (place < leftOfMark ? 0 : gap);
    return { x, y: height, width: pitch, height, colour, kind: id === LOCO ? 'locomotive' : kind };
  }
  const box = { x: 0, y: -OVERHANG, width, height: height + 2 * OVERHANG };
  const mark: Layer = {
    d: `M${left + leftOfMark * pitch + gap / 2} ${box.y}v${box.height}`,
    stroke: colors.signal,
    strokeWidth: 2,
  };
  const layers = paintVehicles(shown.map(vehicleAt), 'dark');
  return <Layers layers={gap ? [...layers, mark] : layers} box={box} />;
}

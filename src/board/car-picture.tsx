import { memo, type ReactElement } from 'react';
import { kindOf } from '@/drawing/cars';
import { paintVehicles } from '@/drawing/layers';
import { useTheme } from '@/ui/theme';
import type { CarLooks } from '@/yard/car-looks';
import type { CarId } from '@/yard/layout';
import { Layers } from './layers';

const HEIGHT_TO_WIDTH = 0.6;

interface CarPictureProps {
  car: CarLooks & { id?: CarId };
  width: number;
}

/** One car by itself, for lists. */
export const CarPicture = memo(
  function CarPicture({ car: looks, width }: CarPictureProps): ReactElement {
    const { isDark } = useTheme();
    const height = Math.round(width * HEIGHT_TO_WIDTH);
    const car = { x: 0, y: height, width, height, kind: kindOf(looks), colour: looks.colour };
    return (
      <Layers
        layers={paintVehicles([car], isDark ? 'dark' : 'light')}
        box={{ x: 0, y: 0, width, height }}
      />
    );
  },
  (a, b) => a.width === b.width && kindOf(a.car) === kindOf(b.car) && a.car.colour === b.car.colour,
);

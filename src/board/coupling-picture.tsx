import type { ReactElement } from 'react';
import { paintVehicles, type Vehicle } from '@/drawing/layers';
import { useTheme } from '@/ui/theme';
import { carOf, type CarId, type Layout } from '@/yard/layout';
import type { Uncoupling } from '@/yard/step';
import { Layers } from './layers';
import { groundOf } from './scene';

const GAP = 8;
const LOCOMOTIVE: Pick<Vehicle, 'kind' | 'colour'> = { kind: 'locomotive' };

interface CouplingPictureProps {
  layout: Layout;
  coupling: Uncoupling;
  carWidth: number;
}

/** The two sides of a coupling that is to be parted. */
export function CouplingPicture({
  layout,
  coupling,
  carWidth,
}: CouplingPictureProps): ReactElement {
  const theme = useTheme();
  const height = Math.round(0.6 * carWidth);
  function vehicleAt(x: number, carId: CarId | null): Vehicle {
    const { kind, colour } = carId === null ? LOCOMOTIVE : carOf(layout, carId);
    return { x, y: height, width: carWidth, height, kind, colour };
  }
  const vehicles = [vehicleAt(0, coupling.near), vehicleAt(carWidth + GAP, coupling.far)];
  const parting = {
    d: `M${carWidth + GAP / 2} -4v${height + 8}`,
    stroke: theme.colors.signal,
    strokeWidth: 2,
  };
  const box = { x: 0, y: -4, width: 2 * carWidth + GAP, height: height + 8 };
  return <Layers layers={[...paintVehicles(vehicles, groundOf(theme)), parting]} box={box} />;
}

import { newId } from '@/device/stamp';
import type { Outcome } from '@/transfer/roster/outcome';
import type { Car, Track } from '@/yard/layout';

/** What a preview adds to a layout, with ids. */
export function additionsOf({ added, table }: Outcome): { cars: Car[]; tracks: Track[] } {
  const cars = added.map((car) => ({ ...car, id: newId() }));
  if (table?.settled.subject !== 'track') return { cars, tracks: [] };
  const tracks = cars.map(({ id, label, length }) => ({
    id,
    name: label,
    length,
    connected: true,
  }));
  return { cars: [], tracks };
}

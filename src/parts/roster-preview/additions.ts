import { newId } from '@/device/stamp';
import type { Outcome } from '@/transfer/roster/outcome';
import { newTrack, type Car, type Track } from '@/yard/layout';

/** What a preview adds to a layout, with ids. */
export function additionsOf({ added, table }: Outcome): { cars: Car[]; tracks: Track[] } {
  const cars = added.map((car) => ({ ...car, id: newId() }));
  if (table?.settled.subject !== 'track') return { cars, tracks: [] };
  const tracks = cars.map(({ id, label, length }) => newTrack(id, label, length));
  return { cars: [], tracks };
}

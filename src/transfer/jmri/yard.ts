import { titleOfTrack } from '@/wording/names';
import { cm } from '@/wording/numbers';
import { parseAmount, SCALES, toMillimetres, type Scale } from '@/yard/convert';
import { newTrack, type Car, type Track } from '@/yard/layout';
import { LENGTH_RANGE, withinRange, type Millimetres } from '@/yard/length';
import { LIMITS } from '@/yard/limits';
import { nameKey, unusedTrackName } from '@/yard/names';
import { fail, succeed } from '@/yard/result';
import type { YardState } from '@/yard/state';
import type { Target } from '@/yard/target';
import { describeLosses, looksReader, type Corrections, type LooksReport } from '../looks/looks';
import type { Reading, Refusal } from '../refusal';
import { findRepeat } from '@/yard/repeats';
import { describeLostDigits } from '../road-numbers';
import { shortLabels } from '../short-names';
import {
  carsAt,
  couplerAllowance,
  COUPLERS,
  type JmriCar,
  type JmriLocation,
  type JmriTrack,
  type JmriUnit,
  type Railway,
} from './railway';

/** One JMRI location at the model's size. A track's length is null where no file gives it. */
export interface JmriYard {
  tracks: (Omit<Track, 'length'> & { length: Millimetres | null })[];
  cars: Car[];
  start: YardState;
  targets: Target[];
  /** Whether the cars stand in the order of their arrival. */
  isDated: boolean;
  /** Whatever differs from the files, in words. */
  notes: string[];
  looks: LooksReport;
}

const amountOf = (text: string): number => parseAmount(text)?.value ?? NaN;

function findFault(location: JmriLocation, cars: readonly JmriCar[]): Refusal | null {
  const where = `“${location.name}”`;
  if (location.tracks.length > LIMITS.tracks) return { kind: 'too-many', what: 'tracks', where };
  if (cars.length > LIMITS.cars) return { kind: 'too-many', what: 'cars', where };
  const invalid = (cause: string): Refusal => ({ kind: 'invalid', where, cause });
  if (cars.some(({ label }) => !label)) return invalid('A car has no road and no number');
  const repeat = findRepeat(cars, ({ label }) => nameKey(label));
  if (repeat) return invalid(`Car ${repeat.label} is listed twice`);
  const car = cars.find(({ length }) => !(amountOf(length) > 0));
  if (car) return invalid(`The length of car ${car.label}, “${car.length}”, is not a length`);
  const track = location.tracks.find(({ length }) => length !== null && !(amountOf(length) >= 0));
  if (track) return invalid(`The length of ${track.name}, “${track.length}”, is not a length`);
  const trackIds = new Set(location.tracks.map(({ id }) => id));
  const stray = cars.find(({ trackId }) => trackId !== undefined && !trackIds.has(trackId));
  if (stray) return invalid(`Car ${stray.label} stands on a track that the locations file lacks`);
  return null;
}

export function jmriYard(
  railway: Railway,
  location: JmriLocation,
  { unit, scale }: { unit: JmriUnit; scale: Scale },
  corrections?: Corrections,
): Reading<JmriYard> {
  const standing = carsAt(railway, location);
  const fault = findFault(location, standing);
  if (fault) return fail(fault);

  const notes: string[] = [];
  const clearance = couplerAllowance(unit, SCALES[scale]);
  const scaled = (length: string): Millimetres =>
    toMillimetres(amountOf(length), unit, SCALES[scale]);
  function allowed(length: Millimetres, title: string): Millimetres {
    if (withinRange(length, LENGTH_RANGE)) return length;
    const nearest = length < LENGTH_RANGE.min ? LENGTH_RANGE.min : LENGTH_RANGE.max;
    notes.push(`${title} would be ${cm(length)}. It gets ${cm(nearest)}, the nearest allowed.`);
    return nearest;
  }

  /** Rounding each car to a millimetre must not overfill a track that holds them in JMRI. */
  function lengthOf({ id, name, length }: JmriTrack): Millimetres | null {
    if (length === null) return null;
    const bound = standing.filter((car) => car.destinationTrackId === id);
    const staying = standing.filter((car) => car.trackId === id && !car.destinationTrackId);
    const loads = [standing.filter((car) => car.trackId === id), bound, [...bound, ...staying]];
    const total = (load: JmriCar[], each: (length: string) => number): number =>
      load.reduce((sum, car) => sum + each(car.length), 0);
    const needs = loads
      .filter((load) => total(load, (body) => amountOf(body) + COUPLERS[unit]) <= amountOf(length))
      .map((load) => total(load, (body) => scaled(body) + clearance));
    const extra = Math.max(0, ...needs.map((need) => need - scaled(length)));
    if (extra > 0) notes.push(`${titleOfTrack(name)} gets ${cm(extra)} more, to hold its cars.`);
    return allowed(scaled(length) + extra, titleOfTrack(name));
  }

  const names: string[] = [];
  const tracks = location.tracks.map((track, index) => {
    const name = unusedTrackName(track.name.trim() || 'Track', names);
    names.push(name);
    if (name !== track.name) notes.push(`“${track.name}” is named “${name}” here.`);
    return newTrack(`track-${index + 1}`, name, lengthOf(track));
  });

  const trackIds = new Map(location.tracks.map(({ id }, index) => [id, tracks[index]!.id]));
  const labels = shortLabels(standing.map(({ label }) => label));
  const { looksOf, report } = looksReader(
    railway.cars?.map(({ looks }) => looks) ?? [],
    corrections,
  );
  const start: Record<string, string[]> = {};
  const arrivals = new Map<string, number>();
  const targets: Target[] = [];
  const cars = standing.map((car, index) => {
    const id = `car-${index + 1}`;
    const trackId = trackIds.get(car.trackId ?? '');
    const targetId = trackIds.get(car.destinationTrackId ?? '');
    arrivals.set(id, car.arrival);
    if (trackId) (start[trackId] ??= []).push(id);
    else notes.push(`Car ${car.label} is on no track, so it starts outside the yard.`);
    if (trackId && targetId) targets.push({ carId: id, trackId: targetId, order: null });
    const label = labels.get(car.label);
    const length = allowed(scaled(car.length), `Car ${car.label}`);
    return {
      id,
      label: label ?? car.label,
      length,
      clearance,
      ...(label && { fullName: car.label }),
      ...looksOf(car.looks),
    };
  });
  // On a dead end, the car that came last is nearest the lead.
  for (const ids of Object.values(start)) ids.sort((a, b) => arrivals.get(b)! - arrivals.get(a)!);
  const isDated = standing.some(({ arrival }) => arrival > 0);
  const looks = report(standing.map((car) => car.looks));
  const lostDigits = standing.flatMap(({ label }) => describeLostDigits(label) ?? []);
  notes.push(...describeLosses(looks), ...new Set(lostDigits.map((cause) => `${cause}.`)));
  return succeed({ tracks, cars, start, targets, isDated, notes, looks });
}

import type { Tone } from '@/ui/text';
import { trackName, trackTitle } from '@/wording/names';
import { describeFit, nameOfWay, verdictOnWay } from '@/wording/track-plan/driving';
import { asSeen, type CarId, type Layout, type Side, type TrackId } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { positionOf } from '@/yard/state';
import { targetsByCar, type Job } from '@/yard/target';
import type { Way, WaysFrom } from '@/yard/track-plan/ways';

/** What a button under the train offers. */
export interface Destination {
  /** In full, for a list or a screen reader. */
  label: string;
  title: string;
  detail: string;
  /** The same, spelt out. */
  fullDetail: string;
  tone?: Tone;
  /** As it is seen. */
  arrow?: Side;
  /** The lowest keep their buttons when not all can. */
  rank: number;
  onPress(): void;
}

type Take = (among: readonly Way[]) => void;

/** Each track within one run, those to the left first. */
export const destinationsOfTrain = (layout: Layout, ways: WaysFrom, take: Take): Destination[] =>
  (['left', 'right'] as const).flatMap((arrow) =>
    [...ways[asSeen(layout, arrow)].values()].map((among): Destination => {
      const way = among[0]!;
      return {
        label: nameOfWay(layout, way),
        title: trackName(layout, way.to),
        detail: verdictOnWay(way)?.text ?? 'Blocked',
        fullDetail: describeFit(layout, way),
        tone: way.blocked ? 'bad' : way.overhang > 0 ? 'caution' : 'good',
        arrow,
        rank: way.drive.line.length + LIMITS.tracks * (way.blocked ? 2 : way.overhang > 0 ? 1 : 0),
        onPress: () => take(among),
      };
    }),
  );

/** With a car chosen: to drive to it after all, or to send it to its target. */
export function destinationsOfCar(
  { layout, state, targets }: Job,
  carId: CarId,
  ways: WaysFrom,
  act: { take: Take; send(carId: CarId, trackId: TrackId): void },
): Destination[] {
  const { trackId } = positionOf(state, carId)!;
  const among = ways.either.get(trackId);
  const bound = targetsByCar(targets).get(carId)?.trackId ?? trackId;
  const offer = (title: string, detail: string, onPress: () => void): Destination => ({
    label: title,
    title,
    detail,
    fullDetail: detail,
    rank: 0,
    onPress,
  });
  return [
    among && offer('Drive to it', `on ${trackTitle(layout, trackId)}`, () => act.take(among)),
    bound !== trackId &&
      offer(`Send it to ${trackTitle(layout, bound)}`, 'its target', () => act.send(carId, bound)),
  ].flatMap((destination) => destination || []);
}

import { opposite, type Layout, type Track } from '@/yard/layout';
import { joinedAt, openEndOf } from '@/yard/track-plan/joins';
import { longestOf, type Berth, type Station } from '../berths';

/** The locomotive has to get round the cars, and between them. */
const MOST_FILL = 0.6;

/**
 * Reads a track plan as a station. Trains come from its longest dead end, which stands for the rest
 * of the railway, and go on to a like one at the far side, or else turn back.
 */
export function surveyTrackPlan(layout: Layout, sidings: Track[], trainTracks: Track[]): Station {
  const waysInto = ({ id }: Track): readonly string[] => {
    const end = openEndOf(layout, id);
    return end ? joinedAt(layout, id, end) : [];
  };
  const deadEnds = trainTracks.filter((track) => waysInto(track).length > 0);
  const isLongEnough = ({ length }: Track): boolean =>
    length >= 2.5 * layout.locoLength && length >= longestOf(trainTracks).length / 2;
  const track = longestOf(deadEnds.some(isLongEnough) ? deadEnds : trainTracks);
  const arrival: Berth = { track, front: openEndOf(layout, track.id) ?? 'right' };
  const turned: Berth = { track, front: opposite(arrival.front) };

  const beyond = deadEnds.find(
    ({ id, length }) =>
      length >= track.length &&
      openEndOf(layout, id) === turned.front &&
      !waysInto(track).includes(id),
  );
  const onward = beyond ? [{ ...arrival, track: beyond }] : [];
  const departures = [...onward, ...(openEndOf(layout, track.id) ? [turned] : []), arrival];
  const services = departures.map((departure) => ({ arrival, departure }));
  // With no run-round, facing spurs are worked by a train that is pushed in.
  services.push({ arrival: turned, departure: turned });

  const others = sidings.filter((each) => each !== track && each !== beyond);
  // A dead end with several ways in is a headshunt, and a track open at both ends may be a run-round.
  const spurs = others.filter((each) => each.takes || waysInto(each).length === 1);
  const industries = spurs.length >= 2 ? spurs : others;
  return { services, industries, mostFill: MOST_FILL };
}

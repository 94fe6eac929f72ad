import type { BoardProps } from '@/board/board';
import { verdictOnRefusal, verdictOnWay } from '@/wording/track-plan/driving';
import type { CarId } from '@/yard/layout';
import type { Yard } from '@/yard/state';
import type { Parting } from '@/yard/track-plan/lines';
import { stayingCars, whyNotStay } from '@/yard/track-plan/parting';
import { vehiclesOfTrain } from '@/yard/track-plan/train';
import { wayToStay, whyNotClear, type WaysFrom } from '@/yard/track-plan/ways';

type Marks = Pick<BoardProps, 'chosen' | 'faded' | 'ways' | 'verdictFor'>;

/** What the board shows of where the train can go, and with which cars. */
export function marksOfTrain(yard: Yard, parting: Parting | null, ways: WaysFrom): Marks {
  const faded = stayingCars(parting);
  const toStay = parting && wayToStay(yard, parting);
  const open = [...ways.either.values()].flat().filter(({ blocked }) => !blocked);
  return {
    faded,
    chosen: parting ? vehiclesOfTrain(yard.state).filter((id) => !faded.includes(id)) : undefined,
    ways: open.map(({ drive }) => drive.line),
    verdictFor(trackId) {
      const among = ways.either.get(trackId);
      if (among) return verdictOnWay(among[0]!);
      if (trackId === toStay?.to) return { fits: true, text: 'Leave here' };
      return parting ? undefined : verdictOnRefusal(whyNotClear(yard, trackId));
    },
  };
}

/** Only a search can tell where a chosen car can go, but where it cannot is often plain. */
export const marksOfCar = ({ layout }: Yard, carId: CarId): Marks => ({
  chosen: [carId],
  verdictFor: (trackId) => verdictOnRefusal(whyNotStay(layout, { carIds: [carId], trackId })),
});

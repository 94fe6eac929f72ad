import type { BoardInput } from '@/board/board-types';
import { LOCO, type CarId, type TrackId } from '@/yard/layout';
import { positionOf, straddledTracks, type YardState } from '@/yard/state';
import type { Step } from '@/yard/step';
import type { Parting } from '@/yard/track-plan/lines';
import { vehiclesOfTrain } from '@/yard/track-plan/train';
import type { Errand } from '../planning';

/** Either where the train is parted, perhaps by a hint, or a car to send and perhaps where to. */
export interface Choice {
  parting?: Parting | null;
  hint?: Step;
  carId?: CarId;
  errand?: Errand;
}

interface Actions {
  choose(choice: Choice | null): void;
  chooseCar(carId: CarId): void;
  takeLocomotive(): void;
  driveTo(trackId: TrackId): void;
  send(carId: CarId, trackId: TrackId): void;
}

/** What each touch on the board means, given what has been chosen. */
export function readGestures(state: YardState, choice: Choice | null, act: Actions): BoardInput {
  const carId = choice?.carId;
  const standsOn = (id: CarId, trackId: TrackId): boolean =>
    positionOf(state, id)?.trackId === trackId && !straddledTracks(state).includes(trackId);
  const pick = (id: CarId): void => (id === LOCO ? act.takeLocomotive() : act.chooseCar(id));

  function onTapTrack(trackId: TrackId): void {
    if (carId === undefined) act.driveTo(trackId);
    else if (standsOn(carId, trackId)) act.choose(null);
    else act.send(carId, trackId);
  }

  return {
    onTapTrack,
    // Once something is chosen, a car on another track stands for that track.
    onTapCar(id, trackId) {
      const isOtherTrack =
        carId === undefined
          ? choice !== null && !vehiclesOfTrain(state).includes(id)
          : positionOf(state, carId)?.trackId !== trackId;
      if (isOtherTrack) onTapTrack(trackId);
      else if (id === carId) act.choose(null);
      else pick(id);
    },
    onPickUp(id) {
      pick(id);
      return () => act.choose(choice);
    },
    onDrop({ trackId }, id) {
      if (standsOn(id, trackId)) return;
      if (id === LOCO) act.driveTo(trackId);
      else act.send(id, trackId);
    },
  };
}

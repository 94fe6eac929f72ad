import { useState, type ReactElement } from 'react';
import { TrainStrip } from '@/board/track-plan/train-strip';
import { Menu } from '@/ui/menu';
import { trackTitle } from '@/wording/names';
import { describeDeadEnd, describeWay, titleOfStay } from '@/wording/track-plan/driving';
import { asSeen, LOCO, type CarId, type Side, type TrackId } from '@/yard/layout';
import type { Job } from '@/yard/target';
import { joinedAt } from '@/yard/track-plan/joins';
import type { Parting } from '@/yard/track-plan/lines';
import { moveStay, partAt, stayingCars, tracksForStay } from '@/yard/track-plan/parting';
import { coveredTracks, vehiclesOfTrain } from '@/yard/track-plan/train';
import type { Way, WaysFrom } from '@/yard/track-plan/ways';
import { ARROWS, DestinationButtons } from './destination-buttons';
import { destinationsOfCar, destinationsOfTrain } from './destinations';

/** Among this many tracks a tap goes to the next. More are listed. */
const MOST_IN_TURN = 3;

interface CabProps {
  job: Job;
  parting: Parting | null;
  ways: WaysFrom;
  /** The ways between which the user is being asked. */
  asked: readonly Way[] | undefined;
  carId: CarId | undefined;
  isHinted: boolean;
  onPart(parting: Parting | null): void;
  onRefuse(reason: string): void;
  onTake(among: readonly Way[]): void;
  onAsked(): void;
  onSend(carId: CarId, trackId: TrackId): void;
}

/** The train with its couplings, and where it can go. */
export function Cab(props: CabProps): ReactElement {
  const { job, parting, ways, asked, carId, isHinted, onPart, onRefuse, onTake } = props;
  const { layout, state } = job;
  const [listed, setListed] = useState<{ of: Parting; index: number; tracks: TrackId[] }>();
  const covered = coveredTracks(state);
  const canGo = (go: Side): boolean =>
    covered.length > 1 || joinedAt(layout, covered[0]!, go).length > 0;

  function tapCoupling(outer: CarId): void {
    const next = partAt(job, parting, outer);
    if (next && !canGo(next.go)) onRefuse(describeDeadEnd(layout, covered[0]!, next.go));
    else onPart(next);
  }

  function changeStay(of: Parting, index: number): void {
    const tracks = [...tracksForStay(job, of, index)];
    if (tracks.length > MOST_IN_TURN) return setListed({ of, index, tracks });
    const next = tracks[(tracks.indexOf(of.stays[index]!.trackId) + 1) % tracks.length]!;
    onPart(moveStay(job, of, index, next));
  }

  const stays = (parting?.stays ?? []).map((stay, index) => {
    const [, another] = tracksForStay(job, parting!, index);
    return { ...stay, onChange: another ? () => changeStay(parting!, index) : undefined };
  });

  const strip = (
    <TrainStrip
      layout={layout}
      targets={job.targets}
      vehicles={vehiclesOfTrain(state)}
      stays={stays}
      canLeave={{ left: canGo('right'), right: canGo('left') }}
      focus={(isHinted && stayingCars(parting).pop()) || LOCO}
      onTapCoupling={tapCoupling}
    />
  );
  const destinations =
    carId === undefined
      ? destinationsOfTrain(layout, ways, onTake)
      : destinationsOfCar(job, carId, ways, { take: onTake, send: props.onSend });

  return (
    <>
      {/* A button for the hinted track might lead there by another line. */}
      {isHinted ? (
        strip
      ) : (
        <DestinationButtons destinations={destinations}>{strip}</DestinationButtons>
      )}
      {asked && (
        <Menu
          title={`Which way to ${trackTitle(layout, asked[0]!.to)}?`}
          items={asked.map((way) => ({
            ...describeWay(job, way),
            icon: ARROWS[asSeen(layout, way.drive.go)],
            onPress: () => onTake([way]),
          }))}
          onClose={props.onAsked}
        />
      )}
      {listed?.of === parting && (
        <Menu
          title={titleOfStay(layout, listed.of.stays[listed.index]!)}
          items={listed.tracks.map((trackId) => ({
            label: trackTitle(layout, trackId),
            icon: trackId === listed.of.stays[listed.index]!.trackId ? 'done' : 'open',
            onPress: () => onPart(moveStay(job, listed.of, listed.index, trackId)),
          }))}
          onClose={() => setListed(undefined)}
        />
      )}
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { panelWidthIn } from '@/parts/plan-views/board-screen';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';
import { COLUMN, makeStyles, SPACE, useIsWide, useTheme } from '@/ui/theme';
import { trackName, trackTitle } from '@/wording/names';
import { describeWay, nameOfWay, verdictOnWay } from '@/wording/track-plan/driving';
import { asSeen, type CarId, type Layout, type TrackId } from '@/yard/layout';
import { positionOf } from '@/yard/state';
import { targetsByCar, type Job } from '@/yard/target';
import type { Way, WaysFrom } from '@/yard/track-plan/ways';
import { ARROWS, TrackButton, useButtonHeight } from './track-button';

const LEAST_WIDTH = 88;
const MOST_SCALE = 1.3;

interface WaysProps {
  ways: WaysFrom;
  onTake(among: readonly Way[]): void;
}

function useMostButtons(): number {
  const { width } = useWindowDimensions();
  const room = (useIsWide() ? panelWidthIn(width) : Math.min(width, COLUMN)) - 2 * SPACE.m;
  return Math.max(2, Math.floor(room / (LEAST_WIDTH * Math.min(useTheme().textScale, MOST_SCALE))));
}

const rankOf = ([way]: readonly Way[]): number =>
  way!.drive.line.length + (way!.blocked ? 1000 : 0);

/** A button for each track within one run. Those that the row has no room for are in a list. */
export function WayButtons({ layout, ways, onTake }: WaysProps & { layout: Layout }): ReactElement {
  const styles = useStyles();
  const height = useButtonHeight();
  const most = useMostButtons();
  const [isListed, setListed] = useState(false);
  const all = (['left', 'right'] as const).flatMap((side) => [
    ...ways[asSeen(layout, side)].values(),
  ]);
  const nearest = [...all].sort((a, b) => rankOf(a) - rankOf(b)).slice(0, most - 1);
  const shown = all.length > most ? all.filter((among) => nearest.includes(among)) : all;
  const choiceOf = (among: readonly Way[]) => {
    const way = among[0]!;
    const verdict = verdictOnWay(way) ?? { fits: false, text: 'Blocked' };
    const arrow = asSeen(layout, way.drive.go);
    return { way, verdict, arrow, label: nameOfWay(layout, way), onPress: () => onTake(among) };
  };

  return (
    <View role="group" aria-label="Drive" style={[styles.row, { height }]}>
      {shown.map(choiceOf).map(({ way, verdict, arrow, label, onPress }) => (
        <TrackButton
          key={`${arrow} ${way.to}`}
          label={`${label}, ${verdict.text}`}
          title={trackName(layout, way.to)}
          detail={verdict.text}
          tone={verdict.fits ? (way.overhang > 0 ? 'caution' : 'good') : 'bad'}
          arrow={arrow}
          onPress={onPress}
        />
      ))}
      {shown.length < all.length && (
        <TrackButton
          label={`${all.length - shown.length} more tracks`}
          title={`${all.length - shown.length} more`}
          detail="tracks"
          onPress={() => setListed(true)}
        />
      )}
      {all.length === 0 && (
        <Text variant="bar" tone="muted" style={styles.empty}>
          No track is joined to this one. Edit the layout to join it.
        </Text>
      )}
      {isListed && (
        <Menu
          title="Drive to"
          items={all.map(choiceOf).map(({ verdict, arrow, label, onPress }) => ({
            label,
            detail: verdict.text,
            icon: ARROWS[arrow],
            onPress,
          }))}
          onClose={() => setListed(false)}
        />
      )}
    </View>
  );
}

interface CarButtonsProps extends WaysProps {
  job: Job;
  carId: CarId;
  onSend(carId: CarId, trackId: TrackId): void;
}

/** With a car chosen: to drive to it after all, or to send it to its target. */
export function CarButtons({ job, carId, ways, onTake, onSend }: CarButtonsProps): ReactElement {
  const { layout, state, targets } = job;
  const styles = useStyles();
  const height = useButtonHeight();
  const { trackId } = positionOf(state, carId)!;
  const among = ways.either.get(trackId);
  const bound = targetsByCar(targets).get(carId)?.trackId ?? trackId;
  return (
    <View style={[styles.row, { height }]}>
      {among && (
        <TrackButton
          label={`Drive to it on ${trackTitle(layout, trackId)}`}
          title="Drive to it"
          detail={`on ${trackTitle(layout, trackId)}`}
          arrow={asSeen(layout, among[0]!.drive.go)}
          onPress={() => onTake(among)}
        />
      )}
      {bound !== trackId && (
        <TrackButton
          label={`Send it to ${trackTitle(layout, bound)}, its target`}
          title={`Send it to ${trackTitle(layout, bound)}`}
          detail="its target"
          onPress={() => onSend(carId, bound)}
        />
      )}
    </View>
  );
}

interface WayMenuProps extends Pick<WaysProps, 'onTake'> {
  job: Job;
  among: readonly Way[];
  onClose(): void;
}

/** Asks between lines to one track. */
export const WayMenu = ({ job, among, onTake, onClose }: WayMenuProps): ReactElement => (
  <Menu
    title={`Which way to ${trackTitle(job.layout, among[0]!.to)}?`}
    items={among.map((way) => ({
      ...describeWay(job, way),
      icon: ARROWS[asSeen(job.layout, way.drive.go)],
      onPress: () => onTake([way]),
    }))}
    onClose={onClose}
  />
);

const useStyles = makeStyles(() => ({
  row: { flexDirection: 'row', gap: 6 },
  empty: { alignSelf: 'center' },
}));

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DrawnTrack, Rail } from '@/drawing/drawing';
import { Icon } from '@/ui/icon';
import { TOUCH } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { formalTitle } from '@/wording/names';
import { cm } from '@/wording/numbers';
import { asSeen, trackOf, type Side, type TrackId } from '@/yard/layout';
import type { Verdict } from '../board-types';
import { placeAt } from '../place';
import { StackedText } from '../plate-text';
import { useScene } from '../scene';
import { factsOf, verdictOn } from '../track-words';

const DISC = 24;

interface TrackButtonProps {
  track: DrawnTrack;
  isChosen: boolean;
  given: Verdict | undefined;
  onTap(trackId: TrackId): void;
}

/** All of a track's area, with its plate. */
export function TrackButton({ track, isChosen, given, onTap }: TrackButtonProps): ReactElement {
  const { layout } = useScene();
  const { id, area, plate } = track;
  const { name, length } = trackOf(layout, id);
  const note = length > 0 ? cm(length) : 'No length';
  const said = verdictOn(layout, track, given);
  const facts = [formalTitle(name), note, ...factsOf(layout, track), said.verdict];
  return (
    <Touchable
      label={facts.filter(Boolean).join(', ')}
      selected={isChosen}
      style={[styles.over, placeAt(area)]}
      onPress={() => onTap(id)}
    >
      <View style={[styles.over, placeAt(plate, area)]}>
        <StackedText trackId={id} width={plate.width} name={name} note={note} {...said} />
      </View>
    </Touchable>
  );
}

/** The sides are as they are stored. */
export interface Ends {
  labelFor(side: Side): string;
  onPress(side: Side): void;
}

/** A plus on the end of a rail that is `seen` on that side. */
export function EndButton({
  rail,
  seen,
  ends,
}: {
  rail: Rail;
  seen: Side;
  ends: Ends;
}): ReactElement {
  const { layout, colors } = useScene();
  const side = asSeen(layout, seen);
  return (
    <Touchable
      label={ends.labelFor(side)}
      style={[styles.end, { left: rail[seen] - TOUCH / 2, top: rail.y - TOUCH / 2 }]}
      onPress={() => ends.onPress(side)}
    >
      <View style={[styles.disc, { backgroundColor: colors.signal }]}>
        <Icon name="add" size={16} tone="onSignal" />
      </View>
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const styles = StyleSheet.create({
  over: { position: 'absolute' },
  end: { position: 'absolute', width: TOUCH, height: TOUCH, ...centred },
  disc: { width: DISC, height: DISC, borderRadius: DISC / 2, ...centred },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DraftBanner } from '@/parts/drafts/draft-banner';
import { Dialog } from '@/ui/dialog';
import { Option } from '@/ui/option';
import { trackTitle } from '@/wording/names';
import { describeLocoEnd } from '@/wording/targets';
import { LOCO, type TrackId } from '@/yard/layout';
import { locoTargetOf, trackOfLeavingTrain, usualEndOf } from '@/yard/setup/locomotive';
import { carsOn } from '@/yard/state';
import { anywhereOn } from '@/yard/target';
import type { SetupDraft } from './use-setup-draft';
import type { Targeting } from './use-targeting';

interface LocoProps {
  draft: SetupDraft;
  targeting: Targeting;
}

/** Nobody asks for this target, so it is spelt out. */
export function LocoBanner({ draft: { job, setup }, targeting }: LocoProps): ReactElement {
  return (
    <DraftBanner
      icon="train"
      text={describeLocoEnd(job.layout, locoTargetOf(job.layout, setup))}
      action="Change"
      onPress={() => targeting.edit(LOCO)}
    />
  );
}

export function LocoDialog({ draft: { job, setup }, targeting }: LocoProps): ReactElement {
  const { layout } = job;
  const usual = usualEndOf(layout, setup)!;
  const isTied = trackOfLeavingTrain(layout, setup) !== undefined;
  const isHome = carsOn(job.state, usual).includes(LOCO);
  const end = locoTargetOf(layout, setup)?.trackId ?? null;
  const others = layout.tracks.filter(({ id }) => id !== usual);
  const options = [
    {
      trackId: usual,
      label: isHome ? 'Where it starts' : 'With its train',
      detail: trackTitle(layout, usual),
    },
    ...(isTied ? [] : [{ trackId: null, label: 'Anywhere' }]),
    ...others.map(({ id }) => ({ trackId: id, label: trackTitle(layout, id) })),
  ];
  function choose(trackId: TrackId | null): void {
    targeting.edit(null);
    if (trackId === null) targeting.letLocoEndAnywhere();
    else targeting.setTarget(LOCO, anywhereOn(trackId, LOCO));
  }
  return (
    <Dialog title="Target for the locomotive" onClose={() => targeting.edit(null)}>
      <View role="radiogroup" aria-label="Target track">
        {options.map(({ trackId, ...words }) => (
          <Option
            key={trackId}
            {...words}
            icon={trackId === end ? 'done' : 'open'}
            isChosen={trackId === end}
            onPress={() => choose(trackId)}
          />
        ))}
      </View>
    </Dialog>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Dialog } from '@/ui/dialog';
import { Option } from '@/ui/option';
import { trackTitle } from '@/wording/names';
import { LOCO, type TrackId } from '@/yard/layout';
import { positionOf } from '@/yard/state';
import { anywhereOn, targetsByCar } from '@/yard/target';
import type { SetupDraft } from './use-setup-draft';
import type { Targeting } from './use-targeting';

interface LocoDialogProps {
  draft: SetupDraft;
  targeting: Targeting;
}

export function LocoDialog({ draft: { job, setup }, targeting }: LocoDialogProps): ReactElement {
  const { layout, state } = job;
  const home = positionOf(state, LOCO)!.trackId;
  const asked = targetsByCar(setup.targets).get(LOCO)?.trackId;
  const end = asked ?? (setup.locoAnywhere ? null : home);
  const others = layout.tracks.filter(({ id }) => id !== home);
  const options = [
    { trackId: home, label: 'Where it starts', detail: trackTitle(layout, home) },
    { trackId: null, label: 'Anywhere' },
    ...others.map(({ id }) => ({ trackId: id, label: trackTitle(layout, id) })),
  ];
  function choose(trackId: TrackId | null): void {
    targeting.stopEditing();
    if (trackId === null) targeting.letLocoEndAnywhere();
    else targeting.setTarget(LOCO, anywhereOn(trackId, LOCO));
  }
  return (
    <Dialog title="Target for the locomotive" onClose={targeting.stopEditing}>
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

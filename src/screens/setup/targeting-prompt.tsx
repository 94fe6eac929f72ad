import type { ReactElement } from 'react';
import { Button, IconButton } from '@/ui/button';
import { Fill, Row } from '@/ui/card';
import { Choice } from '@/ui/choice';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';
import { isolated, trackTitle } from '@/wording/names';
import { describeEnd } from '@/wording/rules';
import { asSeen, type Layout } from '@/yard/layout';
import { exitsOf } from '@/yard/rules';
import { boundFor, countBlocks, isCaboose } from '@/yard/setup/blocks';
import { countedEndOf, type Sending, type Way } from '@/yard/setup/sending';
import { spotsOf, type Target } from '@/yard/target';
import { Prompt } from './prompt';
import type { Sender } from './use-sending';
import type { SetupDraft } from './use-setup-draft';

export const setOthersStay = (draft: SetupDraft, othersStay: boolean): void =>
  draft.change(
    { othersStay },
    `Cars with no target ${othersStay ? 'stay on their tracks' : 'may end anywhere'}`,
    true,
  );

/** While no track is chosen. */
export function TargetingPrompt({ draft }: { draft: SetupDraft }): ReactElement {
  const { targets, othersStay } = draft.setup;
  if (targets.length === 0 && !othersStay) {
    const text = 'Tap a car to set its target, or a track to send several cars there.';
    return <Prompt note={draft.note} text={text} />;
  }
  return (
    <Prompt note={draft.note} text="Tap a car, or a track to send several there.">
      <Text variant="barStrong" aria-hidden>
        Others stay
      </Text>
      <Toggle
        label="Others stay"
        caption={null}
        value={othersStay}
        onChange={(isOn) => setOthersStay(draft, isOn)}
      />
    </Prompt>
  );
}

function adviceFor(layout: Layout, targets: readonly Target[], sending: Sending): string {
  const title = trackTitle(layout, sending.trackId);
  switch (sending.way) {
    case 'any-order':
      return `Tap the cars to send to ${title}.`;
    case 'in-order': {
      const end = describeEnd(
        layout,
        countedEndOf(layout, targets, sending.trackId),
        sending.trackId,
      );
      return `Tap the cars in order, from ${end} of ${title}.`;
    }
    case 'blocks': {
      const { trackId, block } = sending;
      const hasCaboose = boundFor(targets, trackId).some(({ carId }) => isCaboose(layout, carId));
      return hasCaboose && block > countBlocks(layout, targets, trackId)
        ? `The caboose stays last. Any cars for block ${block}?`
        : `Block ${block}${block === 1 ? ', at the front' : ''}: tap its cars.`;
    }
    case 'spots':
      return sending.spot
        ? `Tap the car for ${isolated(sending.spot.name)}.`
        : `Every spot has its car. Tap any others for ${title}.`;
  }
}

const WAYS: Record<Way, string> = {
  'any-order': 'Any order',
  'in-order': 'In order',
  spots: 'Spots',
  blocks: 'Blocks',
};
const SIDES = [
  { seen: 'left', label: '← Left' },
  { seen: 'right', label: 'Right →' },
] as const;

interface SendingToolsProps {
  draft: SetupDraft;
  sender: Sender;
  sending: Sending;
}

/** While a track is chosen. It takes the place of the tabs too, so that the board keeps its size. */
export function SendingTools({ draft, sender, sending }: SendingToolsProps): ReactElement {
  const { layout } = draft.job;
  const hasSpots = spotsOf(layout, sending.trackId).length > 0;
  const ways: Way[] = ['any-order', hasSpots ? 'spots' : 'in-order', 'blocks'];
  const nextLabel = { blocks: 'Next block', spots: 'Next spot' }[sending.way as string];
  return (
    <>
      {sending.way === 'blocks' && exitsOf(layout).length > 1 && (
        <Row>
          <Text variant="barStrong" aria-hidden>
            Leaves to the
          </Text>
          <Fill>
            <Choice
              label="The train leaves to the"
              caption={null}
              options={SIDES.map(({ seen, label }) => ({ value: asSeen(layout, seen), label }))}
              value={sending.front}
              onChange={sender.setFront}
            />
          </Fill>
        </Row>
      )}
      <Prompt note={draft.note} text={adviceFor(layout, draft.setup.targets, sending)}>
        {nextLabel && (
          <Button label={nextLabel} disabled={!sender.next} onPress={() => sender.next?.()} />
        )}
        <IconButton
          icon="close"
          label={`Done with ${trackTitle(layout, sending.trackId)}`}
          onPress={() => sender.chooseTrack(null)}
        />
      </Prompt>
      <Choice
        label="How the cars stand"
        caption={null}
        options={ways.map((value) => ({ value, label: WAYS[value] }))}
        value={sending.way}
        onChange={sender.setWay}
      />
    </>
  );
}

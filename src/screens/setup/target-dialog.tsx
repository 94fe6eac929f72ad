import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import { Banner } from '@/ui/notice';
import { carLabel, isolated, trackTitle } from '@/wording/names';
import { describeEnd } from '@/wording/rules';
import { carOf, turnedAsSeen, type CarId, type TrackId } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { standingPlaces } from '@/yard/rules';
import { countBlocks, frontOfTrain, isCaboose } from '@/yard/setup/blocks';
import { countedEndOf, rivalFor } from '@/yard/setup/sending';
import { anywhereOn, countedFrom, spotOf, spotsOf, targetsByCar, type Target } from '@/yard/target';
import type { SetupDraft } from './use-setup-draft';
import type { Targeting } from './use-targeting';

interface TargetDialogProps {
  draft: SetupDraft;
  targeting: Targeting;
  carId: CarId;
}

/** One car's track and its place there: a block in a train, or else a spot or an order. */
export function TargetDialog({ draft, targeting, carId }: TargetDialogProps): ReactElement {
  const { layout, rules } = draft.job;
  const { targets } = draft.setup;
  const old = targetsByCar(targets).get(carId);
  const [trackId, setTrackId] = useState(old?.trackId ?? null);
  const [text, setText] = useState(String(old?.order ?? ''));
  const [place, setPlace] = useState({ block: old?.block, spotId: old && spotOf(layout, old)?.id });
  const refusal = trackId !== null && trackId !== old?.trackId && targeting.whyNotTo(trackId);

  const isInTrain = trackId !== null && frontOfTrain(targets, trackId) !== null;
  const blockCount = isInTrain ? countBlocks(layout, targets, trackId) : 0;
  const block = place.block ?? Math.max(1, blockCount);
  const takesOrder = trackId !== null && !refusal && !isInTrain && place.spotId === undefined;
  const order = takesOrder && text.trim() !== '' ? Number(text) : null;
  const isValid =
    order === null || (/^\s*\d+\s*$/.test(text) && order >= 1 && order <= LIMITS.cars);

  function targetOn(to: TrackId): Target {
    const plain = anywhereOn(to, carId);
    const counted = countedFrom(countedEndOf(layout, targets, to));
    if (isInTrain) return { ...plain, block, ...counted };
    if (order !== null) return { ...plain, order, ...counted };
    return place.spotId === undefined ? plain : { ...plain, spotId: place.spotId };
  }
  function done(): void {
    if (!isValid || refusal) return;
    targeting.setTarget(carId, trackId === null ? null : targetOn(trackId));
    targeting.edit(null);
  }
  const spotsOn = (to: TrackId) =>
    turnedAsSeen(layout, spotsOf(layout, to)).map(({ id, name }) => {
      const rival = rivalFor(targets, { ...anywhereOn(to, carId), spotId: id });
      return {
        value: id,
        label: isolated(name) + (rival ? ` (${carLabel(layout, rival.carId)})` : ''),
      };
    });
  const spots = trackId === null || isInTrain ? [] : spotsOn(trackId);

  // Beside the button, the order stays in view however many tracks there are to choose from.
  const actions = (
    <>
      {takesOrder && (
        <Field
          label="Target order"
          hint={`Optional. 1 is closest to ${describeEnd(layout, countedEndOf(layout, targets, trackId), trackId)}.`}
          error={isValid ? null : `Enter a whole number from 1 to ${LIMITS.cars}`}
          inputMode="numeric"
          style={{ width: '100%' }}
          value={text}
          onChangeText={setText}
          onSubmitEditing={done}
        />
      )}
      <Button
        label="Done"
        kind="primary"
        grow={1}
        disabled={!isValid || Boolean(refusal)}
        onPress={done}
      />
    </>
  );
  return (
    <Dialog
      title={`Target for ${carOf(layout, carId).label}`}
      onClose={() => targeting.edit(null)}
      actions={actions}
    >
      <Choice
        label="Target track"
        options={[
          { value: null, label: 'No target' },
          ...standingPlaces(layout, rules).map((id) => ({
            value: id,
            label: trackTitle(layout, id),
          })),
        ]}
        value={trackId}
        onChange={(chosen) => {
          if (chosen !== trackId) setPlace({ block: undefined, spotId: undefined });
          setTrackId(chosen);
        }}
      />
      {refusal && <Banner mood="bad" title={refusal} />}
      {spots.length > 0 && (
        <Choice
          label="Spot"
          options={[{ value: undefined, label: 'No spot' }, ...spots]}
          value={place.spotId}
          onChange={(spotId) => setPlace({ ...place, spotId })}
        />
      )}
      {isInTrain && !isCaboose(layout, carId) && (
        <Choice
          label="Block, from the front of the train"
          options={Array.from({ length: blockCount + 1 }, (_, index) => ({
            value: index + 1,
            label: index < blockCount ? `Block ${index + 1}` : 'New block',
          }))}
          value={block}
          onChange={(chosen) => setPlace({ ...place, block: chosen })}
        />
      )}
    </Dialog>
  );
}

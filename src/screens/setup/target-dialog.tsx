import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Dialog } from '@/ui/dialog';
import { Field } from '@/ui/field';
import { titleOfTrack } from '@/wording/names';
import { termsFor } from '@/wording/rules';
import { carOf, type CarId, type Layout } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import type { Target } from '@/yard/target';

interface TargetDialogProps {
  layout: Layout;
  carId: CarId;
  target: Target | undefined;
  onSet: (carId: CarId, target: Target | null) => void;
  onClose: () => void;
}

export function TargetDialog({
  layout,
  carId,
  target,
  onSet,
  onClose,
}: TargetDialogProps): ReactElement {
  const [trackId, setTrackId] = useState(target?.trackId ?? null);
  const [text, setText] = useState(String(target?.order ?? ''));
  const order = text.trim() === '' ? null : Number(text);
  const isValid =
    trackId === null ||
    order === null ||
    (/^\s*\d+\s*$/.test(text) && order >= 1 && order <= LIMITS.cars);
  function done(): void {
    if (!isValid) return;
    onSet(carId, trackId === null ? null : { carId, trackId, order });
    onClose();
  }
  // Beside the button, the order stays in view however many tracks there are to choose from.
  const actions = (
    <>
      {trackId !== null && (
        <Field
          label="Target order"
          hint={`Optional. ${termsFor(layout).firstPosition}`}
          error={isValid ? null : `Enter a whole number from 1 to ${LIMITS.cars}`}
          inputMode="numeric"
          style={{ width: '100%' }}
          value={text}
          onChangeText={setText}
          onSubmitEditing={done}
        />
      )}
      <Button label="Done" kind="primary" grow={1} disabled={!isValid} onPress={done} />
    </>
  );
  return (
    <Dialog title={`Target for ${carOf(layout, carId).label}`} onClose={onClose} actions={actions}>
      <Choice
        label="Target track"
        options={[
          { value: null, label: 'No target' },
          ...layout.tracks.map(({ id, name }) => ({ value: id, label: titleOfTrack(name) })),
        ]}
        value={trackId}
        onChange={setTrackId}
      />
    </Dialog>
  );
}

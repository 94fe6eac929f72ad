import { useState, type ReactElement } from 'react';
import { LooksPicker } from '@/parts/car-looks/looks-picker';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Text } from '@/ui/text';
import { countOf } from '@/wording/numbers';
import { TRAITS, type CarLooks, type Trait } from '@/yard/car-looks';

interface SharedLooksProps {
  cars: readonly CarLooks[];
  /** The change holds only the traits that were picked. */
  onApply: (change: CarLooks) => void;
  onClose: () => void;
}

/** A kind, a colour or both, for several cars at once. */
export function SharedLooksDialog({ cars, onApply, onClose }: SharedLooksProps): ReactElement {
  const [change, setChange] = useState<CarLooks>({});
  const differs = (trait: Trait): boolean => cars.some((car) => car[trait] !== cars[0]![trait]);
  const shared = TRAITS.map((trait) => [trait, differs(trait) ? undefined : cars[0]![trait]]);
  const apply = (
    <Button
      label="Apply"
      kind="primary"
      grow={1}
      disabled={Object.keys(change).length === 0}
      onPress={() => onApply(change)}
    />
  );
  return (
    <Dialog title={`Change ${countOf(cars.length, 'car')}`} onClose={onClose} actions={apply}>
      <Text variant="small" tone="muted">
        Pick a kind, a colour or both. What you do not pick stays as it is.
      </Text>
      {TRAITS.map((trait) => (
        <LooksPicker
          key={trait}
          trait={trait}
          looks={{ ...Object.fromEntries(shared), ...change }}
          isMixed={differs(trait) && !(trait in change)}
          onChange={(picked) => setChange({ ...change, ...picked })}
        />
      ))}
    </Dialog>
  );
}

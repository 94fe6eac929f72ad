import { useState, type ReactElement, type ReactNode } from 'react';
import { useLibrary, usePlanEntries } from '@/storage/hooks';
import { Button } from '@/ui/button';
import { Fill, Row } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';
import { TOUCH } from '@/ui/theme';
import { showProblem } from '@/ui/toast';
import { Toggle } from '@/ui/toggle';
import { trackTitle } from '@/wording/names';
import { termsFor } from '@/wording/rules';
import type { Layout } from '@/yard/layout';
import type { Plan } from '@/yard/plan';
import type { Targeting } from './use-targeting';

interface PromptProps {
  text: string;
  /** Takes the text's place, so that the tray above does not jump from under the thumb. */
  warning?: string;
  children?: ReactNode;
}

export const Prompt = ({ text, warning, children }: PromptProps): ReactElement => (
  <Row style={{ minHeight: TOUCH }}>
    {warning && <Icon name="alert" tone="bad" size={18} />}
    <Fill role={warning ? 'alert' : undefined}>
      <Text variant={warning ? 'barStrong' : 'bar'} tone={warning ? 'bad' : 'ink'}>
        {warning ?? text}
      </Text>
    </Fill>
    {children}
  </Row>
);

export function TargetingPrompt({
  layout,
  targeting,
}: {
  layout: Layout;
  targeting: Targeting;
}): ReactElement {
  const { trackId, inOrder, setInOrder } = targeting;
  if (trackId === null)
    return <Prompt text="Tap a car to set its target, or a track to send several cars there." />;
  const how = inOrder
    ? `Tap the cars in order, from ${termsFor(layout).firstEnd} of`
    : 'Tap the cars to send to';
  return (
    <Prompt text={`${how} ${trackTitle(layout, trackId)}.`}>
      <Text variant="barStrong" aria-hidden>
        In order
      </Text>
      <Toggle label="In order" caption={null} value={inOrder} onChange={setInOrder} />
    </Prompt>
  );
}

/** Offers the start of an earlier plan, so that nobody places thirty cars twice. */
export function CopyStart({
  layout,
  onCopy,
}: {
  layout: Layout;
  onCopy: (plan: Plan) => void;
}): ReactElement | null {
  const library = useLibrary();
  const entries = usePlanEntries(layout.id);
  const [isOpen, setOpen] = useState(false);
  if (entries.length === 0) return null;
  const copy = (id: string): void =>
    void library.loadPlans([id]).then(
      (plans) => plans.forEach(onCopy),
      () => showProblem('That plan could not be opened'),
    );
  return (
    <>
      <Button label="Copy a start" onPress={() => setOpen(true)} />
      {isOpen && (
        <Menu
          title="Start as an earlier plan does"
          items={entries.map(({ id, name }) => ({
            label: name,
            icon: 'copy',
            onPress: () => copy(id),
          }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

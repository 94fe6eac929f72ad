import type { ReactElement } from 'react';
import { create } from 'zustand';
import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  /** The label of the button that agrees. */
  confirm: string;
  /** The label of the button that declines, or null for a plain message. */
  cancel?: string | null;
  destructive?: boolean;
}

const useAsked = create<(Question & { resolve: (isAgreed: boolean) => void }) | null>(() => null);

export function confirm(question: Question): Promise<boolean> {
  useAsked.getState()?.resolve(false);
  return new Promise((resolve) => useAsked.setState({ ...question, resolve }, true));
}

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: 'Discard changes?',
    message: 'Your changes here have not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
    destructive: true,
  });

export function ConfirmHost(): ReactElement | null {
  const asked = useAsked();
  if (!asked) return null;
  const { title, message, cancel = 'Cancel', destructive } = asked;
  const answer = (isAgreed: boolean) => (): void => {
    useAsked.setState(null, true);
    asked.resolve(isAgreed);
  };
  const actions = (
    <>
      {cancel !== null && <Button label={cancel} grow={1} onPress={answer(false)} />}
      <Button
        label={asked.confirm}
        kind={destructive ? 'danger' : 'primary'}
        grow={1}
        onPress={answer(true)}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={answer(false)} actions={actions}>
      <Text>{message}</Text>
    </Dialog>
  );
}

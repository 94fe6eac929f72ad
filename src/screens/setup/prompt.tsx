import type { ReactElement, ReactNode } from 'react';
import { Fill, Row } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { TOUCH } from '@/ui/theme';

/** Said where the prompt stands. A toast would cover the tray. */
export interface Note {
  text: string;
  isProblem?: boolean;
}

interface PromptProps {
  text: string;
  /** Takes the text's place, so that the board above does not jump from under the thumb. */
  note?: Note;
  children?: ReactNode;
}

export const Prompt = ({ text, note, children }: PromptProps): ReactElement => (
  <Row style={{ minHeight: TOUCH + 4 }}>
    {note && (
      <Icon
        name={note.isProblem ? 'alert' : 'done'}
        tone={note.isProblem ? 'bad' : 'good'}
        size={18}
      />
    )}
    <Fill role={note?.isProblem ? 'alert' : undefined}>
      <Text variant={note ? 'barStrong' : 'bar'} tone={note?.isProblem ? 'bad' : 'ink'}>
        {note?.text ?? text}
      </Text>
    </Fill>
    {children}
  </Row>
);

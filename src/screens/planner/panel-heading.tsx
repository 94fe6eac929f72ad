import type { ReactElement } from 'react';
import { Button, IconButton } from '@/ui/button';
import { Fill, Row } from '@/ui/card';
import { Heading, Text, type Tone } from '@/ui/text';
import type { Sliced } from './use-sliced';

interface PanelHeadingProps {
  title: string;
  detail: string;
  tone?: Tone;
  work: Sliced<unknown>;
  onClose: () => void;
}

/** What Solve has found so far, and the means to stop it. */
export function PanelHeading(props: PanelHeadingProps): ReactElement {
  const { title, detail, tone = 'muted', work, onClose } = props;
  return (
    <Row>
      <Fill aria-live="polite">
        <Heading variant="title" numberOfLines={2}>
          {title}
        </Heading>
        <Text variant="barStrong" tone={tone}>
          {detail}
        </Text>
      </Fill>
      {!work.isDone && (
        <Button
          label={work.isWorking ? 'Stop' : 'Keep looking'}
          onPress={work.isWorking ? work.stop : work.resume}
        />
      )}
      <IconButton icon="close" label="Close" onPress={onClose} />
    </Row>
  );
}

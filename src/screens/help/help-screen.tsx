import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { PARTS, TOPIC_IDS, TOPICS, type TopicId } from '@/manual/contents';
import { announce } from '@/ui/announce';
import { Button, ButtonRow } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Screen } from '@/ui/screen';
import { TopicLinks } from './topic-links';
import { TopicPage } from './topic-page';

export function HelpScreen(): ReactElement {
  const asked = useLocalSearchParams<{ topic?: string }>().topic;
  const [showsContents, setShowsContents] = useState(false);
  const id = TOPIC_IDS.find((each) => each === asked) ?? 'start';
  const next = TOPIC_IDS[TOPIC_IDS.indexOf(id) + 1];

  /** The page turns in place, so one Back leaves Help however much was read. */
  function turnTo(topic: TopicId): void {
    setShowsContents(false);
    router.setParams({ topic });
    announce(TOPICS[topic].title);
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Contents"
        icon="plans"
        kind="primary"
        grow={2}
        onPress={() => setShowsContents(true)}
      />
      <Button
        label="Next"
        name={next && `Next: ${TOPICS[next].title}`}
        grow={1}
        disabled={!next}
        onPress={() => next && turnTo(next)}
      />
    </ButtonRow>
  );
  return (
    <Screen title="Help" footer={footer}>
      <TopicPage key={id} topic={TOPICS[id]} onChoose={turnTo} />
      {showsContents && (
        <Dialog title="Contents" onClose={() => setShowsContents(false)}>
          {PARTS.map(({ part, ids }) => (
            <TopicLinks key={part} heading={part} ids={ids} onChoose={turnTo} />
          ))}
        </Dialog>
      )}
    </Screen>
  );
}

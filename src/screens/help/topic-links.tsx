import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TOPICS, type TopicId } from '@/manual/contents';
import { Option } from '@/ui/option';
import { Heading } from '@/ui/text';

interface TopicLinksProps {
  heading: string;
  ids: readonly TopicId[];
  onChoose: (id: TopicId) => void;
}

export const TopicLinks = ({ heading, ids, onChoose }: TopicLinksProps): ReactElement => (
  <View>
    <Heading variant="smallStrong" tone="muted" aria-level={3}>
      {heading}
    </Heading>
    {ids.map((id) => (
      <Option
        key={id}
        label={TOPICS[id].title}
        icon={TOPICS[id].icon}
        onPress={() => onChoose(id)}
      />
    ))}
  </View>
);

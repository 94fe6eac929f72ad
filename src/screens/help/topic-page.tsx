import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TopicId } from '@/manual/contents';
import { phrasesOf, type Section, type Topic } from '@/manual/topic';
import { Card } from '@/ui/card';
import { FONT } from '@/ui/fonts';
import { Scroll } from '@/ui/screen';
import { font, Heading, Text } from '@/ui/text';
import { makeStyles, SPACE } from '@/ui/theme';
import { TopicLinks } from './topic-links';

const Prose = ({ text }: { text: string }): ReactElement => (
  <Text style={useStyles().prose}>
    {phrasesOf(text).map(({ words, isLabel }, index) =>
      isLabel ? (
        <Text key={index} variant="strong">
          {words}
        </Text>
      ) : (
        words
      ),
    )}
  </Text>
);

function List({
  lines,
  isNumbered,
}: {
  lines: readonly string[];
  isNumbered?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {lines.map((line, index) => (
        <View key={index} accessible role="listitem" style={styles.item}>
          <Text
            variant="strong"
            tone={isNumbered ? 'caution' : 'muted'}
            aria-hidden={!isNumbered}
            style={styles.marker}
          >
            {isNumbered ? index + 1 : '•'}
          </Text>
          <Prose text={line} />
        </View>
      ))}
    </View>
  );
}

function SectionCard({ heading, text, steps, points }: Section): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Heading aria-level={3} style={styles.heading}>
        {heading}
      </Heading>
      {text ? <Prose text={text} /> : null}
      {steps && <List lines={steps} isNumbered />}
      {points && <List lines={points} />}
    </Card>
  );
}

interface TopicPageProps {
  topic: Topic;
  onChoose: (id: TopicId) => void;
}

export function TopicPage({ topic, onChoose }: TopicPageProps): ReactElement {
  const styles = useStyles();
  return (
    <Scroll>
      <View style={styles.uncarded}>
        <Heading variant="display">{topic.title}</Heading>
        <Prose text={topic.summary} />
      </View>
      {topic.sections.map((section) => (
        <SectionCard key={section.heading} {...section} />
      ))}
      <View style={styles.uncarded}>
        <TopicLinks heading="See also" ids={topic.related} onChoose={onChoose} />
      </View>
    </Scroll>
  );
}

const useStyles = makeStyles(({ textScale }) => ({
  uncarded: { gap: SPACE.xs, paddingHorizontal: SPACE.m + 2, paddingVertical: SPACE.xs },
  card: { gap: SPACE.m },
  // It grows as far as the text beneath it does, which a title does not.
  heading: font(FONT.bold, 18, textScale),
  prose: { flexShrink: 1, minWidth: 0 },
  list: { gap: SPACE.m },
  item: { flexDirection: 'row', gap: SPACE.s },
  marker: { minWidth: 11 * textScale, flexShrink: 0, textAlign: 'center' },
}));

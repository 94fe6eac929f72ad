import { useEffect, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { CouplingPicture } from '@/board/coupling-picture';
import { announce } from '@/ui/announce';
import { Fill, Row } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Heading, Text } from '@/ui/text';
import { SPACE, useIsTall, useIsWide, useTheme } from '@/ui/theme';
import type { Layout } from '@/yard/layout';
import type { Briefing } from './briefing';

/** With larger text, the words need all the width. */
const MOST_TEXT_BESIDE_PICTURE = 1.3;

/** What to do next, to be read at arm's length. */
export function Orders(props: Briefing & { layout: Layout }): ReactElement {
  const { layout, cautions, orders, notes = [], room } = props;
  const isTall = useIsTall();
  const hasPictures = useTheme().textScale <= MOST_TEXT_BESIDE_PICTURE;
  // Above the board, a phone would stretch a growing view to the most that it may take.
  const flexGrow = useIsWide() ? 1 : 0;
  const words = [
    ...cautions,
    ...orders.flatMap(({ action, detail }) => [action, detail]),
    ...notes,
  ].join('. ');
  useEffect(() => announce(words), [words]);
  return (
    <ScrollView
      tabIndex={0}
      style={{ flexGrow }}
      contentContainerStyle={{ gap: SPACE.xs, paddingHorizontal: SPACE.s }}
    >
      {cautions.map((caution) => (
        <Row key={caution}>
          <Icon name="alert" tone="bad" size={18} />
          <Fill>
            <Text variant="button" tone="bad">
              {caution}
            </Text>
          </Fill>
        </Row>
      ))}
      {orders.map(({ action, detail, parts }) => (
        <View key={action}>
          <Heading variant={isTall ? 'display' : 'title'}>{action}</Heading>
          <Row>
            {parts && hasPictures && (
              <CouplingPicture layout={layout} coupling={parts} carWidth={isTall ? 44 : 32} />
            )}
            <Fill>
              <Text variant={isTall ? 'button' : 'barStrong'} tone="caution">
                {detail}
              </Text>
            </Fill>
          </Row>
        </View>
      ))}
      {notes.map((note) => (
        <Text key={note} variant="smallStrong">
          {note}
        </Text>
      ))}
      {room && (
        <Text variant="small" tone="muted">
          {room}
        </Text>
      )}
    </ScrollView>
  );
}

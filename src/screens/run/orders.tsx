import { useEffect, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { announce } from '@/ui/announce';
import { Banner } from '@/ui/notice';
import { Heading, Text } from '@/ui/text';
import { SPACE, useIsWide } from '@/ui/theme';
import type { Briefing } from './briefing';

/** In a window lower than this, the largest type would push the second order out of sight. */
const TALL = 700;

/** What to do next, to be read at arm's length. */
export function Orders({ cautions, orders, note }: Briefing): ReactElement {
  const isTall = useWindowDimensions().height >= TALL;
  // Above the board, a phone would stretch a growing view to the most that it may take.
  const flexGrow = useIsWide() ? 1 : 0;
  const words = [...cautions, ...orders.flat()].join('. ');
  useEffect(() => announce(words), [words]);
  return (
    <ScrollView
      tabIndex={0}
      style={{ flexGrow }}
      contentContainerStyle={{ gap: isTall ? SPACE.m : SPACE.xs, paddingHorizontal: SPACE.s }}
    >
      {cautions.length > 0 && <Banner mood="caution" title={cautions.join('\n')} />}
      {orders.map(([action, detail]) => (
        <View key={action}>
          <Heading variant={isTall ? 'display' : 'title'}>{action}</Heading>
          <Text variant={isTall ? 'lead' : 'button'} tone="caution">
            {detail}
          </Text>
        </View>
      ))}
      {note && isTall ? <Text tone="muted">{note}</Text> : null}
    </ScrollView>
  );
}

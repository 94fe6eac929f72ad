import { useEffect, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { announce } from '@/ui/announce';
import { Fill, Row } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { SPACE, useIsWide } from '@/ui/theme';
import type { Layout } from '@/yard/layout';
import type { Briefing } from './briefing';
import { OrderView } from './order-view';

/** What to do next, to be read at arm's length. */
export function Orders(props: Briefing & { layout: Layout }): ReactElement {
  const { layout, cautions, orders, notes = [], footnote } = props;
  // Above the board, a phone would stretch a growing view to the most that it may take.
  const flexGrow = useIsWide() ? 1 : 0;
  const words = [...cautions, ...orders.flatMap(({ action, detail }) => [action, detail]), ...notes]
    .filter(Boolean)
    .join('. ');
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
      {orders.map((order) => (
        <OrderView key={order.action} layout={layout} {...order} />
      ))}
      {notes.map((note) => (
        <Text key={note} variant="smallStrong">
          {note}
        </Text>
      ))}
      {footnote && (
        <Text variant="small" tone="muted">
          {footnote}
        </Text>
      )}
    </ScrollView>
  );
}

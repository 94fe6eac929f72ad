import { useEffect, type ReactElement } from 'react';
import { announce } from '@/ui/announce';
import { Fill, Row } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import type { Layout } from '@/yard/layout';
import type { Briefing } from './briefing';
import { OrderView } from './order-view';
import { OrdersScroll } from './orders-scroll';

/** What to do next, to be read at arm's length. */
export function Orders(props: Briefing & { layout: Layout }): ReactElement {
  const { layout, cautions, orders, notes = [], footnote } = props;
  const words = [...cautions, ...orders.flatMap(({ action, detail }) => [action, detail]), ...notes]
    .filter(Boolean)
    .join('. ');
  useEffect(() => announce(words), [words]);
  return (
    <OrdersScroll>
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
    </OrdersScroll>
  );
}

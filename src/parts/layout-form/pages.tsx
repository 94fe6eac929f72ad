import { useState, type ReactElement } from 'react';
import { IconButton } from '@/ui/button';
import { Fill, Row } from '@/ui/card';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';
import { isKeyOf } from './draft';
import type { Wanted } from './use-form';

/** Every row on the page adds to what a key press costs. */
const PAGE = 20;

interface PagesProps<Item> {
  /** "Cars" */
  noun: string;
  items: readonly Item[];
  /** The page turns to this field's row. */
  wanted: Wanted | undefined;
  renderRow: (item: Item, index: number, isFirst: boolean) => ReactElement;
}

/** Rows of fields, a page at a time. A recycling list would lose the focus, and their order. */
export function Pages<Item extends { id: string }>(props: PagesProps<Item>): ReactElement {
  const { noun, items, wanted, renderRow } = props;
  const [chosen, setChosen] = useState(0);
  const [followed, setFollowed] = useState<Wanted>();
  if (wanted !== followed) {
    setFollowed(wanted);
    const index = items.findIndex(({ id }) => isKeyOf(id, wanted?.key));
    if (index >= 0) setChosen(Math.floor(index / PAGE));
  }
  const count = Math.max(1, Math.ceil(items.length / PAGE));
  const page = Math.min(chosen, count - 1);
  const first = page * PAGE;
  const options = Array.from({ length: count }, (_, value) => ({
    value,
    label: `${value * PAGE + 1} to ${Math.min((value + 1) * PAGE, items.length)} of ${items.length}`,
  }));
  return (
    <>
      {count > 1 && (
        <Row style={{ alignItems: 'flex-end', gap: 0 }}>
          <Fill>
            <Select label={`${noun} shown`} options={options} value={page} onChange={setChosen} />
          </Fill>
          <IconButton
            icon="back"
            label={`Earlier ${noun.toLowerCase()}`}
            repeats
            disabled={page === 0}
            onPress={() => setChosen(page - 1)}
          />
          <IconButton
            icon="forward"
            label={`Later ${noun.toLowerCase()}`}
            repeats
            disabled={page === count - 1}
            onPress={() => setChosen(page + 1)}
          />
        </Row>
      )}
      {items.slice(first, first + PAGE).map((item, at) => renderRow(item, first + at, at === 0))}
      {page < count - 1 && (
        <Text variant="small" tone="muted">
          {items.length - first - PAGE} more. Turn the page at the top of this list.
        </Text>
      )}
    </>
  );
}

import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EXAMPLE_YARD } from '@/puzzles/ready-made';
import { useLayouts, useUnreadableCount } from '@/storage/hooks';
import { Button } from '@/ui/button';
import { Banner, EmptyState } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { countOf } from '@/wording/numbers';
import { LayoutRow } from './layout-row';
import { ReadyMadeYards, useAddReadyMade } from './ready-made-yards';

const createLayout = (): void => router.push('/layout');

function NoLayouts(): ReactElement {
  const add = useAddReadyMade();
  return (
    <EmptyState
      title="No layouts yet"
      detail="Measure your yard once. Then try switching moves here, before you make them on the layout."
    >
      <Button label="Try an example" icon="play" kind="signal" onPress={() => add(EXAMPLE_YARD)} />
      <Button label="Create a layout" onPress={createLayout} />
    </EmptyState>
  );
}

export function HomeScreen(): ReactElement {
  const layouts = useLayouts();
  const unreadable = useUnreadableCount();
  return (
    <Screen
      title="Layouts"
      subtitle="Shunting Planner"
      parent={null}
      footer={<Button label="New layout" icon="add" kind="primary" onPress={createLayout} />}
    >
      {unreadable > 0 && (
        <Banner
          mood="caution"
          title={`${countOf(unreadable, 'saved item')} could not be read`}
          detail="Damaged layouts and plans are not shown, and have been left untouched."
        />
      )}
      <FlashList
        data={layouts}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LayoutRow key={item.id} layout={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={NoLayouts}
        ListFooterComponent={ReadyMadeYards}
      />
    </Screen>
  );
}

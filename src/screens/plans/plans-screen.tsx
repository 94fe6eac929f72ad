import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SetupNotices } from '@/parts/drafts/setup-notices';
import { HelpButton } from '@/parts/navigation/help';
import { Missing } from '@/parts/navigation/missing';
import { routes } from '@/parts/navigation/routes';
import { useLayout, usePlanEntries } from '@/storage/hooks';
import { Button, ButtonRow, IconButton, ToolButton } from '@/ui/button';
import { EmptyState } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { COLUMN, SPACE } from '@/ui/theme';
import { showProblem } from '@/ui/toast';
import { UNDER_TOAST } from '@/ui/toast-room';
import type { Layout } from '@/yard/layout';
import { PlanRow } from './plan-row';

const NoPlans = (): ReactElement => (
  <EmptyState
    title="No plans yet"
    detail="A plan says where the cars stand and where they should go."
  />
);

function Plans({ layout }: { layout: Layout }): ReactElement {
  const entries = usePlanEntries(layout.id);
  const [ticked, setTicked] = useState<readonly string[]>([]);
  const toggle = useCallback(
    (id: string) =>
      setTicked((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])),
    [],
  );
  const selected = entries.map(({ id }) => id).filter((id) => ticked.includes(id));
  const compared = entries.length === 2 ? entries.map(({ id }) => id) : selected;
  const setUpPlan = (): void => router.push(routes.newPlan(layout.id));
  const compare = (): void =>
    compared.length < 2
      ? showProblem('Tick two or more plans to compare them')
      : router.push(routes.compare(compared));

  return (
    <Screen
      title="Plans"
      subtitle={layout.name}
      actions={
        <>
          <IconButton
            icon="edit"
            label="Edit layout"
            onPress={() => router.navigate(routes.layout(layout.id))}
          />
          <HelpButton topic="plans" />
        </>
      }
      footer={
        <ButtonRow>
          <ToolButton
            label={selected.length < 2 ? 'Compare' : `Compare ${selected.length}`}
            icon="compare"
            disabled={entries.length < 2}
            onPress={compare}
          />
          <ToolButton
            label="Deal a job"
            icon="deal"
            onPress={() => router.push(routes.dealOnLayout(layout.id))}
          />
          <Button label="New plan" icon="add" kind="primary" grow={2} onPress={setUpPlan} />
        </ButtonRow>
      }
    >
      <FlatList
        data={entries}
        extraData={ticked}
        windowSize={3}
        contentContainerStyle={[styles.column, { paddingBottom: UNDER_TOAST }]}
        ListHeaderComponentStyle={styles.notice}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <PlanRow
            layout={layout}
            entry={item}
            isTicked={ticked.includes(item.id)}
            onTick={toggle}
          />
        )}
        ListHeaderComponent={<SetupNotices layoutId={layout.id} />}
        ListEmptyComponent={NoPlans}
      />
    </Screen>
  );
}

export function PlansScreen(): ReactElement {
  const layout = useLayout(useLocalSearchParams<{ layout?: string }>().layout);
  return layout ? <Plans layout={layout} /> : <Missing what="layout" />;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN, alignSelf: 'center', paddingHorizontal: SPACE.m },
  // It has margins of its own.
  notice: { marginHorizontal: -SPACE.m },
});

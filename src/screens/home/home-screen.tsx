import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { EXAMPLE_YARD } from '@/puzzles/ready-made';
import { chooseToImport } from '@/parts/files/chosen-files';
import { DraftNotice } from '@/parts/drafts/draft-notice';
import { draftKeys } from '@/parts/drafts/drafts';
import { SetupNotices } from '@/parts/drafts/setup-notices';
import { HelpButton } from '@/parts/navigation/help';
import { routes } from '@/parts/navigation/routes';
import { useIsSharing } from '@/parts/files/sharing';
import { useLayouts, useLibrary } from '@/storage/hooks';
import { Button, ButtonRow, ToolButton } from '@/ui/button';
import { EmptyState } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { UNDER_TOAST } from '@/ui/toast-room';
import { backUp } from './back-up';
import { DamageBanner } from './damage-banner';
import { KeepingNotice } from './keeping-notice';
import { LayoutRow } from './layout-row';
import { ReadyMadeYards, useAddReadyMade } from './ready-made-yards';
import { RunNotice } from './run-notice';

const createLayout = (): void => router.push(routes.newLayout());

async function importFiles(): Promise<void> {
  if (await chooseToImport()) router.push(routes.importFiles());
}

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
  const library = useLibrary();
  const isSharing = useIsSharing();
  const footer = (
    <ButtonRow>
      <ToolButton label="Import" icon="importFile" onPress={() => void importFiles()} />
      <ToolButton
        label="Back up"
        icon="backUp"
        disabled={layouts.length === 0 || isSharing}
        onPress={() => void backUp(library)}
      />
      <Button label="New layout" icon="add" kind="primary" grow={2} onPress={createLayout} />
    </ButtonRow>
  );
  return (
    <Screen
      title="Layouts"
      subtitle="Shunting Planner"
      parent={null}
      actions={<HelpButton topic="start" />}
      footer={footer}
    >
      <FlatList
        data={layouts}
        contentContainerStyle={{ paddingBottom: UNDER_TOAST }}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LayoutRow layout={item} />}
        ListHeaderComponent={
          <>
            <DamageBanner />
            <RunNotice />
            <DraftNotice
              draftKey={draftKeys.layout()}
              text="A new layout is not saved yet."
              onContinue={createLayout}
            />
            <SetupNotices />
          </>
        }
        ListEmptyComponent={NoLayouts}
        ListFooterComponent={
          <>
            <KeepingNotice />
            <ReadyMadeYards />
          </>
        }
      />
    </Screen>
  );
}

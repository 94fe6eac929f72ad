import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { routes } from '@/parts/navigation/routes';
import { useLibrary } from '@/storage/hooks';
import type { LibraryState } from '@/storage/library-types';
import { Column } from '@/ui/screen';
import { SPACE } from '@/ui/theme';
import { quoted } from '@/wording/names';
import { DraftBanner } from './draft-banner';
import { keptSetups, type KeptSetup } from './drafts';

function noticeOf(
  { layouts, planEntries }: LibraryState,
  { layoutId, planId, step }: KeptSetup,
): { text: string; route: Href } | null {
  const layout = layouts.get(layoutId);
  if (!layout) return null;
  if (planId === undefined) {
    const text = `A new plan for ${quoted(layout.name)} is not started yet.`;
    return { text, route: routes.newPlan(layoutId) };
  }
  const plan = planEntries.get(planId);
  if (!plan) return null;
  return step === undefined
    ? {
        text: `The setup of ${quoted(plan.name)} has unsaved changes.`,
        route: routes.setup(planId),
      }
    : {
        text: `The plan after ${quoted(plan.name)} is not started yet.`,
        route: routes.nextPlan(planId, step),
      };
}

/** Offers each half-made setup, of one layout or of all, which would otherwise look lost. */
export function SetupNotices({ layoutId }: { layoutId?: string }): ReactElement[] {
  const { store } = useLibrary();
  const [notices, setNotices] = useState<{ text: string; route: Href }[]>([]);
  useFocusEffect(
    useCallback(() => {
      const kept = keptSetups()
        .filter((setup) => layoutId === undefined || setup.layoutId === layoutId)
        .flatMap((setup) => noticeOf(store.getState(), setup) ?? []);
      setNotices((shown) => (shown.length + kept.length > 0 ? kept : shown));
    }, [store, layoutId]),
  );
  return notices.map(({ text, route }, index) => (
    <Column key={index} style={{ paddingBottom: SPACE.s }}>
      <DraftBanner text={text} action="Continue" onPress={() => router.push(route)} />
    </Column>
  ));
}

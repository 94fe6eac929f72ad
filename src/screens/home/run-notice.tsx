import { router, useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { DraftBanner } from '@/parts/drafts/draft-banner';
import { lastRunPlanId } from '@/parts/drafts/last-run';
import { routes } from '@/parts/navigation/routes';
import { useLibrary } from '@/storage/hooks';
import { Column } from '@/ui/screen';
import { SPACE } from '@/ui/theme';
import { quoted } from '@/wording/names';

function UnfinishedRun(): ReactElement | null {
  const library = useLibrary();
  const [id] = useState(lastRunPlanId);
  const plan = useStore(library.store, ({ plans }) => plans.get(id ?? ''));
  // A plan that will not load is reported where it is opened, and must not cost the home screen.
  useEffect(() => void (id && library.loadPlans([id]).catch(() => [])), [library, id]);
  if (!plan || plan.stepsRun === null || plan.stepsRun >= plan.moves.length) return null;
  return (
    <Column style={{ paddingBottom: SPACE.s }}>
      <DraftBanner
        text={`${quoted(plan.name)} is at step ${plan.stepsRun + 1} of ${plan.moves.length}.`}
        action="Resume run"
        onPress={() => router.push(routes.run(plan.id))}
      />
    </Column>
  );
}

/** Leads back to the run last worked on. It follows no plan while another screen is in front. */
export const RunNotice = (): ReactElement | null => (useIsFocused() ? <UnfinishedRun /> : null);

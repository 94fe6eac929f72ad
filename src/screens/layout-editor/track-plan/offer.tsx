import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { newId, newStamp } from '@/device/stamp';
import { routes } from '@/parts/navigation/routes';
import { readDraft } from '@/parts/layout-form/read-draft';
import { announce } from '@/ui/announce';
import { confirm } from '@/ui/confirm';
import { Option } from '@/ui/option';
import { showProblem } from '@/ui/toast';
import { findInconsistency } from '@/yard/consistency';
import { LIMITS } from '@/yard/limits';
import { unusedName } from '@/yard/names';
import { newPlan, type LayoutWithPlans, type Plan } from '@/yard/plan';
import { loadPlansOf, type Editing } from '../deleting';
import { asTrackPlan, jobOnTrackPlan } from './from-one-lead';

interface OfferProps {
  editing: Editing;
  /** A saved layout may have plans, so it stays as it is and the track plan is a copy. */
  isSaved: boolean;
  showMistake(): boolean;
  release(): void;
}

/** The layout as typed, with the job of its latest plan, which says where its cars stand. */
function copyOf({ library, store }: Editing, plans: readonly Plan[]): LayoutWithPlans {
  const { draft } = store.getState();
  const taken = [...library.store.getState().layouts.values()].map(({ name }) => name);
  const name = unusedName(draft.name.trim(), taken, LIMITS.layoutName, 'track plan');
  const [leadId, { id, now }] = [newId(), newStamp()];
  const { measured } = readDraft({ ...asTrackPlan(draft, leadId), name });
  const layout = { ...measured, id, createdAt: now, updatedAt: now };
  const latest = [...plans].sort((a, b) => a.updatedAt.localeCompare(b.updatedAt)).slice(-1);
  const jobs = latest.map((plan) =>
    newPlan(newStamp(), { layoutId: id, ...jobOnTrackPlan(plan, leadId) }),
  );
  // Another tab may have given the plan a car that this draft has never heard of.
  return { layout, plans: jobs.filter((job) => !findInconsistency(layout, job)) };
}

/** All that the owner of a one-lead yard meets of track plans. */
export function TrackPlanOffer(props: OfferProps): ReactElement {
  const { editing, isSaved, showMistake, release } = props;
  const { library, store } = editing;

  async function copy(): Promise<void> {
    if (showMistake()) return;
    const isAgreed = await confirm({
      title: 'Copy as a track plan?',
      message:
        'In the copy the lead is a track like any other, and you can add loops and spurs. The cars come too. This layout and its plans stay as they are.',
      confirm: 'Copy',
    });
    if (!isAgreed) return;
    const item = copyOf(editing, (await loadPlansOf(editing)) ?? []);
    await library.addAll([item]);
    release();
    router.replace(routes.layout(item.layout.id));
  }

  function accept(): void {
    const { draft, editUndoably } = store.getState();
    if (draft.tracks.length >= LIMITS.tracks)
      return showProblem(`A track plan holds ${LIMITS.tracks} tracks at most, counting the lead`);
    if (isSaved)
      return void copy().catch(() =>
        showProblem('Could not save the copy. Free some storage and try again.'),
      );
    announce(editUndoably('Changed to a track plan', () => asTrackPlan(draft, newId())).message);
  }

  return (
    <Option
      icon="trackPlan"
      label={isSaved ? 'Copy as a track plan' : 'Draw a track plan'}
      detail="For a run-round, or spurs both ways"
      onPress={accept}
    />
  );
}

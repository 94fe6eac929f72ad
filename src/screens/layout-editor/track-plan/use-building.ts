import { useState } from 'react';
import { withRowsKept } from '@/drawing/track-plan/moving';
import { isKeyOf } from '@/parts/layout-form/draft';
import type { Wanted } from '@/parts/layout-form/use-form';
import { announce } from '@/ui/announce';
import { dismissToast, showProblem } from '@/ui/toast';
import type { TrackId } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import type { DraftStore } from '../draft-store';
import type { Outcome, PlanDraft } from './edits';

export interface Building {
  chosenId: TrackId;
  choose(id: TrackId): void;
  /** Makes an edit that Undo takes back, and chooses the track that it adds. */
  build(edit: (draft: PlanDraft) => Outcome): void;
}

/** The track being worked on, which follows the form's focus, and the way to change the plan. */
export function useBuilding(store: DraftStore, { tracks }: PlanDraft, wanted?: Wanted): Building {
  // All that were chosen, so that deleting a track or undoing it goes back to the one before.
  const [trail, setTrail] = useState<readonly TrackId[]>([]);
  const choose = (id: TrackId): void =>
    setTrail((old) => [id, ...old.filter((other) => other !== id)]);
  const [followed, setFollowed] = useState<Wanted>();
  if (wanted !== followed) {
    setFollowed(wanted);
    const track = tracks.find(({ id }) => isKeyOf(id, wanted?.key));
    if (track) choose(track.id);
  }

  function build(edit: (draft: PlanDraft) => Outcome): void {
    const { draft, editUndoably } = store.getState();
    const before = draft as PlanDraft;
    const { draft: after, message, added } = edit(before);
    const excess = (['tracks', 'joins'] as const).find((list) => after[list].length > LIMITS[list]);
    if (excess) return showProblem(`A layout holds ${LIMITS[excess]} ${excess} at most`);
    editUndoably(message, () =>
      after.joins === before.joins ? after : withRowsKept(before, after),
    );
    dismissToast();
    announce(message);
    if (added) choose(added);
  }

  const chosenId = trail.find((id) => tracks.some((track) => track.id === id)) ?? tracks[0]!.id;
  return { chosenId, choose, build };
}

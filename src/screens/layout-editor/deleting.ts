import { changed, tidied, withRow } from '@/parts/layout-form/draft';
import type { CarDraft, Draft, TrackDraft } from '@/parts/layout-form/draft';
import type { Library } from '@/storage/library-types';
import { confirm } from '@/ui/confirm';
import { showProblem } from '@/ui/toast';
import { showUndo } from '@/ui/undo';
import { listOf, quoted } from '@/wording/names';
import type { Spot } from '@/yard/layout';
import { usesCar, usesSpot, usesTrack, type Plan } from '@/yard/plan';
import type { Change, DraftStore } from './draft-store';
import { rebaseDraft } from './rebase';

/** Something of a layout that can be deleted, unless a plan uses it. */
export interface Part {
  key: string;
  noun: 'track' | 'car' | 'spot';
  name: string;
  isUsedBy(plan: Plan): boolean;
  remove: Change;
}

const without = <Row extends { id: string }>(rows: readonly Row[], id: string): Row[] =>
  rows.filter((row) => row.id !== id);

export const trackPart = ({ id, name }: TrackDraft): Part => ({
  key: `track ${id}`,
  noun: 'track',
  name,
  isUsedBy: (plan) => usesTrack(plan, id),
  remove: (draft) => tidied({ ...draft, tracks: without(draft.tracks, id) }),
});

export const carPart = ({ id, label }: CarDraft): Part => ({
  key: `car ${id}`,
  noun: 'car',
  name: label,
  isUsedBy: (plan) => usesCar(plan, id),
  remove: (draft) => ({ ...draft, cars: without(draft.cars, id) }),
});

export const spotPart = (trackId: string, { id, name }: Spot): Part => ({
  key: `spot ${trackId} ${id}`,
  noun: 'spot',
  name,
  isUsedBy: (plan) => usesSpot(plan, trackId, id),
  remove: (draft) =>
    withRow(draft, 'tracks', trackId, (track) => {
      const spots = without(track.spots ?? [], id);
      return changed(track, { spots: spots.length > 0 ? spots : undefined });
    }),
});

const partsOf = ({ tracks, cars }: Draft): Part[] => [
  ...tracks.map(trackPart),
  ...tracks.flatMap(({ id, spots = [] }) => spots.map((spot) => spotPart(id, spot))),
  ...cars.map(carPart),
];

export interface Editing {
  library: Library;
  layoutId: string;
  store: DraftStore;
}

/** Undefined when they cannot be read. */
export function loadPlansOf({ library, layoutId }: Editing): Promise<Plan[] | undefined> {
  const entries = [...library.store.getState().planEntries.values()];
  const ids = entries.filter((each) => each.layoutId === layoutId).map(({ id }) => id);
  return library.loadPlans(ids).catch(() => undefined);
}

export const namesOf = (plans: readonly Plan[]): string =>
  listOf(plans.map(({ name }) => quoted(name)));

/** Deletes it with an offer of Undo, or says which plans use it. */
export async function deletePart(editing: Editing, part: Part): Promise<void> {
  const { store } = editing;
  const plans = await loadPlansOf(editing);
  if (!plans) return showProblem('The plans could not be checked, so nothing was deleted');
  const users = plans.filter(part.isUsedBy);
  if (users.length > 0) {
    await confirm({
      title: `This ${part.noun} cannot be deleted`,
      message: `It is used by ${namesOf(users)}. Change or delete what uses it first.`,
      confirm: 'OK',
      cancel: null,
    });
    return;
  }
  const { draft, editUndoably } = store.getState();
  if (!partsOf(draft).some(({ key }) => key === part.key)) return;
  const name = part.name.trim();
  const what = name ? `${part.noun} ${quoted(name)}` : `a ${part.noun}`;
  const { message, undo } = editUndoably(`Deleted ${what}`, part.remove);
  showUndo(message, undo, store);
}

/** A draft from an earlier visit may delete something that a plan has since come to use. */
export async function keepUsedParts(editing: Editing, saved: Draft): Promise<void> {
  const { draft, edit, isRestored } = editing.store.getState();
  if (!isRestored) return;
  const kept = new Set(partsOf(draft).map(({ key }) => key));
  const deleted = partsOf(saved).filter(({ key }) => !kept.has(key));
  if (deleted.length === 0) return;
  // Should they not load, the library still keeps the layout that they need.
  const plans = (await loadPlansOf(editing)) ?? [];
  const used = deleted.filter((part) => plans.some(part.isUsedBy));
  if (used.length === 0) return;
  const lacking = used.reduce((rest, part) => part.remove(rest), saved);
  edit((typed) => rebaseDraft(lacking, saved, typed));
  const names = used.map(({ name }) => quoted(name));
  showProblem(`A plan now uses ${listOf(names, 3)}, which cannot be deleted`);
}

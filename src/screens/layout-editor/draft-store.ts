import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { readDraft, type Draft, type Reading } from '@/screens/shared/layout-form/draft';

export type Edit = (change: (draft: Draft) => Draft) => void;

/** Each card follows its own part of this, so that a key press draws no other card again. */
export type DraftStore = StoreApi<Reading & { draft: Draft; edit: Edit }>;

export const makeDraftStore = (first: Draft): DraftStore =>
  createStore((set) => ({
    ...readDraft(first),
    draft: first,
    edit: (change) =>
      set((old) => {
        const draft = change(old.draft);
        const { errors, ...reading } = readDraft(draft);
        return { ...reading, draft, errors: shallow(errors, old.errors) ? old.errors : errors };
      }),
  }));

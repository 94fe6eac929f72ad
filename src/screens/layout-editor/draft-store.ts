import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { keepDraft, loadDraft } from '@/parts/drafts/drafts';
import { Draft, isSame, tidied } from '@/parts/layout-form/draft';
import { readDraft, type Reading } from '@/parts/layout-form/read-draft';
import { dismissToast } from '@/ui/toast';
import { rebaseDraft } from './rebase';

export type Change = (draft: Draft) => Draft;
export type Edit = (change: Change) => void;

interface Undoable {
  message: string;
  /** Takes that one edit back, and leaves whatever was typed since. */
  undo(): void;
}

interface DraftState extends Reading {
  draft: Draft;
  hasChanges: boolean;
  /** It holds changes from before this visit. */
  isRestored: boolean;
  /** The latest last. */
  undoables: readonly Undoable[];
  edit: Edit;
  editUndoably(message: string, change: Change): Undoable;
  /** Goes back to what is saved. */
  discard(): void;
  /** Stops keeping the draft, once it is saved or discarded. */
  forget(): void;
}

/** Each row follows its own part of this, so that a key press draws nothing else again. */
export type DraftStore = StoreApi<DraftState>;

const Kept = v.object({ base: Draft, draft: Draft });

/** The typing over `base`, which is kept under `key` from one visit to the next. */
export function makeDraftStore(
  key: string,
  base: Draft,
  isNameTaken: (key: string) => boolean,
): DraftStore {
  const kept = loadDraft(key, Kept);
  const first = kept ? rebaseDraft(kept.base, kept.draft, base) : base;
  const isRestored = !isSame(first, base);
  return createStore((set, get) => ({
    ...readDraft(first, isNameTaken),
    draft: first,
    hasChanges: isRestored,
    isRestored,
    undoables: [],
    edit(change) {
      const old = get();
      const draft = change(old.draft);
      const hasChanges = !isSame(draft, base);
      const { errors, measured } = readDraft(draft, isNameTaken);
      keepDraft(key, hasChanges ? { base, draft } : undefined);
      set({
        measured,
        draft,
        hasChanges,
        isRestored: old.isRestored && hasChanges,
        errors: shallow(errors, old.errors) ? old.errors : errors,
      });
    },
    editUndoably(message, change) {
      const { draft: before, edit, undoables } = get();
      const after = tidied(change(before));
      const undoable: Undoable = {
        message,
        undo() {
          if (!get().undoables.includes(undoable)) return;
          edit((draft) => rebaseDraft(after, before, draft));
          set({ undoables: get().undoables.filter((other) => other !== undoable) });
        },
      };
      edit(() => after);
      set({ undoables: [...undoables, undoable] });
      return undoable;
    },
    discard() {
      get().edit(() => base);
      set({ undoables: [] });
    },
    forget() {
      // An Undo still on offer would begin the draft again.
      dismissToast();
      keepDraft(key, undefined);
    },
  }));
}

import * as v from 'valibot';
import { keepDraft, loadDraft } from './drafts';

const KEY = 'last-run';

/** Kept beside the drafts, so that the home screen need load no other plan to find it. */
export const noteLastRun = (planId: string): void => keepDraft(KEY, planId);

export const lastRunPlanId = (): string | undefined => loadDraft(KEY, v.string());

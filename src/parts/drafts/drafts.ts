import { AppState } from 'react-native';
import * as v from 'valibot';
import { keyValues } from '@/device/key-values';
import { showProblem } from '@/ui/toast';

/** Other apps may share a site's storage. */
const PREFIX = 'shunting-planner/draft/';
/** A run of key presses shares one write. */
const WRITE_AFTER_MS = 250;

/** The setup of a plan, of the one that follows it from `step`, or with no plan, of a new one. */
export interface KeptSetup {
  layoutId: string;
  planId?: string;
  step?: number;
}

/** With no id, the draft is of a new one. */
export const draftKeys = {
  layout: (id = 'new'): string => `layout/${id}`,
  setup: ({ layoutId, planId = 'new', step }: KeptSetup): string =>
    `setup/${layoutId}/${planId}${step === undefined ? '' : `/after/${step}`}`,
};

const unwritten = new Map<string, unknown>();
let hasFailed = false;

function writeDrafts(): void {
  const drafts = [...unwritten];
  unwritten.clear();
  try {
    for (const [key, draft] of drafts) {
      if (draft === undefined) keyValues.remove(PREFIX + key);
      else keyValues.set(PREFIX + key, JSON.stringify(draft));
      hasFailed = false;
    }
  } catch {
    if (!hasFailed) showProblem('There is no room to keep this typing. Save it before you leave.');
    hasFailed = true;
  }
}

// The app may never come back from the background. In a browser, that includes a reload.
AppState.addEventListener('change', writeDrafts);

/** Keeps unsaved typing across a restart. Undefined removes it. */
export function keepDraft(key: string, draft: unknown): void {
  if (unwritten.size === 0) setTimeout(writeDrafts, WRITE_AFTER_MS);
  unwritten.set(key, draft);
  if (draft === undefined) writeDrafts();
}

export function loadDraft<Draft>(
  key: string,
  schema: v.GenericSchema<unknown, Draft>,
): Draft | undefined {
  writeDrafts();
  const stored = v.safeParse(
    v.pipe(v.string(), v.parseJson(), schema),
    keyValues.get(PREFIX + key),
  );
  return stored.success ? stored.output : undefined;
}

export const hasDraft = (key: string): boolean => loadDraft(key, v.unknown()) !== undefined;

function keptKeys(): string[] {
  writeDrafts();
  const keys = keyValues.keys().filter((key) => key.startsWith(PREFIX));
  return keys.map((key) => key.slice(PREFIX.length));
}

export const keptSetups = (): KeptSetup[] =>
  keptKeys().flatMap((key) => {
    const [what, layoutId = '', planId, , step] = key.split('/');
    if (what !== 'setup') return [];
    return planId === 'new'
      ? { layoutId }
      : { layoutId, planId, step: step ? Number(step) : undefined };
  });

/** Removes the drafts whose keys name a layout or a plan. Returns what brings them back. */
export function dropDraftsOf(id: string): () => void {
  const dropped = keptKeys()
    .filter((key) => key.split('/').includes(id))
    .map((key) => ({ key, draft: loadDraft(key, v.unknown()) }));
  for (const { key } of dropped) keepDraft(key, undefined);
  return () => dropped.forEach(({ key, draft }) => keepDraft(key, draft));
}

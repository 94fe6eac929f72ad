import * as v from 'valibot';
import { useDraft } from '@/parts/drafts/use-draft';

const Typed = v.record(v.string(), v.string());
/** What the user has typed or picked, by field key. */
export type Typed = Readonly<v.InferOutput<typeof Typed>>;

const Kept = v.object({ source: v.string(), typed: Typed });

/**
 * An import form's typing, which survives a restart. The locomotive's length comes back with any
 * file, and all else with the same `source`.
 */
export function useTyped(source: string): [Typed, (typed: Typed | undefined) => void] {
  const [kept, keep] = useDraft('import-form', Kept);
  const entries = Object.entries(kept?.typed ?? {}).filter(
    ([key]) => kept?.source === source || key === 'loco',
  );
  return [Object.fromEntries(entries), (typed) => keep(typed && { source, typed })];
}

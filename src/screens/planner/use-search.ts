import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { runSliced } from '@/screens/shared/run-sliced';
import type { Answer } from '@/solver/answer';
import { solve } from '@/solver/solve';
import type { Job } from '@/yard/target';

/** Unasked, the search rests after this long, to spare the battery. */
const PATIENCE_MS = 30_000;

export interface Search {
  answer: Answer | undefined;
  isSearching: boolean;
  /** There is nothing more to try. */
  isDone: boolean;
  stop(): void;
  resume(): void;
}

export const hasPlan = (
  answer: Answer | undefined,
): answer is Answer & { status: 'shortest' | 'found' } =>
  answer?.status === 'shortest' || answer?.status === 'found';

/** Solves `job` while the screen is in front. An answer is only ever given for the job it came from. */
export function useSearch(job: Job | null): Search {
  const isFocused = useIsFocused();
  const work = useMemo(() => job && solve(job), [job]);
  const [latest, setLatest] = useState<{ work: unknown; answer: Answer; isDone: boolean }>();
  const [stopped, setStopped] = useState<unknown>();
  const current = work && latest?.work === work ? latest : undefined;
  const isDone = current?.isDone ?? false;
  const isSearching = work !== null && isFocused && !isDone && stopped !== work;

  useEffect(() => {
    if (!work || !isSearching) return;
    let shown: Answer | undefined;
    const rest = setTimeout(() => setStopped(work), PATIENCE_MS);
    const cancel = runSliced(work, ({ value, done = false }) => {
      if (done || value !== shown) setLatest({ work, answer: value, isDone: done });
      shown = value;
    });
    return () => {
      clearTimeout(rest);
      cancel();
    };
  }, [work, isSearching]);

  return {
    answer: current?.answer,
    isSearching,
    isDone,
    stop: () => setStopped(work),
    resume: () => setStopped(undefined),
  };
}

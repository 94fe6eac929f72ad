import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { runSliced } from '@/device/run-sliced';

/** Unasked, the work rests after this long, to spare the battery. */
const PATIENCE_MS = 30_000;

export interface Sliced<Value> {
  latest: Value | undefined;
  isWorking: boolean;
  /** There is nothing more to try. */
  isDone: boolean;
  stop(): void;
  resume(): void;
}

/** Does `work` while the screen is in front. A value is only ever given for the work it came from. */
export function useSliced<Value>(work: Generator<Value, Value, void> | null): Sliced<Value> {
  const isFocused = useIsFocused();
  const [reported, setReported] = useState<{ work: unknown; value: Value; isDone: boolean }>();
  const [stopped, setStopped] = useState<unknown>();
  const current = work && reported?.work === work ? reported : undefined;
  const isDone = current?.isDone ?? false;
  const isWorking = work !== null && isFocused && !isDone && stopped !== work;

  useEffect(() => {
    if (!work || !isWorking) return;
    let shown: Value | undefined;
    const rest = setTimeout(() => setStopped(work), PATIENCE_MS);
    const cancel = runSliced(work, ({ value, done = false }) => {
      if (done || value !== shown) setReported({ work, value, isDone: done });
      shown = value;
    });
    return () => {
      clearTimeout(rest);
      cancel();
    };
  }, [work, isWorking]);

  return {
    latest: current?.value,
    isWorking,
    isDone,
    stop: () => setStopped(work),
    resume: () => setStopped(undefined),
  };
}

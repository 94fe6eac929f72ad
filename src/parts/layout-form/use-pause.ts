import { useEffect, useState } from 'react';

const PAUSE_MS = 900;

/** Whether a text has stood unchanged for a moment. What is half typed deserves no complaint. */
export function useHasPaused(text: string, isWatched: boolean): boolean {
  const [paused, setPaused] = useState(text);
  useEffect(() => {
    if (!isWatched) return;
    const timer = setTimeout(() => setPaused(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, isWatched]);
  return paused === text;
}

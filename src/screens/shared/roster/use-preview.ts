import { useState } from 'react';
import {
  firstChoices,
  previewRoster,
  type Choices,
  type PreviewRow,
} from '@/transfer/roster/preview';
import type { Roster } from '@/transfer/roster/roster';
import type { Car } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';

export interface Preview {
  roster: Roster;
  choices: Choices;
  choose(change: Partial<Choices>): void;
  rows: readonly PreviewRow[];
  badRows: readonly PreviewRow[];
  cars: Omit<Car, 'id'>[];
  /** How many of them the layout has no room for. */
  excess: number;
  isReady: boolean;
}

/** `taken` are the labels of the layout that the cars will join. */
export function usePreview(roster: Roster, taken: readonly string[]): Preview {
  const [choices, setChoices] = useState(() => firstChoices(roster));
  const rows = previewRoster(roster, choices, taken);
  const cars = rows.flatMap(({ car }) => car ?? []);
  const badRows = rows.filter(({ car, isLeftOut }) => !car && !isLeftOut);
  const excess = Math.max(0, taken.length + cars.length - LIMITS.cars);
  return {
    roster,
    choices,
    choose: (change) => setChoices({ ...choices, ...change }),
    rows,
    badRows,
    cars,
    excess,
    isReady: cars.length > 0 && badRows.length === 0 && excess === 0,
  };
}

import { usePlanEntries } from '@/storage/hooks';

/** The names that a layout's plans have, which no other may be given. */
export const usePlanNames = (layoutId: string): string[] =>
  usePlanEntries(layoutId).map(({ name }) => name);

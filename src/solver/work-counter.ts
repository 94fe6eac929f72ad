/** Counts work in place of a clock, so that a search pauses often and is still repeatable. */
export interface WorkCounter {
  work: number;
}

/** About half a millisecond on Hermes. One unit is one look-up of a pile. */
export const WORK_A_SLICE = 3000;

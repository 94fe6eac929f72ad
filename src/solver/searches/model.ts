import type { Progress } from './progress';
import type { Random } from './random';
import type { WorkCounter } from './slices';

/** A whole number that only its model can read. Those of a proof must fit in 32 bits. */
export type Move = number;
/** No move has this number. */
export const NO_MOVE: Move = 0;

/**
 * All that the searches know of a problem. Every move counts as one. Every generator pauses after
 * each slice of work.
 */
export interface Model<Position = unknown> {
  /**
   * The bound at the start. A position's bound is never more than the moves that a shortest plan
   * through it still needs, and is 0 only when it is finished. It may be Infinity where there is no way on.
   */
  bound: number;
  /** The proofs to try, in turn. */
  proofs: readonly Proof[];
  /** Their share of the work while the best plan is `gap` over the lower bound. Beams have the rest. */
  proofShare(gap: number): number;
  /** How often a beam that stalls is carried on, where that should not be the usual dozen. */
  rescues?(hasPlan: boolean): number;
  /** The slices for lightening a proven plan: a share of those that it took, and at least so many. */
  lightening?: { share?: number; least?: number };
  makeProofSpace(visitor: Visitor): ProofSpace;
  makeGuide(random: Random): Guide<Position>;
  /** Finishes a plan without searching, if it knows a way in fewer than `toBeat` moves in all. */
  recipe?: (opening: readonly Move[], toBeat: number) => Generator<void, Move[] | null>;
  /** Offers shorter plans that it makes from the best one, until it finds no more. */
  polish?: (progress: Progress) => Generator<void, void>;
}

export type Proof = 'best-first' | 'both-ends';

/** A search's side of a space: it hears of the moves that lead under both of its ceilings. */
export interface Visitor {
  boundCeiling: number;
  costCeiling: number;
  /** It wants every move, and reads no bound or cost, so the space need not work them out. */
  isExhaustive?: boolean;
  /** It cares how much handling a move takes, so no move is as good as another that takes less. */
  weighsHandling?: boolean;
  /** All but the move are of the position after it. Equal positions have equal hashes. */
  visit(move: Move, hash: number, bound: number, cost: number): void;
}

/** The positions of a model, for one search, with whatever that search makes it cache. */
interface Space<Position> {
  counter: WorkCounter;
  hashOf(position: Position): number;
  /**
   * Visits the moves from a position. It may leave out those that no shortest plan makes straight
   * after `last`.
   */
  expand(position: Position, last: Move): Generator<void, void>;
}

/** A position as a fixed count of 32-bit numbers, which no other position has. */
export type Key = number[];

/** For the time of each visit, `expand` changes the key that it was given to the one after the move. */
export interface ProofSpace extends Space<Key> {
  start(): Generator<void, Key>;
  /** The memory that its caches take, roughly. Infinity once it has had to leave a move out. */
  bytes(): number;
  /** Only where moves can be undone, which the proof from both ends needs. */
  backwards?: {
    /** Every finished position, or null when they cannot be listed. */
    goals(): Generator<void, Key[] | null>;
    undo(move: Move, before: Key): Move;
  };
}

/** It gives each position a cost, a guess at the moves that are left, and may skip unlikely moves. */
export interface BeamSpace<Position> extends Space<Position> {
  positionAfter(opening: readonly Move[]): Generator<void, Position>;
  play(position: Position, move: Move): Position;
  /** The labour of a move. Of two plans with equally few moves, the one with less is better. */
  handlingOf(position: Position, move: Move): number;
}

/** Steers a beam, and those that carry on where it stalled. */
export interface Guide<Position> {
  /** Each space guesses a little differently, so that no two beams make the same mistakes. */
  makeSpace(visitor: Visitor, width: number): BeamSpace<Position>;
  /** Turns the later spaces towards what is still unfinished here. */
  learnFrom(stalled: Position): Generator<void, void>;
}

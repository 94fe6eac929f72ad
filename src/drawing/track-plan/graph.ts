import type { Join, Track, TrackId } from '@/yard/layout';
import { columnsOf } from './columns';

/** All that an arrangement depends on. */
export interface Shape {
  tracks: readonly Pick<Track, 'id' | 'row'>[];
  joins?: readonly Join[];
}

/** What takes a cell of the grid: a track, or a link on its way past a column. */
export interface Node {
  trackId?: TrackId;
  /** Where an oval turns back. It counts for crossings, but takes no cell. */
  isTurn?: boolean;
  column: number;
  /** The row that is stored with the track. */
  kept?: number;
  /** Its neighbours in the next column on each side. */
  left: Node[];
  right: Node[];
  /** The row that it would take if crossings did not matter. */
  wished: number;
  /** Its place in its column from the top, or -1 until it has one. */
  place: number;
  row: number;
}

/** A join as the nodes that it passes, from its left track to its right one. */
export interface Route {
  join: Join;
  isClosing: boolean;
  nodes: Node[];
}

export interface Graph {
  /** The tracks come first, in their own order. */
  nodes: Node[];
  routes: Route[];
}

export const neighboursOf = ({ left, right }: Node): Node[] => [...right, ...left];

export const isSpur = ({ left, right }: Node): boolean => left.length + right.length === 1;

export function graphOf({ tracks, joins = [] }: Shape): Graph {
  const nodes: Node[] = [];
  function add(column: number, facts?: Partial<Node>): Node {
    const node = { column, left: [], right: [], wished: 0, place: -1, row: 0, ...facts };
    nodes.push(node);
    return node;
  }
  const trackIds = new Set(tracks.map(({ id }) => id));
  const whole = joins.filter(({ left, right }) => trackIds.has(left) && trackIds.has(right));
  const { columnOf, closing } = columnsOf([...trackIds], whole);
  const byId = new Map(
    tracks.map(({ id, row }) => [id, add(columnOf.get(id)!, { trackId: id, kept: row })]),
  );

  const routes = whole.map((join): Route => {
    const [from, to] = [byId.get(join.left)!, byId.get(join.right)!];
    const isClosing = closing.has(join);
    const way = [from];
    if (isClosing) {
      way.push(add(from.column + 1, { isTurn: true }));
      for (let column = from.column; column >= to.column; column--) way.push(add(column));
      way.push(add(to.column - 1, { isTurn: true }));
    } else for (let column = from.column + 1; column < to.column; column++) way.push(add(column));
    way.push(to);
    way.slice(1).forEach((node, index) => {
      const last = way[index]!;
      const [left, right] = last.column < node.column ? [last, node] : [node, last];
      left.right.push(right);
      right.left.push(left);
    });
    return { join, isClosing, nodes: way };
  });
  return { nodes, routes };
}

/** A node, and the one that it was reached from, unless it is the first of its group. */
export type Visit = [node: Node, from?: Node];

/** Every node once, depth first from each of `starts`. The neighbour of the least `rank` is taken first. */
export function walk(
  starts: readonly Node[],
  rank: (next: Node, visit: Visit, seen: ReadonlySet<Node>) => number,
): Visit[] {
  const seen = new Set<Node>();
  const visits: Visit[] = [];
  const waiting = starts.map((node): Visit => [node]).reverse();
  for (let visit = waiting.pop(); visit; visit = waiting.pop()) {
    const [node] = visit;
    if (seen.has(node)) continue;
    seen.add(node);
    visits.push(visit);
    const ranked = neighboursOf(node)
      .filter((next) => !seen.has(next))
      .map((next, index) => ({ next, index, rank: rank(next, visit, seen) }))
      .sort((a, b) => b.rank - a.rank || b.index - a.index);
    for (const { next } of ranked) waiting.push([next, node]);
  }
  return visits;
}

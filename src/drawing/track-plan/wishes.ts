import { isSpur, neighboursOf, walk, type Graph, type Node, type Visit } from './graph';

/** How far from its neighbour's row a node looks for a free cell, downwards first. */
const NEARBY = [0, 1, -1, 2, -2];

/** The main line is what goes straight on, leads further, and has the fewest turnouts of its own. */
function mainLineFirst(next: Node, [node, from]: Visit): number {
  const turnsBack = from !== undefined && next.column === from.column && !node.isTurn;
  const turnouts = next.trackId === undefined ? 9 : next.left.length + next.right.length;
  return Number(turnsBack) * 1000 + Number(isSpur(next)) * 100 + Math.min(turnouts, 9);
}

/**
 * Gives each node the free row nearest to its neighbour's, and a group that is joined to nothing the
 * rows under all others. Returns the order in which they chose: the main line first.
 */
export function wishRows({ nodes }: Graph): Visit[] {
  const taken = new Set<string>();
  const done = new Set<Node>();
  const lowest = new Map<number, number>();
  function take(node: Node, row: number): void {
    node.wished = row;
    done.add(node);
    if (node.isTurn) return;
    taken.add(`${node.column} ${row}`);
    lowest.set(node.column, Math.max(row, lowest.get(node.column) ?? row));
  }
  const kept = nodes.filter((node) => node.kept !== undefined);
  for (const node of kept) take(node, node.kept!);

  const visits = walk([...kept, ...nodes], mainLineFirst);
  let top = 0;
  for (const [node, from] of visits) {
    if (node.kept !== undefined) continue;
    if (!from) top = Math.max(-1, ...lowest.values()) + 1;
    const isFree = (row: number): boolean => row >= top && !taken.has(`${node.column} ${row}`);
    const beside = from?.wished ?? top;
    // Of the joins at an end, the first is the line straight on.
    const level = neighboursOf(node).filter((other) => done.has(other));
    const rows = [...level.map(({ wished }) => wished), ...NEARBY.map((by) => beside + by)];
    const nearby = node.isTurn ? beside : rows.find(isFree);
    take(node, nearby ?? (lowest.get(node.column) ?? top) + 1);
  }
  return visits;
}

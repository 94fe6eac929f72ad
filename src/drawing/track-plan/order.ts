import { isSpur, neighboursOf, walk, type Graph, type Node, type Visit } from './graph';

/** What it costs to change the order of two tracks that have rows. A crossing costs 1. */
const SWAP = 1 / 1024;
/** Pairs of nodes that a search may compare beyond its first answer: some milliseconds' worth. */
const BUDGET = 40_000;
/** No real plan has more, and a search of them would take too long. */
const MOST_SEARCHED = 1200;

export interface Order {
  /** The nodes of each column, from the top. */
  columns: Node[][];
  crossings: number;
}

/** What closes a loop or ends at once comes first, so that a wrong choice shows soon after it is made. */
function nearestFirst(next: Node, _: Visit, seen: ReadonlySet<Node>): number {
  return neighboursOf(next).filter((other) => !seen.has(other)).length;
}

function crossingsAt(uppers: readonly Node[], lowers: readonly Node[]): number {
  let count = 0;
  for (const upper of uppers)
    for (const lower of lowers) if (lower.place >= 0 && upper.place > lower.place) count++;
  return count;
}

function costOf(upper: Node, lower: Node, swap: number): number {
  const isSwapped = upper.kept !== undefined && lower.kept !== undefined && upper.kept > lower.kept;
  const crossings = crossingsAt(upper.left, lower.left) + crossingsAt(upper.right, lower.right);
  return crossings + (isSwapped ? swap : 0);
}

/** The places between two lines that run on past a dead end's buffer, as the sides of a loop do. */
function enclosedPlaces(node: Node, column: readonly Node[]): [first: number, last: number] {
  const buffer = node.left.length === 0 ? 'left' : 'right';
  const runsOn = column.map((other) => node[buffer].length === 0 && other[buffer].length > 0);
  return [runsOn.indexOf(true) + 1, runsOn.lastIndexOf(true)];
}

/** The places that a node could take in its column: the cheapest, then outside loops, then near its wish. */
function placesFor(node: Node, column: readonly Node[], swap: number): [number, number][] {
  const costs = [0];
  for (const other of column) costs.push(costs[costs.length - 1]! + costOf(other, node, swap));
  for (let place = column.length - 1, below = 0; place >= 0; place--)
    costs[place]! += below += costOf(node, column[place]!, swap);
  const wished = column.filter((other) => other.wished <= node.wished).length;
  const [first, last] = enclosedPlaces(node, column);
  const farness = (place: number): number =>
    Math.abs(place - wished - 0.25) + (place >= first && place <= last ? column.length : 0);
  return costs
    .map((cost, place): [number, number] => [place, cost])
    .sort(([a, aCost], [b, bCost]) => (aCost === bCost ? farness(a) - farness(b) : aCost - bCost));
}

function renumber(column: readonly Node[], from = 0): void {
  for (let place = from; place < column.length; place++) column[place]!.place = place;
}

const columnsFor = (nodes: readonly Node[]): Node[][] =>
  Array.from(
    { length: nodes.reduce((most, { column }) => Math.max(most, column), 0) + 2 },
    () => [],
  );

/** Branch and bound, adding one node at a time. It finds only what costs less than `bound`. */
function search(nodes: readonly Node[], swap: number, bound: number): Order | undefined {
  const columns = columnsFor(nodes);
  let best: Order | undefined;
  let budget = BUDGET + nodes.length ** 2 / 2;
  function add(index: number, cost: number): void {
    const node = nodes[index];
    if (!node) {
      best = { columns: columns.map((column) => [...column]), crossings: Math.floor(cost) };
      bound = cost;
      return;
    }
    // An oval's turn may lie to the left of the first column.
    const column = columns[node.column + 1]!;
    budget -= column.length + 4;
    for (const [place, more] of placesFor(node, column, swap)) {
      if (cost + more >= bound || (budget < 0 && bound < Infinity)) break;
      column.splice(place, 0, node);
      renumber(column, place);
      add(index + 1, cost + more);
      column.splice(place, 1);
      renumber(column, place);
    }
    node.place = -1;
  }
  add(0, 0);
  return best;
}

function asWished(nodes: readonly Node[]): Order {
  const columns = columnsFor(nodes);
  for (const node of nodes) columns[node.column + 1]!.push(node);
  for (const column of columns) column.sort((a, b) => a.wished - b.wished);
  return { columns, crossings: 0 };
}

/** Orders each column for the fewest crossings. Tracks with rows keep their order, unless they `maySwap`. */
export function orderColumns({ nodes }: Graph, maySwap: boolean): Order {
  const walked = walk(nodes, nearestFirst).map(([node]) => node);
  const isFixed = (node: Node): boolean => !maySwap && node.kept !== undefined;
  const turns = [...walked.filter(isFixed), ...walked.filter((node) => !isFixed(node))];
  // A spur can keep outside a loop only if the loop is there first, but a large plan is solved sooner without.
  const isLate = (node: Node): boolean => isSpur(node) && !isFixed(node);
  const spursLast = [...turns.filter((node) => !isLate(node)), ...turns.filter(isLate)];
  const swap = maySwap ? SWAP : Infinity;
  const order =
    nodes.length > MOST_SEARCHED
      ? asWished(nodes)
      : (search(spursLast, swap, 1) ?? search(turns, swap, 1) ?? search(turns, swap, Infinity)!);
  for (const column of order.columns) renumber(column);
  return order;
}

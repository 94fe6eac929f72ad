import { clamp } from '../box';
import type { Node, Visit } from './graph';

/** Nodes that share a row, with straight links between them, and the rows that are open to them. */
interface Run {
  nodes: Node[];
  least: number;
  most: number;
}

type Link = [left: Node, right: Node];

/** Each node by itself, with the rows that it could take and move no track that has a row. */
function singleRuns(columns: readonly Node[][]): Map<Node, Run> {
  const runs = new Map<Node, Run>();
  for (const column of columns) {
    let [least, most] = [-Infinity, Infinity];
    for (const node of column) {
      least = node.kept ?? least + 1;
      runs.set(node, { nodes: [node], least, most });
    }
    for (const node of [...column].reverse()) {
      const run = runs.get(node)!;
      most = node.kept ?? most - 1;
      run.most = Math.max(most, run.least);
    }
  }
  return runs;
}

/** Those that were wished straight first, then those far from any track. */
function linksByClaim(visits: readonly Visit[]): Link[] {
  const links = visits.flatMap(([left]) => left.right.map((right): Link => [left, right]));
  const claimOf = ([left, right]: Link): number =>
    left.wished === right.wished ? 0 : (left.trackId ?? right.trackId) === undefined ? 1 : 2;
  const drawn = links.filter(([left, right]) => !left.isTurn && !right.isTurn);
  return [0, 1, 2].flatMap((claim) => drawn.filter((link) => claimOf(link) === claim));
}

/** Makes as many links straight as can be. Two straight links cannot cross, or share an end. */
function straighten(columns: readonly Node[][], visits: readonly Visit[]): Map<Node, Run> {
  const runs = singleRuns(columns);
  const straight = columns.map((): Link[] => []);
  for (const [left, right] of linksByClaim(visits)) {
    const [a, b] = [runs.get(left)!, runs.get(right)!];
    const [least, most] = [Math.max(a.least, b.least), Math.min(a.most, b.most)];
    const beside = straight[left.column + 1]!;
    const isInTheWay = ([l, r]: Link): boolean =>
      (l.place - left.place) * (r.place - right.place) <= 0;
    if (least > most || beside.some(isInTheWay)) continue;
    beside.push([left, right]);
    const run = { nodes: [...a.nodes, ...b.nodes], least, most };
    for (const node of run.nodes) runs.set(node, run);
  }
  return runs;
}

/** Closes up the rows that nothing is in. */
function closeUp(nodes: readonly Node[]): number {
  const used = [...new Set(nodes.map(({ row }) => row))].sort((a, b) => a - b);
  const ranks = new Map(used.map((row, rank) => [row, rank]));
  for (const node of nodes) node.row = ranks.get(node.row)!;
  return used.length;
}

/**
 * Gives each node a row, in its column's order: a track its own if it can, and anything else the
 * nearest to its neighbour's. Returns how many rows there are.
 */
export function assignRows(ordered: readonly Node[][], visits: readonly Visit[]): number {
  const columns = ordered.map((column) => column.filter(({ isTurn }) => !isTurn));
  for (const column of columns) column.forEach((node, place) => (node.place = place));
  const runs = straighten(columns, visits);
  for (const run of runs.values()) [run.least, run.most] = [-Infinity, Infinity];

  /** Tells the runs below (1) or above (-1) a run which rows are left to them. */
  function narrow(first: Run, way: 1 | -1): void {
    const limit = way > 0 ? 'least' : 'most';
    const changed = new Set([first]);
    for (const run of changed) {
      changed.delete(run);
      for (const { column, place } of run.nodes) {
        const next = runs.get(columns[column + 1]![place + way]!);
        if (!next || way * (next[limit] - run[limit]) >= 1) continue;
        next[limit] = run[limit] + way;
        changed.add(next);
      }
    }
  }

  const settled = new Set<Run>();
  let lowest = -1;
  function settle(node: Node, wanted: number): void {
    const run = runs.get(node);
    if (!run) node.row = wanted;
    if (!run || settled.has(run)) return;
    settled.add(run);
    const row = (run.least = run.most = clamp(wanted, run.least, run.most));
    for (const each of run.nodes) each.row = row;
    lowest = Math.max(lowest, row);
    narrow(run, 1);
    narrow(run, -1);
  }
  const kept = [...runs.keys()].filter((node) => node.kept !== undefined);
  kept.sort((a, b) => a.kept! - b.kept! || a.place - b.place);
  for (const node of kept) settle(node, node.kept!);
  for (const [node, from] of visits) settle(node, from?.row ?? lowest + 1);
  return closeUp([...runs.keys()]);
}

import type { Join, TrackId } from '@/yard/layout';
import { graphOf, type Node, type Shape } from './graph';
import { orderColumns } from './order';
import { assignRows } from './rows';
import { wishRows } from './wishes';

export interface Cell {
  column: number;
  row: number;
}

/** A join, and the cells from its left track's to its right track's. No track is in those between. */
export interface Way {
  join: Join;
  /** It closes an oval: it turns back after its first cell, and again before its last. */
  isClosing: boolean;
  cells: readonly Cell[];
}

/** A track plan on a grid, as it is stored: a flip mirrors only the drawing. */
export interface Arrangement {
  cells: ReadonlyMap<TrackId, Cell>;
  ways: readonly Way[];
  columnCount: number;
  rowCount: number;
  crossings: number;
}

const cellOf = ({ column, row }: Node): Cell => ({ column, row });

/**
 * Columns follow from the joins, the order within each from a search for the fewest crossings, and
 * rows from that order. With `maySwap`, tracks give up their stored order to save a crossing.
 */
export function arrange(shape: Shape, maySwap = false): Arrangement {
  const graph = graphOf(shape);
  const visits = wishRows(graph);
  const { columns, crossings } = orderColumns(graph, maySwap);
  const rowCount = assignRows(columns, visits);
  const tracks = graph.nodes.slice(0, shape.tracks.length);
  return {
    cells: new Map(tracks.map((node) => [node.trackId!, cellOf(node)])),
    ways: graph.routes.map(({ nodes, ...route }) => ({
      ...route,
      cells: nodes.filter(({ isTurn }) => !isTurn).map(cellOf),
    })),
    columnCount: Math.max(0, ...tracks.map(({ column }) => column)) + 1,
    rowCount,
    crossings,
  };
}

const known = new WeakMap<readonly Join[], { key: string; arrangement: Arrangement }>();
const NO_JOINS: readonly Join[] = [];

/** As `arrange`, but worked out again only when a join, a track or a row has changed. */
export function arrangementOf(shape: Shape): Arrangement {
  const { tracks, joins = NO_JOINS } = shape;
  const key = tracks.map(({ id, row }) => `${id} ${row}`).join();
  const last = known.get(joins);
  if (last?.key === key) return last.arrangement;
  const arrangement = arrange(shape);
  known.set(joins, { key, arrangement });
  return arrangement;
}

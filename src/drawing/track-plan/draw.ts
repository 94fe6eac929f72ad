import { asSeen } from '@/yard/layout';
import { straddledTracks } from '@/yard/state';
import { coveredTracks } from '@/yard/track-plan/train';
import type { Drawing, Subject } from '../drawing';
import type { Sizes } from '../sizes';
import { gridFor, rowsFor } from './frame';
import { linksOf } from './links';
import { pieceOf, placeTrack, type Piece, type Plot } from './track';
import { widthsOf, type Span } from './widths';

/** Tracks in columns and rows, with the turnouts between the columns and each plate under its rail. */
export function drawTrackPlan(subject: Subject, sizes: Sizes): Drawing {
  const { layout, state } = subject;
  const grid = gridFor(layout, subject.only);
  const rows = rowsFor(layout, grid, sizes);
  const pieces = Array.from(grid.cells.keys(), (id) => pieceOf(subject, id, sizes));
  const { columns, width, share, wantedWidth } = widthsOf(grid, pieces, sizes);

  const seen = ({ left, right }: Span): Span =>
    layout.isFlipped ? { left: width - right, right: width - left } : { left, right };
  const middleOfGutter = (gutter: number): number => {
    const [before, after] = [columns[gutter - 1], columns[gutter]];
    return before && after ? (before.right + after.left) / 2 : before ? width : 0;
  };
  function plotOf({ id, joins }: Piece): Plot {
    const isAlone = joins.left.length + joins.right.length === 0;
    const { first, last } = grid.reaches.get(id)!;
    const edge = first === 0 ? 'left' : last === grid.columnCount - 1 ? 'right' : undefined;
    return {
      span: seen({ left: columns[first]!.left, right: columns[last]!.right }),
      area: seen({ left: middleOfGutter(first), right: middleOfGutter(last + 1) }),
      row: rows[grid.cells.get(id)!.row]!,
      edge: edge && (first === last || isAlone) ? asSeen(layout, edge) : undefined,
      share,
    };
  }
  const tracks = pieces.map((piece) => placeTrack(subject, piece, plotOf(piece), sizes));

  const frame = { grid, sizes, columns, width, ys: rows.map(({ y }) => y) };
  const lastRow = rows[rows.length - 1];
  return {
    sizes,
    width,
    height: (lastRow ? lastRow.top + lastRow.height : 0) + sizes.margin,
    scaledWidth: wantedWidth,
    hasColumns: true,
    tracks,
    links: linksOf(layout, frame, tracks),
    underTrain: straddledTracks(state).length > 0 ? coveredTracks(state) : undefined,
  };
}

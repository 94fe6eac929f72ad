import type { TrackId } from '@/yard/layout';
import { freeOn, isInReach, standingPlaces, trainOf } from '@/yard/rules';
import { carsOn } from '@/yard/state';
import { clamp, type Point } from './box';
import { drawCut } from './cars';
import type { Drawing, DrawnLink, DrawnTrack, Subject } from './drawing';
import type { Sizes } from './sizes';

/** In cars' heights. The locomotive keeps near its own shape, whatever length it was given. */
const LOCO_WIDTH = { least: 1.55, most: 2 };

/** A track whose rail does not yet know how wide the drawing is. */
interface Row extends Pick<DrawnTrack, 'id' | 'cars' | 'carsLeft'> {
  top: number;
  y: number;
  left: number;
  carsRight: number;
  freeWidth: number;
}

/**
 * The lead on the left and the tracks as rows. The lead is a stub that holds the locomotive or, where
 * cars may wait on it, a row of its own that folds back to the turnouts.
 */
export function drawLeadYard(subject: Subject, sizes: Sizes): Drawing {
  const { layout, rules, state, only } = subject;
  const { margin, curve, scale, carHeight, plateHeight, captionHeight } = sizes;
  const railDown = plateHeight + sizes.badgeHeight + carHeight;
  const rowHeight = railDown + captionHeight;
  const locoWidth = Math.round(
    clamp(layout.locoLength * scale, LOCO_WIDTH.least * carHeight, LOCO_WIDTH.most * carHeight),
  );

  function rowOf(id: TrackId, top: number, left: number, ahead = 0): Row {
    const y = top + railDown;
    const carsLeft = left + ahead;
    const cars = drawCut(layout, carsOn(state, id), { x: carsLeft, y }, sizes);
    const carsRight = cars.reduce((right, car) => right + car.width, carsLeft);
    const freeWidth = Math.max(0, freeOn(subject, id)) * scale;
    return { id, top, y, left, cars, carsLeft, carsRight, freeWidth };
  }

  const leadId = trainOf(subject).trackId;
  const isFolded = standingPlaces(layout, rules).includes(leadId);
  const lead = rowOf(leadId, margin / 2, margin, locoWidth);
  if (!isFolded) lead.freeWidth = 0;
  const foldY = lead.top + rowHeight + curve / 4;
  const ladderX = isFolded ? margin + curve / 2 : lead.carsRight + curve * 0.75;
  const tracks = layout.tracks.filter(({ id }) => !only || only.includes(id));
  const firstTop = lead.top + (isFolded ? rowHeight + curve / 2 : 0);
  const rows = tracks.map(({ id }, index) =>
    rowOf(id, firstTop + index * rowHeight, ladderX + curve * 1.25),
  );

  const endRoom = (row: Row): number => margin + (row === lead ? curve : sizes.railWidth);
  const needs = (row: Row): number =>
    row.carsRight + Math.min(row.freeWidth, sizes.spare) + endRoom(row);
  const width = Math.max(sizes.width, ...[lead, ...rows].map(needs));
  const railOf = (row: Row): DrawnTrack['rail'] => ({
    left: row.left,
    right: Math.min(row.carsRight + row.freeWidth, width - endRoom(row)),
    y: row.y,
    isShortened: row.carsRight + row.freeWidth > width - endRoom(row) + 2 * curve,
  });

  function drawRow(row: Row, buffers: DrawnTrack['buffers']): DrawnTrack {
    const { id, top, left, cars, carsLeft } = row;
    const plateWidth = (sizes.width || width) - left - margin;
    const area = { x: 0, y: top, width, height: rowHeight };
    const plate = { x: left, y: top, width: plateWidth, height: plateHeight };
    return { id, area, plate, rail: railOf(row), buffers, cars, carsLeft };
  }

  const leadRow = drawRow(lead, []);
  const stub = {
    area: { ...leadRow.area, width: ladderX + curve },
    plate: { ...leadRow.plate, width: ladderX + curve - margin, isBrief: true },
  };
  const leadEnd = { x: leadRow.rail.right, y: lead.y };
  const toLadder: Point[] = isFolded
    ? [
        { x: leadEnd.x + curve, y: lead.y },
        { x: leadEnd.x + curve, y: foldY },
        { x: ladderX, y: foldY },
      ]
    : [{ x: ladderX, y: lead.y }];
  const linkTo = ({ id, left, y }: Row): DrawnLink => ({
    from: leadId,
    to: id,
    corners: [leadEnd, ...(y === lead.y ? [] : [...toLadder, { x: ladderX, y }]), { x: left, y }],
  });

  const drawnRows = rows.map((row) =>
    drawRow(row, isInReach(layout, row.id) ? ['right'] : ['left', 'right']),
  );
  const [first] = drawnRows;
  if (first && !isFolded)
    first.area = { ...first.area, x: stub.area.width, width: width - stub.area.width };
  return {
    sizes,
    width,
    height: Math.max(rowHeight, firstTop + rows.length * rowHeight) + margin / 2,
    tracks: [isFolded ? leadRow : { ...leadRow, ...stub }, ...drawnRows],
    links: rows.filter(({ id }) => isInReach(layout, id)).map(linkTo),
    locomotive: { kind: 'locomotive', x: margin, y: lead.y, width: locoWidth, height: carHeight },
  };
}

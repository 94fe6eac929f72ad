import type { Point } from '@/drawing/box';
import type { Drawing, DrawnCar, DrawnLink, DrawnTrack } from '@/drawing/drawing';

/** As much of a track as fits across a page. */
export interface TrackLine extends DrawnTrack {
  isContinued: boolean;
  /** How many cars lie beyond this line, and are in no other. */
  leftOut: number;
}

export interface WrappedDrawing extends Drawing {
  tracks: readonly TrackLine[];
}

/** Lines that end by `end`, one under another from the track's own place, parted between cars. */
function linesOf(track: DrawnTrack, end: number, mostCars: number): TrackLine[] {
  const { area, rail, buffers } = track;
  const lines: { back: number; cars: DrawnCar[] }[] = [{ back: 0, cars: [] }];
  for (const car of track.cars.slice(0, mostCars)) {
    const { back, cars } = lines[lines.length - 1]!;
    if (cars.length === 0 || car.x + car.width - back <= end) cars.push(car);
    else lines.push({ back: car.x - track.carsLeft, cars: [car] });
  }
  return lines.map(({ back, cars }, index) => {
    const isContinued = index > 0;
    const isLast = index === lines.length - 1;
    const leftOut = isLast ? Math.max(0, track.cars.length - mostCars) : 0;
    const line = {
      ...track,
      isContinued,
      leftOut,
      cars: cars.map((car) => ({ ...car, x: car.x - back })),
      rail: { ...rail, right: Math.min(rail.right - back, end) },
      buffers: buffers.filter((side) => (side === 'left' ? !isContinued : isLast && !leftOut)),
    };
    return lowered(line, index * area.height);
  });
}

function lowered(line: TrackLine, by: number): TrackLine {
  const lower = <Part extends { y: number }>(part: Part): Part => ({ ...part, y: part.y + by });
  const { area, plate, rail, cars } = line;
  return {
    ...line,
    area: lower(area),
    plate: lower(plate),
    rail: lower(rail),
    cars: cars.map(lower),
  };
}

/** The drawing within its sizes' width: a long track goes on directly below, for `mostCars`. */
export function wrapped(drawing: Drawing, mostCars: number): WrappedDrawing {
  const { width, margin, curve } = drawing.sizes;
  const rows = drawing.tracks.map((track) => {
    const hasCurve = drawing.links.some(({ from }) => from === track.id);
    const lines = linesOf(track, width - margin - (hasCurve ? curve : 0), mostCars);
    return { track, lines, added: (lines.length - 1) * track.area.height };
  });
  const addedAbove = (y: number): number =>
    rows.reduce((sum, { track, added }) => (track.rail.y < y ? sum + added : sum), 0);

  /** A link leaves from the end of its track's last line. */
  function moved(link: DrawnLink): DrawnLink {
    const { track, lines, added } = rows.find((row) => row.track.id === link.from)!;
    const back = track.rail.right - lines[lines.length - 1]!.rail.right;
    const corners = link.corners.map(({ x, y }): Point => ({
      x: x >= track.rail.right ? x - back : x,
      y: y + addedAbove(y) + (y === track.rail.y ? added : 0),
    }));
    return { ...link, corners };
  }

  return {
    ...drawing,
    width,
    height: drawing.height + addedAbove(Infinity),
    tracks: rows.flatMap(({ track, lines }) =>
      lines.map((line) => lowered(line, addedAbove(track.rail.y))),
    ),
    links: drawing.links.map(moved),
  };
}

/** Across from the vehicle's middle, and up from the rail. A third number rounds the corner. */
export type Point = readonly [x: number, y: number, radius?: number];

/** In tenths of a point, written as briefly as SVG allows. */
const numbers = (...tenths: number[]): string =>
  tenths
    .map((value) => value / 10)
    .join(' ')
    .replace(/\b0\./g, '.')
    .replace(/ -/g, '-');

function towards([x, y, radius = 0]: Point, [toX, toY]: Point): Point {
  const share = Math.min(0.5, radius / Math.hypot(toX - x, toY - y));
  return [x + (toX - x) * share, y + (toY - y) * share];
}

/**
 * Writes path data in relative commands, so that one text serves wherever a vehicle stands. It
 * starts from the vehicle's left end, on the rail. Corners go anticlockwise, so that shapes which
 * overlap leave no hole.
 */
export class Pen {
  d = '';
  private x = 0;
  private y = 0;

  /** `unit` is the size of one unit, and `middle` is half the vehicle's width, both in points. */
  constructor(
    private readonly unit: number,
    private readonly middle: number,
  ) {}

  /** Rounds the place and not the step, so that errors do not add up. */
  private offsetOf([x, y]: Point): [number, number] {
    return [
      Math.round((this.middle + x * this.unit) * 10) - this.x,
      Math.round(-y * this.unit * 10) - this.y,
    ];
  }

  private go(command: 'm' | 'l' | 'q', to: Point, by?: Point): void {
    const [dx, dy] = this.offsetOf(to);
    if (by) this.d += `q${numbers(...this.offsetOf(by), dx, dy)}`;
    else if (command === 'm' || (dx && dy)) this.d += command + numbers(dx, dy);
    else if (dx || dy) this.d += dx ? `h${numbers(dx)}` : `v${numbers(dy)}`;
    this.x += dx;
    this.y += dy;
  }

  line(from: Point, to: Point): void {
    this.go('m', from);
    this.go('l', to);
  }

  shape(...corners: Point[]): void {
    const count = corners.length;
    const entry = (at: number): Point => towards(corners[at]!, corners[(at + count - 1) % count]!);
    this.go('m', entry(0));
    const { x, y } = this;
    corners.forEach((corner, at) => {
      this.go('l', entry(at));
      if (corner[2]) this.go('q', towards(corner, corners[(at + 1) % count]!), corner);
    });
    this.d += 'z';
    [this.x, this.y] = [x, y];
  }

  /** The corners are those of the right half, from the bottom up. */
  symmetric(...half: Point[]): void {
    this.shape(...half, ...half.map(([x, y, radius]): Point => [-x, y, radius]).reverse());
  }

  box(middle: number, width: number, bottom: number, top: number, radius?: number): void {
    const [left, right] = [middle - width / 2, middle + width / 2];
    this.shape(
      [right, bottom, radius],
      [right, top, radius],
      [left, top, radius],
      [left, bottom, radius],
    );
  }

  /** A hole cuts through the disc that it lies in. */
  disc(x: number, y: number, radius: number, isHole = false): void {
    const r = Math.round(radius * this.unit * 10);
    const half = (dx: number): string => `a${numbers(r, r, 0, 0, isHole ? 10 : 0, dx, 0)}`;
    this.go('m', [x - radius, y]);
    this.d += half(2 * r) + half(-2 * r);
  }
}

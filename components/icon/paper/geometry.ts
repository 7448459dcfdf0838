import svgpath from 'svgpath';

export type Point = readonly [x: number, y: number];
/** A cubic Bézier. A straight line has its control points on its ends. */
type Curve = readonly [Point, Point, Point, Point];
type Contour = readonly Curve[];
/** Solid contours run clockwise and holes the other way, so shapes joined in one path fill as their union. */
export type Shape = readonly Contour[];
/** A shape, or SVG path data for one. */
export type Outline = Shape | string;

const STEPS = [0, 0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875, 1];

const straight = (from: Point, to: Point): Curve => [from, from, to, to];
const same = (a: Point, b: Point): boolean => a[0] === b[0] && a[1] === b[1];
const mix = (a: Point, b: Point, t: number): Point => [a[0] + (b[0] - a[0]) * t, a[1] + (b[1] - a[1]) * t];
const isStraight = ([a, b, c, d]: Curve): boolean => same(a, b) && same(c, d);
const backwards = (contour: Contour): Contour => contour.map(([a, b, c, d]): Curve => [d, c, b, a]).reverse();

function split([a, b, c, d]: Curve, t: number): [Curve, Curve] {
  const [ab, bc, cd] = [mix(a, b, t), mix(b, c, t), mix(c, d, t)];
  const [abc, bcd] = [mix(ab, bc, t), mix(bc, cd, t)];
  const middle = mix(abc, bcd, t);
  return [
    [a, ab, abc, middle],
    [middle, bcd, cd, d],
  ];
}

function pointAt([a, b, c, d]: Curve, t: number): Point {
  const u = 1 - t;
  const along = (axis: 0 | 1): number =>
    u * u * (u * a[axis] + 3 * t * b[axis]) + t * t * (3 * u * c[axis] + t * d[axis]);
  return [along(0), along(1)];
}

function clockwise(contour: Contour): Contour {
  const points = contour.flat();
  const area = points.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length]!;
    return sum + x * nextY - nextX * y;
  }, 0);
  return area < 0 ? backwards(contour) : contour;
}

export function toShape(outline: Outline): Shape {
  if (typeof outline !== 'string') return outline;
  const contours: Curve[][] = [];
  svgpath(outline)
    .abs()
    .unshort()
    .unarc()
    .iterate((segment, _index, x, y) => {
      const from: Point = [x, y];
      const add = (curve: Curve): void => void contours.at(-1)?.push(curve);
      if (segment[0] === 'M') contours.push([]);
      if (segment[0] === 'L') add(straight(from, [segment[1], segment[2]]));
      if (segment[0] === 'H') add(straight(from, [segment[1], y]));
      if (segment[0] === 'V') add(straight(from, [x, segment[1]]));
      if (segment[0] === 'C') add([from, [segment[1], segment[2]], [segment[3], segment[4]], [segment[5], segment[6]]]);
      if (segment[0] !== 'Q') return;
      const control: Point = [segment[1], segment[2]];
      const to: Point = [segment[3], segment[4]];
      add([from, mix(from, control, 2 / 3), mix(to, control, 2 / 3), to]);
    });
  return contours.map(clockwise);
}

export function toPathData(shape: Shape): string {
  const write = ([x, y]: Point): string => `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
  const step = (curve: Curve): string =>
    isStraight(curve) ? `L${write(curve[3])}` : `C${curve.slice(1).map(write).join(' ')}`;
  return shape.map((contour) => `M${write(contour[0]![0])}${contour.map(step).join('')}`).join('');
}

export function mapPoints(shape: Shape, move: (point: Point) => Point): Shape {
  return shape.map((contour) => contour.map(([a, b, c, d]): Curve => [move(a), move(b), move(c), move(d)]));
}

/** Enough points along the shape to measure it by. */
export function samplePoints(shape: Shape): Point[] {
  return shape
    .flat()
    .flatMap((curve) => (isStraight(curve) ? [curve[0], curve[3]] : STEPS.map((t) => pointAt(curve, t))));
}

/** The shape and its reflection in the upright line at `axis`. Each contour is joined to its own reflection. */
export function withReflection(half: Shape, axis: number): Shape {
  const reflected = mapPoints(half, ([x, y]) => [2 * axis - x, y]);
  return half.map((contour, index) => clockwise(joined([...contour, ...backwards(reflected[index]!)])));
}

export function withHoles(solid: Outline, ...holes: Outline[]): Shape {
  return [...toShape(solid), ...holes.flatMap(toShape).map(backwards)];
}

function joined(curves: Contour): Contour {
  return curves.flatMap((curve, index) => {
    const end = curves[index - 1]?.[3];
    return end && !same(end, curve[0]) ? [straight(end, curve[0]), curve] : [curve];
  });
}

/** The stretches of a curve where `keep` holds. Crossings are found by sampling, then bisection. */
function stretches(curve: Curve, keep: (point: Point) => boolean): Curve[] {
  const kept = (t: number): boolean => keep(pointAt(curve, t));
  const startsKept = kept(0);
  let after = STEPS.find((t) => kept(t) !== startsKept);
  if (after === undefined) return startsKept ? [curve] : [];
  let before = 0;
  while (after - before > 1e-4) {
    const middle: number = (before + after) / 2;
    if (kept(middle) === startsKept) before = middle;
    else after = middle;
  }
  const [head, tail] = split(curve, after);
  return [...(startsKept ? [head] : []), ...stretches(tail, keep)];
}

/** The part of a shape on one side of a straight cut. */
export function trim(shape: Shape, keep: (point: Point) => boolean): Shape {
  return shape
    .map((contour) => [...contour, straight(contour.at(-1)![3], contour[0]![0])])
    .map((closed) => joined(closed.flatMap((curve) => stretches(curve, keep))))
    .filter((contour) => contour.length > 0);
}

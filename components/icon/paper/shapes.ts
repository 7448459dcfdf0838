import { mapPoints, toShape, trim, withReflection, type Outline, type Point, type Shape } from './geometry';

/** Things are drawn on a 48-unit square, upright about this line. */
export const MIDDLE = 24;

export function rotated([x, y]: Point, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

const UNIT_CIRCLE = toShape('M-1 0A1 1 0 0 1 1 0A1 1 0 0 1-1 0');

export function oval(x: number, y: number, radiusX: number, radiusY: number, degrees = 0): Shape {
  return mapPoints(UNIT_CIRCLE, ([unitX, unitY]) => {
    const [dx, dy] = rotated([unitX * radiusX, unitY * radiusY], degrees);
    return [x + dx, y + dy];
  });
}

export function disc(x: number, y: number, radius: number): Shape {
  return oval(x, y, radius, radius);
}

/** One shape at each of the places in `spots`, written "x,y x,y". */
export function scatter(spots: string, draw: (x: number, y: number, index: number) => Outline): Shape {
  return spots.split(' ').flatMap((spot, index) => {
    const [x = NaN, y = NaN] = spot.split(',').map(Number);
    return toShape(draw(x, y, index));
  });
}

export function dots(radius: number, spots: string): Shape {
  return scatter(spots, (x, y) => disc(x, y, radius));
}

/** Small ovals lying every which way. */
export function grains(length: number, width: number, spots: string): Shape {
  return scatter(spots, (x, y, index) => oval(x, y, length / 2, width / 2, index * 67 - 30));
}

export function box(x: number, y: number, width: number, height: number, radius = 0): string {
  if (radius === 0) return `M${x} ${y}h${width}v${height}h${-width}v${-height}`;
  const corner = (dx: number, dy: number): string => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}`;
}

/** A box centred on the middle line. */
export function bar(top: number, width: number, height: number, radius = 0): string {
  return box(MIDDLE - width / 2, top, width, height, radius);
}

/** A symmetrical shape from one half of its outline, drawn from top to bottom. */
export function mirror(half: string): Shape {
  return withReflection(toShape(half), MIDDLE);
}

/** The part of a shape between two heights: a label round a bottle, or the drink inside it. */
export function band(outline: Outline, top: number, bottom: number): Shape {
  return trim(
    trim(toShape(outline), ([, y]) => y > top),
    ([, y]) => y < bottom,
  );
}

/** One side of a pointed leaf, from tip to tip. */
export function halfLeaf(x1: number, y1: number, x2: number, y2: number, width: number): string {
  const radius = ((x2 - x1) ** 2 + (y2 - y1) ** 2 + width ** 2) / (4 * width);
  return `M${x1} ${y1}A${radius} ${radius} 0 0 0 ${x2} ${y2}`;
}

export function leaf(x1: number, y1: number, x2: number, y2: number, width: number): string {
  return halfLeaf(x1, y1, x2, y2, width) + halfLeaf(x2, y2, x1, y1, width).replace('M', 'L');
}

function around(x: number, y: number, count: number, radiusAt: (index: number) => Point): string[] {
  return Array.from({ length: count + 1 }, (_, index) => {
    const [dx, dy] = rotated([0, -1], (index * 360) / count);
    const [radiusX, radiusY] = radiusAt(index);
    return `${x + dx * radiusX} ${y + dy * radiusY}`;
  });
}

/** An oval with a scalloped edge. */
export function cloud(x: number, y: number, radiusX: number, radiusY: number, bumps: number): string {
  const bump = (radiusX + radiusY) * Math.sin(Math.PI / bumps) * 0.56;
  return `M${around(x, y, bumps, () => [radiusX, radiusY]).join(`A${bump} ${bump} 0 0 1 `)}`;
}

export function star(x: number, y: number, outer: number, inner: number, points: number): string {
  return `M${around(x, y, points * 2, (index) => (index % 2 ? [inner, inner] : [outer, outer])).join('L')}`;
}

/** A drop whose round end is centred on the point. */
export function drop(x: number, y: number, radius: number): Shape {
  return sized('M0-2C.4-1.3 1-.7 1 0A1 1 0 0 1-1 0C-1-.7-.4-1.3 0-2', x, y, radius);
}

export function heart(x: number, y: number, radius: number): Shape {
  return sized('M0-.5C.3-1.1 1-.9 1-.25C1 .25 .4 .65 0 .95C-.4 .65-1 .25-1-.25C-1-.9-.3-1.1 0-.5', x, y, radius);
}

export function cross(x: number, y: number, radius: number): Shape {
  return sized(box(-1, -0.35, 2, 0.7, 0.125) + box(-0.35, -1, 0.7, 2, 0.125), x, y, radius);
}

function sized(unit: string, x: number, y: number, radius: number): Shape {
  return mapPoints(toShape(unit), ([dx, dy]) => [x + dx * radius, y + dy * radius]);
}

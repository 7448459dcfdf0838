import { mapPoints, toShape, trim, type Outline, type Point, type Shape } from './geometry';
import type { Colour, Paper } from './palette';
import { MIDDLE, rotated } from './shapes';

/** A cut shape, or with a `width`, a strip of paper that follows a line. */
export type Piece = { colour: Colour; shape: Shape; width?: number };
/** Pieces in the order in which they are laid down. */
export type Collage = readonly (Piece | Collage)[];
/** A function, so that a picture costs nothing until it is first shown. */
export type Drawing = () => Collage;

export function cut(colour: Colour, ...outlines: Outline[]): Piece {
  return { colour, shape: outlines.flatMap(toShape) };
}

export function line(colour: Colour, width: number, ...outlines: Outline[]): Piece {
  return { ...cut(colour, ...outlines), width };
}

function creased(paper: Paper, outline: Outline, inShade: (point: Point) => boolean): Collage {
  const shape = toShape(outline);
  return [cut(paper, shape), cut(`${paper}Dark`, trim(shape, inShade))];
}

/** A shape that is darker to the right of an upright fold. */
export function fold(paper: Paper, outline: Outline, at = MIDDLE): Collage {
  return creased(paper, outline, ([x]) => x > at);
}

/** A shape that is darker below a level fold. */
export function foldAcross(paper: Paper, outline: Outline, at = MIDDLE): Collage {
  return creased(paper, outline, ([, y]) => y > at);
}

export function piecesOf(collage: Collage): Piece[] {
  return collage.flatMap((part) => ('shape' in part ? [part] : piecesOf(part)));
}

/** Moves the middle of a collage to a point, scaled and turned clockwise. */
export function place(x: number, y: number, scale: number, degrees: number, ...collage: Collage): Piece[] {
  const move = (point: Point): Point => {
    const [dx, dy] = rotated([point[0] - MIDDLE, point[1] - MIDDLE], degrees);
    return [x + dx * scale, y + dy * scale];
  };
  return piecesOf(collage).map(({ colour, shape, width }) => ({
    colour,
    shape: mapPoints(shape, move),
    width: width && width * scale,
  }));
}

export function turn(degrees: number, ...collage: Collage): Piece[] {
  return place(MIDDLE, MIDDLE, 1, degrees, collage);
}

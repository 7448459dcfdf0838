// Things that several drawings share. Vessels stand on y = 45, about the middle line.
import type { IconKey } from '../../../core/lexicon/icon-keys';
import type { Outline } from '../paper/geometry';
import type { Colour, Paper } from '../paper/palette';
import { cut, fold, line, turn, type Collage, type Drawing, type Piece } from '../paper/pieces';
import { band, bar, disc, dots, halfLeaf, leaf, mirror, scatter, star } from '../paper/shapes';

type Tips = [x1: number, y1: number, x2: number, y2: number];

/** Leaves folded along their ribs. */
export function leaves(paper: Paper, width: number, ...tips: Tips[]): Collage {
  return [
    cut(paper, ...tips.map((ends) => leaf(...ends, width))),
    cut(`${paper}Dark`, ...tips.map((ends) => halfLeaf(...ends, width))),
  ];
}

/** Round things, each with a crescent of shade. */
export function balls(paper: Paper, radius: number, spots: string): Collage {
  const inset = radius * 0.125;
  return [
    cut(`${paper}Dark`, dots(radius, spots)),
    cut(
      paper,
      scatter(spots, (x, y) => disc(x - inset, y - inset, radius - inset * 1.42)),
    ),
  ];
}

export function labelled(paper: Paper, body: Outline, label: Paper, top: number, bottom: number): Collage {
  return [fold(paper, body), fold(label, band(body, top, bottom))];
}

export function jar(contents: Paper, lid: Paper): Collage {
  return [fold(contents, mirror('M35 10V13Q39 15 39 20V40Q39 45 34 45')), fold(lid, bar(4, 27, 7, 2))];
}

export function bowl(paper: Paper): Collage {
  return fold(paper, mirror('M45 25C45 34 40 39.5 33 42V45'));
}

export function pump(colour: Colour): Piece {
  return cut(colour, bar(5, 3.5, 8), bar(11, 11, 5, 1), 'M18 2H30Q34 2 35.5 6L33 7Q32 5.5 30 5.5H18Q17 3.75 18 2');
}

export function steam(colour: Colour, spots: string): Piece {
  return line(
    colour,
    2,
    scatter(spots, (x, y) => `M${x} ${y}c-4-4 4-6 0-10`),
  );
}

export function sparkles(colour: Colour, radius: number, spots: string): Piece {
  return cut(
    colour,
    scatter(spots, (x, y) => star(x, y, radius, radius * 0.36, 4)),
  );
}

export function wheat(colour: Colour): Collage {
  const ears = [16, 23, 30].flatMap((y) => [leaf(24, y + 6, 15, y - 2, 5), leaf(24, y + 6, 33, y - 2, 5)]);
  return [cut(colour, ...ears, leaf(24, 18, 24, 6, 5), bar(18, 2, 25, 1))];
}

export function paw(colour: Colour): Piece {
  return cut(
    colour,
    mirror('M24 22C30 22 31 28 35 32C38 37 34 42 29 40Q26 39 24 39'),
    dots(4.5, '9.5,23 18,13.5 30,13.5 38.5,23'),
  );
}

export function snowflake(colour: Colour, width: number): Piece {
  const arm = line(colour, width, 'M24 24V4M18 8L24 14L30 8');
  const arms = [0, 60, 120, 180, 240, 300].flatMap((degrees) => turn(degrees, arm));
  return line(colour, width, ...arms.map(({ shape }) => shape));
}

/** A file of drawings. A key that the lexicon lacks fails to compile. */
export type Drawings = Partial<Record<IconKey, Drawing>>;

export function peanut(): Collage {
  return [
    fold('kraft', mirror('M24 4C33 4 34 14 31 20Q29.5 23 31.5 27C35 35 33 44 24 44')),
    cut('brown', dots(0.9, '21,11 27,11 21,17 27,17 24,23 21,30 27,30 21,37 27,37')),
  ];
}

import { mapPoints, samplePoints, toPathData } from './geometry';
import { PALETTE, SHADOW } from './palette';
import { piecesOf, place, type Collage, type Piece } from './pieces';
import { MIDDLE } from './shapes';

/** The attributes of one SVG path. */
export type Layer = { d: string; fill: string; stroke?: string; strokeWidth?: number };
export type Picture = { width: number; height: number; layers: readonly Layer[] };

const SIDE = 2 * MIDDLE;
const LONGEST_SIDE = 44.5;
/** Squarish things are drawn smaller than long ones, so that all look the same weight. */
const MEAN_SIDE = 40;
const SHADOW_OFFSET = [0.9, 1.2] as const;
/** Thinner lines are marks on the paper, and cast no shadow. */
const THINNEST_STRIP = 2.5;

function fitted(pieces: Piece[]): Piece[] {
  const span = (axis: 0 | 1): [middle: number, length: number] => {
    const edges = pieces.flatMap(({ shape, width = 0 }) => {
      const values = samplePoints(shape).map((point) => point[axis]);
      return [Math.min(...values) - width / 2, Math.max(...values) + width / 2];
    });
    const [low, high] = [Math.min(...edges), Math.max(...edges)];
    return [(low + high) / 2, high - low];
  };
  const [[x, width], [y, height]] = [span(0), span(1)];
  const scale = Math.min(LONGEST_SIDE / Math.max(width, height), MEAN_SIDE / Math.sqrt(width * height));
  return place(MIDDLE + (MIDDLE - x) * scale, MIDDLE + (MIDDLE - y) * scale, scale, 0, pieces);
}

function toLayer({ shape, width }: Omit<Piece, 'colour'>, colour: string): Layer {
  const d = toPathData(shape);
  return width ? { d, fill: 'none', stroke: colour, strokeWidth: width } : { d, fill: colour };
}

function shadows(pieces: Piece[]): Layer[] {
  const widths = new Set(pieces.map(({ width }) => width).filter((width) => !width || width >= THINNEST_STRIP));
  return [...widths].map((width) => {
    const shape = pieces.filter((piece) => piece.width === width).flatMap((piece) => piece.shape);
    return toLayer(
      { width, shape: mapPoints(shape, ([x, y]) => [x + SHADOW_OFFSET[0], y + SHADOW_OFFSET[1]]) },
      SHADOW,
    );
  });
}

/** A collage exactly where it was drawn, over its shadow. */
export function toPicture(collage: Collage, width: number, height: number): Picture {
  const pieces = piecesOf(collage);
  return {
    width,
    height,
    layers: [...shadows(pieces), ...pieces.map((piece) => toLayer(piece, PALETTE[piece.colour]))],
  };
}

/** A collage centred on a square and sized to match the other icons. */
export function toIcon(collage: Collage): Picture {
  return toPicture(fitted(piecesOf(collage)), SIDE, SIDE);
}

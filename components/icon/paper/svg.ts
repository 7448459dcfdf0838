import type { Layer, Picture } from './picture';

function toPath({ d, fill, stroke = 'none', strokeWidth = 0 }: Layer): string {
  return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
}

/** SVG markup for a picture at a place in a larger image, for drawing outside React. */
export function toSvg(picture: Picture, x: number, y: number, height: number): string {
  const transform = `translate(${x} ${y}) scale(${height / picture.height})`;
  return `<g transform="${transform}" stroke-linecap="round" stroke-linejoin="round">${picture.layers.map(toPath).join('')}</g>`;
}

import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { color as colors, size as sizes } from '../../styles/theme';

const dot = (x: number, y: number): string => `M${x} ${y}h.01`;
const ring = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const GLYPHS = {
  back: 'M15 5l-7 7 7 7',
  cart: `M2.5 4h2.7l2.6 11h10.4l2.3-7.5H6.2${ring(9, 19.5, 1.2)}${ring(17, 19.5, 1.2)}`,
  check: 'M5 12.5l4.5 4.5L19 7',
  close: 'M6 6l12 12M18 6L6 18',
  cloudOff: 'M9.5 5.7A6 6 0 0 1 17.9 10a4.2 4.2 0 0 1 3 6.7M17 18H7A4.7 4.7 0 0 1 6.1 8.7M3 3l18 18',
  down: 'M6 9l6 6 6-6',
  grip: 'M5 9h14M5 15h14',
  keyboard: `M5 6h14a2.5 2.5 0 0 1 2.5 2.5v7A2.5 2.5 0 0 1 19 18H5a2.5 2.5 0 0 1-2.5-2.5v-7A2.5 2.5 0 0 1 5 6zM8 14.3h8${[6.8, 10.3, 13.8, 17.3].map((x) => dot(x, 10.2)).join('')}`,
  more: [5, 12, 19].map((x) => ring(x, 12, 0.8)).join(''),
  people: `${ring(9, 8, 3.2)}M3 19.5a6 6 0 0 1 12 0M15.5 5a3.2 3.2 0 0 1 0 6M18 14.3a6 6 0 0 1 3 5.2`,
  plus: 'M12 6v12M6 12h12',
  settings: `M3.5 7.5H12m5 0h3.5M3.5 16.5H7m5 0h8.5${ring(14.5, 7.5, 2.5)}${ring(9.5, 16.5, 2.5)}`,
  trash: 'M4 7h16M9.5 7V4.5h5V7M6 7l1 13h10l1-13M10 11v5.5M14 11v5.5',
  undo: 'M8.5 5L4 9.5 8.5 14M4 9.5h10.5a5 5 0 0 1 0 10H11',
  up: 'M6 15l6-6 6 6',
} as const;

export type GlyphName = keyof typeof GLYPHS;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: string;
}

/** A line icon for controls. Whatever holds it carries the label. */
export function Glyph({ name, size = sizes.glyph, color = colors.plum }: GlyphProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={GLYPHS[name]} fill="none" stroke={color} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}

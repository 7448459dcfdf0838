/** The only place with a colour, size or radius. The paper-cut pictures keep their own palette. */

export const color = {
  lime: '#C1E300',
  plum: '#4E2E53',
  plumSoft: '#75607A',
  white: '#FFFFFF',
  ground: '#F6F8FA',
  fill: '#EFEFF0',
  border: '#DCDCDC',
  text: '#3B3B3B',
  textSoft: '#666269',
  danger: '#BF2600',
  warningFill: '#FFF0CC',
  tick: '#0E8F2B',
  paper: '#FFFDF0',
  paperShade: ['rgba(120, 98, 40, 0.14)', 'rgba(120, 98, 40, 0)'],
  rule: '#CFE0EE',
  margin: '#F2B8B5',
  amountInk: '#2563A8',
  wire: '#8D8796',
  wireShine: '#E6E3EA',
  hole: '#5C5260',
  veil: 'rgba(66, 38, 71, 0.96)',
  onVeil: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(50, 28, 54, 0.5)',
  tabs: ['#F6D9A8', '#DEC8E8', '#BFE3DC', '#F8C9C4', '#C8DAF4'],
} as const;

export const font = {
  regular: 'Rubik_400Regular',
  medium: 'Rubik_500Medium',
  script: 'Caveat_600SemiBold',
  print: 'PatrickHand_400Regular',
} as const;

export const typeSize = { xs: 12, sm: 14, md: 16, lg: 18, xl: 20, xxl: 24 } as const;

/** Caveat's sizes. Patrick Hand runs larger, so it is set at `printRatio` of them. */
export const handSize = { tiny: 17, small: 23, line: 28, hint: 32, amount: 44, poster: 68, printRatio: 0.86 } as const;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const radius = { xs: 3, sm: 6, md: 12, lg: 20, pill: 999 } as const;

export const size = {
  hairline: 1,
  stroke: 2,
  /** The least that a thumb needs. */
  touch: 44,
  button: 52,
  bigButton: 72,
  roundButton: 36,
  glyph: 24,
  smallGlyph: 16,
  checkbox: 22,
  checkboxColumn: 46,
  /** The distance between the page's rules at the normal text size. */
  rule: 48,
  /** From the page's left edge to its red margin. */
  margin: 30,
  pageEdge: 5,
  icon: 36,
  chipIcon: 28,
  posterIcon: 180,
  bar: 60,
  barWidth: 290,
  bag: 92,
  meter: 56,
  tabWidth: 190,
  /** On a wide window the app keeps a notebook's proportions. */
  column: 560,
} as const;

export const shadow = {
  page: '2px 3px 0 #E9E2C8, 3px 6px 12px rgba(60, 40, 64, 0.16)',
  float: '0 4px 16px rgba(60, 40, 64, 0.18)',
} as const;

export const motion = { quick: 140, draw: 260, pressedOpacity: 0.6, disabledOpacity: 0.45 } as const;

/** Past this text scale, pictures give up their room to the words. */
export const LARGE_TEXT = 1.5;

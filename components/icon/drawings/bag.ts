import { toPathData, withHoles } from '../paper/geometry';
import { toPicture, type Picture } from '../paper/picture';
import { cut, line } from '../paper/pieces';
import { box, disc, dots } from '../paper/shapes';

const FRONT = `M7.5 23${'l4.5 3.6 4.5-3.6'.repeat(6)}L63.5 97H4.5Q2.4 97 2.5 95Z`;
const MICROPHONE = [
  box(28.5, 49.5, 11, 19, 5.5),
  'M23 63a1.5 1.5 0 0 1 3 0a8 8 0 0 0 16 0a1.5 1.5 0 0 1 3 0a11 11 0 0 1-9.5 10.9V76H39a1.5 1.5 0 0 1 0 3H29a1.5 1.5 0 0 1 0-3h3.5v-2.1A11 11 0 0 1 23 63',
];
const HANDLE = 'M22.5 33V18C22.5 1 46.5 1 46.5 18V33';

export const BAG = toPicture(
  [
    line('brownDark', 3.2, 'M32 27V18.5C32 3 55 3 55 18.5V27'),
    cut('brownDark', `M10 28L17 20.5${'l4.6 3.2 4.6-3.2'.repeat(5)}l4.5 3.2L72 20.5V30`),
    cut('kraftDark', 'M60 25l1.5-2 5 4L72 20.5L77.5 91.5Q77.6 93 76 93.5L63.5 97H60Z'),
    cut('brown', 'M66.5 27L72 20.5L77.5 91.5L69.5 81Z'),
    cut('kraft', 'M69.5 81L77.5 91.5Q77.6 93 76 93.5L63.5 97Z'),
    cut('kraft', FRONT),
    cut('kraftDark', dots(3.4, '22.5,33.5 46.5,33.5'), disc(35, 65.4, 21.5)),
    line('brown', 3.6, HANDLE),
    cut('lime', disc(34, 64, 21.5)),
    cut('plumDark', ...MICROPHONE),
  ],
  80,
  100,
);

/** The bag in pure white with the microphone cut out, for Android's status bar. */
export const BAG_STENCIL: Picture = {
  ...BAG,
  layers: [
    { d: HANDLE, fill: 'none', stroke: 'white', strokeWidth: 5 },
    { d: toPathData(withHoles(FRONT, ...MICROPHONE)), fill: 'white' },
    { d: 'M66 27L72 21L77.5 92L67.5 96Z', fill: 'white' },
  ],
};
